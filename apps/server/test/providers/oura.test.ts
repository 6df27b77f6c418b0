import { TODAY } from '@tracker/core/test';
import { describe, expect, it } from 'vitest';
import { createConfiguredProviders } from '../../src/providers/adapters/configured-providers';
import { readQuery, startLoopbackServer } from './loopback-server';
import { buildOuraPage, buildOuraSleep, OURA_SLEEP_ROUTE, RANGE } from './provider-records';

const remote = await startLoopbackServer();
const { importer } = createConfiguredProviders(remote.environment).oura;

const NAP = {
  type: 'sleep',
  bedtime_end: `${TODAY}T15:00:00+01:00`,
  total_sleep_duration: 1800,
  lowest_heart_rate: 60,
  average_hrv: 30,
};

function importSleep(periods: object[]) {
  remote.setHandler(OURA_SLEEP_ROUTE, () => buildOuraPage(periods.map(buildOuraSleep)));
  return importer.listReadinessEntries('a1', RANGE);
}

describe('paging', () => {
  it('follows next_token past an empty page', async () => {
    const pages = {
      first: buildOuraPage([buildOuraSleep({ day: '2026-10-21' })], 'second'),
      second: buildOuraPage([], 'third'),
      third: buildOuraPage([buildOuraSleep()]),
    };
    remote.setHandler(OURA_SLEEP_ROUTE, (_request, query) => pages[query.next_token ?? 'first']);
    expect(await importer.listReadinessEntries('a1', RANGE)).toMatchObject([
      { date: '2026-10-21' },
      { date: TODAY },
    ]);
  });

  it('stops when next_token never ends', async () => {
    remote.setHandler(OURA_SLEEP_ROUTE, () => buildOuraPage([], 'next'));
    await expect(importer.listReadinessEntries('a1', RANGE)).rejects.toThrow('exceeds 100 pages');
  });

  it('requests one more day on each side', async () => {
    await importSleep([]);
    expect(readQuery(remote.listRequests(OURA_SLEEP_ROUTE)[0].url)).toEqual({
      start_date: '2026-10-14',
      end_date: '2026-10-23',
    });
  });
});

describe('sleep', () => {
  it('takes only the duration from a nap', async () => {
    expect(await importSleep([NAP, {}])).toMatchObject([{ sleepHours: 8, restingHr: 48, hrvRmssdMs: 62 }]);
  });

  it('adds a late nap to the next date', async () => {
    const lateNap = { ...NAP, type: 'late_nap', day: '2026-10-21', bedtime_end: '2026-10-21T19:00:00+01:00' };
    expect(await importSleep([lateNap, {}])).toMatchObject([{ date: TODAY, sleepHours: 8 }]);
  });

  it('counts a night under three hours', async () => {
    expect(await importSleep([{ type: 'sleep', total_sleep_duration: 7200 }])).toMatchObject([
      { sleepHours: 2 },
    ]);
  });

  it.each([
    ['a nap without a night', NAP],
    ['a deleted period', { type: 'deleted' }],
    ['a date outside the range', { day: '2026-10-14' }],
  ])('skips %s', async (_title, period) => {
    expect(await importSleep([period])).toEqual([]);
  });
});

it('imports cardio workouts with their UTC offset', async () => {
  const run = {
    id: 'w1',
    activity: 'running',
    start_datetime: '2026-10-20T08:00:00.000-07:00',
    end_datetime: '2026-10-20T08:30:00.000-07:00',
    distance: 5000,
  };
  remote.setHandler('GET /v2/usercollection/workout', () =>
    buildOuraPage([run, { ...run, activity: 'houseWork' }]),
  );
  expect(await importer.listWorkouts('a1', RANGE)).toMatchObject([
    { sourceId: 'oura:w1', sport: 'run', utcOffsetMin: -420, distanceM: 5000 },
  ]);
});

it('reads the latest readiness score that is not null', async () => {
  const days = [
    { day: '2026-10-20', score: 70 },
    { day: '2026-10-21', score: 78 },
    { day: TODAY, score: null },
  ];
  remote.setHandler('GET /v2/usercollection/daily_readiness', () => buildOuraPage(days));
  expect(await importer.getLatestScore('a1', RANGE)).toEqual({ date: '2026-10-21', score: 78 });
});
