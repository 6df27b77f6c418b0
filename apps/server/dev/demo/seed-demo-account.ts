import { MAX_DOCUMENTS_PER_PUSH, toLocalDate } from '@tracker/core';
import { upsertUserByEmail } from '../../src/auth/users';
import { startTrial } from '../../src/billing/entitlements';
import type { Services } from '../../src/services';
import { pushDocuments } from '../../src/sync/push';
import { generateCohort } from './cohort';
import { DEMO_DEVICE_ID } from './demo-day';
import { generateDemoDocuments, type DemoDocument } from './demo-documents';

export function isDemoEmail(email: string): boolean {
  return /^demo(\+[^@]+)?@example\.com$/.test(email);
}

async function storeDocuments(services: Services, userId: string, documents: DemoDocument[]): Promise<void> {
  const version = { updatedAt: services.getNow(), deviceId: DEMO_DEVICE_ID, isDeleted: false };
  for (let start = 0; start < documents.length; start += MAX_DOCUMENTS_PER_PUSH) {
    const batch = documents
      .slice(start, start + MAX_DOCUMENTS_PER_PUSH)
      .map((document) => ({ ...document, ...version }));
    for (const result of await pushDocuments(services, userId, batch)) {
      if (result.status === 'rejected')
        throw new Error(`Demo document ${result.id} is invalid: ${result.error}`);
    }
  }
}

/** Fills the account of `email` and its cohort, unless the account already has documents. */
export async function seedDemoAccount(services: Services, email: string): Promise<void> {
  const user = await upsertUserByEmail(services, email);
  if (user.syncSequence > 0) return;

  // A development server runs in the time zone of the phone that uses it.
  const now = services.getNow();
  const utcOffsetMin = -new Date(now).getTimezoneOffset();
  const today = toLocalDate(now, utcOffsetMin);
  await storeDocuments(services, user.id, generateDemoDocuments(today, utcOffsetMin));
  await startTrial(services, user.id);
  await Promise.all(
    generateCohort(today).map(async (member) => {
      const { id } = await upsertUserByEmail(services, member.email);
      await storeDocuments(services, id, member.documents);
    }),
  );
}

/** Returns `services` with a mailer that seeds a demo address before it sends the sign-in code. */
export function addDemoAccounts(services: Services): Services {
  return {
    ...services,
    mailer: {
      async sendMail(mail) {
        if (isDemoEmail(mail.to)) await seedDemoAccount(services, mail.to);
        await services.mailer.sendMail(mail);
      },
    },
  };
}
