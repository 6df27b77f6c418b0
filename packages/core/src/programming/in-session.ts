import type { LoadContext } from '../exercises';
import { isLogged, type ExerciseBlock, type Session, type SetEntry, type SetValues } from '../sessions';
import { updateBlock } from '../workout';
import { raiseSetKg, scaleSetKg, type LiftContext } from './effective-load';
import { isPrescribedSet, isTooHard, TOO_EASY_RPE } from './effort';

const REDUCTION_FACTOR = 0.95;
const CALIBRATION_STEP = 0.1;

interface SetConditions {
  isCalibrating: boolean;
  isBackoff: boolean;
}

/** Returns the load to suggest after `set`, or null when `set` gives no reason to change it. */
export function getAdjustedSetKg(
  set: SetValues,
  { isCalibrating, isBackoff }: SetConditions,
  context: LiftContext,
): number | null {
  if (isTooHard(set))
    return scaleSetKg(set.kg, isCalibrating ? 1 - CALIBRATION_STEP : REDUCTION_FACTOR, context);
  if (isCalibrating && !isBackoff && set.rpe === TOO_EASY_RPE)
    return raiseSetKg(set.kg, 1 + CALIBRATION_STEP, context);
  return null;
}

function findLastLoggedPrescribedSet(block: ExerciseBlock): SetEntry | undefined {
  return block.sets.findLast((set) => isLogged(set) && isPrescribedSet(set));
}

/** Adjusts the pending sets that follow the logged `setId` in a generated session. */
export function adjustRemainingSets(session: Session, setId: string, context: LoadContext): Session {
  const block = session.blocks.find(({ sets }) => sets.some(({ id }) => id === setId));
  const loggedSet = block && findLastLoggedPrescribedSet(block);
  if (session.dayType === 'none' || !block || loggedSet?.id !== setId) return session;

  const { isBackoff, bodyweightKg } = session;
  const { isCalibrating } = block;
  const kg = getAdjustedSetKg(loggedSet, { isCalibrating, isBackoff }, { ...context, bodyweightKg });
  // Without an adjustment, the sets return to the logged set's target, which undoes a rating that was corrected.
  const changes = { kg: kg ?? loggedSet.kg, targetKg: kg ?? loggedSet.targetKg };
  const loggedIndex = block.sets.indexOf(loggedSet);
  const sets = block.sets.map((set, index) => {
    const isChanged = set.targetKg !== changes.targetKg || (kg !== null && set.kg !== kg);
    return index > loggedIndex && isPrescribedSet(set) && isChanged ? { ...set, ...changes } : set;
  });
  return updateBlock(session, block.id, () => ({ ...block, sets }));
}

/** Returns the unrated set to ask about: each one while calibrating, otherwise the exercise's last. */
export function findSetToRate(block: ExerciseBlock): SetEntry | null {
  const set = findLastLoggedPrescribedSet(block);
  if (set?.rpe !== null) return null;
  return block.isCalibrating || set === block.sets.findLast(isPrescribedSet) ? set : null;
}
