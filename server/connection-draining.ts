import type { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';

/**
 * Makes close() resolve as soon as the requests in progress have finished. By default it also waits
 * for their keep-alive timeout, and for connections that a proxy opened in advance and never used.
 */
export function enableConnectionDraining(server: FastifyInstance): void {
  const sockets = new Set<Socket>();
  let isClosing = false;

  server.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  server.addHook('preClose', async () => {
    isClosing = true;
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}
