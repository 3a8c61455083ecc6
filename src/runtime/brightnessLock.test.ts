import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';
import { getBrightnessFraction } from '../domain/brightness';

const appearance = { isBrightnessLocked: true, brightnessPercent: 40 };
const LOCKED_FRACTION = getBrightnessFraction(40);

describe('brightness lock', () => {
  it('holds the chosen level while on', () => {
    const phone = createTurnedOnPhone({ settings: { appearance } });

    expect(phone.getNativeState().brightnessFraction).toBe(LOCKED_FRACTION);
  });

  it('requests the same level throughout a peek', () => {
    const phone = createTurnedOnPhone({ settings: { appearance } });
    const applyState = jest.spyOn(phone.services.overlay, 'applyState');

    phone.sendEvent({ type: 'peekStarted' });
    phone.sendEvent({ type: 'peekEnded' });

    const fractions = applyState.mock.calls.map(([state]) => state.brightnessFraction);
    expect(fractions).toEqual([LOCKED_FRACTION, LOCKED_FRACTION]);
  });

  it.each([
    ['off', (phone) => phone.pressPowerButton(false)],
    ['a pause', (phone) => phone.tapNotificationAction('pause')],
    ['a reboot', (phone) => phone.rebootDevice()],
    ['the loss of its permission', (phone) => phone.setPermissions({ writeSettings: false })],
    ['its switch', (phone) => phone.commitSettings({ appearance: { isBrightnessLocked: false } })],
  ])('is released by %s', (_, act) => {
    const phone = createTurnedOnPhone({ settings: { appearance } });

    act(phone);

    expect(phone.getNativeState().brightnessFraction).toBeNull();
  });

  it('holds a changed level across a process kill, and is released by off', () => {
    const phone = createTurnedOnPhone({ settings: { appearance } });
    phone.commitSettings({ appearance: { brightnessPercent: 70 } });

    phone.restartProcess();
    expect(phone.getNativeState().brightnessFraction).toBe(getBrightnessFraction(70));
    phone.pressPowerButton(false);
    expect(phone.getNativeState().brightnessFraction).toBeNull();
  });

  it('is part of the state for a cold start', () => {
    const phone = new TestPhone({ settings: { appearance } });

    expect(phone.getNativeState().coldStartState.brightnessFraction).toBe(LOCKED_FRACTION);
  });
});

it('maps the levels 1 to 100 to increasing fractions that end at 1', () => {
  const fractions = Array.from({ length: 101 }, (_, percent) => getBrightnessFraction(percent));

  expect(fractions.slice(1).every((fraction, index) => fraction > fractions[index])).toBe(true);
  expect(fractions[100]).toBeCloseTo(1, 5);
});
