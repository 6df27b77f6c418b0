import { randomUUID } from 'node:crypto';
import {
  addDays,
  BUNDLED_CATALOG,
  buildWorkoutRequest,
  convertPlanToSession,
  DEFAULT_SETTINGS,
  generateWorkout,
  NO_CONSTRAINTS,
  type LifterState,
  type Profile,
  type Session,
  type SetEntry,
  type TrainingConstraints,
  type WorkoutPlan,
} from '../src';
import { buildHistory, buildLiftSession, buildProfile, buildSession, NOW, TODAY } from './builders';

export interface LifterFields extends Partial<Omit<LifterState, 'profile' | 'constraints'>> {
  profile?: Partial<Profile>;
  constraints?: Partial<TrainingConstraints>;
  sessions?: Session[];
}

export function buildLifter({
  profile,
  constraints,
  sessions = [],
  ...fields
}: LifterFields = {}): LifterState {
  return {
    profile: buildProfile(profile),
    constraints: { ...NO_CONSTRAINTS, ...constraints },
    history: buildHistory(sessions),
    settings: DEFAULT_SETTINGS,
    exerciseSettings: [],
    catalog: BUNDLED_CATALOG,
    readiness: null,
    today: TODAY,
    now: NOW,
    ...fields,
  };
}

export function generatePlan(fields: LifterFields = {}) {
  return generateWorkout(buildWorkoutRequest(buildLifter(fields)));
}

export function listExerciseIds(plan: WorkoutPlan, role?: 'main' | 'accessory') {
  return plan.exercises
    .filter((planned) => !role || planned.role === role)
    .map(({ exerciseId }) => exerciseId);
}

export function findPlanned(plan: WorkoutPlan, exerciseId: string) {
  return plan.exercises.find((planned) => planned.exerciseId === exerciseId)!;
}

/** Returns a manual session whose one set has an Epley value of `e1rmKg`. */
export function buildRecordSession(exerciseId: string, e1rmKg: number, ageDays = 4) {
  return buildLiftSession(exerciseId, [{ kg: 0.75 * e1rmKg, reps: 10 }], {
    localDate: addDays(TODAY, -ageDays),
  });
}

/** Returns `plan` as a completed session, with `changes` applied to every working set. */
function completePlan(plan: WorkoutPlan, localDate: string, changes: Partial<SetEntry> = {}) {
  const fields = convertPlanToSession(plan, randomUUID);
  const blocks = fields.blocks.map((block) => ({
    ...block,
    sets: block.sets.map((set) => ({ ...set, ...(set.type === 'normal' && changes), loggedAt: NOW })),
  }));
  return buildSession({ ...fields, blocks, localDate });
}

/** Generates and completes one plan a day, ending yesterday. */
export function followPlans(
  sessionCount: number,
  fields: LifterFields = {},
  changes: Partial<SetEntry> = {},
) {
  const sessions = [...(fields.sessions ?? [])];
  const plans = Array.from({ length: sessionCount }, (_, index) => {
    const today = addDays(TODAY, index - sessionCount);
    const plan = generatePlan({ ...fields, sessions, today });
    sessions.push(completePlan(plan, today, changes));
    return plan;
  });
  return { plans, sessions };
}
