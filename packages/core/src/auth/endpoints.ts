import { z } from 'zod';
import { emptySchema, type Endpoint } from '../api';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

const credentialsSchema = z.object({
  token: z.string(),
  userId: z.uuid(),
  email: z.string().nullable(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const requestCodeEndpoint = {
  method: 'POST',
  path: '/v1/auth/email/code',
  summary: 'Send a sign-in code',
  input: z.object({ email: emailSchema }),
  output: emptySchema,
} satisfies Endpoint;

export const verifyCodeEndpoint = {
  method: 'POST',
  path: '/v1/auth/email/verify',
  summary: 'Exchange a sign-in code for a session token',
  input: z.object({ email: emailSchema, code: z.string().trim().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/) }),
  output: credentialsSchema,
} satisfies Endpoint;

export const appleNonceEndpoint = {
  method: 'POST',
  path: '/v1/auth/apple/nonce',
  summary: 'Issue a single-use nonce for Sign in with Apple',
  input: emptySchema,
  output: z.object({ nonce: z.string() }),
} satisfies Endpoint;

export const appleSignInEndpoint = {
  method: 'POST',
  path: '/v1/auth/apple/verify',
  summary: 'Exchange an Apple identity token for a session token',
  input: z.object({
    identityToken: z.string().min(1).max(10_000),
    authorizationCode: z.string().max(1000).nullable(),
  }),
  output: credentialsSchema,
} satisfies Endpoint;
export type AppleCredential = z.infer<typeof appleSignInEndpoint.input>;

export const signOutEndpoint = {
  method: 'DELETE',
  path: '/v1/auth/token',
  summary: 'Revoke the session token of the request',
  input: emptySchema,
  output: emptySchema,
} satisfies Endpoint;

export const deleteAccountEndpoint = {
  method: 'DELETE',
  path: '/v1/account',
  summary: 'Delete the account and all of its data',
  input: emptySchema,
  output: emptySchema,
} satisfies Endpoint;

export const exportAccountEndpoint = {
  method: 'GET',
  path: '/v1/account/export',
  summary: 'Read what the server stores about the user, beside the synced documents',
  input: emptySchema,
  output: z.record(z.string(), z.unknown()),
} satisfies Endpoint;
