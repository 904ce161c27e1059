import type { Message } from '../mail/messages';
import type { Services } from './services';

/**
 * Tells an address about a change to its account. Anyone can sign up with
 * someone else's address, so even these mails are limited.
 */
export function notify({ limits, outbox }: Services, message: Message): void {
  outbox.later(async send => {
    if (await limits.notices.allows(message.to)) {
      await send(message);
    }
  });
}
