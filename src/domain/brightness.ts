const HLG_A = 0.17883277;
const HLG_B = 0.28466892;
const HLG_C = 0.55991073;

/**
 * Converts a slider position to a linear fraction of the maximum brightness. The curve is the
 * inverse hybrid log-gamma function of ITU-R BT.2100, so equal steps look equally large.
 */
export function getBrightnessFraction(brightnessPercent: number): number {
  const position = brightnessPercent / 100;
  if (position <= 0.5) return position ** 2 / 3;
  return Math.min(1, (Math.exp((position - HLG_C) / HLG_A) + HLG_B) / 12);
}
