import { isWorkingSet, MAX_REPS, MAX_RPE, MIN_RPE, RPE_STEP } from '@tracker/core';
import type { ReactNode } from 'react';
import { NumberInput } from '../../../ui/number-input';
import { Pressable } from '../../../ui/pressable';
import { SelectionMark } from '../../../ui/selectable';
import { Stepper, type StepDirection } from '../../../ui/stepper';
import { Text } from '../../../ui/text';
import { BUTTON_HEIGHT, RADII } from '../../../ui/theme/metrics';
import { createStyles } from '../../../ui/theme/theme';
import type { SetDraft } from './use-set-draft';

const TYPICAL_RPE = 8;

export function RepsStepper({ draft }: { draft: SetDraft }): ReactNode {
  const styles = useStyles();
  const { reps } = draft.values;
  return (
    <Stepper
      label="reps"
      caption="Reps"
      canDecrease={reps > 0}
      canIncrease={reps < MAX_REPS}
      onStep={(direction) => draft.changeValues({ reps: reps + direction })}
    >
      <NumberInput
        aria-label="Reps"
        field={draft.repsField}
        inputMode="numeric"
        variant="title1"
        hitSlop={8}
        style={styles.repsInput}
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

export function WarmupToggle({ draft }: { draft: SetDraft }): ReactNode {
  const styles = useStyles();
  const isWarmup = !isWorkingSet(draft.values);
  return (
    <Pressable
      role="checkbox"
      aria-label="Warm-up"
      aria-checked={isWarmup}
      onPress={() => draft.changeValues({ type: isWarmup ? 'normal' : 'warmup' })}
      style={styles.toggle}
    >
      <SelectionMark isSelected={isWarmup} isSquare />
      <Text variant="bodyStrong">Warm-up</Text>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  repsInput: { width: '100%', minHeight: 32, textAlign: 'center' },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceRaised,
  },
}));
