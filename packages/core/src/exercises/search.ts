import { distance } from 'fastest-levenshtein';
import { sum } from '../math';
import { memoizeByIdentity } from '../memoize';
import type { Exercise } from './exercise';
import { MUSCLE_LABELS } from './labels';
import { EQUIPMENT_WORDS, getCanonicalWords, normalizeName, splitWords } from './name-words';

/** Results are in ascending order of their summed costs. Infinity means no match. */
const COSTS = {
  wholeName: -100,
  preferredExercise: -2,
  nameStart: -0.15,
  wordInName: 0.1,
  alias: 0.5,
  prefix: 1,
  attribute: 3,
  typingError: 5,
};

const MIN_LENGTH_FOR_ONE_ERROR = 3;
const MIN_LENGTH_FOR_TWO_ERRORS = 8;

interface IndexedName {
  normalizedName: string;
  words: string[];
  baseCost: number;
}

interface IndexedExercise {
  /** The name, then the aliases. */
  names: IndexedName[];
  /** The words for the equipment and the primary muscles. */
  attributeWords: string[];
}

/** Returns the cost of matching one word of the query to `word`. */
type GetWordCost = (word: string) => number;

function indexName(name: string, isAlias: boolean): IndexedName {
  const words = splitWords(name);
  const joinedPairs = words.slice(1).map((_, index) => words.slice(index, index + 2).join(''));
  return {
    normalizedName: words.join(''),
    words: [...new Set([...words, ...joinedPairs, ...getCanonicalWords(name)])],
    baseCost: words.length * COSTS.wordInName + (isAlias ? COSTS.alias : 0),
  };
}

const indexExercise = memoizeByIdentity((exercise: Exercise): IndexedExercise => ({
  names: [indexName(exercise.name, false), ...exercise.aliases.map((alias) => indexName(alias, true))],
  attributeWords: [
    EQUIPMENT_WORDS[exercise.equipment],
    ...exercise.primaryMuscles.flatMap((muscle) => splitWords(MUSCLE_LABELS[muscle])),
  ],
}));

function sortLetters(word: string): string {
  return word.split('').sort().join('');
}

/** Returns the edit distance, with two transposed letters counted as one error. */
function countTypingErrors(typed: string, expected: string): number {
  const editCount = distance(typed, expected);
  return editCount === 2 && sortLetters(typed) === sortLetters(expected) ? 1 : editCount;
}

function getExactCost(queryWord: string, word: string): number {
  if (word === queryWord) return 0;
  return word.startsWith(queryWord) ? COSTS.prefix : Infinity;
}

function getTolerantCost(queryWord: string, word: string): number {
  if (queryWord.length < MIN_LENGTH_FOR_ONE_ERROR || word.startsWith(queryWord))
    return getExactCost(queryWord, word);
  const maxErrorCount = word.length < MIN_LENGTH_FOR_TWO_ERRORS ? 1 : 2;
  const errorCount = countTypingErrors(queryWord, word);
  if (errorCount <= maxErrorCount) return errorCount * COSTS.typingError;
  const isMistypedPrefix =
    queryWord.length > MIN_LENGTH_FOR_ONE_ERROR &&
    countTypingErrors(queryWord, word.slice(0, queryWord.length)) === 1;
  return isMistypedPrefix ? COSTS.typingError + COSTS.prefix : Infinity;
}

function getMinCost(words: readonly string[], getWordCost: GetWordCost): number {
  return words.reduce((minCost, word) => Math.min(minCost, getWordCost(word)), Infinity);
}

/** Every word of the query must match a word of `name` or an attribute. */
function getNameCost(name: IndexedName, attributeWords: string[], query: readonly GetWordCost[]): number {
  let cost = name.baseCost;
  for (const getWordCost of query) {
    cost += Math.min(
      getMinCost(name.words, getWordCost),
      COSTS.attribute + getMinCost(attributeWords, getWordCost),
    );
    if (cost === Infinity) break;
  }
  return cost;
}

function rankExercises(
  exercises: readonly Exercise[],
  query: string,
  preferredIds: ReadonlySet<string>,
  getCost: typeof getExactCost,
): Exercise[] {
  const normalizedQuery = normalizeName(query);
  // The typed words are kept too, because replacing an unfinished one can lose its match.
  const phrases = new Set([splitWords(query).join(' '), getCanonicalWords(query).join(' ')]);
  const queryForms = [...phrases]
    .filter(Boolean)
    .map((phrase) => phrase.split(' ').map((queryWord) => (word: string) => getCost(queryWord, word)));

  function getExerciseCost(exercise: Exercise): number {
    const { names, attributeWords } = indexExercise(exercise);
    const primaryName = names[0]?.normalizedName ?? '';
    if (primaryName === normalizedQuery) return COSTS.wholeName;
    return sum([
      Math.min(...names.flatMap((name) => queryForms.map((form) => getNameCost(name, attributeWords, form)))),
      primaryName.startsWith(normalizedQuery) ? COSTS.nameStart : 0,
      preferredIds.has(exercise.id) ? COSTS.preferredExercise : 0,
    ]);
  }

  return exercises
    .map((exercise) => ({ exercise, cost: getExerciseCost(exercise) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost)
    .map(({ exercise }) => exercise);
}

/**
 * Returns the exercises that match every word of `query`, best first; `preferredIds` rank above similar matches.
 * Typing errors count only when nothing matches as typed, so that `hack` does not list every back exercise.
 */
export function searchExercises(
  exercises: readonly Exercise[],
  query: string,
  preferredIds: ReadonlySet<string> = new Set(),
): Exercise[] {
  if (normalizeName(query) === '') return [...exercises];
  const matches = rankExercises(exercises, query, preferredIds, getExactCost);
  return matches.length > 0 ? matches : rankExercises(exercises, query, preferredIds, getTolerantCost);
}
