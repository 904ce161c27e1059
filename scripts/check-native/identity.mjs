import { readJson } from './files.mjs';

export const APP_ID = 'org.bariatrictracker.app';
export const URL_SCHEME = 'bariatrictracker';
export const { name: MODULE_NAME, displayName: DISPLAY_NAME } =
  readJson('app.json');
export const { version: VERSION } = readJson('package.json');
