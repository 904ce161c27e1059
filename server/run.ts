import { fileURLToPath } from 'node:url';
import { SECOND } from './durations';
import { startServer } from './server';
import { readSettings } from './settings';

/** A stalled client or mail server must not keep the process alive. */
const STOP_DEADLINE_MS = 8 * SECOND;

function explain(error: NodeJS.ErrnoException & { port?: number }): string {
  return error.code === 'EADDRINUSE'
    ? `Port ${error.port} is already in use. Stop the program that holds it, or set PORT.`
    : error.message || String(error.code);
}

try {
  const server = await startServer(
    readSettings(process.env),
    fileURLToPath(new URL('../web', import.meta.url)),
  );
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    // Under npm, Ctrl-C arrives twice: from the terminal and from npm.
    process.on(signal, () => {
      setTimeout(() => process.exit(1), STOP_DEADLINE_MS).unref();
      stopping ??= server.stop();
    });
  }
  console.log(`Listening at ${server.address}`);
} catch (error) {
  console.error(`The server did not start. ${explain(error as Error)}`);
  process.exit(1);
}
