import { randomUUID } from 'node:crypto';
import { createCardioEntry, createTrackChunks, exportAccountEndpoint, type Track } from '@tracker/core';
import { buildLiftSession, buildSession, NOW } from '@tracker/core/test';
import { screen } from '@testing-library/react-native';
import { createFakeFileExchange } from '../../dev/fakes/file-exchange';
import { launchApp } from '../test-app';
import { advanceTime, tapControl } from '../user-actions';

const SESSION = buildLiftSession('back-squat', [{ kg: 102.5, reps: 6 }]);

function launchSettings(options: Parameters<typeof launchApp>[0] = {}) {
  return launchApp({ sessions: [SESSION], initialUrl: '/settings', ...options });
}

async function openRunOptions(track: Track) {
  const entry = createCardioEntry({
    id: randomUUID(),
    sport: 'run',
    indoor: false,
    distanceM: 5000,
    durationSec: 1500,
    trackChunkCount: 1,
  });
  const session = buildSession({ kind: 'cardio', cardio: [entry] });
  const app = await launchApp({
    sessions: [session],
    initialUrl: `/session/${session.id}`,
    prepareApp: ({ documents }) => documents.saveBodies('track', createTrackChunks(session.id, track)),
  });
  await tapControl(/options/i);
  return app;
}

describe('the CSV export', () => {
  it('shares every set', async () => {
    const app = await launchSettings();
    await tapControl(/^Export workouts/);

    expect(app.fakes.fileExchange.sharedFiles).toMatchObject([
      {
        name: 'strength-tracker-workouts-2026-10-22.csv',
        text: expect.stringContaining('Back squat,,1,normal,102.5,kg,6'),
      },
    ]);
  });

  it('says when there is nothing to export', async () => {
    await launchSettings({ sessions: [] });
    await tapControl(/^Export workouts/);

    expect(screen.getByText(/nothing to export yet/)).toBeOnTheScreen();
  });

  it('reports a file that cannot be written', async () => {
    await launchSettings({
      services: {
        fileExchange: {
          ...createFakeFileExchange(),
          shareFile: () => Promise.reject(new Error('No space')),
        },
      },
    });
    await tapControl(/^Export workouts/);

    expect(screen.getByText(/export couldn’t be shared/)).toBeOnTheScreen();
  });
});

describe('the JSON export', () => {
  it('holds the synced documents and the data of the server', async () => {
    const serverData = { coachMessages: [{ text: 'My knee hurts' }] };
    const app = await launchSettings({
      prepareApp: ({ server }) => server.setHandler(exportAccountEndpoint, () => serverData),
    });
    await tapControl(/^Export all data/);

    expect(JSON.parse(app.fakes.fileExchange.sharedFiles[0].text)).toMatchObject({
      isComplete: true,
      server: serverData,
      documents: expect.arrayContaining([
        expect.objectContaining({ body: SESSION }),
        expect.objectContaining({ type: 'profile' }),
      ]),
    });
  });

  it('holds what only this device stores', async () => {
    const app = await launchSettings({
      prepareApp: ({ server }) => server.setHandler(exportAccountEndpoint, () => ({})),
    });
    app.account.store.storage.deviceState.set('importMappings', '{"frog hop":"back-squat"}');
    await tapControl(/^Export all data/);

    expect(JSON.parse(app.fakes.fileExchange.sharedFiles[0].text).device).toMatchObject({
      importMappings: { 'frog hop': 'back-squat' },
    });
  });

  it('offers a file that is marked as partial when offline', async () => {
    const app = await launchSettings();
    await app.setOnline(false);
    await tapControl(/^Export all data/);
    await advanceTime(2000);
    await tapControl('Export this phone’s data');

    expect(JSON.parse(app.fakes.fileExchange.sharedFiles[0].text)).toMatchObject({
      isComplete: false,
      server: null,
    });
  });
});

describe('the GPX export', () => {
  it('shares the route of a run', async () => {
    const app = await openRunOptions([
      [
        { t: NOW, lat: 52.5, lon: 13.4 },
        { t: NOW + 5000, lat: 52.5001, lon: 13.4 },
      ],
    ]);
    await tapControl('Export route as GPX');

    expect(app.fakes.fileExchange.sharedFiles).toMatchObject([
      {
        name: 'run-2026-10-20.gpx',
        text: expect.stringContaining('<trkpt lat="52.5001000" lon="13.4000000">'),
      },
    ]);
  });

  it('is not offered without a route', async () => {
    await openRunOptions([[{ t: NOW, heartRateBpm: 150 }]]);
    expect(screen.queryByText('Export route as GPX')).toBeNull();
  });
});

describe('an exported file', () => {
  it.each([
    ['sign-out', 'Sign out', 'Sign out'],
    ['account deletion', 'Delete account', 'Delete everything'],
  ])('is deleted from the cache at %s', async (_event, rowTitle, confirmLabel) => {
    const app = await launchSettings();
    await tapControl(/^Export workouts/);
    expect(app.fakes.fileExchange.sharedFiles).toHaveLength(1);

    await tapControl(rowTitle);
    await tapControl(confirmLabel);

    expect(app.fakes.fileExchange.sharedFiles).toEqual([]);
  });
});
