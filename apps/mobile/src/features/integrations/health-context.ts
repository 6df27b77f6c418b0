import type { LocalStore } from '../../data/store/local-store';
import type { Services } from '../../platform/services';

export type HealthServices = Pick<Services, 'healthStore' | 'clock' | 'createId'>;

export interface HealthContext extends HealthServices, Pick<LocalStore, 'documents' | 'deviceId'> {
  /** Aborts when the user disconnects or the account closes. Check it before each write. */
  signal: AbortSignal;
}
