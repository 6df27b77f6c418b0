import type { PlannedExercise } from '@tracker/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLoadContext } from '../../data/hooks';
import { Button } from '../../ui/button';
import { LoadSheet } from './load-sheet';
import { needsStartingLoad } from './planned-load';
import type { TodayPlan } from './use-plan';
import { usePlanChoices } from './use-plan-choices';
import { useStartPlan } from './use-start-plan';

function StartingLoadButton({
  planned,
  generatedId,
}: {
  planned: PlannedExercise;
  generatedId: string;
}): ReactNode {
  const context = useLoadContext(planned.exerciseId);
  const { choices, editExercise } = usePlanChoices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button fill label="Choose weight" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <LoadSheet
          planned={planned}
          context={context}
          onSave={(chosenKg) =>
            editExercise(generatedId, { ...choices.exerciseEdits[generatedId], chosenKg })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Asks for each missing starting load, then starts the workout. */
export function StartPlanButton({ plan, generatedPlan }: TodayPlan): ReactNode {
  const startPlan = useStartPlan();
  const index = plan.exercises.findIndex(needsStartingLoad);
  const planned = plan.exercises[index];
  const generated = generatedPlan.exercises[index];
  if (planned && generated)
    return <StartingLoadButton planned={planned} generatedId={generated.exerciseId} />;

  function startWorkout(): void {
    if (startPlan(plan)) router.replace('/workout');
  }

  return <Button fill label="Start workout" onPress={startWorkout} />;
}
