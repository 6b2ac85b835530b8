/** Caches results by argument values, discarding all entries when `maxEntryCount` is reached. */
export function memoizeFunction<Arguments extends (string | number | boolean)[], Result>(
  computeResult: (...parameters: Arguments) => Result,
  maxEntryCount = 2000,
): (...parameters: Arguments) => Result {
  const resultsByKey = new Map<string, Result>();
  return (...parameters) => {
    const key = parameters.join("|");
    let result = resultsByKey.get(key);
    if (result === undefined) {
      if (resultsByKey.size >= maxEntryCount) resultsByKey.clear();
      result = computeResult(...parameters);
      resultsByKey.set(key, result);
    }
    return result;
  };
}
