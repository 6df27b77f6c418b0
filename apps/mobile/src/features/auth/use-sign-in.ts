import {
  appleNonceEndpoint,
  appleSignInEndpoint,
  requestCodeEndpoint,
  verifyCodeEndpoint,
} from '@tracker/core';
import { useState } from 'react';
import { useAccountManager } from '../../data/account/account-context';
import { describeRequestError } from '../../data/api-client';
import type { AppleSignIn } from '../../platform/apple-sign-in';

const MESSAGES_BY_CODE = {
  too_many_codes: 'That’s too many codes for now. Use the last one, or try again in an hour.',
  mail_failed: 'We couldn’t send the email. Check the address and try again.',
  code_mismatch: 'That code doesn’t match. Check it and try again.',
  code_expired: 'That code has expired or was tried 5 times. Send a new one.',
  invalid_identity_token: 'Apple didn’t confirm your sign-in. Try again.',
  apple_unavailable: 'Sign in with Apple isn’t available right now. Use your email instead.',
};

interface SignInRequest<TInput> {
  /** Ignored while a request is pending. */
  send: (input: TInput) => void;
  isPending: boolean;
  error: string | null;
  clearError: () => void;
}

/** The query client belongs to an account, so requests before sign-in keep their own state. */
function useSignInRequest<TInput>(sendRequest: (input: TInput) => Promise<void>): SignInRequest<TInput> {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<string | null>(null);

  function send(input: TInput): void {
    if (isPending) return;
    setIsPending(true);
    setError(null);
    sendRequest(input)
      .catch((cause: unknown) => setError(describeRequestError(cause, MESSAGES_BY_CODE)))
      .finally(() => setIsPending(false));
  }

  return { send, isPending, error, clearError: () => setError(null) };
}

export function useRequestCode(onSent: (email: string) => void): SignInRequest<string> {
  const { publicApi } = useAccountManager();
  return useSignInRequest(async (email) => {
    await publicApi.callEndpoint(requestCodeEndpoint, { email });
    onSent(email);
  });
}

export function useVerifyCode(email: string): SignInRequest<string> {
  const accountManager = useAccountManager();
  return useSignInRequest(async (code) => {
    accountManager.signIn(await accountManager.publicApi.callEndpoint(verifyCodeEndpoint, { email, code }));
  });
}

export function useAppleSignIn(): SignInRequest<AppleSignIn> {
  const accountManager = useAccountManager();
  return useSignInRequest(async (appleSignIn) => {
    const { nonce } = await accountManager.publicApi.callEndpoint(appleNonceEndpoint, {});
    const credential = await appleSignIn.requestCredential(nonce);
    if (credential)
      accountManager.signIn(await accountManager.publicApi.callEndpoint(appleSignInEndpoint, credential));
  });
}
