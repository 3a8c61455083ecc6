import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useSettings, useSettingsStore } from '../../components/context/AppContext';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { OptionGrid } from '../../components/layout/OptionGrid';
import { Section } from '../../components/layout/Section';
import { COLOR_MODES } from '../../domain/appearance';
import { MONO_SWATCHES } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

type SwatchName = keyof typeof MONO_SWATCHES;
const SWATCH_NAMES = Object.keys(MONO_SWATCHES) as SwatchName[];

export function ColorSection(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const selectedMode = useSettings(({ appearance }) => appearance.colorMode);
  return (
    <Section title={t('appearance.color')}>
      <SegmentedControl
        label={t('appearance.color')}
        values={COLOR_MODES}
        selectedValue={selectedMode}
        getLabel={(colorMode) => t(`appearance.colorMode.${colorMode}`)}
        onSelect={(colorMode) => settingsStore.commit({ appearance: { colorMode } })}
      />
      {selectedMode === 'mono' && (
        <OptionGrid minCellWidth={MIN_TOUCH_SIZE}>
          {SWATCH_NAMES.map((name) => (
            <Swatch key={name} name={name} />
          ))}
        </OptionGrid>
      )}
    </Section>
  );
}

function Swatch({ name }: { name: SwatchName }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const settingsStore = useSettingsStore();
  const monoColor = MONO_SWATCHES[name];
  const isSelected = useSettings(({ appearance }) => appearance.monoColor === monoColor);
  return (
    <Pressable
      role="radio"
      aria-label={t(`appearance.swatch.${name}`)}
      aria-checked={isSelected}
      onPress={() => settingsStore.commit({ appearance: { monoColor } })}
      style={({ pressed }) => [
        styles.ring,
        { borderColor: isSelected || pressed ? colors.primary : colors.transparent },
      ]}
    >
      <View
        style={[styles.swatch, { backgroundColor: monoColor, borderColor: colors.outlineVariant }]}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 2,
    borderWidth: 3,
    borderRadius: RADIUS.full,
  },
  swatch: { flex: 1, borderWidth: StyleSheet.hairlineWidth, borderRadius: RADIUS.full },
});
