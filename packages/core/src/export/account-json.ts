import { DOCUMENT_DEFINITIONS, isDocumentType, type DocumentType, type SyncDocument } from '../sync';

const FORMAT_VERSION = 1;

export interface AccountExport {
  exportedAt: number;
  user: { id: string; email: string | null };
  /** The response of `exportAccountEndpoint`, or null when the server was not reached. */
  serverData: Record<string, unknown> | null;
  /** What only this device stores, such as its paired sensors, by storage key. */
  deviceData: Record<string, unknown>;
  /** Includes tombstones. */
  readDocuments: (type: DocumentType) => Iterable<SyncDocument>;
}

/** Yields one JSON object in parts, so that years of tracks are never in memory together. */
export function* generateAccountJson({
  exportedAt,
  user,
  serverData,
  deviceData,
  readDocuments,
}: AccountExport): Generator<string> {
  const fields = {
    formatVersion: FORMAT_VERSION,
    exportedAt: new Date(exportedAt).toISOString(),
    isComplete: serverData !== null,
    user,
    server: serverData,
    device: deviceData,
  };
  yield '{\n';
  for (const [name, value] of Object.entries(fields)) yield `"${name}": ${JSON.stringify(value)},\n`;
  yield '"documents": [';
  let separator = '\n';
  for (const type of Object.keys(DOCUMENT_DEFINITIONS).filter(isDocumentType)) {
    for (const syncDocument of readDocuments(type)) {
      yield separator + JSON.stringify(syncDocument);
      separator = ',\n';
    }
  }
  yield '\n]\n}\n';
}
