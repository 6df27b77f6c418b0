import { MUSCLE_LABELS, type Exercise, type Muscle } from '@tracker/core';
import { memo, type ReactNode } from 'react';
import { BodyMap } from './body-map';

const SECONDARY_INTENSITY = 0.25;

export function formatMuscles(muscles: readonly Muscle[]): string {
  return muscles.map((muscle) => MUSCLE_LABELS[muscle]).join(', ');
}

/** The body map of one exercise. */
export const MuscleMap = memo(function MuscleMap({
  primaryMuscles,
  secondaryMuscles,
}: Pick<Exercise, 'primaryMuscles' | 'secondaryMuscles'>): ReactNode {
  const intensities: Partial<Record<Muscle, number>> = {};
  for (const muscle of secondaryMuscles) intensities[muscle] = SECONDARY_INTENSITY;
  for (const muscle of primaryMuscles) intensities[muscle] = 1;
  const muscleNames = formatMuscles([...primaryMuscles, ...secondaryMuscles]);
  return <BodyMap intensities={intensities} label={`Muscles worked: ${muscleNames || 'none'}`} />;
});
