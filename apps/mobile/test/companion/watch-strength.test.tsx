import { convertToKg, createRoutine, getAllSets, isLogged, sessionSchema } from '@tracker/core';
import { buildBlock, buildLiftSession, NOW } from '@tracker/core/test';
import { advanceTime } from '../user-actions';
import { buildPendingBlock } from '../workout-actions';
import { launchInBackground, type BackgroundApp } from './background-app';
import { connectWatch, type TestWatch } from './test-watch';

let app: BackgroundApp;
let watch: TestWatch;

async function launchWithWatch(options?: Parameters<typeof launchInBackground>[0]) {
  app = await launchInBackground(options);
  watch = await connectWatch(app.fakes.watchLink);
}

/** By default three sets of 100 kg × 5, with 150 s of rest. */
async function startOnPhone(blocks = [buildPendingBlock('back-squat', [{}, {}, {}])]) {
  app.workout.startSession({ blocks });
  await advanceTime();
}

function listLoggedSets() {
  return getAllSets(app.activeState.session!).filter(isLogged);
}

describe('a whole strength session', () => {
  it('is saved once from duplicated, delayed and reordered commands', async () => {
    await launchWithWatch({ sessions: [buildLiftSession('back-squat', [{}, {}, {}])] });
    await watch.startOption('Repeat last');
    await watch.logSet(0, { weight: 102.5 });
    await watch.sendCommand('addSet');

    watch.leaveRange();
    for (const [index, reps] of [5, 4, 3].entries()) {
      await advanceTime(180_000);
      await watch.logSet(index, { reps });
    }
    const finishedAt = Date.now();
    await watch.sendCommand('finish');
    await advanceTime(600_000);
    await app.startProcess();
    await watch.redeliverMessages();

    const [, session, ...extraSessions] = app.listSessions();
    expect(getAllSets(session!).map(({ kg, reps }) => `${kg} × ${reps}`)).toEqual([
      '102.5 × 5',
      '102.5 × 5',
      '102.5 × 4',
      '102.5 × 3',
    ]);
    expect(sessionSchema.parse(session).endedAt).toBe(finishedAt);
    expect(extraSessions).toEqual([]);
    expect(app.activeState.session).toBeNull();
    expect(watch.outbox).toEqual([]);
  });
});

describe('starting from the watch', () => {
  beforeEach(() => launchWithWatch());

  it('starts a routine', async () => {
    const fields = { id: crypto.randomUUID(), name: 'Legs', setsUpdatedAt: NOW };
    app.account.store.documents.saveBody(
      'routine',
      createRoutine(fields, [buildBlock('back-squat', [{ kg: 90 }])]),
    );
    await advanceTime();
    await watch.startOption('Legs');
    expect(watch.upcomingSets).toMatchObject([{ exerciseName: 'Back squat', weight: 90, reps: 5 }]);
    expect(app.activeState.session!.routineId).toBe(fields.id);
  });

  it('offers the empty bar for a lift without history', async () => {
    await watch.startOption('Empty workout');
    const option = watch.snapshot.strength!.exercises.find(({ title }) => title === 'Back squat');
    await watch.sendCommand('addExercise', { optionId: option!.id });
    expect(watch.upcomingSets).toMatchObject([{ weight: 20, weightStep: 2.5, reps: 8 }]);
  });

  it('discards a workout that ends without a set', async () => {
    await watch.startOption('Empty workout');
    await watch.sendCommand('finish');
    expect(app.activeState.session).toBeNull();
    expect(app.listSessions()).toEqual([]);
  });

  it('ignores a start that arrives a minute late', async () => {
    watch.leaveRange();
    await watch.startOption('Empty workout');
    await advanceTime(60_000);
    await watch.redeliverMessages();
    expect(app.activeState.session).toBeNull();
  });
});

