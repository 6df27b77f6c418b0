import { findPreviousSet, getSetNumber, isWorkingSet, type SetLocation } from '@tracker/core';
import { useRef, type ReactNode } from 'react';
import { Sheet } from '../../../ui/sheets/sheet';
import { formatFullSet, getTarget } from '../set-labels';
import { SetForm, type SetFormProps } from './set-form';
import type { DraftValues } from './use-set-draft';

/** Every callback must unmount the sheet. */
interface SetSheetProps extends Omit<SetFormProps, 'valuesRef'> {
  location: SetLocation;
  /** Called instead of `onSave` when the sheet is dismissed with an invalid field. */
  onClose: () => void;
}

function describeSet(
  location: SetLocation,
  { context, progress }: Pick<SetFormProps, 'context' | 'progress'>,
): string {
  const { block, set } = location;
  const name = isWorkingSet(set)
    ? `Set ${getSetNumber(location)} of ${block.sets.filter(isWorkingSet).length}`
    : `Warm-up ${getSetNumber(location)}`;
  const target = getTarget(set);
  const reference = target ?? findPreviousSet(location, progress.previousSets);
  if (!reference) return name;
  return `${name} · ${target ? 'target' : 'previous'} ${formatFullSet(reference, context)}`;
}

/** Edits one set. Dismissing the sheet keeps valid changes without logging the set. */
export function SetSheet({ location, onClose, ...formProps }: SetSheetProps): ReactNode {
  const valuesRef = useRef<DraftValues | null>(null);

  function dismissSheet(): void {
    if (valuesRef.current) formProps.onSave(valuesRef.current);
    else onClose();
  }

  return (
    <Sheet
      title={formProps.context.exercise.name}
      subtitle={describeSet(location, formProps)}
      onClose={dismissSheet}
    >
      <SetForm {...formProps} valuesRef={valuesRef} />
    </Sheet>
  );
}
