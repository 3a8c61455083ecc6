import { useWindowDimensions } from 'react-native';

export const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;
const MIN_REGULAR_LANDSCAPE_HEIGHT = 480;

interface CompactLayout {
  isNarrow: boolean;
  isShort: boolean;
  /** A phone in landscape orientation, as opposed to a tablet. */
  isShortLandscape: boolean;
}

/** `isNarrow` and `isShort` divide the window size by the font scale. */
export function useCompactLayout(): CompactLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
    isShortLandscape: width > height && height < MIN_REGULAR_LANDSCAPE_HEIGHT,
  };
}
