import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission, useSettings, useSettingsStore } from '../../components/context/AppContext';
import { usePermissionGate } from '../../components/context/usePermissionGate';
import { Notice } from '../../components/feedback/Notice';
import { SettingSlider } from '../../components/inputs/SettingSlider';
import { Group, GroupCell } from '../../components/layout/Group';
import { SwitchRow } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { BRIGHTNESS_RANGE } from '../../domain/appearance';

export function BrightnessSection(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const hasPermission = usePermission('writeSettings');
  const isRequested = useSettings(({ appearance }) => appearance.isBrightnessLocked);
  const isLocked = isRequested && hasPermission;
  const setIsLocked = (isBrightnessLocked: boolean): void =>
    settingsStore.commit({ appearance: { isBrightnessLocked } });
  const gate = usePermissionGate('writeSettings', () => setIsLocked(true));

  function dismissNotice(): void {
    gate.cancel();
    if (isRequested) setIsLocked(false);
  }

  return (
    <Section title={t('appearance.brightness.title')}>
      <Group>
        <SwitchRow
          leading="brightness-6"
          title={t('appearance.brightness.lock')}
          description={t('appearance.brightness.description')}
          isOn={isLocked}
          onChange={(isOn) => (isOn ? gate.request() : setIsLocked(false))}
        />
        {isLocked && (
          <GroupCell>
            <SettingSlider
              label={t('appearance.brightness.level')}
              scale={BRIGHTNESS_RANGE}
              selectValue={({ appearance }) => appearance.brightnessPercent}
              formatValue={(value) => t('common.percent', { value })}
              getChange={(brightnessPercent) => ({ appearance: { brightnessPercent } })}
            />
          </GroupCell>
        )}
      </Group>
      {!hasPermission && (gate.isWaiting || isRequested) && (
        <Notice
          icon="information-outline"
          title={t('appearance.brightness.deniedTitle')}
          text={t('appearance.brightness.deniedText')}
          action={{ label: t('common.allow'), onPress: gate.request }}
          onDismiss={dismissNotice}
        />
      )}
    </Section>
  );
}
