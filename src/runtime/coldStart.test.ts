import { CHAT_ONLY_AUTOMATION, MAIL_PACKAGE_NAME } from '../../dev/testing/sampleSettings';
import { createTurnedOnPhone, TestPhone } from '../../dev/testing/TestPhone';
import { MS_PER_MINUTE } from '../domain/time';

function killAndDelayStart(phone) {
  phone.killProcess();
  phone.isRuntimeStartDelayed = true;
  return phone;
}

describe('with the process dead', () => {
  it('a tile tap draws the stored look before the runtime starts', () => {
    const settings = { strength: { percent: 60 }, appearance: { patternId: 'daisy' } };
    const phone = killAndDelayStart(new TestPhone({ settings }));

    phone.tapToggleControl('quickSettingsTile');

    expect(phone.getOverlay()).toMatchObject({
      patternUri: 'asset:///patterns/daisy.png',
      alpha: expect.closeTo(0.57),
    });
  });

  it('a tile tap at strength 0 draws strength 30', () => {
    const phone = killAndDelayStart(new TestPhone({ settings: { strength: { percent: 0 } } }));

    phone.tapToggleControl('quickSettingsTile');

    expect(phone.getOverlay().alpha).toBeCloseTo(0.285);
  });

  describe.each([
    ['off', () => {}],
    ['on', (phone) => phone.pressPowerButton(true)],
    [
      'paused',
      (phone) => {
        phone.pressPowerButton(true);
        phone.tapNotificationAction('pause');
      },
    ],
  ])('and the stored status %s', (_, setStatus) => {
    it.each([
      [1, 'on'],
      [2, 'off'],
      [3, 'on'],
    ])('%i tile taps end in the status that the user saw, %s', (tapCount, expectedStatus) => {
      const phone = new TestPhone();
      setStatus(phone);
      killAndDelayStart(phone);
      for (let index = 0; index < tapCount; index++) phone.tapToggleControl('quickSettingsTile');
      expect(phone.getToggleControl().status).toBe(expectedStatus);

      phone.startRuntime();

      expect(phone.getStatus()).toBe(expectedStatus);
    });
  });

  it('the first state already includes and acknowledges the waiting tap', () => {
    const phone = killAndDelayStart(new TestPhone());
    phone.tapToggleControl('widget');
    const applyState = jest.spyOn(phone.services.overlay, 'applyState');

    phone.startRuntime();

    expect(applyState.mock.calls).toMatchObject([
      [{ toggleControl: { status: 'on' }, lastEventSequence: 1 }],
    ]);
  });

  it.each(['quickSettingsTile', 'widget'])('a %s tap sets a new turn-on time', (source) => {
    const phone = createTurnedOnPhone();
    phone.killProcess();
    phone.advanceTime(MS_PER_MINUTE);

    phone.tapToggleControl(source);

    expect(phone.getFilter()).toMatchObject({
      status: 'on',
      onSinceMs: phone.services.clock.nowMs,
    });
  });

  it('Resume in the notification keeps the turn-on time', () => {
    const phone = createTurnedOnPhone();
    const turnOnTimeMs = phone.services.clock.nowMs;
    phone.tapNotificationAction('pause');
    phone.killProcess();
    phone.advanceTime(MS_PER_MINUTE);

    phone.tapNotificationAction('resume');

    expect(phone.getFilter()).toMatchObject({ status: 'on', onSinceMs: turnOnTimeMs });
  });

  it('a tile tap in an app that is not chosen holds against the first foreground report', () => {
    const phone = new TestPhone({ settings: { automation: CHAT_ONLY_AUTOMATION } });
    phone.showApps(MAIL_PACKAGE_NAME);
    phone.killProcess();

    phone.tapToggleControl('quickSettingsTile');

    expect(phone.getStatus()).toBe('on');
  });

  it('a tile tap that starts the first process after a reboot turns the filter on', () => {
    const phone = killAndDelayStart(new TestPhone());
    phone.rebootDevice();
    phone.tapToggleControl('quickSettingsTile');

    phone.startRuntime();

    expect(phone.getStatus()).toBe('on');
  });

  it('a refused service start leaves no window and reports off', () => {
    const phone = new TestPhone();
    phone.killProcess();
    phone.services.overlay.isServiceRefused = true;

    phone.tapToggleControl('quickSettingsTile');

    expect(phone.getNativeState()).toMatchObject({
      overlay: null,
      isServiceRequired: false,
      toggleControl: { status: 'off' },
    });
  });
});
