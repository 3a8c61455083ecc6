import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getRectanglesPath } from '../../components/patterns/getRectanglesPath';
import type { Rectangle } from '../../domain/coverage';

interface CoveredRectanglesProps {
  rectangles: Rectangle[];
  color: string;
}

/** Fills its parent, which stands for the display. */
export function CoveredRectangles({ rectangles, color }: CoveredRectanglesProps): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none" aria-hidden>
      <Path d={getRectanglesPath(rectangles, { width: 100, height: 100 })} fill={color} />
    </Svg>
  );
}
