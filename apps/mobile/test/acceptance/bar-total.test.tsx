import { launchApp } from '../test-app';
import { fillField, tapControl } from '../user-actions';
import { openSet, startWorkout } from '../workout-actions';

it('saves 80 kg × 5 from the bar, a 20 and a 10', async () => {
  const app = await launchApp();
  await startWorkout('Back squat');
  await openSet('Back squat set 1');

  await tapControl('20 kg bar', 'radio');
  await tapControl('Add 20 kg plate');
  await tapControl('Add 10 kg plate');
  await fillField('Reps', '5');
  await tapControl('Log set');

  expect(app.activeSession?.blocks[0]?.sets).toMatchObject([
    { kg: 80, reps: 5, loggedAt: expect.any(Number) },
  ]);
});
