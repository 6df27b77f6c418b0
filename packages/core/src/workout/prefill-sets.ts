import { createSet, type CreateId, type SetEntry, type SetType, type SetValues } from '../sessions';

/** A set to failure is loaded like a normal set; warm-ups and drop sets have their own weights. */
export function getLoadGroup({ type = 'normal' }: SetValues): SetType {
  return type === 'failure' ? 'normal' : type;
}

/** Returns true when `set` has no reps, time or distance to log. */
export function isBlankSet(set: SetValues): boolean {
  return set.reps === 0 && !set.durationSec && !set.distanceM;
}

export type SetMeasurements = Pick<SetEntry, 'kg' | 'reps' | 'durationSec' | 'distanceM'>;

export function getSetMeasurements(set: SetValues): SetMeasurements {
  return {
    kg: set.kg,
    reps: set.reps,
    durationSec: set.durationSec ?? null,
    distanceM: set.distanceM ?? null,
  };
}

/** Returns pending sets that repeat `previousSets`, or one blank set without history. */
export function createPendingSets(previousSets: readonly SetValues[], createId: CreateId): SetEntry[] {
  if (previousSets.length === 0) return [createSet({ id: createId() })];
  return previousSets.map((set) =>
    createSet({ id: createId(), type: set.type ?? 'normal', ...getSetMeasurements(set) }),
  );
}

/**
 * Gives each of `sets` the measurements of the set at the same index of its load group in `sourceSets`,
 * or of that group's last set. A set whose group is absent from `sourceSets` is unchanged.
 */
export function prefillSets<TSet extends SetValues>(
  sets: readonly TSet[],
  sourceSets: readonly SetValues[],
): TSet[] {
  return sets.map((set, index) => {
    const isPeer = (other: SetValues): boolean => getLoadGroup(other) === getLoadGroup(set);
    const sourcePeers = sourceSets.filter(isPeer);
    const source = sourcePeers[sets.slice(0, index).filter(isPeer).length] ?? sourcePeers.at(-1);
    return source ? { ...set, ...getSetMeasurements(source) } : set;
  });
}
