import { pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { userColumns } from '../auth/tables';
import { epochTimestamp } from '../database/columns';

export const trials = pgTable('trials', { ...userColumns, endsAt: epochTimestamp().notNull() }, (table) => [
  primaryKey({ columns: [table.userId] }),
]);
