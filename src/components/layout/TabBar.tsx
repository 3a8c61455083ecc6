import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Text } from '../Text';

/** A Material 3 navigation bar. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const { bottom: paddingBottom, left: paddingLeft, right: paddingRight } = insets;
  const backgroundColor = colors.surfaceContainer;
  return (
    <View style={{ backgroundColor, paddingBottom, paddingLeft, paddingRight }}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
          const isSelected = index === state.index;
          const color = isSelected ? 'onSurface' : 'onSurfaceVariant';
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              {({ pressed }) => (
                <>
                  <View
                    style={[
                      styles.indicator,
                      {
                        backgroundColor:
                          isSelected || pressed ? colors.secondaryContainer : backgroundColor,
                      },
                    ]}
                  >
                    {tabBarIcon?.({ focused: isSelected, color: colors[color], size: 24 })}
                  </View>
                  <Text variant="labelMedium" color={color} isCentered maxFontSizeMultiplier={1.3}>
                    {title}
                  </Text>
                </>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  indicator: {
    width: 64,
    height: 32,
    borderRadius: RADIUS.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
