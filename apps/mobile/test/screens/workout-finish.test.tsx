import { screen } from '@testing-library/react-native';
import { getActiveMinutes } from '@tracker/core';
import { buildBlock, NOW } from '@tracker/core/test';
import type { TestApp } from '../test-app';
import { tapControl } from '../user-actions';
import { addCardioEntry, launchWorkout } from '../workout-actions';

let app: TestApp;

describe('Finish on the morning after a workout from 18:00 to 19:05', () => {
  beforeEach(async () => {
    app = await launchWorkout({
      startedAt: Date.parse('2026-10-21T18:00Z'),
      blocks: [buildBlock('back-squat', [{ loggedAt: Date.parse('2026-10-21T19:05Z') }])],
    });
    await tapControl('Finish');
  });

  it('offers 19:05, which gives 65 active minutes', async () => {
    await tapControl('End at 19:05');
    expect(getActiveMinutes(app.documents.getHistory().sessions)).toBe(65);
  });

  it('can end the workout now', async () => {
    await tapControl('End now');
    expect(app.documents.getHistory().sessions[0].endedAt).toBeGreaterThanOrEqual(NOW);
  });
});

describe('a workout with only a cardio entry', () => {
  beforeEach(async () => {
    app = await launchWorkout({});
    await addCardioEntry('12', '2');
  });

  it('can be finished', async () => {
    await tapControl('Finish');
    expect(app.documents.getHistory().sessions[0].cardio).toMatchObject([
      { durationSec: 720, distanceM: 2000 },
    ]);
  });

  it('names the entry before discarding it', async () => {
    await tapControl('Discard workout');
    expect(screen.getByText(/1 cardio entry will be deleted/)).toBeVisible();
  });
});
