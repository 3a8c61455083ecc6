import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useSettings, useSettingsStore } from '../../components/context/AppContext';
import { Text } from '../../components/Text';
import { COVERAGE_AREAS, getCoveredRectangles, type CoverageArea } from '../../domain/coverage';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { CoveredRectangles } from './CoveredRectangles';

/** A region that is still recognisable at the size of an icon. */
const ICON_CLEAR_REGION = { leftPercent: 20, topPercent: 35, widthPercent: 60, heightPercent: 25 };

export function CoverageAreaPicker(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('appearance.panel.coverage')} style={styles.options}>
      {COVERAGE_AREAS.map((area) => (
        <AreaOption key={area} coverageArea={area} />
      ))}
    </View>
  );
}

function AreaOption({ coverageArea }: { coverageArea: CoverageArea }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const settingsStore = useSettingsStore();
  const isSelected = useSettings(({ appearance }) => appearance.coverageArea === coverageArea);
  const { band } = DEFAULT_SETTINGS.appearance;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => settingsStore.commit({ appearance: { coverageArea } })}
      style={({ pressed }) => [styles.option, pressed && styles.pressed]}
    >
      <View style={[styles.phone, { borderColor: isSelected ? colors.primary : colors.outline }]}>
        <CoveredRectangles
          rectangles={getCoveredRectangles({ coverageArea, band, clearRegion: ICON_CLEAR_REGION })}
          color={isSelected ? colors.primary : colors.outlineVariant}
        />
      </View>
      <Text
        variant="labelMedium"
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
        isCentered
        style={styles.label}
      >
        {t(`appearance.coverageArea.${coverageArea}`)}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACING.sm },
  option: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, alignItems: 'center', gap: SPACING.xs },
  label: { marginHorizontal: SPACING.xxs },
  pressed: { opacity: 0.7 },
  phone: { width: 40, height: 68, borderWidth: 2, borderRadius: 10, overflow: 'hidden' },
});
