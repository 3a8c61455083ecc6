import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsStore, useSnapshot } from '../../components/context/AppContext';
import { useSystemScreens } from '../../components/context/useSystemScreens';
import { AccessibilityServiceNotice } from '../../components/feedback/AccessibilityServiceNotice';
import { Notice } from '../../components/feedback/Notice';
import { UsageAccessRevokedNotice } from '../../components/feedback/UsageAccessRevokedNotice';
import { useControlPlacement } from '../../components/placement/useControlPlacement';
import { getStrengthChange } from '../../domain/settings';
import { DARK_MODE_STRENGTH } from '../../domain/strength';
import { usePageTone } from '../../theme/useColors';
import { selectHomeNotice } from './selectHomeNotice';

export function HomeNotice(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const { requestPermission } = useSystemScreens();
  const tone = usePageTone();
  const noticeName = useSnapshot((snapshot) => selectHomeNotice(snapshot, tone));

  switch (noticeName) {
    case null:
      return null;
    case 'overlayPermission':
      return (
        <Notice
          isCritical
          icon="alert-circle-outline"
          title={t('home.permission.title')}
          text={t('home.permission.text')}
          action={{ label: t('common.allow'), onPress: () => requestPermission('overlay') }}
        />
      );
    case 'accessibilityServiceLost':
      return <AccessibilityServiceNotice />;
    case 'usageAccessRevoked':
      return <UsageAccessRevokedNotice />;
    case 'darkModeOffer':
      return (
        <Notice
          icon="weather-night"
          title={t('home.darkMode.title')}
          text={t('home.darkMode.text')}
          action={{
            label: t('home.darkMode.action', { strength: DARK_MODE_STRENGTH }),
            onPress: () => settingsStore.commit(getStrengthChange(DARK_MODE_STRENGTH)),
          }}
          onDismiss={() => settingsStore.commit({ strength: { isChosenByUser: true } })}
        />
      );
    case 'notificationHint':
      return (
        <Notice
          icon="bell-off-outline"
          title={t('home.notifications.title')}
          text={t('home.notifications.text')}
          action={{ label: t('common.allow'), onPress: () => requestPermission('notifications') }}
          onDismiss={() => settingsStore.commit({ hints: { isNotificationHintDismissed: true } })}
        />
      );
    case 'tileOffer':
      return <TileOffer />;
  }
}

function TileOffer(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const { requestPlacement, stepsDialog } = useControlPlacement('quickSettingsTile');
  return (
    <>
      <Notice
        icon="view-grid-plus-outline"
        title={t('home.tile.title')}
        text={t('home.tile.text')}
        action={{ label: t('common.add'), onPress: requestPlacement }}
        onDismiss={() => settingsStore.commit({ hints: { isTileOfferDismissed: true } })}
      />
      {stepsDialog}
    </>
  );
}
