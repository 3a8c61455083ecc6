import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings, useSettingsStore, useSnapshot } from '../../components/context/AppContext';
import { AccessibilityServiceNotice } from '../../components/feedback/AccessibilityServiceNotice';
import { Button } from '../../components/inputs/Button';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Group } from '../../components/layout/Group';
import { Row, SwitchRow } from '../../components/layout/Row';
import { Screen, ScreenScrollView } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import type { PlaceableControl } from '../../components/placement/PlacementStepsDialog';
import { useControlPlacement } from '../../components/placement/useControlPlacement';
import { STRENGTH_STEPS } from '../../domain/settings';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { FloatingButtonSection } from './FloatingButtonSection';

export function ControlsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('controls.title')}>
      <ScreenScrollView>
        <FloatingButtonSection />
        <Section title={t('controls.outsideApp')}>
          <Group>
            <PlacementRow control="quickSettingsTile" />
            <PlacementRow control="widget" />
            <StrengthStepRows />
          </Group>
        </Section>
        <AccessibilityOverlaySection />
      </ScreenScrollView>
    </Screen>
  );
}

function PlacementRow({ control }: { control: PlaceableControl }): ReactNode {
  const { t } = useTranslation();
  const { requestPlacement, stepsDialog } = useControlPlacement(control);
  return (
    <>
      <Row
        leading={control === 'widget' ? 'widgets-outline' : 'view-grid-outline'}
        title={t(`controls.${control}.title`)}
        description={t(`controls.${control}.description`)}
        trailing={
          <Button
            variant="text"
            label={t('common.add')}
            accessibilityLabel={t(`controls.${control}.stepsTitle`)}
            onPress={requestPlacement}
          />
        }
      />
      {stepsDialog}
    </>
  );
}

function StrengthStepRows(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const colors = useColors();
  const selectedStep = useSettings(({ controls }) => controls.strengthStep);
  return (
    <View style={[styles.stepRows, { backgroundColor: colors.surfaceContainer }]}>
      <Row
        leading="bell-outline"
        title={t('controls.step.title')}
        description={t('controls.step.description')}
      />
      <View style={styles.steps}>
        <SegmentedControl
          label={t('controls.step.title')}
          values={STRENGTH_STEPS}
          selectedValue={selectedStep}
          getLabel={(value) => t('common.percent', { value })}
          onSelect={(strengthStep) => settingsStore.commit({ controls: { strengthStep } })}
        />
      </View>
    </View>
  );
}

function AccessibilityOverlaySection(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const isEnabled = useSettings(({ controls }) => controls.isAccessibilityOverlayEnabled);
  const isConnected = useSnapshot(({ device }) => device.isAccessibilityServiceConnected);
  return (
    <Section title={t('controls.coverage')}>
      <Group>
        <SwitchRow
          leading="keyboard-outline"
          title={t('controls.accessibility.title')}
          description={t('controls.accessibility.description')}
          isOn={isEnabled}
          onChange={(isOn) =>
            isOn
              ? router.navigate('/accessibility-consent')
              : settingsStore.commit({ controls: { isAccessibilityOverlayEnabled: false } })
          }
        />
      </Group>
      {isEnabled && !isConnected && <AccessibilityServiceNotice />}
    </Section>
  );
}

const styles = StyleSheet.create({
  stepRows: { borderRadius: RADIUS.xs },
  steps: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
