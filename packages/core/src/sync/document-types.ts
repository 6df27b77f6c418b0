import type { z } from 'zod';
import { trackDocument } from '../cardio/track-chunk';
import { exerciseSchema } from '../exercises';
import {
  exerciseSettingsSchema,
  getExerciseSettingsId,
  PROFILE_ID,
  profileSchema,
  RANKING_CONSENT_ID,
  rankingConsentSchema,
  SETTINGS_ID,
  settingsSchema,
} from '../profile';
import { bodyweightDocument } from '../progress/bodyweight';
import { routineDocument } from '../routines/routine';
import { readinessDocument } from '../score/readiness-document';
import { scoreSnapshotDocument } from '../score/score-snapshot';
import { sessionSchema } from '../sessions';
import { defineDocument, type DocumentDefinition } from './document-definition';

const definitions = {
  session: defineDocument(sessionSchema, ({ id }) => id),
  exercise: defineDocument(exerciseSchema, ({ id }) => id),
  exerciseSettings: defineDocument(exerciseSettingsSchema, ({ exerciseId }) =>
    getExerciseSettingsId(exerciseId),
  ),
  profile: defineDocument(profileSchema, () => PROFILE_ID),
  rankingConsent: defineDocument(rankingConsentSchema, () => RANKING_CONSENT_ID),
  settings: defineDocument(settingsSchema, () => SETTINGS_ID),
  bodyweight: bodyweightDocument,
  scoreSnapshot: scoreSnapshotDocument,
  readiness: readinessDocument,
  track: trackDocument,
  routine: routineDocument,
};

export type DocumentType = keyof typeof definitions;
export type DocumentBody<TType extends DocumentType> = z.infer<(typeof definitions)[TType]['schema']>;

/** Every kind of synced document. */
export const DOCUMENT_DEFINITIONS: {
  [TType in DocumentType]: DocumentDefinition<DocumentBody<TType>>;
} = definitions;

export function isDocumentType(type: string): type is DocumentType {
  return Object.keys(definitions).includes(type);
}

export function getDocumentId<TType extends DocumentType>(type: TType, body: DocumentBody<TType>): string {
  return DOCUMENT_DEFINITIONS[type].getId(body);
}
