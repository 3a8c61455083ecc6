import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsStore, useSnapshot } from '../../components/context/AppContext';
import { useSystemScreens } from '../../components/context/useSystemScreens';
import { RestrictedSettingsHelp } from '../../components/feedback/RestrictedSettingsHelp';
import type { IconName } from '../../components/Icon';
import { Button } from '../../components/inputs/Button';
import { goBack } from '../../components/layout/goBack';
import { Group } from '../../components/layout/Group';
import { Row } from '../../components/layout/Row';
import { Screen, ScreenScrollView } from '../../components/layout/Screen';
import { Footnote } from '../../components/layout/Section';

const DISCLOSURES = [
  { name: 'covers', icon: 'keyboard-outline' },
  { name: 'readsNothing', icon: 'eye-off-outline' },
  { name: 'banking', icon: 'bank-outline' },
  { name: 'revocable', icon: 'toggle-switch-off-outline' },
] as const satisfies { name: string; icon: IconName }[];

export function AccessibilityConsentScreen(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const { openSystemSettings } = useSystemScreens();
  const isConnected = useSnapshot(({ device }) => device.isAccessibilityServiceConnected);
  const [hasAgreed, setHasAgreed] = useState(false);

  useEffect(() => {
    if (!hasAgreed || !isConnected) return;
    settingsStore.commit({ controls: { isAccessibilityOverlayEnabled: true } });
    goBack();
  }, [hasAgreed, isConnected, settingsStore]);

  function acceptConsent(): void {
    setHasAgreed(true);
    if (!isConnected) openSystemSettings('accessibility');
  }

  return (
    <Screen
      title={t('controls.accessibility.title')}
      footer={
        <>
          <Button variant="filled" label={t('controls.consent.agree')} onPress={acceptConsent} />
          {hasAgreed ? (
            <RestrictedSettingsHelp />
          ) : (
            <Button variant="text" label={t('controls.consent.decline')} onPress={goBack} />
          )}
        </>
      }
    >
      <ScreenScrollView>
        <Footnote text={t('controls.consent.introduction')} />
        <Group>
          {DISCLOSURES.map(({ name, icon }) => (
            <Row
              key={name}
              leading={icon}
              title={t(`controls.consent.${name}.title`)}
              description={t(`controls.consent.${name}.text`)}
            />
          ))}
        </Group>
        <Footnote text={t('controls.consent.nextStep')} />
      </ScreenScrollView>
    </Screen>
  );
}
