import { formatWeight, getPlannedKg, type LoadContext, type PlannedExercise } from '@tracker/core';
import type { ReactNode } from 'react';
import { Quantity } from '../../ui/metric';
import { Text } from '../../ui/text';
import type { TextVariantName } from '../../ui/theme/typography';

/** Returns `102.5`, `+10` for added weight or `−30` for assistance. */
export function formatPlannedWeight(kg: number, { exercise, unit }: LoadContext): string {
  if (exercise.tracking === 'weightReps' || kg === 0) return formatWeight(kg, unit);
  return `${exercise.tracking === 'assisted' ? '−' : '+'}${formatWeight(kg, unit)}`;
}

export function needsStartingLoad({ needsLoad, chosenKg }: PlannedExercise): boolean {
  return needsLoad && chosenKg === undefined;
}

interface PlannedLoadProps {
  planned: PlannedExercise;
  context: LoadContext;
  variant?: TextVariantName;
}

/** The number that leads a planned exercise: its load, or its reps when it has no load. */
export function PlannedLoad({ planned, context, variant }: PlannedLoadProps): ReactNode {
  const kg = getPlannedKg(planned);
  if (needsStartingLoad(planned))
    return (
      <Text variant="bodyStrong" color="accent">
        Set a weight
      </Text>
    );
  if (kg === 0) {
    const reps = planned.sets[0]?.reps ?? 0;
    return <Quantity variant={variant} value={String(reps)} unit={reps === 1 ? 'rep' : 'reps'} />;
  }
  return <Quantity variant={variant} value={formatPlannedWeight(kg, context)} unit={context.unit} />;
}
