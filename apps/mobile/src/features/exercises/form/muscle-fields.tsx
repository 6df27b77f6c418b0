import { MUSCLE_LABELS, muscleSchema } from '@tracker/core';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/layout';
import { ChipGroup } from '../chip-group';
import { MuscleMap } from '../muscle-map';
import { toggleValue } from '../toggle-value';
import type { ExerciseForm } from './use-exercise-form';

export function MuscleFields({ form }: { form: ExerciseForm }): ReactNode {
  const { primaryMuscles, secondaryMuscles } = form.draft;
  return (
    <>
      <ChipGroup
        title="Main muscles"
        values={muscleSchema.options}
        labels={MUSCLE_LABELS}
        selection={primaryMuscles}
        onPress={(muscle) => form.updateDraft({ primaryMuscles: toggleValue(primaryMuscles, muscle) })}
      />
      {primaryMuscles.length + secondaryMuscles.length > 0 && (
        <>
          <ChipGroup
            title="Also works"
            values={muscleSchema.options.filter((muscle) => !primaryMuscles.includes(muscle))}
            labels={MUSCLE_LABELS}
            selection={secondaryMuscles}
            onPress={(muscle) =>
              form.updateDraft({ secondaryMuscles: toggleValue(secondaryMuscles, muscle) })
            }
          />
          <Card>
            <MuscleMap primaryMuscles={primaryMuscles} secondaryMuscles={secondaryMuscles} />
          </Card>
        </>
      )}
    </>
  );
}
