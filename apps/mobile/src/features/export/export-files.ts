import {
  generateAccountJson,
  generateGpx,
  generateWorkoutCsv,
  type AccountExport,
  type DocumentType,
  type Session,
  type SyncDocument,
  type Track,
} from '@tracker/core';
import type { Account } from '../../data/account/account';
import { createJsonValue } from '../../data/storage/json-storage';
import type { DocumentStore } from '../../data/store/document-store';
import type { LocalStore } from '../../data/store/local-store';
import { getCatalog, getProfile } from '../../data/store/selectors';
import { getToday, type Clock } from '../../platform/clock';
import type { OutgoingFile } from '../../platform/file-exchange';

function* readCompletedSessions(documents: DocumentStore): Generator<Session> {
  for (const { id } of documents.getHistory().sessions) {
    const session = documents.readBody('session', id);
    if (session) yield session;
  }
}

function* readDocuments(
  { documents, activeSession }: LocalStore,
  type: DocumentType,
): Generator<SyncDocument> {
  // The session in progress has its own store.
  const activeDocument = activeSession.getDocument();
  if (activeDocument?.type === type) yield activeDocument;
  for (const id of documents.listIds(type).sort()) {
    const stored = documents.readDocument(type, id);
    if (stored && id !== activeDocument?.id) yield stored;
  }
}

function readDeviceData({ storage: { deviceState } }: LocalStore): Record<string, unknown> {
  return Object.fromEntries(
    deviceState.getAllKeys().map((key) => [key, createJsonValue(deviceState, key).get()]),
  );
}

export function createCsvFile(documents: DocumentStore, clock: Clock): OutgoingFile {
  return {
    name: `strength-tracker-workouts-${getToday(clock)}.csv`,
    mimeType: 'text/csv',
    parts: generateWorkoutCsv(
      readCompletedSessions(documents),
      getCatalog(documents).getExercise,
      getProfile(documents).unit,
    ),
  };
}

export function createJsonFile(
  { userId, email, store }: Account,
  serverData: AccountExport['serverData'],
  clock: Clock,
): OutgoingFile {
  return {
    name: `strength-tracker-data-${getToday(clock)}${serverData ? '' : '-partial'}.json`,
    mimeType: 'application/json',
    parts: generateAccountJson({
      exportedAt: clock.getNow(),
      user: { id: userId, email },
      serverData,
      deviceData: readDeviceData(store),
      readDocuments: (type) => readDocuments(store, type),
    }),
  };
}

export function createGpxFile(session: Session, track: Track): OutgoingFile {
  return {
    name: `${session.cardio[0]?.sport ?? 'route'}-${session.localDate}.gpx`,
    mimeType: 'application/gpx+xml',
    parts: generateGpx(session, track),
  };
}
