import { chromium } from '@playwright/test';
import {
  button,
  field,
  fill,
  heading,
  resume,
  save,
  start,
  tap,
  text,
} from './steps';
import { expect, launchOptions, test } from './support';
import { writeBarcodeVideo } from './support/barcodeVideo';

const PRODUCTS = [
  { format: 'ean13', printed: '4006381333931', stored: '4006381333931' },
  { format: 'ean8', printed: '96385074', stored: '96385074' },
  { format: 'upca', printed: '012345678905', stored: '0012345678905' },
  { format: 'upce', printed: '04252614', stored: '0042100005264' },
];

/** A test with its own Chromium, whose camera plays the file at `footage`. */
const testWithCamera = test.extend<{ footage: string }>({
  footage: ({}, provide, info) => provide(info.outputPath('camera.y4m')),
  context: async ({ footage, pageErrors }, provide) => {
    writeBarcodeVideo(footage, PRODUCTS[0].format, PRODUCTS[0].printed);
    const browser = await chromium.launch(
      launchOptions([
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${footage}`,
      ]),
    );
    const context = await browser.newContext({ permissions: ['camera'] });
    context.on('weberror', error => pageErrors.push(error.error().message));
    await provide(context);
    await browser.close();
  },
});

testWithCamera(
  'acceptance 5: an unknown barcode is saved, and scanning it again fills in the form',
  async ({ page, footage }) => {
    await start(page);
    for (const [index, { format, printed, stored }] of PRODUCTS.entries()) {
      // The file is read afresh each time the camera starts.
      writeBarcodeVideo(footage, format, printed);
      await tap(page, 'Log food');
      await tap(page, 'Scan');
      await expect(heading(page, 'New saved food')).toBeVisible();
      await expect(field(page, 'Barcode')).toHaveValue(stored);
      await save(page, { Name: format, Calories: '100' });
      await expect(field(page, 'Name')).toHaveValue(format);

      await fill(page, { Name: '', Calories: '' });
      await tap(page, 'Scan');
      await expect(field(page, 'Name')).toHaveValue(format);
      await expect(field(page, 'Calories')).toHaveValue('100');
      await save(page);
      await expect(text(page, `${(index + 1) * 100} kcal`)).toBeVisible();
    }
  },
);

testWithCamera(
  'acceptance 6: a denied camera gives an explanation, a Settings link and manual entry',
  async ({ page, context }) => {
    await context.clearPermissions();
    await context.grantPermissions([]);
    await start(page);
    await tap(page, 'Log food');
    await tap(page, 'Scan');
    await expect(
      text(page, /needs a camera and your permission/),
    ).toBeVisible();
    await tap(page, 'Open Settings');
    await expect(text(page, /give the permission there/)).toBeVisible();

    await fill(page, { Barcode: '0 12345 67890 6' });
    await tap(page, 'Look up');
    await expect(text(page, /^The last digit doesn't match/)).toBeVisible();
    await fill(page, { Barcode: '0 12345 67890 5' });
    await tap(page, 'Look up');
    await expect(heading(page, 'New saved food')).toBeVisible();
    await save(page, { Name: 'Shake' });
    await expect(field(page, 'Name')).toHaveValue('Shake');

    await tap(page, 'Scan');
    await expect(button(page, 'Open Settings')).toBeVisible();
    await context.grantPermissions(['camera']);
    await resume(page);
    await expect(field(page, 'Barcode')).toHaveValue(PRODUCTS[0].stored);
  },
);
