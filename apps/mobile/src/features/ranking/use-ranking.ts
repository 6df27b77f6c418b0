import { useQuery } from '@tanstack/react-query';
import {
  getScoreSnapshotId,
  PROFILE_ID,
  RANKING_CONSENT_ID,
  rankingEndpoint,
  type Ranking,
} from '@tracker/core';
import { useAccount } from '../../data/account/account-context';
import { PERSISTED_QUERY_META } from '../../data/account/query-cache';
import { useDocument, useIsOffline, useSyncState } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';

export type RankingState = Ranking | { status: 'loading' } | { status: 'unavailable' };

/** Ranking is off by default. */
export function useIsOptedIn(): boolean {
  return useDocument('rankingConsent', RANKING_CONSENT_ID)?.isOptedIn === true;
}

/** True while the server lacks a change to one of the documents that it ranks by. */
function useHasQueuedInputs(): boolean {
  const syncStates = [
    useSyncState(RANKING_CONSENT_ID),
    useSyncState(PROFILE_ID),
    useSyncState(getScoreSnapshotId(useToday())),
  ];
  return syncStates.includes('queued');
}

export function useRanking(): { ranking: RankingState; isOutdated: boolean; retryRanking: () => void } {
  const { api, sync } = useAccount();
  const isOptedIn = useIsOptedIn();
  const isOffline = useIsOffline();
  const hasQueuedInputs = useHasQueuedInputs();
  // The query is always stale, so it runs again each time that the inputs reach the server.
  const { data, isError, refetch } = useQuery({
    queryKey: ['ranking'],
    queryFn: () => api.callEndpoint(rankingEndpoint, {}),
    enabled: isOptedIn && !hasQueuedInputs,
    meta: PERSISTED_QUERY_META,
  });
  const hasFailed = isError || isOffline;

  function getRanking(): RankingState {
    if (!isOptedIn) return { status: 'private' };
    // A cached `private` predates this opt-in.
    if (data && data.status !== 'private') return data;
    return { status: hasFailed ? 'unavailable' : 'loading' };
  }

  function retryRanking(): void {
    sync.syncNow();
    if (!hasQueuedInputs) void refetch();
  }

  return { ranking: getRanking(), isOutdated: hasFailed, retryRanking };
}
