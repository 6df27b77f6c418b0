import { randomUUID } from 'node:crypto';
import {
  COACH_CONTEXT_MESSAGE_COUNT,
  coachReplySchema,
  createReplyMessage,
  type CoachUserMessage,
  type sendCoachMessageEndpoint,
} from '@tracker/core';
import type { z } from 'zod';
import type { Services } from '../services';
import { callModel } from './call-model';
import { getCoachThread, saveTurn } from './thread';

/** Saves the message only together with its reply, so that a retry after a model failure starts again. */
export async function answerMessage(
  { database, workoutModel, getNow }: Services,
  userId: string,
  { lifter, ...fields }: z.output<typeof sendCoachMessageEndpoint.input>,
): Promise<void> {
  const { messages, memories } = await getCoachThread(database, userId, COACH_CONTEXT_MESSAGE_COUNT - 1);
  if (messages.some(({ id }) => id === fields.id)) return;

  const now = getNow();
  const message: CoachUserMessage = { ...fields, role: 'user', createdAt: now };
  const request = { messages: [...messages, message], memories, lifter, now };
  const reply = await callModel((signal) => workoutModel.coachReply(request, signal), coachReplySchema);
  await saveTurn(database, userId, {
    message,
    reply: createReplyMessage(reply, randomUUID(), now),
    memoryUpdates: reply.memoryUpdates,
  });
}
