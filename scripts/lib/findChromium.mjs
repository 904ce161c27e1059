import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
];

/** The macOS and Windows installers don't put the browser on PATH. */
function installedApps() {
  const { PROGRAMFILES, LOCALAPPDATA } = process.env;
  return [
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    ...[PROGRAMFILES, LOCALAPPDATA]
      .filter(Boolean)
      .map(folder => join(folder, 'Google/Chrome/Application/chrome.exe')),
  ];
}

/** The path of a Chromium or Chrome, or undefined. CHROMIUM_PATH overrides. */
export function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter).filter(Boolean);
  const onPath = COMMANDS.flatMap(command =>
    folders.map(folder => join(folder, command)),
  );
  return (
    process.env.CHROMIUM_PATH ||
    [...onPath, ...installedApps(), chromium.executablePath()].find(existsSync)
  );
}
