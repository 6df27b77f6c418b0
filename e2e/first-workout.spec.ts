import { expect, test } from '@playwright/test';
import pg from 'pg';
import { ensureDatabase } from '../apps/server/dev/databases';
import { DEV_ENVIRONMENT } from './environment';
import { Phone } from './phone';

async function readStoredSessions(email: string) {
  const pool = new pg.Pool({ connectionString: await ensureDatabase(DEV_ENVIRONMENT.DEV_DATABASE_NAME) });
  const { rows } = await pool.query<{ body: unknown }>(
    "select body from documents join users on users.id = user_id where email = $1 and type = 'session'",
    [email],
  );
  await pool.end();
  return rows.map((row) => row.body);
}

test('a new user generates, logs and syncs a first workout', async ({ page, browser }) => {
  const phone = new Phone(page);
  const email = await test.step('sign in and onboard', () => phone.createAccount());

  await test.step('start the trial and get a volume day', async () => {
    await phone.tapControl('Generate workout');
    await phone.tapControl('Start 7-day free trial');
    await expect(phone.getText('Why this load')).toBeVisible();
    await expect(phone.getControl('Volume day', 'heading')).toBeVisible();
  });

  await test.step('log a set with plates and another with one tap', async () => {
    await phone.tapControl('Start workout');
    await phone.tapControl(/^Back squat set 1 weight/);
    await phone.tapControl('20 kg bar', 'radio');
    await phone.tapControl('Add 20 kg plate');
    await phone.tapControl('Log set');
    await phone.tapControl('Log Back squat set 2', 'checkbox');
    await expect(page.getByRole('timer')).toBeVisible();
  });

  await test.step('finish', async () => {
    await phone.tapControl('Finish');
    await phone.tapControl('Finish workout');
    await phone.tapControl('Save session');
    await expect(phone.getControl('History', 'heading')).toBeVisible();
  });

  await test.step('find the session in PostgreSQL', async () => {
    const sets = [{ kg: 60, reps: 9 }, { reps: 9 }];
    await expect
      .poll(() => readStoredSessions(email))
      .toMatchObject([
        { status: 'completed', dayType: 'volume', blocks: [{ exerciseId: 'back-squat', sets }] },
      ]);
  });

  await test.step('see it, and a medium day next, on a second device', async () => {
    const secondPhone = new Phone(await (await browser.newContext()).newPage());
    await secondPhone.openApp();
    await secondPhone.signIn(email);
    await expect(secondPhone.getControl(/Volume day.*2 sets/)).toBeVisible();
    await expect(secondPhone.getControl('Medium day', 'heading')).toBeVisible();
  });
});
