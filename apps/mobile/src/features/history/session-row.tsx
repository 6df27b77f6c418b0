import {
  formatCount,
  formatMinutes,
  formatRelativeDate,
  formatVolume,
  getSessionTotals,
  type SessionSummary,
} from '@tracker/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCatalog, useProfile, useSyncState } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { IconCircle } from '../../ui/icon';
import { ListRow } from '../../ui/list';
import { Quantity } from '../../ui/metric';
import { SyncBadge } from '../sync/sync-badge';
import { getSessionIcon } from './session-icon';

export function SessionRow({ session }: { session: SessionSummary }): ReactNode {
  const today = useToday();
  const { unit } = useProfile();
  const syncState = useSyncState(session.id);
  const { durationSec, setCount, volumeKg } = getSessionTotals(session, useCatalog().getExercise);
  return (
    <ListRow
      leading={<IconCircle icon={getSessionIcon(session)} color="accent" background="accentSubtle" />}
      title={session.title}
      subtitle={`${formatRelativeDate(session.localDate, today)} · ${formatMinutes(durationSec)} · ${formatCount(setCount, 'set')}`}
      trailing={
        syncState === 'synced' ? (
          <Quantity value={formatVolume(volumeKg, unit)} unit={unit} />
        ) : (
          <SyncBadge state={syncState} />
        )
      }
      onPress={() => router.push(`/session/${session.id}`)}
    />
  );
}
