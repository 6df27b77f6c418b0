import type { CoachIntentType, FactKind, FactPeriod } from '../../intents';
import type { WordPattern } from '../pattern';
import { ACUTE_INJURY } from './body';
import { NOT } from './rule';
import { GEAR, GOAL_PATTERNS, OUT_OF_USE } from './setup';

/** In order of precedence. */
export const PERIOD_PATTERNS: Record<Extract<FactPeriod, string>, WordPattern> = {
  lasting: `from (now|today|tomorrow|next) | starting | as of today | going forward | always | usually
    | normally | generally | typically | never | ever | anymore | permanently | forever | for good
    | in future | (every|each|per) (day|time|session|workout) | sessions | workouts | minute (each|day)
    | these day`,
  nextWeek: 'next week & !(for|until|till) next week',
  thisWeek: '(this|all|rest of) (week|weekend) | (until|till) next week',
  today: 'today | tonight | this (morning|afternoon|evening|session|workout|time|once)',
  tomorrow: 'tomorrow',
};

export const FACT_KIND_PATTERNS: Record<FactKind, WordPattern> = {
  injury: 'injury | injured | pain | hurt',
  exclusion: 'exclusion | excluded | ban | hate | dislike',
  preference: 'preference | prefer | favourite',
  swap: 'swap | substitution | replacement',
  equipment: `EQUIPMENT | ${GEAR} | gym | hotel`,
  timeLimit: 'minute | time (limit|cap|thing|constraint|restriction) | (about|on) time',
  goal: `goal | ${Object.values(GOAL_PATTERNS).join('|')}`,
  schedule: 'schedule | (day|time) per? week | training day | WEEKDAY',
  fatigue: 'tired | fatigue | exhausted | sleep',
};

export const SLOT_CUES = {
  /** The stated time is when the injury began, not when it ends. */
  onset: `(been|had|since|started|ago|${ACUTE_INJURY})`,
  soreness: `sore|soreness|stiff|tight|killed my & !pain|painful|hurt|sharp|always|still|been|${ACUTE_INJURY}`,
  /** A body part after it is not the injured one: "my shoulder hurts when I lift my arm". */
  afterInjuredParts: '^(when|whenever|while|if|not my)',
  detachedSide: '^(left|right) (one|side|is|still|hurt)',
  /** Asks about one session, without ruling the exercise out. */
  singleSession: `skip|alternative|substitute for|what ... instead|can (i|we) ... instead|something (else|other)
      |(workout|session) (without|with no)`,
  ownEquipment: 'my gym|(home|garage) gym|own|bought|sold|joined|i (train|workout|lift)',
  completeEquipment: `only|just|all|nothing|home|hotel|garage|with|limited|stick|today|workout|session|gym has
      |^EQUIPMENT|EQUIPMENT EQUIPMENT`,
  deniedMinutes: 'not (have|got) NUMBER minute',
  temporaryEquipment: `am (at|stuck at)? home|hotel|travel|travelling|trip|holiday|vacation|closed|shut|here|with me|right now
    |${OUT_OF_USE}`,
  beforeMissingEquipment: `(${NOT}|sold|lost|except|rid of|hogging|lack|hate|dislike|avoid|skip|stop|lose|ditch) (like|want|using|have|got|own|any|access|to|my
    |more|longer|use|or|nor|all|even|EQUIPMENT)*$`,
  afterMissingEquipment: `^EQUIPMENT* (is|are)? all? ${OUT_OF_USE}`,
  addedEquipment: `bought|added|picked up|new|now|too|as well|arrived|again|just got|fixed
      & !only|nothing|all i|right now|for now`,
  /** The exercise after it is the one that the lifter does not want. */
  beforeRejectedExercise: '(instead of|(place|lieu) of|than|over|EXERCISE to|not) (do|my|EXERCISE)*$',
  replacementFirst: `(instead of|(place|lieu) of|rather than|to replace) ~ EXERCISE
      & EXERCISE ~ (instead|place|lieu|rather|replace)`,
  substitutedFirst:
    '(sub|swap) in EXERCISE | EXERCISE in for | (substitute|sub) EXERCISE for | EXERCISE not EXERCISE',
  onlyReplacement: `(it|them|that|this|those|one) out? (for|with|to) EXERCISE | (switch|change|swap) to EXERCISE
      | EXERCISE ~ (instead|place)`,
  rejectedOption: `^_ (not|instead of|rather than|over) & !^(do|did|can|is|am|will|have|should|nothing|go) | over NUMBER
      | not (more|longer|over)`,
  usualGym: 'back|regular|normal|usual & !full',
  unavailableDays: `${NOT}|off|rest day|WEEKDAY (is|are) out & !more than`,
  alternativeWorkout: 'different|another|other|else|regenerate|reroll|redo|refresh',
  workoutFocus: 'BODY|leg|push|pull|upper|lower & !my ~ BODY',
  pronoun: '(it|them|those|these|that|this|instead) & !this (week|month|year|morning)',
  latestMemory: '(that|it|this|last|just said) & !about | that (i|my)',
  everything: `everything | (it|them) all | all (of|my|your)* (memory|notes|you) | slate | start (over|fresh|from)
      | (clear|wipe|reset|erase|delete|purge) (your|my)? (whole|entire)? (memory|notes)$
      | (know|remember) about me & !about (my|that|this)`,
  exception: 'except|apart from|other than|besides',
  singleWeekday: '(on|this|next) WEEKDAY & !WEEKDAY WEEKDAY|until|till|from',
  beforePeriodUnit: '(for (about|another|next)? NUMBER?|next NUMBER)$',
  lastWeekday: '(until|till) next? WEEKDAY',
  weekdayRange: 'WEEKDAY (to|through|thru) WEEKDAY',
};

/** Days a week, for a schedule that is stated without a number. */
export const NAMED_SCHEDULES: readonly (readonly [WordPattern, number])[] = [
  ['mwf | every other day', 3],
  ['every single? day | everyday | daily', 7],
  ['weekday', 5],
  ['weekend', 2],
];

function createFragmentPattern(content: WordPattern): WordPattern {
  return `^(ok|no|(what|how) about|make (it|that)|it is|in|on|for|my|about|around|like|just|only|left
    |right)* (${content})+ (too|as well|instead|today)?$`;
}

const EXERCISE_FRAGMENT = createFragmentPattern('EXERCISE');

/** The messages without an intent of their own that continue each intent. */
export const FOLLOW_UP_PATTERNS: Partial<Record<CoachIntentType, WordPattern>> = {
  reportInjury: createFragmentPattern('BODY'),
  clearInjury: createFragmentPattern('BODY'),
  excludeExercise: EXERCISE_FRAGMENT,
  preferExercise: EXERCISE_FRAGMENT,
  swapExercise: createFragmentPattern('EXERCISE (for|with|to)?'),
  setTimeLimit: createFragmentPattern('NUMBER'),
  setSchedule: createFragmentPattern('NUMBER (day|time)?'),
  setGoal: createFragmentPattern(Object.values(GOAL_PATTERNS).join('|')),
  askPlan: EXERCISE_FRAGMENT,
  askLoadReason: EXERCISE_FRAGMENT,
  askRecord: createFragmentPattern('EXERCISE|SPORT'),
  askProgress: EXERCISE_FRAGMENT,
};

export const SLOT_PATTERNS: WordPattern[] = [PERIOD_PATTERNS, FACT_KIND_PATTERNS, SLOT_CUES].flatMap(
  (table) => Object.values(table),
);
