import { findActivePreset, findPresetByName } from './preset';
import { applySettingsChange, DEFAULT_SETTINGS, getPatternRemovalChange } from './settings';

const { appearance } = DEFAULT_SETTINGS;
const train = { id: 'train', name: 'Train', strength: 30, appearance, createdAtMs: 1 };
const office = { ...train, id: 'office', name: 'Café', strength: 60 };
const presets = [train, office];

describe('findActivePreset', () => {
  it('finds the preset with the current strength and appearance', () => {
    const settings = applySettingsChange(DEFAULT_SETTINGS, {
      strength: { percent: 60 },
      appearance: { ...appearance },
    });

    expect(findActivePreset(presets, settings)).toBe(office);
  });

  it.each([{ strength: { percent: 31 } }, { appearance: { angleDegrees: 1 } }])(
    'finds none after the change %j',
    (change) => {
      const settings = applySettingsChange(DEFAULT_SETTINGS, change);

      expect(findActivePreset(presets, settings)).toBeUndefined();
    },
  );
});

it('finds a duplicate name whatever its case, white space or Unicode form', () => {
  expect(findPresetByName(presets, ' CAFE\u0301 ')).toBe(office);
});

describe('getPatternRemovalChange', () => {
  const settings = applySettingsChange(DEFAULT_SETTINGS, {
    appearance: { patternId: 'leaves', zoomPercent: 200 },
    customPatterns: ['leaves', 'bricks'].map((id) => ({ id, name: id, createdAtMs: 1 })),
    presets: [
      { ...train, appearance: { ...appearance, patternId: 'leaves' } },
      { ...office, appearance: { ...appearance, patternId: 'bricks' } },
    ],
  });

  function removePattern(patternId) {
    return applySettingsChange(settings, getPatternRemovalChange(settings, patternId));
  }

  it('makes the pattern’s presets and the current appearance use the first built-in', () => {
    expect(removePattern('leaves')).toMatchObject({
      customPatterns: [{ id: 'bricks' }],
      appearance: { patternId: 'marble', zoomPercent: 200 },
      presets: [{ appearance: { patternId: 'marble' } }, { appearance: { patternId: 'bricks' } }],
    });
  });

  it('keeps a current appearance that uses another pattern', () => {
    expect(removePattern('bricks').appearance).toEqual(settings.appearance);
  });
});
