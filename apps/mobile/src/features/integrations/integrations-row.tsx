import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/list';
import { useHealthLink } from './use-health-link';
import { useProviders } from './use-providers';

export function IntegrationsRow(): ReactNode {
  const links = useProviders().data?.providers.flatMap(({ link }) => link ?? []) ?? [];
  const connectedCount = links.length + Number(useHealthLink().isConnected);
  const summary = connectedCount === 0 ? 'None connected' : `${connectedCount} connected`;
  const needsReconnect = links.some(({ error }) => error === 'revoked' || error === 'forbidden');
  return (
    <ListRow
      icon={RefreshCw}
      title="Integrations"
      value={needsReconnect ? 'Needs attention' : summary}
      hasChevron
      onPress={() => router.push('/settings/integrations')}
    />
  );
}
