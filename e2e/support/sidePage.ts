import { basename, join } from 'node:path';
import type { Page } from '@playwright/test';
import { calls } from '../../contract/calls';

/**
 * Goes to an empty page on the app's origin, with a folder's files beside it.
 * Scripts there share the app's storage, so the app needs no hooks for tests.
 */
export async function openSidePage(
  page: Page,
  origin: string,
  folder: string,
): Promise<void> {
  // Under an API path, or the service worker would answer with the app.
  const address = `${origin}${calls.health.path}/side-page/`;
  await page.context().route(`${address}**`, route => {
    const url = route.request().url();
    return url === address
      ? route.fulfill({ contentType: 'text/html', body: '<!doctype html>' })
      : route.fulfill({ path: join(folder, basename(url)) });
  });
  await page.goto(address);
}
