import type { ProviderId, ProviderStatus } from '@tracker/core';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactNode } from 'react';
import { describeRequestError } from '../../data/api-client';
import { Banner, ErrorText } from '../../ui/banner';
import { Button } from '../../ui/button';
import { IconCircle } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { Switch } from '../../ui/switch';
import { Text } from '../../ui/text';
import { ConnectedText } from './connected-text';
import { describeLinkProblem, PROVIDER_DETAILS } from './provider-details';
import { RingNight } from './ring-night';
import { useConnectProvider, useDisconnectProvider } from './use-providers';

function describeConnectError(error: unknown, name: string): string {
  return describeRequestError(error, {
    invalid_ticket: `That ${name} sign-in has expired. Try again.`,
    scope_missing: `Try again, and let ${name} accept uploads.`,
    provider_unavailable: `${name} isn’t answering. Try again in a moment.`,
  });
}

function DisconnectSheet({ provider, onClose }: { provider: ProviderId; onClose: () => void }): ReactNode {
  const { name, disconnectEffect } = PROVIDER_DETAILS[provider];
  const { mutate, isPending, error } = useDisconnectProvider(provider);
  return (
    <ConfirmSheet
      isDestructive
      title={`Disconnect ${name}?`}
      message={disconnectEffect}
      confirmLabel="Disconnect"
      cancelLabel="Stay connected"
      isBusy={isPending}
      error={error && describeRequestError(error)}
      onConfirm={() => mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function ProviderRow({ provider, link }: ProviderStatus): ReactNode {
  const { name, icon, kind, purpose } = PROVIDER_DETAILS[provider];
  const connection = useConnectProvider(provider);
  const [isDisconnecting, setIsDisconnecting] = useState(false);
  const problem = link && describeLinkProblem(link, name);
  const leading = <IconCircle icon={icon} />;

  function connectProvider(): void {
    if (!connection.isPending) connection.mutate();
  }

  return (
    <Column gap={4} style={{ paddingTop: 4, paddingBottom: problem || connection.isError ? 12 : 4 }}>
      {link ? (
        <ListRow
          leading={leading}
          title={name}
          subtitle={
            problem?.needsReconnect ? (
              <Text variant="footnote" color="warning">
                Not syncing
              </Text>
            ) : (
              <ConnectedText lastSyncAt={link.lastSyncAt} isSyncing={link.isSyncing} />
            )
          }
          trailing={<Switch isOn label={name} onChange={() => setIsDisconnecting(true)} />}
        />
      ) : (
        <ListRow
          leading={leading}
          title={name}
          subtitle={purpose}
          trailing={
            <Button
              label="Connect"
              spokenLabel={`Connect ${name}`}
              variant="secondary"
              size="small"
              isBusy={connection.isPending}
              onPress={connectProvider}
            />
          }
        />
      )}
      {problem?.needsReconnect === true && (
        <Banner
          icon={Unplug}
          tone="warning"
          title={problem.title}
          message={problem.message}
          action={{ label: 'Reconnect', onPress: connectProvider }}
        />
      )}
      {problem?.needsReconnect === false && (
        <Banner icon={CloudAlert} title={problem.title} message={problem.message} />
      )}
      <ErrorText message={connection.error && describeConnectError(connection.error, name)} />
      {link && !problem && kind === 'ring' && <RingNight score={link.readinessScore} />}
      {isDisconnecting && <DisconnectSheet provider={provider} onClose={() => setIsDisconnecting(false)} />}
    </Column>
  );
}
