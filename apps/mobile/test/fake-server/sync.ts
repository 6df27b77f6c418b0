import {
  pullEndpoint,
  pushEndpoint,
  validateDocument,
  type DocumentBody,
  type DocumentType,
  type PushResult,
  type SyncDocument,
} from '@tracker/core';
import type { FakeServer } from './fake-server';

/** Accepts every valid document. The server's own tests cover conflicts. */
export function addFakeSync(server: FakeServer, getUserId: (token: string) => string) {
  const rows = new Map<string, { userId: string; sequence: number; document: SyncDocument }>();
  let lastSequence = 0;

  function storeDocument(userId: string, pushed: SyncDocument): PushResult {
    const { document, error } = validateDocument(pushed);
    if (!document) return { id: pushed.id, status: 'rejected', error };
    lastSequence += 1;
    rows.set(`${userId}/${document.id}`, { userId, sequence: lastSequence, document });
    return { id: document.id, status: 'accepted' };
  }

  function listBodies<TType extends DocumentType>(type: TType) {
    return [...rows.values()]
      .filter(({ document }) => document.type === type && !document.isDeleted)
      .map(({ document }) => document.body as DocumentBody<TType>);
  }

  server.setHandler(pushEndpoint, ({ documents }, token) => ({
    results: documents.map((document) => storeDocument(getUserId(token), document)),
  }));
  server.setHandler(pullEndpoint, ({ cursor }, token) => {
    const userId = getUserId(token);
    const documents = [...rows.values()]
      .filter((row) => row.userId === userId && row.sequence > cursor)
      .map((row) => row.document);
    return { documents, cursor: lastSequence, hasMore: false, serverTime: Date.now() };
  });
  return { storeDocument, listBodies };
}
