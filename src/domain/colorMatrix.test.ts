import { getColorMatrix } from './colorMatrix';

const BLACK = [0, 0, 0, 1];
const GRAY = [0.5, 0.5, 0.5, 1];
const WHITE = [1, 1, 1, 1];

function transformColor(color, colorMode, patternId = 'marble') {
  const matrix = getColorMatrix({ patternId, colorMode, monoColor: '#ff6600' });
  return [0, 5, 10, 15].map((rowStart) =>
    [...color, 1].reduce((sum, value, column) => sum + value * matrix[rowStart + column], 0),
  );
}

function expectColor(color, expectedColor) {
  expect(color).toEqual(expectedColor.map((value) => expect.closeTo(value)));
}

describe('getColorMatrix', () => {
  it('in original mode changes nothing', () => {
    expectColor(transformColor([0.1, 0.2, 0.3, 0.4], 'original'), [0.1, 0.2, 0.3, 0.4]);
  });

  it.each([
    [BLACK, BLACK],
    [GRAY, [0.5, 0.2, 0, 1]],
    [WHITE, [1, 0.4, 0, 1]],
  ])('in mono mode maps %j to %j', (color, expectedColor) => {
    expectColor(transformColor(color, 'mono'), expectedColor);
  });

  it('in mono mode turns a plain pattern into the chosen color', () => {
    expectColor(transformColor(BLACK, 'mono', 'plain-ink'), [1, 0.4, 0, 1]);
  });

  it.each([[BLACK], [GRAY], [WHITE]])('in warm mode tints %j amber', (color) => {
    const [red, green, blue] = transformColor(color, 'warm');

    expect(red).toBeGreaterThan(green);
    expect(green).toBeGreaterThan(blue);
  });

  it('in warm mode keeps over 80% of the luminance range', () => {
    const getLuminance = ([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue;

    const [dark, light] = [BLACK, WHITE].map((color) => transformColor(color, 'warm'));

    expect(getLuminance(light) - getLuminance(dark)).toBeGreaterThan(0.8);
  });
});
