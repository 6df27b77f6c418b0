import { chromium, expect } from '@playwright/test';
import { API_URL, APP_URL, findChromium } from './environment';

const FIRST_BUNDLE_TIMEOUT_MS = 600_000;

/** Waits for the API and for Metro's first bundle, so that no test's timeout includes them. */
export default async function waitUntilAppIsReady(): Promise<void> {
  await expect(() => fetch(`${API_URL}/health`)).toPass({ timeout: FIRST_BUNDLE_TIMEOUT_MS });
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  page.setDefaultTimeout(FIRST_BUNDLE_TIMEOUT_MS);
  await page.goto(APP_URL);
  await page.getByLabel('Email').waitFor();
  await browser.close();
}
