import { useDeferredValue, type ReactNode } from 'react';

/** Renders `fallback` first and `children` in a later render, so that the screen does not wait for them. */
export function Deferred({ fallback, children }: { fallback?: ReactNode; children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : fallback;
}
