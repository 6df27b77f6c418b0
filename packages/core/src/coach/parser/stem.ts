/** Their stems would equal a word with another meaning. */
const UNSTEMMED_WORDS = new Set(
  `notes trapped closed toe wedding lungs meeting evening news rowing dipped pressed recovering healing this does has was his its yes use used
  using being thing things bring sting string spring swing need feed speed shed shred bed red cutting one
  butt lifts weights gains beaten tanked pulled numbers winded fitted wiped killed trained sessions workouts`.split(
    /\s+/,
  ),
);
const IRREGULAR_STEMS = new Map([
  ['swings', 'swing'],
  ['stings', 'sting'],
  ['needs', 'need'],
  ['needed', 'need'],
  ['things', 'thing'],
  ['toes', 'toe'],
]);

/** Without its e, `ride` would equal `rid`. */
const SILENT_E_WORD = /^[^aeiou]{1,2}[aeiou][^aeiouwxy]e$/;

/** Maps the inflections of a lower-case word to one string: `ache`, `aches` and `aching` give `ach`. */
export function stemWord(word: string): string {
  const irregularStem = IRREGULAR_STEMS.get(word);
  if (irregularStem) return irregularStem;
  if (word.length < 3 || UNSTEMMED_WORDS.has(word)) return word;
  const baseForm = word
    .replace(/ie[sd]$/, 'y')
    .replace(/([^s])s$/, '$1')
    .replace(/(..)(ing|ed)$/, '$1e');
  return SILENT_E_WORD.test(baseForm)
    ? baseForm
    : baseForm.replace(/(..)e+$/, '$1').replace(/([bdgmnprt])\1$/, '$1');
}

/** Returns the lower-case words of `text`, without accents or apostrophes. */
export function listWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f'’]/g, '')
      .match(/[a-z\u0370-\u1fff]+|\d+/g) ?? []
  );
}

export function stemPhrase(phrase: string): string {
  return listWords(phrase).map(stemWord).join(' ');
}
