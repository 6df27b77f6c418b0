import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../src/auth/mailer';

it('delivers a mail over SMTP', async () => {
  const deliveries: { recipients: string[]; message: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      void text(stream).then((message) => {
        deliveries.push({ recipients: envelope.rcptTo.map(({ address }) => address), message });
        callback();
      });
    },
  });
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => smtpServer.close());
  const { port } = smtpServer.server.address() as AddressInfo;

  const mailer = createSmtpMailer(`smtp://127.0.0.1:${port}`, 'Strength Tracker <codes@example.com>');
  await mailer.sendMail({ to: 'alex@example.com', subject: 'Code', text: 'Your code is 481907' });

  expect(deliveries).toEqual([
    { recipients: ['alex@example.com'], message: expect.stringContaining('Your code is 481907') },
  ]);
});
