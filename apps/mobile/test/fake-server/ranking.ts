import { rankingEndpoint, type Ranking } from '@tracker/core';
import type { FakeServer } from './fake-server';
import type { addFakeSync } from './sync';

/** Returns `result` once an opt-in has been synced. The server's own tests cover cohorts. */
export function addFakeRanking(server: FakeServer, sync: ReturnType<typeof addFakeSync>) {
  const ranking: { result: Ranking } = {
    result: {
      status: 'ranked',
      percentile: 76,
      memberCount: 120,
      cohort: { sex: 'male', ageBand: 3, weightBand: 8 },
    },
  };
  server.setHandler(rankingEndpoint, () =>
    sync.listBodies('rankingConsent').some(({ isOptedIn }) => isOptedIn)
      ? ranking.result
      : { status: 'private' },
  );
  return ranking;
}
