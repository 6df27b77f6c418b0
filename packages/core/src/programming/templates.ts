import { z } from 'zod';
import { isTimedExercise, type Exercise, type Muscle, type Pattern } from '../exercises';

export const planFocusSchema = z.enum(['full', 'upper', 'lower']);
export type PlanFocus = z.infer<typeof planFocusSchema>;

/** One main lift of a session. */
export interface LiftSlot {
  pattern: Pattern;
  /** When present, an exercise outside `defaultIds` fits only if its first primary muscle is listed. */
  muscles?: Muscle[];
  /** In order of preference. */
  defaultIds: string[];
}

const SQUAT: LiftSlot = {
  pattern: 'squat',
  defaultIds: [
    'back-squat',
    'goblet-squat',
    'smith-machine-squat',
    'leg-press',
    'kettlebell-goblet-squat',
    'front-squat',
    'band-squat',
    'bodyweight-squat',
    'bodyweight-lunge',
  ],
};
const SECOND_SQUAT: LiftSlot = {
  pattern: 'squat',
  defaultIds: ['leg-press', 'bulgarian-split-squat', 'barbell-lunge', 'bodyweight-lunge', 'step-up'],
};
const HINGE: LiftSlot = {
  pattern: 'hinge',
  defaultIds: [
    'romanian-deadlift',
    'dumbbell-romanian-deadlift',
    'smith-machine-romanian-deadlift',
    'kettlebell-deadlift',
    'barbell-hip-thrust',
    'machine-hip-thrust',
    'cable-pull-through',
    'band-deadlift',
    'glute-bridge',
    'single-leg-glute-bridge',
  ],
};
const HEAVY_HINGE: LiftSlot = { pattern: 'hinge', defaultIds: ['deadlift', ...HINGE.defaultIds] };
const PRESS: LiftSlot = {
  pattern: 'press',
  defaultIds: [
    'bench-press',
    'dumbbell-bench-press',
    'machine-chest-press',
    'smith-machine-bench-press',
    'incline-bench-press',
    'push-up',
    'incline-push-up',
  ],
};
const CHEST_PRESS: LiftSlot = { ...PRESS, muscles: ['chest', 'triceps'] };
const OVERHEAD_PRESS: LiftSlot = {
  pattern: 'press',
  muscles: ['shoulders'],
  defaultIds: [
    'overhead-press',
    'dumbbell-shoulder-press',
    'machine-shoulder-press',
    'smith-machine-shoulder-press',
    'kettlebell-shoulder-press',
    'band-shoulder-press',
    'pike-push-up',
  ],
};
const PULL: LiftSlot = {
  pattern: 'pull',
  defaultIds: [
    'barbell-row',
    'dumbbell-row',
    'seated-cable-row',
    'machine-row',
    'smith-machine-row',
    'kettlebell-row',
    'band-row',
    'inverted-row',
  ],
};
const ROW: LiftSlot = { ...PULL, muscles: ['upperBack'] };
const LAT_PULL: LiftSlot = {
  pattern: 'pull',
  muscles: ['lats'],
  defaultIds: ['lat-pulldown', 'machine-lat-pulldown', 'pull-up', 'chin-up', 'band-lat-pulldown'],
};

interface SessionTemplate {
  label: string;
  slots: LiftSlot[];
  /** The order breaks ties between equally trained muscles. */
  accessoryMuscles: Muscle[];
}

export const SESSION_TEMPLATES: Record<PlanFocus, SessionTemplate> = {
  full: {
    label: 'Full body',
    slots: [SQUAT, PRESS, PULL, HINGE],
    accessoryMuscles: [
      'shoulders',
      'abs',
      'biceps',
      'triceps',
      'calves',
      'hamstrings',
      'chest',
      'quads',
      'glutes',
    ],
  },
  upper: {
    label: 'Upper body',
    slots: [CHEST_PRESS, ROW, OVERHEAD_PRESS, LAT_PULL],
    accessoryMuscles: ['biceps', 'triceps', 'shoulders', 'chest', 'traps', 'abs'],
  },
  lower: {
    label: 'Lower body',
    slots: [SQUAT, HEAVY_HINGE, SECOND_SQUAT],
    accessoryMuscles: ['calves', 'abs', 'hamstrings', 'quads', 'glutes', 'abductors'],
  },
};

/** For each muscle, in order of preference. */
export const DEFAULT_ACCESSORY_IDS: Partial<Record<Muscle, string[]>> = {
  shoulders: ['dumbbell-lateral-raise', 'face-pull', 'machine-lateral-raise', 'band-pull-apart'],
  biceps: ['dumbbell-curl', 'cable-curl', 'barbell-curl', 'machine-curl', 'band-curl'],
  triceps: ['triceps-pushdown', 'dumbbell-triceps-extension', 'machine-triceps-extension', 'band-pushdown'],
  chest: ['machine-fly', 'cable-crossover', 'dumbbell-fly', 'band-fly'],
  traps: ['dumbbell-shrug', 'barbell-shrug'],
  abs: ['cable-crunch', 'hanging-knee-raise', 'lying-leg-raise', 'crunch'],
  calves: ['machine-calf-raise', 'dumbbell-calf-raise', 'bodyweight-calf-raise'],
  hamstrings: ['seated-leg-curl'],
  quads: ['leg-extension'],
  glutes: ['cable-glute-kickback'],
  abductors: ['hip-abduction', 'lateral-band-walk'],
};

/** Sets of up to nine reps do not suit these, so they are planned only when the lifter asks for them. */
export const EXPLOSIVE_LIFT_IDS: ReadonlySet<string> = new Set([
  'clean',
  'power-clean',
  'hang-clean',
  'clean-pull',
  'clean-and-jerk',
  'snatch',
  'power-snatch',
  'hang-snatch',
  'snatch-pull',
  'high-pull',
  'split-jerk',
  'kettlebell-clean',
  'kettlebell-snatch',
  'kettlebell-swing',
  'jump-squat',
]);

export function isLegLift({ pattern }: Exercise): boolean {
  return pattern === 'squat' || pattern === 'hinge';
}

/** A plan prescribes reps, so it cannot hold a timed exercise or a carry. */
export function isPlannable(exercise: Exercise): boolean {
  return !exercise.isArchived && !isTimedExercise(exercise);
}
