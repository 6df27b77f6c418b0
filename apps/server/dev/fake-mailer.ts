import type { Mail, Mailer } from '../src/auth/mailer';

export interface FakeMailer extends Mailer {
  getLatestCode(email: string): string | undefined;
}

export function createFakeMailer(onMail?: (mail: Mail) => void): FakeMailer {
  const latestMails = new Map<string, Mail>();
  return {
    sendMail(mail) {
      latestMails.set(mail.to, mail);
      onMail?.(mail);
      return Promise.resolve();
    },
    getLatestCode: (email) => /\d{6}/.exec(latestMails.get(email)?.text ?? '')?.[0],
  };
}
