import { conversionSchema, historyQuerySchema } from '@shn/protocol';
import { unconvertedQuerySchema, versionBatchSchema } from '@shn/protocol';
import type { Context } from '../context/context';
import type { Api } from '../http/api';
import { readHistory, readUnconverted } from './read';
import { convertVersions, writeVersions } from './write';

export function historyRoutes(app: Api, context: Context): void {
  app.post('/history', { schema: { body: versionBatchSchema } }, ({ caller, body }) =>
    writeVersions(context, caller.userId, body),
  );

  app.post('/history/read', { schema: { body: historyQuerySchema } }, ({ caller, body }) =>
    readHistory(context, caller.userId, body),
  );

  const unconverted = { schema: { querystring: unconvertedQuerySchema } };
  app.get('/history/unconverted', unconverted, ({ caller, query }) =>
    readUnconverted(context, caller.userId, query),
  );

  const conversion = { schema: { body: conversionSchema } };
  app.post('/history/convert', conversion, async ({ caller, body }, reply) => {
    await convertVersions(context, caller.userId, body);
    return reply.status(204).send();
  });
}
