import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { createCardioEntry } from '@tracker/core';
import { buildLiftSession, buildSession } from '@tracker/core/test';
import { router } from 'expo-router';
import { launchApp } from '../test-app';
import { tapControl } from '../user-actions';

const sessions = [
  buildLiftSession('back-squat', [{ kg: 100 }], { title: 'September legs', localDate: '2026-09-15' }),
  buildLiftSession('back-squat', [{ kg: 110 }], { title: 'October legs', localDate: '2026-10-19' }),
  buildSession({
    kind: 'cardio',
    title: 'Outdoor run',
    localDate: '2026-10-20',
    cardio: [
      createCardioEntry({
        id: randomUUID(),
        sport: 'run',
        indoor: false,
        distanceM: 5420,
        durationSec: 1678,
      }),
    ],
  }),
];

afterEach(() => jest.restoreAllMocks());

describe('History with sessions', () => {
  beforeEach(() => launchApp({ sessions, initialUrl: '/history' }));

  it('shows the totals of a week', () => {
    expect(screen.getByText('2 sessions · 1 h 28 min')).toBeVisible();
  });

  it('shows the time, pace and distance of a run', () => {
    expect(screen.getByRole('button', { name: /Outdoor run/ })).toHaveTextContent(/27:58 · 5:10 \/km5\.42km/);
  });

  it('counts the records of a session, and none for a first entry', () => {
    expect(screen.getByLabelText(/all-time record/)).toHaveTextContent('2');
  });

  it('filters by type', async () => {
    await tapControl('Run', 'radio');
    expect(screen.getByText('Outdoor run')).toBeVisible();
    expect(screen.queryByText('October legs')).toBeNull();
  });

  it('offers all sessions when a filter matches none', async () => {
    await tapControl('Swim', 'radio');
    expect(screen.getByText('No swims yet')).toBeVisible();
    await tapControl('Show all sessions');
    expect(screen.getByText('October legs')).toBeVisible();
  });

  it('starts the list at the month of the calendar', async () => {
    await tapControl('Previous month');
    expect(screen.getByText('September legs')).toBeVisible();
    expect(screen.queryByText('October legs')).toBeNull();
  });

  it('opens a session from its day', async () => {
    await tapControl('Monday 19 October, 1 session');
    expect(screen.getAllByText('October legs')).toHaveLength(2);
    await tapControl(/October legs/);
    expect(screen.getByText('110 × 5')).toBeVisible();
  });

  it.each([
    ['Log a workout', '/session/new'],
    ['Log cardio', '/cardio/new'],
  ])('passes the date of an empty day to "%s"', async (option, pathname) => {
    const push = jest.spyOn(router, 'push');
    await tapControl('Wednesday 14 October, 0 sessions');
    await tapControl(new RegExp(option));
    expect(push).toHaveBeenCalledWith({ pathname, params: { date: '2026-10-14' } });
  });

  it('disables a future day', () => {
    expect(screen.getByRole('button', { name: 'Friday 23 October, 0 sessions' })).toBeDisabled();
  });
});

describe('History without sessions', () => {
  it('explains that it is empty', async () => {
    await launchApp({ initialUrl: '/history' });
    expect(screen.getByText('Nothing here yet')).toBeVisible();
  });

  it('shows a skeleton until the first pull ends', async () => {
    const app = await launchApp({ initialUrl: '/history' });
    act(() => app.account.store.syncProgress.setState({ hasPulled: false }));
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });
});
