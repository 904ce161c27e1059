import { runBrowserTests } from './lib/browserTests.mjs';

process.exitCode = runBrowserTests(process.argv.slice(2));
