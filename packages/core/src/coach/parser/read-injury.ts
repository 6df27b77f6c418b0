import type { BodyPart } from '../../programming';
import { bodySideSchema, type BodyPartMention, type FactPeriod } from '../intents';
import { readPeriod } from './read-period';
import { SLOT_CUES } from './rules/slots';
import { matchesClause, type Clause, type Token } from './token';

const MUSCLES: readonly BodyPart[] = ['chest', 'upperBack', 'arm', 'abs', 'hamstring', 'quad', 'calf'];
const MUSCLE_SORENESS_DAY_COUNT = 3;

function readSides(token: Token | undefined): BodyPartMention['side'][] | null {
  const sides = bodySideSchema.options.filter((side) => token?.symbol === side || token?.symbol === 'both');
  return sides.length > 0 ? sides : null;
}

function listMentions(clause: Clause): BodyPartMention[] {
  const mentions: BodyPartMention[] = [];
  for (const [index, { bodyPart }] of clause.entries()) {
    if (mentions.length > 0 && matchesClause(clause.slice(index), SLOT_CUES.afterInjuredParts)) break;
    const previous = clause[index - 1];
    if (!bodyPart || previous?.bodyPart === bodyPart) continue;
    const sides = readSides(previous) ?? [null];
    mentions.push(...sides.map((side) => ({ bodyPart, side })));
  }
  return mentions;
}

/** Without a body part, `clause` refers to the last one of `earlier`: "but the left one hurts". */
export function readBodyParts(clause: Clause, earlier: Clause = []): BodyPartMention[] {
  const ownMentions = listMentions(clause);
  const mentions = ownMentions.length > 0 ? ownMentions : listMentions(earlier).slice(-1);
  const [mention] = mentions;
  const sides = readSides(
    clause.find((_token, index) => matchesClause(clause.slice(index), SLOT_CUES.detachedSide)),
  );
  return sides && mention && mentions.length === 1 ? sides.map((side) => ({ ...mention, side })) : mentions;
}

/** A sore muscle recovers by itself; any other complaint stays until the lifter clears it. */
export function readInjuryPeriod(clause: Clause, bodyParts: readonly BodyPartMention[]): FactPeriod {
  const statedPeriod = matchesClause(clause, SLOT_CUES.onset) ? null : readPeriod(clause);
  const isMuscleSoreness =
    matchesClause(clause, SLOT_CUES.soreness) &&
    bodyParts.every(({ bodyPart }) => MUSCLES.includes(bodyPart));
  return statedPeriod ?? (isMuscleSoreness ? { dayCount: MUSCLE_SORENESS_DAY_COUNT } : 'lasting');
}
