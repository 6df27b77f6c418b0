import { z } from 'zod';
import { emptySchema, type Endpoint } from '../api';
import { timestampSchema } from '../time';
import { coachIntentTypeSchema, exerciseMentionSchema } from './intents';
import { lifterSnapshotSchema, type LifterSnapshot } from './lifter-snapshot';
import {
  coachMemorySchema,
  memoryDatesSchema,
  memoryKeySchema,
  memoryUpdatesSchema,
  type CoachMemory,
} from './memory';

export const MAX_COACH_MESSAGE_LENGTH = 2000;
export const COACH_CONTEXT_MESSAGE_COUNT = 30;
export const COACH_THREAD_MESSAGE_COUNT = 100;

/** What a reply was about, so that the next message can refer to it. */
const topicSchema = z.object({
  type: coachIntentTypeSchema,
  exercise: exerciseMentionSchema.nullable(),
  /** The dates of a fact whose details the reply asked for. */
  pendingDates: memoryDatesSchema.nullable(),
});
export type CoachTopic = z.infer<typeof topicSchema>;

const replyContentSchema = z.object({
  text: z.string().min(1),
  /** `alternativePlan` also asks the phone to select other accessories. */
  attachment: z.enum(['plan', 'alternativePlan', 'medicalWarning']).nullable(),
  topic: topicSchema.nullable(),
});

/** The output of `WorkoutModel.coachReply`. */
export const coachReplySchema = replyContentSchema.extend({ memoryUpdates: memoryUpdatesSchema });
export type CoachReply = z.infer<typeof coachReplySchema>;

const userMessageSchema = z.object({
  role: z.literal('user'),
  id: z.uuid(),
  text: z.string().trim().min(1).max(MAX_COACH_MESSAGE_LENGTH),
  viaVoice: z.boolean(),
  createdAt: timestampSchema,
});
export type CoachUserMessage = z.infer<typeof userMessageSchema>;

/** The memories that a reply saved have its `createdAt` as their `updatedAt`. */
const replyMessageSchema = replyContentSchema.extend({
  role: z.literal('coach'),
  id: z.uuid(),
  memoryKeys: z.array(memoryKeySchema),
  createdAt: timestampSchema,
});
export type CoachReplyMessage = z.infer<typeof replyMessageSchema>;

export type CoachMessage = CoachUserMessage | CoachReplyMessage;

export function createReplyMessage(
  { memoryUpdates, ...content }: CoachReply,
  id: string,
  createdAt: number,
): CoachReplyMessage {
  return { ...content, role: 'coach', id, createdAt, memoryKeys: memoryUpdates.saved.map(({ key }) => key) };
}

const coachThreadSchema = z.object({
  /** Oldest first. */
  messages: z.array(z.discriminatedUnion('role', [userMessageSchema, replyMessageSchema])),
  /** Oldest first. Only the phone knows the lifter's date, so expired ones stay until the next turn. */
  memories: z.array(coachMemorySchema),
});
export type CoachThread = z.infer<typeof coachThreadSchema>;

/** The input of `WorkoutModel.coachReply`. */
export interface CoachReplyRequest {
  /** Oldest first; the last one is the message to answer. */
  messages: readonly CoachMessage[];
  memories: readonly CoachMemory[];
  lifter: LifterSnapshot;
  now: number;
}

export const coachThreadEndpoint = {
  method: 'GET',
  path: '/v1/coach/thread',
  summary: `Get the last ${COACH_THREAD_MESSAGE_COUNT} messages and the coach's memories`,
  input: emptySchema,
  output: coachThreadSchema,
} satisfies Endpoint;

export const sendCoachMessageEndpoint = {
  method: 'POST',
  path: '/v1/coach/messages',
  summary: 'Send a message and get the thread with its reply; idempotent by id; requires an entitlement',
  input: userMessageSchema
    .pick({ id: true, text: true, viaVoice: true })
    .extend({ lifter: lifterSnapshotSchema }),
  output: coachThreadSchema,
} satisfies Endpoint;

export const deleteCoachMemoryEndpoint = {
  method: 'DELETE',
  path: '/v1/coach/memories',
  summary: 'Delete one memory and get the thread',
  input: z.object({ key: memoryKeySchema }),
  output: coachThreadSchema,
} satisfies Endpoint;
