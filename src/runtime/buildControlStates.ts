import type { TFunction } from 'i18next';

import { STRENGTH_RANGE } from '../domain/strength';
import type {
  ControlStatus,
  NotificationAction,
  NotificationActionType,
  NotificationState,
  ToggleControlState,
} from '../services/nativeContract';

export function buildToggleControl(status: ControlStatus, t: TFunction): ToggleControlState {
  return {
    status,
    label: t('common.appName'),
    statusText: t(`status.name.${status}`),
    isOnAfterTap: status !== 'on',
  };
}

export function buildNotification(
  content: { status: ControlStatus; strength: number; text: string },
  t: TFunction,
): NotificationState {
  const { status, strength, text } = content;
  const buildAction = (type: NotificationActionType, isEnabled: boolean): NotificationAction => ({
    type,
    label: t(`notification.action.${type}`),
    isEnabled,
  });
  return {
    channelName: t('notification.channelName'),
    status,
    title: t('notification.title', { status: t(`status.name.${status}`), strength }),
    text,
    expandedHint: status === 'on' ? t('notification.pauseHint') : null,
    actions: [
      buildAction(status === 'off' ? 'turnOn' : 'turnOff', true),
      buildAction(status === 'paused' ? 'resume' : 'pause', status !== 'off'),
      buildAction('decreaseStrength', strength > STRENGTH_RANGE.min),
      buildAction('increaseStrength', strength < STRENGTH_RANGE.max),
    ],
  };
}
