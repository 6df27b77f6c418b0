import { buildLifterSnapshot, SCORE_COMPONENTS, type LifterSnapshot, type WorkoutPlan } from '@tracker/core';
import { useLifterState } from '../plan/use-lifter-state';
import { getComponentCopy } from '../score/component-copy';
import { useScore } from '../score/use-score';

/** Returns a function, so that the records are read only when a message is sent. */
export function useSnapshotBuilder(plan: WorkoutPlan): () => LifterSnapshot {
  const lifter = useLifterState();
  const { score, change } = useScore();
  return () =>
    buildLifterSnapshot(lifter, plan, {
      total: score.total,
      values: score.values,
      drivers: change?.drivers ?? [],
      advice: Object.fromEntries(
        SCORE_COMPONENTS.map((component) => [
          component,
          getComponentCopy(component, score.measures, lifter.profile).advice,
        ]),
      ),
    });
}
