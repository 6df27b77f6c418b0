import type { Profile, Session } from '@tracker/core';
import { buildProfile } from '@tracker/core/test';
import { getAccountManager } from '../../src/data/account/account-manager';
import { Workout } from '../../src/features/logger/workout';
import { getRecorder } from '../../src/features/recorder/recorder-service';
import { retainCompanionService } from '../../src/features/shell/companion-service';
import { createEmitter } from '../../src/platform/emitter';
import type { Services } from '../../src/platform/services';
import { combineSubscriptions } from '../../src/platform/subscriptions';
import { TestApp } from '../test-app';
import { advanceTime } from '../user-actions';

let stopProcess: (() => void) | null = null;

afterEach(() => {
  stopProcess?.();
  stopProcess = null;
});

/** The app as its entry point starts it, without any screen. */
export class BackgroundApp {
  private services!: Services;

  constructor(readonly device: TestApp) {}

  get fakes() {
    return this.device.fakes;
  }

  get accountManager() {
    return getAccountManager(this.services);
  }

  get account() {
    return this.accountManager.state.getState().account!;
  }

  get activeState() {
    return this.account.store.activeSession.state.getState();
  }

  get workout() {
    return new Workout(this.account.store, this.services);
  }

  get recorder() {
    return getRecorder(this.account.store, this.services);
  }

  listSessions() {
    const { documents } = this.account.store;
    return documents.getHistory().sessions.map(({ id }) => documents.getBody('session', id)!);
  }

  /** Ends the running process, and starts another from storage. */
  async startProcess() {
    stopProcess?.();
    this.services = {
      ...this.fakes,
      config: { apiUrl: 'http://localhost' },
      clock: { getNow: () => Date.now(), getUtcOffsetMin: () => 0 },
      network: { fetch: this.device.server.fetch, subscribe: createEmitter<boolean>().subscribe },
      appLifecycle: createEmitter<boolean>(),
    };
    const { account } = this;
    stopProcess = combineSubscriptions([
      this.recorder.retain(),
      retainCompanionService(this.services),
      () => account.close(),
    ]);
    await advanceTime();
  }
}

export async function launchInBackground({
  profile,
  sessions = [],
}: { profile?: Partial<Profile>; sessions?: Session[] } = {}) {
  const device = new TestApp();
  await device.openAccount(buildProfile(profile), sessions);
  device.stopProcess();
  const app = new BackgroundApp(device);
  await app.startProcess();
  return app;
}
