import type { BodyPartMention, IntentOfType } from '../intents';
import type { CoachMemory } from '../memory';
import { describeBodyPart, joinPhrases } from '../memory-labels';
import { explainBackoffStreak } from './plan-replies';
import {
  describePeriod,
  getDates,
  joinSentences,
  saveFacts,
  type ReplyContext,
  type ReplyPart,
} from './reply-context';

export function isMemoryOfBodyPart({ fact }: CoachMemory, { bodyPart, side }: BodyPartMention): boolean {
  return fact.kind === 'injury' && fact.bodyPart === bodyPart && (!side || !fact.side || fact.side === side);
}

function describeInjuries(memories: readonly CoachMemory[]): string {
  return joinPhrases([
    ...new Set(memories.flatMap(({ fact }) => (fact.kind === 'injury' ? describeBodyPart(fact) : []))),
  ]);
}

/** After "my left knee hurts", "my knee" is the left one. */
function addKnownSides(mention: BodyPartMention, memories: readonly CoachMemory[]): BodyPartMention[] {
  const knownMentions = memories.flatMap(({ fact }) =>
    fact.kind === 'injury' && fact.bodyPart === mention.bodyPart ? { ...mention, side: fact.side } : [],
  );
  return mention.side || knownMentions.length === 0 ? [mention] : knownMentions;
}

export function answerInjury(
  { bodyParts, period }: IntentOfType<'reportInjury'>,
  context: ReplyContext,
): ReplyPart {
  if (bodyParts.length === 0) {
    return {
      text: 'Sorry to hear that. Stop any set that hurts. Where is the pain?',
      pendingDates: getDates(period, context),
    };
  }
  const mentions = bodyParts.flatMap((mention) => addKnownSides(mention, context.memories));
  const names = joinPhrases([...new Set(mentions.map(describeBodyPart))]);
  return {
    text: joinSentences(
      `I’m leaving out exercises that load your ${names}${describePeriod(period, context)}. Stop any set that hurts, and see a doctor or physio if the pain is sharp or lasts.`,
      mentions.some(({ bodyPart }) => bodyPart === 'chest') &&
        'If you feel pain or pressure in your chest, stop and get medical help now.',
    ),
    ...saveFacts(
      mentions.map((mention) => ({ kind: 'injury', ...mention })),
      period,
      context,
    ),
  };
}

export function answerRecovery(
  { bodyParts }: IntentOfType<'clearInjury'>,
  { memories }: ReplyContext,
): ReplyPart {
  const injuries = memories.filter(({ fact }) => fact.kind === 'injury');
  if (bodyParts.length === 0 && injuries.length > 1) {
    return { text: `Good to hear. I’m protecting your ${describeInjuries(injuries)}. Which one is better?` };
  }
  const healed = injuries.filter(
    (memory) => bodyParts.length === 0 || bodyParts.some((mention) => isMemoryOfBodyPart(memory, mention)),
  );
  const remaining = injuries.filter((memory) => !healed.includes(memory));
  return {
    text: joinSentences(
      'Good to hear.',
      healed.length > 0
        ? `I’ve stopped planning around your ${describeInjuries(healed)}. Ease back in.`
        : 'I had no note of that, so your plan stays the same.',
      remaining.length > 0 && `I’m still protecting your ${describeInjuries(remaining)}.`,
    ),
    deletedKeys: healed.map(({ key }) => key),
  };
}

export function answerFatigue(context: ReplyContext): ReplyPart {
  const { plan, workoutRequest, hasBackoffStreak } = context.lifter;
  const updates = saveFacts([{ kind: 'fatigue' }], 'today', context);
  if (workoutRequest.backoffCause && !plan.backoffCause) {
    return {
      text: 'You chose the normal session today. Tap Undo in the preview to ease it again.',
      ...updates,
    };
  }
  return {
    text: joinSentences(
      plan.backoffCause ? 'Today is already eased:' : 'I’ve eased today:',
      'loads are 10% lower, with one set fewer. A rest day is fine too.',
      hasBackoffStreak && explainBackoffStreak(plan.backoffCause ?? 'reportedFatigue'),
    ),
    ...updates,
  };
}
