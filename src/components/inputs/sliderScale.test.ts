import { getSteppedValue, getTrackFraction, getValueAtFraction } from './sliderScale';

const LINEAR_SCALE = { min: 0, max: 100 };
const LOGARITHMIC_SCALE = { min: 1, max: 240, isLogarithmic: true };

test.each([LINEAR_SCALE, LOGARITHMIC_SCALE])(
  'maps each value to the track and back on %j',
  (scale) => {
    for (let value = scale.min; value <= scale.max; value++) {
      expect(getValueAtFraction(getTrackFraction(value, scale), scale)).toBe(value);
    }
  },
);

test('clamps a drag beyond the end of the track', () => {
  expect(getValueAtFraction(1.4, LINEAR_SCALE)).toBe(100);
});

test('steps by a twentieth of the track', () => {
  expect(getSteppedValue(30, 1, LINEAR_SCALE)).toBe(35);
});

test('steps away from the low end of a logarithmic scale', () => {
  expect(getSteppedValue(1, 1, LOGARITHMIC_SCALE)).toBe(2);
});
