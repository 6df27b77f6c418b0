import { MAX_CARDIO_ENTRIES_PER_SESSION, type CardioEntry } from '@tracker/core';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState, type ReactNode } from 'react';
import { DividedList } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { CardioEntryRow } from '../cardio/cardio-entry-row';
import { CardioEntrySheet } from '../cardio/cardio-entry-sheet';
import type { SessionEditor } from './session-editor';

export function CardioEntries({
  entries,
  editor,
}: {
  entries: readonly CardioEntry[];
  editor: SessionEditor;
}): ReactNode {
  const [openEntry, setOpenEntry] = useState<CardioEntry | 'new' | null>(null);
  const closeSheet = (): void => setOpenEntry(null);

  function saveEntries(cardio: CardioEntry[]): void {
    if (editor.updateSession((session) => ({ ...session, cardio }))) closeSheet();
  }

  return (
    <>
      <DividedList>
        {entries.map((entry) => (
          <CardioEntryRow key={entry.id} entry={entry} onPress={() => setOpenEntry(entry)} />
        ))}
        {entries.length < MAX_CARDIO_ENTRIES_PER_SESSION && (
          <ListRow icon={HeartPulse} title="Add cardio" hasChevron onPress={() => setOpenEntry('new')} />
        )}
      </DividedList>
      {openEntry === 'new' && (
        <CardioEntrySheet
          entry={null}
          onSave={(entry) => saveEntries([...entries, entry])}
          onClose={closeSheet}
        />
      )}
      {openEntry !== 'new' && openEntry && (
        <CardioEntrySheet
          entry={openEntry}
          onSave={(saved) => saveEntries(entries.map((entry) => (entry.id === openEntry.id ? saved : entry)))}
          onRemove={() => saveEntries(entries.filter((entry) => entry.id !== openEntry.id))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
