import { joinQuantity, type Sport } from '../../cardio';
import { formatRecordValue, getRecordKind } from '../../records';
import { formatShortDate } from '../../time';
import { formatCount } from '../../units';
import type { ExerciseMention, IntentOfType } from '../intents';
import { EARLIER_WEEK_COUNT, RECENT_WEEK_COUNT, type LiftSnapshot } from '../lifter-snapshot';
import { describeMention } from '../memory-labels';
import { formatList, joinSentences, type ReplyContext, type ReplyPart } from './reply-context';

const LISTED_LIFT_COUNT = 4;

function formatValue(
  value: number,
  { exerciseId, unit }: LiftSnapshot,
  { getExercise }: ReplyContext,
): string {
  return joinQuantity(formatRecordValue(value, getRecordKind(getExercise(exerciseId)), unit));
}

/** Returns `125 kg × 2 on 15 Oct, an estimated 1RM of 133.3 kg`. */
function describeRecord(
  { value, set, localDate }: LiftSnapshot['allTime'],
  lift: LiftSnapshot,
  context: ReplyContext,
): string {
  const date = formatShortDate(localDate, context.lifter.today);
  const isEstimate = getRecordKind(context.getExercise(lift.exerciseId)) === 'e1rm';
  return `${set} on ${date}${isEstimate ? `, an estimated 1RM of ${formatValue(value, lift, context)}` : ''}`;
}

function describeLiftRecords(lift: LiftSnapshot, context: ReplyContext): string {
  const { exerciseId, allTime, thisYear, heaviest } = lift;
  return joinSentences(
    `Your ${context.getExercise(exerciseId).name} record is ${describeRecord(allTime, lift, context)}.`,
    heaviest && heaviest.set !== allTime.set && `Your heaviest set is ${heaviest.set}.`,
    thisYear &&
      thisYear.localDate !== allTime.localDate &&
      `This year’s best is ${describeRecord(thisYear, lift, context)}.`,
  );
}

function describeLiftProgress(lift: LiftSnapshot, context: ReplyContext): string {
  const { recent, earlier } = lift;
  const exercise = context.getExercise(lift.exerciseId);
  if (!recent) return `${exercise.name}: no result in the last ${RECENT_WEEK_COUNT} weeks.`;
  const current = `${exercise.name}: ${getRecordKind(exercise) === 'e1rm' ? 'estimated 1RM' : 'best'} ${formatValue(recent.value, lift, context)}`;
  if (!earlier) return `${current}, with nothing to compare yet.`;
  const amount = formatValue(Math.abs(recent.value - earlier.value), lift, context);
  if (amount === formatValue(0, lift, context)) return `${current}, unchanged.`;
  return `${current}, ${recent.value > earlier.value ? 'up' : 'down'} ${amount}.`;
}

/** Describes the most usual variant of each mention or, if that was never logged, the most trained one. */
function describeMentions(
  mentions: readonly ExerciseMention[],
  describeLift: typeof describeLiftRecords,
  context: ReplyContext,
): string[] {
  return mentions.map((mention) => {
    const lifts = context.lifter.lifts.filter(({ exerciseId }) => mention.ids.includes(exerciseId));
    const lift = lifts.find(({ exerciseId }) => exerciseId === mention.ids[0]) ?? lifts[0];
    return lift ? describeLift(lift, context) : `You have no record for ${describeMention(mention)} yet.`;
  });
}

function describeCardioRecords(sport: Sport, { lifter }: ReplyContext): string {
  const records = lifter.cardioRecords.filter((record) => record.sport === sport);
  if (records.length === 0) return `You have no ${sport} records yet.`;
  return formatList(
    `Your ${sport} records:`,
    records.map(({ label, indoor, result }) => `${label}${indoor ? ', indoors' : ''}: ${result}`),
  );
}

export function answerRecordQuestion(
  { exercises, sport }: IntentOfType<'askRecord'>,
  context: ReplyContext,
): ReplyPart {
  if (sport) return { text: describeCardioRecords(sport, context) };
  if (exercises.length > 0)
    return {
      text: describeMentions(exercises, describeLiftRecords, context).join('\n\n'),
      exercise: exercises.at(-1),
    };
  const lines = context.lifter.lifts
    .slice(0, LISTED_LIFT_COUNT)
    .map(
      (lift) =>
        `${context.getExercise(lift.exerciseId).name}: ${describeRecord(lift.allTime, lift, context)}`,
    );
  if (lines.length === 0) return { text: 'You have no lifting records yet. Your first workout sets them.' };
  return { text: formatList('Your records in the lifts you train most:', lines) };
}

export function answerProgressQuestion(
  { exercises }: IntentOfType<'askProgress'>,
  context: ReplyContext,
): ReplyPart {
  const { lifts, recentSessionCount } = context.lifter;
  const lines =
    exercises.length > 0
      ? describeMentions(exercises, describeLiftProgress, context)
      : lifts
          .filter(({ recent }) => recent)
          .slice(0, LISTED_LIFT_COUNT)
          .map((lift) => describeLiftProgress(lift, context));
  const activity = `You’ve logged ${formatCount(recentSessionCount, 'session')} in the last ${RECENT_WEEK_COUNT} weeks.`;
  if (lines.length === 0)
    return { text: `${activity} Log a few workouts and I’ll show how each lift is moving.` };
  return {
    text: formatList(`${activity} Against the ${EARLIER_WEEK_COUNT} weeks before:`, lines),
    exercise: exercises.at(-1),
  };
}
