import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../src/auth/mailer';
import { startSmtpInbox } from './smtp-inbox';

it('delivers a mail over SMTP', async () => {
  const inbox = await startSmtpInbox();
  onTestFinished(inbox.close);

  const mailer = createSmtpMailer(inbox.url, 'Strength Tracker <codes@example.com>');
  await mailer.sendMail({ to: 'alex@example.com', subject: 'Code', text: 'Your code is 481907' });

  expect(inbox.getLatestMessage('alex@example.com')).toContain('Your code is 481907');
});
