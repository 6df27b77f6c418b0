import { distance } from 'fastest-levenshtein';
import { STANDARD_SPELLINGS } from './abbreviations';
import { COMMON_WORDS } from './common-words';
import { stemWord } from './stem';

const MIN_CORRECTED_LENGTH = 4;
/** A shorter word with a wrong letter is too often another real word. */
const MIN_LENGTH_FOR_WRONG_LETTER = 5;
/** A long word may have any wrong letter, or two errors that keep its sound. */
const LONG_WORD_LENGTH = 7;

/** The likelier the typing error, the lower its cost. */
const COSTS = { transposition: 1, missingLetter: 2, extraLetter: 3, wrongLetter: 4, twoErrors: 5 };

function isTransposition(typed: string, expected: string): boolean {
  const index = typed.split('').findIndex((letter, position) => letter !== expected[position]);
  return (
    typed.slice(0, index) + typed.charAt(index + 1) + typed.charAt(index) + typed.slice(index + 2) ===
    expected
  );
}

function getConsonants(word: string): string {
  return word
    .replace(/[aeiouyh]/g, '')
    .replace(/[cz]/g, 's')
    .replace(/(.)\1/g, '$1');
}

function getErrorCost(typed: string, expected: string): number {
  if (typed.length < MIN_CORRECTED_LENGTH || typed[0] !== expected[0]) return Infinity;
  const editCount = distance(typed, expected);
  if (editCount > 2) return Infinity;
  const soundsAlike = getConsonants(typed) === getConsonants(expected);
  const isLong = expected.length >= LONG_WORD_LENGTH;
  if (editCount === 2) {
    if (isTransposition(typed, expected)) return COSTS.transposition;
    return soundsAlike && isLong ? COSTS.twoErrors : Infinity;
  }
  if (typed.length < expected.length) return COSTS.missingLetter;
  if (typed.length < MIN_LENGTH_FOR_WRONG_LETTER) return Infinity;
  if (typed.length > expected.length) return COSTS.extraLetter;
  return soundsAlike || isLong ? COSTS.wrongLetter : Infinity;
}

/** Returns a function that maps a misspelt word to the nearest word of `vocabulary`, and any other word to itself. */
export function createSpellingCorrector(vocabulary: readonly string[]): (word: string) => string {
  const candidates = [...new Set(vocabulary)].map((word) => ({ word, stem: stemWord(word) }));
  const knownStems = new Set([...candidates.map(({ stem }) => stem), ...COMMON_WORDS.map(stemWord)]);

  return (typed) => {
    const typedStem = stemWord(typed);
    if (knownStems.has(typedStem) || STANDARD_SPELLINGS.has(typed)) return typed;
    if (typed.endsWith('in') && knownStems.has(stemWord(`${typed}g`))) return `${typed}g`;
    let best = { word: typed, cost: Infinity };
    for (const { word, stem } of candidates) {
      const cost = Math.min(
        getErrorCost(typed, word),
        getErrorCost(typed, `${word}s`),
        getErrorCost(typedStem, stem),
      );
      if (cost < best.cost) best = { word, cost };
    }
    return best.word;
  };
}
