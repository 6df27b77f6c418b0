import assert from 'node:assert/strict';

export function assertIncludesAll(actual: unknown, expected: readonly string[], description: string): void {
  const missing = expected.filter((item) => !(Array.isArray(actual) && actual.includes(item)));
  assert(missing.length === 0, `Missing from ${description}: ${missing.join(', ')}`);
}
