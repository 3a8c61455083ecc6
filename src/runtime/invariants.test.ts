import * as fc from 'fast-check';
import { DateTime } from 'luxon';

import { TestPhone } from '../../dev/testing/TestPhone';
import { isWithinSchedules } from '../domain/schedule';
import { MS_PER_MINUTE } from '../domain/time';
import {
  performAction,
  phoneActionArbitrary,
  settingsArbitrary,
} from '../../dev/testing/phoneActions';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };
const actionsArbitrary = fc.array(phoneActionArbitrary, { maxLength: 40, size: 'max' });

/** Starts on the day before a daylight-saving change. A plain color has no burn-in timer. */
function createPhone(settings) {
  return new TestPhone({
    time: '2027-03-27T20:00:00+01:00',
    settings: { ...settings, appearance: { patternId: 'plain-ink' } },
  });
}

function performWithAlarms(phone, action) {
  performAction(phone, action, (durationMs) => {
    phone.advanceTime(durationMs);
    phone.requestEvaluation();
  });
}

function performWithoutAlarms(phone, action) {
  performAction(phone, action, (durationMs) => {
    phone.services.clock.nowMs += durationMs;
    phone.requestEvaluation();
  });
}

function checkSequences(check) {
  fc.assert(fc.property(settingsArbitrary, actionsArbitrary, check), PROPERTY_OPTIONS);
}

/** Calls `check` with each state that Kotlin receives, and not only the last one of an action. */
function checkEachAppliedState(check) {
  checkSequences((settings, actions) => {
    const phone = createPhone(settings);
    const { overlay, clock } = phone.services;
    const applyState = overlay.applyState.bind(overlay);
    const records = [];
    overlay.applyState = (state) => {
      records.push({ state, nowMs: clock.nowMs, permissions: overlay.deviceState.permissions });
      applyState(state);
    };
    for (const action of actions) performWithAlarms(phone, action);
    expect(phone.services.crashReporter.errors).toEqual([]);
    records.forEach(check);
  });
}

/** Whether a schedule starts after `startMs` and no later than now. Starts fall on half hours. */
function hasScheduleStarted(phone, startMs) {
  const { clock, locale } = phone.services;
  const halfHourMs = 30 * MS_PER_MINUTE;
  const schedules = phone.getSettings().schedules;
  for (let ms = clock.nowMs - (clock.nowMs % halfHourMs); ms > startMs; ms -= halfHourMs) {
    const time = DateTime.fromMillis(ms, { zone: locale.current.timeZone });
    // A start that daylight saving skips is found by the wall-clock time without that shift.
    const unshiftedTime = time.toUTC(time.minus({ hours: 1 }).offset);
    const isStart = ({ weekdays, startTime }) =>
      weekdays.includes(time.weekday % 7) &&
      [time, unshiftedTime].some((candidate) => candidate.toFormat('HH:mm') === startTime);
    if (schedules.some(isStart)) return true;
  }
  return false;
}

function isInsideSchedules(phone) {
  const { clock, locale } = phone.services;
  return isWithinSchedules(phone.getSettings().schedules, clock.nowMs, locale.current.timeZone);
}

function isChosenAppVisible(phone) {
  const { isPerAppEnabled, chosenPackageNames } = phone.getSettings().automation;
  const { visiblePackageNames } = phone.services.overlay;
  return isPerAppEnabled && chosenPackageNames.some((name) => visiblePackageNames.includes(name));
}

describe('over random events, process kills and reboots', () => {
  it('the filter is never on without the overlay permission', () => {
    checkEachAppliedState(({ state, permissions }) => {
      if (permissions.overlay) return;
      expect(state).toMatchObject({ overlay: null, toggleControl: { status: 'off' } });
    });
  });

  it('the next deadline is always in the future', () => {
    checkEachAppliedState(({ state, nowMs }) => {
      const deadlinesMs = [state.nextAlarmAtMs ?? Infinity, state.nextTimerAtMs ?? Infinity];
      expect(Math.min(...deadlinesMs)).toBeGreaterThan(nowMs);
    });
  });

  it('a reboot leaves the filter off until a manual on, a schedule start or a chosen app', () => {
    checkSequences((settings, actions) => {
      const phone = createPhone(settings);
      let isExpectedOff = false;
      for (const action of actions) {
        const startMs = phone.services.clock.nowMs;
        const wasInsideSchedules = isInsideSchedules(phone);
        performWithAlarms(phone, action);

        if (action.type === 'reboot') isExpectedOff = true;
        isExpectedOff &&= !(
          (action.type === 'toggle' && action.isOn) ||
          (!wasInsideSchedules && isInsideSchedules(phone)) ||
          hasScheduleStarted(phone, startMs) ||
          isChosenAppVisible(phone)
        );
        if (isExpectedOff) expect(phone.getStatus()).toBe('off');
      }
    });
  });

  it('peek and tilt never change the stored strength', () => {
    checkSequences((settings, actions) => {
      const phone = createPhone(settings);
      for (const action of actions) {
        const expectedText = phone.services.keyValueStore.getString('strength');
        performWithAlarms(phone, action);

        if (action.type === 'tilt' || action.event?.type.startsWith('peek')) {
          expect(phone.services.keyValueStore.getString('strength')).toBe(expectedText);
        }
      }
    });
  });

  it('the same events give the same status with and without alarms', () => {
    checkSequences((settings, actions) => {
      const [punctualPhone, alarmlessPhone] = [createPhone(settings), createPhone(settings)];
      for (const action of actions) {
        // An alarm restarts a dead process early, and its foreground report would be one more event.
        if (action.type === 'wait' && action.isProcessDead) {
          for (const { services } of [punctualPhone, alarmlessPhone]) {
            services.overlay.visiblePackageNames = [];
          }
        }
        performWithAlarms(punctualPhone, action);
        performWithoutAlarms(alarmlessPhone, action);

        expect(alarmlessPhone.getFilter()).toEqual(punctualPhone.getFilter());
      }
    });
  });
});
