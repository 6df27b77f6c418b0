import type { Account } from '../../data/account/account';
import { getAccountManager } from '../../data/account/account-manager';
import type { LocalStore } from '../../data/store/local-store';
import type { Services } from '../../platform/services';
import { getSensorHub } from '../sensors/use-sensor-hub';
import { Recorder } from './engine/recorder';

const recorders = new WeakMap<LocalStore, Recorder>();

/** Returns the one recorder of the account that owns `store`. */
export function getRecorder(store: LocalStore, services: Services): Recorder {
  const recorder = recorders.get(store) ?? new Recorder(store, getSensorHub(store, services), services);
  recorders.set(store, recorder);
  return recorder;
}

/**
 * Runs the signed-in account's recorder for the life of the process. An entry point calls it, because the system
 * can start the process for the location task alone, and Android can destroy the UI during a recording.
 */
export function startRecorderService(services: Services): void {
  const { state } = getAccountManager(services);
  const retainRecorder = (account: Account | null): (() => void) | null =>
    account && getRecorder(account.store, services).retain();

  const initialAccount = state.getState().account;
  let releaseRecorder = retainRecorder(initialAccount);
  state.subscribe(({ account }, previous) => {
    if (account === previous.account) return;
    releaseRecorder?.();
    releaseRecorder = retainRecorder(account);
  });

  // The location task outlives a process that was killed while it ended a recording.
  if (initialAccount?.store.activeSession.getSession()?.kind === 'cardio') return;
  services.locationTracker
    .stopTracking()
    .catch((error: unknown) => console.warn('Stopping location tracking failed', error));
}
