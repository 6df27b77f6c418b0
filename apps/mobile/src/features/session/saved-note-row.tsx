import type { Session } from '@tracker/core';
import type { ReactNode } from 'react';
import { useDocumentStore } from '../../data/hooks';
import { attemptSave } from '../../ui/toast';
import { SessionNoteRow } from './session-note-row';

/** The note of a completed session; each edit is saved at once. */
export function SavedNoteRow({ session }: { session: Session }): ReactNode {
  const documents = useDocumentStore();

  function saveNote(notes: string): void {
    attemptSave(() => documents.saveBody('session', { ...session, notes }));
  }

  return <SessionNoteRow notes={session.notes} onChange={saveNote} />;
}
