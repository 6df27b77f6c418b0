import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT_DIRECTORY, runExpo } from '../expo-cli';

const DEV_MODULE_PATTERN = /^\/?(apps|packages)\/[^/]+\/(dev|test)\/|^\/?(apps|packages)\/.*\.test\./;

/** Exports the Hermes bundles, and fails if one contains a module from `dev/` or `test/`. */
export function checkBundles(outputDirectory: string): void {
  runExpo(
    [
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    join(ROOT_DIRECTORY, 'apps/mobile'),
  );

  for (const platform of ['ios', 'android']) {
    const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
    const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc.map'));
    assert(mapName, `The ${platform} export has no Hermes bundle`);
    const { sources } = JSON.parse(readFileSync(join(bundleDirectory, mapName), 'utf8')) as {
      sources: string[];
    };
    assert(
      sources.includes('/apps/mobile/src/app-root.tsx'),
      `The ${platform} source map does not list the app root`,
    );
    assert.deepEqual(
      sources.filter((source) => DEV_MODULE_PATTERN.test(source)),
      [],
      `The ${platform} bundle contains development modules`,
    );
  }
}
