import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  authorizeProviderEndpoint,
  connectProviderEndpoint,
  disconnectProviderEndpoint,
  PROVIDER_RETURN_URL,
  refreshProvidersEndpoint,
  SECOND_MS,
  type ProviderId,
  type ProviderList,
} from '@tracker/core';
import { useAccount } from '../../data/account/account-context';
import { PERSISTED_QUERY_META } from '../../data/account/query-cache';
import { useServices } from '../../platform/services-context';

const QUERY_KEY = ['providers'];
const SYNC_POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Polls while the server is importing for a link. */
export function useProviders(): UseQueryResult<ProviderList> {
  const { api } = useAccount();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => api.callEndpoint(refreshProvidersEndpoint, {}),
    meta: PERSISTED_QUERY_META,
    refetchInterval: ({ state }) =>
      state.status === 'success' && state.data?.providers.some(({ link }) => link?.isSyncing)
        ? SYNC_POLL_INTERVAL_MS
        : false,
  });
}

type LinkMutation = UseMutationResult<ProviderList | null, Error, void>;

/** `changeLink` resolves to the new list, or null when nothing changed. */
function useLinkMutation(changeLink: () => Promise<ProviderList | null>): LinkMutation {
  const { queryClient } = useAccount();
  return useMutation({
    mutationFn: changeLink,
    async onSuccess(list) {
      if (!list) return;
      // Returning from the browser starts a refetch, whose answer can predate the change.
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData(QUERY_KEY, list);
    },
  });
}

export function useConnectProvider(provider: ProviderId): LinkMutation {
  const { api } = useAccount();
  const { authBrowser } = useServices();
  return useLinkMutation(async () => {
    const { url } = await api.callEndpoint(authorizeProviderEndpoint, { provider });
    const returnedUrl = await authBrowser.openAuthSession(url, PROVIDER_RETURN_URL);
    // There is no ticket when the user declined or closed the browser.
    const ticket = returnedUrl && new URL(returnedUrl).searchParams.get('ticket');
    return ticket ? api.callEndpoint(connectProviderEndpoint, { ticket }) : null;
  });
}

export function useDisconnectProvider(provider: ProviderId): LinkMutation {
  const { api } = useAccount();
  return useLinkMutation(() => api.callEndpoint(disconnectProviderEndpoint, { provider }));
}
