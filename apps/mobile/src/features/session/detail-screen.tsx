import { formatLocalDate, formatTimeOfDay, type Session } from '@tracker/core';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useDocumentStore, useSyncState } from '../../data/hooks';
import { IconButton } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { Column, Row } from '../../ui/layout';
import { Screen, ScreenHeader, ScreenTitle } from '../../ui/screen';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { attemptSave } from '../../ui/toast';
import { SessionNotFoundScreen } from '../shell/not-found-screen';
import { SyncBadge } from '../sync/sync-badge';
import { BlockDetail } from './block-detail';
import { SessionNoteRow } from './session-note-row';
import { SessionTotals } from './session-totals';
import { useRouteSession } from './use-route-session';
import { useSessionRecords } from './use-session-records';

function Detail({ session }: { session: Session }): ReactNode {
  const documents = useDocumentStore();
  const syncState = useSyncState(session.id);
  const recordSetIds = new Set(useSessionRecords(session).map((record) => record.setId));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const times = [session.startedAt, session.endedAt ?? session.startedAt].map((time) =>
    formatTimeOfDay(time, session.utcOffsetMin),
  );

  function deleteSession(): void {
    if (attemptSave(() => documents.deleteDocuments('session', [session]))) goBack();
  }

  const header = (
    <ScreenHeader>
      <IconButton icon={Trash} label="Delete session" onPress={() => setIsConfirmingDelete(true)} />
    </ScreenHeader>
  );
  return (
    <Screen header={header} gap={12}>
      <Row gap={8} align="flex-start">
        <Column fill>
          <ScreenTitle title={session.title}>
            {formatLocalDate(session.localDate, 'EEE d MMM')} · {times.join('–')}
          </ScreenTitle>
        </Column>
        <SyncBadge state={syncState} />
      </Row>
      <SessionTotals session={session} />
      {session.blocks.map((block) => (
        <BlockDetail key={block.id} block={block} recordSetIds={recordSetIds} />
      ))}
      <SessionNoteRow
        notes={session.notes}
        onChange={(notes) => attemptSave(() => documents.saveBody('session', { ...session, notes }))}
      />
      {isConfirmingDelete && (
        <ConfirmSheet
          isDestructive
          title="Delete this session?"
          message="Its sets and records will be removed from all your devices."
          confirmLabel="Delete session"
          cancelLabel="Keep session"
          onConfirm={deleteSession}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}

export function DetailScreen(): ReactNode {
  const session = useRouteSession();
  return session ? <Detail session={session} /> : <SessionNotFoundScreen />;
}
