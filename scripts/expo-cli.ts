import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const resolveModule: (specifier: string) => string = createRequire(import.meta.url).resolve;

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const EXPO_CLI_PATH = resolveModule('expo/bin/cli');

/** Keeps the Expo CLI off the internet, so that every command also works offline. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs a production build step to completion. */
export function runExpo(args: string[], projectDirectory: string): void {
  const env = { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...EXPO_ENVIRONMENT };
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
