import type { TFunction } from 'i18next';

import { getAutoOffAtMs } from '../domain/filterState';
import { isPerAppActive } from '../domain/settings';
import { findEarliestMs } from '../domain/time';
import { formatUpcomingTime } from '../i18n/formatTime';
import { getTimeFormat } from '../i18n/language';
import type { RuntimeState } from './runtimeState';
import { isExcludedAppVisible } from './selectors';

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
  const { cause } = state.filter;
  const isAutomatic = cause === 'schedule' || cause === 'screen' || cause === 'app';
  const reason = t(`status.onBy.${isAutomatic ? cause : 'manual'}`);
  const offAtMs = findOffAtMs(state);
  return offAtMs === null
    ? reason
    : t('status.until', { reason, time: formatTime(state, offAtMs) });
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
  if (isHeldOffAfterBoot && automation.turnsOnWithScreen) return t('status.screenRuleWaits');

  const reason = t(`status.offBy.${cause}`);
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
  return formatUpcomingTime(timeMs, state.nowMs, timeFormat);
}
