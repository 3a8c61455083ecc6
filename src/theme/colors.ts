import { DEFAULT_MONO_COLOR } from '../domain/appearance';

export const LIGHT_COLORS = {
  surface: '#f4fbfa',
  onSurface: '#161d1d',
  surfaceContainer: '#e6efee',
  surfaceContainerHigh: '#d9e4e3',
  onSurfaceVariant: '#3f4948',
  primary: '#006a6a',
  onPrimary: '#ffffff',
  primaryContainer: '#b5e3e2',
  onPrimaryContainer: '#002020',
  secondary: '#4a6363',
  secondaryContainer: '#cce8e7',
  onSecondaryContainer: '#1c3535',
  inactiveTrack: '#b9dbda',
  tertiaryContainer: '#d3e4ff',
  onTertiaryContainer: '#334863',
  error: '#ba1a1a',
  onError: '#ffffff',
  errorContainer: '#ffdad6',
  onErrorContainer: '#93000a',
  outline: '#6f7979',
  outlineVariant: '#bec9c8',
  inverseSurface: '#2b3231',
  inverseOnSurface: '#ecf2f1',
  inversePrimary: '#80d5d4',
  backdrop: '#00000073',
  deviceFrame: '#101817',
  transparent: 'transparent',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  surface: '#0e1514',
  onSurface: '#dde4e3',
  surfaceContainer: '#1a2222',
  surfaceContainerHigh: '#283232',
  onSurfaceVariant: '#bec9c8',
  primary: '#80d5d4',
  onPrimary: '#003737',
  primaryContainer: '#004f4f',
  onPrimaryContainer: '#9cf1f0',
  secondary: '#b0cccb',
  secondaryContainer: '#324b4b',
  onSecondaryContainer: '#cce8e7',
  inactiveTrack: '#324b4b',
  tertiaryContainer: '#334863',
  onTertiaryContainer: '#d3e4ff',
  error: '#ffb4ab',
  onError: '#690005',
  errorContainer: '#93000a',
  onErrorContainer: '#ffdad6',
  outline: '#889392',
  outlineVariant: '#3f4948',
  inverseSurface: '#dde4e3',
  inverseOnSurface: '#2b3231',
  inversePrimary: '#006a6a',
  backdrop: '#000000a6',
  deviceFrame: '#050908',
  transparent: 'transparent',
};

export type PageTone = 'light' | 'dark';

/** A typical app of each tone, for the sample text under a pattern. */
export const SAMPLE_PAGE_COLORS = {
  light: { background: '#ffffff', text: '#1c1c1c', bubble: '#d5f0ee' },
  dark: { background: '#121212', text: '#e6e6e6', bubble: '#1d3d3c' },
} satisfies Record<PageTone, object>;

/** For text under a nearly opaque pattern: opposite hues show where light and dark are masked. */
export const HIGH_CONTRAST_COLORS = { background: '#0000ff', text: '#ffff00' };

export const MONO_SWATCHES = {
  teal: DEFAULT_MONO_COLOR,
  blue: '#8ab4f8',
  violet: '#c7a4ff',
  pink: '#ff9eb5',
  yellow: '#ffd173',
  green: '#9fe39b',
  white: '#f2f2f2',
};
