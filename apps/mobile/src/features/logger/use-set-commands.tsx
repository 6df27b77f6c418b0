import {
  getHeaviestSetKg,
  insertSet,
  isLogged,
  isUnusualLoad,
  isWorkingSet,
  removeSet,
  type ExerciseBlock,
  type LoadContext,
  type SetChanges,
  type SetEntry,
} from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { showToast } from '../../ui/toast';
import { isPerformedSet, type SessionEditor } from './session-editor';
import { findMissingField, type SetField } from './set-fields';
import { getSetName } from './set-labels';
import { SetSheet } from './set-sheet/set-sheet';
import { UnusualLoadSheet } from './unusual-load-sheet';
import type { ExerciseProgress } from './use-exercise-progress';

export interface SetCommands {
  openSet(set: SetEntry, field: SetField): void;
  toggleLogged(set: SetEntry): void;
  toggleWarmup(set: SetEntry): void;
  deleteSet(set: SetEntry): void;
}

interface SetWrite {
  setId: string;
  changes: SetChanges & Pick<SetEntry, 'kg'>;
  shouldLog: boolean;
}

type OpenSheet =
  | { kind: 'edit'; setId: string; field: SetField; changes?: SetChanges }
  | ({ kind: 'confirm'; heaviestKg: number } & SetWrite);

/** Returns the commands of a block's rows, and the sheet that they open, which the caller renders. */
export function useSetCommands(
  block: ExerciseBlock,
  context: LoadContext,
  progress: ExerciseProgress,
  editor: SessionEditor,
): { commands: SetCommands; setSheet: ReactNode } {
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const [confirmedKg, setConfirmedKg] = useState(0);
  const isPerformed = (set: SetEntry): boolean => isPerformedSet(set, editor.mode);

  function commitWrite({ setId, changes, shouldLog }: SetWrite): void {
    if (shouldLog) editor.logSet(setId, changes);
    else editor.updateSet(setId, changes);
    setOpenSheet(null);
  }

  /** Asks first when the write would record an unusual load that the user has not confirmed. */
  function requestWrite(set: SetEntry, changes: SetWrite['changes'], shouldLog: boolean): void {
    const write = { setId: set.id, changes, shouldLog };
    const { kg } = changes;
    const recordsLoad = shouldLog || (kg !== set.kg && isPerformed({ ...set, kg }));
    const isExpected = kg <= Math.max(confirmedKg, set.targetKg ?? 0);
    const heaviestKg = getHeaviestSetKg(block.sets.filter(isPerformed), progress.priorHeaviestKg);
    if (recordsLoad && !isExpected && heaviestKg !== null && isUnusualLoad(kg, heaviestKg))
      setOpenSheet({ kind: 'confirm', heaviestKg, ...write });
    else commitWrite(write);
  }

  const commands: SetCommands = {
    openSet: (set, field) => setOpenSheet({ kind: 'edit', setId: set.id, field }),
    toggleWarmup: (set) => editor.updateSet(set.id, { type: isWorkingSet(set) ? 'warmup' : 'normal' }),
    toggleLogged(set) {
      const missingField = findMissingField(set, context.exercise);
      if (isLogged(set)) editor.updateSet(set.id, { loggedAt: null });
      else if (missingField) setOpenSheet({ kind: 'edit', setId: set.id, field: missingField });
      else requestWrite(set, { kg: set.kg }, true);
    },
    deleteSet(set) {
      const index = block.sets.indexOf(set);
      setOpenSheet(null);
      if (!editor.updateSession((session) => removeSet(session, set.id))) return;
      showToast(`${context.exercise.name} ${getSetName({ block, set })} deleted`, {
        label: 'Undo',
        onPress: () => editor.updateSession((session) => insertSet(session, block.id, index, set)),
      });
    },
  };

  function renderSheet(): ReactNode {
    const set = block.sets.find(({ id }) => id === openSheet?.setId);
    if (!openSheet || !set) return null;
    if (openSheet.kind === 'edit') {
      return (
        <SetSheet
          key={set.id}
          location={{ block, set }}
          set={{ ...set, ...openSheet.changes }}
          context={context}
          progress={progress}
          mode={editor.mode}
          initialField={openSheet.field}
          onSave={(values) => requestWrite(set, values, false)}
          onLog={(values) => requestWrite(set, values, true)}
          onDelete={() => commands.deleteSet(set)}
          onClose={() => setOpenSheet(null)}
        />
      );
    }
    const { changes, heaviestKg } = openSheet;
    return (
      <UnusualLoadSheet
        kg={changes.kg}
        heaviestKg={heaviestKg}
        context={context}
        onConfirm={() => {
          setConfirmedKg(changes.kg);
          commitWrite(openSheet);
        }}
        onClose={() =>
          setOpenSheet({ kind: 'edit', setId: set.id, field: 'weight', changes: { ...changes, kg: set.kg } })
        }
      />
    );
  }

  return { commands, setSheet: renderSheet() };
}
