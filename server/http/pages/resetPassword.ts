import type { FastifyInstance } from 'fastify';
import { calls, pages } from '../../../contract/calls';
import { NEW_PASSWORD_HINT } from '../../../contract/credentials';
import { accountIdOfLink, confirmReset } from '../../accounts/reset';
import type { Services } from '../../accounts/services';
import { Refusal } from '../../refusal';
import { contextOf } from '../client';
import { beginRefusal, requireShape } from '../refusals';
import { html, type Html } from './html';
import { problem, sendPage } from './layout';

const TITLE = 'Choose a new password';
// These pages have no script to stop a second click, which finds the link used.
const deadLink = (): Refusal =>
  new Refusal('invalid_token', {
    message:
      'This link has expired or was already used. If you have just saved a password, sign in with it. Otherwise choose "Forgot password?" in the app for a new link.',
  });
const formSchema = calls.confirmReset.body;
const linkSchema = formSchema.pick({ token: true });

function form(token: string, error?: string): Html {
  return html`<p>Saving it signs you out on every device.</p>
    <form method="post" action="${pages.resetPassword}">
      <input type="hidden" name="token" value="${token}" />
      <label for="password">New password</label>
      <input
        id="password"
        name="password"
        type="password"
        autocomplete="new-password"
        aria-describedby="rule"
        required
      />
      <p class="hint" id="rule">${NEW_PASSWORD_HINT}</p>
      ${problem(error)}
      <button>Save password</button>
    </form>`;
}

export function registerResetPassword(
  scope: FastifyInstance,
  services: Services,
): void {
  scope.get(pages.resetPassword, async (request, reply) => {
    const token = linkSchema.safeParse(request.query).data?.token ?? '';
    if (!(await accountIdOfLink(services.database.queries, token))) {
      throw deadLink();
    }
    return sendPage(reply, TITLE, form(token));
  });

  scope.post(pages.resetPassword, async (request, reply) => {
    const typed = requireShape(formSchema, request.body);
    try {
      await confirmReset(contextOf(services, request), typed);
    } catch (error) {
      const refusal = beginRefusal(reply, error);
      if (refusal.code === 'invalid_token') {
        throw deadLink();
      }
      return sendPage(reply, TITLE, form(typed.token, refusal.message));
    }
    return sendPage(
      reply,
      'Password changed',
      html`<p>Open the app and sign in with your new password.</p>`,
    );
  });
}
