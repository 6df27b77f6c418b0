import { updateSetAndCarryWeight, type Session } from '@tracker/core';
import { useEffect, useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { hideToast } from '../../ui/toast';
import { updateWithinSetLimit, type EditorMode, type SessionEditor } from './session-editor';

export interface DraftSession {
  draft: Session;
  editor: SessionEditor;
  hasChanges: boolean;
}

/** Holds a session in memory for the exercise cards to edit. Storing it is up to the caller. */
export function useDraftSession(
  mode: Exclude<EditorMode, 'active'>,
  createInitialSession: () => Session,
): DraftSession {
  const [store] = useState(() => createStore<Session>(createInitialSession));
  const draft = useStore(store);
  const editor = useMemo((): SessionEditor => {
    const updateSession: SessionEditor['updateSession'] = (update) => {
      store.setState((session) => updateWithinSetLimit(session, update), true);
      return true;
    };
    const updateSet: SessionEditor['logSet'] = (setId, changes = {}) =>
      updateSession((session) => updateSetAndCarryWeight(session, setId, changes));
    // The sets of a draft stay pending until it is stored.
    return { mode, updateSession, updateSet, logSet: updateSet };
  }, [mode, store]);
  // An offer to undo a deleted set cannot outlive the draft.
  useEffect(() => hideToast, []);
  return { draft, editor, hasChanges: JSON.stringify(draft) !== JSON.stringify(store.getInitialState()) };
}
