import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission, useSettingsStore } from '../context/AppContext';
import { usePermissionGate } from '../context/usePermissionGate';
import { Notice } from './Notice';

/** For per-app mode that the runtime disabled because usage access was revoked. */
export function UsageAccessRevokedNotice(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const hasUsageAccess = usePermission('usageAccess');
  const hints = { wasUsageAccessRevoked: false };
  const gate = usePermissionGate('usageAccess', () =>
    settingsStore.commit({ hints, automation: { isPerAppEnabled: true } }),
  );
  return (
    <Notice
      icon="apps"
      title={t('automation.revoked.title')}
      text={t('automation.revoked.text')}
      action={{
        label: t(hasUsageAccess ? 'automation.revoked.turnOn' : 'common.allow'),
        onPress: gate.request,
      }}
      onDismiss={() => settingsStore.commit({ hints })}
    />
  );
}
