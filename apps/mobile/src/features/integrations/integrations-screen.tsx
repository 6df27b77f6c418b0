import type { ProviderStatus } from '@tracker/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { describeRequestError } from '../../data/api-client';
import { Banner } from '../../ui/banner';
import { DividedList } from '../../ui/layout';
import { Section } from '../../ui/list';
import { Screen, ScreenHeader } from '../../ui/screen';
import { Skeleton, SkeletonRows } from '../../ui/skeleton';
import { HealthCard } from './health-card';
import { PROVIDER_DETAILS } from './provider-details';
import { ProviderRow } from './provider-row';
import { useProviders } from './use-providers';

function ProviderSection({ title, statuses }: { title: string; statuses: ProviderStatus[] }): ReactNode {
  if (statuses.length === 0) return null;
  return (
    <Section title={title}>
      <DividedList>
        {statuses.map((status) => (
          <ProviderRow key={status.provider} {...status} />
        ))}
      </DividedList>
    </Section>
  );
}

export function IntegrationsScreen(): ReactNode {
  const { data, error, isPending, refetch } = useProviders();
  const selectStatuses = (kind: 'ring' | 'platform'): ProviderStatus[] =>
    data?.providers.filter(({ provider }) => PROVIDER_DETAILS[provider].kind === kind) ?? [];
  return (
    <Screen header={<ScreenHeader title="Integrations" />} gap={20}>
      <HealthCard />
      {error && (
        <Banner
          icon={CloudOff}
          title={data ? 'These may be out of date' : 'Your other connections didn’t load'}
          message={describeRequestError(error)}
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      )}
      {isPending && (
        <Skeleton>
          <SkeletonRows count={3} />
        </Skeleton>
      )}
      <ProviderSection title="Sleep and recovery" statuses={selectStatuses('ring')} />
      <ProviderSection title="Fitness platforms" statuses={selectStatuses('platform')} />
    </Screen>
  );
}
