import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MS = 15_000;

export interface Mail {
  to: string[];
  subject: string;
  text: string;
  links: string[];
}

export interface Mailbox {
  /** What to give the server as SMTP_URL. */
  url: string;
  /** Waits for the oldest matching mail that hasn't been taken, and takes it. */
  take(to: string, subject?: RegExp): Promise<Mail>;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox(): Promise<Mailbox> {
  const unread = new Set<Mail>();
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = envelope.rcptTo.map(recipient => recipient.address);
        const links = text.match(/https?:\/\/\S+/g) ?? [];
        unread.add({ to, subject, text, links });
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;

  async function take(to: string, subject = /^/): Promise<Mail> {
    const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
    for (;;) {
      const mail = [...unread].find(
        candidate =>
          candidate.to.includes(to) && subject.test(candidate.subject),
      );
      if (mail) {
        unread.delete(mail);
        return mail;
      }
      await once(arrivals, 'mail', { signal }).catch(() => {
        throw new Error(`No mail matching ${subject} came for ${to}.`);
      });
    }
  }

  return {
    url: `smtp://127.0.0.1:${port}`,
    take,
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
