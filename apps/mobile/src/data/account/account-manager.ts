import { deleteAccountEndpoint, memoizeByIdentity, signOutEndpoint, type Credentials } from '@tracker/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../platform/services';
import { createApiClient, type ApiClient } from '../api-client';
import { wipeAccountStorage } from '../storage/account-storage';
import { createJsonValue } from '../storage/json-storage';
import { createPersistedStore } from '../storage/persisted-store';
import { openAccount, type Account } from './account';

const CREDENTIALS_KEY = 'credentials';

export interface AccountState {
  account: Account | null;
  /** True from the server's refusal of the session token until the next sign-in. */
  isTokenRefused: boolean;
}

export type Appearance = 'system' | 'light' | 'dark';

/** Preferences of this device, shared by its accounts. */
export interface DevicePreferences {
  appearance: Appearance;
}

/** Opens and closes accounts. Closing one keeps its data and its queue for its next sign-in. */
export class AccountManager {
  readonly state = createStore<AccountState>(() => ({ account: null, isTokenRefused: false }));
  readonly preferences: StoreApi<DevicePreferences>;
  /** For the routes that need no token. */
  readonly publicApi: ApiClient;
  private readonly deviceId: string;
  /** True from a deletion request until the next local write. A refused token then confirms the deletion. */
  private isDeletionRequested = false;

  constructor(private readonly services: Services) {
    const deviceStore = services.openKeyValueStore('device');
    const storedDeviceId = createJsonValue<string>(deviceStore, 'deviceId');
    this.deviceId = storedDeviceId.get() ?? services.createId();
    if (storedDeviceId.get() === null) storedDeviceId.set(this.deviceId);
    this.preferences = createPersistedStore<DevicePreferences>(deviceStore, 'preferences', {
      appearance: 'system',
    });
    this.publicApi = createApiClient({ apiUrl: services.config.apiUrl, fetch: services.network.fetch });

    const storedCredentials = services.secureStore.getSecret(CREDENTIALS_KEY);
    if (storedCredentials !== null) this.activateAccount(JSON.parse(storedCredentials) as Credentials);
  }

  signIn(credentials: Credentials): Account {
    this.services.secureStore.setSecret(CREDENTIALS_KEY, JSON.stringify(credentials));
    return this.activateAccount(credentials);
  }

  /** Works offline; the token is then deleted here without being revoked. */
  async signOut(): Promise<void> {
    const { config, network, secureStore } = this.services;
    const { token } = JSON.parse(secureStore.getSecret(CREDENTIALS_KEY) ?? '{}') as Partial<Credentials>;
    await this.closeAccount();
    await createApiClient({ apiUrl: config.apiUrl, fetch: network.fetch, token })
      .callEndpoint(signOutEndpoint, {})
      .catch(() => undefined);
  }

  /** Rejects, and keeps the local data, when the server does not confirm the deletion. */
  async deleteAccount(account: Account): Promise<void> {
    this.isDeletionRequested = true;
    await account.api.callEndpoint(deleteAccountEndpoint, {});
    await this.wipeAccount(account);
  }

  private activateAccount(credentials: Credentials): Account {
    this.state.getState().account?.close();
    const account = openAccount(this.services, credentials, this.deviceId, () =>
      this.handleRefusedToken(account),
    );
    account.store.activeSession.state.subscribe(() => this.closeRefusedAccount());
    account.store.queue.subscribe((change) => {
      if (change === 'enqueued') this.isDeletionRequested = false;
    });
    this.isDeletionRequested = false;
    this.state.setState({ account, isTokenRefused: false });
    return account;
  }

  /** The response to a deletion can be lost, or arrive after the refusal of a concurrent request. */
  private handleRefusedToken(account: Account): void {
    if (this.isDeletionRequested) {
      void this.wipeAccount(account);
      return;
    }
    this.state.setState({ isTokenRefused: true });
    this.closeRefusedAccount();
  }

  private async wipeAccount(account: Account): Promise<void> {
    await this.closeAccount().finally(() => wipeAccountStorage(account.store.storage));
  }

  /** A refused token forces sign-in, but never during a workout. */
  private closeRefusedAccount(): void {
    const { account, isTokenRefused } = this.state.getState();
    if (isTokenRefused && account?.store.activeSession.getSession() === null) void this.closeAccount();
  }

  private async closeAccount(): Promise<void> {
    this.state.getState().account?.close();
    this.state.setState({ account: null });
    this.services.fileExchange.deleteCachedFiles();
    await this.services.secureStore.deleteSecret(CREDENTIALS_KEY);
  }
}

/** One manager serves the process, so that a remounted UI and background tasks share the same stores. */
export const getAccountManager = memoizeByIdentity((services: Services) => new AccountManager(services));
