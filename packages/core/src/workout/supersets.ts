import { groupItems } from '../collections';
import { SUPERSET_LETTERS, type ExerciseBlock, type Session } from '../sessions';

/** Returns one group for each superset and each block outside a superset, in order of first appearance. */
export function groupSupersets(blocks: readonly ExerciseBlock[]): ExerciseBlock[][] {
  const groups = groupItems(blocks, (block) => block.supersetGroup ?? block.id);
  return [...groups.values()];
}

/** Makes the blocks of each superset adjacent, and clears the letter of a superset with one block. */
export function normalizeSupersets(blocks: readonly ExerciseBlock[]): ExerciseBlock[] {
  return groupSupersets(blocks).flatMap((group) =>
    group.map((block) =>
      group.length === 1 && block.supersetGroup !== null ? { ...block, supersetGroup: null } : block,
    ),
  );
}

/** Returns the first letter that no superset of `session` uses. */
export function getFreeSupersetGroup(session: Session): string | null {
  const usedGroups = new Set(session.blocks.map((block) => block.supersetGroup));
  return SUPERSET_LETTERS.find((letter) => !usedGroups.has(letter)) ?? null;
}

export function getSupersetPartners(session: Session, block: ExerciseBlock): ExerciseBlock[] {
  if (block.supersetGroup === null) return [];
  return session.blocks.filter(
    (other) => other.id !== block.id && other.supersetGroup === block.supersetGroup,
  );
}

/** Puts both blocks, and the partners that either already has, in one superset. */
export function joinSuperset(session: Session, blockId: string, partnerId: string): Session {
  const members = groupSupersets(session.blocks)
    .filter((group) => group.some(({ id }) => id === blockId || id === partnerId))
    .flat();
  const supersetGroup =
    members.find((block) => block.supersetGroup !== null)?.supersetGroup ?? getFreeSupersetGroup(session);
  const blocks = session.blocks.map((block) =>
    members.includes(block) ? { ...block, supersetGroup } : block,
  );
  return { ...session, blocks: normalizeSupersets(blocks) };
}

export function leaveSuperset(session: Session, blockId: string): Session {
  const blocks = session.blocks.map((block) =>
    block.id === blockId ? { ...block, supersetGroup: null } : block,
  );
  return { ...session, blocks: normalizeSupersets(blocks) };
}
