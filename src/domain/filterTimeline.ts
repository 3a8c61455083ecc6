import { stepFilter, type FilterTrigger } from './filterMachine';
import { getAutoOffAtMs, limitTimers, type FilterState } from './filterState';
import { isAnyAppVisible } from './foregroundApps';
import {
  getSchedulePosition,
  HORIZON_DAYS,
  type Schedule,
  type SchedulePosition,
} from './schedule';
import { isPerAppActive, type Automation } from './settings';
import { findEarliestMs, MS_PER_DAY } from './time';

/** Schedules repeat weekly, so older boundaries cannot affect the present status. */
const MAX_REPLAY_DURATION_MS = HORIZON_DAYS * MS_PER_DAY;

/** A position that holds from `evaluatedAtMs` until its next boundary or start. */
export interface ScheduleCursor extends SchedulePosition {
  evaluatedAtMs: number;
  timeZone: string;
}

/** The filter together with everything that its triggers depend on. */
export interface FilterTimeline {
  nowMs: number;
  filter: FilterState;
  scheduleCursor: ScheduleCursor;
  settings: { automation: Automation; schedules: Schedule[] };
  device: { permissions: { overlay: boolean } };
  visiblePackageNames: string[] | null;
}

export function createScheduleCursor(
  schedules: Schedule[],
  evaluatedAtMs: number,
  timeZone: string,
): ScheduleCursor {
  return { ...getSchedulePosition(schedules, evaluatedAtMs, timeZone), evaluatedAtMs, timeZone };
}

export function applyTrigger<State extends FilterTimeline>(
  state: State,
  trigger: FilterTrigger,
): State {
  const { automation } = state.settings;
  const filter = stepFilter(state.filter, trigger, {
    nowMs: state.nowMs,
    hasOverlayPermission: state.device.permissions.overlay,
    turnsOffWithScreen: automation.turnsOffWithScreen,
    turnsOnWithScreen: automation.turnsOnWithScreen,
    isPerAppActive: isPerAppActive(automation),
    isChosenAppVisible: isAnyAppVisible(automation.chosenPackageNames, state.visiblePackageNames),
    isWithinSchedules: state.scheduleCursor.isWithin,
  });
  return { ...state, filter };
}

/**
 * Applies each deadline and schedule boundary up to `nowMs` in time order, at its own time. A late,
 * repeated or missed alarm therefore gives the same result as a punctual one.
 */
export function advanceTimeline<State extends FilterTimeline>(state: State, nowMs: number): State {
  let next = { ...state, nowMs, filter: limitTimers(state.filter, nowMs) };
  if (nowMs < state.scheduleCursor.evaluatedAtMs) {
    next = reevaluateSchedules(next, state.scheduleCursor.timeZone, 'scheduleLeft');
  }
  for (;;) {
    const { filter, scheduleCursor, settings } = next;
    const autoOffAtMs = getAutoOffAtMs(filter, settings.automation.autoOffMinutes);
    const deadlineMs = findEarliestMs([
      autoOffAtMs,
      filter.pausedUntilMs,
      scheduleCursor.nextBoundaryMs,
      scheduleCursor.nextStartMs,
    ]);
    if (deadlineMs === null || deadlineMs > nowMs) return { ...next, nowMs };

    next = { ...next, nowMs: deadlineMs };
    if (deadlineMs === autoOffAtMs) next = applyTrigger(next, 'autoOffElapsed');
    else if (deadlineMs === filter.pausedUntilMs) next = applyTrigger(next, 'pauseElapsed');
    else next = passScheduleTime(next, nowMs - MAX_REPLAY_DURATION_MS);
  }
}

/** Evaluates the schedules at `state.nowMs`. Only a change between inside and outside triggers. */
export function reevaluateSchedules<State extends FilterTimeline>(
  state: State,
  timeZone: string,
  leaveTrigger: 'scheduleLeft' | 'scheduleWithdrawn',
): State {
  const scheduleCursor = createScheduleCursor(state.settings.schedules, state.nowMs, timeZone);
  const next = { ...state, scheduleCursor };
  if (scheduleCursor.isWithin === state.scheduleCursor.isWithin) return next;
  return applyTrigger(next, scheduleCursor.isWithin ? 'scheduleEntered' : leaveTrigger);
}

function passScheduleTime<State extends FilterTimeline>(state: State, earliestMs: number): State {
  const { isWithin, timeZone } = state.scheduleCursor;
  const nowMs = Math.max(state.nowMs, earliestMs);
  const next = reevaluateSchedules({ ...state, nowMs }, timeZone, 'scheduleLeft');
  const isStillWithin = isWithin && next.scheduleCursor.isWithin;
  return isStillWithin ? applyTrigger(next, 'overlappingScheduleStarted') : next;
}

/** The next time at which the schedules can change the status, or null while they are ignored. */
export function getNextScheduleTriggerMs(state: FilterTimeline): number | null {
  if (isPerAppActive(state.settings.automation)) return null;
  const { nextBoundaryMs, nextStartMs } = state.scheduleCursor;
  // Without a boundary in sight, each start renews the cursor.
  if (nextBoundaryMs === null) return nextStartMs;
  return state.filter.isHeldOffAfterBoot
    ? findEarliestMs([nextBoundaryMs, nextStartMs])
    : nextBoundaryMs;
}
