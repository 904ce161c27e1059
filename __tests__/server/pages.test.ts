import { NEW_PASSWORD, PASSWORD } from './support/apiClient';
import { send } from './support/http';
import { describeEngines } from './support/storage';
import { sharedServer } from './support/testServer';

describeEngines("the server's pages", engine => {
  const server = sharedServer(engine);
  const open = (path: string) => send(server.address(), path);
  const words = (markup: string) => markup.replace(/\s+/g, ' ');

  test('/privacy shows the policy', async () => {
    const { status, text } = await open('/privacy');
    expect(status).toBe(200);
    expect(text).toContain('<h2>Deleting your account</h2>');
  });

  test('both forms mask the password, invite password managers and need no script', async () => {
    const token = await server.resetToken((await server.signUp()).email);
    for (const path of ['/delete-account', `/reset-password?token=${token}`]) {
      const { text, headers } = await open(path);
      expect(words(text)).toMatch(
        /type="password" autocomplete="(new|current)-password"/,
      );
      expect(text).not.toMatch(/<script|onpaste/);
      expect(headers).toMatchObject({
        'cache-control': 'no-store',
        'referrer-policy': 'no-referrer',
      });
    }
  });

  test('/reset-password asks again after a weak password, then works once', async () => {
    const { email } = await server.signUp();
    const token = await server.resetToken(email);
    const submit = (password: string) =>
      server.submit('/reset-password', { token, password });

    const weak = await submit('short');
    expect(weak.status).toBe(400);
    expect(weak.text).toContain('Use at least 8 characters.');
    expect(weak.text).toContain(`value="${token}"`);

    const password = `${NEW_PASSWORD} + ä & 100%`;
    expect((await submit(password)).text).toContain('Password changed');
    await server.signIn({ email, password });

    for (const used of [
      await submit(password),
      await open(`/reset-password?token=${token}`),
    ]) {
      expect(used.status).toBe(400);
      expect(used.text).toContain('expired or was already used');
      expect(used.text).not.toContain('<form');
    }
  });

  test('/delete-account needs the password and the word', async () => {
    const { email, token } = await server.signUp();
    const submit = (password: string, confirmation: string) =>
      server.submit('/delete-account', { email, password, confirmation });

    expect((await submit(PASSWORD, 'delete')).status).toBe(400);
    const wrong = await submit('not it', 'DELETE');
    expect(wrong.status).toBe(401);
    expect(wrong.text).toContain(`value="${email}"`);
    expect(wrong.text).not.toContain('not it');
    expect(await server.session(token)).toBe('ok');

    expect((await submit(PASSWORD, ' DELETE ')).text).toContain(
      'Account deleted',
    );
    expect(await server.session(token)).toBe('account_gone');
  });

  test('/delete-account says how records on a phone are erased', async () => {
    expect(words((await open('/delete-account')).text)).toContain(
      'Erase them from the app, or by uninstalling it.',
    );
  });

  test('typed text stays text', async () => {
    const { text } = await server.submit('/delete-account', {
      email: '"><script>',
      password: '',
      confirmation: '',
    });
    expect(text).toContain('value="&quot;&gt;&lt;script&gt;"');
  });
});
