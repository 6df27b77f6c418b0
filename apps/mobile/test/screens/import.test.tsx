import { convertToKg, HOUR_MS, MAX_IMPORT_BYTES } from '@tracker/core';
import { buildDocument, buildLiftSession, NOW } from '@tracker/core/test';
import { act, screen } from '@testing-library/react-native';
import { buildHevyCsv, buildStrongCsv, generateHevyCsv } from '../../../../packages/core/test/csv-builders';
import { importCsv } from '../../../../packages/core/test/import-builders';
import { buildHealthRide } from '../../../../packages/core/test/integration-builders';
import { deleteSession } from '../../src/features/session/session-deletion';
import { launchApp, type TestApp } from '../test-app';
import { advanceTime, fillField, tapControl } from '../user-actions';
import { startWorkout } from '../workout-actions';

const TWO_WORKOUTS = buildHevyCsv([{ start_time: '6 Oct 2026, 18:00' }, {}, { exercise_title: 'Frog Hop' }]);

function launchImport(options: Parameters<typeof launchApp>[0] = {}) {
  return launchApp({ ...options, initialUrl: '/import' });
}

async function chooseFile(app: TestApp, text: string, overrides = {}) {
  app.fakes.fileExchange.setPickedFile(text, overrides);
  await tapControl('Choose CSV file');
  await advanceTime(50);
}

async function confirmImport() {
  await tapControl(/^Import \d+ workout/);
  await advanceTime(50);
}

async function importFile(app: TestApp, text: string) {
  await chooseFile(app, text);
  await confirmImport();
}

function getSessions(app: TestApp) {
  return app.documents.getHistory().sessions;
}

describe('the preview', () => {
  it('shows the workouts and their dates before anything is saved', async () => {
    const app = await launchImport();
    await chooseFile(app, TWO_WORKOUTS);

    expect(screen.getByRole('button', { name: 'Import 2 workouts' })).toBeEnabled();
    expect(screen.getByLabelText('6 Oct 2026 to 13 Oct 2026')).toBeOnTheScreen();
    expect(getSessions(app)).toEqual([]);
  });

  it('asks for the unit that the file does not state', async () => {
    const app = await launchImport();
    await chooseFile(app, buildStrongCsv([{ Weight: 225 }]));
    await tapControl('Pounds', 'radio');
    await tapControl('Continue');
    await confirmImport();

    expect(getSessions(app)[0].blocks[0].sets).toEqual([{ kg: convertToKg(225, 'lb'), reps: 5 }]);
  });

  it('lists a skipped row with its line and reason', async () => {
    await chooseFile(await launchImport(), buildHevyCsv([{}, { reps: 877777 }]));
    await tapControl(/^1 row skipped/);

    expect(screen.getByText('Line 3')).toBeOnTheScreen();
    expect(screen.getByText(/877,777 reps is over the limit/)).toBeOnTheScreen();
  });

  it('keeps a match by the user for a later export', async () => {
    const app = await launchImport();
    await chooseFile(app, TWO_WORKOUTS);
    await tapControl(/^Frog Hop/);
    await fillField('Search exercises', 'Back squat');
    await tapControl('Back squat', 'checkbox');
    await confirmImport();
    await app.restartApp({ initialUrl: '/import' });
    await importFile(app, buildHevyCsv([{ start_time: '20 Oct 2026, 18:00', exercise_title: 'Frog Hop' }]));

    expect(app.documents.getHistory().getPerformances('back-squat')).toHaveLength(2);
  });
});

