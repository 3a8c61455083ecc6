import { DARK_COLORS, HIGH_CONTRAST_COLORS, LIGHT_COLORS, SAMPLE_PAGE_COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** The text colors that the screens draw on each background. */
const TEXT_COLORS = {
  surface: ['onSurface', 'onSurfaceVariant', 'primary', 'error'],
  surfaceContainer: ['onSurface', 'onSurfaceVariant', 'primary', 'error'],
  surfaceContainerHigh: ['onSurface', 'onSurfaceVariant', 'primary', 'error'],
  primary: ['onPrimary'],
  primaryContainer: ['onPrimaryContainer'],
  secondaryContainer: ['onSecondaryContainer', 'onSurface', 'primary'],
  tertiaryContainer: ['onTertiaryContainer'],
  errorContainer: ['onErrorContainer'],
  inverseSurface: ['inverseOnSurface', 'inversePrimary'],
};

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const value = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (tone, colors) => {
  const pairs = Object.entries(TEXT_COLORS).flatMap(([background, texts]) =>
    texts.map((text) => [text, background]),
  );

  test.each(pairs)('has WCAG AA contrast for %s on %s', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  test.each(['background', 'bubble'])('has WCAG AA contrast for sample text on its %s', (name) => {
    const sample = SAMPLE_PAGE_COLORS[tone];
    expect(getContrastRatio(sample.text, sample[name])).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});

test('the strength confirmation has WCAG AA contrast', () => {
  const { text, background } = HIGH_CONTRAST_COLORS;
  expect(getContrastRatio(text, background)).toBeGreaterThan(MIN_TEXT_CONTRAST);
});
