import { formatCount, type Session } from '@tracker/core';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useDocumentStore } from '../../data/hooks';
import { useServices } from '../../platform/services-context';
import { goBack } from '../../ui/go-back';
import { IconCircle } from '../../ui/icon';
import { Column, DividedList, Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Quantity } from '../../ui/metric';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { Text } from '../../ui/text';
import { attemptSave, showToast } from '../../ui/toast';
import { deleteSession, restoreSession, type DeletedSession } from './session-deletion';
import { useRevertedRecords } from './use-reverted-records';

const LISTED_RECORD_COUNT = 3;

/** Returns `sets, cardio and 2 records`. */
function describeContents({ kind, blocks, cardio }: Session, recordCount: number): string {
  const nouns: string[] = [];
  if (blocks.length > 0) nouns.push('sets');
  if (cardio.length > 0) nouns.push(kind === 'cardio' ? 'results' : 'cardio');
  if (recordCount > 0) nouns.push(formatCount(recordCount, 'record'));
  const lastNoun = nouns.pop() ?? 'details';
  return nouns.length === 0 ? lastNoun : `${nouns.join(', ')} and ${lastNoun}`;
}

/** On confirmation it deletes `session`, offers Undo and leaves the screen. */
export function DeleteSessionSheet({
  session,
  onClose,
}: {
  session: Session;
  onClose: () => void;
}): ReactNode {
  const documents = useDocumentStore();
  const { createId } = useServices();
  const records = useRevertedRecords(session);

  function undoDeletion(deletedSession: DeletedSession, newId: string): void {
    if (attemptSave(() => restoreSession(documents, deletedSession, newId))) return;
    showToast('The session couldn’t be restored. Your phone may be full.', {
      label: 'Retry',
      onPress: () => undoDeletion(deletedSession, newId),
    });
  }

  function confirmDeletion(): void {
    const isDeleted = attemptSave(() => {
      const deletedSession = deleteSession(documents, session);
      const newId = createId();
      showToast('Session deleted', {
        label: 'Undo',
        onPress: () => undoDeletion(deletedSession, newId),
      });
    });
    onClose();
    if (isDeleted) goBack();
  }

  return (
    <ConfirmSheet
      isDestructive
      title="Delete this session?"
      message={`Its ${describeContents(session, records.length)} will be removed from all your devices.`}
      confirmLabel="Delete session"
      cancelLabel="Keep session"
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {records.length > 0 && (
        <Column gap={4}>
          <Divider />
          <DividedList>
            {records.slice(0, LISTED_RECORD_COUNT).map(({ title, value, unit }) => (
              <ListRow
                key={title}
                leading={<IconCircle icon={Trophy} color="record" background="recordSubtle" />}
                title={title}
                subtitle="Returns to your next best"
                trailing={<Quantity value={value} unit={unit} />}
              />
            ))}
          </DividedList>
          {records.length > LISTED_RECORD_COUNT && (
            <Text variant="footnote" color="textSecondary">
              And {formatCount(records.length - LISTED_RECORD_COUNT, 'more record')}
            </Text>
          )}
        </Column>
      )}
    </ConfirmSheet>
  );
}
