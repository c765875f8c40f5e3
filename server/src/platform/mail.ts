import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

/** Plain text only, so that users' words stay words. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  send(mail: Mail): Promise<unknown>;
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer | null {
  if (!SMTP_URL) return null;
  const transport = createTransport(SMTP_URL, { from: MAIL_FROM });
  return { send: (mail) => transport.sendMail(mail) };
}
