import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { getEntitlementStatus, MINUTE_MS, type Entitlement, type EntitlementStatus } from '@tracker/core';
import { useStore } from 'zustand';
import { useAccount } from '../../data/account/account-context';
import { ApiError } from '../../data/api-client';
import { useServices } from '../../platform/services-context';
import { useNow } from '../../platform/use-clock';
import { getEntitlementStore, verifyEntitlement } from './entitlement-store';

const ENTITLEMENT_QUERY_KEY = ['entitlement'];

export interface EntitlementState extends EntitlementStatus {
  /** True during the first verification after start-up, when the device has no entitlement that it can use. */
  isLoading: boolean;
}

/** Schedules verification. Its result is read from the entitlement store. */
export function useEntitlementQuery(
  schedule: { staleTime: number; refetchInterval?: number } = { staleTime: MINUTE_MS },
): Pick<UseQueryResult<Entitlement>, 'refetch' | 'isFetched'> {
  const account = useAccount();
  const services = useServices();
  return useQuery({
    queryKey: ENTITLEMENT_QUERY_KEY,
    queryFn: () => verifyEntitlement(account, services),
    ...schedule,
    notifyOnChangeProps: ['isFetched'],
  });
}

export function useEntitlement(): EntitlementState {
  const { isFetched } = useEntitlementQuery();
  const cache = useStore(getEntitlementStore(useAccount()));
  const status = getEntitlementStatus(cache, useNow(MINUTE_MS));
  return { ...status, isLoading: !isFetched && (cache.entitlement === null || status.isGraceExpired) };
}

/** True when the server refused a request because the account has no trial or subscription. */
export function isEntitlementRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status === 403;
}

/** Verifies the entitlement again. */
export function invalidateEntitlement(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
}
