import { describe, expect, it, vi } from 'vitest';
import { memoizeByIdentity, memoizeByText } from './memoize';

describe('memoizeByText', () => {
  it('caches a null result', () => {
    const compute = vi.fn(() => null);
    const findItem = memoizeByText(compute);
    findItem('a');
    findItem('a');
    expect(compute).toHaveBeenCalledOnce();
  });
});

describe('memoizeByIdentity', () => {
  const getCopy = memoizeByIdentity((items: number[]) => [...items]);

  it('returns the same result for the same object', () => {
    const items = [1];
    expect(getCopy(items)).toBe(getCopy(items));
  });

  it('computes again for an equal object', () => {
    expect(getCopy([1])).not.toBe(getCopy([1]));
  });
});
