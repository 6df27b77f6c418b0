import type { TrainingGoal } from '../../programming';
import type { CoachIntent, CoachIntentType, ExerciseMention, IntentOfType } from '../intents';
import { findMatchingKeys } from './pattern';
import { isTemporaryEquipment, readEquipment } from './read-equipment';
import { readBodyParts, readInjuryPeriod } from './read-injury';
import { readPeriod, readWeekdayPeriod } from './read-period';
import { DAY_COUNT, GOAL_PATTERNS, NO_TIME_LIMIT } from './rules/setup';
import { FACT_KIND_PATTERNS, NAMED_SCHEDULES, SLOT_CUES } from './rules/slots';
import { getSymbols, matchesClause, type Clause } from './token';

function readExercises(clause: Clause): ExerciseMention[] {
  return clause.flatMap(({ exercise }) => exercise ?? []);
}

function readPreferredExercises(clause: Clause): ExerciseMention[] {
  return readExercises(
    clause.filter(
      ({ exercise }, index) =>
        exercise && !matchesClause(clause.slice(0, index), SLOT_CUES.beforeRejectedExercise),
    ),
  );
}

function readSwap(clause: Clause, earlier: Clause): Pick<IntentOfType<'swapExercise'>, 'from' | 'to'> {
  const [first = null, second = null] = readExercises(clause);
  if (second) {
    const isReversed = [SLOT_CUES.replacementFirst, SLOT_CUES.substitutedFirst].some((cue) =>
      matchesClause(clause, cue),
    );
    return isReversed ? { from: second, to: first } : { from: first, to: second };
  }
  if (first && !matchesClause(clause, SLOT_CUES.onlyReplacement)) return { from: first, to: null };
  return { from: readExercises(earlier).at(-1) ?? null, to: first };
}

/** Returns the last number that starts a match of `pattern`. */
function readNumber(clause: Clause, pattern: string): number | null {
  return (
    clause.findLast(
      ({ value }, index) => value !== undefined && matchesClause(clause.slice(index), `^(${pattern})`),
    )?.value ?? null
  );
}

function readDaysPerWeek(clause: Clause): number | null {
  const dayCount = readNumber(clause, `${DAY_COUNT} | NUMBER per? week | NUMBER now?$`);
  if (matchesClause(clause, SLOT_CUES.unavailableDays)) return null;
  if (dayCount !== null) return Math.round(dayCount);
  const weekdays = [...new Set(clause.flatMap(({ weekday }) => weekday ?? []))];
  const [first = 0, last = 0] = weekdays;
  if (matchesClause(clause, SLOT_CUES.weekdayRange)) return ((last - first + 7) % 7) + 1;
  if (weekdays.length > 1) return weekdays.length;
  return NAMED_SCHEDULES.find(([pattern]) => matchesClause(clause, pattern))?.[1] ?? null;
}

/** Removes the alternative in "strength, not size", "three days instead of four" and "from bulking to cutting". */
function removeRejectedOption(clause: Clause): Clause {
  const symbols = getSymbols(clause);
  const start = symbols.includes('from') ? Math.max(0, symbols.indexOf('to', symbols.indexOf('from'))) : 0;
  const end = clause.findIndex(
    (_token, index) =>
      index > start && matchesClause(clause.slice(index - 1, index + 2), SLOT_CUES.rejectedOption),
  );
  return clause.slice(start, end < 0 ? undefined : end);
}

function readMinutes(clause: Clause): number | null {
  if (matchesClause(clause, SLOT_CUES.deniedMinutes)) return null;
  const tokens = removeRejectedOption(clause);
  return readNumber(tokens, 'NUMBER minute') ?? readNumber(tokens, 'NUMBER (today|tonight)?$');
}

function readGoal(clause: Clause): TrainingGoal | null {
  if (matchesClause(clause, 'bigger EXERCISE')) return 'strength';
  return findMatchingKeys(getSymbols(clause), GOAL_PATTERNS)[0] ?? null;
}

