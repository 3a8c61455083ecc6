import { TestPhone } from '../../dev/testing/TestPhone';

const preferences = { isCrashReportingEnabled: true };

describe('crash reporting', () => {
  it('starts on opt-in', () => {
    const phone = new TestPhone();

    phone.commitSettings({ preferences });

    expect(phone.services.crashReporter.isEnabled).toBe(true);
  });

  it('starts with the process after an earlier opt-in', () => {
    expect(new TestPhone({ settings: { preferences } }).services.crashReporter.isEnabled).toBe(
      true,
    );
  });

  it('stops on opt-out', () => {
    const phone = new TestPhone({ settings: { preferences } });

    phone.commitSettings({ preferences: { isCrashReportingEnabled: false } });

    expect(phone.services.crashReporter.isEnabled).toBe(false);
  });
});
