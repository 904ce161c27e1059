// Renders assets/icon.svg to every size and form that the platforms ask for.
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from './lib/findChromium.mjs';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/BariatricTracker/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const MARK_ONLY = '#ground { display: none }';
const SILHOUETTE = `${MARK_ONLY} #track { display: none }
  svg { filter: brightness(0) invert(1) }`;
// A launcher shows only the middle 72 of an adaptive layer's 108 dp.
const ADAPTIVE = 'svg { scale: calc(72 / 108) }';

/** Each form is a style sheet over the one drawing. */
const forms = {
  square: '',
  rounded: 'svg { border-radius: 22% }',
  round: 'svg { border-radius: 50% }',
  foreground: `${MARK_ONLY} ${ADAPTIVE}`,
  monochrome: `${SILHOUETTE} ${ADAPTIVE}`,
  notification: `${SILHOUETTE} svg { scale: 1.3 }`,
};

const pictures = [
  ['assets/icon-192.png', 192, 'square'],
  ['assets/icon-512.png', 512, 'square'],
  [`${IOS}/AppIcon.appiconset/icon.png`, 1024, 'square'],
  [`${IOS}/LaunchIcon.imageset/icon@2x.png`, 192, 'rounded'],
  [`${IOS}/LaunchIcon.imageset/icon@3x.png`, 288, 'rounded'],
  ...Object.entries(DENSITIES).flatMap(([density, scale]) =>
    [
      ['mipmap', 'ic_launcher', 48, 'rounded'],
      ['mipmap', 'ic_launcher_round', 48, 'round'],
      ['mipmap', 'ic_launcher_foreground', 108, 'foreground'],
      ['mipmap', 'ic_launcher_monochrome', 108, 'monochrome'],
      ['drawable', 'ic_notification', 24, 'notification'],
      ['drawable', 'launch_icon', 96, 'round'],
    ].map(([kind, name, dp, form]) => [
      `${ANDROID}/${kind}-${density}/${name}.png`,
      dp * scale,
      form,
    ]),
  ),
];

const drawing = readFileSync('assets/icon.svg', 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const [path, size, form] of pictures) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<style>
      body { margin: 0; overflow: hidden } svg { display: block } ${forms[form]}
    </style>${drawing}`,
  );
  mkdirSync(dirname(path), { recursive: true });
  // The App Store refuses an icon that has an alpha channel.
  await page.screenshot({ path, omitBackground: form !== 'square' });
}
await browser.close();
console.log(`Drew ${pictures.length} pictures`);
