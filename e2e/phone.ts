import { randomInt, randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { API_URL, APP_URL } from './environment';

type Role = Parameters<Page['getByRole']>[0];

const SAFE_AREA_INSETS = { top: 59, bottom: 34 };

export function createEmail(): string {
  return `alex.${randomUUID().slice(0, 8)}@example.com`;
}

/** Drives the browser preview as a user would. */
export class Phone {
  constructor(readonly page: Page) {}

  async openApp(path = '/', insets = SAFE_AREA_INSETS): Promise<void> {
    const { page } = this;
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    // Editing a file while a test runs must not reload its page.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    // Each phone has its own address, because sign-in codes are limited per IP address.
    await page.route('**/v1/auth/email/code', (route) =>
      route.continue({
        headers: {
          ...route.request().headers(),
          'x-forwarded-for': `127.1.${randomInt(256)}.${randomInt(256)}`,
        },
      }),
    );
    await page.goto(APP_URL + path);
  }

  /** Of several matches, returns the last, which is on the topmost screen or sheet. */
  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  async tapControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.getControl(name, role).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getControl(label, 'textbox').fill(text);
  }

  async requestCode(email: string): Promise<string> {
    await this.fillField('Email', email);
    await this.tapControl('Send code');
    await this.getText('Check your email').waitFor();
    const response = await fetch(`${API_URL}/dev/sign-in-codes/${email}`);
    return ((await response.json()) as { code: string }).code;
  }

  async signIn(email: string): Promise<void> {
    await this.fillField('Six-digit code', await this.requestCode(email));
  }

  /** Completes onboarding as an 82 kg intermediate man. */
  async completeOnboarding(): Promise<void> {
    await this.tapControl('Male', 'radio');
    await this.fillField('Birth year', '1992');
    await this.fillField('Bodyweight', '82');
    await this.tapControl('Continue');
    await this.tapControl('Intermediate', 'radio');
    await this.tapControl('Continue');
    await this.getText('3 of 4').waitFor();
    await this.tapControl('Continue');
    await this.tapControl('Start training');
  }

  /** Opens the app and returns the address of a new onboarded account. */
  async createAccount(): Promise<string> {
    const email = createEmail();
    await this.openApp();
    await this.signIn(email);
    await this.completeOnboarding();
    return email;
  }
}
