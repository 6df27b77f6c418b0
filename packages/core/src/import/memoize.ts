/** Caches `compute` for the lifetime of the returned function. A file repeats few distinct labels and names. */
export function memoizeByText<TResult>(compute: (text: string) => TResult): (text: string) => TResult {
  const results = new Map<string, TResult>();
  return (text) => {
    const cached = results.get(text);
    if (cached !== undefined) return cached;
    const result = compute(text);
    results.set(text, result);
    return result;
  };
}
