import { getCoveredRectangles } from './coverage';

const band = { topPercent: 20, heightPercent: 30 };
const clearRegion = { leftPercent: 10, topPercent: 20, widthPercent: 50, heightPercent: 30 };

describe('getCoveredRectangles', () => {
  it.each([
    ['full', 0, 1],
    ['top', 0, 0.5],
    ['bottom', 0.5, 0.5],
    ['band', 0.2, 0.3],
  ])('for %s covers from %f, with a height of %f', (coverageArea, top, height) => {
    expect(getCoveredRectangles({ coverageArea, band, clearRegion })).toEqual([
      { left: 0, top, width: 1, height },
    ]);
  });

  it('covers everything around a clear region', () => {
    expect(getCoveredRectangles({ coverageArea: 'clearRegion', band, clearRegion })).toEqual([
      { left: 0, top: 0, width: 1, height: 0.2 },
      { left: 0, top: 0.2, width: 0.1, height: 0.3 },
      { left: 0.6, top: 0.2, width: 0.4, height: 0.3 },
      { left: 0, top: 0.5, width: 1, height: 0.5 },
    ]);
  });

  it('covers nothing when the clear region fills the display', () => {
    const display = { leftPercent: 0, topPercent: 0, widthPercent: 100, heightPercent: 100 };

    expect(
      getCoveredRectangles({ coverageArea: 'clearRegion', band, clearRegion: display }),
    ).toEqual([]);
  });
});
