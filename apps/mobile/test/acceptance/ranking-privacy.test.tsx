import { screen } from '@testing-library/react-native';
import { buildLiftSession } from '@tracker/core/test';
import { launchApp, type TestApp } from '../test-app';
import { advanceTime, tapControl } from '../user-actions';

describe('an opted-in user', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await launchApp({
      sessions: [buildLiftSession('back-squat', [{}])],
      prepareApp: ({ documents }) => documents.saveBody('rankingConsent', { isOptedIn: true }),
    });
    await tapControl(/Fitness score/);
    await advanceTime(2000);
  });

  it('sees the percentile', () => {
    expect(screen.getByText('76th')).toBeVisible();
  });

  it('no longer sees the percentile after turning privacy on', async () => {
    await tapControl('Keep my score private', 'switch');
    expect(screen.getByText('Your ranking is hidden')).toBeVisible();
    expect(screen.queryByText('76th')).toBeNull();
  });

  it('is opted out on the server after turning privacy on', async () => {
    await tapControl('Keep my score private', 'switch');
    expect(app.sync.listBodies('rankingConsent')).toEqual([{ isOptedIn: false }]);
  });

  it('is told that an offline opt-out has not reached the server', async () => {
    await app.setOnline(false);
    await tapControl('Keep my score private', 'switch');
    expect(screen.getByText('You leave the comparison when you’re back online.')).toBeVisible();
  });
});
