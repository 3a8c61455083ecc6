import { memo, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { PATTERN_TILE_SIZE_DP } from '../../domain/builtInPatterns';
import { getPatternUri } from '../../runtime/buildOverlayState';
import { useServices } from '../context/AppContext';
import { getPatternImageSource } from './patternImages';

interface PatternThumbnailProps {
  patternId: string;
  width: number;
  height?: number;
  radius: number;
}

/** The middle of a tile at its true size. A plain image, because each SVG allocates a bitmap. */
export const PatternThumbnail = memo(function PatternThumbnail(
  props: PatternThumbnailProps,
): ReactNode {
  const { patternId, width, height = width, radius } = props;
  const { patternFiles } = useServices();
  const tileSize = Math.max(PATTERN_TILE_SIZE_DP, width, height);
  return (
    <View aria-hidden style={[styles.frame, { width, height, borderRadius: radius }]}>
      <Image
        source={getPatternImageSource(getPatternUri(patternId, patternFiles))}
        fadeDuration={0}
        style={{ width: tileSize, height: tileSize }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
