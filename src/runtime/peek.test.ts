import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';
import { MS_PER_MINUTE } from '../domain/time';

function createPeekingPhone(settings) {
  const phone = createTurnedOnPhone({
    settings: { strength: { percent: 60 }, floatingButton: { isEnabled: true }, ...settings },
  });
  phone.sendEvent({ type: 'peekStarted' });
  return phone;
}

describe('a peek', () => {
  it('acceptance 4: holding the floating button fades the pattern to 0, and release restores 60%', () => {
    const phone = createPeekingPhone();
    expect(phone.getOverlay()).toMatchObject({ alpha: 0, fadeDurationMs: 150 });

    phone.sendEvent({ type: 'peekEnded' });

    expect(phone.getOverlay()).toMatchObject({ alpha: expect.closeTo(0.57), fadeDurationMs: 150 });
  });

  it('does not change the stored strength', () => {
    expect(createPeekingPhone().getSettings().strength.percent).toBe(60);
  });

  it('shows as on in the tile and the notification', () => {
    expect(createPeekingPhone().getNativeState()).toMatchObject({
      toggleControl: { status: 'on' },
      notification: { title: 'On · 60%' },
    });
  });

  it('does not start while off', () => {
    const phone = new TestPhone();

    phone.sendEvent({ type: 'peekStarted' });

    expect(phone.getStatus()).toBe('off');
  });

  it('does not start while paused', () => {
    const phone = createTurnedOnPhone();
    phone.tapNotificationAction('pause');

    phone.sendEvent({ type: 'peekStarted' });

    expect(phone.getStatus()).toBe('paused');
  });

  it('keeps the turn-on time', () => {
    const phone = createPeekingPhone();
    const turnOnTimeMs = phone.services.clock.nowMs;
    phone.advanceTime(MS_PER_MINUTE);

    phone.sendEvent({ type: 'peekEnded' });

    expect(phone.getFilter().onSinceMs).toBe(turnOnTimeMs);
  });

  it.each([
    [false, 'on'],
    [true, 'off'],
  ])('with turnsOffWithScreen %s ends as %s at screen off', (turnsOffWithScreen, expected) => {
    const phone = createPeekingPhone({ automation: { turnsOffWithScreen } });

    phone.turnScreenOff();

    expect(phone.getStatus()).toBe(expected);
  });

  it('does not undo an auto-off when it is released', () => {
    const phone = createPeekingPhone({ automation: { autoOffMinutes: 1 } });
    phone.advanceTime(MS_PER_MINUTE);

    phone.sendEvent({ type: 'peekEnded' });

    expect(phone.getStatus()).toBe('off');
  });

  it('does not undo a pause when it is released', () => {
    const phone = createPeekingPhone();
    phone.tapNotificationAction('pause');

    phone.sendEvent({ type: 'peekEnded' });

    expect(phone.getStatus()).toBe('paused');
  });

  it('is restored as on after the process is killed', () => {
    const phone = createPeekingPhone();

    phone.restartProcess();

    expect(phone.getStatus()).toBe('on');
  });
});
