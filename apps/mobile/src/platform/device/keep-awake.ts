import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../keep-awake';

/** Android rejects both calls while the app has no activity. */
function logFailure(error: unknown): void {
  console.warn('Changing the screen wake lock failed', error);
}

export function createDeviceKeepAwake(): KeepAwake {
  return {
    acquireLock(tag) {
      activateKeepAwakeAsync(tag).catch(logFailure);
      return () => {
        deactivateKeepAwake(tag).catch(logFailure);
      };
    },
  };
}
