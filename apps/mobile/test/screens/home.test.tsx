import { screen } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '@tracker/core';
import { buildBlock, buildSession, NOW } from '@tracker/core/test';
import { launchApp } from '../test-app';
import { tapControl } from '../user-actions';

describe('the week strip', () => {
  const sessions = [buildSession({ localDate: '2026-10-19' })];

  it('marks the remaining lifting days of a subscriber', async () => {
    await launchApp({ isSubscriber: true, profile: { daysPerWeek: 3 }, sessions });
    expect(screen.getByLabelText('Saturday 24, 0 sessions, workout planned')).toBeVisible();
  });

  it('plans nothing for a free user', async () => {
    await launchApp({ sessions });
    expect(screen.queryByLabelText(/workout planned/)).toBeNull();
  });
});

describe('a workout that is active on another device', () => {
  function buildActiveSession(loggedAt: number) {
    return buildSession({
      status: 'active',
      startedAt: loggedAt - 10 * MINUTE_MS,
      endedAt: null,
      blocks: [buildBlock('back-squat', [{ loggedAt }, { loggedAt: null }])],
    });
  }

  it('can be saved up to its last set once it is idle', async () => {
    const app = await launchApp({ sessions: [buildActiveSession(NOW - DAY_MS)] });
    await tapControl('Save');
    expect(app.documents.getHistory().sessions).toMatchObject([{ endedAt: NOW - DAY_MS }]);
  });

  it('is not offered while sets are being logged', async () => {
    await launchApp({ sessions: [buildActiveSession(NOW - MINUTE_MS)] });
    expect(screen.queryByText('Unfinished on another device')).toBeNull();
  });
});
