import type { AuthBrowser } from '../../src/platform/auth-browser';

/** The fake providers have no consent page: their authorization URL is already the redirect to the app. */
export function createFakeAuthBrowser(): AuthBrowser {
  return { openAuthSession: (url, returnUrl) => Promise.resolve(url.startsWith(returnUrl) ? url : null) };
}
