import {
  describeCardioEntry,
  formatCount,
  getSessionTotals,
  joinQuantity,
  summarizeSession,
  type Session,
} from '@tracker/core';
import { router, useFocusEffect } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { useCatalog, useProfile } from '../../data/hooks';
import { Button, IconButton } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { Column, DividedList, Divider, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CardioSessionScreen } from '../cardio/cardio-session-screen';
import { SessionReuseActions } from '../routines/session-reuse-actions';
import { SessionScoreChange } from '../score/session-score-change';
import { RecordsCard } from './records-card';
import { SavedNoteRow } from './saved-note-row';
import { SessionTotals } from './session-totals';
import { ShareSessionButton } from './share-session-button';
import { useRouteSession } from './use-route-session';
import { useSessionRecords } from './use-session-records';

function openHistory(): void {
  router.dismissTo('/history');
}

function SummaryHeader({ session }: { session: Session }): ReactNode {
  return (
    <Row align="flex-start" style={{ paddingHorizontal: 6, paddingVertical: 4 }}>
      <IconButton icon={ChevronLeft} iconSize={24} label="Back" onPress={goBack} />
      <Column gap={2} align="center" fill style={{ paddingTop: 6 }}>
        <Text variant="overline" color="accent">
          Session complete
        </Text>
        <Text
          role="heading"
          variant="largeTitle"
          align="center"
          numberOfLines={2}
          style={{ paddingBottom: 4 }}
        >
          {session.title}
        </Text>
      </Column>
      <ShareSessionButton session={session} />
    </Row>
  );
}

function ContentsRow({ session }: { session: Session }): ReactNode {
  const { unit } = useProfile();
  const summary = summarizeSession(session);
  const { repCount } = getSessionTotals(summary, useCatalog().getExercise);
  const liftCount = new Set(summary.blocks.map(({ exerciseId }) => exerciseId)).size;
  const contents = [
    liftCount > 0 && formatCount(liftCount, 'lift'),
    repCount > 0 && formatCount(repCount, 'rep'),
    ...session.cardio.map(
      (entry) => `${joinQuantity(describeCardioEntry(entry, unit).quantity)} ${entry.sport}`,
    ),
  ];
  return (
    <ListRow
      icon={List}
      title={contents.filter(Boolean).join(' · ')}
      hasChevron
      onPress={() => router.push(`/session/${session.id}`)}
    />
  );
}

function StrengthSummary({ session }: { session: Session }): ReactNode {
  const records = useSessionRecords(session);
  // Finish already stored the session, so Save only navigates.
  const footer = <Button label="Save session" onPress={openHistory} />;
  return (
    <Screen header={<SummaryHeader session={session} />} footer={footer} gap={12}>
      <SessionScoreChange session={session} variant="dial" />
      <Divider />
      <SessionTotals session={session} />
      <RecordsCard records={records} />
      <DividedList>
        <ContentsRow session={session} />
        <SavedNoteRow session={session} />
        {session.blocks.length > 0 && <SessionReuseActions session={session} />}
      </DividedList>
    </Screen>
  );
}

/** Replaces the Summary of a session that was deleted from its Detail. */
function HistoryRedirect(): ReactNode {
  useFocusEffect(openHistory);
  return null;
}

export function SummaryScreen(): ReactNode {
  const session = useRouteSession();
  if (!session) return <HistoryRedirect />;
  if (session.kind === 'cardio') return <CardioSessionScreen session={session} variant="summary" />;
  return <StrengthSummary session={session} />;
}
