import { findNameProblem, normalizeName } from './itemName';

describe('a name', () => {
  it('is trimmed', () => {
    expect(normalizeName('  Train \n')).toBe('Train');
  });

  it.each(['', '   ', '\u3000'])('"%s" is empty', (name) => {
    expect(findNameProblem(name)).toBe('empty');
  });

  it.each(['a', '電', '한', 'e\u0301', 'कि', '🚆', '👍🏽', '❤️', '1️⃣', '🇩🇪', '👨‍👩‍👧‍👦'])(
    'holds 30 of %s, but not 31',
    (character) => {
      expect(findNameProblem(` ${character.repeat(30)} `)).toBeNull();
      expect(findNameProblem(character.repeat(31))).toBe('tooLong');
    },
  );
});
