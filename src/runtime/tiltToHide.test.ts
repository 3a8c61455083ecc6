import { createSchedule } from '../../dev/testing/sampleSettings';
import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';

const NORMAL_ALPHA = 0.285;
const MAX_ALPHA = 0.79;

/** The fake phone is held at 40°, and the default threshold is 30°. */
function createTiltPhone(settings) {
  return createTurnedOnPhone({ settings: { automation: { isTiltEnabled: true }, ...settings } });
}

describe('tilt', () => {
  it.each([
    [70, NORMAL_ALPHA],
    [71, MAX_ALPHA],
    [10, NORMAL_ALPHA],
    [9, MAX_ALPHA],
  ])('from 40° at turn-on to %i° draws alpha %f', (inclinationDegrees, expectedAlpha) => {
    const phone = createTiltPhone();

    phone.setInclination(inclinationDegrees);

    expect(phone.getOverlay().alpha).toBeCloseTo(expectedAlpha);
  });

  it('uses the chosen threshold', () => {
    const phone = createTiltPhone({
      automation: { isTiltEnabled: true, tiltThresholdDegrees: 15 },
    });

    phone.setInclination(56);

    expect(phone.getOverlay().alpha).toBe(MAX_ALPHA);
  });

  it('covers the whole display, whatever the area', () => {
    const phone = createTiltPhone({ appearance: { coverageArea: 'top' } });

    phone.setInclination(80);

    expect(phone.getOverlay().coveredRectangles).toEqual([
      { left: 0, top: 0, width: 1, height: 1 },
    ]);
  });

  it('leaves the stored strength and area', () => {
    const phone = createTiltPhone({ appearance: { coverageArea: 'top' } });
    const expectedSettings = phone.getSettings();

    phone.setInclination(80);

    expect(phone.getSettings()).toEqual(expectedSettings);
  });

  it('reverts after 1 s below the threshold', () => {
    const phone = createTiltPhone();
    phone.setInclination(80);
    phone.setInclination(45);
    phone.advanceTime(500);
    phone.setInclination(44);

    phone.advanceTime(499);
    expect(phone.getOverlay().alpha).toBe(MAX_ALPHA);
    phone.advanceTime(1);
    expect(phone.getOverlay().alpha).toBeCloseTo(NORMAL_ALPHA);
  });

  it('restarts the second when the phone is tilted again', () => {
    const phone = createTiltPhone();
    phone.setInclination(80);
    phone.setInclination(45);
    phone.advanceTime(900);

    phone.setInclination(80);
    phone.setInclination(45);
    phone.advanceTime(999);

    expect(phone.getOverlay().alpha).toBe(MAX_ALPHA);
  });

  it('reverts without an alarm', () => {
    const phone = createTiltPhone();

    phone.setInclination(80);
    phone.setInclination(45);

    expect(phone.getNativeState().nextAlarmAtMs).toBeNull();
  });

  it('gives way to a peek, and applies again on release', () => {
    const phone = createTiltPhone();
    phone.setInclination(80);

    phone.sendEvent({ type: 'peekStarted' });
    expect(phone.getOverlay().alpha).toBe(0);
    phone.sendEvent({ type: 'peekEnded' });
    expect(phone.getOverlay().alpha).toBe(MAX_ALPHA);
  });

  it('ends as soon as it is disabled', () => {
    const phone = createTiltPhone();
    phone.setInclination(80);

    phone.commitSettings({ automation: { isTiltEnabled: false } });

    expect(phone.getOverlay().alpha).toBeCloseTo(NORMAL_ALPHA);
  });
});

describe('the tilt baseline', () => {
  it('is taken anew on resume', () => {
    const phone = createTiltPhone();
    phone.tapNotificationAction('pause');
    phone.setInclination(80);

    phone.tapNotificationAction('resume');
    expect(phone.getOverlay().alpha).toBeCloseTo(NORMAL_ALPHA);
    phone.setInclination(40);
    expect(phone.getOverlay().alpha).toBe(MAX_ALPHA);
  });

  it('is taken anew when auto-off and a schedule start coincide', () => {
    const phone = createTiltPhone({
      automation: { isTiltEnabled: true, autoOffMinutes: 19 },
      schedules: [createSchedule('10:00', '11:00')],
    });
    phone.setInclination(80);

    phone.advanceTimeUntil('10:00');

    expect(phone.getOverlay().alpha).toBeCloseTo(NORMAL_ALPHA);
  });

  describe('after the screen has been off', () => {
    let phone;
    beforeEach(() => {
      phone = createTiltPhone();
      phone.turnScreenOff();
      phone.setInclination(0);
      phone.turnScreenOn();
      phone.advanceTime(5000);
      phone.unlockDevice();
    });

    it('is not an angle that was held for 999 ms once unlocked', () => {
      phone.advanceTime(999);

      phone.setInclination(80);

      expect(phone.getOverlay().alpha).toBeCloseTo(NORMAL_ALPHA);
    });

    it('is the first angle held for 1 s once unlocked', () => {
      phone.setInclination(80);
      phone.advanceTime(1000);

      phone.setInclination(45);

      expect(phone.getOverlay().alpha).toBe(MAX_ALPHA);
    });
  });
});

describe('the tilt sensor', () => {
  it.each([
    ['the filter is off', (phone) => phone.pressPowerButton(false)],
    ['the filter is paused', (phone) => phone.tapNotificationAction('pause')],
    ['the screen is off', (phone) => phone.turnScreenOff()],
  ])('stops when %s', (_, act) => {
    const phone = createTiltPhone();

    act(phone);

    expect(phone.getNativeState().monitors.isTiltMonitored).toBe(false);
  });

  it('feeds the gauge while the filter is off, and draws nothing', () => {
    const phone = new TestPhone();

    phone.runtime.send({ type: 'tiltGaugeChanged', isVisible: true });
    phone.setInclination(80);

    expect(phone.runtime.snapshotStore.getState()).toMatchObject({
      inclinationDegrees: 80,
      tilt: { baselineDegrees: 40, isTilted: true },
      nativeState: { overlay: null, isServiceRequired: false },
    });
  });

  it('stops when the gauge is hidden', () => {
    const phone = new TestPhone();
    phone.runtime.send({ type: 'tiltGaugeChanged', isVisible: true });

    phone.runtime.send({ type: 'tiltGaugeChanged', isVisible: false });

    expect(phone.getNativeState().monitors.isTiltMonitored).toBe(false);
  });
});
