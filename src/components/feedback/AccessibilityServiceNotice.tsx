import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsStore } from '../context/AppContext';
import { useSystemScreens } from '../context/useSystemScreens';
import { Notice } from './Notice';

/** For full coverage that is enabled while its service is not connected. */
export function AccessibilityServiceNotice(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const { openSystemSettings } = useSystemScreens();
  return (
    <Notice
      icon="shield-alert-outline"
      title={t('controls.serviceLost.title')}
      text={t('controls.serviceLost.text')}
      action={{
        label: t('common.openSettings'),
        onPress: () => openSystemSettings('accessibility'),
      }}
      dismissLabel={t('home.turnOff')}
      onDismiss={() => settingsStore.commit({ controls: { isAccessibilityOverlayEnabled: false } })}
    />
  );
}
