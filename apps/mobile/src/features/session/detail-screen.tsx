import { formatTimeOfDay, type LocalDate, type Session } from '@tracker/core';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useSyncState } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { IconButton, TextButton } from '../../ui/button';
import { Column, DividedList, Divider, Row } from '../../ui/layout';
import { Screen, ScreenHeader, ScreenTitle } from '../../ui/screen';
import { useIsLargeText } from '../../ui/theme/typography';
import { CardioEntryRow } from '../cardio/cardio-entry-row';
import { CardioSessionScreen } from '../cardio/cardio-session-screen';
import { SessionReuseActions } from '../routines/session-reuse-actions';
import { SessionScoreChange } from '../score/session-score-change';
import { SessionNotFoundScreen } from '../shell/not-found-screen';
import { SyncBadge } from '../sync/sync-badge';
import { BlockDetail } from './block-detail';
import { DeleteSessionSheet } from './delete-session-sheet';
import { formatSessionDate } from './format-session-date';
import { RecordsCard } from './records-card';
import { SavedNoteRow } from './saved-note-row';
import { SessionTotals } from './session-totals';
import { ShareSessionButton } from './share-session-button';
import { useRouteSession } from './use-route-session';
import { useSessionRecords } from './use-session-records';

/** Returns `Thu 22 Oct · 9:27–10:21`. */
function formatSessionTime(
  { localDate, startedAt, endedAt, utcOffsetMin }: Session,
  today: LocalDate,
): string {
  const times = [startedAt, endedAt ?? startedAt].map((time) => formatTimeOfDay(time, utcOffsetMin));
  return `${formatSessionDate(localDate, today)} · ${times.join('–')}`;
}

function StrengthDetail({ session }: { session: Session }): ReactNode {
  const today = useToday();
  const syncState = useSyncState(session.id);
  const records = useSessionRecords(session);
  const recordSetIds = new Set(records.map((record) => record.setId));
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const TitleLayout = isLargeText ? Column : Row;

  const header = (
    <ScreenHeader>
      <ShareSessionButton session={session} />
      <IconButton icon={Trash} label="Delete session" onPress={() => setIsDeleteSheetOpen(true)} />
      <TextButton label="Edit" onPress={() => router.push(`/session/edit/${session.id}`)} />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <TitleLayout gap={8} align="flex-start">
        <Column fill={!isLargeText}>
          <ScreenTitle title={session.title}>{formatSessionTime(session, today)}</ScreenTitle>
        </Column>
        <Column style={{ paddingTop: 8 }}>
          <SyncBadge state={syncState} />
        </Column>
      </TitleLayout>
      <SessionTotals session={session} />
      <Column>
        <Divider />
        <DividedList>
          {session.blocks.map((block) => (
            <BlockDetail key={block.id} block={block} recordSetIds={recordSetIds} />
          ))}
          {session.cardio.map((entry) => (
            <CardioEntryRow key={entry.id} entry={entry} />
          ))}
          <SavedNoteRow session={session} />
          {session.blocks.length > 0 && <SessionReuseActions session={session} />}
        </DividedList>
      </Column>
      <RecordsCard records={records} />
      <SessionScoreChange session={session} variant="card" />
      {isDeleteSheetOpen && (
        <DeleteSessionSheet session={session} onClose={() => setIsDeleteSheetOpen(false)} />
      )}
    </Screen>
  );
}

export function DetailScreen(): ReactNode {
  const session = useRouteSession();
  if (!session) return <SessionNotFoundScreen />;
  if (session.kind === 'cardio') return <CardioSessionScreen session={session} variant="detail" />;
  return <StrengthDetail session={session} />;
}
