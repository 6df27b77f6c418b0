import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { generateHevyCsv } from '../packages/core/test/csv-builders';
import { Phone } from './phone';

/** 500 workouts, which take three pushes. */
const SET_COUNT = 10_000;

async function chooseFile(phone: Phone, buffer: Buffer) {
  await phone.tapControl(/^Import your history/);
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tapControl('Choose CSV file');
  await (await chooser).setFiles({ name: 'workouts.csv', mimeType: 'text/csv', buffer });
}

function getRecordRows({ page }: Phone) {
  return page.getByRole('button', { name: /\d × \d.*\d\.\d kg$/ });
}

test('an imported history has the same records on a second device', async ({ page, browser }) => {
  const phone = new Phone(page);
  const email = await phone.createAccount();

  const records = await test.step('import a Hevy export from the empty Home', async () => {
    await chooseFile(phone, Buffer.from(generateHevyCsv(SET_COUNT)));
    await phone.tapControl('Import 500 workouts');
    await phone.getText('Synced to your account').waitFor();
    await phone.tapControl('See your records');
    await phone.tapControl('Show all 13 lifts');
    await expect(getRecordRows(phone).filter({ hasText: 'Corner Machine Press' })).toBeVisible();
    return getRecordRows(phone).allTextContents();
  });

  const secondPhone = new Phone(await (await browser.newContext()).newPage());
  await test.step('see the same records on a second device', async () => {
    await secondPhone.openApp();
    await secondPhone.signIn(email);
    await secondPhone.tapControl('Progress', 'tab');
    await secondPhone.tapControl('Records', 'radio');
    await secondPhone.tapControl('Show all 13 lifts');
    await expect(getRecordRows(secondPhone)).toHaveText(records);
  });

  await test.step('export there, and import that file without duplicates', async () => {
    await secondPhone.tapControl('Home', 'tab');
    await secondPhone.tapControl('Settings');
    const download = secondPhone.page.waitForEvent('download');
    await secondPhone.tapControl(/^Export workouts/);
    await chooseFile(secondPhone, await readFile(await (await download).path()));
    await expect(secondPhone.getText('500 workouts already added')).toBeVisible();
  });
});
