export interface Range {
  min: number;
  max: number;
}

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(Math.max(value, min), max);
}
