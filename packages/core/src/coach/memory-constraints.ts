import { MAX_CONSTRAINT_COUNT, NO_CONSTRAINTS, type TrainingConstraints } from '../programming';
import type { LocalDate } from '../time';
import { isMemoryActive, type CoachFact, type CoachMemory } from './memory';

function appendItems<TItem>(items: readonly TItem[], addedItems: readonly TItem[]): TItem[] {
  return [...new Set([...items, ...addedItems])].slice(-MAX_CONSTRAINT_COUNT);
}

/** Asking for an exercise overrides earlier facts that kept it out. */
function allowExercise(constraints: TrainingConstraints, exerciseId: string): TrainingConstraints {
  return {
    ...constraints,
    excludedExerciseIds: constraints.excludedExerciseIds.filter((id) => id !== exerciseId),
    swaps: constraints.swaps.filter(({ fromId }) => fromId !== exerciseId),
  };
}

function applyFact(constraints: TrainingConstraints, fact: CoachFact): TrainingConstraints {
  switch (fact.kind) {
    case 'injury':
      return { ...constraints, injuredBodyParts: appendItems(constraints.injuredBodyParts, [fact.bodyPart]) };
    case 'exclusion':
      return {
        ...constraints,
        excludedExerciseIds: appendItems(constraints.excludedExerciseIds, fact.exercise.ids),
      };
    case 'preference': {
      const preferredExerciseIds = appendItems(constraints.preferredExerciseIds, [fact.selectedId]);
      return allowExercise({ ...constraints, preferredExerciseIds }, fact.selectedId);
    }
    case 'swap': {
      const { exercise, selectedId: toId } = fact;
      // The generator follows one swap, so A → B and then B → C must also give A → C.
      const earlierSwaps = constraints.swaps.map((swap) =>
        exercise.ids.includes(swap.toId) ? { ...swap, toId } : swap,
      );
      const swaps = appendItems(
        earlierSwaps,
        exercise.ids.map((fromId) => ({ fromId, toId })),
      );
      return allowExercise({ ...constraints, swaps }, toId);
    }
    case 'equipment':
      return { ...constraints, equipment: fact.equipment };
    case 'timeLimit':
      return { ...constraints, timeLimitMin: fact.minutes };
    case 'goal':
      return { ...constraints, goal: fact.goal };
    case 'schedule':
      return { ...constraints, daysPerWeek: fact.daysPerWeek };
    case 'fatigue':
      return { ...constraints, isFatigued: true };
  }
}

/** A temporary fact overrides a lasting one, and otherwise a newer fact overrides an older one. */
export function getTrainingConstraints(
  memories: readonly CoachMemory[],
  date: LocalDate,
): TrainingConstraints {
  return memories
    .filter((memory) => isMemoryActive(memory, date))
    .sort((a, b) => Number(a.dates !== null) - Number(b.dates !== null) || a.updatedAt - b.updatedAt)
    .reduce((constraints, { fact }) => applyFact(constraints, fact), NO_CONSTRAINTS);
}
