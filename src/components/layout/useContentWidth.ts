import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '../../theme/tokens';
import { SCREEN_CONTENT_STYLE } from './Screen';

/** The width inside the margins of a `Screen`, known before the first layout. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const columnWidth = Math.min(width - insets.left - insets.right, MAX_CONTENT_WIDTH);
  return columnWidth - 2 * SCREEN_CONTENT_STYLE.paddingHorizontal;
}
