import {
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { findBillingPlan } from '@tracker/core';
import { z } from 'zod';
import { commaSeparatedSchema } from '../config';
import type { AppStoreEventBody } from './event-endpoints';
import type { ReceiptVerifier, Renewal, StoreEvent, VerifiedPurchase } from './receipt-verifier';

export const appStoreConfigSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  /** Each in base64 DER. */
  APP_STORE_ROOT_CERTIFICATES: commaSeparatedSchema.pipe(z.array(z.base64())),
  /** App Review buys in Sandbox. Xcode and LocalTesting are refused: the library checks no signature in them. */
  APP_STORE_ENVIRONMENTS: commaSeparatedSchema
    .pipe(z.array(z.enum([Environment.PRODUCTION, Environment.SANDBOX])))
    .default([Environment.PRODUCTION, Environment.SANDBOX]),
});

/** The library types every field as optional; a subscription's transaction has these. */
const transactionSchema = z.object({
  originalTransactionId: z.string(),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  signedDate: z.number(),
});

function toRenewal(info: JWSRenewalInfoDecodedPayload): Renewal {
  if (info.isInBillingRetryPeriod)
    return { status: 'paymentFailed', graceEndsAt: info.gracePeriodExpiresDate ?? null };
  return {
    status: info.autoRenewStatus === AutoRenewStatus.ON ? 'renewing' : 'cancelled',
    graceEndsAt: null,
  };
}

function toPurchase(
  transaction: JWSTransactionDecodedPayload,
  renewal: Renewal | null,
): VerifiedPurchase | null {
  const plan = findBillingPlan(transaction.productId);
  if (!plan) return null;
  const { originalTransactionId, purchaseDate, expiresDate, signedDate } =
    transactionSchema.parse(transaction);
  return {
    store: 'appStore',
    subscriptionId: originalTransactionId,
    replacedSubscriptionId: null,
    purchaserId: transaction.appAccountToken ?? null,
    plan,
    startedAt: purchaseDate,
    expiresAt: expiresDate,
    isRevoked: transaction.revocationDate !== undefined,
    renewal,
    reportedAt: signedDate,
  };
}

/** Every notification type carries the transaction's whole state, so the type itself is not read. */
async function decodeEvent(verifier: SignedDataVerifier, signedPayload: string): Promise<StoreEvent> {
  const { notificationUUID, data } = await verifier.verifyAndDecodeNotification(signedPayload);
  const eventId = z.string().parse(notificationUUID);
  if (!data?.signedTransactionInfo) return { eventId, purchase: null };
  const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
  const renewal = data.signedRenewalInfo
    ? toRenewal(await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo))
    : null;
  return { eventId, purchase: toPurchase(transaction, renewal) };
}

/** `checksRevocation` asks Apple's OCSP responder about each certificate chain. */
export function createAppStoreVerifier(
  config: z.infer<typeof appStoreConfigSchema>,
  { checksRevocation } = { checksRevocation: true },
): ReceiptVerifier<AppStoreEventBody> {
  const rootCertificates = config.APP_STORE_ROOT_CERTIFICATES.map((text) => Buffer.from(text, 'base64'));
  const verifiers = config.APP_STORE_ENVIRONMENTS.map(
    (environment) =>
      new SignedDataVerifier(
        rootCertificates,
        checksRevocation,
        environment,
        config.APPLE_BUNDLE_ID,
        config.APP_STORE_APP_ID,
      ),
  );

  /** A verifier accepts one environment. Returns null when all of them refuse the data. */
  async function decodeInAnyEnvironment<TResult>(
    decode: (verifier: SignedDataVerifier) => Promise<TResult>,
  ): Promise<TResult | null> {
    for (const verifier of verifiers) {
      try {
        return await decode(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)
          throw new Error('The App Store OCSP responder is unreachable', { cause: error });
      }
    }
    return null;
  }

  return {
    verifyReceipt: (receipt) =>
      decodeInAnyEnvironment(async (verifier) =>
        toPurchase(await verifier.verifyAndDecodeTransaction(receipt), null),
      ),
    verifyEvent: ({ signedPayload }) =>
      decodeInAnyEnvironment((verifier) => decodeEvent(verifier, signedPayload)),
  };
}
