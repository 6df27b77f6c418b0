import type { Exercise } from '../../exercises';
import type { CoachIntent, CoachIntentType, ExerciseMention } from '../intents';
import { splitClauses } from './clauses';
import { mergeIntents } from './merge-intents';
import { findMatchingKeys, matchesPattern } from './pattern';
import { readIntent } from './read-intent';
import { INTENT_RULES } from './rules';
import { FALLBACK_RULES } from './rules/fallbacks';
import { MEDICAL_CLAUSE_PATTERNS, MEDICAL_MESSAGE_PATTERN } from './rules/medical';
import type { IntentRule } from './rules/rule';
import { FOLLOW_UP_PATTERNS, SLOT_CUES } from './rules/slots';
import { SMALL_TALK_PATTERNS, type SmallTalk } from './rules/small-talk';
import { getSymbols, matchesClause, type Clause } from './token';
import { listStems, tokenizeMessage } from './tokenize';

interface ParseOptions {
  customExercises?: readonly Exercise[];
  /** The intent of the previous turn, which a fragment such as "and bench?" or "left knee" continues. */
  previousType?: CoachIntentType;
  /** The exercise last talked about, to which "swap it" refers. */
  previousExercise?: ExerciseMention | null;
}

function findIntentTypes(clause: Clause, rules: readonly IntentRule[]): CoachIntentType[] {
  const symbols = getSymbols(clause);
  const isMatch = (pattern: string): boolean => matchesPattern(symbols, pattern);
  const types: CoachIntentType[] = [];
  const overriddenTypes: CoachIntentType[] = [];
  for (const { type, patterns, exceptions, overrides = [] } of rules) {
    if (overriddenTypes.includes(type) || !patterns.some(isMatch) || exceptions.some(isMatch)) continue;
    types.push(type);
    overriddenTypes.push(...overrides);
  }
  return types.filter((type) => !overriddenTypes.includes(type));
}

function findFallbackType(
  message: Clause,
  previousType: CoachIntentType | undefined,
): CoachIntentType | undefined {
  const followUpPattern = previousType && FOLLOW_UP_PATTERNS[previousType];
  if (followUpPattern && matchesClause(message, followUpPattern)) return previousType;
  return findIntentTypes(message, FALLBACK_RULES)[0];
}

/** Returns what an English message asks for, clause by clause. Small talk and unrelated text give no intent. */
export function parseCoachMessage(
  text: string,
  { customExercises, previousType, previousExercise }: ParseOptions = {},
): CoachIntent[] {
  const clauses = splitClauses(tokenizeMessage(text, customExercises));
  const matches = clauses.map((clause) => ({ clause, types: findIntentTypes(clause, INTENT_RULES) }));
  const lastIntentIndex = matches.findLastIndex(({ types }) => types.length > 0);
  const messageTypes = matches.flatMap(({ types }) => types);
  const intents = matches.flatMap(({ clause, types }, index) => {
    if (types.length === 0) return [];
    const background = matches
      .slice(0, index === lastIntentIndex ? undefined : index)
      .flatMap((other) => (other.types.length === 0 ? other.clause : []));
    const earlier = clauses.slice(0, index).flat();
    if (previousExercise && matchesClause(clause, SLOT_CUES.pronoun))
      earlier.unshift({ symbol: 'EXERCISE', exercise: previousExercise });
    return types.map((type) => readIntent(type, clause, { earlier, background, messageTypes }));
  });
  if (intents.length > 0) return mergeIntents(intents);

  const type = findFallbackType(clauses.flat(), previousType);
  return type
    ? [readIntent(type, clauses.flat(), { earlier: [], background: [], messageTypes: [type] })]
    : [];
}

/** True when `text` reports chest pain, fainting, or trouble with the heart or with breathing. */
export function needsMedicalHelp(text: string): boolean {
  // Without `and`, "my chest and left arm hurt" stays one clause.
  const clauses = splitClauses(listStems(text).flatMap((symbol) => (symbol === 'and' ? [] : { symbol })));
  return (
    matchesClause(clauses.flat(), MEDICAL_MESSAGE_PATTERN) ||
    clauses.some((clause) => MEDICAL_CLAUSE_PATTERNS.some((pattern) => matchesClause(clause, pattern)))
  );
}

export function findSmallTalk(text: string): SmallTalk | null {
  const stems = listStems(text).filter((stem) => !/^[.,!?]$/.test(stem));
  // Greetings are filler words, so a message of nothing else has no stems.
  if (stems.length === 0) return /[a-z]/i.test(text) ? 'greeting' : null;
  return findMatchingKeys(stems, SMALL_TALK_PATTERNS)[0] ?? null;
}
