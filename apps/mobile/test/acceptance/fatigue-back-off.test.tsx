import { screen } from '@testing-library/react-native';
import { createReadinessEntry, DAY_MS } from '@tracker/core';
import { buildLiftSession, TODAY } from '@tracker/core/test';
import { launchApp } from '../test-app';
import { tapControl } from '../user-actions';

/** The squat's e1RM is 133.3 kg, a medium day is next, and 2.8 hours of sleep give a readiness of 35. */
function launchTiredSubscriber() {
  return launchApp({
    isSubscriber: true,
    sessions: [buildLiftSession('back-squat', [{ kg: 125, reps: 2 }], { dayType: 'volume' })],
    prepareApp: (app) =>
      app.documents.saveBody(
        'readiness',
        createReadinessEntry({ date: TODAY, source: 'manual', sleepHours: 2.8 }),
      ),
  });
}

it('lowers the loads 10% and removes a set at readiness 35', async () => {
  await launchTiredSubscriber();
  await tapControl('Preview');
  expect(screen.getByRole('heading', { name: 'Medium day, eased' })).toBeVisible();
  expect(screen.getByRole('button', { name: /Back squat/ })).toHaveTextContent(/3 × 6.*90kgusually 102\.5/);
});

it('stays on the medium day after the eased session', async () => {
  const app = await launchTiredSubscriber();
  await tapControl('Start workout');
  await tapControl('Log Back squat set 1', 'checkbox');
  await tapControl('Finish');
  await tapControl('Finish workout');
  await app.restartApp({ downtimeMs: DAY_MS });
  expect(screen.getByRole('heading', { name: 'Medium day' })).toBeVisible();
  expect(screen.getByText('102.5')).toBeVisible();
});
