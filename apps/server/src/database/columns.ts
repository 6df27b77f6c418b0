import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` column that the code reads and writes as epoch milliseconds. */
export const epochTimestamp = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: (timestamp) => new Date(timestamp).toISOString(),
  fromDriver: (text) => Date.parse(text),
});
