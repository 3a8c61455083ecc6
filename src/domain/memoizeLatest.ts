/** Repeats the latest result of `compute` for as long as `getKey` gives the same JSON. */
export function memoizeLatest<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
  getKey: (...args: Args) => unknown = (...args) => args,
): (...args: Args) => Result {
  let latest: { key: string; result: Result } | undefined;
  return (...args) => {
    const key = JSON.stringify(getKey(...args));
    if (latest?.key !== key) latest = { key, result: compute(...args) };
    return latest.result;
  };
}
