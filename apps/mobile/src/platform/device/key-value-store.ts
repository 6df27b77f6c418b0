import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../key-value-store';

export function openDeviceKeyValueStore(name: string): KeyValueStore {
  // Without recovery, MMKV empties a store whose process was killed during a write.
  return createMMKV({ id: name, recoveryStrategy: 'recover-on-error' });
}
