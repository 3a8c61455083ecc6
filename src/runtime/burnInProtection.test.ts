import { createTurnedOnPhone } from '../../dev/testing/TestPhone';
import { MS_PER_MINUTE } from '../domain/time';

describe('burn-in protection', () => {
  it('shifts the pattern by 3 dp every 3 minutes', () => {
    const phone = createTurnedOnPhone({ time: '2027-01-11T09:00:00+01:00' });

    for (let shiftIndex = 0; shiftIndex < 20; shiftIndex++) {
      const { offsetDp } = phone.getOverlay();
      phone.advanceTime(3 * MS_PER_MINUTE - 1);
      expect(phone.getOverlay().offsetDp).toBe(offsetDp);
      phone.advanceTime(1);
      expect(Math.abs(phone.getOverlay().offsetDp - offsetDp)).toBe(3);
    }
  });

  it('sets no alarm, so it never wakes the phone', () => {
    expect(createTurnedOnPhone().getNativeState().nextAlarmAtMs).toBeNull();
  });

  it('sets a timer only while the screen is on', () => {
    const phone = createTurnedOnPhone();

    phone.turnScreenOff();
    expect(phone.getNativeState().nextTimerAtMs).toBeNull();
    phone.turnScreenOn();
    expect(phone.getNativeState().nextTimerAtMs).not.toBeNull();
  });

  it('sets no timer for a plain color', () => {
    const phone = createTurnedOnPhone({ settings: { appearance: { patternId: 'plain-ink' } } });

    expect(phone.getNativeState().nextTimerAtMs).toBeNull();
  });
});
