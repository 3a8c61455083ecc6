import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSettings } from '../../components/context/AppContext';
import { useShowMessage } from '../../components/feedback/MessageHost';
import { Button } from '../../components/inputs/Button';
import { SCREEN_CONTENT_STYLE } from '../../components/layout/Screen';
import { Footnote } from '../../components/layout/Section';
import { useContentWidth } from '../../components/layout/useContentWidth';
import { BUILT_IN_PATTERN_IDS } from '../../domain/builtInPatterns';
import { MAX_CUSTOM_PATTERN_COUNT } from '../../domain/customPattern';
import { SPACING } from '../../theme/tokens';
import { DeletePatternDialog } from './DeletePatternDialog';
import { AddPatternCell, PatternCell, type PatternChoice } from './PatternCell';

const MIN_CELL_WIDTH = 80;
const GAP = SPACING.sm;

interface PatternGridProps {
  header: ReactNode;
  footer: ReactNode;
}

/** `header` and `footer` scroll with the grid. */
export function PatternGrid({ header, footer }: PatternGridProps): ReactNode {
  const { t } = useTranslation();
  const showMessage = useShowMessage();
  const { columnCount, cellSize } = useGridLayout();
  const customPatterns = useSettings((settings) => settings.customPatterns);
  const [patternToDelete, setPatternToDelete] = useState<PatternChoice | null>(null);
  const cells: (PatternChoice | 'add')[] = [
    'add',
    ...[...customPatterns].reverse(),
    ...BUILT_IN_PATTERN_IDS.map((id) => ({ id, name: t(`patterns.${id}`) })),
  ];

  function addPattern(): void {
    if (customPatterns.length < MAX_CUSTOM_PATTERN_COUNT) router.navigate('/pattern-editor');
    else showMessage({ text: t('appearance.patternLimit', { max: MAX_CUSTOM_PATTERN_COUNT }) });
  }

  return (
    <>
      <FlatList
        key={columnCount}
        data={cells}
        numColumns={columnCount}
        keyExtractor={(cell) => (cell === 'add' ? cell : cell.id)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        columnWrapperStyle={styles.row}
        renderItem={({ item }) =>
          item === 'add' ? (
            <AddPatternCell size={cellSize} onPress={addPattern} />
          ) : (
            <PatternCell {...item} size={cellSize} onDelete={setPatternToDelete} />
          )
        }
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <Button
              variant="text"
              icon="eye-check-outline"
              label={t('appearance.calibration.title')}
              onPress={() => router.navigate('/strength-calibration')}
            />
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <Footnote text={t('appearance.plainColorsNote')} />
            {footer}
          </View>
        }
      />
      {patternToDelete && (
        <DeletePatternDialog pattern={patternToDelete} onClose={() => setPatternToDelete(null)} />
      )}
    </>
  );
}

function useGridLayout(): { columnCount: number; cellSize: number } {
  const { fontScale } = useWindowDimensions();
  const contentWidth = useContentWidth();
  const minCellWidth = MIN_CELL_WIDTH * Math.max(1, fontScale);
  const columnCount = Math.max(2, Math.floor((contentWidth + GAP) / (minCellWidth + GAP)));
  return { columnCount, cellSize: (contentWidth + GAP) / columnCount - GAP };
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.xs },
  row: { gap: GAP, marginBottom: SPACING.md },
  footer: { gap: SPACING.xl },
});
