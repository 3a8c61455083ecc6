import { Duration } from 'luxon';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useSnapshot } from '../../components/context/AppContext';
import { useRemainingMs } from '../../components/context/useRemainingMs';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { PAUSE_DURATION_MS } from '../../domain/filterState';
import { TABULAR_DIGITS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

const RING_WIDTH = 8;
const RING_INSET = 12;

/** The content of the power button during a pause. */
export function PauseCountdown({ size }: { size: number }): ReactNode {
  const colors = useColors();
  const remainingMs = useRemainingMs(useSnapshot(({ filter }) => filter.pausedUntilMs ?? 0));
  const center = size / 2;
  const radius = center - RING_INSET;
  const circumference = 2 * Math.PI * radius;
  const ring = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    stroke: colors.onTertiaryContainer,
    strokeWidth: RING_WIDTH,
  };
  return (
    <>
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...ring} strokeOpacity={0.2} />
        <Circle
          {...ring}
          strokeLinecap="round"
          strokeDasharray={[(circumference * remainingMs) / PAUSE_DURATION_MS, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <Icon name="play" color="onTertiaryContainer" size={size * 0.34} />
      <Text
        variant="titleLarge"
        color="onTertiaryContainer"
        allowFontScaling={false}
        style={TABULAR_DIGITS}
      >
        {Duration.fromMillis(remainingMs).toFormat('m:ss')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ ring: { position: 'absolute' } });
