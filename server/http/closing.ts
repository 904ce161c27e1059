import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const REAP_EVERY_MS = 50;

/**
 * Lets closing wait for requests alone. Node would also wait for a connection
 * that falls idle later, and for one that a browser opened and never used.
 */
export function closeUnusedConnections(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  app.server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });

  function reap(): void {
    app.server.closeIdleConnections();
    for (const socket of sockets) {
      if (socket.bytesRead === 0) {
        socket.destroy();
      }
    }
  }

  app.addHook('preClose', async () => {
    const reaper = setInterval(reap, REAP_EVERY_MS);
    app.server.on('close', () => clearInterval(reaper));
  });
}
