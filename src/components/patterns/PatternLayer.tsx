import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, FeColorMatrix, Filter, G, Image, Path, Pattern } from 'react-native-svg';

import { IDENTITY_COLOR_MATRIX } from '../../domain/colorMatrix';
import type { OverlayState } from '../../services/nativeContract';
import { useLayoutSize, type Size } from '../layout/useLayoutSize';
import { getRectanglesPath } from './getRectanglesPath';
import { getPatternImageSource } from './patternImages';

/** Draws an `OverlayState` as Kotlin does, inside an `Svg` of the given size. */
export function PatternFill({ overlay, size }: { overlay: OverlayState; size: Size }): ReactNode {
  const id = useId();
  const { patternSizeDp, offsetDp, angleDegrees, colorMatrix } = overlay;
  const isRecolored = colorMatrix.some((value, index) => value !== IDENTITY_COLOR_MATRIX[index]);
  return (
    <G opacity={overlay.alpha}>
      <Defs>
        <Pattern
          id={`${id}-tile`}
          patternUnits="userSpaceOnUse"
          x={offsetDp}
          y={offsetDp}
          width={patternSizeDp}
          height={patternSizeDp}
          patternTransform={`rotate(${angleDegrees})`}
        >
          <Image
            href={getPatternImageSource(overlay.patternUri)}
            width={patternSizeDp}
            height={patternSizeDp}
            preserveAspectRatio="none"
          />
        </Pattern>
        <Filter id={`${id}-color`}>
          <FeColorMatrix type="matrix" values={colorMatrix} />
        </Filter>
      </Defs>
      <Path
        d={getRectanglesPath(overlay.coveredRectangles, size)}
        fill={`url(#${id}-tile)`}
        filter={isRecolored ? `url(#${id}-color)` : undefined}
      />
    </G>
  );
}

/** Covers its parent view with the pattern, and lets touches through. */
export function PatternLayer({ overlay }: { overlay: OverlayState }): ReactNode {
  const [size, onLayout] = useLayoutSize();
  return (
    <View aria-hidden onLayout={onLayout} style={[StyleSheet.absoluteFill, styles.layer]}>
      {size.width > 0 && (
        // `Svg` truncates a numeric size to whole dp, which would leave an edge uncovered.
        <Svg width="100%" height="100%">
          <PatternFill overlay={overlay} size={size} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
