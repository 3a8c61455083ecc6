import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ControlStatus } from '../services/nativeContract';
import { RADIUS } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Mark } from './Mark';

const STATUS_COLORS = {
  off: { fill: 'surfaceContainer', mark: 'onSurfaceVariant' },
  on: { fill: 'primary', mark: 'onPrimary' },
  paused: { fill: 'tertiaryContainer', mark: 'onTertiaryContainer' },
} as const;

interface FloatingButtonFaceProps {
  status: ControlStatus;
  sizeDp: number;
  alpha: number;
}

/** A picture of the button that Kotlin draws. */
export function FloatingButtonFace({ status, sizeDp, alpha }: FloatingButtonFaceProps): ReactNode {
  const colors = useColors();
  const { fill, mark } = STATUS_COLORS[status];
  const faceStyle = {
    width: sizeDp,
    height: sizeDp,
    opacity: alpha,
    backgroundColor: colors[fill],
  };
  return (
    <View style={[styles.face, faceStyle]}>
      <Mark status={status} size={sizeDp / 2} color={colors[mark]} />
    </View>
  );
}

const styles = StyleSheet.create({
  face: { borderRadius: RADIUS.full, alignItems: 'center', justifyContent: 'center' },
});
