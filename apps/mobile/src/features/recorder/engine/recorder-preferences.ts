import type { CardioActivity } from '@tracker/core';
import type { StoreApi } from 'zustand/vanilla';
import { createPersistedStore } from '../../../data/storage/persisted-store';
import type { KeyValueStore } from '../../../platform/key-value-store';

/** The options of the recorder on this device, and the activity that was last started. */
export interface RecorderPreferences extends CardioActivity {
  hasAutoPause: boolean;
  hasSpokenSplits: boolean;
}

export function openRecorderPreferences(deviceState: KeyValueStore): StoreApi<RecorderPreferences> {
  return createPersistedStore<RecorderPreferences>(deviceState, 'recorderPreferences', {
    sport: 'run',
    indoor: false,
    poolLengthM: null,
    hasAutoPause: false,
    hasSpokenSplits: false,
  });
}
