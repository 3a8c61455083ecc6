import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/inputs/Button';
import { IconButton } from '../../components/inputs/IconButton';
import { StrengthSlider } from '../../components/inputs/StrengthSlider';
import { Screen, ScreenScrollView } from '../../components/layout/Screen';
import { SavePresetDialog } from '../../components/presets/SavePresetDialog';
import { SPACING } from '../../theme/tokens';
import { BrightnessSection } from './BrightnessSection';
import { ColorSection } from './ColorSection';
import { CoverageSection } from './CoverageSection';
import { GeometrySection } from './GeometrySection';
import { LivePreviewBar, ShowOverlayButton } from './LivePreviewControls';
import { PanelTabs, type PanelName } from './PanelTabs';
import { PatternGrid } from './PatternGrid';
import { useLivePreview } from './useLivePreview';
import { useSampleTone } from './useSampleTone';
import { ViewComparison } from './ViewComparison';

/** Below this height, divided by the font scale, a pinned preview would leave no room for the rest. */
const MIN_PINNED_WINDOW_HEIGHT = 600;

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const [panelName, setPanelName] = useState<PanelName>('pattern');
  const [isSavingPreset, setIsSavingPreset] = useState(false);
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
  const savePresetButton = (
    <Button
      variant="filled"
      icon="bookmark-plus-outline"
      label={t('presets.saveAs')}
      onPress={() => setIsSavingPreset(true)}
    />
  );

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
            onPress={() => router.navigate('/presets')}
          />
        </>
      }
    >
      {isPinned && preview}
      {panelName === 'pattern' ? (
        <PatternGrid header={scrollingPreview} footer={savePresetButton} />
      ) : (
        <ScreenScrollView key={panelName}>
          {scrollingPreview}
          <View style={[styles.sections, isPinned && styles.sectionsUnderTabs]}>
            {panelName === 'style' ? <StyleSections /> : <CoverageSection />}
            {savePresetButton}
          </View>
        </ScreenScrollView>
      )}
      <LivePreviewBar />
      {/* Outside the list: Android detaches a footer that the keyboard hides, with its dialog. */}
      {isSavingPreset && <SavePresetDialog onClose={() => setIsSavingPreset(false)} />}
    </Screen>
  );
}

function StyleSections(): ReactNode {
  return (
    <>
      <GeometrySection />
      <ColorSection />
      <BrightnessSection />
    </>
  );
}

const styles = StyleSheet.create({
  pinnedPreview: { paddingHorizontal: SPACING.lg },
  sections: { gap: SPACING.xl },
  sectionsUnderTabs: { marginTop: SPACING.lg },
});
