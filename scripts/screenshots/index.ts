import { chromium, type Page } from '@playwright/test';
import { openPhone, TIME_ZONE } from '../../bench/app/phones';
import { choose, openFromMore, openTab, tap } from '../../e2e/steps';
import { launchOptions } from '../../e2e/support/browser';
import { startServer } from '../../e2e/support/server';

/** The README's pictures, of made-up records. Each is reached from the last. */
const pictures: Record<string, (page: Page) => Promise<void>> = {
  home: page => page.emulateMedia({ colorScheme: 'dark' }),
  body: async page => {
    await openTab(page, 'Metrics');
    await choose(page, '90d');
  },
  intake: page => choose(page, 'Intake'),
  guide: page => openTab(page, 'Guide'),
  'home-light': async page => {
    await page.emulateMedia({ colorScheme: 'light' });
    await openTab(page, 'Home');
  },
  resources: page => openTab(page, 'Resources'),
  timers: async page => {
    await openFromMore(page, 'Timers');
    await tap(page, 'Take a bite');
  },
  settings: async page => {
    await tap(page, 'Back');
    await tap(page, 'Settings');
  },
};

const SETTLE_MS = 600;

async function main(): Promise<void> {
  process.env.TZ = TIME_ZONE;
  const server = await startServer();
  const browser = await chromium.launch(launchOptions());
  try {
    const history = { days: 120, guideItems: 7, seed: 1 };
    const { page } = await openPhone(browser, server.url, history);
    await page.context().grantPermissions(['notifications']);
    for (const [name, reach] of Object.entries(pictures)) {
      await reach(page);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `docs/screenshots/${name}.png` });
    }
  } finally {
    await browser.close();
    await server.stop();
  }
}

main();
