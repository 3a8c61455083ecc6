import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission, useSettingsStore, useSnapshot } from '../../components/context/AppContext';
import { usePermissionGate } from '../../components/context/usePermissionGate';
import { Dialog } from '../../components/feedback/Dialog';
import { Notice } from '../../components/feedback/Notice';
import { RestrictedSettingsHelp } from '../../components/feedback/RestrictedSettingsHelp';
import { UsageAccessRevokedNotice } from '../../components/feedback/UsageAccessRevokedNotice';
import { Group } from '../../components/layout/Group';
import { LinkRow, SwitchRow } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { formatAppCount } from './formatAppCount';

type AppRule = 'perApp' | 'exclusion';

export function AppRulesSection(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const automation = useSnapshot(({ settings }) => settings.automation);
  const wasRevoked = useSnapshot(({ settings }) => settings.hints.wasUsageAccessRevoked);
  const hasUsageAccess = usePermission('usageAccess');
  /** The rule that waits for usage access. */
  const [pendingRule, setPendingRule] = useState<AppRule | null>(null);
  const gate = usePermissionGate('usageAccess', () => pendingRule && openRule(pendingRule));

  function openRule(rule: AppRule): void {
    setPendingRule(null);
    if (rule === 'exclusion') return router.navigate('/excluded-apps');
    settingsStore.commit({
      automation: { isPerAppEnabled: true },
      hints: { wasUsageAccessRevoked: false },
    });
    router.navigate('/chosen-apps');
  }

  function cancelRequest(): void {
    gate.cancel();
    setPendingRule(null);
  }

  const requestRule = hasUsageAccess ? openRule : setPendingRule;
  const areExclusionsInactive = !hasUsageAccess && automation.excludedPackageNames.length > 0;

  return (
    <Section title={t('automation.apps.title')}>
      <Group>
        <SwitchRow
          leading="apps"
          title={t('automation.perApp.title')}
          description={t('automation.perApp.description')}
          isOn={automation.isPerAppEnabled}
          onChange={(isOn) =>
            isOn
              ? requestRule('perApp')
              : settingsStore.commit({ automation: { isPerAppEnabled: false } })
          }
        />
        {automation.isPerAppEnabled && (
          <LinkRow
            leading="format-list-checks"
            title={t('automation.picker.chosenPackageNames.title')}
            description={formatAppCount(automation.chosenPackageNames.length, t)}
            onPress={() => router.navigate('/chosen-apps')}
          />
        )}
        <LinkRow
          leading="shield-off-outline"
          title={t('automation.picker.excludedPackageNames.title')}
          description={formatAppCount(automation.excludedPackageNames.length, t)}
          onPress={() => requestRule('exclusion')}
        />
      </Group>
      {wasRevoked && <UsageAccessRevokedNotice />}
      {areExclusionsInactive && !wasRevoked && (
        <Notice
          icon="information-outline"
          title={t('automation.usageAccess.missingTitle')}
          text={t('automation.usageAccess.missingText')}
          action={{ label: t('common.allow'), onPress: gate.request }}
        />
      )}
      {pendingRule && (
        <Dialog
          title={t('automation.usageAccess.title')}
          text={t('automation.usageAccess.text')}
          dismissAction={{ label: t('common.notNow'), onPress: cancelRequest }}
          confirmAction={{ label: t('common.openSettings'), onPress: gate.request }}
        >
          {gate.isWaiting && <RestrictedSettingsHelp />}
        </Dialog>
      )}
    </Section>
  );
}
