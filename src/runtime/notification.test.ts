import { createTurnedOnPhone } from '../../dev/testing/TestPhone';

function listEnabledActions(phone) {
  const { actions } = phone.getNativeState().notification;
  return actions.filter(({ isEnabled }) => isEnabled).map(({ type }) => type);
}

describe('the ongoing notification', () => {
  it('shows the status and the strength', () => {
    expect(createTurnedOnPhone().getNativeState()).toMatchObject({
      isServiceRequired: true,
      notification: { title: 'On · 30%', text: 'Turned on by you' },
    });
  });

  it('has four actions while on', () => {
    expect(listEnabledActions(createTurnedOnPhone())).toEqual([
      'turnOff',
      'pause',
      'decreaseStrength',
      'increaseStrength',
    ]);
  });

  it('offers Off and Resume while paused', () => {
    const phone = createTurnedOnPhone();

    phone.tapNotificationAction('pause');

    expect(listEnabledActions(phone).slice(0, 2)).toEqual(['turnOff', 'resume']);
  });

  it('says, when expanded, that Pause helps with a button that ignores taps', () => {
    expect(createTurnedOnPhone().getNativeState().notification.expandedHint).toMatch(
      /ignores your taps\? Pause/,
    );
  });

  it('acceptance 5: + at strength 95 with step 10 gives 100', () => {
    const phone = createTurnedOnPhone({ settings: { strength: { percent: 95 } } });

    phone.tapNotificationAction('increaseStrength');

    expect(phone.getSettings().strength.percent).toBe(100);
    expect(phone.getNativeState().notification.title).toBe('On · 100%');
  });

  it('stops − at strength 0', () => {
    const phone = createTurnedOnPhone({ settings: { strength: { percent: 5 } } });

    phone.tapNotificationAction('decreaseStrength');

    expect(phone.getSettings().strength.percent).toBe(0);
  });

  it.each([5, 10, 20])('changes the strength by a step of %i', (strengthStep) => {
    const phone = createTurnedOnPhone({ settings: { controls: { strengthStep } } });

    phone.tapNotificationAction('increaseStrength');

    expect(phone.getSettings().strength.percent).toBe(30 + strengthStep);
  });

  it.each([
    [0, 'decreaseStrength'],
    [100, 'increaseStrength'],
  ])('at strength %i disables %s', (percent, action) => {
    const phone = createTurnedOnPhone();

    phone.commitSettings({ strength: { percent } });

    expect(listEnabledActions(phone)).not.toContain(action);
  });

  it('is removed when the filter is turned off elsewhere', () => {
    const phone = createTurnedOnPhone();

    phone.tapToggleControl('widget');

    expect(phone.getNativeState().notification).toBeNull();
  });
});

describe('after Off in the notification, the notification', () => {
  let phone;
  beforeEach(() => {
    phone = createTurnedOnPhone();
    phone.tapNotificationAction('turnOff');
  });

  it('stays without a service, and offers On but not Pause', () => {
    expect(phone.getNativeState().isServiceRequired).toBe(false);
    expect(listEnabledActions(phone)).toEqual(['turnOn', 'decreaseStrength', 'increaseStrength']);
  });

  it('turns the filter on with the process dead', () => {
    phone.killProcess();

    phone.tapNotificationAction('turnOn');

    expect(phone.getStatus()).toBe('on');
  });

  it('stays across a process restart', () => {
    phone.restartProcess();

    expect(phone.getNativeState().notification).not.toBeNull();
  });

  it('does not return once it is dismissed', () => {
    phone.sendEvent({ type: 'notificationDismissed' });
    phone.restartProcess();

    expect(phone.getNativeState().notification).toBeNull();
  });

  it('is removed by a later on and off in the app', () => {
    phone.pressPowerButton(true);
    phone.pressPowerButton(false);

    expect(phone.getNativeState().notification).toBeNull();
  });

  it('does not return after a reboot', () => {
    phone.rebootDevice();

    expect(phone.getNativeState().notification).toBeNull();
  });
});
