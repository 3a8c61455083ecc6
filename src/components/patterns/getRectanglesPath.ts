import type { Rectangle } from '../../domain/coverage';
import type { Size } from '../layout/useLayoutSize';

/** One SVG path for all rectangles, so that no seam shows where two of them meet. */
export function getRectanglesPath(rectangles: Rectangle[], size: Size): string {
  return rectangles
    .map(({ left, top, width, height }) => {
      const corner = `M${left * size.width} ${top * size.height}`;
      return `${corner}h${width * size.width}v${height * size.height}h${-width * size.width}z`;
    })
    .join('');
}
