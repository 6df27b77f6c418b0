import { rulesWorkoutModel } from '../src/coach/workout-model';
import { connectDatabase } from '../src/database/database';
import { createKeyring } from '../src/keyring';
import type { Services } from '../src/services';
import { fakeIdentityVerifier } from './fake-identity-verifier';
import type { FakeMailer } from './fake-mailer';
import { createFakeReceiptVerifier } from './fake-receipt-verifier';

/** Returns services with a fake for everything but PostgreSQL. */
export function createDevServices(databaseUrl: string, mailer: FakeMailer): Services {
  return {
    database: connectDatabase(databaseUrl),
    getNow: Date.now,
    keyring: createKeyring('development-only-secret-key'),
    mailer,
    identityVerifier: fakeIdentityVerifier,
    receiptVerifiers: {
      appStore: createFakeReceiptVerifier('appStore'),
      googlePlay: createFakeReceiptVerifier('googlePlay'),
    },
    workoutModel: rulesWorkoutModel,
  };
}
