import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { ErrorText } from '../../components/feedback/ErrorText';
import { OptionGrid } from '../../components/layout/OptionGrid';
import { Text } from '../../components/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useWeekdays } from './useWeekdays';

/** Of a short weekday name, at the default font size. */
const LABEL_WIDTH = 38;

interface WeekdayChipsProps {
  selectedIndexes: number[];
  onChange(selectedIndexes: number[]): void;
}

export function WeekdayChips({ selectedIndexes, onChange }: WeekdayChipsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const weekdays = useWeekdays();

  function toggleWeekday(index: number): void {
    const otherIndexes = selectedIndexes.filter((selectedIndex) => selectedIndex !== index);
    onChange(selectedIndexes.includes(index) ? otherIndexes : [...otherIndexes, index].sort());
  }

  return (
    <>
      <OptionGrid minCellWidth={Math.max(MIN_TOUCH_SIZE, LABEL_WIDTH * fontScale)}>
        {weekdays.map(({ index, shortName, longName }) => {
          const isSelected = selectedIndexes.includes(index);
          const shape = isSelected
            ? { backgroundColor: colors.primary, borderRadius: RADIUS.lg }
            : { backgroundColor: colors.surfaceContainerHigh, borderRadius: RADIUS.xl };
          return (
            <TouchableRipple
              key={index}
              borderless
              role="checkbox"
              aria-label={longName}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(index)}
              style={[styles.chip, shape]}
            >
              <Text variant="labelLarge" color={isSelected ? 'onPrimary' : 'onSurface'}>
                {shortName}
              </Text>
            </TouchableRipple>
          );
        })}
      </OptionGrid>
      {selectedIndexes.length === 0 && (
        <ErrorText text={t('automation.editor.noDays')} style={styles.error} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  error: { marginHorizontal: SPACING.xs },
});
