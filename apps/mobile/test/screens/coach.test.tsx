import { screen } from '@testing-library/react-native';
import { coachThreadEndpoint, createReadinessEntry, DAY_MS } from '@tracker/core';
import { buildLiftSession, TODAY } from '@tracker/core/test';
import { launchApp } from '../test-app';
import { advanceTime, fillField, tapControl } from '../user-actions';

const OFFLINE_TITLE = 'Coach is offline — try again';

function openCoach(options: Parameters<typeof launchApp>[0] = {}) {
  return launchApp({ isSubscriber: true, initialUrl: '/coach', ...options });
}

async function sendMessage(text: string) {
  await fillField('Message your coach', text);
  await tapControl('Send');
  await advanceTime(500);
}

describe('conversation', () => {
  it('changes the next plan for a sore knee and 30 minutes', async () => {
    await launchApp({ isSubscriber: true });
    expect(screen.getByText('Back squat')).toBeVisible();
    await tapControl('Coach', 'tab');
    await sendMessage('my left knee hurts and I only have 30 minutes');
    await tapControl('Preview workout');
    expect(screen).toHavePathname('/plan');
    expect(screen.getByText('Easy on your knee')).toBeVisible();
    expect(screen.getByText('Fits 30 minutes')).toBeVisible();
    expect(screen.queryByText('Back squat')).toBeNull();
  });

  it('answers a suggestion with the user’s numbers', async () => {
    await openCoach({ sessions: [buildLiftSession('bench-press', [{ kg: 85, reps: 5 }])] });
    await tapControl('What’s my bench record?');
    expect(screen.getByText(/85 kg × 5.*99\.2 kg/)).toBeVisible();
  });

  it('keeps a message that is too long in the composer', async () => {
    await openCoach();
    await sendMessage('a'.repeat(2001));
    expect(screen.getByText('A message can have 2,000 characters. This one has 2,001.')).toBeVisible();
    expect(screen.getByLabelText('Message your coach')).toHaveDisplayValue('a'.repeat(2001));
  });

  it('shows a skeleton until the thread loads', async () => {
    await openCoach({
      prepareApp: (app) => app.server.setHandler(coachThreadEndpoint, () => new Promise(() => undefined)),
    });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers the normal session after three back-offs', async () => {
    await openCoach({
      sessions: [1, 2, 3].map(() =>
        buildLiftSession('back-squat', [{ kg: 80, reps: 9 }], { dayType: 'volume', isBackoff: true }),
      ),
      prepareApp: (app) =>
        app.documents.saveBody(
          'readiness',
          createReadinessEntry({ date: TODAY, source: 'manual', sleepHours: 2 }),
        ),
    });
    expect(screen.getByRole('button', { name: 'Train the normal session' })).toBeVisible();
  });

  it('sends a free user to the Paywall', async () => {
    await openCoach({ isSubscriber: false });
    await tapControl('Try Coach free for 7 days');
    expect(screen).toHavePathname('/paywall');
  });
});

describe('memory', () => {
  it('restores the plan when a memory chip is deleted', async () => {
    await openCoach();
    await sendMessage('my knee hurts');
    await tapControl('Forget: Protect your knee');
    expect(screen.getByText('Back squat')).toBeVisible();
  });

  it('applies only the lasting fact on the next day, also offline', async () => {
    const app = await openCoach();
    await sendMessage('my left knee hurts and I only have 30 minutes');
    await app.setOnline(false);
    await app.restartApp({ downtimeMs: DAY_MS });
    expect(screen.getByText('Easy on your knee')).toBeVisible();
    expect(screen.queryByText('Fits 30 minutes')).toBeNull();
  });

  it('lets a lapsed user delete a memory', async () => {
    const app = await openCoach();
    await sendMessage('no lunges');
    await app.restartApp({ downtimeMs: 8 * DAY_MS, initialUrl: '/coach' });
    expect(screen.queryByLabelText('Message your coach')).toBeNull();
    await tapControl('Remembers 1 thing');
    await tapControl('Forget: No lunges');
    expect(screen.getByText('Nothing remembered')).toBeVisible();
  });

  it('says when a deletion fails', async () => {
    const app = await openCoach();
    await sendMessage('no lunges');
    await app.setOnline(false);
    await tapControl('Forget: No lunges');
    expect(screen.getByText(/That wasn’t deleted/)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function sendOffline(text: string) {
    const app = await openCoach();
    await app.setOnline(false);
    await sendMessage(text);
    return app;
  }

  it('offers the plan beside the error', async () => {
    await sendOffline('What’s on today?');
    expect(screen.getByText(OFFLINE_TITLE)).toBeVisible();
    expect(screen.getByText('Back squat')).toBeVisible();
  });

  it('sends a message kept across a restart on Retry', async () => {
    const app = await sendOffline('no lunges');
    await app.restartApp({ initialUrl: '/coach' });
    await app.setOnline(true);
    await tapControl('Retry');
    expect(screen.getByText('Remembered: No lunges')).toBeVisible();
    expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
  });

  it('deletes an unsent message', async () => {
    await sendOffline('no lunges');
    await tapControl('Delete unsent message');
    expect(screen.queryByText('no lunges')).toBeNull();
  });

  it('shows the medical warning instead of a plan', async () => {
    await sendOffline('I have chest pain');
    expect(screen.getByText('Get medical help')).toBeVisible();
    expect(screen.queryByText('You can still train')).toBeNull();
  });
});
