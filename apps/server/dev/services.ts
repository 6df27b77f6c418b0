import { rulesWorkoutModel } from '../src/coach/workout-model';
import { connectDatabase } from '../src/database/database';
import { createKeyring } from '../src/keyring';
import { createLinkJobs } from '../src/providers/link-jobs';
import type { Services } from '../src/services';
import { fakeIdentityVerifier } from './fake-identity-verifier';
import type { FakeMailer } from './fake-mailer';
import { createFakeProviders } from './fake-providers';
import { createFakeReceiptVerifier } from './fake-receipt-verifier';

/** Returns services with a fake for everything but PostgreSQL. */
export function createDevServices(databaseUrl: string, mailer: FakeMailer): Services {
  const database = connectDatabase(databaseUrl);
  const keyring = createKeyring('development-only-secret-key');
  return {
    database,
    getNow: Date.now,
    keyring,
    mailer,
    identityVerifier: fakeIdentityVerifier,
    receiptVerifiers: {
      appStore: createFakeReceiptVerifier('appStore'),
      googlePlay: createFakeReceiptVerifier('googlePlay'),
    },
    workoutModel: rulesWorkoutModel,
    providers: createFakeProviders(keyring),
    linkJobs: createLinkJobs(database),
  };
}
