import { type Exercise, type LoadContext } from '@tracker/core';
import type { ReactNode } from 'react';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { LargeStepper } from './large-stepper';
import { LargeInput } from './set-input';
import type { SetDraft } from './use-set-draft';

export interface WeightEditorProps {
  draft: SetDraft;
  context: LoadContext;
  hint: ReactNode;
}

function describeWeight({ tracking, equipment }: Exercise): string {
  if (tracking === 'bodyweight') return 'Added to your bodyweight';
  if (tracking === 'assisted') return 'Assistance';
  return equipment === 'dumbbell' ? 'Per dumbbell' : 'Weight';
}

/** Edits the weight of an exercise that is not loaded with plates. */
export function WeightEditor({
  draft,
  context: { exercise, unit },
  hint,
  autoFocus,
}: WeightEditorProps & { autoFocus: boolean }): ReactNode {
  return (
    <Column gap={4}>
      <LargeStepper label="weight" canDecrease={draft.values.kg > 0} onStep={draft.stepWeight}>
        <LargeInput
          label={`Weight in ${unit}`}
          field={draft.weightField}
          unit={unit}
          variant="display2"
          autoFocus={autoFocus}
        />
      </LargeStepper>
      <Text variant="footnote" color="textSecondary" align="center">
        {describeWeight(exercise)}
      </Text>
      <Column aria-live="polite" align="center" style={{ minHeight: 24 }}>
        {hint}
      </Column>
    </Column>
  );
}
