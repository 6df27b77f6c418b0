import { randomUUID } from 'node:crypto';
import { Phone } from '../phone';

/** Adds the actions that put the app into a given state. */
export class ScenarioPhone extends Phone {
  /** Signs in to a new copy of the demo account: six months of data, in its trial. */
  async openDemoAccount(): Promise<void> {
    await this.openApp();
    await this.signIn(`demo+${randomUUID().slice(0, 8)}@example.com`);
    await this.getControl('Preview').waitFor();
  }

  async toggleDevMenuItem(label: string): Promise<void> {
    await this.page.keyboard.press('F2');
    await this.tapControl(label, 'checkbox');
    await this.page.keyboard.press('F2');
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** Makes the app sync at once. */
  async reconnectNetwork(): Promise<void> {
    await this.page.evaluate(() => dispatchEvent(new Event('online')));
  }

  /** Leaves requests to `url` pending until the returned function aborts them and all later ones. */
  async suspendRequests(url: RegExp): Promise<() => void> {
    const controller = new AbortController();
    const aborted = new Promise((resolve) => controller.signal.addEventListener('abort', resolve));
    await this.page.route(url, (route) => aborted.then(() => route.abort()));
    return () => controller.abort();
  }

  async scrollContent(deltaY: number): Promise<void> {
    await this.page.mouse.move(8, 420);
    await this.page.mouse.wheel(0, deltaY);
  }

  /** Taps a control that closes the sheet, and waits until it has. */
  async closeSheet(controlName: string | RegExp = 'Close'): Promise<void> {
    await this.tapControl(controlName);
    await this.page.getByRole('dialog').last().waitFor({ state: 'hidden' });
  }

  async addExercises(names: string[]): Promise<void> {
    await this.tapControl('Add exercises');
    for (const name of names) {
      await this.fillField('Search exercises', name);
      await this.tapControl(name, 'checkbox');
    }
    await this.tapControl(/^Add \d+ exercises?$/);
  }

  async chooseCsvFile(controlName: string, csv: string): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tapControl(controlName);
    await (await chooser).setFiles({ name: 'workouts.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  }
}
