import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { calls, pages } from '../../../contract/calls';
import {
  CONFIRMATION_WORD,
  isConfirmationWord,
} from '../../../contract/confirmation';
import { deleteAccountByPassword } from '../../accounts/deletion';
import type { Services } from '../../accounts/services';
import { Refusal } from '../../refusal';
import { contextOf } from '../client';
import { beginRefusal, requireShape } from '../refusals';
import { html, type Html } from './html';
import { problem, sendPage } from './layout';

const TITLE = 'Delete your account';
const formSchema = calls.signIn.body.extend({ confirmation: z.string() });

const aboutRecords = html`<p>
  Your health records are on your phone, not on this server. Erase them from the
  app, or by uninstalling it.
</p>`;

function form(email?: string, error?: string): Html {
  return html`<p>
      This erases your email, password and sign-ins from the server. It can't be
      undone. The <a href="${pages.privacy}">privacy policy</a> says what
      backups keep.
    </p>
    ${aboutRecords}
    <form method="post" action="${pages.deleteAccount}">
      <label for="email">Email</label>
      <input
        id="email"
        name="email"
        type="email"
        autocomplete="username"
        value="${email}"
        required
      />
      <label for="password">Password</label>
      <input
        id="password"
        name="password"
        type="password"
        autocomplete="current-password"
        required
      />
      <label for="confirmation">Type ${CONFIRMATION_WORD} to confirm</label>
      <input
        id="confirmation"
        name="confirmation"
        autocomplete="off"
        autocapitalize="characters"
        required
      />
      ${problem(error)}
      <button class="destructive">Delete account</button>
    </form>`;
}

export function registerDeleteAccount(
  scope: FastifyInstance,
  services: Services,
): void {
  scope.get(pages.deleteAccount, (_request, reply) =>
    sendPage(reply, TITLE, form()),
  );

  scope.post(pages.deleteAccount, async (request, reply) => {
    const typed = requireShape(formSchema, request.body);
    try {
      if (!isConfirmationWord(typed.confirmation)) {
        throw new Refusal('bad_request', {
          message: `Type ${CONFIRMATION_WORD} in capital letters.`,
        });
      }
      await deleteAccountByPassword(contextOf(services, request), typed);
    } catch (error) {
      const { code, message } = beginRefusal(reply, error);
      // A second click, which no script stops, finds the account gone.
      const orGone =
        code === 'invalid_credentials'
          ? ' If you have just deleted the account, it is gone.'
          : '';
      return sendPage(reply, TITLE, form(typed.email, message + orGone));
    }
    return sendPage(reply, 'Account deleted', aboutRecords);
  });
}
