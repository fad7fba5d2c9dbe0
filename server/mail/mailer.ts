import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

const SMTP_TIMEOUT_MS = 8_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: Buffer }[];
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

export function createMailer(
  settings: Pick<Settings, 'smtpUrl' | 'mailFrom'>,
): Mailer {
  const transport = createTransport({
    url: settings.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ from: settings.mailFrom, ...message });
    },
  };
}
