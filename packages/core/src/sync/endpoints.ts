import { z } from 'zod';
import type { Endpoint } from '../api';
import { MAX_DOCUMENTS_PER_PUSH } from '../limits';
import { timestampSchema } from '../time';
import { syncDocumentSchema } from './document';

const pushResultSchema = z.discriminatedUnion('status', [
  z.object({ id: z.string(), status: z.literal('accepted') }),
  z.object({ id: z.string(), status: z.literal('superseded'), current: syncDocumentSchema }),
  z.object({ id: z.string(), status: z.literal('rejected'), error: z.string() }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushEndpoint = {
  method: 'POST',
  path: '/v1/sync/push',
  summary: 'Store documents, with one result per document',
  input: z.object({
    documents: z
      .array(syncDocumentSchema)
      .max(MAX_DOCUMENTS_PER_PUSH)
      .refine((documents) => new Set(documents.map(({ id }) => id)).size === documents.length, {
        error: 'Document ids must be unique within a push',
      }),
  }),
  output: z.object({ results: z.array(pushResultSchema) }),
} satisfies Endpoint;

export const pullEndpoint = {
  method: 'GET',
  path: '/v1/sync/pull',
  summary: 'Read one page of the documents changed after a cursor',
  input: z.object({ cursor: z.coerce.number<number>().int().nonnegative() }),
  output: z.object({
    documents: z.array(syncDocumentSchema),
    cursor: z.int(),
    hasMore: z.boolean(),
    serverTime: timestampSchema,
  }),
} satisfies Endpoint;
export type PullPage = Omit<z.infer<typeof pullEndpoint.output>, 'serverTime'>;
