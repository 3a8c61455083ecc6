import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';
import { MS_PER_MINUTE } from '../domain/time';

describe('a toggle', () => {
  it('acceptance 11: the tile turns the filter on, and the tile and the widget show it', () => {
    const phone = new TestPhone();
    expect(phone.getToggleControl()).toMatchObject({ status: 'off', statusText: 'Off' });

    phone.tapToggleControl('quickSettingsTile');

    expect(phone.getOverlay()).not.toBeNull();
    expect(phone.getToggleControl()).toMatchObject({ status: 'on', statusText: 'On' });
  });

  it.each(['quickSettingsTile', 'widget', 'floatingButton'])(
    'from the %s turns it off',
    (source) => {
      const phone = createTurnedOnPhone();

      phone.tapToggleControl(source);

      expect(phone.getStatus()).toBe('off');
    },
  );

  it.each([true, false])('with isOn %s changes nothing when it is repeated', (isOn) => {
    const phone = createTurnedOnPhone();
    phone.sendEvent({ type: 'toggleRequested', isOn, source: 'widget' });
    const expectedFilter = phone.getFilter();
    phone.advanceTime(MS_PER_MINUTE);

    phone.sendEvent({ type: 'toggleRequested', isOn, source: 'widget' });

    expect(phone.getFilter()).toEqual(expectedFilter);
  });

  it('from off to on records the time', () => {
    const phone = new TestPhone();
    phone.advanceTime(MS_PER_MINUTE);

    phone.pressPowerButton(true);

    expect(phone.getFilter().onSinceMs).toBe(phone.services.clock.nowMs);
  });

  it('is acknowledged even when it changes nothing', () => {
    const phone = new TestPhone();

    phone.sendEvent({ type: 'toggleRequested', isOn: false, source: 'widget' });

    expect(phone.getNativeState().lastEventSequence).toBe(1);
  });
});

describe('the floating button', () => {
  it('has the chosen size and opacity while the filter is off', () => {
    const floatingButton = { isEnabled: true, sizeDp: 72, opacityPercent: 20 };

    const phone = new TestPhone({ settings: { floatingButton } });

    expect(phone.getNativeState().floatingButton).toMatchObject({ sizeDp: 72, alpha: 0.2 });
  });

  it('keeps a position at the right edge as a fraction of the display, across a restart', () => {
    const phone = new TestPhone({
      settings: { floatingButton: { isEnabled: true, xFraction: 0 } },
    });
    const position = { xFraction: 1, yFraction: 0.25 };

    phone.sendEvent({ type: 'floatingButtonMoved', position });
    phone.restartProcess();

    expect(phone.getNativeState().floatingButton.position).toEqual(position);
  });

  it('clamps a position outside the display', () => {
    const phone = new TestPhone({ settings: { floatingButton: { isEnabled: true } } });

    phone.sendEvent({ type: 'floatingButtonMoved', position: { xFraction: 1.2, yFraction: -1 } });

    expect(phone.getNativeState().floatingButton.position).toEqual({ xFraction: 1, yFraction: 0 });
  });
});
