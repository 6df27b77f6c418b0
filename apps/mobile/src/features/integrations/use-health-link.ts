import { READINESS_SOURCE_LABELS } from '@tracker/core';
import { useStore } from 'zustand';
import { useAccount } from '../../data/account/account-context';
import type { LocalStore } from '../../data/store/local-store';
import { useServices } from '../../platform/services-context';
import type { HealthServices } from './health-context';
import { HealthSync, type HealthStatus } from './health-sync';

const syncsByStore = new WeakMap<LocalStore, HealthSync>();

export function getHealthSync(store: LocalStore, services: HealthServices): HealthSync {
  const healthSync = syncsByStore.get(store) ?? new HealthSync(store, services);
  syncsByStore.set(store, healthSync);
  return healthSync;
}

export interface HealthLinkView extends HealthStatus {
  healthSync: HealthSync;
  /** `Apple Health` or `Health Connect`. */
  name: string;
  isConnected: boolean;
  lastSyncAt: number | null;
}

export function useHealthLink(): HealthLinkView {
  const services = useServices();
  const healthSync = getHealthSync(useAccount().store, services);
  const { connectedAt, lastSyncAt } = useStore(healthSync.link);
  const status = useStore(healthSync.status);
  return {
    ...status,
    healthSync,
    name: READINESS_SOURCE_LABELS[services.healthStore.source],
    isConnected: connectedAt !== null && (status.access === null || status.access === 'granted'),
    lastSyncAt,
  };
}
