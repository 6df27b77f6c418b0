export type Unsubscribe = () => void;

export interface Emitter<TEvent> {
  subscribe: (listener: (event: TEvent) => void) => Unsubscribe;
  emit: (event: TEvent) => void;
}

export function createEmitter<TEvent = void>(): Emitter<TEvent> {
  const listeners = new Set<(event: TEvent) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(event) {
      for (const listener of [...listeners]) listener(event);
    },
  };
}
