import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
const CONTROL_SELECTOR = [...CONTROL_ROLES.map((role) => `[role=${role}]`), 'input', 'textarea'].join();

/** Describes each visible control that has no accessible name or is smaller than a touch target. */
export async function findControlFaults(page: Page): Promise<string[]> {
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll((elements: HTMLElement[]) =>
    elements
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .map((element) => ({
        name: (element.ariaLabel ?? element.innerText).trim(),
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
  );
  return controls
    .filter(({ name, width, height }) => name === '' || Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `${name || 'Unnamed control'}: ${width} × ${height}`);
}
