import type { CoachMemory, CoachMessage } from '@tracker/core';
import { bigint, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userColumns } from '../auth/tables';

// The bodies are `json`, because `jsonb` and `text` refuse the NUL characters that pasted text can contain.

export const coachMessages = pgTable(
  'coach_messages',
  {
    ...userColumns,
    id: uuid().notNull(),
    /** Orders the thread; a message and its reply have the same timestamp. */
    sequence: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    body: json().$type<CoachMessage>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('coach_messages_sequence_index').on(table.userId, table.sequence),
  ],
);

export const coachMemories = pgTable(
  'coach_memories',
  { ...userColumns, key: text().notNull(), body: json().$type<CoachMemory>().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
