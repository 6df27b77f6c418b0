import type { AppConfig } from '../src/platform/services';

/** The dev API runs on the same machine as Metro. */
export function createDevConfig(metroHostname: string): AppConfig {
  return { apiUrl: `http://${metroHostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? '3000'}` };
}
