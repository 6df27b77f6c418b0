import {
  estimatePlanDurationSec,
  FATIGUE_RPE,
  getPlannedKg,
  SESSION_TEMPLATES,
  type BackoffCause,
  type PlannedExercise,
} from '../../programming';
import { createLoadContext } from '../../programming/lifter-setup';
import { LOW_READINESS } from '../../score';
import { formatSet } from '../../sessions';
import { formatCount } from '../../units';
import type { ExerciseMention, IntentOfType } from '../intents';
import { describeMention } from '../memory-labels';
import {
  formatList,
  getConstraints,
  joinSentences,
  mentionExercise,
  type ReplyContext,
  type ReplyPart,
} from './reply-context';

const BACKOFF_REASONS: Record<BackoffCause, string> = {
  readiness: 'your readiness is low',
  effort: 'your last two sessions were very hard',
  reportedFatigue: 'you said you’re tired',
};

export const BACKOFF_STREAK_EXPLANATIONS: Record<BackoffCause, string> = {
  readiness: `Sessions stay eased while your readiness is below ${LOW_READINESS}.`,
  effort: `Sessions stay eased while your last two average RPE ${FATIGUE_RPE} or more.`,
  reportedFatigue: 'Sessions are eased on the days you say you’re tired.',
};

export function explainBackoffStreak(cause: BackoffCause): string {
  return `Your last three sessions were eased too. ${BACKOFF_STREAK_EXPLANATIONS[cause]} If you feel fine, you can choose the normal session in the preview.`;
}

function explainBackoff({ lifter: { plan, hasBackoffStreak } }: ReplyContext): string | null {
  if (!plan.backoffCause) return null;
  return joinSentences(
    `I’ve eased the session because ${BACKOFF_REASONS[plan.backoffCause]}.`,
    hasBackoffStreak && explainBackoffStreak(plan.backoffCause),
  );
}

/** Returns `Back squat, 4 sets of 102.5 kg × 6`. */
function describePlanned(planned: PlannedExercise, { lifter, getExercise }: ReplyContext): string {
  const { exercise, unit } = createLoadContext(getExercise(planned.exerciseId), lifter.workoutRequest);
  const kg = getPlannedKg(planned);
  const reps = planned.sets[0]?.reps ?? 0;
  const set =
    kg === 0
      ? formatCount(reps, 'rep')
      : formatSet({ kg, reps }, exercise.tracking, unit, { showUnit: true });
  return `${exercise.name}, ${formatCount(planned.sets.length, 'set')} of ${set}`;
}

function explainLoad(planned: PlannedExercise, context: ReplyContext): string {
  return `${describePlanned(planned, context)}. ${planned.chosenKg === undefined ? planned.reason : 'You chose that weight in the preview.'}`;
}

function findPlanned({ ids }: ExerciseMention, { lifter }: ReplyContext): PlannedExercise | undefined {
  return lifter.plan.exercises.find(({ exerciseId }) => ids.includes(exerciseId));
}

/** True when the memory changed after the phone computed the plan, whose numbers then no longer apply. */
export function isPlanOutdated(context: ReplyContext): boolean {
  return (
    JSON.stringify(getConstraints(context)) !== JSON.stringify(context.lifter.workoutRequest.constraints)
  );
}

function answerAboutExercise(
  mention: ExerciseMention,
  describe: (planned: PlannedExercise) => string,
  context: ReplyContext,
): ReplyPart {
  const planned = findPlanned(mention, context);
  if (!planned)
    return {
      text: `Your next session has no ${describeMention(mention)}.`,
      exercise: mention,
      attachment: 'plan',
    };
  return { text: describe(planned), exercise: mentionExercise(planned.exerciseId, context) };
}

function describePlan(context: ReplyContext): ReplyPart {
  const { plan, readiness } = context.lifter;
  const [firstPlanned] = plan.exercises;
  if (isPlanOutdated(context))
    return { text: 'Here’s your next session with that built in.', attachment: 'plan' };
  if (!firstPlanned) return { text: 'What you’ve told me rules out every exercise, so take a rest day.' };
  const minutes = Math.round(estimatePlanDurationSec(plan) / 60);
  const summary = joinSentences(
    readiness !== null && `Readiness is ${readiness}.`,
    `Next up is your ${plan.dayType} day: ${SESSION_TEMPLATES[plan.focus].label.toLowerCase()}, about ${formatCount(minutes, 'minute')}.`,
    `You start with ${describePlanned(firstPlanned, context)}.`,
  );
  return {
    text: [summary, explainBackoff(context)].filter(Boolean).join('\n\n'),
    attachment: 'plan',
    exercise: mentionExercise(firstPlanned.exerciseId, context),
  };
}

export function answerPlanQuestion(
  { exercises: [mention] }: IntentOfType<'askPlan'>,
  context: ReplyContext,
): ReplyPart {
  if (!mention || isPlanOutdated(context)) return describePlan(context);
  return answerAboutExercise(
    mention,
    (planned) => `Your next session has ${describePlanned(planned, context)}.`,
    context,
  );
}

export function answerWorkoutRequest(
  { isAlternative, hasFocus }: IntentOfType<'generateWorkout'>,
  context: ReplyContext,
): ReplyPart {
  if (isAlternative) {
    return {
      text: 'I’ve refreshed your plan. The main lifts stay, so they keep progressing; name one and I’ll swap it.',
      attachment: 'alternativePlan',
    };
  }
  const part = describePlan(context);
  return {
    ...part,
    text: joinSentences(
      hasFocus && 'I can’t pick a body part on request: I follow your rotation, so every lift progresses.',
      part.text,
    ),
  };
}

export function answerLoadQuestion(
  { exercises: [mention] }: IntentOfType<'askLoadReason'>,
  context: ReplyContext,
): ReplyPart {
  if (isPlanOutdated(context))
    return { text: 'That changes your session. The preview explains each new load.', attachment: 'plan' };
  if (mention && findPlanned(mention, context)) {
    return answerAboutExercise(
      mention,
      (planned) =>
        joinSentences(
          explainLoad(planned, context),
          explainBackoff(context),
          'You can change it in the preview.',
        ),
      context,
    );
  }
  const mainLifts = context.lifter.plan.exercises.filter(({ role }) => role === 'main');
  if (mainLifts.length === 0) return describePlan(context);
  const heading = joinSentences(
    mention && `Your next session has no ${describeMention(mention)}.`,
    explainBackoff(context),
    'Here’s where each load comes from:',
  );
  return {
    text: formatList(
      heading,
      mainLifts.map((planned) => explainLoad(planned, context)),
    ),
  };
}
