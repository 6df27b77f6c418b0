import type { Session } from '@tracker/core';
import type { ReactNode } from 'react';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { attemptSave } from '../../ui/toast';
import { useLeaveGuard } from '../../ui/use-leave-guard';
import { DraftScreen } from '../logger/draft-screen';
import { DateTimeField } from './date-time-field';
import { useSessionForm } from './use-session-form';

interface SessionFormProps {
  title: string;
  createInitialSession: () => Session;
  /** Called only when the user changed something. */
  storeSession: (session: Session) => void;
}

export function SessionForm({ title, createInitialSession, storeSession }: SessionFormProps): ReactNode {
  const form = useSessionForm(createInitialSession);
  const { draft, minutesField } = form;
  const { leaveScreen, leaveSheet } = useLeaveGuard(form.hasChanges);

  function saveSession(): void {
    const session = form.submitForm();
    if (session && (!form.hasChanges || attemptSave(() => storeSession(session)))) leaveScreen();
  }

  return (
    <DraftScreen
      title={title}
      draft={draft}
      editor={form.editor}
      nameError={form.nameError}
      saveError={form.saveError}
      saveLabel="Save session"
      onSave={saveSession}
    >
      <DateTimeField
        label="Start"
        timestamp={draft.startedAt}
        utcOffsetMin={draft.utcOffsetMin}
        error={form.startError}
        onChange={form.changeStart}
      />
      <TextField
        label="Duration"
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        value={minutesField.text}
        error={minutesField.error}
        onChangeText={minutesField.onChangeText}
        trailing={
          <Text color="textSecondary" style={{ paddingRight: 12 }}>
            minutes
          </Text>
        }
      />
      {leaveSheet}
    </DraftScreen>
  );
}
