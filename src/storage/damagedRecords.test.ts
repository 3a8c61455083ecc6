import { TestPhone } from '../../dev/testing/TestPhone';
import { DEFAULT_SETTINGS } from '../domain/settings';
import storedRecords from './formatVersion1.fixture.json';

function startWithRecord(damagedKey, rawText) {
  const phone = new TestPhone();
  const entries = Object.entries(storedRecords).map(([key, value]) => [key, JSON.stringify(value)]);
  phone.restartWithStorage({ ...Object.fromEntries(entries), [damagedKey]: rawText });
  return phone;
}

function startWithFields(key, fields) {
  return startWithRecord(key, JSON.stringify({ ...storedRecords[key], ...fields }));
}

/** Each copy of `value` in which one field, at any depth, or the whole is `replacement`. */
function listMutations(value, replacement) {
  if (typeof value !== 'object' || value === null) return [replacement];
  const fieldMutations = Object.keys(value).flatMap((key) =>
    listMutations(value[key], replacement).map((child) =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: child }),
    ),
  );
  return [replacement, ...fieldMutations];
}

function listDamagedTexts(value) {
  const text = JSON.stringify(value);
  const mutations = [null, 'text', [], -1e15, 1e15].flatMap((replacement) =>
    listMutations(value, replacement),
  );
  return ['', text.slice(0, -1), ...mutations.map((mutation) => JSON.stringify(mutation))];
}

function getLoadedRecord(settings, key) {
  const [name, id] = key.split('/');
  return id === undefined ? settings[name] : settings[name].find((item) => item.id === id);
}

const ALL_KEYS = Object.keys(storedRecords);
const SETTINGS_KEYS = ALL_KEYS.filter((key) => key !== 'filter' && key !== 'formatVersion');

it.each(ALL_KEYS)('starts and keeps every other record, whatever is damaged in %s', (key) => {
  const otherKeys = SETTINGS_KEYS.filter((otherKey) => otherKey !== key);

  for (const rawText of listDamagedTexts(storedRecords[key])) {
    const phone = startWithRecord(key, rawText);

    expect({
      rawText,
      errors: phone.services.crashReporter.errors,
      records: otherKeys.map((otherKey) => getLoadedRecord(phone.getSettings(), otherKey)),
    }).toEqual({ rawText, errors: [], records: otherKeys.map((name) => storedRecords[name]) });
  }
});

it.each([...SETTINGS_KEYS, 'filter'])(
  'keeps the truncated text of %s under a separate key',
  (key) => {
    const rawText = JSON.stringify(storedRecords[key]).slice(0, -1);

    const phone = startWithRecord(key, rawText);

    expect(phone.services.keyValueStore.getString(`damaged/${key}`)).toBe(rawText);
  },
);

describe('a damaged settings record', () => {
  it('falls back to its defaults when it is unreadable', () => {
    const phone = startWithRecord('appearance', '{"patternId":"dai');

    expect(phone.getSettings().appearance).toEqual(DEFAULT_SETTINGS.appearance);
  });

  it('has a number out of range clamped', () => {
    const phone = startWithFields('appearance', { zoomPercent: 9000 });

    expect(phone.getSettings().appearance).toEqual({
      ...storedRecords.appearance,
      zoomPercent: 400,
    });
  });

  it('loses only the field of the wrong type', () => {
    const phone = startWithFields('appearance', { angleDegrees: 'steep' });

    expect(phone.getSettings().appearance).toEqual({
      ...storedRecords.appearance,
      angleDegrees: 0,
    });
  });

  it('loses only the package name of the wrong type', () => {
    const phone = startWithFields('automation', { chosenPackageNames: [7, 'example.chat'] });

    expect(phone.getSettings().automation.chosenPackageNames).toEqual(['example.chat']);
  });
});

describe('a damaged item', () => {
  it('loses only the weekday that does not exist', () => {
    const phone = startWithFields('schedules/night', { weekdays: [1, 9] });

    expect(getLoadedRecord(phone.getSettings(), 'schedules/night').weekdays).toEqual([1]);
  });

  it('is left out when it is a schedule without a weekday', () => {
    const phone = startWithFields('schedules/night', { weekdays: [9] });

    expect(getLoadedRecord(phone.getSettings(), 'schedules/night')).toBeUndefined();
  });

  it('can be deleted when its id differs from its key', () => {
    const phone = startWithFields('presets/train', { id: 'tram' });

    phone.commitSettings({ presets: [] });
    phone.restartProcess();

    expect(phone.getSettings().presets).toEqual([]);
  });
});

it.each([
  { status: 'paused', pausedUntilMs: null },
  { status: 'on', onSinceMs: null },
  { status: 'peek' },
  { status: 'off', onSinceMs: 0 },
])('starts off when the stored filter has the impossible fields %j', (fields) => {
  const phone = startWithFields('filter', {
    filter: { ...storedRecords.filter.filter, ...fields },
  });

  expect(phone.getFilter()).toMatchObject({ status: 'off', onSinceMs: null });
});

it('repairs a damaged format version with the next write, and keeps its text', () => {
  const phone = startWithRecord('formatVersion', '"one"');

  phone.pressPowerButton(false);

  expect(Object.fromEntries(phone.services.keyValueStore.values)).toMatchObject({
    formatVersion: '1',
    'damaged/formatVersion': '"one"',
  });
});
