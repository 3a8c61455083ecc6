import * as fc from 'fast-check';

import { appearanceSchema, COLOR_MODES } from './appearance';
import { COVERAGE_AREAS, getCoveredRectangles } from './coverage';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const numberArbitrary = fc.oneof(
  { arbitrary: fc.integer({ min: -20, max: 120 }), weight: 4 },
  { arbitrary: fc.double(), weight: 1 },
  { arbitrary: fc.anything({ maxDepth: 0 }), weight: 1 },
);
const regionArbitrary = fc.record({
  leftPercent: numberArbitrary,
  topPercent: numberArbitrary,
  widthPercent: numberArbitrary,
  heightPercent: numberArbitrary,
});
const inputArbitrary = fc.oneof(
  { arbitrary: fc.anything(), weight: 1 },
  {
    arbitrary: fc.record({
      patternId: fc.jsonValue({ maxDepth: 0 }),
      zoomPercent: numberArbitrary,
      angleDegrees: numberArbitrary,
      colorMode: fc.constantFrom(...COLOR_MODES, 'sepia'),
      monoColor: fc.constantFrom('#a1B2c3', '#abc', 'red', 7),
      coverageArea: fc.constantFrom(...COVERAGE_AREAS, 'left'),
      band: regionArbitrary,
      clearRegion: regionArbitrary,
      brightnessPercent: numberArbitrary,
    }),
    weight: 9,
  },
);

function checkEachAppearance(check) {
  fc.assert(
    fc.property(inputArbitrary, (input) => check(appearanceSchema.parse(input))),
    PROPERTY_OPTIONS,
  );
}

function expectIntegerInRange(value, min, max) {
  expect(Number.isInteger(value) && value >= min && value <= max).toBe(true);
}

function expectValidSpan(positionPercent, sizePercent) {
  expectIntegerInRange(positionPercent, 0, 95);
  expectIntegerInRange(sizePercent, 5, 100 - positionPercent);
}

function getOverlapArea(first, second) {
  const right = Math.min(first.left + first.width, second.left + second.width);
  const bottom = Math.min(first.top + first.height, second.top + second.height);
  const width = right - Math.max(first.left, second.left);
  const height = bottom - Math.max(first.top, second.top);
  return Math.max(width, 0) * Math.max(height, 0);
}

describe('clamping', () => {
  it.each([
    [80, 30, { topPercent: 80, heightPercent: 20 }],
    [99, 30, { topPercent: 95, heightPercent: 5 }],
    [10, 0, { topPercent: 10, heightPercent: 5 }],
  ])('turns band %i/%i into %j', (topPercent, heightPercent, expectedBand) => {
    const { band } = appearanceSchema.parse({ band: { topPercent, heightPercent } });

    expect(band).toEqual(expectedBand);
  });

  it('keeps the position of a clear region and shrinks its size', () => {
    const clearRegion = { leftPercent: 70, topPercent: 60, widthPercent: 50, heightPercent: 50 };

    expect(appearanceSchema.parse({ clearRegion }).clearRegion).toEqual({
      ...clearRegion,
      widthPercent: 30,
      heightPercent: 40,
    });
  });
});

describe('for any input', () => {
  it('the appearance is valid', () => {
    checkEachAppearance(({ band, clearRegion, ...appearance }) => {
      expect(appearance.patternId.length).toBeGreaterThan(0);
      expect(COLOR_MODES).toContain(appearance.colorMode);
      expect(COVERAGE_AREAS).toContain(appearance.coverageArea);
      expect(appearance.monoColor).toMatch(/^#[0-9a-f]{6}$/i);
      expectIntegerInRange(appearance.zoomPercent, 25, 400);
      expectIntegerInRange(appearance.angleDegrees, 0, 359);
      expectIntegerInRange(appearance.brightnessPercent, 1, 100);
      expectValidSpan(band.topPercent, band.heightPercent);
      expectValidSpan(clearRegion.topPercent, clearRegion.heightPercent);
      expectValidSpan(clearRegion.leftPercent, clearRegion.widthPercent);
    });
  });

  it('clamping a second time changes nothing', () => {
    checkEachAppearance((appearance) => {
      expect(appearanceSchema.parse(appearance)).toEqual(appearance);
    });
  });

  it('the covered rectangles lie inside the display', () => {
    const display = { left: 0, top: 0, width: 1, height: 1 };
    checkEachAppearance((appearance) => {
      for (const rectangle of getCoveredRectangles(appearance)) {
        const area = rectangle.width * rectangle.height;
        expect(area).toBeGreaterThan(0);
        expect(getOverlapArea(rectangle, display)).toBeCloseTo(area, 10);
      }
    });
  });

  it('the covered rectangles never overlap', () => {
    checkEachAppearance((appearance) => {
      getCoveredRectangles(appearance).forEach((rectangle, index, rectangles) => {
        for (const other of rectangles.slice(index + 1)) {
          expect(getOverlapArea(rectangle, other)).toBeCloseTo(0, 10);
        }
      });
    });
  });
});
