// SEAM
import { z } from 'zod';
import { defineDocument } from '../sync/document-definition';

export const scoreSnapshotDocument = defineDocument(z.object({ id: z.string() }), ({ id }) => id);
