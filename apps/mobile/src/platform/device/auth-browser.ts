import { openAuthSessionAsync } from 'expo-web-browser';
import type { AuthBrowser } from '../auth-browser';

export function createDeviceAuthBrowser(): AuthBrowser {
  return {
    async openAuthSession(url, returnUrl) {
      const result = await openAuthSessionAsync(url, returnUrl);
      return result.type === 'success' ? result.url : null;
    },
  };
}
