import { clampToRange, type Range } from './range';

export const COVERAGE_AREAS = ['full', 'top', 'bottom', 'band', 'clearRegion'] as const;
export type CoverageArea = (typeof COVERAGE_AREAS)[number];

export const REGION_SIZE_RANGE: Range = { min: 5, max: 100 };
export const REGION_POSITION_RANGE: Range = { min: 0, max: 100 - REGION_SIZE_RANGE.min };

/** The covered part of the display. */
export interface Band {
  topPercent: number;
  heightPercent: number;
}

/** The only part of the display that is not covered. */
export interface ClearRegion extends Band {
  leftPercent: number;
  widthPercent: number;
}

export interface Coverage {
  coverageArea: CoverageArea;
  band: Band;
  clearRegion: ClearRegion;
}

/** In fractions (0 to 1) of the display's width and height. */
export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** In fractions (0 to 1) of the display's width and height. */
interface Point {
  xFraction: number;
  yFraction: number;
}

/** Keeps the position and shrinks the size, so that the band ends inside the display. */
export function fitBand({ topPercent, heightPercent }: Band): Band {
  return { topPercent, heightPercent: Math.min(heightPercent, 100 - topPercent) };
}

/** Keeps the position and shrinks the size, so that the region ends inside the display. */
export function fitClearRegion(region: ClearRegion): ClearRegion {
  const { leftPercent, widthPercent } = region;
  return {
    ...fitBand(region),
    leftPercent,
    widthPercent: Math.min(widthPercent, 100 - leftPercent),
  };
}

/** Keeps the size and stops the region at the edges of the display. */
export function moveClearRegion(
  region: ClearRegion,
  leftPercent: number,
  topPercent: number,
): ClearRegion {
  return {
    ...region,
    leftPercent: clampToRange(leftPercent, { min: 0, max: 100 - region.widthPercent }),
    topPercent: clampToRange(topPercent, { min: 0, max: 100 - region.heightPercent }),
  };
}

/** The handle is at the middle of the bottom edge, so a thumb on it covers nothing readable. */
export function getHandlePoint(region: ClearRegion): Point {
  return {
    xFraction: (region.leftPercent + region.widthPercent / 2) / 100,
    yFraction: (region.topPercent + region.heightPercent) / 100,
  };
}

export function moveClearRegionToHandle(region: ClearRegion, handle: Point): ClearRegion {
  return moveClearRegion(
    region,
    handle.xFraction * 100 - region.widthPercent / 2,
    handle.yFraction * 100 - region.heightPercent,
  );
}

export function getCoveredRectangles({ coverageArea, band, clearRegion }: Coverage): Rectangle[] {
  switch (coverageArea) {
    case 'full':
      return [createRow(0, 100)];
    case 'top':
      return [createRow(0, 50)];
    case 'bottom':
      return [createRow(50, 100)];
    case 'band':
      return [createRow(band.topPercent, band.topPercent + band.heightPercent)];
    case 'clearRegion':
      return getSurroundingRectangles(clearRegion);
  }
}

function createRow(topPercent: number, bottomPercent: number): Rectangle {
  return { left: 0, top: topPercent / 100, width: 1, height: (bottomPercent - topPercent) / 100 };
}

function getSurroundingRectangles(region: ClearRegion): Rectangle[] {
  const bottomPercent = region.topPercent + region.heightPercent;
  const rightPercent = region.leftPercent + region.widthPercent;
  const middleRow = createRow(region.topPercent, bottomPercent);
  return [
    createRow(0, region.topPercent),
    { ...middleRow, width: region.leftPercent / 100 },
    { ...middleRow, left: rightPercent / 100, width: (100 - rightPercent) / 100 },
    createRow(bottomPercent, 100),
  ].filter(({ width, height }) => width > 0 && height > 0);
}
