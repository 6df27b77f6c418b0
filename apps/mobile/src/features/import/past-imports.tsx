import {
  CSV_FORMAT_LABELS,
  formatCount,
  formatRelativeDate,
  formatTimeOfDay,
  listPastImports,
  type PastImport,
} from '@tracker/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useHistory } from '../../data/hooks';
import { getLocalDate } from '../../platform/clock';
import { useServices } from '../../platform/services-context';
import { useToday } from '../../platform/use-clock';
import { TextButton } from '../../ui/button';
import { ListCard, ListRow, Section } from '../../ui/list';
import { UndoImportSheet } from './undo-import-sheet';

export function PastImports(): ReactNode {
  const { clock } = useServices();
  const today = useToday();
  const history = useHistory();
  const pastImports = useMemo(() => listPastImports(history.sessions), [history]);
  const [importToUndo, setImportToUndo] = useState<PastImport | null>(null);
  if (pastImports.length === 0) return null;

  function renderRow(pastImport: PastImport): ReactNode {
    const { format, importedAt, sessionIds } = pastImport;
    const title = `${formatCount(sessionIds.length, 'workout')} from ${CSV_FORMAT_LABELS[format]}`;
    const date = formatRelativeDate(getLocalDate(clock, importedAt), today);
    return (
      <ListRow
        key={importedAt}
        title={title}
        subtitle={`${date}, ${formatTimeOfDay(importedAt, clock.getUtcOffsetMin(importedAt))}`}
        trailing={
          <TextButton
            label="Undo"
            spokenLabel={`Undo import of ${title}`}
            onPress={() => setImportToUndo(pastImport)}
          />
        }
      />
    );
  }

  return (
    <Section title="Past imports">
      <ListCard>{pastImports.map(renderRow)}</ListCard>
      {importToUndo && <UndoImportSheet pastImport={importToUndo} onClose={() => setImportToUndo(null)} />}
    </Section>
  );
}
