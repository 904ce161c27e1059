import articles from '../src/content/articles.json';
import { button, fill, heading, openTab, start, tap, text } from './steps';
import { expect, test } from './support';

test('every article is reached from its category, and loads nothing', async ({
  page,
  server,
}) => {
  await start(page);
  await openTab(page, 'Resources');
  const requests: string[] = [];
  page.on('request', request => requests.push(request.url()));

  for (const category of new Set(articles.map(each => each.category))) {
    await tap(page, new RegExp(`^${category}`));
    for (const article of articles.filter(each => each.category === category)) {
      await page.getByRole('button', { name: article.title }).click();
      await expect(heading(page, article.title)).toBeVisible();
      await expect(text(page, article.sourceUrls[0])).toBeVisible();
      await expect(text(page, /gives no medical advice/)).toBeVisible();
      await tap(page, 'Back');
    }
    await tap(page, 'Back');
  }
  // Chromium asks for the tab's icon again whenever the address changes.
  expect(requests.filter(url => url !== `${server.url}/icon.svg`)).toEqual([]);
});

test('search finds titles in any category, whatever the case and accents', async ({
  page,
}) => {
  await start(page);
  await openTab(page, 'Resources');
  await fill(page, { 'Search articles': 'GÁSTRIC' });
  await expect(page.getByRole('main').getByRole('button')).toHaveText([
    /^What happens in a gastric bypass\?/,
    /^What is recovery like after a gastric sleeve\?/,
  ]);
  await tap(page, /gastric sleeve/);
  await expect(heading(page, 'Healing')).toBeVisible();
  await tap(page, 'Back');

  await fill(page, { 'Search articles': 'zebra' });
  await expect(text(page, 'No article has that in its title')).toBeVisible();
  await fill(page, { 'Search articles': '' });
  await expect(button(page, /^Preparing/)).toBeVisible();
});

test('the privacy policy can be read before signing in', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'Privacy policy');
  await expect(heading(page, 'Your records')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, 'Sign in')).toBeVisible();
});
