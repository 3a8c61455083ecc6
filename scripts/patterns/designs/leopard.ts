import { getPolarOffset, packDiscs } from '../points';
import { createRandom, type Random } from '../random';
import { drawSpline, placeShape, renderSvgTile } from '../svgTile';
import type { TilePixels } from '../tileFile';

const MARK_COLOR = '#1a0c04';
const CENTER_COLOR = '#c47a26';
const ROSETTE_RADIUS_DP = 9;
const SPOT_RADIUS_DP = 4.4;
const RING_RADIUS_DP = 4.9;
const MARK_GAP_RADIANS = 0.3;

export function renderLeopard(): TilePixels {
  const random = createRandom(8);
  const shapes = packDiscs([ROSETTE_RADIUS_DP, ROSETTE_RADIUS_DP, SPOT_RADIUS_DP], random).map(
    (disc) => {
      const shape =
        disc.radiusDp === SPOT_RADIUS_DP ? drawSpot(2.7, MARK_COLOR, random) : drawRosette(random);
      return placeShape(shape, {
        ...disc,
        angleDegrees: random.sampleUniform(0, 360),
        scale: random.sampleUniform(0.85, 1.08),
      });
    },
  );
  return renderSvgTile('#ffebc2', shapes);
}

function drawRosette(random: Random): string {
  const markCount = random.sampleItem([2, 3, 3]);
  const sectorRadians = (2 * Math.PI) / markCount;
  const marks = Array.from({ length: markCount }, (_, index) => {
    const gapRadians = MARK_GAP_RADIANS * random.sampleUniform(0.6, 2.4);
    return drawMark(index * sectorRadians, sectorRadians - gapRadians, random);
  });
  return drawSpot(RING_RADIUS_DP, CENTER_COLOR, random) + marks.join('');
}

function drawSpot(radiusDp: number, color: string, random: Random): string {
  const vertexCount = 6;
  const vertices = Array.from({ length: vertexCount }, (_, index) =>
    getPolarOffset(
      radiusDp * random.sampleUniform(0.75, 1.25),
      (2 * Math.PI * index) / vertexCount,
    ),
  );
  return drawSpline(vertices, color);
}

/** Draws an arc of a rosette's ring, with an uneven width. */
function drawMark(startRadians: number, spanRadians: number, random: Random): string {
  const angles = [0, 0.25, 0.5, 0.75, 1].map((fraction) => startRadians + fraction * spanRadians);
  const outerEdge = angles.map((angle) =>
    getPolarOffset(RING_RADIUS_DP + random.sampleUniform(1.2, 3.2), angle),
  );
  const innerEdge = angles.map((angle) =>
    getPolarOffset(RING_RADIUS_DP - random.sampleUniform(0.8, 2.2), angle),
  );
  return drawSpline([...outerEdge, ...innerEdge.reverse()], MARK_COLOR);
}
