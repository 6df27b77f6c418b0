import { randomUUID } from 'node:crypto';
import {
  applyMemoryUpdates,
  buildLifterSnapshot,
  createCoachReply,
  createReplyMessage,
  EMPTY_COMPONENT_VALUES,
  getTrainingConstraints,
  type CoachMemory,
  type CoachMessage,
  type LifterSnapshot,
} from '../src';
import { NOW, TODAY } from './builders';
import { buildLifter, generatePlan, listExerciseIds, type LifterFields } from './plan-builders';

const NO_SCORE: LifterSnapshot['score'] = {
  total: null,
  values: EMPTY_COMPONENT_VALUES,
  drivers: [],
  advice: {},
};

export function buildSnapshot(fields: LifterFields = {}, score = NO_SCORE) {
  return buildLifterSnapshot(buildLifter(fields), generatePlan(fields), score);
}

/** A thread with the coach, without a server. */
export class Conversation {
  memories: CoachMemory[] = [];
  today = TODAY;
  private readonly messages: CoachMessage[] = [];

  constructor(
    private readonly fields: LifterFields = {},
    private readonly score = NO_SCORE,
  ) {}

  get constraints() {
    return getTrainingConstraints(this.memories, this.today);
  }

  get plannedIds() {
    return listExerciseIds(generatePlan({ ...this.fields, constraints: this.constraints }));
  }

  /** Returns the text of the reply. */
  sendMessage(text: string) {
    const { messages, memories, constraints, today } = this;
    const now = NOW + messages.length;
    messages.push({ role: 'user', id: randomUUID(), text, viaVoice: false, createdAt: now });
    const reply = createCoachReply({
      messages,
      memories,
      now,
      lifter: buildSnapshot({ ...this.fields, constraints, today }, this.score),
    });
    messages.push(createReplyMessage(reply, randomUUID(), now));
    this.memories = applyMemoryUpdates(memories, reply.memoryUpdates);
    return reply.text;
  }
}

export function startConversation(...texts: string[]) {
  const conversation = new Conversation();
  for (const text of texts) conversation.sendMessage(text);
  return conversation;
}
