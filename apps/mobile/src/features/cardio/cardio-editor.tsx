import {
  correctCardioEntry,
  getCardioTitle,
  joinTrackChunks,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  SECOND_MS,
  toLocalDate,
  type CardioEntry,
  type Session,
} from '@tracker/core';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useDocumentStore } from '../../data/hooks';
import { useServices } from '../../platform/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen, ScreenHeader } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { attemptSave } from '../../ui/toast';
import { useLeaveGuard } from '../../ui/use-leave-guard';
import { getBodyweightOnDate } from '../progress/bodyweight-log';
import { DateTimeField } from '../session-edit/date-time-field';
import { CardioFields, OptionalCardioFields } from './cardio-fields';
import { readTrackChunks } from './track-storage';
import { useCardioForm } from './use-cardio-form';

type SessionEdits = Partial<Pick<Session, 'title' | 'notes' | 'startedAt'>>;

/** The session keeps the length of its pauses, and a default title follows the activity. */
function applyEdits(
  session: Session,
  edits: SessionEdits,
  previous: CardioEntry,
  entry: CardioEntry,
): Session {
  const { startedAt, title, notes } = { ...session, ...edits };
  const elapsedMs = (session.endedAt ?? session.startedAt) - session.startedAt;
  const pausedMs = Math.max(0, elapsedMs - previous.durationSec * SECOND_MS);
  return {
    ...session,
    title: title.trim() === '' || title === getCardioTitle(previous) ? getCardioTitle(entry) : title.trim(),
    notes,
    startedAt,
    endedAt: startedAt + Math.round(entry.durationSec * SECOND_MS + pausedMs),
    localDate: toLocalDate(startedAt, session.utcOffsetMin),
    cardio: [entry, ...session.cardio.slice(1)],
  };
}

interface CardioEditorProps {
  session: Session;
  entry: CardioEntry;
  isNew: boolean;
}

export function CardioEditor({ session, entry, isNew }: CardioEditorProps): ReactNode {
  const { clock } = useServices();
  const documents = useDocumentStore();
  const form = useCardioForm(entry);
  const [edits, setEdits] = useState<SessionEdits>({});
  const [startError, setStartError] = useState<string>();
  const isEdited = form.isEdited || Object.keys(edits).length > 0;
  const { leaveScreen, leaveSheet } = useLeaveGuard(isEdited);

  function changeStart(startedAt: number): void {
    setEdits({ ...edits, startedAt });
    setStartError(startedAt > clock.getNow() ? 'Choose a time in the past.' : undefined);
  }

  function saveSession(): void {
    const changes = form.submitForm();
    if (!changes || startError !== undefined) return;
    const track = joinTrackChunks(readTrackChunks(documents, session));
    const edited = applyEdits(
      session,
      edits,
      entry,
      correctCardioEntry(entry, changes, form.units.split, track),
    );
    const body = isNew
      ? { ...edited, bodyweightKg: getBodyweightOnDate(documents, edited.localDate) }
      : { ...edited, editedAt: clock.getNow() };
    if (isEdited && !attemptSave(() => documents.saveBody('session', body))) return;
    leaveScreen(isNew ? () => router.replace(`/summary/${session.id}`) : undefined);
  }

  return (
    <Screen
      header={<ScreenHeader title={isNew ? 'Add cardio' : 'Edit session'} />}
      footer={<Button label={isNew ? 'Add session' : 'Save changes'} onPress={saveSession} />}
    >
      <CardioFields form={form} />
      {entry.splits.length > 0 && (
        <Banner
          icon={Info}
          title="Splits come from the recording"
          message="A different time or distance removes them, and best efforts then follow your totals. The route and charts stay."
        />
      )}
      <DateTimeField
        label="Start"
        timestamp={edits.startedAt ?? session.startedAt}
        utcOffsetMin={session.utcOffsetMin}
        error={startError}
        onChange={changeStart}
      />
      <OptionalCardioFields form={form} />
      <TextField
        label="Title"
        placeholder={getCardioTitle(form.values)}
        maxLength={MAX_NAME_LENGTH}
        value={edits.title ?? (session.title === getCardioTitle(entry) ? '' : session.title)}
        onChangeText={(title) => setEdits({ ...edits, title })}
      />
      <TextField
        multiline
        label="Note"
        placeholder="How did it go?"
        maxLength={MAX_NOTE_LENGTH}
        value={edits.notes ?? session.notes}
        onChangeText={(notes) => setEdits({ ...edits, notes })}
      />
      {leaveSheet}
    </Screen>
  );
}
