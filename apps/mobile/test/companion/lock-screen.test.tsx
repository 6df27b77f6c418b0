import { getAllSets } from '@tracker/core';
import { advanceTime } from '../user-actions';
import { buildPendingBlock } from '../workout-actions';
import { launchInBackground, type BackgroundApp } from './background-app';

let app: BackgroundApp;

beforeEach(async () => {
  app = await launchInBackground();
});

async function getContent() {
  await advanceTime();
  return app.fakes.liveActivities.getContent();
}

describe('during a rest of 150 s', () => {
  beforeEach(() => {
    app.workout.startSession({ blocks: [buildPendingBlock('back-squat', [{}, { kg: 102.5, reps: 6 }])] });
    app.workout.logSet(getAllSets(app.activeState.session!)[0]!.id);
  });

  it('shows the next set, its plates and the end of the rest', async () => {
    expect(await getContent()).toMatchObject({
      title: 'Back squat',
      nextSet: '102.5 kg × 6',
      position: 'Set 2 of 2',
      plates: 'Each side 25 + 15 + 1.25',
      rest: { endTime: '9:02:30' },
    });
  });

  it('shows no plates for a weight that they cannot make', async () => {
    app.workout.updateSet(getAllSets(app.activeState.session!)[1]!.id, { kg: 101 });
    expect(await getContent()).toMatchObject({ nextSet: '101 kg × 6', plates: '' });
  });

  it('adds 15 s after a restart', async () => {
    await app.startProcess();
    app.fakes.liveActivities.pressButton('extendRest');
    expect(await getContent()).toMatchObject({ rest: { endTime: '9:02:45' } });
  });

  it('skips the rest', async () => {
    app.fakes.liveActivities.pressButton('skipRest');
    expect(await getContent()).toMatchObject({ rest: undefined });
  });

  it('ends with the session', async () => {
    await advanceTime();
    app.workout.finishSession();
    expect(await getContent()).toBeNull();
  });

  it('ends an activity that an earlier process left behind', async () => {
    const staleContent = await getContent();
    app.workout.finishSession();
    await advanceTime();
    await app.fakes.liveActivities.showActivity(staleContent!);
    await app.startProcess();
    expect(await getContent()).toBeNull();
  });
});

describe('during a run', () => {
  beforeEach(async () => {
    app.fakes.locationTracker.controls.setState({ permission: 'precise', speedMps: 4 });
    app.recorder.startRecording({ sport: 'run', indoor: false, poolLengthM: null });
    await advanceTime(380_000);
  });

  it('shows the progress through the current kilometre', async () => {
    expect(await getContent()).toMatchObject({
      title: 'Outdoor run',
      split: { startLabel: '1 km', endLabel: '2 km', fraction: expect.closeTo(0.5, 1) },
    });
  });

  it('shows a pause at once', async () => {
    app.recorder.pauseRecording();
    expect(await getContent()).toMatchObject({ timerStartedAt: undefined, duration: '6:20' });
  });

  it('updates at most every five seconds', async () => {
    const showSpy = jest.spyOn(app.fakes.liveActivities, 'showActivity');
    await advanceTime(60_000);
    expect(showSpy.mock.calls.length).toBeLessThanOrEqual(12);
  });
});
