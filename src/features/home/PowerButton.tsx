import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { useCompactLayout } from '../../components/layout/useCompactLayout';
import type { ControlStatus } from '../../services/nativeContract';
import { useColors } from '../../theme/useColors';
import { PauseCountdown } from './PauseCountdown';

const SIZE = 176;
/** Keeps the strength slider and the pause button in view on a short screen. */
const COMPACT_SIZE = 136;
const SPRING = { damping: 14, stiffness: 220, mass: 1 };

const STATUS_STYLES = {
  off: { fill: 'surfaceContainer', border: 'outline', icon: 'onSurfaceVariant', roundness: 0.5 },
  on: { fill: 'primary', border: 'primary', icon: 'onPrimary', roundness: 0.3 },
  paused: {
    fill: 'tertiaryContainer',
    border: 'tertiaryContainer',
    icon: 'onTertiaryContainer',
    roundness: 0.5,
  },
} as const;

interface PowerButtonProps {
  status: ControlStatus;
  /** An unavailable button looks disabled and still takes a press, which asks for permission. */
  isAvailable: boolean;
  onPress(): void;
}

export function PowerButton({ status, isAvailable, onPress }: PowerButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const size = useCompactLayout().isShort ? COMPACT_SIZE : SIZE;
  const { fill, border, icon, roundness } = STATUS_STYLES[status];
  const shapeStyle = useAnimatedStyle(
    () => ({
      borderRadius: withSpring(size * roundness, SPRING),
      backgroundColor: withTiming(colors[fill]),
      borderColor: withTiming(colors[border]),
    }),
    [size, roundness, colors, fill, border],
  );

  return (
    <Pressable
      role="button"
      aria-label={t(`home.powerButton.${status}`)}
      onPress={onPress}
      style={({ pressed }) => [pressed && styles.pressed, !isAvailable && styles.unavailable]}
    >
      <Animated.View style={[styles.shape, { width: size, height: size }, shapeStyle]}>
        {status === 'paused' ? (
          <PauseCountdown size={size} />
        ) : (
          <Icon name="power" color={icon} size={size * 0.42} />
        )}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  shape: { borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
  pressed: { transform: [{ scale: 0.96 }] },
  unavailable: { opacity: 0.5 },
});
