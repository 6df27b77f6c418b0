import type { Exercise } from '../../exercises';
import { FILLER_WORDS, STANDARD_SPELLINGS, TEXT_REPLACEMENTS } from './abbreviations';
import { PLAIN_WORD_USES } from './entities';
import { getLexicon, indexExercises, type PhraseIndex } from './lexicon';
import { normalizeNumbers } from './numbers';
import { matchesPattern } from './pattern';
import { stemPhrase, stemWord } from './stem';
import type { Token } from './token';

const MAX_PHRASE_WORD_COUNT = 6;
const CONTEXT_WORD_COUNT = 2;

const PLAIN_USES_BY_STEM = new Map(
  Object.entries(PLAIN_WORD_USES).map(([phrase, pattern]) => [stemPhrase(phrase), pattern]),
);

/** Returns the stems and punctuation marks of `text`. Words with one of `customStems` are not corrected. */
export function listStems(text: string, customStems: ReadonlySet<string> = new Set()): string[] {
  const { correctSpelling } = getLexicon();
  const cleanText = TEXT_REPLACEMENTS.reduce(
    (result, [expression, replacement]) => result.replace(expression, replacement),
    text.normalize('NFKD').toLowerCase(),
  );
  const words = (cleanText.match(/[a-z\u0370-\u1fff]+|\d+(\.\d+)?|[.,!?]/g) ?? [])
    .map((word) => (customStems.has(stemWord(word)) ? word : correctSpelling(word)))
    .flatMap((word) => (STANDARD_SPELLINGS.get(word) ?? word).split(' '));
  return normalizeNumbers(words)
    .filter((word) => word !== '' && !FILLER_WORDS.includes(word))
    .map(stemWord);
}

/** Returns the token of the longest phrase that starts at `start`. */
function readToken(
  stems: readonly string[],
  start: number,
  customPhrases: PhraseIndex,
): { token: Token; end: number } {
  for (let end = Math.min(stems.length, start + MAX_PHRASE_WORD_COUNT); end > start; end -= 1) {
    const phrase = stems.slice(start, end).join(' ');
    const token = customPhrases.get(phrase) ?? getLexicon().phrases.get(phrase);
    if (!token) continue;
    const plainUse = PLAIN_USES_BY_STEM.get(phrase);
    const context = stems.slice(Math.max(0, start - CONTEXT_WORD_COUNT), end + CONTEXT_WORD_COUNT);
    if (plainUse === undefined || !matchesPattern(context, plainUse)) return { token, end };
  }
  const stem = stems[start] ?? '';
  return {
    token: /^\d/.test(stem) ? { symbol: 'NUMBER', value: Number(stem) } : { symbol: stem },
    end: start + 1,
  };
}

export function tokenizeMessage(text: string, customExercises: readonly Exercise[] = []): Token[] {
  const customPhrases = indexExercises(customExercises);
  const stems = listStems(text, new Set([...customPhrases.keys()].flatMap((phrase) => phrase.split(' '))));
  const tokens: Token[] = [];
  for (let start = 0; start < stems.length;) {
    const { token, end } = readToken(stems, start, customPhrases);
    tokens.push(token);
    start = end;
  }
  return tokens;
}
