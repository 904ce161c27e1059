import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import SqliteFile from 'better-sqlite3';
import { API_HEADER, calls, pages } from '../contract/calls';
import { notices } from '../web/notices';
import {
  expect,
  findInBrowserStorage,
  findInDataDir,
  isTokenStoreEmpty,
  seedDatabase,
  test,
} from './support';
import { startServer } from './support/server';

const PASSWORD = 'a walk by the Bow river';

const welcome = (page: Page) => page.getByLabel('Email', { exact: true });
const notice = (page: Page, name: keyof typeof notices) =>
  page.getByRole('heading', { name: notices[name].title });

async function openAndStoreOffline(page: Page, address = '/') {
  await page.goto(address);
  await expect(welcome(page)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

test('the app fills a phone and is a column on a wide window', async ({
  page,
}) => {
  await page.goto('/');
  await expect(welcome(page)).toBeVisible();
  await expect(page).toHaveTitle('Bariatric Tracker');
  const app = page.locator('#root');
  expect(await app.boundingBox()).toEqual({
    x: 0,
    y: 0,
    width: 390,
    height: 844,
  });
  await page.setViewportSize({ width: 1320, height: 700 });
  expect(await app.boundingBox()).toEqual({
    x: 400,
    y: 0,
    width: 520,
    height: 700,
  });
});

test('a second tab waits, and carries on when the first closes', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expect(welcome(page)).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(notice(second, 'openElsewhere')).toBeVisible();
  await expect(welcome(second)).toBeHidden();
  expect(second.workers()).toEqual([]);

  await page.close();
  await expect(welcome(second)).toBeVisible();
  await expect(notice(second, 'openElsewhere')).toBeHidden();
});

test('a reload is not taken for a second tab', async ({ page }) => {
  await page.addInitScript(() => {
    new MutationObserver(() => {
      if (document.querySelector('.notice')) {
        throw new Error('A notice was shown.');
      }
    }).observe(document, { childList: true, subtree: true });
  });
  await page.goto('/');
  for (let reloads = 0; reloads < 5; reloads += 1) {
    await expect(welcome(page)).toBeVisible();
    await page.reload();
  }
  await expect(welcome(page)).toBeVisible();
});

test('the app opens with the server gone, once it has loaded', async ({
  page,
}) => {
  const ownServer = await startServer();
  await openAndStoreOffline(page, ownServer.url).finally(ownServer.stop);
  // Only the service worker may answer, not the browser's own cache.
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  await page.reload();
  await expect(welcome(page)).toBeVisible();
});

test("the service worker leaves the API and the server's pages alone", async ({
  page,
}) => {
  await openAndStoreOffline(page);
  const called = page.waitForResponse(`**${calls.health.path}`);
  await page.evaluate(path => fetch(path).then(() => {}), calls.health.path);
  expect((await called).fromServiceWorker()).toBe(false);
  expect((await called).headers()).toHaveProperty(API_HEADER);

  for (const path of [calls.health.path, ...Object.values(pages)]) {
    const answer = await page.goto(path);
    expect(answer?.fromServiceWorker(), path).toBe(false);
  }
  for (const path of ['/', '/any/screen']) {
    expect((await page.goto(path))?.fromServiceWorker(), path).toBe(true);
  }
  await expect(welcome(page)).toBeVisible();
});

test('a new version waits, and leaves what was typed', async ({ page }) => {
  await openAndStoreOffline(page);
  await welcome(page).fill('half@typed');
  // A script at another address is an update of the same registration.
  const registration = await page.evaluateHandle(() =>
    navigator.serviceWorker.register('/sw.js?next'),
  );
  await expect
    .poll(() => registration.evaluate(({ waiting }) => waiting?.state))
    .toBe('installed');
  expect(
    await page.evaluate(() => navigator.serviceWorker.controller?.scriptURL),
  ).toMatch(/sw\.js$/);
  await expect(welcome(page)).toHaveValue('half@typed');
});

test('a database can be seeded after the app has run', async ({
  page,
  server,
}) => {
  await openAndStoreOffline(page);
  const prepared = new SqliteFile(':memory:');
  prepared.exec("CREATE TABLE notes AS SELECT 'a seeded note' AS text");
  await seedDatabase(page, server.url, 'seeded', prepared.serialize());
  await page.goto('/');
  await expect(welcome(page)).toBeVisible();
  expect(await findInBrowserStorage(page, 'a seeded note')).toHaveLength(1);
});

test('plain http off localhost says that nothing can be stored', async ({
  page,
  server,
}) => {
  const origin = 'http://tracker.test';
  await page.route(`${origin}/**`, async route => {
    const url = route.request().url().replace(origin, server.url);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await page.goto(origin);
  await expect(notice(page, 'insecureAddress')).toBeVisible();
});

test('a browser that refuses storage is told so', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.getDirectory = () =>
      Promise.reject(new DOMException('Refused', 'SecurityError'));
  });
  await page.goto('/');
  await expect(notice(page, 'storageRefused')).toBeVisible();
});

test('the page runs no inline script', async ({ page, pageErrors }) => {
  await page.goto('/');
  await expect(welcome(page)).toBeVisible();
  await page.evaluate(() => {
    const script = document.createElement('script');
    script.textContent = 'document.title = "ran"';
    document.head.append(script);
  });
  await expect
    .poll(() => pageErrors)
    .toEqual([expect.stringContaining('CSP script-src')]);
  await expect(page).toHaveTitle('Bariatric Tracker');
  pageErrors.length = 0;
});

test('signing in stores no token, email or password in the clear', async ({
  page,
  request,
  server,
}) => {
  const email = `${randomUUID()}@example.org`;
  await expect(
    await request.post(calls.signUp.path, {
      data: { email, password: PASSWORD },
    }),
  ).toBeOK();
  await page.goto('/');
  await welcome(page).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  const answered = page.waitForResponse(`**${calls.signIn.path}`);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  const { token } = await (await answered).json();
  await expect(welcome(page)).toBeHidden();

  expect(await isTokenStoreEmpty(page)).toBe(false);
  for (const secret of [token, email, PASSWORD]) {
    expect(await findInBrowserStorage(page, secret)).toEqual([]);
  }
  expect(await findInDataDir(server.dataDir, email)).not.toEqual([]);
  expect(await findInDataDir(server.dataDir, token)).toEqual([]);
});
