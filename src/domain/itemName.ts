import * as z from 'zod/mini';

export const MAX_NAME_LENGTH = 30;

export type NameProblem = 'empty' | 'tooLong';

// Hermes has no Intl.Segmenter. This matches a flag, or a code point with its combining marks,
// skin tone, tag characters and the code points that zero-width joiners attach to it.
const CHARACTER_PATTERN =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\u200d[^]|\p{M}|[\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}])*/gu;

/** Counts characters as a reader does: a family emoji is one. */
export function countCharacters(text: string): number {
  return text.match(CHARACTER_PATTERN)?.length ?? 0;
}

export function normalizeName(name: string): string {
  return name.trim().normalize();
}

/** Validates the name of a preset or of a custom pattern. */
export function findNameProblem(name: string): NameProblem | null {
  const characterCount = countCharacters(normalizeName(name));
  if (characterCount === 0) return 'empty';
  return characterCount > MAX_NAME_LENGTH ? 'tooLong' : null;
}

export const storedNameSchema = z.string().check(z.minLength(1));
