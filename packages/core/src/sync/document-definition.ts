import type { z } from 'zod';

export interface DocumentDefinition<TBody> {
  schema: z.ZodType<TBody>;
  /** Returns a client UUID, or a fixed id that starts with the type for one-per-user and one-per-day documents. */
  getId: (body: TBody) => string;
}

export function defineDocument<TBody>(
  schema: z.ZodType<TBody>,
  getId: (body: TBody) => string,
): DocumentDefinition<TBody> {
  return { schema, getId };
}
