import {
  CSV_FORMAT_LABELS,
  getAllSets,
  listPastImports,
  sum,
  type ImportPlan,
  type PastImport,
  type SessionSummary,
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
import { getUsedExerciseIds } from './import-store';
import { ImportTotals } from './import-totals';
import { SkippedRows } from './skipped-rows';
import { UndoImportSheet } from './undo-import-sheet';
import { UploadStatusRow } from './upload-status-row';

interface SavedImport {
  /** Undefined once the import is undone. */
  pastImport: PastImport | undefined;
  sessions: SessionSummary[];
}

/** Looks the import up by its session ids: sync can replace its time with that of another device's import. */
function useSavedImport({ drafts }: ImportPlan): SavedImport {
  const { sessions } = useHistory();
  return useMemo(() => {
    const plannedIds = new Set(drafts.map(({ sessionId }) => sessionId));
    const pastImport = listPastImports(sessions).find(({ sessionIds }) =>
      sessionIds.some((id) => plannedIds.has(id)),
    );
    const importedIds = new Set(pastImport?.sessionIds);
    return { pastImport, sessions: sessions.filter(({ id }) => importedIds.has(id)) };
  }, [sessions, drafts]);
}

export function ResultStep({ plan, onUndone }: { plan: ImportPlan; onUndone: () => void }): ReactNode {
  const { format, skippedRows } = plan;
  const { pastImport, sessions } = useSavedImport(plan);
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
        exerciseCount={getUsedExerciseIds(sessions).size}
      />
      <ListCard>
        <UploadStatusRow sessionIds={pastImport?.sessionIds ?? []} />
        {skippedRows.length > 0 && <SkippedRows rows={skippedRows} />}
        <ListRow
          icon={Undo2}
          title="Undo import"
          subtitle="Now, or later from Settings"
          hasChevron
          onPress={() => setIsUndoOpen(true)}
        />
      </ListCard>
      {isUndoOpen && pastImport && (
        <UndoImportSheet pastImport={pastImport} onClose={() => setIsUndoOpen(false)} onUndone={onUndone} />
      )}
    </Screen>
  );
}
