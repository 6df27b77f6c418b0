import { MAX_REPS, MAX_RPE, MIN_RPE, RPE_STEP, type WeightUnit } from '@tracker/core';
import type { ReactNode } from 'react';
import { Stepper, type StepDirection } from '../../../ui/stepper';
import { STEPPER_INPUT_STYLE } from '../../../ui/stepper-input-style';
import { Text } from '../../../ui/text';
import { SetInput } from './set-input';
import type { SetDraft } from './use-set-draft';

const TYPICAL_RPE = 8;

export function RepsStepper({ draft, autoFocus }: { draft: SetDraft; autoFocus: boolean }): ReactNode {
  const { reps } = draft.values;
  return (
    <Stepper
      label="reps"
      caption="Reps"
      canDecrease={reps > 0}
      canIncrease={reps < MAX_REPS}
      onStep={(direction) => draft.changeValues({ reps: reps + direction })}
    >
      <SetInput
        autoFocus={autoFocus}
        aria-label="Reps"
        field={draft.repsField}
        inputMode="numeric"
        variant="title1"
        style={STEPPER_INPUT_STYLE}
      />
    </Stepper>
  );
}

/** The weight of a carry or a sled, whose main values are distance and time. */
export function WeightStepper({
  draft,
  unit,
  autoFocus,
}: {
  draft: SetDraft;
  unit: WeightUnit;
  autoFocus: boolean;
}): ReactNode {
  return (
    <Stepper label="weight" caption={unit} canDecrease={draft.values.kg > 0} onStep={draft.stepWeight}>
      <SetInput
        autoFocus={autoFocus}
        aria-label={`Weight in ${unit}`}
        field={draft.weightField}
        variant="title1"
        style={STEPPER_INPUT_STYLE}
      />
    </Stepper>
  );
}

/** The first step selects the target RPE; stepping below the minimum clears the value. */
export function RpeStepper({ draft, targetRpe }: { draft: SetDraft; targetRpe: number | null }): ReactNode {
  const { rpe } = draft.values;

  function stepRpe(direction: StepDirection): void {
    const nextRpe = rpe === null ? (targetRpe ?? TYPICAL_RPE) : rpe + direction * RPE_STEP;
    draft.changeValues({ rpe: nextRpe < MIN_RPE ? null : nextRpe });
  }

  return (
    <Stepper
      label="RPE"
      caption={rpe === MIN_RPE ? 'or easier' : 'RPE'}
      canIncrease={rpe !== MAX_RPE}
      onStep={stepRpe}
    >
      <Text variant="title1" color={rpe === null ? 'textTertiary' : 'textPrimary'}>
        {rpe ?? '–'}
      </Text>
    </Stepper>
  );
}
