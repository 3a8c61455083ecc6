import type { TextStyle } from 'react-native';

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 28, full: 999 };
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 560;
export const DISABLED_OPACITY = 0.4;
export const TABULAR_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };
