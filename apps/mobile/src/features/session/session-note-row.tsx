import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../ui/list';
import { NoteSheet } from '../../ui/sheets/note-sheet';

export function SessionNoteRow({
  notes,
  onChange,
}: {
  notes: string;
  onChange: (notes: string) => void;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={NotebookPen}
        title={notes === '' ? 'Add a session note' : 'Session note'}
        subtitle={notes === '' ? undefined : notes}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NoteSheet
          title="Session note"
          placeholder="How did it go?"
          note={notes}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