interface ClauseContext {
  /** The tokens before the clause, to which a pronoun can refer. */
  earlier: Clause;
  /** The tokens of the clauses without an intent, such as "I'm travelling next week". */
  background: Clause;
  /** The intents of all clauses of the message. */
  messageTypes: readonly CoachIntentType[];
}

/** Fills the slots of an intent of `type` from `clause`. */
export function readIntent(
  type: CoachIntentType,
  clause: Clause,
  { earlier, background, messageTypes }: ClauseContext,
): CoachIntent {
  function readOrInherit(read: (tokens: Clause) => ExerciseMention[]): ExerciseMention[] {
    const mentions = read(clause);
    return mentions.length > 0 ? mentions : read(earlier).slice(-1);
  }

  const period = readPeriod(clause) ?? readPeriod(background);
  const exercisePeriod = period ?? (matchesClause(clause, SLOT_CUES.singleSession) ? 'today' : 'lasting');
  switch (type) {
    case 'reportInjury': {
      const bodyParts = readBodyParts(clause, earlier);
      return { type, bodyParts, period: readInjuryPeriod(clause, bodyParts) };
    }
    case 'clearInjury':
      return { type, bodyParts: readBodyParts(clause, earlier) };
    case 'excludeExercise':
      return {
        type,
        exercises: readOrInherit(readExercises),
        period: readWeekdayPeriod(clause) ?? exercisePeriod,
      };
    case 'preferExercise':
      return { type, exercises: readOrInherit(readPreferredExercises), period: period ?? 'lasting' };
    case 'swapExercise':
      return { type, ...readSwap(clause, earlier), period: readWeekdayPeriod(clause) ?? exercisePeriod };
    case 'setEquipment': {
      const isTemporary = isTemporaryEquipment([...background, ...clause], messageTypes);
      return {
        type,
        ...readEquipment(clause, [...earlier, ...background]),
        period: period ?? (isTemporary ? 'today' : 'lasting'),
      };
    }
    case 'setTimeLimit': {
      // With a schedule, the limit holds as long as the schedule does.
      const defaultPeriod = messageTypes.includes('setSchedule')
        ? (readPeriod(earlier) ?? 'lasting')
        : 'today';
      return {
        type,
        minutes: readMinutes(clause),
        isUnlimited: matchesClause(clause, NO_TIME_LIMIT),
        period: period ?? readWeekdayPeriod(clause) ?? defaultPeriod,
      };
    }
    case 'setGoal':
      return { type, goal: readGoal(removeRejectedOption(clause)) ?? readGoal(background) };
    case 'setSchedule':
      return {
        type,
        daysPerWeek: readDaysPerWeek(removeRejectedOption(clause)) ?? readDaysPerWeek(background),
        period: period ?? 'lasting',
      };
    case 'askRecord':
      return {
        type,
        exercises: readOrInherit(readExercises),
        sport: clause.find(({ sport }) => sport)?.sport ?? null,
      };
    case 'askLoadReason':
      return { type, exercises: readOrInherit(readExercises) };
    case 'askPlan':
    case 'askProgress':
      return { type, exercises: readExercises(clause) };
    case 'deleteMemory':
      return {
        type,
        isEverything: matchesClause(clause, SLOT_CUES.everything),
        isInverted: matchesClause(clause, SLOT_CUES.exception),
        isLatest: matchesClause(clause, SLOT_CUES.latestMemory),
        kinds: findMatchingKeys(getSymbols(clause), FACT_KIND_PATTERNS),
        bodyParts: readBodyParts(clause),
        exercises: readExercises(clause),
      };
    case 'generateWorkout':
      return {
        type,
        isAlternative: matchesClause(clause, SLOT_CUES.alternativeWorkout),
        hasFocus: matchesClause(clause, SLOT_CUES.workoutFocus),
      };
    default:
      return { type };
  }
}
