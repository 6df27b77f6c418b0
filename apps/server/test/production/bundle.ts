import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { Metafile } from 'esbuild';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs `npm run build` with a unique output name, so that concurrent builds do not overwrite each other. */
export async function buildBundle() {
  const path = join(SERVER_DIRECTORY, 'dist', `${randomUUID()}.js`);
  const metafilePath = `${path}.json`;
  await promisify(execFile)(
    'npm',
    ['run', 'build', '--', `--outfile=${path}`, `--metafile=${metafilePath}`],
    {
      cwd: SERVER_DIRECTORY,
    },
  );
  const metafile = JSON.parse(await readFile(metafilePath, 'utf8')) as Metafile;
  await rm(metafilePath);
  return { path, metafile };
}
