import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { hashToken } from '../accounts/tokens';
import type { Context } from '../context/context';
import { ApiError } from '../http/api-error';
import { countFailingJobs } from '../jobs/queue';
import { UNLOGGED } from './log-requests';

/** Prometheus metrics for whoever holds `token`. No label names a user or an item. */
export function metricsRoutes(app: FastifyInstance, { bus, db }: Context, token: string): void {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  const gauge = (name: string, help: string, read: () => number | Promise<number>) =>
    new Gauge({
      name,
      help,
      registers,
      async collect() {
        this.set(await read());
      },
    });
  gauge('shn_sockets', 'Open WebSockets', () => app.websocketServer.clients.size);
  gauge('shn_bus_connected', '0 while Redis cannot be reached', () => Number(bus.isConnected()));
  gauge('shn_jobs_failing', 'Jobs of the last two weeks whose last attempt failed', () =>
    countFailingJobs(db),
  );

  const durations = new Histogram({
    name: 'shn_request_duration_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    const route = routeOptions.url ?? 'unknown';
    durations.observe({ method, route, status: statusCode }, elapsedTime / 1000);
  });

  app.get('/metrics', UNLOGGED, async ({ headers }, reply) => {
    if (hashToken(headers.authorization ?? '') !== hashToken(`Bearer ${token}`)) {
      throw new ApiError('unauthorized', 'Send the metrics token as a bearer token');
    }
    return reply.type(register.contentType).send(await register.metrics());
  });
}
