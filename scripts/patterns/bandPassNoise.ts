import { PATTERN_TILE_SIZE_DP } from '../../src/domain/builtInPatterns';
import { getLength, type Point } from './points';
import type { Random } from './random';

export interface NoiseBand {
  periodDp: number;
  /** The standard deviation of the amplitude spectrum about `periodDp`. */
  sigmaOctaves: number;
}

interface Wave {
  radiansPerDp: Point;
  amplitude: number;
  phaseRadians: number;
}

const CUTOFF_SIGMAS = 2.5;

/** Returns isotropic noise with mean 0 and variance 1. Every wave has whole cycles per tile. */
export function createBandPassNoise(band: NoiseBand, random: Random): (point: Point) => number {
  const waves = createWaves(band, random);
  const variance = waves.reduce((sum, wave) => sum + wave.amplitude ** 2 / 2, 0);

  return ({ x, y }) => {
    let sum = 0;
    for (const { radiansPerDp, amplitude, phaseRadians } of waves) {
      sum += amplitude * Math.cos(radiansPerDp.x * x + radiansPerDp.y * y + phaseRadians);
    }
    return sum / Math.sqrt(variance);
  };
}

function createWaves({ periodDp, sigmaOctaves }: NoiseBand, random: Random): Wave[] {
  const centerCycleCount = PATTERN_TILE_SIZE_DP / periodDp;
  const maxCycleCount = Math.ceil(centerCycleCount * 2 ** (CUTOFF_SIGMAS * sigmaOctaves));
  const radiansPerCycle = (2 * Math.PI) / PATTERN_TILE_SIZE_DP;
  const waves: Wave[] = [];

  // A wave equals its mirror image through the origin, so a half-plane of frequencies is enough.
  for (let y = 0; y <= maxCycleCount; y++) {
    for (let x = y === 0 ? 1 : -maxCycleCount; x <= maxCycleCount; x++) {
      const sigmas = Math.log2(getLength({ x, y }) / centerCycleCount) / sigmaOctaves;
      if (Math.abs(sigmas) > CUTOFF_SIGMAS) continue;
      waves.push({
        radiansPerDp: { x: x * radiansPerCycle, y: y * radiansPerCycle },
        amplitude: Math.exp(-(sigmas ** 2) / 2),
        phaseRadians: random.sampleUniform(0, 2 * Math.PI),
      });
    }
  }
  return waves;
}
