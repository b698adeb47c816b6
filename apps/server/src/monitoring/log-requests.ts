import type { FastifyInstance } from 'fastify';

/** Probes come every few seconds, and would drown the log. */
export const UNLOGGED = { logLevel: 'warn' } as const;

/** Names the route's pattern and never the address, in which a public link has its secret. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', async ({ log, method, routeOptions, ip }, reply) => {
    if (routeOptions.logLevel) return;
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms, ip }, 'Request');
  });
}
