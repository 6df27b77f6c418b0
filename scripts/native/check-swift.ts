import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { findSyntaxErrorLines, parseSwift } from './parse-swift';

/** Fails if a written or generated Swift file has a syntax error. It does not check types. */
export function checkSwift(appDirectory: string): void {
  const paths = readdirSync(appDirectory, { recursive: true, encoding: 'utf8' }).filter((path) =>
    path.endsWith('.swift'),
  );
  assert(paths.length > 0, `${appDirectory} has no Swift file`);
  const errorLocations = paths.flatMap((path) =>
    findSyntaxErrorLines(parseSwift(readFileSync(join(appDirectory, path), 'utf8'))).map(
      (line) => `${path}:${line}`,
    ),
  );
  assert.deepEqual(errorLocations, [], `Swift syntax errors at ${errorLocations.join(', ')}`);
}
