import { basename, join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { Camera } from './camera';
import { ScenarioPhone } from './scenario-phone';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../screenshots');

/** A scenario writes to `screenshots/<file name>/` and fails on an uncaught page error. */
export const test = base.extend<{ phone: ScenarioPhone; camera: Camera }>({
  phone: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(new ScenarioPhone(page));
    expect(pageErrors).toEqual([]);
  },
  camera: async ({ page }, runTest, { file }) => {
    await runTest(new Camera(page, join(OUTPUT_DIRECTORY, basename(file, '.scenario.ts'))));
  },
});
