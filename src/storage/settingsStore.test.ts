import { InMemoryKeyValueStore } from '../../dev/fakes/InMemoryKeyValueStore';
import { createPreset } from '../../dev/testing/createPreset';
import { createSchedule } from '../../dev/testing/sampleSettings';
import { createSettingsStore } from './settingsStore';

describe('the settings store', () => {
  const presets = [
    { ...createPreset('train'), createdAtMs: 1 },
    { ...createPreset('office'), createdAtMs: 2 },
  ];
  let keyValueStore;
  let store;
  beforeEach(() => {
    keyValueStore = new InMemoryKeyValueStore();
    store = createSettingsStore(keyValueStore);
    store.commit({ presets });
    keyValueStore.writtenKeys.length = 0;
  });

  function readStoredSettings() {
    return createSettingsStore(keyValueStore).getState().committed;
  }

  it('stores the format version', () => {
    expect(keyValueStore.getString('formatVersion')).toBe('1');
  });

  it('clamps a committed value', () => {
    store.commit({ automation: { autoOffMinutes: 500 } });

    expect(readStoredSettings().automation.autoOffMinutes).toBe(240);
  });

  it('writes only the item that changed', () => {
    store.commit({ presets: [presets[0], { ...presets[1], name: 'Desk' }] });

    expect(keyValueStore.writtenKeys).toEqual(['presets/office']);
  });

  it('writes nothing for a value that is unchanged', () => {
    store.commit({ strength: { percent: 30 } });

    expect(keyValueStore.writtenKeys).toEqual([]);
  });

  it('deletes a removed item', () => {
    store.commit({ presets: [presets[1]] });

    expect(readStoredSettings().presets).toEqual([presets[1]]);
  });

  it('reads items in the order of their creation', () => {
    store.commit({ presets: [...presets, createPreset('first')] });

    expect(readStoredSettings().presets.map(({ id }) => id)).toEqual(['first', 'train', 'office']);
  });

  it('keeps a name that looks like markup or a template as text', () => {
    const name = '"}<b>{{x}}$t(a)\\ 👨‍👩‍👧';

    store.commit({ presets: [{ ...presets[0], name }] });

    expect(readStoredSettings().presets[0].name).toBe(name);
  });

  it('shows a draft without committing or writing it', () => {
    store.setDraft({ appearance: { zoomPercent: 200 } });

    expect(store.getState()).toMatchObject({
      current: { appearance: { zoomPercent: 200 } },
      committed: { appearance: { zoomPercent: 100 } },
    });
    expect(keyValueStore.writtenKeys).toEqual([]);
  });

  it('keeps the identity of the records that a draft does not name', () => {
    const { appearance } = store.getState().current;

    store.setDraft({ strength: { percent: 70 } });

    expect(store.getState().current.appearance).toBe(appearance);
  });
});

test('orders committed schedules by start time', () => {
  const settingsStore = createSettingsStore(new InMemoryKeyValueStore());
  const [morning, evening] = [createSchedule('07:30', '08:00'), createSchedule('17:30', '18:00')];

  settingsStore.commit({ schedules: [evening, morning] });

  expect(settingsStore.getState().committed.schedules).toEqual([morning, evening]);
});
