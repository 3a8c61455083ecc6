import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useRuntime, useSettings, useSnapshot } from '../../components/context/AppContext';
import { useVisibleEffect } from '../../components/context/useVisibleEffect';
import { Text } from '../../components/Text';
import { clampToRange } from '../../domain/range';
import { isTilted } from '../../domain/tilt';
import type { RuntimeState } from '../../runtime/runtimeState';
import { SPACING, TABULAR_DIGITS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

const RADIUS = 48;
const ARC_WIDTH = 12;
const CENTER = RADIUS + ARC_WIDTH / 2;
const DIAL_RANGE = { min: -90, max: 90 };

function selectDeviationDegrees({ tilt, inclinationDegrees }: RuntimeState): number {
  if (tilt.phase !== 'tracking' || inclinationDegrees === null) return 0;
  return Math.round(inclinationDegrees - tilt.baselineDegrees);
}

/** 0° points up. */
function getDialPoint(degrees: number, radius: number): { x: number; y: number } {
  const radians = (clampToRange(degrees, DIAL_RANGE) * Math.PI) / 180;
  return { x: CENTER + radius * Math.sin(radians), y: CENTER - radius * Math.cos(radians) };
}

function getArcPath(startDegrees: number, endDegrees: number): string {
  const start = getDialPoint(startDegrees, RADIUS);
  const end = getDialPoint(endDegrees, RADIUS);
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

/** Shows how far the phone is tilted. The sensor runs while the gauge is visible. */
export function TiltGauge(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const runtime = useRuntime();
  const thresholdDegrees = useSettings(({ automation }) => automation.tiltThresholdDegrees);
  const deviationDegrees = useSnapshot(selectDeviationDegrees);
  const isPastThreshold = useSnapshot(({ tilt }) => isTilted(tilt));
  useVisibleEffect(
    useCallback(() => {
      runtime.send({ type: 'tiltGaugeChanged', isVisible: true });
      return () => runtime.send({ type: 'tiltGaugeChanged', isVisible: false });
    }, [runtime]),
  );

  const arc = { fill: 'none', strokeWidth: ARC_WIDTH, strokeLinecap: 'butt' } as const;
  const tip = getDialPoint(deviationDegrees, RADIUS - ARC_WIDTH);
  const needleColor = isPastThreshold ? colors.primary : colors.onSurface;
  return (
    <View accessible style={styles.gauge}>
      <Svg width={2 * CENTER} height={CENTER + 6}>
        <Path
          {...arc}
          d={getArcPath(DIAL_RANGE.min, -thresholdDegrees - 2)}
          stroke={colors.primary}
        />
        <Path
          {...arc}
          d={getArcPath(1 - thresholdDegrees, thresholdDegrees - 1)}
          stroke={colors.inactiveTrack}
        />
        <Path
          {...arc}
          d={getArcPath(thresholdDegrees + 2, DIAL_RANGE.max)}
          stroke={colors.primary}
        />
        <Line
          x1={CENTER}
          y1={CENTER}
          x2={tip.x}
          y2={tip.y}
          stroke={needleColor}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Circle cx={CENTER} cy={CENTER} r={6} fill={needleColor} />
      </Svg>
      <View style={styles.texts}>
        <Text
          variant="titleLarge"
          color={isPastThreshold ? 'primary' : 'onSurface'}
          style={TABULAR_DIGITS}
        >
          {t('common.degrees', { value: Math.abs(deviationDegrees) })}
        </Text>
        <Text variant="bodyMedium" color="onSurfaceVariant">
          {t(isPastThreshold ? 'automation.tilt.hiding' : 'automation.tilt.tryIt')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { minHeight: 72, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1 },
});
