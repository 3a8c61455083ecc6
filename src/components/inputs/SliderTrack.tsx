import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

const MARKER_SIZE = 6;

interface SliderTrackProps {
  fraction: number;
  markerFraction: number | null;
  thickness: number;
}

export function SliderTrack({ fraction, markerFraction, thickness }: SliderTrackProps): ReactNode {
  const colors = useColors();
  const radius = Math.min(thickness / 2, RADIUS.md);
  const filledStyle = {
    flex: fraction,
    backgroundColor: colors.primary,
    borderTopLeftRadius: radius,
    borderBottomLeftRadius: radius,
  };
  const emptyStyle = {
    flex: 1 - fraction,
    backgroundColor: colors.inactiveTrack,
    borderTopRightRadius: radius,
    borderBottomRightRadius: radius,
  };
  const isMarkerVisible = markerFraction !== null && Math.abs(markerFraction - fraction) > 0.04;
  return (
    <View style={styles.track}>
      <View style={[styles.segment, { height: thickness }, filledStyle]} />
      <View style={[styles.handle, { height: thickness + 20, backgroundColor: colors.primary }]} />
      <View style={[styles.segment, { height: thickness }, emptyStyle]} />
      {isMarkerVisible && (
        <View
          style={[
            styles.marker,
            {
              left: `${markerFraction * 100}%`,
              backgroundColor: markerFraction < fraction ? colors.onPrimary : colors.primary,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', alignItems: 'center', gap: 5, pointerEvents: 'none' },
  segment: { borderRadius: 2 },
  handle: { width: 4, borderRadius: 2 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
  },
});
