import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useServices } from '../../components/context/AppContext';
import { Icon } from '../../components/Icon';
import type { Size } from '../../components/layout/useLayoutSize';
import { PatternGlow } from '../../components/patterns/PatternGlow';
import { PatternThumbnail } from '../../components/patterns/PatternThumbnail';
import { SampleChat } from '../../components/patterns/SampleChat';
import { SimulationBadge } from '../../components/patterns/SimulationBadge';
import { BUILT_IN_PATTERN_IDS, isPlainPatternId } from '../../domain/builtInPatterns';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { DEFAULT_STRENGTH, FULL_STRENGTH_ALPHA, getOverlayAlpha } from '../../domain/strength';
import { buildOverlayState } from '../../runtime/buildOverlayState';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

/** The illustrations are laid out in a square of this side, which is scaled to the available size. */
const CANVAS_SIZE = 380;
const MOSAIC_PATTERN_IDS = BUILT_IN_PATTERN_IDS.filter((id) => !isPlainPatternId(id));

interface IllustrationProps {
  size: Size;
}

function Canvas({ scale, children }: { scale: number; children: ReactNode }): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.centered]}>
      <View style={[styles.canvas, styles.centered, { transform: [{ scale }] }]}>{children}</View>
    </View>
  );
}

export function PhonesIllustration({ size }: IllustrationProps): ReactNode {
  return (
    <>
      <Canvas scale={Math.min(size.width, size.height) / CANVAS_SIZE}>
        <Phone isOnlookerView style={styles.onlookerPhone} />
        <Phone style={styles.ownerPhone} />
      </Canvas>
      <SimulationBadge />
    </>
  );
}

function Phone({
  isOnlookerView,
  style,
}: {
  isOnlookerView?: boolean;
  style: ViewStyle;
}): ReactNode {
  const colors = useColors();
  const { patternFiles } = useServices();
  const overlay = buildOverlayState(
    { ...DEFAULT_SETTINGS.appearance, patternId: 'daisy' },
    getOverlayAlpha(DEFAULT_STRENGTH, FULL_STRENGTH_ALPHA),
    patternFiles,
  );
  return (
    <View style={[styles.phone, { backgroundColor: colors.deviceFrame }, style]}>
      <View style={styles.phoneScreen}>
        <SampleChat overlay={overlay} tone="light" isOnlookerView={isOnlookerView} />
      </View>
    </View>
  );
}

export function PowerIllustration({ size }: IllustrationProps): ReactNode {
  const colors = useColors();
  return (
    <>
      <PatternGlow backgroundColor={colors.secondaryContainer} />
      <Canvas scale={Math.min(size.width, size.height) / CANVAS_SIZE}>
        <View style={[styles.powerButton, styles.centered, { backgroundColor: colors.primary }]}>
          <Icon name="power" color="onPrimary" size={80} />
        </View>
      </Canvas>
    </>
  );
}

export function PatternsIllustration({ size }: IllustrationProps): ReactNode {
  return (
    <Canvas scale={Math.max(size.width, size.height) / CANVAS_SIZE}>
      <View style={styles.mosaic}>
        {MOSAIC_PATTERN_IDS.map((patternId) => (
          <PatternThumbnail key={patternId} patternId={patternId} width={112} radius={RADIUS.xl} />
        ))}
      </View>
    </Canvas>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  canvas: { width: CANVAS_SIZE, height: CANVAS_SIZE },
  phone: { position: 'absolute', width: 176, height: 320, padding: 6, borderRadius: 30 },
  phoneScreen: { flex: 1, borderRadius: RADIUS.xl, overflow: 'hidden' },
  ownerPhone: { left: 32, transform: [{ rotate: '-6deg' }] },
  onlookerPhone: {
    right: 4,
    // Android does not draw a skew.
    transform: [{ perspective: 900 }, { scale: 0.78 }, { rotate: '4deg' }, { rotateY: '-32deg' }],
  },
  powerButton: { width: 168, height: 168, borderRadius: 52 },
  mosaic: {
    width: 5 * 112 + 4 * SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    transform: [{ rotate: '-12deg' }],
  },
});
