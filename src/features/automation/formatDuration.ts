import type { TFunction } from 'i18next';

export function formatDuration(totalMinutes: number, t: TFunction): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('automation.duration.minutes', { minutes });
  if (minutes === 0) return t('automation.duration.hours', { hours });
  return t('automation.duration.hoursAndMinutes', { hours, minutes });
}
