import FFT from 'fft.js';

/** A 2D discrete Fourier transform in row-major order, real and imaginary parts interleaved. */
export type Spectrum = Float64Array;

/** A spatial frequency in cycles per pixel, and its index in a row-major spectrum. */
export interface Frequency {
  x: number;
  y: number;
  index: number;
}

type Direction = 'transform' | 'inverseTransform';

/** Transforms a real, square image. `sizePx` must be a power of two. */
export function computeSpectrum(image: Float64Array, sizePx: number): Spectrum {
  const complexImage = new Float64Array(2 * image.length);
  image.forEach((value, index) => {
    complexImage[2 * index] = value;
  });
  return transformImage(complexImage, sizePx, 'transform');
}

/** Multiplies an image's spectrum by `getGain`, a function of the frequency in cycles per image. */
export function filterImage(
  image: Float64Array,
  sizePx: number,
  getGain: (cycleCount: number) => number,
): Float64Array {
  const getCycleCount = (index: number): number => Math.min(index, sizePx - index);
  const spectrum = computeSpectrum(image, sizePx).map((value, offset) => {
    const index = Math.floor(offset / 2);
    const cycleCount = Math.hypot(
      getCycleCount(index % sizePx),
      getCycleCount(Math.floor(index / sizePx)),
    );
    return value * getGain(cycleCount);
  });
  return transformImage(spectrum, sizePx, 'inverseTransform').filter(
    (_, offset) => offset % 2 === 0,
  );
}

function transformImage(input: Spectrum, sizePx: number, direction: Direction): Spectrum {
  const transposed = transformRowsAndTranspose(input, sizePx, direction);
  return transformRowsAndTranspose(transposed, sizePx, direction);
}

function transformRowsAndTranspose(
  input: Spectrum,
  sizePx: number,
  direction: Direction,
): Spectrum {
  const fft = new FFT(sizePx);
  const output = new Float64Array(input.length);
  const transformedRow = new Float64Array(2 * sizePx);
  for (let row = 0; row < sizePx; row++) {
    fft[direction](transformedRow, input.subarray(2 * row * sizePx, 2 * (row + 1) * sizePx));
    for (let column = 0; column < sizePx; column++) {
      const outputIndex = 2 * (column * sizePx + row);
      output[outputIndex] = transformedRow[2 * column] ?? 0;
      output[outputIndex + 1] = transformedRow[2 * column + 1] ?? 0;
    }
  }
  return output;
}

/**
 * Lists one frequency of each conjugate pair, which describes a real image completely.
 * The zero frequency and the Nyquist frequencies are omitted.
 */
export function listHalfPlaneFrequencies(sizePx: number): Frequency[] {
  const maxCycleCount = sizePx / 2 - 1;
  const frequencies: Frequency[] = [];
  for (let y = 0; y <= maxCycleCount; y++) {
    for (let x = y === 0 ? 1 : -maxCycleCount; x <= maxCycleCount; x++) {
      frequencies.push({
        x: x / sizePx,
        y: y / sizePx,
        index: y * sizePx + ((x + sizePx) % sizePx),
      });
    }
  }
  return frequencies;
}

export function getCoefficient(spectrum: Spectrum, { index }: Frequency): [number, number] {
  return [spectrum[2 * index] ?? 0, spectrum[2 * index + 1] ?? 0];
}
