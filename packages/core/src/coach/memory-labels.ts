import type { Equipment, GetExercise } from '../exercises';
import { BODY_PART_RULES, type TrainingGoal } from '../programming';
import { addDays, formatLocalDate, type LocalDate } from '../time';
import type { BodyPartMention, ExerciseMention } from './intents';
import type { CoachFact, MemoryDates } from './memory';

/** With a no-break space. */
const DAY_FORMAT = 'd\u00a0MMM';

const GOAL_LABELS: Record<TrainingGoal, string> = {
  strength: 'get stronger',
  muscle: 'build muscle',
  fatLoss: 'lose fat',
  endurance: 'build endurance',
};

const EQUIPMENT_NAMES: Record<Equipment, string> = {
  barbell: 'a barbell',
  dumbbell: 'dumbbells',
  machine: 'machines',
  cable: 'cables',
  smith: 'a Smith machine',
  kettlebell: 'kettlebells',
  band: 'bands',
  pullUpBar: 'a pull-up bar',
  bodyweight: 'bodyweight',
  other: 'other gear',
};

/** Returns `a, b and c`. */
export function joinPhrases(phrases: readonly string[]): string {
  return [phrases.slice(0, -1).join(', '), ...phrases.slice(-1)].filter(Boolean).join(' and ');
}

export function describeBodyPart({ bodyPart, side }: BodyPartMention): string {
  const { label } = BODY_PART_RULES[bodyPart];
  return side ? `${side} ${label}` : label;
}

/** Returns `lunges`, `crunches` or `bench press`. */
export function describeMention({ name }: ExerciseMention): string {
  return name.endsWith('s') ? name : `${name}${/(ch|sh|fly)$/.test(name) ? 'es' : 's'}`;
}

export function describeEquipment(equipment: readonly Equipment[]): string {
  return joinPhrases(equipment.map((item) => EQUIPMENT_NAMES[item])) || EQUIPMENT_NAMES.bodyweight;
}

export function describeFact(fact: CoachFact, getExercise: GetExercise): string {
  switch (fact.kind) {
    case 'injury':
      return `Protect your ${describeBodyPart(fact)}`;
    case 'exclusion':
      return `No ${describeMention(fact.exercise)}`;
    case 'preference':
      return `Favourite: ${getExercise(fact.selectedId).name}`;
    case 'swap':
      return `${getExercise(fact.selectedId).name} instead of ${describeMention(fact.exercise)}`;
    case 'equipment':
      return `${fact.equipment.length > 1 ? 'You have' : 'Only'} ${describeEquipment(fact.equipment)}`;
    case 'timeLimit':
      return fact.minutes === null ? 'No time limit' : `${fact.minutes} minutes to train`;
    case 'goal':
      return `Goal: ${GOAL_LABELS[fact.goal]}`;
    case 'schedule':
      return `${fact.daysPerWeek} days a week`;
    case 'fatigue':
      return 'Feeling tired';
  }
}

/** Returns `today`, `tomorrow`, `on 24 Oct`, `until 25 Oct` or `from 26 Oct to 1 Nov`. */
export function describeMemoryDates({ first, last }: MemoryDates, today: LocalDate): string {
  if (last === today) return 'today';
  if (first === last && first === addDays(today, 1)) return 'tomorrow';
  const lastDay = formatLocalDate(last, DAY_FORMAT);
  if (first === last) return `on ${lastDay}`;
  return first <= today ? `until ${lastDay}` : `from ${formatLocalDate(first, DAY_FORMAT)} to ${lastDay}`;
}

/** Returns `No lunges` or `30 minutes to train today`. */
export function describeMemory(
  { value, dates }: { value: string; dates: MemoryDates | null },
  today: LocalDate,
): string {
  return dates ? `${value} ${describeMemoryDates(dates, today)}` : value;
}
