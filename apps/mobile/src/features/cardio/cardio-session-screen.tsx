import {
  formatTimeOfDay,
  getMapRoute,
  isPoolSwim,
  METRES_PER_UNIT,
  rankCardioResults,
  type CardioEntry,
  type Session,
} from '@tracker/core';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { useHistory, useSyncState } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { Button, IconButton } from '../../ui/button';
import { Column, DividedList, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SessionScoreChange } from '../score/session-score-change';
import { DeleteSessionSheet } from '../session/delete-session-sheet';
import { formatSessionDate } from '../session/format-session-date';
import { SavedNoteRow } from '../session/saved-note-row';
import { ShareSessionButton } from '../session/share-session-button';
import { SessionNotFoundScreen } from '../shell/not-found-screen';
import { SyncBadge } from '../sync/sync-badge';
import { BestEffortBadge, BestEfforts } from './best-efforts';
import { CardioEntryRow } from './cardio-entry-row';
import { CardioOptionsSheet } from './cardio-options-sheet';
import { CardioTotals } from './cardio-totals';
import { DetailSection } from './detail-section';
import { HeartRateZones } from './heart-rate-zones';
import { RouteScreen } from './route-screen';
import { SplitTable } from './split-table';
import { TrackCharts } from './track-charts';
import { useCardioUnits } from './use-cardio-units';
import { useSessionTrack } from './use-session-track';

interface CardioSessionProps {
  session: Session;
  variant: 'summary' | 'detail';
}

function SessionTitle({
  session,
  variant,
  children,
}: CardioSessionProps & { children: ReactNode }): ReactNode {
  const syncState = useSyncState(session.id);
  const today = useToday();
  return (
    <Row gap={8} justify="space-between" wrap>
      <Column style={{ flexShrink: 1 }}>
        {variant === 'summary' && (
          <Text variant="overline" color="accent">
            Session complete
          </Text>
        )}
        <Text role="heading" variant="title1">
          {session.title}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {formatSessionDate(session.localDate, today)} ·{' '}
          {formatTimeOfDay(session.startedAt, session.utcOffsetMin)}
        </Text>
      </Column>
      <Column gap={4} align="flex-end">
        {children}
        {variant === 'detail' && syncState !== 'synced' && <SyncBadge state={syncState} />}
      </Column>
    </Row>
  );
}

function CardioSession({ session, entry, variant }: CardioSessionProps & { entry: CardioEntry }): ReactNode {
  const units = useCardioUnits(entry);
  const track = useSessionTrack(session);
  const route = useMemo(() => getMapRoute(track.flat(), METRES_PER_UNIT[units.split]), [track, units.split]);
  const results = rankCardioResults(session, useHistory());
  const [openSheet, setOpenSheet] = useState<'options' | 'delete' | null>(null);
  const isSummary = variant === 'summary';

  const closeSheet = (): void => setOpenSheet(null);
  const confirmDelete = (): void => setOpenSheet('delete');
  const openEditor = (): void => router.push(`/cardio/edit/${session.id}`);

  const outcome = (
    <>
      <BestEfforts results={results} />
      <SessionScoreChange session={session} variant={isSummary ? 'dial' : 'card'} />
    </>
  );
  const actions = (
    <>
      <ShareSessionButton session={session} />
      <IconButton icon={Ellipsis} label="Session options" onPress={() => setOpenSheet('options')} />
    </>
  );
  // Ending the recording already stored the session, so Save only navigates.
  const footer = isSummary && <Button label="Save session" onPress={() => router.dismissTo('/history')} />;
  return (
    <RouteScreen title={session.title} route={route} footer={footer} actions={actions}>
      <Column gap={12}>
        <SessionTitle session={session} variant={variant}>
          <BestEffortBadge results={results} />
        </SessionTitle>
        <CardioTotals session={session} entry={entry} />
      </Column>
      {isSummary && outcome}
      <TrackCharts entry={entry} track={track} />
      {entry.splits.length > 0 && !isPoolSwim(entry) && (
        <DetailSection title="Splits">
          <SplitTable kind="splits" splits={entry.splits} units={units} />
        </DetailSection>
      )}
      {entry.laps.length > 0 && (
        <DetailSection title="Laps">
          <SplitTable kind="laps" splits={entry.laps} units={units} />
        </DetailSection>
      )}
      <HeartRateZones track={track} localDate={session.localDate} />
      {!isSummary && outcome}
      <DividedList>
        {session.cardio.slice(1).map((otherEntry) => (
          <CardioEntryRow key={otherEntry.id} entry={otherEntry} />
        ))}
        <SavedNoteRow session={session} />
      </DividedList>
      {!isSummary && (
        <Row gap={8} wrap>
          <Button fill variant="secondary" icon={Pencil} label="Edit" onPress={openEditor} />
          <Button fill variant="secondaryDanger" icon={Trash} label="Delete" onPress={confirmDelete} />
        </Row>
      )}
      {openSheet === 'options' && (
        <CardioOptionsSheet
          session={session}
          onEdit={openEditor}
          onDelete={confirmDelete}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && <DeleteSessionSheet session={session} onClose={closeSheet} />}
    </RouteScreen>
  );
}

/** The Summary and the Detail of a cardio session. */
export function CardioSessionScreen({ session, variant }: CardioSessionProps): ReactNode {
  const [entry] = session.cardio;
  return entry ? (
    <CardioSession key={session.id} session={session} entry={entry} variant={variant} />
  ) : (
    <SessionNotFoundScreen />
  );
}
