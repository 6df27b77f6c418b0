import type { TrainingGoal } from './constraints';

interface GoalRule {
  note: string;
  accessoryCount: number;
  restChangeSec: number;
}

/** A goal changes the work around the day types, never their loads or reps. */
export const GOAL_RULES: Record<TrainingGoal, GoalRule> = {
  strength: { note: 'For strength: longer rests', accessoryCount: 1, restChangeSec: 30 },
  muscle: { note: 'For muscle: more accessories', accessoryCount: 3, restChangeSec: 0 },
  fatLoss: { note: 'For fat loss: shorter rests', accessoryCount: 2, restChangeSec: -30 },
  endurance: { note: 'For endurance: fewer leg sets', accessoryCount: 1, restChangeSec: 0 },
};
