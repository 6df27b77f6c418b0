import { createExerciseCatalog } from '../../exercises';
import type { CoachIntent } from '../intents';
import { applyMemoryUpdates, removeExpiredMemories, type CoachMemory, type MemoryUpdates } from '../memory';
import { findSmallTalk, needsMedicalHelp, parseCoachMessage } from '../parser/parse-message';
import type { SmallTalk } from '../parser/rules/small-talk';
import type { CoachReply, CoachReplyRequest, CoachTopic } from '../thread';
import { answerFatigue, answerInjury, answerRecovery } from './body-replies';
import { answerExclusion, answerPreference, answerSwap } from './exercise-replies';
import { answerProgressQuestion, answerRecordQuestion } from './history-replies';
import { answerDeletion, answerMemoryQuestion } from './memory-replies';
import { answerLoadQuestion, answerPlanQuestion, answerWorkoutRequest, isPlanOutdated } from './plan-replies';
import type { ReplyContext, ReplyPart } from './reply-context';
import { answerScoreQuestion } from './score-reply';
import { answerEquipment, answerGoal, answerSchedule, answerTimeLimit } from './setup-replies';

export const MEDICAL_HELP_TEXT =
  'Stop training and get medical help now. For chest pain, fainting or trouble breathing, call your local emergency number. I can’t tell you what’s causing it.';

const ABILITIES =
  'I can plan around an injury, your time, your equipment or your goal, swap an exercise, and explain your loads, records, progress and score.';

/** A message that is not understood may describe a symptom in words that the medical patterns lack. */
const SAFETY_REMINDER = 'If you ever feel faint, breathless or have chest pain, stop and get medical help.';

const SMALL_TALK_REPLIES: Record<SmallTalk, string> = {
  rested: 'Good to hear. Your plan follows your readiness and your last sessions.',
  help: `I’m an automatic coach that follows training rules. ${ABILITIES}`,
  thanks: 'Any time.',
  greeting: 'Hi. Tell me how you feel, or ask what’s on today.',
  acknowledgement: 'I’m here when you need me.',
};

function answerWithoutIntent(text: string, { memories }: ReplyContext): ReplyPart {
  const smallTalk = findSmallTalk(text);
  if (!smallTalk)
    return { text: `I didn’t understand that, so nothing has changed. ${ABILITIES}\n\n${SAFETY_REMINDER}` };
  const retracted = memories.filter(({ fact }) => smallTalk === 'rested' && fact.kind === 'fatigue');
  return { text: SMALL_TALK_REPLIES[smallTalk], deletedKeys: retracted.map(({ key }) => key) };
}

function answerIntent(intent: CoachIntent, context: ReplyContext): ReplyPart | ReplyPart[] {
  switch (intent.type) {
    case 'reportInjury':
      return answerInjury(intent, context);
    case 'clearInjury':
      return answerRecovery(intent, context);
    case 'excludeExercise':
      return answerExclusion(intent, context);
    case 'preferExercise':
      return answerPreference(intent, context);
    case 'swapExercise':
      return answerSwap(intent, context);
    case 'setEquipment':
      return answerEquipment(intent, context);
    case 'setTimeLimit':
      return answerTimeLimit(intent, context);
    case 'setGoal':
      return answerGoal(intent, context);
    case 'setSchedule':
      return answerSchedule(intent, context);
    case 'reportFatigue':
      return answerFatigue(context);
    case 'askPlan':
      return answerPlanQuestion(intent, context);
    case 'askLoadReason':
      return answerLoadQuestion(intent, context);
    case 'askRecord':
      return answerRecordQuestion(intent, context);
    case 'askProgress':
      return answerProgressQuestion(intent, context);
    case 'askScore':
      return answerScoreQuestion(context);
    case 'askMemory':
      return answerMemoryQuestion(context);
    case 'deleteMemory':
      return answerDeletion(intent, context);
    case 'generateWorkout':
      return answerWorkoutRequest(intent, context);
  }
}

function isPlanRequest({ type }: CoachIntent): boolean {
  return type === 'askPlan' || type === 'askLoadReason' || type === 'generateWorkout';
}

function compareMemories(before: readonly CoachMemory[], after: readonly CoachMemory[]): MemoryUpdates {
  return {
    saved: after.filter((memory) => !before.includes(memory)),
    deletedKeys: before.map(({ key }) => key).filter((key) => !after.some((memory) => memory.key === key)),
  };
}

/** Answers the last of `messages` from templates. A medical warning replaces every other answer. */
export function createCoachReply({ messages, memories, lifter, now }: CoachReplyRequest): CoachReply {
  const text = messages.at(-1)?.text ?? '';
  if (needsMedicalHelp(text)) {
    return {
      text: MEDICAL_HELP_TEXT,
      attachment: 'medicalWarning',
      topic: null,
      memoryUpdates: { saved: [], deletedKeys: [] },
    };
  }

  const replies = messages.filter((message) => message.role === 'coach');
  const previousTopic = replies.at(-1)?.topic;
  const intents = parseCoachMessage(text, {
    customExercises: lifter.customExercises,
    previousType: previousTopic?.type,
    previousExercise: replies.findLast(({ topic }) => topic?.exercise)?.topic?.exercise,
  });
  const context: ReplyContext = {
    lifter,
    now,
    getExercise: createExerciseCatalog(lifter.customExercises).getExercise,
    memories: removeExpiredMemories(memories, lifter.today),
    lastMemoryKeys: replies.findLast(({ topic }) => topic)?.memoryKeys ?? [],
    pendingDates: null,
  };
  const parts: ReplyPart[] = [];

  function addPart(part: ReplyPart): void {
    parts.push(part);
    context.memories = applyMemoryUpdates(context.memories, part);
  }

  let topic: CoachTopic | null = null;
  // The plan is described last, once it has every change that the message makes.
  for (const intent of intents.sort((a, b) => Number(isPlanRequest(a)) - Number(isPlanRequest(b)))) {
    context.pendingDates = previousTopic?.type === intent.type ? previousTopic.pendingDates : null;
    for (const part of [answerIntent(intent, context)].flat()) {
      addPart(part);
      topic = { type: intent.type, exercise: part.exercise ?? null, pendingDates: part.pendingDates ?? null };
    }
  }
  if (!topic) addPart(answerWithoutIntent(text, context));

  return {
    text: [...new Set(parts.map((part) => part.text))].join('\n\n'),
    attachment:
      parts.findLast(({ attachment }) => attachment)?.attachment ?? (isPlanOutdated(context) ? 'plan' : null),
    topic,
    memoryUpdates: compareMemories(memories, context.memories),
  };
}
