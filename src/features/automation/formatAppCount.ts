import type { TFunction } from 'i18next';

export function formatAppCount(count: number, t: TFunction): string {
  return count === 0 ? t('automation.apps.none') : t('automation.apps.count', { count });
}
