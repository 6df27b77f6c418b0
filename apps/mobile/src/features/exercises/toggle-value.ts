/** Returns `values` without `value` if it is present, and otherwise with `value` appended. */
export function toggleValue<TValue>(values: readonly TValue[], value: TValue): TValue[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
