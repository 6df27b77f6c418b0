import { screen } from '@testing-library/react-native';
import { buildLiftSession } from '@tracker/core/test';
import { launchApp } from '../test-app';
import { tapControl } from '../user-actions';

it('proposes a medium day after a volume day', async () => {
  await launchApp({
    isSubscriber: true,
    sessions: [buildLiftSession('back-squat', [{}], { dayType: 'volume' })],
  });
  await tapControl('Preview');
  expect(screen.getByRole('heading', { name: 'Medium day' })).toBeVisible();
});
