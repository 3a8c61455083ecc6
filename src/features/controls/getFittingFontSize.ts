/** The mean advance of a Latin letter in the heaviest weight, as a share of the font size. */
const LETTER_WIDTH_RATIO = 0.6;
/** CJK characters start here, and are as wide as the font size. */
const FIRST_FULL_WIDTH_CHARACTER = '\u2e80';

/** Estimates the largest font size at which each word of `text` fits within `width`. */
export function getFittingFontSize(text: string, width: number): number {
  return width / Math.max(...text.split(' ').map(getWidthRatio));
}

function getWidthRatio(word: string): number {
  return [...word].reduce(
    (sum, character) => sum + (character < FIRST_FULL_WIDTH_CHARACTER ? LETTER_WIDTH_RATIO : 1),
    0,
  );
}
