import {
  CSV_FORMAT_LABELS,
  getAllSets,
  listImportedIds,
  sum,
  type CsvFormat,
  type SessionSummary,
  type SkippedRow,
} from '@tracker/core';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import { useHistory } from '../../data/hooks';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconCircle } from '../../ui/icon';
import { ListCard, ListRow } from '../../ui/list';
import { Screen, ScreenHeader } from '../../ui/screen';
import { ImportTotals } from './import-totals';
import { SkippedRows } from './skipped-rows';
import { UndoImportSheet } from './undo-import-sheet';
import { UploadStatusRow } from './upload-status-row';

function useImportedSessions(importedAt: number): SessionSummary[] {
  const { sessions } = useHistory();
  return useMemo(() => {
    const ids = new Set(listImportedIds(sessions, importedAt));
    return sessions.filter(({ id }) => ids.has(id));
  }, [sessions, importedAt]);
}

interface ResultStepProps {
  format: CsvFormat;
  importedAt: number;
  skippedRows: readonly SkippedRow[];
  onUndone: () => void;
}

export function ResultStep({ format, importedAt, skippedRows, onUndone }: ResultStepProps): ReactNode {
  const sessions = useImportedSessions(importedAt);
  const sessionIds = sessions.map(({ id }) => id);
  const [isUndoOpen, setIsUndoOpen] = useState(false);
  return (
    <Screen
      header={<ScreenHeader backIcon={X} backLabel="Done" />}
      footer={<Button label="See your records" onPress={() => router.dismissTo('/progress?view=records')} />}
    >
      <EmptyState
        illustration={<IconCircle icon={Check} size={64} color="onAccent" background="accent" />}
        title="Your history is in"
        message={`Records, charts and suggested loads now include your ${CSV_FORMAT_LABELS[format]} workouts.`}
      />
      <ImportTotals
        dates={sessions.map(({ localDate }) => localDate)}
        setCount={sum(sessions.map((session) => getAllSets(session).length + session.cardio.length))}
        exerciseCount={
          new Set(sessions.flatMap(({ blocks }) => blocks.map(({ exerciseId }) => exerciseId))).size
        }
      />
      <ListCard>
        <UploadStatusRow sessionIds={sessionIds} />
        {skippedRows.length > 0 && <SkippedRows rows={skippedRows} />}
        <ListRow
          icon={Undo2}
          title="Undo import"
          subtitle="Now, or later from Settings"
          hasChevron
          onPress={() => setIsUndoOpen(true)}
        />
      </ListCard>
      {isUndoOpen && (
        <UndoImportSheet
          pastImport={{ format, importedAt, sessionIds }}
          onClose={() => setIsUndoOpen(false)}
          onUndone={onUndone}
        />
      )}
    </Screen>
  );
}
