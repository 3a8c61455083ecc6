import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS, type Colors, type PageTone } from './colors';

const { fonts } = MD3LightTheme;
const MEDIUM_WEIGHT = {
  fontFamily: fonts.titleMedium.fontFamily,
  fontWeight: fonts.titleMedium.fontWeight,
};

/** Material 3 sizes, with headings in the medium weight so that they read through a pattern. */
const FONTS = configureFonts({
  config: {
    displaySmall: MEDIUM_WEIGHT,
    headlineLarge: MEDIUM_WEIGHT,
    headlineMedium: MEDIUM_WEIGHT,
    headlineSmall: MEDIUM_WEIGHT,
    titleLarge: MEDIUM_WEIGHT,
    bodyLarge: { letterSpacing: 0 },
    bodyMedium: { letterSpacing: 0 },
    bodySmall: { letterSpacing: 0.1 },
    labelMedium: { letterSpacing: 0.1 },
    titleMedium: { letterSpacing: 0 },
  },
});

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    fonts: FONTS,
    colors: {
      ...baseTheme.colors,
      ...colors,
      background: colors.surface,
      onBackground: colors.onSurface,
      surfaceVariant: colors.surfaceContainerHigh,
      elevation: {
        level0: colors.transparent,
        level1: colors.surfaceContainer,
        level2: colors.surfaceContainer,
        level3: colors.surfaceContainerHigh,
        level4: colors.surfaceContainerHigh,
        level5: colors.surfaceContainerHigh,
      },
    },
  };
}

export const PAPER_THEMES: Record<PageTone, MD3Theme> = {
  light: createPaperTheme(MD3LightTheme, LIGHT_COLORS),
  dark: createPaperTheme(MD3DarkTheme, DARK_COLORS),
};
