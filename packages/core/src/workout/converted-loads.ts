import { getLoadIncrement, roundDownToLoadable, type LoadContext } from '../exercises';
import { LOAD_TOLERANCE } from '../plates';
import { isLogged, type ExerciseBlock } from '../sessions';
import { convertFromKg, convertToKg, getDisplayWeight } from '../units';

/** Returns the nearest loadable weight when `kg` was entered in the other unit, and otherwise `kg`. */
function roundConvertedLoad(kg: number, context: LoadContext): number {
  const { exercise, unit } = context;
  const isEnteredInUnit = Math.abs(convertFromKg(kg, unit) - getDisplayWeight(kg, unit)) < LOAD_TOLERANCE;
  if (isEnteredInUnit) return kg;
  const incrementKg = convertToKg(getLoadIncrement(exercise.equipment, unit), unit);
  return roundDownToLoadable(kg + incrementKg / 2, context);
}

/** Makes the pending sets of `block` loadable in `context.unit`: 100 kg becomes 220 lb, not 220.46 lb. */
export function roundConvertedLoads(block: ExerciseBlock, context: LoadContext): ExerciseBlock {
  const sets = block.sets.map((set) =>
    isLogged(set)
      ? set
      : {
          ...set,
          kg: roundConvertedLoad(set.kg, context),
          targetKg: set.targetKg === null ? null : roundConvertedLoad(set.targetKg, context),
        },
  );
  return { ...block, sets };
}
