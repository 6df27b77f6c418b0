import { BUNDLED_CATALOG, type Exercise } from '../../exercises';
import { FILLER_WORDS } from './abbreviations';
import { CLAUSE_PATTERNS } from './clauses';
import {
  BODY_PART_PHRASES,
  CONDITION_PHRASES,
  EQUIPMENT_PHRASES,
  PLAIN_WORD_USES,
  SPORT_PHRASES,
  WEEKDAY_PHRASES,
} from './entities';
import { indexExercisePhrases } from './exercise-phrases';
import { NUMBER_WORDS } from './numbers';
import { INTENT_RULES } from './rules';
import { FALLBACK_RULES } from './rules/fallbacks';
import { MEDICAL_CLAUSE_PATTERNS, MEDICAL_MESSAGE_PATTERN } from './rules/medical';
import { SLOT_PATTERNS } from './rules/slots';
import { SMALL_TALK_PATTERNS } from './rules/small-talk';
import { createSpellingCorrector } from './spelling';
import { stemPhrase } from './stem';
import type { Token } from './token';

/** By stemmed phrase. */
export type PhraseIndex = ReadonlyMap<string, Token>;

interface Lexicon {
  phrases: PhraseIndex;
  correctSpelling: (word: string) => string;
}

type Entry = [phrase: string, token: Token];

function listEntries<TKey extends string>(
  table: Partial<Record<TKey, string>>,
  createToken: (key: TKey) => Token,
): Entry[] {
  return (Object.entries(table) as [TKey, string][]).flatMap(([key, phrases]) =>
    phrases.split(', ').map((phrase): Entry => [phrase, createToken(key)]),
  );
}

function listExerciseEntries(exercises: readonly Exercise[]): Entry[] {
  return [...indexExercisePhrases(exercises)].map(([phrase, exercise]) => [
    phrase,
    { symbol: 'EXERCISE', exercise },
  ]);
}

function indexEntries(entries: readonly Entry[]): PhraseIndex {
  return new Map(entries.map(([phrase, token]) => [stemPhrase(phrase), token]));
}

export function indexExercises(exercises: readonly Exercise[]): PhraseIndex {
  return indexEntries(listExerciseEntries(exercises));
}

function buildLexicon(): Lexicon {
  const entries = [
    ...listExerciseEntries(BUNDLED_CATALOG.exercises),
    ...listEntries(BODY_PART_PHRASES, (bodyPart) => ({ symbol: 'BODY', bodyPart })),
    ...listEntries(CONDITION_PHRASES, (bodyPart) => ({ symbol: 'CONDITION', bodyPart })),
    ...listEntries(EQUIPMENT_PHRASES, (equipment) => ({ symbol: 'EQUIPMENT', equipment })),
    ...listEntries(SPORT_PHRASES, (sport) => ({ symbol: 'SPORT', sport })),
    ...listEntries(Object.fromEntries(WEEKDAY_PHRASES.entries()), (index) => ({
      symbol: 'WEEKDAY',
      weekday: Number(index),
    })),
  ];
  const sources = [
    ...entries.map(([phrase]) => phrase),
    ...[...INTENT_RULES, ...FALLBACK_RULES].flatMap(({ patterns, exceptions }) => [
      ...patterns,
      ...exceptions,
    ]),
    ...MEDICAL_CLAUSE_PATTERNS,
    MEDICAL_MESSAGE_PATTERN,
    ...SLOT_PATTERNS,
    ...Object.values(SMALL_TALK_PATTERNS),
    ...Object.values(CLAUSE_PATTERNS),
    ...Object.values(PLAIN_WORD_USES),
    ...NUMBER_WORDS.keys(),
    ...FILLER_WORDS,
    'hundred quarter couple whats doesnt',
  ];
  return {
    phrases: indexEntries(entries),
    correctSpelling: createSpellingCorrector(sources.join(' ').match(/[a-z]+/g) ?? []),
  };
}

let lexicon: Lexicon | undefined;

/** Builds the lexicon on the first call, which keeps that work out of the app's start-up. */
export function getLexicon(): Lexicon {
  lexicon ??= buildLexicon();
  return lexicon;
}
