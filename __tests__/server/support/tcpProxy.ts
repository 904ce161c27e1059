import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Stands between the server and its database or mail server, to cut the line. */
export async function startTcpProxy(port: number, host = '127.0.0.1') {
  let state: 'open' | 'cut' | 'silent' = 'open';
  const sockets = new Set<Socket>();

  function relay(from: Socket, to: Socket) {
    sockets.add(from);
    from.on('data', bytes => state === 'open' && to.write(bytes));
    from.on('error', () => to.destroy());
    from.on('close', () => to.destroy());
  }

  const proxy = createServer({ noDelay: true }, near => {
    if (state === 'cut') {
      near.destroy();
      return;
    }
    const far = connect({ port, host, noDelay: true });
    relay(near, far);
    relay(far, near);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    state = 'cut';
    sockets.forEach(socket => socket.destroy());
  }

  return {
    port: (proxy.address() as AddressInfo).port,
    cut,
    /** Swallows every byte and closes nothing, as a dead network does. */
    silence: () => (state = 'silent'),
    restore: () => (state = 'open'),
    close() {
      cut();
      proxy.close();
    },
  };
}
