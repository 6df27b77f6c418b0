import type { Unsubscribe } from './emitter';

export function combineSubscriptions(subscriptions: readonly Unsubscribe[]): Unsubscribe {
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
