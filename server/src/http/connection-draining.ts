import type { FastifyInstance } from 'fastify';

/**
 * `server.close()` closes only the connections that are idle at that moment. Without this header, one
 * with a request in flight would delay shutdown until its keep-alive timeout.
 */
export function registerConnectionDraining(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}
