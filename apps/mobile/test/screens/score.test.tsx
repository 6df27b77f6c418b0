import { act, screen } from '@testing-library/react-native';
import { createReadinessEntry } from '@tracker/core';
import { buildLiftSession, TODAY } from '@tracker/core/test';
import { launchApp } from '../test-app';
import { tapControl } from '../user-actions';

const SCORE_URL = '/progress?view=score';

/** One hour and an e1RM of 120 kg: activity 40, strength 25, total 143. */
const SQUAT_SESSION = buildLiftSession('back-squat', [{ kg: 100, reps: 6 }]);
/** Raises the total to 285. */
const DEADLIFT_SESSION = buildLiftSession('deadlift', [{ kg: 100, reps: 6 }], { localDate: TODAY });
const sessions = [SQUAT_SESSION, DEADLIFT_SESSION];

describe('the score on Home', () => {
  it('shows the total, its change and its basis', async () => {
    await launchApp({ sessions });
    expect(screen.getByLabelText('Score 285 of 1000')).toHaveTextContent('285');
    expect(screen.getByLabelText('Up 142')).toBeVisible();
    expect(screen.getByText('Activity rose from 40 to 80 today.')).toBeVisible();
    expect(screen.getByText('Based on 2 of 5')).toBeVisible();
  });

  it('follows a deleted session while offline', async () => {
    const app = await launchApp({ sessions });
    await app.setOnline(false);
    act(() => app.documents.deleteDocuments('session', [DEADLIFT_SESSION]));
    expect(screen.getByLabelText('Score 143 of 1000')).toBeVisible();
  });
});

describe('the score of a session', () => {
  it('gives a reason per driver on the Summary', async () => {
    await launchApp({ sessions, initialUrl: `/summary/${DEADLIFT_SESSION.id}` });
    expect(screen.getByText('120 active minutes in 7 days, goal 150')).toBeVisible();
    expect(screen.getByText('Deadlift went up: top lifts now 3.00 × bodyweight')).toBeVisible();
  });

  it('is the score of its own day on the Detail', async () => {
    await launchApp({ sessions, initialUrl: `/session/${SQUAT_SESSION.id}` });
    expect(screen.getByLabelText('Score 143 of 1000')).toBeVisible();
  });
});

describe('the Score screen', () => {
  it('explains how to get a first score', async () => {
    await launchApp({ initialUrl: SCORE_URL });
    expect(screen.getByText(/^Finish a session to get a score/)).toBeVisible();
  });

  it('names a missing lift', async () => {
    await launchApp({ sessions, initialUrl: SCORE_URL });
    expect(screen.getByLabelText('Strength, 50 of 100, 125 points. No press yet')).toBeVisible();
  });

  it('explains how to earn a missing component', async () => {
    await launchApp({ sessions, initialUrl: SCORE_URL });
    await tapControl(/^Aerobic, no value yet/);
    expect(screen.getByText(/^Run for at least 10 minutes/)).toBeVisible();
  });

  it('extends the trend over imported history', async () => {
    const imported = buildLiftSession('back-squat', [{ kg: 80, reps: 6 }], {
      localDate: '2025-10-23',
      source: 'import',
    });
    await launchApp({ sessions: [imported, ...sessions], initialUrl: SCORE_URL });
    await tapControl('Trend period, 12 weeks');
    await tapControl('All time');
    expect(screen.getByLabelText('Score trend from 130 on 23 October 2025 to 285 today')).toBeVisible();
  });
});

describe('Records', () => {
  it('shows physiology bests', async () => {
    const entry = createReadinessEntry({ date: TODAY, source: 'oura', restingHr: 47 });
    await launchApp({
      sessions,
      initialUrl: '/progress?view=records',
      prepareApp: ({ documents }) => documents.saveBody('readiness', entry),
    });
    expect(screen.getByText('Lowest resting heart rate')).toBeVisible();
    expect(screen.getByText('47')).toBeVisible();
  });
});
