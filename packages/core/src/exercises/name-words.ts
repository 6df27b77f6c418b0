import type { Equipment } from './exercise';

/** The word that states each kind of equipment in a name, after `getCanonicalWords`. */
export const EQUIPMENT_WORDS: Record<Equipment, string> = {
  barbell: 'barbell',
  dumbbell: 'dumbbell',
  machine: 'machine',
  cable: 'cable',
  smith: 'smith',
  kettlebell: 'kettlebell',
  band: 'band',
  pullUpBar: 'bodyweight',
  bodyweight: 'bodyweight',
  other: 'other',
};

/** Maps a canonical phrase to its abbreviations and other spellings, all as `splitWords` returns them. */
const SYNONYMS: Record<string, string[]> = {
  barbell: ['bb'],
  dumbbell: ['db', 'dumbell'],
  kettlebell: ['kb', 'kettle bell'],
  bodyweight: ['bw', 'body weight', 'weighted'],
  band: ['resistance band', 'banded'],
  cable: ['cable machine'],
  smith: ['smith machine'],
  'plateloaded machine': ['plate loaded', 'machine plate'],
  ez: ['ez bar', 'ez curl bar'],
  single: ['one'],
  paused: ['pause'],
  'stiff leg': ['stiff legged'],
  'romanian deadlift': ['rdl'],
  'stiff leg deadlift': ['sldl'],
  deadlift: ['dl', 'dead lift'],
  'overhead press': ['ohp', 'shoulder press'],
  'bench press': ['bp'],
  'lateral raise': ['side lateral raise', 'side raise', 'lat raise'],
  'reverse fly': ['rear delt reverse fly'],
  'leg curl': ['hamstring curl'],
  curl: ['bicep curl'],
  fly: ['flye', 'chest fly', 'chest flye', 'pec fly'],
  extension: ['ext'],
  hyperextension: ['hyper extension', 'back extension'],
  calf: ['calve'],
  pullup: ['pull up'],
  chinup: ['chin up'],
  pushup: ['push up'],
  situp: ['sit up'],
  pulldown: ['pull down', 'lat pulldown', 'lat pull down'],
  pushdown: ['push down', 'pressdown', 'tricep pushdown', 'tricep push down', 'tricep pressdown'],
  skullcrusher: ['skull crusher'],
  kickback: ['kick back'],
  crossover: ['cross over'],
  // Names are compared without their word order, which these two depend on.
  hightolow: ['high to low'],
  lowtohigh: ['low to high'],
};

/** Words that distinguish no two exercises. */
const STOP_WORDS = new Set(['flat', 'grip', 'the', 'and', 'on', 'with']);

const CANONICAL_PHRASES = new Map(
  Object.entries(SYNONYMS).flatMap(([canonical, phrases]) => phrases.map((phrase) => [phrase, canonical])),
);
// An alternation takes its first match, so longer phrases come first.
const SYNONYM_PATTERN = new RegExp(
  `\\b(${[...CANONICAL_PHRASES.keys()].sort((a, b) => b.length - a.length).join('|')})\\b`,
  'g',
);

function singularizeWord(word: string): string {
  if (word.length < 3 || !word.endsWith('s') || word.endsWith('ss')) return word;
  if (word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(ch|sh|ss|x)es$/.test(word) ? -2 : -1);
}

/** Returns the words of `text` in lower case and singular, without accents or punctuation. */
export function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[\s\-–—_.,;:!?&+/()[\]"“”]+/)
    .filter(Boolean)
    .map(singularizeWord);
}

/** Like `splitWords`, with synonyms replaced and stop words removed. */
export function getCanonicalWords(text: string): string[] {
  return splitWords(text)
    .join(' ')
    .replace(SYNONYM_PATTERN, (phrase) => CANONICAL_PHRASES.get(phrase) ?? phrase)
    .split(' ')
    .filter((word) => word !== '' && !STOP_WORDS.has(word));
}

/** Returns the same string for names that differ only in case, accents, spacing, punctuation or plurals. */
export function normalizeName(name: string): string {
  return splitWords(name).join('');
}
