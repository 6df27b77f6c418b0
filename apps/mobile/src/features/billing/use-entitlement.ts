import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import {
  entitlementEndpoint,
  isTrialActive,
  MINUTE_MS,
  startTrialEndpoint,
  type Entitlement,
} from '@tracker/core';
import { useAccount } from '../../data/account/account-context';
import { PERSISTED_QUERY_META } from '../../data/account/query-cache';
import { useNow } from '../../platform/use-clock';

export const ENTITLEMENT_QUERY_KEY = ['entitlement'];

export interface EntitlementState {
  isEntitled: boolean;
  canStartTrial: boolean;
  trialEndsAt: number | null;
}

export function useEntitlement(): EntitlementState {
  const { api } = useAccount();
  const now = useNow(MINUTE_MS);
  const { data } = useQuery({
    queryKey: ENTITLEMENT_QUERY_KEY,
    queryFn: () => api.callEndpoint(entitlementEndpoint, {}),
    staleTime: MINUTE_MS,
    meta: PERSISTED_QUERY_META,
  });
  const trialEndsAt = data?.trialEndsAt ?? null;
  return {
    isEntitled: data?.aiEntitled === true && isTrialActive(trialEndsAt, now),
    canStartTrial: trialEndsAt === null,
    trialEndsAt,
  };
}

export function useStartTrial(): UseMutationResult<Entitlement, Error, void> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => api.callEndpoint(startTrialEndpoint, {}),
    onSuccess: (entitlement) => queryClient.setQueryData(ENTITLEMENT_QUERY_KEY, entitlement),
  });
}
