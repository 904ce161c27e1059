import { build as buildWithVite } from 'vite';
import { buildServer } from './build-server.mjs';
import { fromRoot } from './lib/paths.mjs';

await Promise.all([
  buildServer(),
  buildWithVite({
    configFile: fromRoot('web/vite.config.mts'),
    // The config imports the contract, which Node can't load by itself.
    configLoader: 'runner',
    logLevel: 'warn',
  }),
]);
