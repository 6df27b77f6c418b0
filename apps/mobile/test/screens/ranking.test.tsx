import { screen } from '@testing-library/react-native';
import { buildLiftSession } from '@tracker/core/test';
import { launchApp } from '../test-app';
import { advanceTime, tapControl } from '../user-actions';

const SCORE_URL = '/progress?view=score';

function launchScoreView() {
  return launchApp({ sessions: [buildLiftSession('back-squat', [{}])], initialUrl: SCORE_URL });
}

async function togglePrivacy() {
  await tapControl('Keep my score private', 'switch');
  await advanceTime(2000);
}

describe('the ranking card', () => {
  it('is private by default', async () => {
    await launchScoreView();
    expect(screen.getByRole('switch', { name: 'Keep my score private' })).toBeChecked();
  });

  it('names the cohort after an opt-in', async () => {
    await launchScoreView();
    await togglePrivacy();
    expect(screen.getByText('Men 30–39 · 80–89 kg')).toBeVisible();
  });

  it.each([
    ['smallCohort', 'Not enough lifters yet'],
    ['needsStrength', 'Lift to get ranked'],
    ['inactive', 'Train to get ranked again'],
  ] as const)('explains status %s', async (status, title) => {
    const app = await launchScoreView();
    app.ranking.result = { status };
    await togglePrivacy();
    expect(screen.getByText(title)).toBeVisible();
  });

  it('loads on Retry after an outage', async () => {
    const app = await launchScoreView();
    await app.setOnline(false);
    await togglePrivacy();
    app.server.isReachable = true;
    await tapControl('Retry ranking');
    await advanceTime(2000);
    expect(screen.getByText('76th')).toBeVisible();
  });

  it('keeps the last percentile through an offline restart', async () => {
    const app = await launchScoreView();
    await togglePrivacy();
    await app.setOnline(false);
    await app.restartApp({ initialUrl: SCORE_URL });
    await advanceTime(2000);
    expect(screen.getByText('76th')).toBeVisible();
    expect(screen.getByText('As of your last sync')).toBeVisible();
  });
});

describe('the privacy row in Settings', () => {
  it('opts in', async () => {
    const app = await launchApp({ initialUrl: '/settings' });
    await togglePrivacy();
    expect(app.sync.listBodies('rankingConsent')).toEqual([{ isOptedIn: true }]);
  });
});
