import type { IdentityVerifier } from './auth/identity-verifier';
import type { Mailer } from './auth/mailer';
import type { ReceiptVerifiers } from './billing/receipt-verifier';
import type { WorkoutModel } from './coach/workout-model';
import type { Database } from './database/database';
import type { Keyring } from './keyring';
import type { FitnessProviders } from './providers/fitness-provider';
import type { LinkJobs } from './providers/link-jobs';

/** Everything that the server takes from outside. Each entry point builds one. */
export interface Services {
  database: Database;
  /** Returns epoch milliseconds. */
  getNow: () => number;
  keyring: Keyring;
  mailer: Mailer;
  /** Null when Sign in with Apple is not configured. */
  identityVerifier: IdentityVerifier | null;
  receiptVerifiers: ReceiptVerifiers;
  workoutModel: WorkoutModel;
  providers: FitnessProviders;
  linkJobs: LinkJobs;
}
