import type { GetExercise } from '../exercises';
import { isWorkingSet, type SessionSummary, type SetValues } from '../sessions';
import { getStateId } from './assisted-pairs';
import type { LiftContext } from './effective-load';
import { createLoadContext, type LifterSetup } from './lifter-setup';

/** The working sets of one exercise in one completed session. */
export interface LiftPerformance {
  session: Pick<SessionSummary, 'localDate' | 'dayType' | 'isBackoff'>;
  sets: readonly SetValues[];
  context: LiftContext;
}

/** Returns the performances by `getStateId`, oldest first. The most recently trained exercise is the last key. */
export function groupLiftPerformances(
  sessions: readonly SessionSummary[],
  getExercise: GetExercise,
  setup: LifterSetup,
): Map<string, LiftPerformance[]> {
  const performancesById = new Map<string, LiftPerformance[]>();
  for (const session of sessions) {
    for (const block of session.blocks) {
      const sets = block.sets.filter(isWorkingSet);
      if (sets.length === 0) continue;
      const stateId = getStateId(block.exerciseId);
      const performances = performancesById.get(stateId) ?? [];
      const last = performances.at(-1);
      if (last?.session === session && last.context.exercise.id === block.exerciseId) {
        last.sets = [...last.sets, ...sets];
      } else {
        const context = createLoadContext(getExercise(block.exerciseId), setup);
        performances.push({ session, sets, context: { ...context, bodyweightKg: session.bodyweightKg } });
      }
      performancesById.delete(stateId);
      performancesById.set(stateId, performances);
    }
  }
  return performancesById;
}
