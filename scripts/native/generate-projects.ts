import { cpSync, symlinkSync } from 'node:fs';
import { join, relative } from 'node:path';
import { ROOT_DIRECTORY, runExpo } from '../expo-cli';

const EXCLUDED_PATHS = ['dev', 'test', 'ios', 'android', '.expo', 'node_modules'];

/** Runs `expo prebuild` on a copy of the app without its dev tooling, and returns the copy's directory. */
export function generateProjects(outputDirectory: string): string {
  const sourceDirectory = join(ROOT_DIRECTORY, 'apps/mobile');
  const appDirectory = join(outputDirectory, 'apps/mobile');
  cpSync(sourceDirectory, appDirectory, {
    recursive: true,
    filter: (path) => !EXCLUDED_PATHS.includes(relative(sourceDirectory, path)),
  });
  symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(outputDirectory, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install', '--platform', 'all'], appDirectory);
  return appDirectory;
}
