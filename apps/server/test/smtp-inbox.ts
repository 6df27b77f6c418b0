import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that keeps the latest message of each recipient. */
export async function startSmtpInbox() {
  const latestMessages = new Map<string, string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      void text(stream).then((message) => {
        for (const { address } of envelope.rcptTo) latestMessages.set(address, message);
        callback();
      });
    },
  });
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  const { port } = smtpServer.server.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    getLatestMessage: (address: string) => latestMessages.get(address) ?? '',
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
