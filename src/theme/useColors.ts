import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors, type PageTone } from './colors';

export function usePageTone(): PageTone {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return usePageTone() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
