import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../../platform/key-value-store';
import { createJsonValue } from './json-storage';

/** Returns a zustand store that saves its whole state under `key`. Fields that were never saved keep their default. */
export function createPersistedStore<TState extends object>(
  store: KeyValueStore,
  key: string,
  defaults: TState,
): StoreApi<TState> {
  const storedState = createJsonValue<TState>(store, key);
  const state = createStore<TState>(() => ({ ...defaults, ...storedState.get() }));
  state.subscribe((nextState) => storedState.set(nextState));
  return state;
}
