import { createTransport } from 'nodemailer';
import { SECOND } from '../durations';
import type { Settings } from '../settings';
import { PRODUCT_NAME, type Message } from './messages';

export type Send = (message: Message) => Promise<void>;

/** nodemailer would wait minutes, and hold up the mails behind this one. */
const PATIENCE_MS = 15 * SECOND;

const printLink: Send = async ({ link }) => {
  if (link) {
    console.log(`No mail server is set. Password reset link: ${link}`);
  }
};

/** SMTP's 5xx means "don't try again"; anything else may pass. */
export function wasRefusedForGood(error: unknown): boolean {
  const { responseCode = 0 } = error as { responseCode?: number };
  return responseCode >= 500;
}

export function createSender(settings: Settings): Send {
  if (!settings.SMTP_URL) {
    return printLink;
  }
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  const from = settings.MAIL_FROM ?? {
    name: PRODUCT_NAME,
    address: `no-reply@${settings.PUBLIC_URL?.hostname ?? 'localhost'}`,
  };
  return async ({ to, subject, text }) => {
    // Given as a string, the address would be parsed as a list of recipients.
    const recipient = { name: '', address: to };
    await transport.sendMail({ from, to: recipient, subject, text });
  };
}
