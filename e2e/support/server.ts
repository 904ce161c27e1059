import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const BUILT_SERVER = join(__dirname, '../../dist/server/main.mjs');
const START_TIMEOUT_MS = 30_000;

export interface RunningServer {
  url: string;
  dataDir: string;
  /** All that the server has printed so far. */
  output(): string;
  /** Also removes the data folder, unless the caller gave it. Can be repeated. */
  stop(): Promise<void>;
}

export interface ServerOptions {
  /** The server's settings, over a free port and a new data folder. */
  env?: Record<string, string>;
  /** The script to run, in place of this checkout's build. */
  entry?: string;
}

/** Starts the built server. It needs no test runner. */
export async function startServer({
  env = {},
  entry = BUILT_SERVER,
}: ServerOptions = {}): Promise<RunningServer> {
  const scratch = await mkdtemp(join(tmpdir(), 'bariatric-server-'));
  const dataDir = env.DATA_DIR ?? join(scratch, 'data');
  const child = spawn(process.execPath, [entry], {
    cwd: scratch,
    // Nothing is inherited: a developer's DATABASE_URL must never reach a test.
    env: { PORT: '0', TRUST_PROXY: '127.0.0.1', DATA_DIR: dataDir, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = once(child, 'close');
  let output = '';
  // A script that crashes must not leave its server running.
  const kill = () => child.kill();
  process.once('exit', kill);

  async function stop() {
    process.off('exit', kill);
    kill();
    await closed;
    await rm(scratch, { recursive: true, force: true });
  }

  const timer = setTimeout(() => child.kill('SIGKILL'), START_TIMEOUT_MS);
  const url = await new Promise<string | undefined>(resolve => {
    child.stderr.on('data', text => (output += text));
    child.stdout.on('data', text => {
      output += text;
      const address = output.match(/http:\/\/127\.0\.0\.1:\d+/);
      if (address) {
        resolve(address[0]);
      }
    });
    child.on('close', () => resolve(undefined));
  });
  clearTimeout(timer);
  if (!url) {
    await stop();
    throw new Error(`The server didn't start:\n${output}`);
  }
  return { url, dataDir, output: () => output, stop };
}

let clients = 0;

/** Headers that the server takes for a client it hasn't seen, with own limits. */
export function newClientHeaders(): Record<string, string> {
  clients += 1;
  const octets = [65_536, 256, 1].map(unit => Math.floor(clients / unit) % 256);
  return { 'X-Forwarded-For': `10.${octets.join('.')}` };
}
