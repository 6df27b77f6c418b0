import { roundDownToLoadable, type LoadContext } from '../exercises';
import {
  clearSetTargets,
  createSet,
  isLogged,
  isWorkingSet,
  type ExerciseBlock,
  type Session,
} from '../sessions';
import { updateBlock } from './edit-session';
import { groupSupersets, normalizeSupersets } from './supersets';

const DROP_SET_FRACTION = 0.8;

/** Returns `items` with the one at `index` moved by `offset`, or null when either index is out of range. */
function moveItem<TItem>(items: readonly TItem[], index: number, offset: number): TItem[] | null {
  if (items[index] === undefined || items[index + offset] === undefined) return null;
  const movedItems = [...items];
  movedItems.splice(index + offset, 0, ...movedItems.splice(index, 1));
  return movedItems;
}

/** Moves a block one position. At the edge of its superset, it takes the whole superset with it. */
export function moveBlock(session: Session, blockId: string, offset: -1 | 1): Session {
  const groups = groupSupersets(session.blocks);
  const groupIndex = groups.findIndex((group) => group.some(({ id }) => id === blockId));
  const ownGroup = groups[groupIndex] ?? [];
  const blockIndex = ownGroup.findIndex(({ id }) => id === blockId);
  const reorderedGroup = moveItem(ownGroup, blockIndex, offset);
  const reorderedGroups = reorderedGroup
    ? groups.map((group) => (group === ownGroup ? reorderedGroup : group))
    : moveItem(groups, groupIndex, offset);
  return reorderedGroups ? { ...session, blocks: reorderedGroups.flat() } : session;
}

/** Gives `replacement` the block's position and superset. Logged sets stay before it, under their own exercise. */
export function swapBlock(session: Session, blockId: string, replacement: ExerciseBlock): Session {
  const blocks = session.blocks.flatMap((block) => {
    if (block.id !== blockId) return block;
    const loggedSets = block.sets.filter(isLogged);
    const newBlock = { ...replacement, supersetGroup: block.supersetGroup };
    return loggedSets.length === 0
      ? { ...newBlock, notes: block.notes }
      : [{ ...block, supersetGroup: null, sets: loggedSets }, newBlock];
  });
  return { ...session, blocks: normalizeSupersets(blocks) };
}

/** Assigns all sets of the block to `exerciseId`, without the targets of the previous exercise. */
export function reassignBlock(session: Session, blockId: string, exerciseId: string): Session {
  return updateBlock(session, blockId, (block) => ({
    ...block,
    exerciseId,
    isCalibrating: false,
    sets: block.sets.map(clearSetTargets),
  }));
}

/** Appends a pending drop set at a loadable 80% of the block's last working set. */
export function appendDropSet(block: ExerciseBlock, setId: string, context: LoadContext): ExerciseBlock {
  const { kg = 0, reps = 0 } = block.sets.findLast(isWorkingSet) ?? {};
  const dropKg = Math.min(kg, roundDownToLoadable(DROP_SET_FRACTION * kg, context));
  return { ...block, sets: [...block.sets, createSet({ id: setId, type: 'drop', kg: dropKg, reps })] };
}
