import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  coachThreadEndpoint,
  deleteCoachMemoryEndpoint,
  MINUTE_MS,
  removeExpiredMemories,
  type CoachMemory,
  type CoachThread,
} from '@tracker/core';
import { useMemo } from 'react';
import { useAccount } from '../../data/account/account-context';
import { PERSISTED_QUERY_META } from '../../data/account/query-cache';
import { describeRequestError } from '../../data/api-client';
import { useToday } from '../../platform/use-clock';
import { showToast } from '../../ui/toast';

const THREAD_QUERY_KEY = ['coachThread'];

export function useThreadQuery(): UseQueryResult<CoachThread> {
  const { api } = useAccount();
  return useQuery({
    queryKey: THREAD_QUERY_KEY,
    queryFn: () => api.callEndpoint(coachThreadEndpoint, {}),
    staleTime: MINUTE_MS,
    meta: PERSISTED_QUERY_META,
  });
}

export async function cacheThread(queryClient: QueryClient, thread: CoachThread): Promise<void> {
  // A refetch that started before the write would overwrite it.
  await queryClient.cancelQueries({ queryKey: THREAD_QUERY_KEY });
  queryClient.setQueryData(THREAD_QUERY_KEY, thread);
}

/** Returns the cached memories that have not expired, oldest first. */
export function useMemories(): CoachMemory[] {
  const memories = useThreadQuery().data?.memories;
  const today = useToday();
  return useMemo(() => removeExpiredMemories(memories ?? [], today), [memories, today]);
}

export function useDeleteMemory(key: string): UseMutationResult<CoachThread, Error, void> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => api.callEndpoint(deleteCoachMemoryEndpoint, { key }),
    // Deletions run one at a time, so the last response has all of them.
    scope: { id: 'coachMemory' },
    onSuccess: (thread) => cacheThread(queryClient, thread),
    onError: (error) => showToast(`That wasn’t deleted. ${describeRequestError(error)}`),
  });
}
