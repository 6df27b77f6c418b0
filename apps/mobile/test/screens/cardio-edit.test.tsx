import { buildCardioSession } from '@tracker/core/test/cardio-builders';
import { screen } from '@testing-library/react-native';
import { launchApp } from '../test-app';
import { fillField, tapControl } from '../user-actions';

it('adds a session by hand on the given date', async () => {
  const app = await launchApp({ initialUrl: '/cardio/new?date=2026-10-18' });
  await tapControl('Ride', 'radio');
  await fillField('Minutes', '90');
  await fillField('Distance', '42,5');
  await tapControl('Add session');

  expect(screen.getByText('Session complete')).toBeOnTheScreen();
  expect(app.documents.getHistory().sessions).toMatchObject([
    { title: 'Outdoor ride', localDate: '2026-10-18', cardio: [{ distanceM: 42_500, durationSec: 5400 }] },
  ]);
});

it('asks for a time before it adds a session', async () => {
  const app = await launchApp({ initialUrl: '/cardio/new?date=yesterday' });
  await tapControl('Add session');

  expect(screen.getByText('Enter how long it took.')).toBeOnTheScreen();
  expect(app.documents.getHistory().sessions).toEqual([]);
});

it('recomputes the best effort of a corrected session and marks it as edited', async () => {
  const session = buildCardioSession({ durationSec: 1500 });
  const app = await launchApp({ sessions: [session], initialUrl: `/session/${session.id}` });
  await tapControl('Edit');
  await fillField('Minutes', '27');
  await tapControl('Save changes');

  expect(app.documents.getBody('session', session.id)).toMatchObject({
    editedAt: expect.any(Number),
    cardio: [{ bestEfforts: [{ distanceM: 5000, durationSec: 1620 }] }],
  });
});
