import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { API_HEADER } from '../../contract/calls';
import { send } from './support/http';
import { sharedServer } from './support/testServer';

const server = sharedServer();
const navigate = (path: string, method = 'GET') =>
  send(server.address(), path, {
    method,
    headers: { accept: 'text/html,*/*' },
  });

test('without a built browser app, its addresses are not found', async () => {
  const { status, text } = await navigate('/');
  expect([status, JSON.parse(text).code]).toEqual([404, 'not_found']);
});

describe('with a built browser app', () => {
  beforeAll(async () => {
    mkdirSync(join(server.folder, 'web/assets'), { recursive: true });
    for (const name of [
      'index.html',
      'sw.js',
      '.hidden',
      'assets/a-1b2c.wasm',
    ]) {
      writeFileSync(join(server.folder, 'web', name), `the file ${name}`);
    }
    await server.restart();
  });

  test.each(['/', '/settings', '/metrics/body?range=7d'])(
    '%s opens the app',
    async path => {
      const { status, text, headers } = await navigate(path);
      expect([status, text]).toEqual([200, 'the file index.html']);
      expect(headers['cache-control']).toBe('no-cache');
      expect(headers['content-security-policy']).toContain(
        "default-src 'self'",
      );
    },
  );

  test('hashed files are kept for a year, and the service worker not at all', async () => {
    expect((await navigate('/assets/a-1b2c.wasm')).headers).toMatchObject({
      'cache-control': 'public, max-age=31536000, immutable',
      'content-type': 'application/wasm',
    });
    expect((await navigate('/sw.js')).headers['cache-control']).toBe(
      'no-cache',
    );
  });

  test.each([
    ['GET', '/auth/login'],
    ['GET', '/me/other'],
    ['GET', '/assets/old-0000.js'],
    ['POST', '/settings'],
  ])('%s %s is not the app', async (method, path) => {
    const { status, text, headers } = await navigate(path, method);
    expect([status, JSON.parse(text).code]).toEqual([404, 'not_found']);
    expect(headers[API_HEADER]).toBeDefined();
  });

  test.each([
    '/../server/main.mjs',
    '/%2e%2e/server/main.mjs',
    '/..%2fserver/main.mjs',
    '/.hidden',
    '/%00',
    '/assets/',
    `/${'a'.repeat(5000)}`,
  ])('odd path %# gives a refusal and no file', async path => {
    const { status, text } = await send(server.address(), path);
    expect([400, 404]).toContain(status);
    expect(JSON.parse(text)).toHaveProperty('code');
  });

  test('an impossible range is refused', async () => {
    const headers = { range: 'bytes=900-' };
    expect((await send(server.address(), '/sw.js', { headers })).status).toBe(
      400,
    );
  });

  test('https is demanded only when PUBLIC_URL is https', async () => {
    const { headers } = await navigate('/');
    expect(headers['strict-transport-security']).toBeUndefined();
    expect(headers['content-security-policy']).not.toMatch(
      /upgrade|https?:|\*/,
    );

    await server.restart({ PUBLIC_URL: 'https://accounts.example.org' });
    expect((await navigate('/')).headers['strict-transport-security']).toBe(
      'max-age=31536000',
    );
  });
});
