import type {
  ExternalWorkout,
  LinkError,
  LocalDate,
  ProviderId,
  ProviderScore,
  ReadinessEntry,
  Session,
  Track,
} from '@tracker/core';

export interface ProviderTokens {
  accessToken: string;
  /** Both are null for a token that does not expire. */
  refreshToken: string | null;
  expiresInSec: number | null;
}

/** The parameters of the provider's redirect after consent. */
export interface AuthorizationGrant {
  code: string;
  scope?: string;
}

/** Both dates are inclusive. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export interface SessionUpload {
  /** The same for every attempt, so that the provider can detect a repeat. */
  externalId: string;
  session: Session & { endedAt: number };
  track: Track;
  description: string;
}

/** A duplicate counts as `done`. */
export type UploadResult = { status: 'done' | 'rejected' } | { status: 'pending'; uploadId?: string };

export interface ProviderImporter {
  listWorkouts(accessToken: string, range: DateRange): Promise<ExternalWorkout[]>;
  listReadinessEntries(accessToken: string, range: DateRange): Promise<ReadinessEntry[]>;
  getLatestScore?(accessToken: string, range: DateRange): Promise<ProviderScore | null>;
}

export interface ProviderUploader {
  uploadSession(accessToken: string, upload: SessionUpload): Promise<UploadResult>;
  /** Required of a provider whose `uploadSession` can return `pending`. */
  checkUpload?: (accessToken: string, uploadId: string) => Promise<UploadResult>;
}

/** An outside fitness platform or ring service. A failed request rejects with a `ProviderError`. */
export interface FitnessProvider {
  createAuthorizationUrl(state: string): Promise<string>;
  exchangeCode(grant: AuthorizationGrant): Promise<ProviderTokens>;
  refreshTokens?(refreshToken: string): Promise<ProviderTokens>;
  revokeTokens(tokens: ProviderTokens): Promise<void>;
  importer?: ProviderImporter;
  uploader?: ProviderUploader;
}

/** A provider without credentials is absent. */
export type FitnessProviders = Partial<Record<ProviderId, FitnessProvider>>;

export class ProviderError extends Error {
  constructor(
    readonly reason: LinkError,
    message: string,
    readonly responseHeaders = new Headers(),
  ) {
    super(message);
  }
}

export function getFailureReason(error: unknown): LinkError {
  return error instanceof ProviderError ? error.reason : 'unavailable';
}

/** Marks this app's uploads, so that an import skips them. */
export const UPLOAD_ID_PREFIX = 'strength-tracker-';

export const CALLBACK_PATH = '/v1/providers/callback';
