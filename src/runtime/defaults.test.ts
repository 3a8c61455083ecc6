import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';
import { MS_PER_MINUTE } from '../domain/time';

describe('a fresh install', () => {
  it('is off and draws nothing', () => {
    const phone = new TestPhone();

    expect(phone.getStatus()).toBe('off');
    expect(phone.getOverlay()).toBeNull();
  });

  it('draws marble at strength 30, unzoomed, unrotated, in its own colors, on the whole display', () => {
    const phone = createTurnedOnPhone();

    expect(phone.getOverlay()).toMatchObject({
      patternUri: 'asset:///patterns/marble.png',
      alpha: expect.closeTo(0.285),
      patternSizeDp: 144,
      angleDegrees: 0,
      colorMatrix: [1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0],
      coveredRectangles: [{ left: 0, top: 0, width: 1, height: 1 }],
    });
  });

  it('has a strength step of 10 and a tilt threshold of 30 degrees', () => {
    expect(new TestPhone().getSettings()).toMatchObject({
      controls: { strengthStep: 10 },
      automation: { tiltThresholdDegrees: 30 },
    });
  });

  it('has every automation disabled', () => {
    expect(new TestPhone().getSettings()).toMatchObject({
      schedules: [],
      automation: {
        autoOffMinutes: 0,
        turnsOffWithScreen: false,
        turnsOnWithScreen: false,
        isPerAppEnabled: false,
        excludedPackageNames: [],
        isTiltEnabled: false,
      },
    });
  });

  it('shows no floating button and holds no brightness', () => {
    expect(createTurnedOnPhone().getNativeState()).toMatchObject({
      floatingButton: null,
      brightnessFraction: null,
    });
  });

  it('does not start crash reporting', () => {
    expect(createTurnedOnPhone().services.crashReporter.isEnabled).toBe(false);
  });

  it('works with the overlay permission alone, and asks for no other', () => {
    const permissions = {
      notifications: false,
      writeSettings: false,
      usageAccess: false,
      exactAlarm: false,
      unrestrictedBattery: false,
    };

    const phone = createTurnedOnPhone({ permissions });
    phone.advanceTime(60 * MS_PER_MINUTE);

    expect(phone.getOverlay()).not.toBeNull();
    expect(phone.getNativeState().windowType).toBe('application');
    expect(phone.services.permissions.openedScreens).toEqual([]);
    expect(phone.getSettings().hints.wasUsageAccessRevoked).toBe(false);
  });

  it('records the first turn-on', () => {
    const phone = new TestPhone();
    expect(phone.getSettings().hints.hasTurnedOn).toBe(false);

    phone.tapToggleControl('widget');

    expect(phone.getSettings().hints.hasTurnedOn).toBe(true);
  });
});
