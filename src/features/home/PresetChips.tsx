import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useSettings } from '../../components/context/AppContext';
import { Icon } from '../../components/Icon';
import { PatternThumbnail } from '../../components/patterns/PatternThumbnail';
import { SavePresetDialog } from '../../components/presets/SavePresetDialog';
import { useActivePresetId } from '../../components/presets/useActivePresetId';
import { useApplyPreset } from '../../components/presets/useApplyPreset';
import { Text } from '../../components/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

/** The active preset, or "Custom", and each other preset one tap away. */
export function PresetChips(): ReactNode {
  const { t } = useTranslation();
  const presets = useSettings((settings) => settings.presets);
  const activePresetId = useActivePresetId();
  const applyPreset = useApplyPreset();
  const [isSaving, setIsSaving] = useState(false);
  const activePreset = presets.find(({ id }) => id === activePresetId);

  return (
    <View style={styles.section}>
      <Text variant="labelLarge" color="onSurfaceVariant" numberOfLines={1} style={styles.title}>
        {t('home.activePreset', { name: activePreset?.name ?? t('home.customPreset') })}
      </Text>
      <FlatList
        horizontal
        data={presets}
        extraData={activePresetId}
        initialNumToRender={5}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.chips}
        renderItem={({ item: preset }) => (
          <Chip
            label={preset.name}
            isSelected={preset.id === activePresetId}
            onPress={() => applyPreset(preset)}
          >
            <PatternThumbnail
              patternId={preset.appearance.patternId}
              width={32}
              radius={RADIUS.sm}
            />
          </Chip>
        )}
        ListFooterComponent={
          activePreset ? null : (
            <Chip label={t('home.savePreset')} onPress={() => setIsSaving(true)}>
              <Icon name="bookmark-plus-outline" />
            </Chip>
          )
        }
      />
      {isSaving && <SavePresetDialog onClose={() => setIsSaving(false)} />}
    </View>
  );
}

interface ChipProps {
  label: string;
  isSelected?: boolean;
  onPress(): void;
  children: ReactNode;
}

function Chip({ label, isSelected, onPress, children }: ChipProps): ReactNode {
  const colors = useColors();
  const chipColors = isSelected
    ? { backgroundColor: colors.secondaryContainer, borderColor: colors.primary }
    : { borderColor: colors.outlineVariant };
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.chip, chipColors]}
    >
      <View style={styles.chipContent}>
        {children}
        <Text variant="labelLarge">{label}</Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { marginHorizontal: SPACING.xs },
  list: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: { borderWidth: 1.5, borderRadius: RADIUS.lg },
  chipContent: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
  },
});
