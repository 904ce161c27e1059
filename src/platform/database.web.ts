import { wrap, type Remote } from 'comlink';
import type { DatabaseWorker } from './browser/database.worker';
import type { DatabaseFiles, SqlConnection } from './ports';

// Only a worker may use the synchronous file handles that SQLite needs.
const thread = new Worker(
  new URL('./browser/database.worker.ts', import.meta.url),
  { type: 'module' },
);
const worker: Remote<DatabaseWorker> = wrap(thread);

// A worker whose script didn't load answers nothing, so calls would hang.
const threadFailure = new Promise<Error>(resolve => {
  thread.addEventListener('error', () =>
    resolve(new Error('The database could not be started.')),
  );
});

async function unlessThreadFails(call: Promise<void>): Promise<void> {
  const failure = await Promise.race([call, threadFailure]);
  if (failure) {
    throw failure;
  }
}

async function open(name: string): Promise<SqlConnection> {
  await unlessThreadFails(worker.open(name));

  // The name may be opened again later, but never through this connection.
  let closed = false;
  const whileOpen = <Result>(call: () => Promise<Result>): Promise<Result> =>
    closed ? Promise.reject(new Error('The database is closed.')) : call();

  return {
    select: <Row>(sql: string, params?: readonly (string | number)[]) =>
      whileOpen(() => worker.select(name, { sql, params }) as Promise<Row[]>),
    write: statements => whileOpen(() => worker.write(name, statements)),
    close: () =>
      whileOpen(() => {
        closed = true;
        return worker.close(name);
      }),
  };
}

export const databaseFiles: DatabaseFiles = {
  open,
  remove: name => unlessThreadFails(worker.remove(name)),
};
