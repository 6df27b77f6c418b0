import { hasEquipmentFor, type Exercise } from '../../exercises';
import {
  BODY_PART_RULES,
  generateWorkout,
  isPlannable,
  loadsBodyPart,
  type TrainingConstraints,
} from '../../programming';
import type { ExerciseMention, FactPeriod, IntentOfType } from '../intents';
import { describeEquipment, describeMention, joinPhrases } from '../memory-labels';
import {
  describePeriod,
  getConstraints,
  getDates,
  joinSentences,
  mentionExercise,
  saveFacts,
  type ReplyContext,
  type ReplyPart,
} from './reply-context';

function listPlannedIds(constraints: TrainingConstraints, { lifter }: ReplyContext): string[] {
  const request = { ...lifter.workoutRequest, customExercises: lifter.customExercises, constraints };
  return generateWorkout(request).exercises.map(({ exerciseId }) => exerciseId);
}

/** Returns why today's plan cannot have `exercise`, or null when it can. */
function explainUnavailability(exercise: Exercise, context: ReplyContext): string | null {
  const { injuredBodyParts, equipment } = getConstraints(context);
  const injuredPart = injuredBodyParts.find((bodyPart) => loadsBodyPart(exercise, bodyPart));
  if (injuredPart)
    return `${exercise.name} loads your ${BODY_PART_RULES[injuredPart].label}, so it stays out until that’s better.`;
  if (hasEquipmentFor(exercise, equipment ?? context.lifter.workoutRequest.profile.equipment)) return null;
  return `${exercise.name} stays out until you have ${describeEquipment([exercise.equipment])}.`;
}

/** Returns the most usual variant that the lifter can do today, if there is one. */
function selectVariant({ ids }: ExerciseMention, context: ReplyContext): Exercise | undefined {
  const variants = ids.map(context.getExercise).filter(isPlannable);
  return variants.find((variant) => !explainUnavailability(variant, context)) ?? variants[0];
}

function explainUnplannable(mention: ExerciseMention): string {
  return `I only plan exercises with reps, so add ${describeMention(mention)} yourself during the workout.`;
}

export function answerExclusion(
  { exercises, period }: IntentOfType<'excludeExercise'>,
  context: ReplyContext,
): ReplyPart {
  if (exercises.length === 0)
    return { text: 'Which exercise should I leave out?', pendingDates: getDates(period, context) };
  return {
    text: `I’m leaving ${joinPhrases(exercises.map(describeMention))} out of your plan${describePeriod(period, context)}.`,
    exercise: exercises.at(-1),
    ...saveFacts(
      exercises.map((exercise) => ({ kind: 'exclusion', exercise })),
      period,
      context,
    ),
  };
}

export function answerPreference(
  { exercises, period }: IntentOfType<'preferExercise'>,
  context: ReplyContext,
): ReplyPart {
  if (exercises.length === 0)
    return { text: 'Which exercise would you like more of?', pendingDates: getDates(period, context) };
  const choices = exercises.map((exercise) => ({ exercise, variant: selectVariant(exercise, context) }));
  const facts = choices.flatMap(({ exercise, variant }) =>
    variant ? { kind: 'preference' as const, exercise, selectedId: variant.id } : [],
  );
  const sentences = choices.flatMap(({ exercise, variant }) =>
    variant
      ? [
          `${variant.name} is my first pick wherever it fits the session${describePeriod(period, context)}.`,
          explainUnavailability(variant, context),
        ]
      : explainUnplannable(exercise),
  );
  return {
    text: joinSentences(...sentences),
    exercise: exercises.at(-1),
    ...saveFacts(facts, period, context),
  };
}

/** Leaves `from` out, and names the exercise that the generator then selects. */
function swapForNextBest(from: ExerciseMention, period: FactPeriod, context: ReplyContext): ReplyPart {
  const exclusion = answerExclusion({ type: 'excludeExercise', exercises: [from], period }, context);
  const previousIds = listPlannedIds(getConstraints(context), context);
  const addedId = listPlannedIds(getConstraints(context, exclusion), context).find(
    (id) => !previousIds.includes(id),
  );
  if (addedId === undefined) return exclusion;
  return {
    ...exclusion,
    text: `${exclusion.text} ${context.getExercise(addedId).name} comes in instead.`,
    exercise: mentionExercise(addedId, context),
  };
}

export function answerSwap(
  { from, to, period }: IntentOfType<'swapExercise'>,
  context: ReplyContext,
): ReplyPart {
  if (!from)
    return {
      text: 'Which exercise should I swap? You can say “swap squats for leg press”.',
      pendingDates: getDates(period, context),
    };
  if (!to) return swapForNextBest(from, period, context);
  const variant = selectVariant(to, context);
  if (!variant) return { text: explainUnplannable(to), exercise: from };
  return {
    text: joinSentences(
      `${variant.name} replaces ${describeMention(from)}${describePeriod(period, context) || ' from now on'}.`,
      explainUnavailability(variant, context),
    ),
    exercise: mentionExercise(variant.id, context),
    ...saveFacts([{ kind: 'swap', exercise: from, selectedId: variant.id }], period, context),
  };
}
