import type {
  CoachMessage,
  CoachReplyMessage,
  CoachThread,
  CoachUserMessage,
  MemoryUpdates,
} from '@tracker/core';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../database/database';
import { coachMemories, coachMessages } from './tables';

async function listMessages(
  database: Database,
  userId: string,
  messageCount: number,
): Promise<CoachMessage[]> {
  const rows = await database
    .select()
    .from(coachMessages)
    .where(eq(coachMessages.userId, userId))
    .orderBy(desc(coachMessages.sequence))
    .limit(messageCount);
  return rows.map(({ body }) => body).reverse();
}

/** Returns the user's memories and last `messageCount` messages. */
export async function getCoachThread(
  database: Database,
  userId: string,
  messageCount: number,
): Promise<CoachThread> {
  const messages = await listMessages(database, userId, messageCount);
  const memoryRows = await database
    .select()
    .from(coachMemories)
    .where(eq(coachMemories.userId, userId))
    .orderBy(coachMemories.key);
  return { messages, memories: memoryRows.map(({ body }) => body).sort((a, b) => a.updatedAt - b.updatedAt) };
}

export async function deleteMemories(
  database: Database | Transaction,
  userId: string,
  keys: string[],
): Promise<void> {
  await database
    .delete(coachMemories)
    .where(and(eq(coachMemories.userId, userId), inArray(coachMemories.key, keys)));
}

interface Turn {
  message: CoachUserMessage;
  reply: CoachReplyMessage;
  memoryUpdates: MemoryUpdates;
}

/** Saves all of the turn, or nothing when a message with its id exists. */
export async function saveTurn(
  database: Database,
  userId: string,
  { message, reply, memoryUpdates }: Turn,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .insert(coachMessages)
      .values({ userId, id: message.id, body: message })
      .onConflictDoNothing();
    if (rowCount === 0) return;
    await transaction.insert(coachMessages).values({ userId, id: reply.id, body: reply });
    await deleteMemories(transaction, userId, memoryUpdates.deletedKeys);
    if (memoryUpdates.saved.length === 0) return;
    await transaction
      .insert(coachMemories)
      .values(memoryUpdates.saved.map((memory) => ({ userId, key: memory.key, body: memory })))
      .onConflictDoUpdate({
        target: [coachMemories.userId, coachMemories.key],
        set: { body: sql`excluded.body` },
      });
  });
}
