import {
  createExercise,
  muscleSchema,
  type Equipment,
  type Exercise,
  type Muscle,
  type TrackingType,
} from '../exercises';
import { getCanonicalWords } from '../exercises/name-words';
import type { ImportedSet } from './imported-workout';

/** Patterns over canonical words, in English, German, French, Spanish, Portuguese and Chinese. The first match wins. */
const EQUIPMENT_PATTERNS: readonly [RegExp, Equipment][] = [
  [/\b(smith|multipresse)\b|史密斯/, 'smith'],
  [/\bkettlebell\b|壶铃/, 'kettlebell'],
  [/\b(dumbbell|kurzhanteln?|haltere?|mancuerna)\b|哑铃/, 'dumbbell'],
  [/\b(cable|kabel|kabelzug|poulie|polea|polia|cabo)\b|绳索/, 'cable'],
  [/\b(machine|maschine|maquina|leg press|beinpresse|prensa|hammer strength)\b|器械/, 'machine'],
  [/\b(band|banda|elastique|elastico)\b|弹力带/, 'band'],
  [/\b(pullup|chinup|barra fixa|klimmzuge?|traction|dominada)\b|引体/, 'pullUpBar'],
  [/\b(barbell|ez|trap bar|hex bar|langhantel|barre|barra)\b|杠铃/, 'barbell'],
  [/\b(bodyweight|pushup|dip)\b/, 'bodyweight'],
];

const ASSISTED_PATTERN = /\b(assist(ed|ee?|id[ao])|asistid[ao]|unterstutzte?)\b|辅助/;

const MUSCLES_BY_CATEGORY = new Map<string, Muscle[]>([
  ...muscleSchema.options.map((muscle): [string, Muscle[]] => [muscle.toLowerCase(), [muscle]]),
  ['back', ['lats', 'upperBack']],
  ['core', ['abs']],
]);

export function findEquipmentInName(name: string): Equipment | null {
  const words = getCanonicalWords(name).join(' ');
  return EQUIPMENT_PATTERNS.find(([pattern]) => pattern.test(words))?.[1] ?? null;
}

function inferTracking(
  name: string,
  equipment: Equipment | null,
  sets: readonly ImportedSet[],
): TrackingType {
  const repSetCount = sets.filter((set) => set.reps > 0).length;
  if (repSetCount < sets.length / 2)
    return sets.some((set) => set.distanceM) ? 'distanceDuration' : 'duration';
  if (ASSISTED_PATTERN.test(getCanonicalWords(name).join(' '))) return 'assisted';
  const isBodyweight =
    equipment === 'bodyweight' || equipment === 'pullUpBar' || sets.every((set) => set.kg === 0);
  return isBodyweight ? 'bodyweight' : 'weightReps';
}

/** Returns the custom exercise that `name` and its `sets` describe. Its `id` is empty. */
export function inferExercise(name: string, sets: readonly ImportedSet[]): Exercise {
  const equipment = findEquipmentInName(name);
  const tracking = inferTracking(name, equipment, sets);
  return createExercise({
    id: '',
    name: name.replace(/\s+/g, ' '),
    equipment: equipment ?? (tracking === 'bodyweight' ? 'bodyweight' : 'other'),
    tracking,
    liftsBodyweight: tracking === 'assisted' || (tracking === 'bodyweight' && equipment === 'pullUpBar'),
    primaryMuscles: MUSCLES_BY_CATEGORY.get(sets[0]?.category ?? '') ?? [],
    custom: true,
  });
}
