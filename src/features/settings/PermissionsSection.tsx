import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePermission } from '../../components/context/AppContext';
import { useSystemScreens } from '../../components/context/useSystemScreens';
import { RestrictedSettingsHelp } from '../../components/feedback/RestrictedSettingsHelp';
import { Icon, type IconName } from '../../components/Icon';
import { Button } from '../../components/inputs/Button';
import { Group } from '../../components/layout/Group';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import type { PermissionName } from '../../services/nativeContract';

const PERMISSION_ICONS: Record<PermissionName, IconName> = {
  overlay: 'layers-outline',
  notifications: 'bell-outline',
  exactAlarm: 'alarm',
  usageAccess: 'apps',
  writeSettings: 'brightness-6',
  unrestrictedBattery: 'battery-clock-outline',
};
const PERMISSION_NAMES = Object.keys(PERMISSION_ICONS) as PermissionName[];

export function PermissionsSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.permissions.title')}>
      <Group>
        {PERMISSION_NAMES.map((name) => (
          <PermissionRow key={name} name={name} />
        ))}
      </Group>
      <RestrictedSettingsHelp />
    </Section>
  );
}

function PermissionRow({ name }: { name: PermissionName }): ReactNode {
  const { t } = useTranslation();
  const { requestPermission } = useSystemScreens();
  const isGranted = usePermission(name);
  const title = t(`settings.permissions.${name}.title`);
  return (
    <Row
      leading={PERMISSION_ICONS[name]}
      title={title}
      description={t(`settings.permissions.${name}.purpose`)}
      trailing={
        isGranted ? (
          <View accessible role="img" aria-label={t('settings.permissions.granted', { title })}>
            <Icon name="check-circle" color="primary" />
          </View>
        ) : (
          <Button
            variant="text"
            label={t('common.allow')}
            accessibilityLabel={t('settings.permissions.allow', { title })}
            onPress={() => requestPermission(name)}
          />
        )
      }
    />
  );
}
