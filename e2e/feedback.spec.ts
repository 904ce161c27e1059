import type { Page } from '@playwright/test';
import {
  answer,
  field,
  fill,
  heading,
  openFromMore,
  start,
  tap,
  text,
} from './steps';
import { expect, test } from './support';

const IDEA = 'Soup & purée presets';

/** Catches what the page hands to other apps. Its share sheet is dismissed. */
async function watchOtherApps(page: Page, { canShare }: { canShare: boolean }) {
  const handedOver: unknown[] = [];
  await page.exposeFunction('handOver', (what: unknown) => {
    handedOver.push(what);
  });
  await page.addInitScript(hasSheet => {
    const { handOver } = window as any;
    const share = async (data: ShareData) => {
      await handOver(data);
      throw new DOMException('Share canceled', 'AbortError');
    };
    Object.assign(navigator, { share: hasSheet ? share : undefined });
    window.open = url => handOver(url);
  }, canShare);
  return handedOver;
}

async function offerIdea(page: Page) {
  await start(page);
  await openFromMore(page, 'Settings');
  await tap(page, 'Send feedback');
  await fill(page, { 'Your idea': IDEA });
  await tap(page, 'Continue');
  await expect(text(page, /^Finish in your mail or sharing app/)).toBeVisible();
}

test('feedback goes to the share sheet, and is not dropped without a question', async ({
  page,
}) => {
  const handedOver = await watchOtherApps(page, { canShare: true });
  await offerIdea(page);
  expect(handedOver).toEqual([{ text: IDEA }]);
  await expect(page.getByRole('alert')).toHaveCount(0);

  await tap(page, 'Back');
  await answer(page, 'Keep editing');
  await expect(field(page, 'Your idea')).toHaveValue(IDEA);
  await tap(page, 'Back');
  await answer(page, 'Discard');
  await expect(heading(page, 'Settings')).toBeVisible();
});

test('a browser with no share sheet opens a mail draft', async ({ page }) => {
  const handedOver = await watchOtherApps(page, { canShare: false });
  await offerIdea(page);
  await expect
    .poll(() => handedOver)
    .toEqual(['mailto:?body=Soup%20%26%20pur%C3%A9e%20presets']);
});
