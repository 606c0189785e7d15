export const MAX_CACHE_SIZE = 2000;

/**
 * Caches the results of the pure function `computeResult`, which callers must not mutate. The cache
 * is cleared when it holds `MAX_CACHE_SIZE` results. An undefined result is computed again.
 */
export function memoizeByText<Result>(
  computeResult: (text: string) => Result,
): (text: string) => Result {
  const resultByText = new Map<string, Result>();
  return (text) => {
    const cachedResult = resultByText.get(text);
    if (cachedResult !== undefined) {
      return cachedResult;
    }
    if (resultByText.size >= MAX_CACHE_SIZE) {
      resultByText.clear();
    }
    const result = computeResult(text);
    resultByText.set(text, result);
    return result;
  };
}
