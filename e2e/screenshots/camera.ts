import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { findControlFaults } from './control-audit';

const ANIMATION_DURATION_MS = 900;
const REGULAR_PHONE = { viewport: { width: 393, height: 852 }, insets: { top: 59, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };

/** Writes screenshots to `outputDirectory` and checks the controls in each. */
export class Camera {
  constructor(
    private readonly page: Page,
    private readonly outputDirectory: string,
  ) {}

  async captureState(name: string): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.screenshot({ path: join(this.outputDirectory, `${name}.png`), animations: 'disabled' });
    expect.soft(await findControlFaults(this.page), `Controls in ${name}`).toEqual([]);
  }

  /** Captures the state, then again in the light theme and on a small phone. */
  async captureVariants(name: string): Promise<void> {
    await this.captureState(name);
    await this.page.emulateMedia({ colorScheme: 'light' });
    await this.captureState(`${name}.light`);
    await this.page.emulateMedia({ colorScheme: 'dark' });
    await this.emulatePhone(SMALL_PHONE);
    await this.captureState(`${name}.small`);
    await this.emulatePhone(REGULAR_PHONE);
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
  }

  private async emulatePhone({ viewport, insets }: typeof REGULAR_PHONE): Promise<void> {
    const devTools = await this.page.context().newCDPSession(this.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    // A sheet ignores a second layout change while it animates to the first.
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.setViewportSize(viewport);
  }
}
