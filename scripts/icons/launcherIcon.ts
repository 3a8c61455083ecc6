import { MARK_PATHS } from '../../src/theme/markPaths';

/** An adaptive icon is 108 units wide. A launcher shows at most the central 72. */
export const ADAPTIVE_VIEW_BOX = '0 0 108 108';
export const VISIBLE_VIEW_BOX = '18 18 72 72';
/** Just contains the mark. */
export const MARK_VIEW_BOX = '28 28 52 52';

const MARK_TRANSFORM = 'translate(54 54.6) scale(2.3) translate(-12 -12)';
const WAVE_SPACING = 6.2;

/** One diagonal line of the marbled pattern. Neighboring lines bend together and never cross. */
function buildWavePath(lineIndex: number): string {
  const points = Array.from({ length: 161 }, (_, pointIndex) => {
    const x = pointIndex - 26;
    const bend =
      1.3 * Math.sin(x / 2.9 + lineIndex * 0.3 + 2) + 0.8 * Math.sin(x / 9.5 - lineIndex * 0.4);
    return `${x} ${(lineIndex * WAVE_SPACING - 24.75 + bend).toFixed(2)}`;
  });
  return `M${points.join('L')}`;
}

function drawWaves(color: string, strokeWidth: number): string {
  const pathData = Array.from({ length: 30 }, (_, lineIndex) => buildWavePath(lineIndex)).join('');
  return `<path d="${pathData}" transform="rotate(-38 54 54)" fill="none" stroke="${color}"
    stroke-width="${strokeWidth}" stroke-linejoin="round"/>`;
}

/** The `on` mark, with the pattern in its open half. */
export function drawPatternedMark(color: string): string {
  // With the nonzero rule the mark's subpaths merge into the shield's silhouette.
  return `<clipPath id="shield"><path d="${MARK_PATHS.on}" transform="${MARK_TRANSFORM}"/></clipPath>
    <g clip-path="url(#shield)">${drawWaves(color, 2.3)}</g>
    <path d="${MARK_PATHS.on}" transform="${MARK_TRANSFORM}" fill="${color}" fill-rule="evenodd"/>`;
}

export function drawLauncherBackground(): string {
  return `<linearGradient id="ground" gradientUnits="userSpaceOnUse" x1="26" y1="16" x2="82" y2="94">
      <stop stop-color="#12a19b"/><stop offset="0.5" stop-color="#006a6a"/>
      <stop offset="1" stop-color="#003c42"/>
    </linearGradient>
    <linearGradient id="wave" gradientUnits="userSpaceOnUse" x1="30" y1="36" x2="90" y2="80">
      <stop stop-color="#80d5d4" stop-opacity="0"/>
      <stop offset="1" stop-color="#80d5d4" stop-opacity="0.2"/>
    </linearGradient>
    <rect width="108" height="108" fill="url(#ground)"/>${drawWaves('url(#wave)', 2.3)}`;
}

export function drawLauncherForeground(): string {
  return `<linearGradient id="face" x2="0.6" y2="1">
      <stop stop-color="#ffffff"/><stop offset="1" stop-color="#b9f1ee"/>
    </linearGradient>
    <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
      <feDropShadow dy="1.6" dx="0" stdDeviation="1.8" flood-color="#002020" flood-opacity="0.4"/>
    </filter>
    <mask id="mark">${drawPatternedMark('#ffffff')}</mask>
    <g filter="url(#shadow)">
      <path d="${MARK_PATHS.off}" transform="${MARK_TRANSFORM}" fill="#004b4e"/>
    </g>
    <rect x="28" y="28" width="52" height="52" fill="url(#face)" mask="url(#mark)"/>`;
}
