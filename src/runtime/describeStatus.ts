import type { TFunction } from 'i18next';

import { getAutoOffAtMs } from '../domain/filterState';
import { memoizeLatest } from '../domain/memoizeLatest';
import { isPerAppActive } from '../domain/settings';
import { findEarliestMs, MS_PER_DAY } from '../domain/time';
import { formatUpcomingTime } from '../i18n/formatTime';
import { getTimeFormat } from '../i18n/language';
import type { RuntimeState } from './runtimeState';
import { isExcludedAppVisible } from './selectors';

/** Intl is slow on Hermes, and each frame of a drag asks for the same text. */
const formatTimeWithCache = memoizeLatest(formatUpcomingTime, (timeMs, nowMs, format) => {
  const remainingDayCount = Math.floor((timeMs - nowMs) / MS_PER_DAY);
  return [timeMs, remainingDayCount, format];
});

/** One line for Home and the notification: why the filter has its status, and until when. */
export function describeStatus(state: RuntimeState, t: TFunction): string {
  if (!state.device.permissions.overlay) return t('status.waitingForPermission');
  switch (state.filter.status) {
    case 'off':
      return describeOff(state, t);
    case 'paused':
      return describePaused(state, t);
    case 'on':
    case 'peek':
      return describeOn(state, t);
  }
}

function describeOn(state: RuntimeState, t: TFunction): string {
  if (state.settings.strength.percent === 0) return t('status.nothingHidden');
  if (isExcludedAppVisible(state)) return t('status.excludedApp');
  const reason = describeOnCause(state, t);
  const offAtMs = findOffAtMs(state);
  return offAtMs === null
    ? reason
    : t('status.until', { reason, time: formatTime(state, offAtMs) });
}

function describeOnCause({ filter: { cause }, settings }: RuntimeState, t: TFunction): string {
  if (cause === 'app' && !isPerAppActive(settings.automation)) return t('status.stillOn');
  const isAutomatic = cause === 'schedule' || cause === 'screen' || cause === 'app';
  return t(`status.onBy.${isAutomatic ? cause : 'manual'}`);
}

function describePaused(state: RuntimeState, t: TFunction): string {
  const pausedUntilMs = state.filter.pausedUntilMs ?? state.nowMs;
  const offAtMs = findOffAtMs(state);
  return offAtMs !== null && offAtMs <= pausedUntilMs
    ? t('status.turnsOffAt', { time: formatTime(state, offAtMs) })
    : t('status.resumesAt', { time: formatTime(state, pausedUntilMs) });
}

function describeOff(state: RuntimeState, t: TFunction): string {
  const { cause, isHeldOffAfterBoot } = state.filter;
  const { automation } = state.settings;
  if (cause === 'failure') return t('status.offBy.failure');
  if (isPerAppActive(automation)) {
    const isHeldByUser = cause === 'manual' || cause === 'autoOff';
    return isHeldByUser
      ? t('status.untilNextApp', { reason: t(`status.offBy.${cause}`) })
      : t('status.waitingForChosenApp');
  }

  const reason = t(`status.offBy.${cause}`);
  if (automation.turnsOnWithScreen) {
    if (isHeldOffAfterBoot) return t('status.screenRuleWaits');
    return cause === 'initial'
      ? t('status.turnsOnWithScreen')
      : t('status.offUntilScreenOn', { reason });
  }
  const onAtMs = findScheduledOnAtMs(state);
  if (onAtMs === null) return reason;
  const time = formatTime(state, onAtMs);
  return cause === 'initial'
    ? t('status.turnsOnAt', { time })
    : t('status.offUntil', { reason, time });
}

function findOffAtMs(state: RuntimeState): number | null {
  const { filter, scheduleCursor, settings } = state;
  const isScheduleInForce = scheduleCursor.isWithin && !isPerAppActive(settings.automation);
  return findEarliestMs([
    getAutoOffAtMs(filter, settings.automation.autoOffMinutes),
    isScheduleInForce ? scheduleCursor.nextBoundaryMs : null,
  ]);
}

function findScheduledOnAtMs(state: RuntimeState): number | null {
  const { nextStartMs, nextEntryMs } = state.scheduleCursor;
  return state.filter.isHeldOffAfterBoot ? nextStartMs : nextEntryMs;
}

function formatTime(state: RuntimeState, timeMs: number): string {
  const timeFormat = getTimeFormat(state.settings.preferences.language, state.locale);
  return formatTimeWithCache(timeMs, state.nowMs, timeFormat);
}
