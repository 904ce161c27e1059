import { dictionary } from '@zxcvbn-ts/language-common';
import fc from 'fast-check';
import { requireStrongPassword } from '../../server/accounts/input';
import { PASSWORD, newEmail, tally } from './support/apiClient';
import { describeEngines } from './support/storage';
import { sharedServer } from './support/testServer';
import { inParallel } from './support/waiting';

describeEngines('signing up and in', engine => {
  const server = sharedServer(engine);
  const signUp = (email: string, password: string) =>
    server.outcome('signUp', { email, password });
  const signIn = (email: string, password: string) =>
    server.outcome('signIn', { email, password });

  test('a new server has no accounts', async () => {
    expect(await server.storage.sql('select id from accounts')).toEqual([]);
  });

  test('sign-up, sign-in and GET /me give the same user', async () => {
    const input = { email: newEmail(), password: PASSWORD };
    const { token, user } = (await server.call('signUp', input)).body;
    expect(user).toMatchObject({
      email: input.email,
      disclaimerAcceptedAt: null,
    });
    expect(Math.abs(Date.parse(user.createdAt) - Date.now())).toBeLessThan(
      60_000,
    );
    expect((await server.call('signIn', input)).body.user).toEqual(user);
    const read = await server.call('readAccount', undefined, { token });
    expect(read.body).toEqual({ user });
  });

  test('emails are trimmed and lower-cased', async () => {
    const input = { email: ' Ann@Example.org ', password: PASSWORD };
    expect((await server.call('signUp', input)).body.user.email).toBe(
      'ann@example.org',
    );
    expect(await signIn('ANN@example.org\t', PASSWORD)).toBe('ok');
    expect(await signUp('ann@example.org', PASSWORD)).toBe('email_taken');
  });

  test.each([
    ['nothing', ''],
    ['no domain', 'ann'],
    ['no dot', 'ann@example'],
    ['two addresses', 'a@example.org,b@example.org'],
    ['a mail header', 'a@example.org\r\nBcc: b@example.org'],
    ['a NUL', 'a\0@example.org'],
    ['255 characters', `${'a'.repeat(243)}@example.org`],
  ])('an email of %s is refused', async (_kind, email) => {
    expect(await signUp(email, PASSWORD)).toBe('invalid_email');
    expect(await signIn(email, PASSWORD)).toBe('invalid_credentials');
    expect(await server.outcome('requestReset', { email })).toBe('ok');
  });

  test('an email that looks like SQL stays text', async () => {
    const account = await server.signUp(PASSWORD, "o'or'1'='1@example.org");
    expect(await server.session(await server.signIn(account))).toBe('ok');
  });

  test('twenty sign-ups at once for one email make one account', async () => {
    const email = newEmail();
    const outcomes = await inParallel(20, () => signUp(email, PASSWORD));
    expect(tally(outcomes)).toEqual({ ok: 1, email_taken: 19 });
  });

  test.each([
    ['7 code points', '🥕'.repeat(7), 'weak_password'],
    ['8 code points', '🥕'.repeat(8), 'ok'],
    ['256 code points', '🥕'.repeat(256), 'ok'],
    ['257 code points', '🥕'.repeat(257), 'weak_password'],
    ['digits alone', '83920571', 'ok'],
    ['half a surrogate pair', 'lentil soup \ud83e', 'weak_password'],
    ['a common kind', 'PassWord1', 'weak_password'],
  ])('a password of %s', async (_kind, password, outcome) => {
    expect(await signUp(newEmail(), password)).toBe(outcome);
  });

  test('a password of any text signs in', async () => {
    const text = fc.string({ unit: 'binary', minLength: 16, maxLength: 60 });
    await fc.assert(
      fc.asyncProperty(text, async password => {
        const { email } = await server.signUp(password);
        expect(await signIn(email, password)).toBe('ok');
      }),
      { seed: 1, numRuns: 8 },
    );
  });

  test.each([
    ['spaces around it', ' lentil soup ', 'lentil soup'],
    ['case', 'Lentil soup', 'lentil soup'],
    ['character 73', `${'x'.repeat(72)}a`, `${'x'.repeat(72)}b`],
    ['what follows a NUL', 'lentil soup\0a', 'lentil soup\0b'],
    ['a broken character', 'lentil soup \ufffd', 'lentil soup \ud83e'],
  ])(
    'passwords that differ only in %s differ',
    async (_kind, chosen, typed) => {
      const { email } = await server.signUp(chosen);
      expect(await signIn(email, typed)).toBe('invalid_credentials');
      expect(await signIn(email, chosen)).toBe('ok');
    },
  );

  test.each([
    ['NFC', 'NFD'],
    ['NFD', 'NFC'],
  ])(
    'ä chosen in %s and typed in %s is one password',
    async (chosen, typed) => {
      const { email } = await server.signUp('Käsespätzle'.normalize(chosen));
      expect(await signIn(email, 'Käsespätzle'.normalize(typed))).toBe('ok');
    },
  );

  test('an unknown email gets the answer of a wrong password', async () => {
    const { email } = await server.signUp();
    const wrong = await server.call('signIn', { email, password: 'not it' });
    const unknown = await server.call('signIn', {
      email: newEmail(),
      password: 'not it',
    });
    expect(wrong.outcome).toBe('invalid_credentials');
    expect(unknown.body).toEqual(wrong.body);
    expect(Object.keys(unknown.headers)).toEqual(Object.keys(wrong.headers));
  });

  test("passwords are stored as salted argon2id at OWASP's cost", async () => {
    const [first, second] = [await server.signUp(), await server.signUp()];
    const rows = await server.storage.sql(
      `select distinct password_hash from accounts where id in ('${first.id}', '${second.id}')`,
    );
    const stored = {
      password_hash: expect.stringMatching(
        /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/,
      ),
    };
    expect(rows).toEqual([stored, stored]);
  });
});

test('over 3,000 common passwords of legal length are refused', () => {
  const common = dictionary['passwords-common'].filter(
    word => word.length >= 8,
  );
  expect(common.length).toBeGreaterThan(3000);
  for (const password of common.slice(0, 3001)) {
    expect(() => requireStrongPassword(password)).toThrow('too common');
  }
});
