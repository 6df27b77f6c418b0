import { formatLocalDate, formatTimeOfDay, HOUR_MS, MINUTE_MS } from '@tracker/core';
import type { ReactNode } from 'react';
import { getLocalDate, type Clock } from '../../platform/clock';
import { useServices } from '../../platform/services-context';
import { useNow } from '../../platform/use-clock';
import { Text } from '../../ui/text';

function formatSyncTime(syncedAt: number, now: number, clock: Clock): string {
  const ageMs = now - syncedAt;
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  const date = getLocalDate(clock, syncedAt);
  return date === getLocalDate(clock, now)
    ? formatTimeOfDay(syncedAt, clock.getUtcOffsetMin(syncedAt))
    : formatLocalDate(date, 'd MMM');
}

interface ConnectedTextProps {
  lastSyncAt: number | null;
  isSyncing?: boolean;
}

/** `Connected · synced 2 min ago`. */
export function ConnectedText({ lastSyncAt, isSyncing }: ConnectedTextProps): ReactNode {
  const { clock } = useServices();
  const now = useNow(MINUTE_MS);
  const syncedText = lastSyncAt !== null && ` · synced ${formatSyncTime(lastSyncAt, now, clock)}`;
  return (
    <Text variant="footnote" color="textSecondary">
      <Text variant="footnote" color="accent">
        Connected
      </Text>
      {isSyncing ? ' · syncing…' : syncedText}
    </Text>
  );
}
