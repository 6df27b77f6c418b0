import { z } from 'zod';
import { sourceIdsSchema } from '../sessions';
import { timestampSchema } from '../time';
import { DOCUMENT_DEFINITIONS, getDocumentId, isDocumentType } from './document-types';

/** The unit of replication. `validateDocument` checks `body`, so that one bad body fails only its own document. */
export const syncDocumentSchema = z.object({
  id: z.string().regex(/^[\w:.-]{1,160}$/),
  type: z.string().regex(/^\w{1,40}$/),
  updatedAt: timestampSchema,
  deviceId: z.uuid().lowercase(),
  isDeleted: z.boolean(),
  body: z.unknown(),
});
export type SyncDocument = z.infer<typeof syncDocumentSchema>;

/** The body of a deleted document. Imports skip its `sourceIds`. */
const tombstoneSchema = z.object({ sourceIds: sourceIdsSchema });
export type Tombstone = z.infer<typeof tombstoneSchema>;

export type DocumentValidation =
  { document: SyncDocument; error?: never } | { document?: never; error: string };

function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  return `${['body', ...(issue?.path ?? [])].join('.')}: ${issue?.message ?? 'invalid'}`;
}

/** Returns `document` with its parsed body, or an error that names the invalid field. */
export function validateDocument(document: SyncDocument, expectedType = document.type): DocumentValidation {
  const { id, type, isDeleted, body } = document;
  if (type !== expectedType) return { error: `type: expected "${expectedType}", received "${type}"` };
  if (!isDocumentType(type)) return { error: `type: unknown document type "${type}"` };
  if (isDeleted) {
    const tombstone = tombstoneSchema.safeParse(body);
    return tombstone.success
      ? { document: { ...document, body: tombstone.data } }
      : { error: describeFirstIssue(tombstone.error) };
  }
  const parsed = DOCUMENT_DEFINITIONS[type].schema.safeParse(body);
  if (!parsed.success) return { error: describeFirstIssue(parsed.error) };
  const expectedId = getDocumentId(type, parsed.data);
  if (id !== expectedId) return { error: `id: expected "${expectedId}", received "${id}"` };
  return { document: { ...document, body: parsed.data } };
}
