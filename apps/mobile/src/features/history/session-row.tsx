import {
  describeCardioEntry,
  formatCount,
  formatInteger,
  formatMinutes,
  formatRelativeDate,
  formatVolume,
  getSessionTotals,
  joinQuantity,
  type GetExercise,
  type SessionSummary,
  type WeightUnit,
} from '@tracker/core';
import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useCatalog, useProfile, useSyncState } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { Icon, IconCircle } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Quantity } from '../../ui/metric';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme/typography';
import { useRecordCount } from '../records/use-record-count';
import { SyncBadge } from '../sync/sync-badge';
import { getSessionIcon } from './session-icon';

const ICON_COLORS = {
  strength: { color: 'accent', background: 'accentSubtle' },
  cardio: { color: 'textPrimary', background: 'surfaceRaised' },
} as const;

interface SessionDescription {
  detail: string;
  quantity: { value: string; unit: string } | null;
}

function describeSession(
  session: SessionSummary,
  getExercise: GetExercise,
  unit: WeightUnit,
): SessionDescription {
  const [cardioEntry] = session.cardio;
  if (cardioEntry && session.blocks.length === 0) return describeCardioEntry(cardioEntry, unit);

  const { durationSec, setCount, repCount, volumeKg } = getSessionTotals(session, getExercise);
  const detail = `${formatMinutes(durationSec)} · ${formatCount(setCount, 'set')}`;
  if (volumeKg > 0) return { detail, quantity: { value: formatVolume(volumeKg, unit), unit } };
  return { detail, quantity: repCount > 0 ? { value: formatInteger(repCount), unit: 'reps' } : null };
}

function RecordCount({ count }: { count: number }): ReactNode {
  return (
    <Row role="img" aria-label={formatCount(count, 'all-time record')} gap={2}>
      <Icon icon={Trophy} size={14} color="record" />
      <Text variant="captionStrong" color="record">
        {count}
      </Text>
    </Row>
  );
}

interface SessionRowProps {
  session: SessionSummary;
  /** Called before the session opens. */
  onOpen?: () => void;
}

export function SessionRow({ session, onOpen }: SessionRowProps): ReactNode {
  const today = useToday();
  const syncState = useSyncState(session.id);
  const recordCount = useRecordCount(session.id);
  const { detail, quantity } = describeSession(session, useCatalog().getExercise, useProfile().unit);
  const isLargeText = useIsLargeText();
  const subtitleParts = [formatRelativeDate(session.localDate, today), detail];
  if (quantity && isLargeText) subtitleParts.push(joinQuantity(quantity));
  const result = quantity && !isLargeText && <Quantity {...quantity} />;

  function openSession(): void {
    onOpen?.();
    router.push(`/session/${session.id}`);
  }

  return (
    <ListRow
      leading={<IconCircle icon={getSessionIcon(session)} {...ICON_COLORS[session.kind]} />}
      title={session.title}
      titleAccessory={recordCount > 0 && <RecordCount count={recordCount} />}
      subtitle={subtitleParts.join(' · ')}
      trailing={syncState === 'synced' ? result : <SyncBadge state={syncState} />}
      onPress={openSession}
    />
  );
}
