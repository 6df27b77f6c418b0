import type { Equipment } from '../../exercises';
import { clamp } from '../../math';
import { MAX_DAYS_PER_WEEK, MIN_DAYS_PER_WEEK } from '../../profile';
import {
  estimatePlanDurationSec,
  generateWorkout,
  MAX_TIME_LIMIT_MIN,
  MIN_TIME_LIMIT_MIN,
  type TrainingGoal,
} from '../../programming';
import type { IntentOfType } from '../intents';
import { isMemoryActive } from '../memory';
import { describeEquipment } from '../memory-labels';
import { answerExclusion } from './exercise-replies';
import {
  describePeriod,
  getConstraints,
  getDates,
  joinSentences,
  saveFacts,
  type ReplyContext,
  type ReplyPart,
} from './reply-context';

const GOAL_REPLIES: Record<TrainingGoal, string> = {
  strength: 'Strength it is. You’ll get longer rests and fewer accessories, so the main lifts get your best.',
  muscle: 'Muscle it is. You’ll get more accessory work after the main lifts.',
  fatLoss: 'Fat loss it is. You’ll keep your loads to hold on to muscle, with shorter rests.',
  endurance: 'Endurance it is. You’ll get fewer leg sets, to keep your legs fresh for cardio.',
};

function getBaseEquipment(
  { base, period }: IntentOfType<'setEquipment'>,
  context: ReplyContext,
): Equipment[] {
  const profileEquipment = context.lifter.workoutRequest.profile.equipment;
  if (base !== 'current') return base === 'profile' ? profileEquipment : [];
  // A lasting change must not make a hotel's equipment permanent.
  const memories = context.memories.filter(({ dates }) => period !== 'lasting' || !dates);
  return getConstraints({ ...context, memories }).equipment ?? profileEquipment;
}

function restoreProfileEquipment({ memories, lifter }: ReplyContext): ReplyPart {
  return {
    text: `I’m planning with your usual equipment: ${describeEquipment(lifter.workoutRequest.profile.equipment)}.`,
    deletedKeys: memories
      .filter((memory) => memory.fact.kind === 'equipment' && isMemoryActive(memory, lifter.today))
      .map(({ key }) => key),
  };
}

export function answerEquipment(intent: IntentOfType<'setEquipment'>, context: ReplyContext): ReplyPart[] {
  const { base, available, unavailable, unavailableExercises: exercises, period } = intent;
  const exclusions =
    exercises.length > 0 ? [answerExclusion({ type: 'excludeExercise', exercises, period }, context)] : [];
  if (base !== 'none' && available.length + unavailable.length === 0) {
    if (base === 'profile') return [restoreProfileEquipment(context), ...exclusions];
    return exclusions.length > 0
      ? exclusions
      : [{ text: 'What equipment do you have there?', pendingDates: getDates(period, context) }];
  }
  const baseEquipment = getBaseEquipment(intent, context);
  if (
    base === 'current' &&
    unavailable.length === 0 &&
    available.every((item) => baseEquipment.includes(item))
  ) {
    const names = describeEquipment(available);
    return [
      { text: `I already plan with ${names}. If that’s all you have, say “only ${names}”.` },
      ...exclusions,
    ];
  }
  const equipment = [...new Set([...baseEquipment, ...available])].filter(
    (item) => item !== 'bodyweight' && !unavailable.includes(item),
  );
  const text = `I’m planning with ${describeEquipment(equipment)}${describePeriod(period, context) || ' from now on'}.`;
  return [{ text, ...saveFacts([{ kind: 'equipment', equipment }], period, context) }, ...exclusions];
}

export function answerTimeLimit(
  { isUnlimited, period, ...intent }: IntentOfType<'setTimeLimit'>,
  context: ReplyContext,
): ReplyPart {
  const ending = describePeriod(period, context);
  if (intent.minutes === null) {
    if (!isUnlimited)
      return { text: 'How many minutes do you have?', pendingDates: getDates(period, context) };
    return {
      text: `No time limit${ending}, then.`,
      ...saveFacts([{ kind: 'timeLimit', minutes: null }], period, context),
    };
  }
  const minutes = clamp(Math.round(intent.minutes), MIN_TIME_LIMIT_MIN, MAX_TIME_LIMIT_MIN);
  const plan = generateWorkout({
    ...context.lifter.workoutRequest,
    constraints: { ...getConstraints(context), timeLimitMin: minutes },
  });
  const text =
    estimatePlanDurationSec(plan) <= intent.minutes * 60
      ? `I’m fitting ${ending ? 'your training' : 'every session'} into ${minutes} minutes${ending}.`
      : `That’s less than my shortest session, so I’ve cut the plan as far as it goes${ending}.`;
  return { text, ...saveFacts([{ kind: 'timeLimit', minutes }], period, context) };
}

export function answerGoal({ goal }: IntentOfType<'setGoal'>, context: ReplyContext): ReplyPart {
  if (!goal)
    return { text: 'I can plan for strength, muscle, fat loss or endurance. Which one matters most?' };
  return { text: GOAL_REPLIES[goal], ...saveFacts([{ kind: 'goal', goal }], 'lasting', context) };
}

export function answerSchedule(
  { period, ...intent }: IntentOfType<'setSchedule'>,
  context: ReplyContext,
): ReplyPart {
  if (intent.daysPerWeek === null) {
    return {
      text: 'Train on whichever days suit you. How many days a week will that be?',
      pendingDates: getDates(period, context),
    };
  }
  const daysPerWeek = clamp(intent.daysPerWeek, MIN_DAYS_PER_WEEK, MAX_DAYS_PER_WEEK);
  return {
    text: joinSentences(
      daysPerWeek !== intent.daysPerWeek && `I plan for ${MIN_DAYS_PER_WEEK} to ${MAX_DAYS_PER_WEEK} days.`,
      `I’m building your plan for ${daysPerWeek} days a week${describePeriod(period, context)}.`,
    ),
    ...saveFacts([{ kind: 'schedule', daysPerWeek }], period, context),
  };
}
