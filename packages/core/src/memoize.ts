interface ResultCache<TKey, TResult> {
  get(key: TKey): TResult | undefined;
  set(key: TKey, result: TResult): unknown;
}

function memoizeInCache<TKey, TResult>(
  cache: ResultCache<TKey, TResult>,
  compute: (key: TKey) => TResult,
): (key: TKey) => TResult {
  return (key) => {
    const cached = cache.get(key);
    if (cached !== undefined) return cached;
    const result = compute(key);
    cache.set(key, result);
    return result;
  };
}

/** Calls `compute` once per text. Results are kept for the lifetime of the returned function. */
export function memoizeByText<TResult>(compute: (text: string) => TResult): (text: string) => TResult {
  return memoizeInCache(new Map<string, TResult>(), compute);
}

/** Calls `compute` once per object. A result is kept for the lifetime of its `key`. */
export function memoizeByIdentity<TKey extends object, TResult>(
  compute: (key: TKey) => TResult,
): (key: TKey) => TResult {
  return memoizeInCache(new WeakMap<TKey, TResult>(), compute);
}
