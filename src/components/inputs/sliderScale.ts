import { clampToRange, type Range } from '../../domain/range';

export interface SliderScale extends Range {
  /** Equal distances multiply the value by equal factors. Requires `min` above 0. */
  isLogarithmic?: boolean;
}

/** The share of the track that one TalkBack step covers. */
const ACCESSIBILITY_STEP_FRACTION = 0.05;

export function getTrackFraction(value: number, { min, max, isLogarithmic }: SliderScale): number {
  return isLogarithmic ? Math.log(value / min) / Math.log(max / min) : (value - min) / (max - min);
}

export function getValueAtFraction(fraction: number, scale: SliderScale): number {
  const { min, max, isLogarithmic } = scale;
  const value = isLogarithmic ? min * (max / min) ** fraction : min + fraction * (max - min);
  return clampToRange(Math.round(value), scale);
}

/** Moves by at least 1, so that the low end of a logarithmic scale can be left. */
export function getSteppedValue(value: number, direction: 1 | -1, scale: SliderScale): number {
  const fraction = getTrackFraction(value, scale) + direction * ACCESSIBILITY_STEP_FRACTION;
  const steppedValue = getValueAtFraction(fraction, scale);
  return steppedValue === value ? clampToRange(value + direction, scale) : steppedValue;
}
