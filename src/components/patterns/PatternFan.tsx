import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BuiltInPatternId } from '../../domain/builtInPatterns';
import { useColors } from '../../theme/useColors';
import { PatternThumbnail } from './PatternThumbnail';

export type PatternTriple = [
  left: BuiltInPatternId,
  center: BuiltInPatternId,
  right: BuiltInPatternId,
];

interface PatternFanProps {
  patternIds: PatternTriple;
  cardWidth: number;
}

/** Three overlapping thumbnails, the outer two rotated away from the center. */
export function PatternFan({ patternIds, cardWidth }: PatternFanProps): ReactNode {
  const colors = useColors();
  const radius = cardWidth * 0.2;
  return (
    <View aria-hidden style={[styles.fan, { width: cardWidth * 3, height: cardWidth * 1.65 }]}>
      {patternIds.map((patternId, index) => {
        const side = index - 1;
        const cardStyle = {
          zIndex: side === 0 ? 1 : 0,
          borderRadius: radius + styles.card.padding,
          backgroundColor: colors.surface,
          transform: [
            { translateX: side * cardWidth * 0.76 },
            { translateY: Math.abs(side) * cardWidth * 0.12 },
            { rotate: `${side * 13}deg` },
          ],
        };
        return (
          <View key={patternId} style={[styles.card, cardStyle]}>
            <PatternThumbnail
              patternId={patternId}
              width={cardWidth}
              height={cardWidth * 1.35}
              radius={radius}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignItems: 'center' },
  card: { position: 'absolute', padding: 3 },
});
