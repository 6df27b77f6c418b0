import {
  authorizeProviderEndpoint,
  connectProviderEndpoint,
  disconnectProviderEndpoint,
  PROVIDER_RETURN_URL,
  providerIdSchema,
  refreshProvidersEndpoint,
  type ProviderId,
  type ProviderLink,
} from '@tracker/core';
import type { FakeServer } from './fake-server';

/** A ticket is the provider's id. The server's own tests cover OAuth and imports. */
export function addFakeProviders(server: FakeServer) {
  const offeredIds = new Set(providerIdSchema.options);
  const links = new Map<ProviderId, ProviderLink>();

  function setLink(provider: ProviderId, fields: Partial<ProviderLink> = {}) {
    links.set(provider, {
      connectedAt: Date.now(),
      lastSyncAt: null,
      isSyncing: false,
      error: null,
      isLastUploadRejected: false,
      readinessScore: null,
      ...fields,
    });
  }

  function listProviders() {
    return {
      providers: [...offeredIds].map((provider) => ({ provider, link: links.get(provider) ?? null })),
    };
  }

  server.setHandler(refreshProvidersEndpoint, listProviders);
  server.setHandler(authorizeProviderEndpoint, ({ provider }) => ({
    url: `${PROVIDER_RETURN_URL}?ticket=${provider}`,
  }));
  server.setHandler(connectProviderEndpoint, ({ ticket }) => {
    setLink(providerIdSchema.parse(ticket), { isSyncing: true });
    return listProviders();
  });
  server.setHandler(disconnectProviderEndpoint, ({ provider }) => {
    links.delete(provider);
    return listProviders();
  });
  return { offeredIds, links, setLink };
}
