// fixtures/release-1.sqlite was written by the first release's server. Every
// later release must read it: change neither the fixture nor these tests.
import { copyFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import written from './fixtures/release-1.json';
import { NEW_PASSWORD } from './support/apiClient';
import { sharedServer } from './support/testServer';

const server = sharedServer();

beforeAll(async () => {
  const DATA_DIR = join(server.folder, 'release-1');
  mkdirSync(DATA_DIR);
  copyFileSync(
    join(__dirname, 'fixtures/release-1.sqlite'),
    join(DATA_DIR, 'accounts.sqlite'),
  );
  // The server's clock is held at that day, so that nothing has expired.
  const clock = `Date.now=()=>${Date.parse(written.writtenAt)}`;
  await server.restart({
    DATA_DIR,
    NODE_OPTIONS: `--import=data:text/javascript,${clock}`,
  });
});

test.each(written.accounts)(
  '$user.email keeps its details, password and sessions',
  async ({ user, password, tokens }) => {
    for (const token of tokens) {
      const { body } = await server.call('readAccount', undefined, { token });
      expect(body.user).toMatchObject(user);
    }
    const { body } = await server.call('signIn', {
      email: user.email,
      password,
    });
    expect(body.user).toMatchObject(user);
  },
);

test('a deleted account stays deleted', async () => {
  expect(await server.session(written.deletedAccountToken)).toBe(
    'account_gone',
  );
});

test('a client past its limit is still barred', async () => {
  const { email, client } = written.barred;
  const input = { email, password: 'not it' };
  expect(await server.outcome('signIn', input, { client })).toBe(
    'rate_limited',
  );
});

test('a mailed link still works', async () => {
  const { email, token } = written.resetLink;
  const password = NEW_PASSWORD;
  expect(await server.outcome('confirmReset', { token, password })).toBe('ok');
  await server.signIn({ email, password });
});
