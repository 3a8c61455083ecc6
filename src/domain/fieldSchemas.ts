import * as z from 'zod/mini';

import { clampToRange, type Range } from './range';

/** Rounds and clamps a number to `range`. Any other type becomes `defaultValue`. */
export function createIntegerSchema(range: Range, defaultValue: number): z.ZodMiniType<number> {
  const clampInteger = (value: number): number => clampToRange(Math.round(value), range);
  return z.catch(z.pipe(z.number(), z.transform(clampInteger)), defaultValue);
}

export function createFractionSchema(defaultValue: number): z.ZodMiniType<number> {
  const clampFraction = (value: number): number => clampToRange(value, { min: 0, max: 1 });
  return z.catch(z.pipe(z.number(), z.transform(clampFraction)), defaultValue);
}

export function createFlagSchema(defaultValue: boolean): z.ZodMiniType<boolean> {
  return z.catch(z.boolean(), defaultValue);
}

/** For an object schema whose fields all have defaults: a value of another type becomes those. */
export function addObjectDefault<Value>(schema: z.ZodMiniType<Value>): z.ZodMiniType<Value> {
  return z.catch(schema, () => schema.parse({}));
}

/** Keeps the items that `itemSchema` accepts. A value that is not an array becomes an empty one. */
export function createListSchema<Item>(itemSchema: z.ZodMiniType<Item>): z.ZodMiniType<Item[]> {
  const keepValidItems = (items: unknown[]): Item[] =>
    items.flatMap((item) => itemSchema.safeParse(item).data ?? []);
  return z.catch(z.pipe(z.array(z.unknown()), z.transform(keepValidItems)), []);
}

export const idSchema = z.string().check(z.minLength(1));
export const timestampSchema = z.number().check(z.gte(0), z.lte(Date.UTC(9999, 0)));
export const createdAtSchema = z.catch(z.number(), 0);
export const packageNamesSchema = createListSchema(z.string());
