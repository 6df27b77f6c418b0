const UNITS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

export const NUMBER_WORDS: ReadonlyMap<string, string> = new Map([
  ...UNITS.map((word, index) => [word, String(index + 1)] as const),
  ...TENS.map((word, index) => [word, String(20 + 10 * index)] as const),
  ['zero', 'no'],
  ['twice', '2 times'],
  ['thrice', '3 times'],
]);

type Replace = (match: string, first: string, second: string | undefined) => string;

/** Applied in order. */
const REPLACEMENTS: readonly (readonly [RegExp, Replace])[] = [
  [
    /\b(that|this|new|another|quick|short|different|last|easy|light|fresh|good|next|left|right) 1\b(?! (?:hour|r))/g,
    (_match, word) => `${word} one`,
  ],
  [/\b([2-9])0 ([1-9])\b(?! (?:days|times|x)\b)/g, (_match, tens, units = '') => tens + units],
  [
    /\b(a|\d) hundred(?: and)?(?: (\d\d?)\b)?/g,
    (_match, hundreds, rest = '0') => String((Number(hundreds) || 1) * 100 + Number(rest)),
  ],
  [/\bonce (?=a week|per week|weekly)/g, () => '1 times '],
  [/\b(?:a )?couple(?: of)?\b/g, () => '2'],
  [/\b(?:a )?few(?= days| weeks| months)/g, () => '3'],
  [/\b3 quarters? (?:of )?(?:an )?hour/g, () => '45 minute'],
  [/\bquarter (?:of )?(?:an )?hour/g, () => '15 minute'],
  [/\b(\d+) and a half hour/g, (_match, hours) => `${hours}.5 hour`],
  [/\bhalf (?:an? )?hour/g, () => '30 minute'],
  [/\b(?:an?|the|lunch) hour/g, () => '1 hour'],
  [/\b(\d+ )?hour and a half/g, (_match, hours) => `${Number(hours) || 1}.5 hour`],
  [/\bhour and a quarter/g, () => 'hour 15'],
  // Three hours or more are sleep or work, never the length of a session.
  [
    /\b([0-2](?:\.\d+)?) hour(?: (?:and )?([1-5]\d)\b(?: minute| m\b)?)?/g,
    (_match, hours, minutes = '0') => `${Math.round(Number(hours) * 60) + Number(minutes)} minute`,
  ],
  // The rules read any number of hours slept as too few.
  [/\bslept (?:like |for |about )?(?:[7-9]|1[0-2])(?:\.5)? hour/g, () => 'slept fine'],
  [/(?:^| )(?:[7-9]|1[0-2])(?:\.5)? hour (?:of )?sleep/g, () => ' enough sleep'],
  [/(?<!from )\b(\d\d) (?:to |or )?\d\d minute/g, (_match, lowerBound) => `${lowerBound} minute`],
  [/\b(\d+) ish\b/g, (_match, value) => value],
  [/\b(\d\d) m\b/g, (_match, minutes) => `${minutes} minute`],
];

/** Writes number words as digits and the length of a session as `<number> minute`. */
export function normalizeNumbers(words: readonly string[]): string[] {
  const text = words.map((word) => NUMBER_WORDS.get(word) ?? word).join(' ');
  return REPLACEMENTS.reduce(
    (result, [expression, replace]) => result.replace(expression, replace),
    text,
  ).split(' ');
}
