import {
  isLogged,
  isWorkingSet,
  type ExerciseBlock,
  type Session,
  type SetEntry,
  type SetValues,
} from '../sessions';
import { groupSupersets } from './supersets';

export interface SetLocation {
  block: ExerciseBlock;
  set: SetEntry;
}

/** Sets that are performed without rest between them. */
type Round = SetLocation[];

/** Splits the sets of `block` into rounds; a drop set joins the working set before it. */
function getBlockRounds(block: ExerciseBlock): Round[] {
  const rounds: Round[] = [];
  for (const set of block.sets) {
    const lastRound = rounds.at(-1);
    if (set.type === 'drop' && lastRound && isWorkingRound(lastRound)) lastRound.push({ block, set });
    else rounds.push([{ block, set }]);
  }
  return rounds;
}

function isWorkingRound(round: Round): boolean {
  return round.every(({ set }) => isWorkingSet(set));
}

/** In a superset, warm-ups come first; then each round has one working set of every exercise. */
function getRounds(group: readonly ExerciseBlock[]): Round[] {
  const roundsByBlock = group.map(getBlockRounds);
  if (group.length === 1) return roundsByBlock.flat();
  const supersetRounds: Round[] = [];
  for (const rounds of roundsByBlock) {
    for (const [index, round] of rounds.filter(isWorkingRound).entries()) {
      supersetRounds[index] = [...(supersetRounds[index] ?? []), ...round];
    }
  }
  return [...roundsByBlock.flat().filter((round) => !isWorkingRound(round)), ...supersetRounds];
}

/** Returns the sets in the order in which they are performed. */
export function getSetOrder(session: Session): SetLocation[] {
  return groupSupersets(session.blocks).flatMap(getRounds).flat();
}

export function findSet(session: Session, setId: string): SetLocation | null {
  return getSetOrder(session).find(({ set }) => set.id === setId) ?? null;
}

/** Returns -1 when no set is logged. */
function findLastLoggedIndex(order: readonly SetLocation[]): number {
  const lastLoggedAt = Math.max(...order.map(({ set }) => set.loggedAt ?? 0));
  return order.findLastIndex(({ set }) => set.loggedAt === lastLoggedAt);
}

export function findLastLoggedSet(session: Session): SetLocation | null {
  const order = getSetOrder(session);
  return order[findLastLoggedIndex(order)] ?? null;
}

/** A warm-up that was skipped is no longer due once a working set of its block is logged. */
function isSetDue({ block, set }: SetLocation): boolean {
  return !isLogged(set) && (isWorkingSet(set) || !block.sets.filter(isWorkingSet).some(isLogged));
}

/** Returns the first pending set after the most recently logged one, wrapping around to skipped sets. */
export function findNextSet(session: Session): SetLocation | null {
  const order = getSetOrder(session);
  const lastIndex = findLastLoggedIndex(order);
  return [...order.slice(lastIndex + 1), ...order].find(isSetDue) ?? null;
}

/** Returns the rest after `setId`; 0 while its round has a later pending set. */
export function getRestAfterSet(session: Session, setId: string): number {
  const rounds = groupSupersets(session.blocks).flatMap(getRounds);
  const round = rounds.find((locations) => locations.some(({ set }) => set.id === setId)) ?? [];
  const [location, ...laterLocations] = round.slice(round.findIndex(({ set }) => set.id === setId));
  return location && laterLocations.every(({ set }) => isLogged(set)) ? location.block.restSec : 0;
}

/** Returns the 1-based position of `set` among the block's working sets, or among its warm-ups. */
export function getSetNumber({ block, set }: SetLocation): number {
  const peers = block.sets.filter((peer) => isWorkingSet(peer) === isWorkingSet(set));
  return peers.findIndex((peer) => peer.id === set.id) + 1;
}

/** Returns the set with the same number in `previousSets`. */
export function findPreviousSet(location: SetLocation, previousSets: readonly SetValues[]): SetValues | null {
  const peers = previousSets.filter((peer) => isWorkingSet(peer) === isWorkingSet(location.set));
  return peers[getSetNumber(location) - 1] ?? null;
}
