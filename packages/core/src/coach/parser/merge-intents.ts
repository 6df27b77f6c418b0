import type { CoachIntent, ExerciseMention } from '../intents';

function isOnlyExercise(exercises: readonly ExerciseMention[], mention: ExerciseMention | null): boolean {
  return exercises.every(({ name }) => name === mention?.name);
}

/** Returns the one intent that two clauses express together, or null when they are separate requests. */
function mergePair(first: CoachIntent, second: CoachIntent): CoachIntent | null {
  if (JSON.stringify(first) === JSON.stringify(second)) return first;
  // "My knee hurt, but it's fine now", and the reverse.
  if (
    (first.type === 'reportInjury' || first.type === 'clearInjury') &&
    (second.type === 'reportInjury' || second.type === 'clearInjury')
  ) {
    const isRestated = first.bodyParts.every(({ bodyPart, side }) =>
      second.bodyParts.some((other) => other.bodyPart === bodyPart && other.side === side),
    );
    return isRestated ? second : null;
  }
  // "Drop the lunges and do step-ups instead."
  if (
    first.type === 'excludeExercise' &&
    second.type === 'swapExercise' &&
    isOnlyExercise(first.exercises, second.from)
  ) {
    return { ...second, period: first.period === 'lasting' ? second.period : first.period };
  }
  // "Hotel gym this week, no barbell, just dumbbells."
  if (first.type === 'setEquipment' && second.type === 'setEquipment') {
    return {
      type: 'setEquipment',
      base: second.base === 'current' ? first.base : second.base,
      available: [...first.available, ...second.available],
      unavailable: [...first.unavailable, ...second.unavailable],
      unavailableExercises: [...first.unavailableExercises, ...second.unavailableExercises],
      period: first.period === 'lasting' ? second.period : first.period,
    };
  }
  // "I'm in a rush, 20 minutes at most."
  if (first.type === 'setTimeLimit' && second.type === 'setTimeLimit') {
    if (first.minutes === null) return second;
    return second.minutes === null ? first : null;
  }
  if (first.type === 'setGoal' && second.type === 'setGoal') return first.goal ? first : second;
  if (first.type === 'setSchedule' && second.type === 'setSchedule')
    return second.daysPerWeek === null ? first : second;
  return null;
}

export function mergeIntents(intents: readonly CoachIntent[]): CoachIntent[] {
  const results: CoachIntent[] = [];
  for (const intent of intents) {
    const mergedIntents = results.map((earlier) => mergePair(earlier, intent));
    const merged = mergedIntents.find((candidate) => candidate !== null);
    if (merged) results[mergedIntents.indexOf(merged)] = merged;
    else results.push(intent);
  }
  return results;
}
