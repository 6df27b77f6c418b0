// Checks the production app's native output, without compiling native code.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAndroidProject } from './native/check-android-project';
import { checkBundles } from './native/check-bundles';
import { checkIosProject } from './native/check-ios-project';
import { checkSwift } from './native/check-swift';
import { generateProjects } from './native/generate-projects';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'check-native-'));
try {
  const appDirectory = generateProjects(join(temporaryDirectory, 'prebuild'));
  checkSwift(appDirectory);
  await checkIosProject(appDirectory);
  await checkAndroidProject(appDirectory);
  checkBundles(join(temporaryDirectory, 'export'));
  console.log('The native output is valid.');
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
