import { memoizeByText } from '../../memoize';
import { stemWord } from './stem';

/**
 * A regular expression over whole words, which match in any inflection. Beyond `( | ) ? * + ^ $`:
 * - `EXERCISE` and other upper-case words match a token of that kind
 * - `_` matches any word, `~` up to three words and `...` up to twelve
 * - `a & b & !c` requires `a` and `b`, in any order, and forbids `c`
 */
export type WordPattern = string;

interface Condition {
  expression: RegExp;
  isForbidden: boolean;
}

const OPERATORS: Record<string, string> = {
  _: '(?:\\S+ )',
  '~': '(?:\\S+ ){0,3}',
  '...': '(?:\\S+ ){0,12}',
  '(': '(?:',
  // Unbounded repetition of overlapping alternatives takes exponential time.
  '*': '{0,6}',
  '+': '{1,8}',
};

function compileCondition(source: string): Condition {
  const expression = source.replace(/[a-zA-Z]+|\.\.\.|[_~(*+!\s]/g, (part) =>
    /[a-z]/i.test(part) ? `(?:${stemWord(part)} )` : (OPERATORS[part] ?? ''),
  );
  return { expression: new RegExp(`\\b(?:${expression})`), isForbidden: source.trim().startsWith('!') };
}

const compilePattern = memoizeByText((pattern) => pattern.split('&').map(compileCondition));

/** `symbols` are stems and token kinds. */
export function matchesPattern(symbols: readonly string[], pattern: WordPattern): boolean {
  const conditions = compilePattern(pattern);
  const text = symbols.map((symbol) => `${symbol} `).join('');
  return conditions.every(({ expression, isForbidden }) => expression.test(text) !== isForbidden);
}

/** Returns the keys of `patterns` whose pattern matches, in their order. */
export function findMatchingKeys<TKey extends string>(
  symbols: readonly string[],
  patterns: Record<TKey, WordPattern>,
): TKey[] {
  return (Object.keys(patterns) as TKey[]).filter((key) => matchesPattern(symbols, patterns[key]));
}
