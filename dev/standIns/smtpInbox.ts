import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAX_STORED_MESSAGES = 2_000;

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  attachments: { filename?: string; content: Buffer }[];
}

export type SmtpInbox = Awaited<ReturnType<typeof startSmtpInbox>>;

/** A real SMTP server on loopback that keeps what it receives. Port 0 picks a free port. */
export async function startSmtpInbox(port = 0) {
  const messages: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 200,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', attachments }) => {
        for (const recipient of session.envelope.rcptTo) {
          messages.unshift({
            to: recipient.address,
            subject,
            text,
            attachments,
          });
        }
        messages.splice(MAX_STORED_MESSAGES);
        callback();
      }, callback);
    },
  });
  // A sender that is killed mid-message resets its connection.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    /** Newest first. */
    listMessages: (to?: string) =>
      messages.filter(message => !to || message.to === to.toLowerCase()),
    stop: () => new Promise<void>(resolve => smtpServer.close(() => resolve())),
  };
}
