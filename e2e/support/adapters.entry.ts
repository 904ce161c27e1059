// Bundled by adapters.ts, to try the browser's adapters without the screens.
import { databaseFiles } from '../../src/platform/database.web';
import { tokenStore } from '../../src/platform/tokenStore.web';

Object.assign(window, { databaseFiles, tokenStore });
