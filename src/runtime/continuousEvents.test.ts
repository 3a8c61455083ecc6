import { NIGHT_SCHEDULE } from '../../dev/testing/sampleSettings';
import { createTurnedOnPhone } from '../../dev/testing/TestPhone';
import { MS_PER_MINUTE } from '../domain/time';

const position = { xFraction: 0.5, yFraction: 0.8 };

describe.each([
  [
    'a slider frame',
    (phone) => phone.runtime.settingsStore.setDraft({ strength: { percent: 61 } }),
  ],
  ['a tilt reading', (phone) => phone.setInclination(80)],
  [
    'a move of the clear-region handle',
    (phone) => phone.sendEvent({ type: 'clearRegionHandleMoved', position, isReleased: false }),
  ],
])('%s', (_, sendContinuousEvent) => {
  let phone;
  beforeEach(() => {
    phone = createTurnedOnPhone({
      settings: {
        appearance: { coverageArea: 'clearRegion' },
        automation: { isTiltEnabled: true, autoOffMinutes: 30 },
        schedules: [NIGHT_SCHEDULE],
        preferences: { language: 'pt-BR' },
      },
    });
    phone.services.clock.nowMs += 2 * MS_PER_MINUTE;
  });
  afterEach(() => jest.restoreAllMocks());

  it('makes no Intl call, also for the status text on Home', () => {
    const spies = [
      jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get'),
      jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts'),
      jest.spyOn(Intl, 'getCanonicalLocales'),
    ];

    sendContinuousEvent(phone);
    phone.getStatusText();

    for (const spy of spies) expect(spy).not.toHaveBeenCalled();
  });

  it('reads neither the device state nor the locale, and writes nothing', () => {
    const spies = [
      jest.spyOn(phone.services.overlay, 'getDeviceState'),
      jest.spyOn(phone.services.locale, 'getLocale'),
      jest.spyOn(phone.services.keyValueStore, 'setString'),
    ];

    sendContinuousEvent(phone);

    for (const spy of spies) expect(spy).not.toHaveBeenCalled();
  });
});
