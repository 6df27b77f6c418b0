import { z } from 'zod';
import { equipmentSchema, exerciseIdSchema, type Exercise, type Muscle, type Pattern } from '../exercises';
import { profileSchema } from '../profile';

export const MIN_TIME_LIMIT_MIN = 5;
export const MAX_TIME_LIMIT_MIN = 600;
export const MAX_CONSTRAINT_COUNT = 300;

export const bodyPartSchema = z.enum([
  'neck',
  'shoulder',
  'chest',
  'upperBack',
  'lowerBack',
  'arm',
  'elbow',
  'wrist',
  'abs',
  'hip',
  'groin',
  'hamstring',
  'quad',
  'knee',
  'calf',
  'ankle',
]);
export type BodyPart = z.infer<typeof bodyPartSchema>;

export const trainingGoalSchema = z.enum(['strength', 'muscle', 'fatLoss', 'endurance']);
export type TrainingGoal = z.infer<typeof trainingGoalSchema>;

const exerciseIdsSchema = z.array(exerciseIdSchema).max(MAX_CONSTRAINT_COUNT);

/** What the lifter told the coach. A null field leaves the profile's value or the default in effect. */
export const trainingConstraintsSchema = z.object({
  injuredBodyParts: z.array(bodyPartSchema).max(MAX_CONSTRAINT_COUNT),
  excludedExerciseIds: exerciseIdsSchema,
  preferredExerciseIds: exerciseIdsSchema,
  swaps: z.array(z.object({ fromId: exerciseIdSchema, toId: exerciseIdSchema })).max(MAX_CONSTRAINT_COUNT),
  /** An empty list means bodyweight only. */
  equipment: z.array(equipmentSchema).max(equipmentSchema.options.length).nullable(),
  timeLimitMin: z.int().min(MIN_TIME_LIMIT_MIN).max(MAX_TIME_LIMIT_MIN).nullable(),
  goal: trainingGoalSchema.nullable(),
  daysPerWeek: profileSchema.shape.daysPerWeek.nullable(),
  isFatigued: z.boolean(),
});
export type TrainingConstraints = z.infer<typeof trainingConstraintsSchema>;

export const NO_CONSTRAINTS: TrainingConstraints = {
  injuredBodyParts: [],
  excludedExerciseIds: [],
  preferredExerciseIds: [],
  swaps: [],
  equipment: null,
  timeLimitMin: null,
  goal: null,
  daysPerWeek: null,
  isFatigued: false,
};

interface BodyPartRule {
  /** Completes "your …". */
  label: string;
  /** Exercises that work one of these muscles, as a primary or secondary one, load the body part. */
  muscles: Muscle[];
  patterns?: Pattern[];
  /** Exercises that load it although their muscles and pattern do not show it. */
  isAlsoLoadedBy?: (exercise: Exercise) => boolean;
}

function usesBar({ equipment }: Exercise): boolean {
  return equipment === 'barbell' || equipment === 'smith' || equipment === 'pullUpBar';
}

function isOverheadPress({ pattern, primaryMuscles }: Exercise): boolean {
  return pattern === 'press' && primaryMuscles.includes('shoulders');
}

function isLoadedSquat({ pattern, tracking }: Exercise): boolean {
  return pattern === 'squat' && tracking === 'weightReps';
}

export const BODY_PART_RULES: Record<BodyPart, BodyPartRule> = {
  neck: {
    label: 'neck',
    muscles: ['neck', 'traps'],
    isAlsoLoadedBy: (exercise) => isLoadedSquat(exercise) && usesBar(exercise),
  },
  shoulder: {
    label: 'shoulder',
    muscles: ['shoulders', 'chest', 'lats'],
    patterns: ['press', 'pull'],
    isAlsoLoadedBy: ({ equipment }) => equipment === 'pullUpBar',
  },
  chest: { label: 'chest', muscles: ['chest'], patterns: ['press'] },
  upperBack: { label: 'upper back', muscles: ['upperBack', 'lats', 'traps'], patterns: ['pull'] },
  lowerBack: {
    label: 'lower back',
    muscles: ['lowerBack'],
    patterns: ['hinge'],
    isAlsoLoadedBy: (exercise) =>
      isLoadedSquat(exercise) ||
      isOverheadPress(exercise) ||
      (exercise.pattern === 'accessory' && usesBar(exercise)) ||
      exercise.primaryMuscles.some((muscle) => muscle === 'abs' || muscle === 'obliques'),
  },
  arm: { label: 'arm', muscles: ['biceps', 'triceps', 'forearms'], patterns: ['press', 'pull'] },
  elbow: { label: 'elbow', muscles: ['biceps', 'triceps', 'forearms'], patterns: ['press', 'pull'] },
  wrist: {
    label: 'wrist',
    muscles: ['forearms', 'triceps'],
    patterns: ['press'],
    isAlsoLoadedBy: (exercise) =>
      usesBar(exercise) || exercise.equipment === 'dumbbell' || exercise.equipment === 'kettlebell',
  },
  abs: { label: 'abs', muscles: ['abs', 'obliques', 'lowerBack'] },
  hip: { label: 'hip', muscles: ['glutes', 'abductors', 'adductors'], patterns: ['squat', 'hinge'] },
  groin: {
    label: 'groin',
    muscles: ['adductors'],
    patterns: ['squat'],
    isAlsoLoadedBy: ({ id }) => id === 'sumo-deadlift',
  },
  hamstring: { label: 'hamstring', muscles: ['hamstrings'], patterns: ['hinge'] },
  quad: { label: 'quad', muscles: ['quads'], patterns: ['squat'] },
  knee: {
    label: 'knee',
    muscles: ['quads'],
    patterns: ['squat'],
    // Hamstring accessories are leg curls, which bend the knee under load.
    isAlsoLoadedBy: ({ pattern, primaryMuscles }) =>
      pattern === 'accessory' && primaryMuscles.includes('hamstrings'),
  },
  calf: { label: 'calf', muscles: ['calves'], patterns: ['squat'] },
  ankle: { label: 'ankle', muscles: ['calves'], patterns: ['squat'] },
};

export function loadsBodyPart(exercise: Exercise, bodyPart: BodyPart): boolean {
  const { muscles, patterns = [], isAlsoLoadedBy } = BODY_PART_RULES[bodyPart];
  return (
    patterns.includes(exercise.pattern) ||
    [...exercise.primaryMuscles, ...exercise.secondaryMuscles].some((muscle) => muscles.includes(muscle)) ||
    isAlsoLoadedBy?.(exercise) === true
  );
}
