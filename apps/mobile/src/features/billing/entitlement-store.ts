import {
  EMPTY_ENTITLEMENT_CACHE,
  entitlementEndpoint,
  getEntitlementStatus,
  memoizeByIdentity,
  recordClockReading,
  recordFailedVerification,
  recordVerification,
  type Entitlement,
  type EntitlementCache,
  type EntitlementStatus,
} from '@tracker/core';
import type { StoreApi } from 'zustand/vanilla';
import type { Account } from '../../data/account/account';
import { getAccountManager } from '../../data/account/account-manager';
import { createPersistedStore } from '../../data/storage/persisted-store';
import type { Clock } from '../../platform/clock';
import type { Services } from '../../platform/services';

/** Reads storage synchronously, unlike the query cache, so the first render has the last known entitlement. */
export const getEntitlementStore = memoizeByIdentity((account: Account): StoreApi<EntitlementCache> =>
  createPersistedStore(account.store.storage.deviceState, 'entitlement', EMPTY_ENTITLEMENT_CACHE),
);

/** The counterpart of `useEntitlement` for code outside React. It sends no request. */
export function readEntitlement(account: Account, clock: Clock): EntitlementStatus {
  return getEntitlementStatus(getEntitlementStore(account).getState(), clock.getNow());
}

export function saveEntitlement(account: Account, clock: Clock, entitlement: Entitlement): void {
  getEntitlementStore(account).setState((cache) => recordVerification(cache, entitlement, clock.getNow()));
}

/** Writes nothing for a free account, which has no trial or grace to time. */
export function saveClockReading(account: Account, clock: Clock): void {
  const store = getEntitlementStore(account);
  if (store.getState().entitlement?.aiEntitled)
    store.setState((cache) => recordClockReading(cache, clock.getNow()));
}

/** Asks the server and saves its response. A rejection starts the grace. */
export async function verifyEntitlement(account: Account, services: Services): Promise<Entitlement> {
  const { clock } = services;
  const entitlement = await account.api.callEndpoint(entitlementEndpoint, {}).catch((error: unknown) => {
    // A request can fail after account deletion has wiped the storage.
    const isAccountOpen = getAccountManager(services).state.getState().account === account;
    if (isAccountOpen)
      getEntitlementStore(account).setState((cache) => recordFailedVerification(cache, clock.getNow()));
    throw error;
  });
  saveEntitlement(account, clock, entitlement);
  return entitlement;
}
