import { TestPhone } from '../../dev/testing/TestPhone';
import { DEFAULT_SETTINGS } from '../domain/settings';
import storedRecords from './formatVersion1.fixture.json';

/** The fixture is what release 1.0 stores. Never edit it: each later release must open it whole. */
function openFixture() {
  const phone = new TestPhone();
  const entries = Object.entries(storedRecords).map(([key, value]) => [key, JSON.stringify(value)]);
  phone.restartWithStorage(Object.fromEntries(entries));
  return phone;
}

function listCollection(name) {
  return Object.keys(storedRecords)
    .filter((key) => key.startsWith(`${name}/`))
    .map((key) => storedRecords[key]);
}

function listLeaves(value, path = '') {
  if (typeof value !== 'object' || Array.isArray(value)) return [`${path}=${value}`];
  return Object.entries(value).flatMap(([key, child]) => listLeaves(child, `${path}.${key}`));
}

describe('the fixture of format version 1', () => {
  it('opens with every setting', () => {
    const { strength, appearance, automation, floatingButton, controls, preferences, hints } =
      storedRecords;

    expect(openFixture().getSettings()).toMatchObject({
      ...{ strength, appearance, automation, floatingButton, controls, preferences, hints },
      presets: listCollection('presets'),
      customPatterns: listCollection('customPatterns'),
      schedules: listCollection('schedules'),
    });
  });

  it('opens with its status and deadlines', () => {
    const phone = openFixture();

    expect(phone.getFilter()).toMatchObject(storedRecords.filter.filter);
  });

  it('opens with no record reported as damaged', () => {
    const keys = openFixture().services.keyValueStore.getAllKeys();

    expect(keys.filter((key) => key.startsWith('damaged/'))).toEqual([]);
  });

  it('holds no default value, which could hide a lost field', () => {
    const defaultLeaves = listLeaves(DEFAULT_SETTINGS);
    const { filter: _, ...settingsRecords } = storedRecords;

    expect(listLeaves(settingsRecords).filter((leaf) => defaultLeaves.includes(leaf))).toEqual([]);
  });
});
