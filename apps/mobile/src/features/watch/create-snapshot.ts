import type { WatchSnapshot } from '@tracker/core';
import type { Account } from '../../data/account/account';
import { getProfile } from '../../data/store/selectors';
import type { Services } from '../../platform/services';
import { getRecorder } from '../recorder/recorder-service';
import { createWatchCardio } from './cardio-snapshot';
import { createWatchMenu } from './start-menu';
import { createWatchStrength } from './strength-snapshot';
import { getWatchStorage } from './watch-storage';

/** Returns null while a cardio session waits for its recorder to start. */
export function createWatchSnapshot(
  account: Account | null,
  services: Services,
  sentAt: number,
): WatchSnapshot | null {
  if (!account) return { sentAt };
  const { store } = account;
  const header = { sentAt, lastCommandId: getWatchStorage(store).handledCommandIds.get()?.at(-1) };
  const session = store.activeSession.getSession();
  if (!session) return { ...header, menu: createWatchMenu(account, services) };
  if (session.kind === 'strength') return { ...header, strength: createWatchStrength(session, store) };
  const metrics = getRecorder(store, services).metrics.getState();
  return (
    metrics && { ...header, cardio: createWatchCardio(session.id, metrics, getProfile(store.documents).unit) }
  );
}
