import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useSettings, useSettingsStore } from '../../components/context/AppContext';
import { Icon, type IconName } from '../../components/Icon';
import { PatternThumbnail } from '../../components/patterns/PatternThumbnail';
import { Text } from '../../components/Text';
import { isBuiltInPatternId, isPlainPatternId } from '../../domain/builtInPatterns';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

const RING_WIDTH = 3;
const RING_INSET = RING_WIDTH + 2;

export interface PatternChoice {
  id: string;
  name: string;
}

interface PatternCellProps extends PatternChoice {
  size: number;
  onDelete(pattern: PatternChoice): void;
}

export const PatternCell = memo(function PatternCell(props: PatternCellProps): ReactNode {
  const { id, name, size, onDelete } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const settingsStore = useSettingsStore();
  const isSelected = useSettings(({ appearance }) => appearance.patternId === id);
  const isCustom = !isBuiltInPatternId(id);
  const inset = isSelected ? RING_INSET : 0;
  return (
    <View style={{ width: size }}>
      <Pressable
        role="radio"
        aria-checked={isSelected}
        onPress={() => settingsStore.commit({ appearance: { patternId: id } })}
        onLongPress={isCustom ? () => onDelete({ id, name }) : undefined}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <View
          style={[
            styles.tile,
            { height: size, borderColor: colors.primary, borderWidth: isSelected ? RING_WIDTH : 0 },
          ]}
        >
          <PatternThumbnail patternId={id} width={size - 2 * inset} radius={RADIUS.xl - inset} />
        </View>
        {isSelected && !isCustom && (
          <View style={styles.corner}>
            <Badge icon="check" />
          </View>
        )}
        <CellLabel name={name} />
        {isPlainPatternId(id) && (
          <Text variant="bodySmall" color="onSurfaceVariant" isCentered>
            {t('appearance.mostlyDims')}
          </Text>
        )}
      </Pressable>
      {isSelected && isCustom && (
        <Pressable
          role="button"
          aria-label={t('appearance.deletePattern.label', { name })}
          onPress={() => onDelete({ id, name })}
          style={({ pressed }) => [styles.corner, pressed && styles.pressed]}
        >
          <Badge icon="delete-outline" />
        </Pressable>
      )}
    </View>
  );
});

export function AddPatternCell({ size, onPress }: { size: number; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [{ width: size }, pressed && styles.pressed]}
    >
      <View style={[styles.tile, { height: size, backgroundColor: colors.secondaryContainer }]}>
        <Icon name="image-plus-outline" color="primary" size={28} />
      </View>
      <CellLabel name={t('appearance.fromPicture')} />
    </Pressable>
  );
}

function CellLabel({ name }: { name: string }): ReactNode {
  return (
    <Text variant="labelMedium" isCentered numberOfLines={2} style={styles.label}>
      {name}
    </Text>
  );
}

function Badge({ icon }: { icon: IconName }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.primary }]}>
      <Icon name={icon} color="onPrimary" size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.xl, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  label: { marginTop: SPACING.xs },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { padding: SPACING.xs, borderRadius: RADIUS.full },
});
