import type { Exercise } from '../../exercises';
import { EQUIPMENT_WORDS } from '../../exercises/name-words';
import type { ExerciseMention } from '../intents';
import { EXERCISE_NICKNAMES, GENERIC_NAME_ENDINGS } from './entities';
import { listWords, stemPhrase } from './stem';

/** Returns `dumbbell walking lunge`, `walking lunge`, `lunge`, `dumbbell lunge` and so on. */
function listPhrases(
  { name, aliases, equipment, custom }: Exercise,
  genericEndings: ReadonlySet<string>,
): string[] {
  const names = [name, ...aliases].map(listWords);
  if (custom) return names.map((words) => words.join(' '));
  return names
    .flatMap((words) => words.map((_word, index) => words.slice(index).join(' ')))
    .filter((ending) => !genericEndings.has(stemPhrase(ending)))
    .flatMap((ending) => [ending, `${EQUIPMENT_WORDS[equipment]} ${ending}`]);
}

/** A leg curl is not a variant of a biceps curl. */
function isVariant(exercise: Exercise, usual: Exercise): boolean {
  if (exercise.pattern !== usual.pattern) return false;
  return usual.pattern !== 'accessory' || exercise.primaryMuscles[0] === usual.primaryMuscles[0];
}

function createMention(phrase: string, exercises: readonly [Exercise, ...Exercise[]]): ExerciseMention {
  const isNamed = (name: string): boolean => listWords(name).join(' ') === phrase;
  const usual =
    exercises.find(({ name, aliases }) => [name, ...aliases].some(isNamed)) ??
    exercises.find(({ pattern }) => pattern !== 'accessory') ??
    exercises[0];
  const ids = [
    ...new Set([usual, ...exercises.filter((other) => isVariant(other, usual))].map(({ id }) => id)),
  ];
  return { name: ids.length === 1 || isNamed(usual.name) ? usual.name.toLowerCase() : phrase, ids };
}

/** Returns every phrase that denotes some of `exercises`. */
export function indexExercisePhrases(exercises: readonly Exercise[]): Map<string, ExerciseMention> {
  const genericEndings = new Set(GENERIC_NAME_ENDINGS.split(',').map(stemPhrase));
  const exercisesByPhrase = new Map<string, [Exercise, ...Exercise[]]>();
  for (const exercise of exercises) {
    for (const phrase of listPhrases(exercise, genericEndings)) {
      const others = exercisesByPhrase.get(phrase);
      exercisesByPhrase.set(phrase, others ? [...others, exercise] : [exercise]);
    }
  }

  const mentions = new Map<string, ExerciseMention>();
  for (const [phrase, matches] of exercisesByPhrase) {
    const mention = createMention(phrase, matches);
    mentions.set(phrase, mention).set(phrase.replace(/bench press$/, 'bench'), mention);
  }
  for (const [phrase, nicknames] of Object.entries(EXERCISE_NICKNAMES)) {
    const mention = mentions.get(phrase);
    if (mention) for (const nickname of nicknames.split(', ')) mentions.set(nickname, mention);
  }
  return mentions;
}
