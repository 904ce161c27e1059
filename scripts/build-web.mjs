import { build } from 'vite';
import { fromRoot } from './lib/paths.mjs';

await build({ configFile: fromRoot('web/vite.config.mts'), logLevel: 'warn' });
