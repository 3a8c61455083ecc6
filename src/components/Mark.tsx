import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ControlStatus } from '../services/nativeContract';
import { MARK_PATHS } from '../theme/markPaths';

interface MarkProps {
  status: ControlStatus;
  size: number;
  color: string;
}

/** The shield that the launcher icon, the tile, the widget and the floating button share. */
export function Mark({ status, size, color }: MarkProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={MARK_PATHS[status]} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
