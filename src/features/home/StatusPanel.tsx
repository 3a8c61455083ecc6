import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { usePermission, useRuntime, useSnapshot } from '../../components/context/AppContext';
import { useSystemScreens } from '../../components/context/useSystemScreens';
import { useCompactLayout } from '../../components/layout/useCompactLayout';
import { PatternGlow } from '../../components/patterns/PatternGlow';
import { pulseHaptics } from '../../components/pulseHaptics';
import { Text } from '../../components/Text';
import { describeStatus } from '../../runtime/describeStatus';
import { getControlStatus } from '../../runtime/selectors';
import { SPACING, TABULAR_DIGITS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { PowerButton } from './PowerButton';

/** The power button, the status and its cause. */
export function StatusPanel(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const runtime = useRuntime();
  const { isShortLandscape } = useCompactLayout();
  const { requestPermission } = useSystemScreens();
  const hasPermission = usePermission('overlay');
  const status = useSnapshot(getControlStatus);
  const description = useSnapshot((snapshot) => describeStatus(snapshot, t));
  const glowStyle = useAnimatedStyle(
    () => ({ opacity: withTiming(status === 'on' ? 1 : 0) }),
    [status],
  );

  function pressPowerButton(): void {
    if (!hasPermission) return requestPermission('overlay');
    pulseHaptics();
    runtime.send({ type: 'powerButtonPressed', isOn: status !== 'on' });
  }

  return (
    <View style={[styles.panel, isShortLandscape && styles.landscapePanel]}>
      <View style={[styles.buttonArea, isShortLandscape && styles.column]}>
        <Animated.View style={[styles.glow, glowStyle]}>
          <PatternGlow backgroundColor={colors.surface} />
        </Animated.View>
        <PowerButton status={status} isAvailable={hasPermission} onPress={pressPowerButton} />
      </View>
      <View accessible aria-live="polite" style={[styles.texts, isShortLandscape && styles.column]}>
        <Text variant="displaySmall" isCentered maxFontSizeMultiplier={1.4}>
          {t(`status.name.${status}`)}
        </Text>
        <Text variant="bodyLarge" color="onSurfaceVariant" isCentered style={TABULAR_DIGITS}>
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center' },
  landscapePanel: { flexDirection: 'row', alignItems: 'center' },
  column: { flexGrow: 1, flexBasis: 0 },
  buttonArea: {
    flexGrow: 1,
    maxHeight: 300,
    paddingVertical: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glow: {
    position: 'absolute',
    top: -SPACING.md,
    bottom: -SPACING.md,
    left: -SPACING.lg,
    right: -SPACING.lg,
    pointerEvents: 'none',
  },
  texts: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
