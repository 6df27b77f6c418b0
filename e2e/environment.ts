import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The tests run their own `npm run dev`. Set these variables to use one that is already running.
export const DEV_ENVIRONMENT = {
  DEV_API_PORT: process.env.DEV_API_PORT ?? '3100',
  DEV_METRO_PORT: process.env.DEV_METRO_PORT ?? '8181',
  DEV_DATABASE_NAME: process.env.DEV_DATABASE_NAME ?? 'strength_tracker_e2e',
};

export const API_URL = `http://127.0.0.1:${DEV_ENVIRONMENT.DEV_API_PORT}`;
export const APP_URL = `http://127.0.0.1:${DEV_ENVIRONMENT.DEV_METRO_PORT}`;

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(directory, name)),
    );
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}
