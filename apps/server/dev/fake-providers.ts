import { toLocalDate } from '@tracker/core';
import { createRandomToken, type Keyring } from '../src/keyring';
import { createReturnUrl } from '../src/providers/authorization';
import type {
  FitnessProvider,
  FitnessProviders,
  ProviderImporter,
  ProviderUploader,
} from '../src/providers/fitness-provider';
import { listSampleNights, listSampleWorkouts, type SampleProvider } from './provider-samples';

function createSampleImporter(provider: SampleProvider): ProviderImporter {
  return {
    listWorkouts: (_token, range) => Promise.resolve(listSampleWorkouts(provider, range, Date.now())),
    listReadinessEntries: (_token, range) => Promise.resolve(listSampleNights(provider, range, Date.now())),
  };
}

/** Providers that return sample records. They have no consent page: the authorization URL is the return URL. */
export function createFakeProviders(keyring: Keyring): FitnessProviders {
  const authorization: FitnessProvider = {
    createAuthorizationUrl: (state) => createReturnUrl(keyring, { state, code: createRandomToken() }),
    exchangeCode: () =>
      Promise.resolve({ accessToken: createRandomToken(), refreshToken: null, expiresInSec: null }),
    revokeTokens: () => Promise.resolve(),
  };
  const uploader: ProviderUploader = { uploadSession: () => Promise.resolve({ status: 'done' }) };
  return {
    oura: {
      ...authorization,
      importer: {
        ...createSampleImporter('oura'),
        getLatestScore: () => Promise.resolve({ date: toLocalDate(Date.now(), 0), score: 81 }),
      },
    },
    strava: { ...authorization, uploader },
    intervals: { ...authorization, uploader, importer: createSampleImporter('intervals') },
  };
}
