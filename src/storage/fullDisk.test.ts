import { NIGHT_SCHEDULE } from '../../dev/testing/sampleSettings';
import { TestPhone } from '../../dev/testing/TestPhone';
import { DEFAULT_SETTINGS } from '../domain/settings';

const { appearance } = DEFAULT_SETTINGS;
const preset = { id: 'train', name: 'Train', strength: 60, appearance, createdAtMs: 1 };

function hasUnsavedChanges(phone) {
  return phone.runtime.settingsStore.getState().hasUnsavedChanges;
}

describe('with a full disk', () => {
  let phone;
  let store;
  beforeEach(() => {
    phone = new TestPhone({ settings: { presets: [preset] } });
    store = phone.services.keyValueStore;
    store.isFull = true;
  });

  it('the filter turns on', () => {
    phone.pressPowerButton(true);

    expect(phone.getOverlay()).not.toBeNull();
  });

  it('the status is stored by the first event after space is freed', () => {
    phone.pressPowerButton(true);
    store.isFull = false;

    phone.requestEvaluation();
    phone.restartProcess();

    expect(phone.getStatus()).toBe('on');
  });

  it('a change holds in memory and is reported as unsaved', () => {
    phone.commitSettings({ strength: { percent: 70 } });

    expect(phone.getSettings().strength.percent).toBe(70);
    expect(hasUnsavedChanges(phone)).toBe(true);
  });

  it('an unsaved change is stored by the first commit after space is freed', () => {
    phone.commitSettings({ strength: { percent: 70 } });
    store.isFull = false;

    phone.commitSettings({ controls: { strengthStep: 5 } });
    expect(hasUnsavedChanges(phone)).toBe(false);
    phone.restartProcess();

    expect(phone.getSettings().strength.percent).toBe(70);
  });

  it('undoing a deletion that was stored as part of a failed write keeps the item', () => {
    const { presets } = phone.getSettings();
    phone.commitSettings({ presets: [], schedules: [NIGHT_SCHEDULE] });
    store.isFull = false;

    phone.commitSettings({ presets });
    phone.restartProcess();

    expect(phone.getSettings().presets).toEqual([preset]);
  });

  it('the app starts, even with a damaged record', () => {
    store.values.set('strength', '{"per');

    phone.restartProcess();

    expect(phone.getSettings().presets).toEqual([preset]);
  });
});
