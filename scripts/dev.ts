// Starts the API and Metro through their dev entries. When either exits, or on Ctrl-C, both stop.
import { execFileSync, spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { requireDatabaseServer } from '../apps/server/dev/databases';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, resolveModule, ROOT_DIRECTORY } from './expo-cli';

await requireDatabaseServer();

const apiPort = process.env.DEV_API_PORT ?? '3000';
const metroPort = process.env.DEV_METRO_PORT ?? '8081';
const devAppDirectory = join(ROOT_DIRECTORY, 'apps/mobile/dev');

// The browser preview loads CanvasKit from the dev app's public directory.
execFileSync(
  process.execPath,
  [resolveModule('@shopify/react-native-skia/scripts/setup-canvaskit.js'), 'public'],
  { cwd: devAppDirectory },
);

const children = [
  spawn(
    process.execPath,
    [resolveModule('tsx/cli'), 'watch', '--clear-screen=false', 'apps/server/dev/main.ts'],
    {
      cwd: ROOT_DIRECTORY,
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  ),
  spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--dev-client', '--port', metroPort], {
    cwd: devAppDirectory,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_API_PORT: apiPort },
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
];

const shutdown = new AbortController();

function stopChildren(): void {
  shutdown.abort();
  for (const child of children) child.kill('SIGTERM');
}

process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
for (const child of children) {
  child.on('exit', () => {
    if (!shutdown.signal.aborted) process.exitCode = 1;
    stopChildren();
  });
}

async function isReachable(url: string): Promise<boolean> {
  try {
    return (await fetch(url)).ok;
  } catch {
    return false;
  }
}

async function waitUntilReachable(url: string): Promise<void> {
  while (!shutdown.signal.aborted && !(await isReachable(url))) await sleep(300);
}

await waitUntilReachable(`http://127.0.0.1:${apiPort}/health`);
await waitUntilReachable(`http://127.0.0.1:${metroPort}/status`);

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
if (!shutdown.signal.aborted) {
  console.log(`
Strength Tracker is running.

  Browser preview   http://localhost:${metroPort}
  Phone             open the development build (docs/phone.md) and enter http://${lanAddress ?? 'localhost'}:${metroPort}
  API               http://localhost:${apiPort}

Sign in with any email address; the code is printed here. demo@example.com has six months of data.
Ctrl-C stops everything.
`);
}