describe('the strength snapshot', () => {
  beforeEach(() => launchWithWatch());

  it('has the plates of each set', async () => {
    await startOnPhone([buildPendingBlock('back-squat', [{ kg: 102.5 }])]);
    expect(watch.upcomingSets[0]!.plates.map(({ label }) => label)).toEqual(['25', '15', '1.25']);
  });

  it('rests only after the last exercise of a superset', async () => {
    await startOnPhone(
      ['back-squat', 'bench-press'].map((id) => buildPendingBlock(id, [{}, {}], { supersetGroup: 'A' })),
    );
    expect(watch.upcomingSets.map(({ restSec }) => restSec)).toEqual([0, 150, 0, 150]);
  });

  it('fits one message for a session of 1,000 heavy sets', async () => {
    await startOnPhone([buildPendingBlock('back-squat', Array(1000).fill({ kg: 297.5 }))]);
    expect(JSON.stringify(watch.snapshot).length).toBeLessThan(50_000);
  });
});

describe('commands during a workout', () => {
  beforeEach(async () => {
    await launchWithWatch();
    await startOnPhone();
  });

  it('extends the rest once when the command returns after a restart', async () => {
    await watch.logSet();
    await watch.sendCommand('extendRest');
    await app.startProcess();
    await watch.redeliverMessages();
    expect(watch.snapshot.strength!.rest!.durationSec).toBe(165);
  });

  it('skips the rest', async () => {
    await watch.logSet();
    await watch.sendCommand('skipRest');
    expect(app.activeState.restTimer).toBeNull();
  });

  it('counts the rest from when a delayed set was logged', async () => {
    watch.leaveRange();
    const loggedAt = Date.now();
    await watch.logSet();
    await advanceTime(60_000);
    await watch.redeliverMessages();
    expect(app.activeState.restTimer!.endsAt).toBe(loggedAt + 150_000);
  });

  it.each(['skipRest', 'extendRest', 'finish'])(
    'ignores a late %s after a newer set on the phone',
    async (type) => {
      watch.leaveRange();
      await watch.logSet();
      await watch.sendCommand(type);
      await advanceTime(60_000);
      app.workout.logSet(watch.upcomingSets[1]!.id);
      const { restTimer } = app.activeState;
      await watch.redeliverMessages();
      expect(app.activeState.restTimer).toEqual(restTimer);
    },
  );

  it('keeps the phone’s values for a set that was logged on both', async () => {
    watch.leaveRange();
    await watch.logSet(0, { reps: 3 });
    app.workout.logSet(watch.upcomingSets[0]!.id, { reps: 6 });
    await watch.redeliverMessages();
    expect(listLoggedSets()).toMatchObject([{ reps: 6 }]);
  });

  it('adds sets that arrive after Finish on the phone', async () => {
    await watch.logSet();
    watch.leaveRange();
    await watch.logSet(0, { reps: 4 });
    await watch.logSet(1, { reps: 3 });
    app.workout.finishSession();
    await app.startProcess();
    await watch.redeliverMessages();
    expect(getAllSets(app.listSessions()[0]!).map(({ reps }) => reps)).toEqual([5, 4, 3]);
  });

  it('does not finish a later workout', async () => {
    watch.leaveRange();
    await watch.sendCommand('finish');
    app.workout.discardSession();
    await startOnPhone();
    await watch.redeliverMessages();
    expect(app.activeState.session).not.toBeNull();
  });

  it('applies the commands behind an invalid one', async () => {
    watch.leaveRange();
    await watch.logSet(0, { reps: -1 });
    await watch.logSet(1, { reps: 4 });
    await watch.redeliverMessages();
    expect(listLoggedSets()).toMatchObject([{ reps: 4 }]);
  });

  it('logs a set on the retry after a failed write', async () => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
    app.device.isStorageFull = true;
    await watch.logSet();
    app.device.isStorageFull = false;
    warnSpy.mockRestore();
    await watch.redeliverMessages();
    expect(listLoggedSets()).toHaveLength(1);
  });
});

describe('pounds', () => {
  beforeEach(async () => {
    await launchWithWatch({ profile: { unit: 'lb' } });
    await startOnPhone();
  });

  it('converts a changed weight', async () => {
    await watch.logSet(0, { weight: 225 });
    expect(listLoggedSets()[0]!.kg).toBe(convertToKg(225, 'lb'));
  });

  it('keeps 100 kg exact when the displayed weight is unchanged', async () => {
    await watch.logSet();
    expect(listLoggedSets()[0]!.kg).toBe(100);
  });
});
