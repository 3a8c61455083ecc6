import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Text } from '../../components/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

const PANEL_NAMES = ['pattern', 'style', 'coverage'] as const;
export type PanelName = (typeof PANEL_NAMES)[number];

interface PanelTabsProps {
  selectedName: PanelName;
  onSelect(name: PanelName): void;
}

export function PanelTabs({ selectedName, onSelect }: PanelTabsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.tabs, { borderColor: colors.outlineVariant }]}>
      {PANEL_NAMES.map((name) => {
        const isSelected = name === selectedName;
        return (
          <TouchableRipple
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <View style={styles.label}>
              <Text
                variant="titleSmall"
                color={isSelected ? 'primary' : 'onSurfaceVariant'}
                isCentered
                maxFontSizeMultiplier={1.5}
              >
                {t(`appearance.panel.${name}`)}
              </Text>
              {isSelected && (
                <View style={[styles.indicator, { backgroundColor: colors.primary }]} />
              )}
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', marginHorizontal: -SPACING.lg, borderBottomWidth: 1 },
  tab: { flex: 1, alignItems: 'center' },
  label: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  indicator: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    height: 4,
    borderTopLeftRadius: RADIUS.xs,
    borderTopRightRadius: RADIUS.xs,
  },
});
