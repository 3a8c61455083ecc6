import { DateTime, IANAZone } from 'luxon';

import { NIGHT_SCHEDULE } from '../../dev/testing/sampleSettings';
import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';
import { MS_PER_DAY } from '../domain/time';

const error = new Error('injected failure');

function throwError() {
  throw error;
}

describe.each([
  ['a step', (services) => jest.spyOn(services.overlay, 'getDeviceState')],
  ['building the state', (services) => jest.spyOn(services.patternFiles, 'getTileUri')],
  ['applying the state', (services) => jest.spyOn(services.overlay, 'applyState')],
])('an exception in %s', (_, createSpy) => {
  function createFailedPhone() {
    const phone = createTurnedOnPhone({
      settings: { appearance: { patternId: 'leaves', isBrightnessLocked: true } },
    });
    createSpy(phone.services).mockImplementationOnce(throwError);
    phone.requestEvaluation();
    return phone;
  }

  it('turns the filter off', () => {
    expect(createFailedPhone().getNativeState()).toMatchObject({
      overlay: null,
      brightnessFraction: null,
      toggleControl: { status: 'off' },
    });
  });

  it('is reported once', () => {
    expect(createFailedPhone().services.crashReporter.errors).toEqual([error]);
  });

  it('still acknowledges the event', () => {
    expect(createFailedPhone().getNativeState().lastEventSequence).toBe(1);
  });

  it('leaves the next event to be handled normally', () => {
    const phone = createFailedPhone();

    phone.tapToggleControl('widget');

    expect(phone.getOverlay().patternUri).toBe('file:///patterns/leaves.jpg');
  });

  it('leaves the filter off in the next process', () => {
    const phone = createFailedPhone();

    phone.restartProcess();

    expect(phone.getStatus()).toBe('off');
  });

  it('at a schedule start leaves the filter off until the next start', () => {
    const phone = new TestPhone({
      settings: { appearance: { patternId: 'leaves' }, schedules: [NIGHT_SCHEDULE] },
    });
    createSpy(phone.services).mockImplementationOnce(throwError);

    phone.advanceTimeUntil('23:00');
    phone.advanceTimeUntil('22:00', -1);
    expect(phone.getStatus()).toBe('off');
    phone.advanceTime(1);
    expect(phone.getStatus()).toBe('on');
  });
});

it('removes a window that applyState added before it threw', () => {
  const phone = new TestPhone();
  const { overlay } = phone.services;
  jest.spyOn(overlay, 'applyState').mockImplementationOnce((state) => {
    overlay.state = state;
    throwError();
  });

  phone.pressPowerButton(true);

  expect(phone.getOverlay()).toBeNull();
});

it('does not loop when every step throws', () => {
  const phone = createTurnedOnPhone({
    settings: { automation: { autoOffMinutes: 1 }, schedules: [NIGHT_SCHEDULE] },
  });
  jest.spyOn(phone.services.overlay, 'getDeviceState').mockImplementation(throwError);

  phone.advanceTime(MS_PER_DAY);

  // The auto-off alarm, the schedule's start and its end.
  expect(phone.services.crashReporter.errors).toHaveLength(3);
});

it('turns off when the zone lookup for the schedules keeps throwing', () => {
  const phone = createTurnedOnPhone({ settings: { schedules: [NIGHT_SCHEDULE] } });
  phone.services.clock.nowMs += 2 * MS_PER_DAY;
  const getOffset = jest.spyOn(IANAZone.prototype, 'offset').mockImplementation(throwError);

  phone.requestEvaluation();
  getOffset.mockRestore();

  expect(phone.getNativeState()).toMatchObject({ overlay: null, nextAlarmAtMs: null });
});

it('turns off when the status text keeps throwing', () => {
  const phone = createTurnedOnPhone({
    settings: { floatingButton: { isEnabled: true }, schedules: [NIGHT_SCHEDULE] },
  });
  phone.skipTimeUntil('22:00');
  const format = jest.spyOn(DateTime.prototype, 'toLocaleString').mockImplementation(throwError);

  phone.requestEvaluation();
  format.mockRestore();

  expect(phone.getOverlay()).toBeNull();
});

describe('a failure that Kotlin reports', () => {
  it.each(['window', 'service', 'image'])('for the %s turns the filter off', (reason) => {
    const phone = createTurnedOnPhone();

    phone.sendEvent({ type: 'failureOccurred', reason });

    expect(phone.getStatus()).toBe('off');
  });

  it('for a missing custom tile falls back to the first built-in pattern', () => {
    const phone = createTurnedOnPhone({ settings: { appearance: { patternId: 'leaves' } } });

    phone.sendEvent({ type: 'failureOccurred', reason: 'image' });

    expect(phone.getOverlay().patternUri).toBe('asset:///patterns/marble.png');
  });

  it('ends the live preview', () => {
    const phone = new TestPhone();
    phone.runtime.send({ type: 'previewModeChanged', previewMode: 'live' });

    phone.sendEvent({ type: 'failureOccurred', reason: 'window' });

    expect(phone.getOverlay()).toBeNull();
  });
});
