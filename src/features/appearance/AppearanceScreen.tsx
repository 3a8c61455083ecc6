import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../components/inputs/IconButton';
import { StrengthSlider } from '../../components/inputs/StrengthSlider';
import { Screen, ScreenScrollView } from '../../components/layout/Screen';
import { SPACING } from '../../theme/tokens';
import { BrightnessSection } from './BrightnessSection';
import { ColorSection } from './ColorSection';
import { CoverageSection } from './CoverageSection';
import { GeometrySection } from './GeometrySection';
import { LivePreviewBar, ShowOverlayButton } from './LivePreviewControls';
import { PanelTabs, type PanelName } from './PanelTabs';
import { PatternGrid } from './PatternGrid';
import { SavePresetButton } from './SavePresetButton';
import { useLivePreview } from './useLivePreview';
import { useSampleTone } from './useSampleTone';
import { ViewComparison } from './ViewComparison';

/** Below this height, divided by the font scale, a pinned preview would leave no room for the rest. */
const MIN_PINNED_WINDOW_HEIGHT = 600;

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const [panelName, setPanelName] = useState<PanelName>('pattern');
  const { tone, toneButton } = useSampleTone();
  useLivePreview();

  const isPinned = height / fontScale >= MIN_PINNED_WINDOW_HEIGHT;
  const preview = (
    <View style={isPinned && styles.pinnedPreview}>
      <ViewComparison tone={tone} />
      <StrengthSlider />
      <PanelTabs selectedName={panelName} onSelect={setPanelName} />
    </View>
  );
  const scrollingPreview = !isPinned && preview;

  return (
    <Screen
      isTab
      title={t('appearance.tab')}
      headerActions={
        <>
          <ShowOverlayButton />
          {toneButton}
          <IconButton
            icon="bookmark-multiple-outline"
            label={t('presets.title')}
            onPress={() => router.push('/presets')}
          />
        </>
      }
    >
      {isPinned && preview}
      {panelName === 'pattern' ? (
        <PatternGrid header={scrollingPreview} />
      ) : (
        <ScreenScrollView key={panelName}>
          {scrollingPreview}
          <View style={[styles.sections, isPinned && styles.sectionsUnderTabs]}>
            {panelName === 'style' ? (
              <>
                <GeometrySection />
                <ColorSection />
                <BrightnessSection />
              </>
            ) : (
              <CoverageSection />
            )}
            <SavePresetButton />
          </View>
        </ScreenScrollView>
      )}
      <LivePreviewBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinnedPreview: { paddingHorizontal: SPACING.lg },
  sections: { gap: SPACING.xl },
  sectionsUnderTabs: { marginTop: SPACING.lg },
});
