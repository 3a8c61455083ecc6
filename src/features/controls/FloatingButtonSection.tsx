import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useIsOverlayVisible,
  useSettings,
  useSettingsStore,
} from '../../components/context/AppContext';
import { usePermissionGate } from '../../components/context/usePermissionGate';
import { FloatingButtonFace } from '../../components/FloatingButtonFace';
import { SettingSlider } from '../../components/inputs/SettingSlider';
import { Group, GroupCell } from '../../components/layout/Group';
import { SwitchRow } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { SampleChat } from '../../components/patterns/SampleChat';
import { usePreviewOverlay } from '../../components/patterns/usePreviewOverlay';
import { FLOATING_BUTTON_OPACITY_RANGE, FLOATING_BUTTON_SIZE_RANGE } from '../../domain/settings';
import { SPACING } from '../../theme/tokens';
import { usePageTone } from '../../theme/useColors';

export function FloatingButtonSection(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const isEnabled = useSettings(({ floatingButton }) => floatingButton.isEnabled);
  const gate = usePermissionGate('overlay', () =>
    settingsStore.commit({ floatingButton: { isEnabled: true } }),
  );
  return (
    <Section title={t('controls.button.title')}>
      <Group>
        <FloatingButtonPreview />
        <SwitchRow
          leading="gesture-tap"
          title={t('controls.button.show')}
          description={t('controls.button.description')}
          isOn={isEnabled}
          onChange={(isOn) =>
            isOn ? gate.request() : settingsStore.commit({ floatingButton: { isEnabled: false } })
          }
        />
        <GroupCell>
          <SettingSlider
            label={t('controls.button.size')}
            scale={FLOATING_BUTTON_SIZE_RANGE}
            selectValue={({ floatingButton }) => floatingButton.sizeDp}
            formatValue={String}
            getChange={(sizeDp) => ({ floatingButton: { sizeDp } })}
          />
          <SettingSlider
            label={t('controls.button.opacity')}
            scale={FLOATING_BUTTON_OPACITY_RANGE}
            selectValue={({ floatingButton }) => floatingButton.opacityPercent}
            formatValue={(value) => t('common.percent', { value })}
            getChange={(opacityPercent) => ({ floatingButton: { opacityPercent } })}
          />
        </GroupCell>
      </Group>
    </Section>
  );
}

/** The button at its true size and opacity. */
function FloatingButtonPreview(): ReactNode {
  const tone = usePageTone();
  const overlay = usePreviewOverlay();
  const isOverlayVisible = useIsOverlayVisible();
  const { sizeDp, opacityPercent } = useSettings(({ floatingButton }) => floatingButton);
  return (
    <View aria-hidden style={styles.preview}>
      <SampleChat overlay={isOverlayVisible ? null : overlay} tone={tone} />
      <FloatingButtonFace status="on" sizeDp={sizeDp} alpha={opacityPercent / 100} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: 124, alignItems: 'flex-end', justifyContent: 'flex-end', padding: SPACING.md },
});
