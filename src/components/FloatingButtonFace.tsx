import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ControlStatus } from '../services/nativeContract';
import { MARK_PATHS } from '../theme/markPaths';
import { useColors } from '../theme/useColors';

const STATUS_COLORS = {
  off: { disc: 'surfaceContainer', ring: 'outline', mark: 'onSurfaceVariant' },
  on: { disc: 'primary', ring: 'primary', mark: 'onPrimary' },
  paused: { disc: 'tertiaryContainer', ring: 'onTertiaryContainer', mark: 'onTertiaryContainer' },
} as const;

interface FloatingButtonFaceProps {
  status: ControlStatus;
  sizeDp: number;
  alpha: number;
}

/** Has the geometry and the colors of the Android drawables `filter_button_<status>.xml`. */
export function FloatingButtonFace({ status, sizeDp, alpha }: FloatingButtonFaceProps): ReactNode {
  const colors = useColors();
  const { disc, ring, mark } = STATUS_COLORS[status];
  return (
    <View style={{ opacity: alpha }}>
      <Svg width={sizeDp} height={sizeDp} viewBox="0 0 56 56" aria-hidden>
        <Circle
          cx={28}
          cy={28}
          r={27}
          fill={colors[disc]}
          stroke={colors[ring]}
          strokeWidth={1.5}
        />
        <Path
          d={MARK_PATHS[status]}
          transform="translate(13 13.5) scale(1.25)"
          fill={colors[mark]}
          fillRule="evenodd"
        />
      </Svg>
    </View>
  );
}
