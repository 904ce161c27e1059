import Sqlite from 'better-sqlite3';
import { MINUTE } from '../../server/durations';
import {
  bytesOf,
  describeEngines,
  rowsOf,
  sqliteFileOf,
} from './support/storage';
import { sharedServer } from './support/testServer';

describeEngines('deletion', engine => {
  const server = sharedServer(engine);

  test('leaves no row that names the account', async () => {
    const account = await server.signUp();
    await server.resetToken(account.email);
    expect(await rowsOf(server.storage)).toContain(account.id);
    await server.call('deleteAccount', undefined, account);
    const rows = await rowsOf(server.storage);
    expect(rows).not.toContain(account.id);
    expect(rows).not.toContain(account.email);
  });
});

describe("the bytes in SQLite's files", () => {
  const server = sharedServer('SQLite');
  const isOnDisk = (text: string) => bytesOf(server.storage).includes(text);

  test.each(['call', 'page'])('are gone when the %s answers', async way => {
    const { email, password, id, token } = await server.signUp();
    await server.resetToken(email);
    const [{ password_hash: hash }] = await server.storage.sql(
      `select password_hash from accounts where id = '${id}'`,
    );
    expect([email, id, hash].map(isOnDisk)).toEqual([true, true, true]);

    await (way === 'call'
      ? server.call('deleteAccount', undefined, { token })
      : server.submit('/delete-account', {
          email,
          password,
          confirmation: 'DELETE',
        }));
    expect([email, id, hash].map(isOnDisk)).toEqual([false, false, false]);
  });

  test('held by a reader give 503, and go with the retry', async () => {
    const account = await server.signUp();
    const remove = () => server.outcome('deleteAccount', undefined, account);
    const reader = new Sqlite(sqliteFileOf(server.storage));
    reader.exec('begin; select count(*) from accounts');
    expect(await remove()).toBe('unavailable');
    expect(await remove()).toBe('unavailable');
    reader.close();

    expect(isOnDisk(account.email)).toBe(true);
    expect(await remove()).toBe('ok');
    expect(isOnDisk(account.email)).toBe(false);
  });

  test('that strayed go with one VACUUM within the hour, across a crash', async () => {
    const deleteSomeone = async () =>
      server.call('deleteAccount', undefined, await server.signUp());
    const passMinutes = (minutes: number) =>
      server.storage.sql(
        `update server_state set value = value - ${minutes * MINUTE} where name = 'first_deletion_at'`,
      );
    await deleteSomeone();
    await passMinutes(30);
    // A later deletion must not put the work off.
    await deleteSomeone();
    await server.process().stop('SIGKILL');

    // Without secure_delete, this leaves what a page split can: bytes of no row.
    await server.storage.sql(
      "insert into accounts values ('x', 'stray@example.org', '', '', null)",
    );
    await server.storage.sql("delete from accounts where id = 'x'");
    await server.restart();
    expect(isOnDisk('stray@example.org')).toBe(true);

    await passMinutes(20);
    await server.restart();
    expect(isOnDisk('stray@example.org')).toBe(false);
    expect(await rowsOf(server.storage)).not.toContain('first_deletion_at');
  });
});
