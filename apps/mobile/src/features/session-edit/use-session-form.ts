import {
  completeEditedSession,
  getEditedSetsError,
  MINUTE_MS,
  parseSessionMinutes,
  rescheduleSession,
  type Session,
} from '@tracker/core';
import { useState } from 'react';
import { useCatalog } from '../../data/hooks';
import { useServices } from '../../platform/services-context';
import { useNow } from '../../platform/use-clock';
import { useNumberField, type NumberField } from '../../ui/number-input';
import { useDraftSession, type DraftSession } from '../logger/use-draft-session';

interface SessionForm extends DraftSession {
  minutesField: NumberField;
  nameError: string | null;
  startError: string | undefined;
  saveError: string | null;
  changeStart: (timestamp: number) => void;
  /** Returns the session to store, or null after showing why it cannot be stored. */
  submitForm: () => Session | null;
}

export function useSessionForm(createInitialSession: () => Session): SessionForm {
  const { clock } = useServices();
  const { getExercise } = useCatalog();
  const now = useNow(MINUTE_MS);
  const { draft, editor, hasChanges } = useDraftSession('past', createInitialSession);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const durationMs = (draft.endedAt ?? draft.startedAt) - draft.startedAt;
  const minutesField = useNumberField(
    String(Math.round(durationMs / MINUTE_MS)),
    parseSessionMinutes,
    (minutes) =>
      editor.updateSession((session) => ({ ...session, endedAt: session.startedAt + minutes * MINUTE_MS })),
  );

  const nameError = draft.title.trim() === '' ? 'Give your workout a name.' : null;
  const startError = draft.startedAt > now ? 'Pick a start time in the past.' : undefined;
  const contentError = getEditedSetsError(draft, getExercise);
  const firstError = nameError ?? startError ?? minutesField.error ?? contentError;

  return {
    draft,
    editor,
    hasChanges,
    minutesField,
    startError,
    nameError: hasSubmitted ? nameError : null,
    saveError: hasSubmitted ? firstError : null,
    changeStart(timestamp) {
      // A session in the device's time zone follows its daylight saving; one from another zone keeps its offset.
      const isInDeviceZone = clock.getUtcOffsetMin(draft.startedAt) === draft.utcOffsetMin;
      const utcOffsetMin = isInDeviceZone ? clock.getUtcOffsetMin(timestamp) : draft.utcOffsetMin;
      const startedAt = timestamp + (draft.utcOffsetMin - utcOffsetMin) * MINUTE_MS;
      editor.updateSession((session) => rescheduleSession(session, startedAt, utcOffsetMin));
    },
    submitForm() {
      setHasSubmitted(true);
      return firstError === null ? completeEditedSession(draft, clock.getNow()) : null;
    },
  };
}
