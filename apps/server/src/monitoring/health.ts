import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../context/context';
import { UNLOGGED } from './log-requests';

export function healthRoutes(app: FastifyInstance, { db, bus, log }: Context): void {
  app.get('/healthz', UNLOGGED, () => ({ status: 'ok' }));

  // Sync works without Redis, so its loss is reported but takes no replica out of service.
  app.get('/readyz', UNLOGGED, async (_request, reply) => {
    try {
      await sql`SELECT 1`.execute(db);
      return { status: bus.isConnected() ? 'ok' : 'degraded' };
    } catch (err) {
      log.warn({ err }, 'The database cannot be reached');
      return reply.status(503).send({ status: 'unavailable' });
    }
  });
}
