import { join } from 'node:path';
import type { Profile, Session } from '@tracker/core';
import { buildDocument, buildProfile, NOW } from '@tracker/core/test';
import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { createMemoryStorage, type StorageContents } from '../dev/fakes/memory-storage';
import { createFakeServices } from '../dev/fakes/services';
import { getAccountManager } from '../src/data/account/account-manager';
import { createEmitter } from '../src/platform/emitter';
import type { Services } from '../src/platform/services';
import { ServicesContext } from '../src/platform/services-context';
import { addFakeAuth } from './fake-server/auth';
import { addFakeBilling } from './fake-server/billing';
import { addFakeCoach } from './fake-server/coach';
import { FakeServer } from './fake-server/fake-server';
import { addFakeProviders } from './fake-server/providers';
import { addFakeRanking } from './fake-server/ranking';
import { addFakeSync } from './fake-server/sync';
import { advanceTime } from './user-actions';

export const EMAIL = 'alex@example.com';

const runningApps = new Set<TestApp>();

afterEach(() => {
  for (const app of runningApps) app.stopProcess();
});

/** The real routes and stores, on fake hardware, a fake server and fake timers that start at `NOW` in UTC. */
export class TestApp {
  readonly server = new FakeServer();
  readonly auth = addFakeAuth(this.server);
  readonly sync = addFakeSync(this.server, this.auth.getUserId);
  readonly billing = addFakeBilling(this.server);
  readonly ranking = addFakeRanking(this.server, this.sync);
  readonly providers = addFakeProviders(this.server);
  readonly storageContents: StorageContents = new Map();
  isStorageFull = false;
  readonly fakes = createFakeServices(
    createMemoryStorage(this.storageContents, () => {
      if (this.isStorageFull) throw new Error('No space left on device');
    }),
  );
  private readonly connectivity = createEmitter<boolean>();
  private readonly appLifecycle = createEmitter<boolean>();
  private services: Services;

  constructor(private readonly overrides: Partial<Services> = {}) {
    jest.useFakeTimers({ now: NOW });
    addFakeCoach(this.server);
    this.services = this.createServices();
    runningApps.add(this);
  }

  get account() {
    const { account } = getAccountManager(this.services).state.getState();
    if (!account) throw new Error('No account is signed in');
    return account;
  }

  get documents() {
    return this.account.store.documents;
  }

  get activeSession() {
    return this.account.store.activeSession.getSession();
  }

  /** Signs in without the screens, to an account that already has `profile` and `sessions` on the server. */
  async openAccount(profile: Profile, sessions: Session[]) {
    const credentials = this.auth.issueCredentials(EMAIL);
    this.sync.storeDocument(credentials.userId, buildDocument('profile', profile));
    for (const session of sessions)
      this.sync.storeDocument(credentials.userId, buildDocument('session', session));
    getAccountManager(this.services).signIn(credentials);
    await advanceTime();
  }

  async renderScreens(initialUrl = '/') {
    const { services } = this;
    renderRouter(join(__dirname, '../src/app'), {
      initialUrl,
      wrapper: ({ children }: React.PropsWithChildren) => (
        <ServicesContext value={services}>{children}</ServicesContext>
      ),
    });
    // renderRouter resets the fake timers; entering the foreground schedules sync again.
    act(() => this.appLifecycle.emit(true));
    await advanceTime();
  }

  stopProcess() {
    getAccountManager(this.services).state.getState().account?.close();
    runningApps.delete(this);
  }

  /** Kills the app and starts it again from storage, `downtimeMs` later. */
  async restartApp({ downtimeMs = 0, initialUrl = '/' } = {}) {
    this.stopProcess();
    screen.unmount();
    jest.setSystemTime(Date.now() + downtimeMs);
    this.services = this.createServices();
    runningApps.add(this);
    await this.renderScreens(initialUrl);
  }

  /** Moves the clock without running timers, as a suspended app experiences it. */
  async suspendApp(durationMs: number) {
    act(() => this.appLifecycle.emit(false));
    jest.setSystemTime(Date.now() + durationMs);
    act(() => this.appLifecycle.emit(true));
    await advanceTime();
  }

  async setOnline(isOnline: boolean) {
    this.server.isReachable = isOnline;
    act(() => this.connectivity.emit(isOnline));
    await advanceTime(2000);
  }

  private createServices(): Services {
    return {
      ...this.fakes,
      config: { apiUrl: 'http://localhost' },
      clock: { getNow: () => Date.now(), getUtcOffsetMin: () => 0 },
      network: { fetch: this.server.fetch, subscribe: this.connectivity.subscribe },
      appLifecycle: this.appLifecycle,
      ...this.overrides,
    };
  }
}

interface LaunchOptions {
  profile?: Partial<Profile>;
  sessions?: Session[];
  isSignedIn?: boolean;
  isSubscriber?: boolean;
  initialUrl?: string;
  services?: Partial<Services>;
  /** Runs after sign-in and before the first render: seed documents, set handlers or configure fakes here. */
  prepareApp?: (app: TestApp) => void;
}

export async function launchApp({
  profile,
  sessions = [],
  isSignedIn = true,
  isSubscriber,
  initialUrl,
  services,
  prepareApp,
}: LaunchOptions = {}) {
  const app = new TestApp(services);
  if (isSubscriber) app.billing.startTrial();
  if (isSignedIn) await app.openAccount(buildProfile(profile), sessions);
  prepareApp?.(app);
  await app.renderScreens(initialUrl);
  return app;
}
