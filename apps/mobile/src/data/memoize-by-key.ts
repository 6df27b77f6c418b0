/**
 * Returns a function that calls `createValue` once for each `key`, and keeps the value while that key is reachable.
 * The other arguments take effect only in the first call.
 */
export function memoizeByKey<TKey extends object, TArguments extends unknown[], TValue>(
  createValue: (key: TKey, ...otherArguments: TArguments) => TValue,
): (key: TKey, ...otherArguments: TArguments) => TValue {
  const values = new WeakMap<TKey, TValue>();
  return (key, ...otherArguments) => {
    const value = values.get(key) ?? createValue(key, ...otherArguments);
    values.set(key, value);
    return value;
  };
}
