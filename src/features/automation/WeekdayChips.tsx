import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Text } from '../../components/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useWeekdays } from './useWeekdays';

interface WeekdayChipsProps {
  chosenIndexes: number[];
  onChange(chosenIndexes: number[]): void;
}

export function WeekdayChips({ chosenIndexes, onChange }: WeekdayChipsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const weekdays = useWeekdays();

  function toggleWeekday(index: number): void {
    const otherIndexes = chosenIndexes.filter((chosenIndex) => chosenIndex !== index);
    onChange(chosenIndexes.includes(index) ? otherIndexes : [...otherIndexes, index].sort());
  }

  return (
    <>
      <View style={styles.chips}>
        {weekdays.map(({ index, shortName, longName }) => {
          const isChosen = chosenIndexes.includes(index);
          const shape = isChosen
            ? { backgroundColor: colors.primary, borderRadius: RADIUS.lg }
            : { backgroundColor: colors.surfaceContainerHigh, borderRadius: RADIUS.xl };
          return (
            <TouchableRipple
              key={index}
              borderless
              role="checkbox"
              aria-label={longName}
              aria-checked={isChosen}
              onPress={() => toggleWeekday(index)}
              style={[styles.chip, shape]}
            >
              <Text variant="labelLarge" color={isChosen ? 'onPrimary' : 'onSurface'}>
                {shortName}
              </Text>
            </TouchableRipple>
          );
        })}
      </View>
      {chosenIndexes.length === 0 && (
        <Text variant="bodyMedium" color="error" role="alert" style={styles.error}>
          {t('automation.editor.noDays')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    minWidth: MIN_TOUCH_SIZE + 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  error: { marginHorizontal: SPACING.xs },
});
