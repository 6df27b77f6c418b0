import { BILLING_PRODUCT_IDS, SECOND_MS, type BillingPlan } from '@tracker/core';
import { z } from 'zod';
import type { GooglePlayEventBody } from './event-endpoints';
import { createAccessTokenProvider, createPushAuthenticator, type GooglePlayConfig } from './google-auth';
import { parseGooglePlayPurchase } from './google-play-purchase';
import type { ReceiptVerifier, VerifiedPurchase } from './receipt-verifier';

const GOOGLE_URLS = {
  api: 'https://androidpublisher.googleapis.com',
  token: 'https://oauth2.googleapis.com/token',
  keySet: 'https://www.googleapis.com/oauth2/v3/certs',
};
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** Matches only text that is safe as one segment of a URL path. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;
/** Google's responses to a purchase token that is malformed, unknown or long expired. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

const tokenNotificationSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  subscriptionNotification: tokenNotificationSchema,
  voidedPurchaseNotification: tokenNotificationSchema,
});

export function createGooglePlayVerifier(
  config: GooglePlayConfig,
  urls = GOOGLE_URLS,
): ReceiptVerifier<GooglePlayEventBody> {
  const getAccessToken = createAccessTokenProvider(config, urls.token);
  const authenticatePush = createPushAuthenticator(config, urls.keySet);
  const purchasesUrl = `${urls.api}/androidpublisher/v3/applications/${config.GOOGLE_PLAY_PACKAGE_NAME}/purchases`;

  /** Uses fetch because ky's errors quote the URL, which would put the purchase token in the log. */
  async function callApi(method: 'GET' | 'POST', path: string): Promise<Response> {
    return fetch(`${purchasesUrl}/${path}`, {
      method,
      headers: { authorization: `Bearer ${await getAccessToken()}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  async function acknowledgePurchase(plan: BillingPlan, purchaseToken: string): Promise<void> {
    const path = `subscriptions/${BILLING_PRODUCT_IDS[plan]}/tokens/${purchaseToken}:acknowledge`;
    const { ok, status } = await callApi('POST', path);
    if (!ok) throw new Error(`Google Play subscriptions.acknowledge returned status ${status}`);
  }

  async function fetchPurchase(purchaseToken: string): Promise<VerifiedPurchase | null> {
    if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) return null;
    const requestedAt = Date.now();
    const response = await callApi('GET', `subscriptionsv2/tokens/${purchaseToken}`);
    if (INVALID_TOKEN_STATUSES.includes(response.status)) return null;
    if (!response.ok) throw new Error(`Google Play subscriptionsv2.get returned status ${response.status}`);

    const result = parseGooglePlayPurchase(await response.json(), purchaseToken, requestedAt);
    if (!result) return null;
    const { purchase, needsAcknowledgement } = result;
    if (!needsAcknowledgement) return purchase;
    return { ...purchase, acknowledgePurchase: () => acknowledgePurchase(purchase.plan, purchaseToken) };
  }

  return {
    verifyReceipt: fetchPurchase,
    // A notification only signals a change. The state is read from the API, so delivery order does not matter.
    async verifyEvent({ message }, authorization) {
      if (!(await authenticatePush(authorization))) return null;
      const { subscriptionNotification, voidedPurchaseNotification } = notificationSchema.parse(
        JSON.parse(Buffer.from(message.data, 'base64').toString()),
      );
      const notification = subscriptionNotification ?? voidedPurchaseNotification;
      return {
        eventId: message.messageId,
        purchase: notification ? await fetchPurchase(notification.purchaseToken) : null,
      };
    },
  };
}
