import { act, screen } from '@testing-library/react-native';
import { buildLiftSession } from '@tracker/core/test';
import { Linking } from 'react-native';
import { LINK_ROUTES } from '../../src/features/shell/link-routes';
import { SIGN_IN_CODE } from '../fake-server/auth';
import { EMAIL, launchApp } from '../test-app';
import { advanceTime, fillField, tapControl } from '../user-actions';
import { launchWorkout } from '../workout-actions';

/** The scheme that expo-router's testing library gives the app. */
const URL_PREFIX = 'yourscheme://';

async function signIn() {
  await fillField('Email', EMAIL);
  await tapControl('Send code');
  await fillField('Six-digit code', SIGN_IN_CODE);
}

/** Restarts an onboarded app without its credentials. */
async function launchSignedOut(initialUrl: string) {
  const app = await launchApp();
  await app.fakes.secureStore.deleteSecret('credentials');
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(URL_PREFIX + initialUrl);
  await app.restartApp({ initialUrl });
  return app;
}

describe('from a cold start', () => {
  it.each([LINK_ROUTES.score, LINK_ROUTES.history, LINK_ROUTES.plan, LINK_ROUTES.paywall])(
    'a notification opens %s',
    async (route) => {
      await launchApp({
        isSubscriber: true,
        prepareApp: (app) => app.fakes.notifications.tapNotification(route),
      });
      expect(screen).toHavePathnameWithParams(route);
      expect(screen.queryByText('That link doesn’t lead anywhere')).toBeNull();
    },
  );

  it('the readiness link opens its sheet', async () => {
    await launchApp({ initialUrl: LINK_ROUTES.readiness });
    expect(screen.getByText('No readiness yet today')).toBeVisible();
  });

  it('closing a linked sheet leaves Home', async () => {
    await launchApp({ initialUrl: LINK_ROUTES.readiness });
    await tapControl('Close');
    expect(screen.queryByText('No readiness yet today')).toBeNull();
  });

  it('the start link can start a workout', async () => {
    await launchApp({ initialUrl: LINK_ROUTES.start });
    await tapControl('Start empty workout');
    expect(screen).toHavePathname('/workout');
  });

  it('the start link returns to the active session', async () => {
    await launchWorkout({}, { initialUrl: LINK_ROUTES.start });
    expect(screen).toHavePathname('/workout');
  });

  it('the link of a workout that has ended opens Home', async () => {
    await launchApp({ initialUrl: LINK_ROUTES.workout });
    expect(screen).toHavePathname('/');
  });

  it('an unknown link explains itself', async () => {
    await launchApp({ initialUrl: '/no/such/screen' });
    expect(screen.getByText('That link doesn’t lead anywhere')).toBeVisible();
  });

  it('the link of a deleted session explains itself', async () => {
    const session = buildLiftSession('back-squat', [{}]);
    await launchApp({
      sessions: [session],
      initialUrl: `/session/${session.id}`,
      prepareApp: (app) => app.documents.deleteDocuments('session', [session]),
    });
    expect(screen.getByText('This session isn’t here')).toBeVisible();
  });
});

describe('while the exercise picker covers the workout', () => {
  it('the rest notification returns to that workout screen', async () => {
    const app = await launchWorkout({ blocks: [] });
    await tapControl('Add exercises');
    act(() => app.fakes.notifications.tapNotification(LINK_ROUTES.workout));
    await advanceTime();
    expect(screen).toHavePathname(LINK_ROUTES.workout);
    await tapControl('Minimize workout');
    expect(screen).toHavePathname('/');
  });
});

describe('when signed out', () => {
  it.each(['Go to sign-in', 'Back'])('“%s” leads from an unknown link to sign-in', async (label) => {
    await launchApp({ isSignedIn: false, initialUrl: '/no/such/screen' });
    await tapControl(label);
    expect(screen).toHavePathname('/sign-in');
  });

  it('an unknown link does not return after sign-in', async () => {
    await launchSignedOut('/no/such/screen');
    await tapControl('Go to sign-in');
    await signIn();
    expect(screen).toHavePathname('/');
  });

  it('the link that launched the app continues after sign-in', async () => {
    await launchSignedOut(LINK_ROUTES.score);
    await signIn();
    expect(screen).toHavePathnameWithParams(LINK_ROUTES.score);
  });

  it('a link to a screen above the tabs continues after sign-in', async () => {
    await launchSignedOut(LINK_ROUTES.paywall);
    await signIn();
    expect(screen).toHavePathname(LINK_ROUTES.paywall);
  });

  it('a link that arrives on the sign-in screen continues after sign-in', async () => {
    await launchSignedOut('/');
    const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;
    act(() => handleUrl({ url: URL_PREFIX + LINK_ROUTES.readiness }));
    await advanceTime();
    await signIn();
    expect(screen.getByText('No readiness yet today')).toBeVisible();
  });
});
