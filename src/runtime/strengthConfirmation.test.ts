import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';
import { MS_PER_MINUTE } from '../domain/time';

function createAccessibilityPhone() {
  const phone = new TestPhone({
    settings: { strength: { percent: 60 }, controls: { isAccessibilityOverlayEnabled: true } },
  });
  phone.setDeviceState({ isAccessibilityServiceConnected: true });
  return phone;
}

function createAskingPhone() {
  const phone = createAccessibilityPhone();
  phone.pressPowerButton(true);
  phone.commitSettings({ strength: { percent: 95 } });
  return phone;
}

function isAsking(phone) {
  return phone.getFilter().confirmationDeadlineMs !== null;
}

function sendAnswer(phone, isReadable) {
  phone.runtime.send({ type: 'strengthConfirmationAnswered', isReadable });
}

describe('with the accessibility overlay, confirmation', () => {
  it.each([
    [85, false],
    [86, true],
  ])('of a drawn strength of %i is requested: %s', (percent, expected) => {
    const phone = createAccessibilityPhone();
    phone.pressPowerButton(true);

    phone.commitSettings({ strength: { percent } });

    expect(isAsking(phone)).toBe(expected);
  });

  it.each([
    { type: 'powerButtonPressed', isOn: true },
    { type: 'previewModeChanged', previewMode: 'live' },
  ])('waits until $type draws the strength', (event) => {
    const phone = createAccessibilityPhone();

    phone.commitSettings({ strength: { percent: 95 } });
    expect(isAsking(phone)).toBe(false);
    phone.runtime.send(event);
    expect(isAsking(phone)).toBe(true);
  });

  it('is requested when the service connects over a high strength', () => {
    const phone = createTurnedOnPhone({
      settings: { strength: { percent: 95 }, controls: { isAccessibilityOverlayEnabled: true } },
    });

    phone.setDeviceState({ isAccessibilityServiceConnected: true });

    expect(isAsking(phone)).toBe(true);
  });

  it('is not requested by a notification action, where no dialog can be shown', () => {
    const phone = createAccessibilityPhone();
    phone.commitSettings({ strength: { percent: 80 } });
    phone.pressPowerButton(true);

    phone.tapNotificationAction('increaseStrength');

    expect(isAsking(phone)).toBe(false);
  });

  it('is not requested again for a confirmed strength', () => {
    const phone = createAskingPhone();
    sendAnswer(phone, true);

    phone.pressPowerButton(false);
    phone.pressPowerButton(true);

    expect(isAsking(phone)).toBe(false);
  });

  it('is withdrawn when the strength is lowered to 85', () => {
    const phone = createAskingPhone();

    phone.commitSettings({ strength: { percent: 85 } });

    expect(isAsking(phone)).toBe(false);
  });
});

it('requests no confirmation with the application overlay', () => {
  const phone = createTurnedOnPhone();

  phone.commitSettings({ strength: { percent: 100 } });

  expect(isAsking(phone)).toBe(false);
});

describe('an unconfirmed strength', () => {
  it('returns to the last confirmed one after 10 s without an answer', () => {
    const phone = createAskingPhone();

    phone.advanceTime(9_999);
    expect(phone.getSettings().strength.percent).toBe(95);
    phone.advanceTime(1);
    expect(phone.getSettings().strength.percent).toBe(60);
  });

  it('returns at once when it is unreadable', () => {
    const phone = createAskingPhone();

    sendAnswer(phone, false);

    expect(phone.getOverlay().alpha).toBeCloseTo(0.57);
  });

  it('stays when it is readable', () => {
    const phone = createAskingPhone();

    sendAnswer(phone, true);
    phone.advanceTime(MS_PER_MINUTE);

    expect(phone.getSettings().strength.percent).toBe(95);
  });

  it('returns to an earlier confirmed strength above 85', () => {
    const phone = createAskingPhone();
    sendAnswer(phone, true);

    phone.commitSettings({ strength: { percent: 100 } });
    phone.advanceTime(10_000);

    expect(phone.getSettings().strength.percent).toBe(95);
  });

  it.each(['restartProcess', 'rebootDevice'])('returns on time after %s', (method) => {
    const phone = createAskingPhone();

    phone[method]();
    phone.advanceTime(10_000);

    expect(phone.getSettings().strength.percent).toBe(60);
  });

  it('is not confirmed by an answer that arrives after the deadline', () => {
    const phone = createAskingPhone();
    phone.services.clock.nowMs += 10_000;

    sendAnswer(phone, true);

    expect(phone.getSettings().strength.percent).toBe(60);
  });
});
