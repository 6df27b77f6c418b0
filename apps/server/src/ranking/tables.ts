import type { Sex } from '@tracker/core';
import { boolean, index, pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core';
import { userColumns } from '../auth/tables';

/** One row per opted-in user who has a profile and a score. */
export const cohortMembers = pgTable(
  'cohort_members',
  {
    ...userColumns,
    sex: text().$type<Sex>().notNull(),
    weightBand: smallint().notNull(),
    /** Stored instead of the age band, which changes on 1 January without a write. */
    birthYear: smallint().notNull(),
    hasStrength: boolean().notNull(),
    /** Text, because a `date` column refuses year 0000 and would fail the whole push. */
    lastSessionDate: text(),
    total: smallint().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId] }),
    // The first three columns select a cohort; the rest allow an index-only scan.
    index('cohort_members_cohort_index').on(
      table.sex,
      table.weightBand,
      table.birthYear,
      table.hasStrength,
      table.lastSessionDate,
      table.total,
    ),
  ],
);
