import { screen } from '@testing-library/react-native';
import { deleteAccountEndpoint, PROFILE_ID, pullEndpoint, pushEndpoint } from '@tracker/core';
import { buildLiftSession, TODAY } from '@tracker/core/test';
import { SIGN_IN_CODE } from '../fake-server/auth';
import { EMAIL, launchApp, type TestApp } from '../test-app';
import { advanceTime, fillField, tapControl } from '../user-actions';
import { logSets, startWorkout } from '../workout-actions';

async function signIn(email: string, code = SIGN_IN_CODE) {
  await fillField('Email', email);
  await tapControl('Send code');
  await fillField('Six-digit code', code);
}

let app: TestApp;

function listFilledStores(userId: string) {
  return [...app.storageContents].filter(([name, values]) => name.startsWith(userId) && values.size > 0);
}

async function completeOnboarding() {
  await tapControl('Female', 'radio');
  await fillField('Birth year', '1990');
  await fillField('Bodyweight', '64,5');
  await tapControl('Continue');
  await tapControl('4 days a week', 'radio');
  await tapControl('Continue');
  await tapControl('Continue');
  await tapControl('Start training');
}

describe('sign-in', () => {
  beforeEach(async () => {
    app = await launchApp({ isSignedIn: false });
  });

  it('creates the profile from the onboarding answers', async () => {
    await signIn(EMAIL);
    await completeOnboarding();
    expect(app.documents.getBody('profile', PROFILE_ID)).toMatchObject({
      sex: 'female',
      birthYear: 1990,
      bodyweightKg: 64.5,
      daysPerWeek: 4,
    });
  });

  it('starts the bodyweight history with the onboarding answer', async () => {
    await signIn(EMAIL);
    await completeOnboarding();
    expect(app.documents.listBodies('bodyweight')).toEqual([{ localDate: TODAY, kg: 64.5 }]);
  });

  it('leads a new Apple user to onboarding', async () => {
    await tapControl('Sign in with Apple');
    expect(screen.getByText('1 of 4')).toBeVisible();
  });

  it('explains a wrong code', async () => {
    await signIn(EMAIL, '000000');
    expect(screen.getByText('That code doesn’t match. Check it and try again.')).toBeVisible();
  });

  it('explains that the server is unreachable', async () => {
    await app.setOnline(false);
    await fillField('Email', EMAIL);
    await tapControl('Send code');
    expect(screen.getByText(/We couldn’t connect/)).toBeVisible();
  });

  it('offers a retry instead of onboarding when the first pull fails', async () => {
    app.server.setHandler(pullEndpoint, () => Promise.reject(new TypeError('Network request failed')));
    await signIn(EMAIL);
    await advanceTime(1000);
    expect(screen.getByText('We couldn’t fetch your training')).toBeVisible();
  });
});

describe('a token that is refused during a workout', () => {
  beforeEach(async () => {
    app = await launchApp();
    await startWorkout('Back squat');
    app.auth.revokeAllTokens();
    await logSets('Back squat', 1);
    await advanceTime(2000);
  });

  it('does not interrupt the workout', () => {
    expect(screen.getByRole('button', { name: 'Finish' })).toBeVisible();
  });

  it('forces sign-in when the workout ends', async () => {
    await tapControl('Finish');
    expect(screen.getByText('Please sign in again')).toBeVisible();
  });

  it('keeps the workout and syncs it at the next sign-in', async () => {
    await tapControl('Finish');
    await signIn(EMAIL);
    expect(app.sync.listBodies('session')).toMatchObject([{ status: 'completed' }]);
  });

  it('does not send the workout to another account', async () => {
    await tapControl('Finish');
    await signIn('sam@example.com');
    await advanceTime(2000);
    expect(app.sync.listBodies('session')).toEqual([]);
  });
});

describe('a rejected document', () => {
  it('shows as failed', async () => {
    await launchApp({
      prepareApp({ server, documents }) {
        server.setHandler(pushEndpoint, (input) => ({
          results: input.documents.map(({ id }) => ({
            id,
            status: 'rejected' as const,
            error: 'body: invalid',
          })),
        }));
        documents.saveBody('session', buildLiftSession('back-squat', [{}]));
      },
    });
    await advanceTime(2000);
    expect(screen.getByText('Sync failed')).toBeVisible();
  });
});

describe('leaving an account', () => {
  beforeEach(async () => {
    app = await launchApp({ initialUrl: '/settings', sessions: [buildLiftSession('back-squat', [{}])] });
  });

  it('revokes the token at sign-out', async () => {
    await tapControl('Sign out');
    await tapControl('Sign out');
    expect(app.auth.getTokenCount()).toBe(0);
  });

  it('wipes the device at account deletion', async () => {
    const { userId } = app.account;
    await tapControl('Delete account');
    await tapControl('Delete everything');
    await advanceTime(2000);
    expect(listFilledStores(userId)).toEqual([]);
  });

  it('wipes the device when the response to the deletion is lost', async () => {
    const { userId } = app.account;
    app.server.setHandler(deleteAccountEndpoint, () => {
      app.auth.revokeAllTokens();
      throw new TypeError('Network request failed');
    });
    await tapControl('Delete account');
    await tapControl('Delete everything');
    await app.setOnline(true);
    expect(listFilledStores(userId)).toEqual([]);
  });

  it('keeps what was saved after a failed deletion when the token is refused', async () => {
    await app.setOnline(false);
    await tapControl('Delete account');
    await tapControl('Delete everything');
    await tapControl('Keep my account');
    await tapControl('lb', 'radio');
    app.auth.revokeAllTokens();
    await app.setOnline(true);
    await signIn(EMAIL);
    expect(app.documents.getBody('profile', PROFILE_ID)?.unit).toBe('lb');
  });

  it('keeps the data when the deletion does not reach the server', async () => {
    await app.setOnline(false);
    await tapControl('Delete account');
    await tapControl('Delete everything');
    expect(app.documents.getHistory().sessions).toHaveLength(1);
  });
});
