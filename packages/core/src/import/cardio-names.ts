import { sportSchema, type CardioActivity, type Sport } from '../cardio';
import { splitWords } from '../exercises/name-words';

/** All words are as `splitWords` returns them. */
const SPORT_WORDS: Record<Sport, string[]> = {
  run: [
    'run',
    'running',
    'jog',
    'jogging',
    'laufen',
    'joggen',
    'course',
    'correr',
    'carrera',
    'corrida',
    '跑步',
  ],
  ride: [
    'ride',
    'cycling',
    'cycle',
    'bike',
    'biking',
    'spinning',
    'spin',
    'radfahren',
    'fahrrad',
    'velo',
    'cyclisme',
    'ciclismo',
    'bicicleta',
    '骑行',
  ],
  walk: ['walk', 'walking', 'gehen', 'spazieren', 'marche', 'caminar', 'caminata', 'caminhada', '步行'],
  hike: ['hike', 'hiking', 'wandern', 'randonnee', 'senderismo', 'trilha', '徒步'],
  row: ['row', 'rowing', 'rower', 'rudern', 'rudergerat', 'rameur', 'aviron', 'remo', '划船机'],
  swim: ['swim', 'swimming', 'schwimmen', 'natation', 'natacion', 'natacao', '游泳'],
};

const TREADMILL_WORDS = ['treadmill', 'laufband', 'tapi', 'cinta', 'caminadora', 'esteira', '跑步机'];
const INDOOR_WORDS = [
  ...TREADMILL_WORDS,
  'indoor',
  'stationary',
  'machine',
  'maquina',
  'spinning',
  'spin',
  'air',
  'assault',
  'recumbent',
  'exercise',
  'erg',
  'ergometer',
  'ergometrica',
  'estatica',
  'pool',
];
const OUTDOOR_WORDS = ['outdoor', 'outside', 'open', 'trail', 'road', 'mountain'];
const NEUTRAL_WORDS = [
  'water',
  'incline',
  'interval',
  'easy',
  'long',
  'tempo',
  'de',
  'a',
  'na',
  'pied',
  'roulant',
];

const CARDIO_WORDS = new Set([
  ...Object.values(SPORT_WORDS).flat(),
  ...INDOOR_WORDS,
  ...OUTDOOR_WORDS,
  ...NEUTRAL_WORDS,
]);

/** Every word of `name` must be a cardio word, so `Farmer's Walk` and `Walking Lunge` stay exercises. */
export function findCardioActivity(name: string): CardioActivity | null {
  const words = splitWords(name);
  if (!words.every((word) => CARDIO_WORDS.has(word))) return null;
  const hasAnyWord = (candidates: readonly string[]): boolean =>
    words.some((word) => candidates.includes(word));
  const namedSport = sportSchema.options.find((candidate) => hasAnyWord(SPORT_WORDS[candidate]));
  const sport = namedSport ?? (hasAnyWord(TREADMILL_WORDS) ? 'run' : null);
  if (!sport) return null;
  const isUsuallyIndoor = sport === 'row' || sport === 'swim';
  const indoor = hasAnyWord(INDOOR_WORDS) || (isUsuallyIndoor && !hasAnyWord(OUTDOOR_WORDS));
  return { sport, indoor, poolLengthM: null };
}
