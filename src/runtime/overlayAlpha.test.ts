import { NIGHT_SCHEDULE } from '../../dev/testing/sampleSettings';
import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';
import { findStrengthLimit } from '../domain/strength';

describe('the overlay alpha', () => {
  it.each([
    [1, 0.0095],
    [60, 0.57],
    [83, 0.7885],
    [84, 0.79],
    [100, 0.79],
  ])('at strength %i is %f under a touch limit of 0.79', (percent, expectedAlpha) => {
    const phone = createTurnedOnPhone({ settings: { strength: { percent } } });

    expect(phone.getOverlay().alpha).toBeCloseTo(expectedAlpha, 5);
  });

  it('reaches 0.95 where Android has no touch limit', () => {
    const phone = createTurnedOnPhone({ settings: { strength: { percent: 100 } } });

    phone.setDeviceState({ maxAlpha: 0.95 });

    expect(phone.getOverlay().alpha).toBe(0.95);
  });

  it('has a limit that starts at strength 83 on the slider', () => {
    expect(findStrengthLimit(0.79)).toBe(83);
  });

  it('has no limit to show at a maximum alpha of 0.95', () => {
    expect(findStrengthLimit(0.95)).toBeNull();
  });
});

describe('the overlay window', () => {
  it('is removed after on, on, off', () => {
    const phone = createTurnedOnPhone();

    phone.pressPowerButton(true);
    phone.pressPowerButton(false);

    expect(phone.getOverlay()).toBeNull();
  });

  it('is removed by a pause', () => {
    const phone = createTurnedOnPhone();

    phone.runtime.send({ type: 'pauseRequested' });

    expect(phone.getOverlay()).toBeNull();
  });

  it('is removed at strength 0, while the status stays on', () => {
    const phone = createTurnedOnPhone();

    phone.commitSettings({ strength: { percent: 0 } });

    expect(phone.getOverlay()).toBeNull();
    expect(phone.getStatus()).toBe('on');
  });
});

describe('turning on at strength 0', () => {
  const strength = { percent: 0 };

  it('sets strength 30', () => {
    const phone = createTurnedOnPhone({ settings: { strength } });

    expect(phone.getSettings().strength.percent).toBe(30);
  });

  it('sets strength 30 when a schedule turns the filter on', () => {
    const phone = new TestPhone({ settings: { strength, schedules: [NIGHT_SCHEDULE] } });

    phone.advanceTimeUntil('22:00');

    expect(phone.getOverlay().alpha).toBeCloseTo(0.285);
  });
});
