import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Returns a uniform sample from `min` inclusive to `max` exclusive. */
  sampleUniform(min: number, max: number): number;
  /** Returns a standard normal sample, by the Box–Muller transform. */
  sampleNormal(): number;
  sampleItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const sampleUniform = (min: number, max: number): number =>
    min + (max - min) * uniformFloat64(generator);

  return {
    sampleUniform,
    sampleNormal: () =>
      Math.sqrt(-2 * Math.log(1 - sampleUniform(0, 1))) * Math.cos(sampleUniform(0, 2 * Math.PI)),
    sampleItem(items) {
      const item = items[Math.floor(sampleUniform(0, items.length))];
      if (item === undefined) throw new RangeError('items must not be empty, received length 0');
      return item;
    },
  };
}
