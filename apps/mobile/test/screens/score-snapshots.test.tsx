import { act, screen } from '@testing-library/react-native';
import { DAY_MS, pullEndpoint } from '@tracker/core';
import { buildDocument, buildProfile, buildSession, TODAY } from '@tracker/core/test';
import { launchApp, TestApp } from '../test-app';
import { advanceTime } from '../user-actions';
import { finishWorkout, logSets, startWorkout } from '../workout-actions';

async function listSyncedSnapshots(app: TestApp) {
  await advanceTime(2000);
  return app.sync.listBodies('scoreSnapshot');
}

describe('score snapshots', () => {
  it('keep one document for a day with a new session', async () => {
    const app = await launchApp({ sessions: [buildSession()] });
    await startWorkout('Back squat');
    await logSets('Back squat', 1);
    await finishWorkout();
    expect(await listSyncedSnapshots(app)).toMatchObject([{ date: TODAY, strength: 24 }]);
  });

  it('add a document when the app returns the next day', async () => {
    const app = await launchApp({ sessions: [buildSession()] });
    await app.suspendApp(DAY_MS);
    expect(await listSyncedSnapshots(app)).toMatchObject([{ date: TODAY }, { date: '2026-10-23' }]);
  });

  it('are not written before the first session', async () => {
    expect(await listSyncedSnapshots(await launchApp())).toEqual([]);
  });

  it('lose their total when the only session is deleted', async () => {
    const session = buildSession();
    const app = await launchApp({ sessions: [session] });
    act(() => app.documents.deleteDocuments('session', [session]));
    expect(await listSyncedSnapshots(app)).toMatchObject([{ total: null }]);
  });

  it('are not written again by a restart', async () => {
    const app = await launchApp({ sessions: [buildSession()] });
    await listSyncedSnapshots(app);
    await app.setOnline(false);
    await app.restartApp();
    expect(app.account.store.queue.listEntries('queued')).toEqual([]);
  });

  it('do not overwrite a different snapshot from another device', async () => {
    const app = await launchApp({ sessions: [buildSession()] });
    const [snapshot] = await listSyncedSnapshots(app);
    const otherDocument = buildDocument(
      'scoreSnapshot',
      { ...snapshot!, total: 999 },
      { updatedAt: Date.now() },
    );
    app.sync.storeDocument(app.account.userId, otherDocument);
    await app.suspendApp(1000);
    expect(await listSyncedSnapshots(app)).toMatchObject([{ total: 999 }]);
    expect(app.documents.listBodies('scoreSnapshot')).toMatchObject([{ total: 999 }]);
  });

  it('are not written during the first pull', async () => {
    const app = new TestApp();
    const documents = [buildDocument('profile', buildProfile()), buildDocument('session', buildSession())];
    app.server.setHandler(pullEndpoint, ({ cursor }) =>
      cursor === 0
        ? { documents, cursor: 2, hasMore: true, serverTime: Date.now() }
        : new Promise(() => undefined),
    );
    await app.openAccount(buildProfile(), []);
    await app.renderScreens();
    expect(screen.getByText('Readiness —')).toBeVisible();
    expect(app.documents.listBodies('scoreSnapshot')).toEqual([]);
  });
});
