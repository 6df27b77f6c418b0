import { act, screen } from '@testing-library/react-native';
import { createReadinessEntry } from '@tracker/core';
import { buildLiftSession, TODAY } from '@tracker/core/test';
import { launchApp, type TestApp } from '../test-app';
import { advanceTime } from '../user-actions';
import { launchWorkout } from '../workout-actions';

async function getTimeline(app: TestApp) {
  await advanceTime(1000);
  await advanceTime(1000);
  return app.fakes.widgets.getTimeline();
}

async function getTodayContent(app: TestApp) {
  return (await getTimeline(app))[0]!.content!;
}

function saveSleep(app: TestApp, sleepHours: number) {
  act(() =>
    app.documents.saveBody('readiness', createReadinessEntry({ date: TODAY, source: 'manual', sleepHours })),
  );
}

it('shows the score of Home', async () => {
  const app = await launchApp({ sessions: [buildLiftSession('back-squat', [{}])] });
  const { total } = (await getTodayContent(app)).score;
  expect(Number(total)).toBeGreaterThan(0);
  expect(screen.getByText(total, { includeHiddenElements: true })).toBeOnTheScreen();
});

it('marks Tuesday’s session in the week', async () => {
  const app = await launchApp({
    sessions: [buildLiftSession('back-squat', [{}], { localDate: '2026-10-20' })],
  });
  const { week } = await getTodayContent(app);
  expect(week.days.filter(({ activity }) => activity)).toMatchObject([
    { dayOfMonth: '20', activity: 'strength' },
  ]);
});

it('updates when readiness changes', async () => {
  const app = await launchApp();
  await getTimeline(app);
  saveSleep(app, 6);
  expect((await getTodayContent(app)).readiness.score).toBe(75);
});

it('drops today’s readiness at local midnight', async () => {
  const app = await launchApp({
    services: { clock: { getNow: () => Date.now(), getUtcOffsetMin: () => 120 } },
  });
  saveSleep(app, 6);
  const [, tomorrow] = await getTimeline(app);
  expect(tomorrow).toMatchObject({
    startsAt: Date.parse('2026-10-23T00:00+02:00'),
    content: { readiness: { score: undefined } },
  });
});

it('lists the lifts of a subscriber’s plan', async () => {
  const { plan } = await getTodayContent(await launchApp({ isSubscriber: true }));
  expect(plan).toMatchObject({ title: 'Volume day', route: '/plan' });
  expect(plan.lifts).toHaveLength(4);
});

it('offers a free account the Start sheet', async () => {
  const { plan } = await getTodayContent(await launchApp());
  expect(plan).toMatchObject({ route: '/sheet/start', lifts: [] });
});

it('offers to resume the active session', async () => {
  const { plan } = await getTodayContent(await launchWorkout({ title: 'Legs' }));
  expect(plan).toMatchObject({ title: 'Legs', actionLabel: 'Resume' });
});
