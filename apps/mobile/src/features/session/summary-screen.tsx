import { formatCount, getSessionTotals, summarizeSession, type Session } from '@tracker/core';
import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { useCatalog, useDocumentStore } from '../../data/hooks';
import { Button } from '../../ui/button';
import { Column, DividedList, Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Screen, ScreenHeader } from '../../ui/screen';
import { Text } from '../../ui/text';
import { attemptSave } from '../../ui/toast';
import { SessionNotFoundScreen } from '../shell/not-found-screen';
import { RecordsCard } from './records-card';
import { SessionNoteRow } from './session-note-row';
import { SessionTotals } from './session-totals';
import { useRouteSession } from './use-route-session';
import { useSessionRecords } from './use-session-records';

function Summary({ session }: { session: Session }): ReactNode {
  const documents = useDocumentStore();
  const records = useSessionRecords(session);
  const { repCount } = getSessionTotals(summarizeSession(session), useCatalog().getExercise);
  // Finish already stored the session, so Save only navigates.
  const footer = <Button label="Save session" onPress={() => router.dismissTo('/history')} />;
  return (
    <Screen header={<ScreenHeader />} footer={footer} gap={12}>
      <Column gap={2} align="center">
        <Text variant="overline" color="accent">
          Session complete
        </Text>
        <Text role="heading" variant="largeTitle" align="center">
          {session.title}
        </Text>
      </Column>
      <Divider />
      <SessionTotals session={session} />
      <RecordsCard records={records} />
      <DividedList>
        <ListRow
          icon={List}
          title={`${formatCount(session.blocks.length, 'lift')} · ${formatCount(repCount, 'rep')}`}
          hasChevron
          onPress={() => router.push(`/session/${session.id}`)}
        />
        <SessionNoteRow
          notes={session.notes}
          onChange={(notes) => attemptSave(() => documents.saveBody('session', { ...session, notes }))}
        />
      </DividedList>
    </Screen>
  );
}

export function SummaryScreen(): ReactNode {
  const session = useRouteSession();
  return session ? <Summary session={session} /> : <SessionNotFoundScreen />;
}
