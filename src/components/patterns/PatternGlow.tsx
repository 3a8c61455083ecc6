import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { DEFAULT_STRENGTH } from '../../domain/strength';
import { useLayoutSize } from '../layout/useLayoutSize';
import { PatternFill } from './PatternLayer';
import { usePreviewOverlay } from './usePreviewOverlay';

/** Fills its parent with the current pattern, which fades into `backgroundColor` at the edges. */
export function PatternGlow({ backgroundColor }: { backgroundColor: string }): ReactNode {
  const gradientId = useId();
  const [size, onLayout] = useLayoutSize();
  const overlay = usePreviewOverlay(DEFAULT_STRENGTH);
  return (
    <View aria-hidden onLayout={onLayout} style={[StyleSheet.absoluteFill, styles.glow]}>
      {size.width > 0 && (
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0.35} stopColor={backgroundColor} stopOpacity={0} />
              <Stop offset={0.7} stopColor={backgroundColor} stopOpacity={0.6} />
              <Stop offset={1} stopColor={backgroundColor} stopOpacity={1} />
            </RadialGradient>
          </Defs>
          <PatternFill overlay={overlay} size={size} />
          <Rect width={size.width} height={size.height} fill={`url(#${gradientId})`} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ glow: { pointerEvents: 'none' } });
