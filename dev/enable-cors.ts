import { fastifyCors } from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

/** Allows requests from the browser preview. A native app needs no CORS, so production has none. */
export function enableCors(server: FastifyInstance): void {
  server.register(fastifyCors, { origin: true, methods: ['GET', 'POST', 'PATCH', 'DELETE'] });
}
