import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

/** Runs the bundle in its own process, with no variable besides `environment`. */
export function spawnServer(bundlePath: string, environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, [bundlePath], { env: environment });
  const exit = Promise.all([text(child.stderr), once(child, 'exit')]).then(([errorOutput]) => ({
    exitCode: child.exitCode,
    errorOutput,
  }));

  /** Discards the log after the line with the URL. */
  async function waitForUrl() {
    try {
      for await (const line of createInterface({ input: child.stdout })) {
        const url = /Server listening at (http:[^"]+)/.exec(line)?.[1];
        if (url) return url;
      }
    } finally {
      child.stdout.resume();
    }
    throw new Error(`The server exited before listening: ${(await exit).errorOutput}`);
  }

  function stopServer(signal: NodeJS.Signals) {
    child.kill(signal);
    return exit;
  }

  return { waitForUrl, waitForExit: () => exit, stopServer };
}

export type ServerProcess = ReturnType<typeof spawnServer>;