it.each([
  [/This is a JSON file/, {}],
  [/over the 25 MB limit/, { byteCount: MAX_IMPORT_BYTES + 1 }],
  [/couldn’t be read as text/, { readText: () => Promise.reject(new Error('Unreadable')) }],
])('explains a refused file: %s', async (message, overrides) => {
  await chooseFile(await launchImport(), '{}', overrides);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

describe('an imported history', () => {
  it('supplies the previous values of the bundled exercise', async () => {
    const app = await launchImport();
    await importFile(
      app,
      buildHevyCsv([{ exercise_title: 'Bench Press (Barbell)', weight_kg: 100, reps: 5 }]),
    );
    await tapControl('Done');
    await startWorkout('Bench press');

    expect(screen.getByText(/^100 ?× ?5$/)).toBeOnTheScreen();
    expect(app.documents.getHistory().getExerciseIds()).toEqual(['bench-press']);
  });

  it('appears in the records', async () => {
    await importFile(await launchImport(), buildHevyCsv([{ weight_kg: 100, reps: 5 }]));
    await tapControl('See your records');

    expect(screen.getByRole('button', { name: /^Bench press/ })).toHaveTextContent(/116\.7/);
  });

  it('has the bodyweight of each date', async () => {
    const weighIns = [
      { localDate: '2026-10-01', kg: 90 },
      { localDate: '2026-10-10', kg: 88 },
    ];
    const app = await launchImport({
      prepareApp: ({ documents }) => documents.saveBodies('bodyweight', weighIns),
    });
    await importFile(app, TWO_WORKOUTS);

    expect(getSessions(app).map(({ bodyweightKg }) => bodyweightKg)).toEqual([90, 88]);
  });

  it('syncs when the connection returns', async () => {
    const app = await launchImport();
    await app.setOnline(false);
    await importFile(app, TWO_WORKOUTS);
    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();

    await app.setOnline(true);
    expect(screen.getByText('Synced to your account')).toBeOnTheScreen();
  });
});

describe('a file that another device imported while this one was offline', () => {
  async function importOnBothDevices(otherDeviceEdits = {}) {
    const version = { updatedAt: NOW - HOUR_MS };
    const { sessions, customExercises } = await importCsv(TWO_WORKOUTS, { now: version.updatedAt });
    const pulledDocuments = [
      buildDocument('exercise', customExercises[0], version),
      ...sessions.map((session) => buildDocument('session', { ...session, ...otherDeviceEdits }, version)),
    ];
    const app = await launchImport();
    await app.setOnline(false);
    await importFile(app, TWO_WORKOUTS);
    act(() => app.documents.applyServerDocuments(pulledDocuments));
    return app;
  }

  it('is in the account once', async () => {
    const app = await importOnBothDevices();

    expect(getSessions(app)).toHaveLength(2);
    expect(app.documents.listBodies('exercise')).toHaveLength(1);
  });

  it('keeps the edits made there', async () => {
    const app = await importOnBothDevices({ title: 'Renamed' });
    expect(getSessions(app)).toMatchObject([{ title: 'Renamed' }, { title: 'Renamed' }]);
  });
});

describe('a ride that the health store already delivered', () => {
  const ride = buildHealthRide({ avgHr: 140 });
  const text = buildStrongCsv([
    {},
    { Date: '2026-10-20 07:00:00', 'Exercise Name': 'Cycling', Weight: 0, Reps: 0, Seconds: 3600 },
  ]);

  async function importBesideRide() {
    const app = await launchImport({ sessions: [ride] });
    await chooseFile(app, text);
    await tapControl('Continue');
    await confirmImport();
    return app;
  }

  it('keeps its values and gains the source id of the file', async () => {
    const app = await importBesideRide();

    expect(getSessions(app)).toHaveLength(2);
    expect(app.documents.getBody('session', ride.id)).toEqual({
      ...ride,
      sourceIds: [...ride.sourceIds, expect.stringMatching(/^strong:/)],
    });
  });

  it('is as before once the import is undone', async () => {
    const app = await importBesideRide();
    await tapControl(/^Undo import/);
    await tapControl('Remove 1 workout');

    expect(app.documents.getBody('session', ride.id)).toEqual(ride);
  });
});

describe('an interrupted import', () => {
  it('runs again after a restart without duplicates', async () => {
    const text = generateHevyCsv(8000);
    const app = await launchImport();
    await chooseFile(app, text);
    await tapControl('Import 400 workouts');
    await tapControl('Stop');
    expect(screen.getByText('Import stopped')).toBeOnTheScreen();
    expect(screen.getByText(/workouts already added/)).toBeOnTheScreen();

    await app.restartApp({ initialUrl: '/import' });
    await importFile(app, text);
    expect(getSessions(app)).toHaveLength(400);
  });

  it('continues once storage has space', async () => {
    const app = await launchImport();
    app.isStorageFull = true;
    await importFile(app, TWO_WORKOUTS);
    expect(screen.getByText('The import didn’t finish')).toBeOnTheScreen();

    app.isStorageFull = false;
    await confirmImport();
    expect(getSessions(app)).toHaveLength(2);
  });
});

describe('Undo', () => {
  it('removes only what the import added, also after a restart', async () => {
    const ownSession = buildLiftSession('back-squat', [{}]);
    const app = await launchImport({ sessions: [ownSession] });
    await importFile(app, TWO_WORKOUTS);
    await app.restartApp({ initialUrl: '/import' });
    await tapControl('Undo import of 2 workouts from Hevy');
    await tapControl('Remove 2 workouts');

    expect(getSessions(app).map(({ id }) => id)).toEqual([ownSession.id]);
    expect(app.documents.listBodies('exercise')).toEqual([]);
  });

  it('keeps a custom exercise that the user has logged since', async () => {
    const app = await launchImport();
    await importFile(app, TWO_WORKOUTS);
    const exercises = app.documents.listBodies('exercise');
    act(() => app.documents.saveBody('session', buildLiftSession(exercises[0].id, [{}])));
    await tapControl(/^Undo import/);
    await tapControl('Remove 2 workouts');

    expect(app.documents.listBodies('exercise')).toEqual(exercises);
  });

  it('lets the whole file be imported again, even a workout that was deleted', async () => {
    const app = await launchImport();
    await importFile(app, TWO_WORKOUTS);
    act(() => void deleteSession(app.documents, app.documents.getBody('session', getSessions(app)[0].id)!));
    await tapControl(/^Undo import/);
    await tapControl('Remove 1 workout');
    await importFile(app, TWO_WORKOUTS);

    expect(getSessions(app)).toHaveLength(2);
  });
});
