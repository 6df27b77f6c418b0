import { createExercise, getDefaultTracking, type Equipment, type Exercise } from '../exercise';

type Overrides = Partial<Pick<Exercise, 'tracking' | 'liftsBodyweight' | 'barKg'>>;

/**
 * A name or alias without an equipment word makes its exercise the default for that name: `Squat` matches
 * the back squat. Where no equipment is the obvious one, every name and alias states it.
 */
type Variant = [name: string, equipment: Equipment, aliases?: string[], overrides?: Overrides];

/** Exercises that share a pattern and muscles. */
export interface Movement extends Pick<Exercise, 'pattern' | 'primaryMuscles' | 'secondaryMuscles'> {
  /** Keyed by exercise id, the most common first. */
  variants: Record<string, Variant>;
}

export const LIFTS_BODYWEIGHT: Overrides = { liftsBodyweight: true };
export const ASSISTED: Overrides = { tracking: 'assisted', liftsBodyweight: true };
export const TIMED: Overrides = { tracking: 'duration' };
export const DISTANCE: Overrides = { tracking: 'distanceDuration' };
export const EZ_BAR: Overrides = { barKg: 10 };
export const TRAP_BAR: Overrides = { barKg: 25 };
export const SAFETY_BAR: Overrides = { barKg: 30 };

export function createVariants({ variants, ...sharedFields }: Movement): Exercise[] {
  return Object.entries(variants).map(([id, [name, equipment, aliases = [], overrides]]) =>
    createExercise({
      id,
      name,
      equipment,
      aliases,
      tracking: getDefaultTracking(equipment),
      ...sharedFields,
      ...overrides,
    }),
  );
}
