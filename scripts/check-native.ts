// Checks the production app's native output, without compiling native code.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundles } from './native/check-bundles';
import { generateProjects } from './native/generate-projects';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'check-native-'));
try {
  checkBundles(join(temporaryDirectory, 'export'));
  generateProjects(join(temporaryDirectory, 'prebuild'));
  console.log('The native output is valid.');
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
