import staticFiles from '@fastify/static';
import { idParamsSchema, uploadQuerySchema, uploadStatesQuerySchema } from '@shn/protocol';
import type { FastifyPluginAsyncZod, FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { resolve } from 'node:path';
import type { Context } from '../context/context';
import { ApiError } from '../http/api-error';
import { INERT_FILE_HEADERS } from '../http/inert-file';
import { sizeLimitOf, tooLarge } from './file-store';
import { handOverLentFiles } from './lent-files';
import { locate } from './locate';
import { findDestination, receivePart } from './upload';

export const resourceRoutes: FastifyPluginAsyncZod<Context> = async (app, context) => {
  await handOverLentFiles(context);
  await app.register(staticFiles, { serve: false, cacheControl: false, contentType: false });
  await app.register(uploadRoute, context);

  const params = idParamsSchema;

  app.post('/resources/states', { schema: { body: uploadStatesQuerySchema } }, async (request) => {
    const located = await locate(context, request.caller.userId, request.body.ids);
    return located.map(({ state }) => state);
  });

  const querystring = uploadQuerySchema.pick({ sharedIn: true });
  app.get(
    '/resources/:id/upload',
    { schema: { params, querystring } },
    async ({ caller, params: { id }, query }) => {
      const { files, name } = await findDestination(context, caller.userId, id, query.sharedIn);
      return { ...(await files.state(name)), id };
    },
  );

  app.get('/resources/:id', { schema: { params } }, async (request, reply) => {
    const { id } = request.params;
    const [found] = await locate(context, request.caller.userId, [id]);
    if (!found || (!found.state.complete && found.state.borrowedBytes === undefined)) {
      throw new ApiError('not-found', 'There is no such file');
    }
    return reply.headers(INERT_FILE_HEADERS).sendFile(id, resolve(found.files.folder));
  });
};

const uploadRoute: FastifyPluginCallbackZod<Context> = (app, context, done) => {
  // A body of any type is a file: leave it unread, to be streamed to disk.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, parsed) => parsed(null));

  const schema = { params: idParamsSchema, querystring: uploadQuerySchema };
  app.put('/resources/:id', { schema }, async ({ caller, params: { id }, query, headers, raw }) => {
    if ((query.size ?? Number(headers['content-length'] ?? 0)) > sizeLimitOf(id)) throw tooLarge();
    const body = raw.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>;
    const size = query.size ?? Number(headers['content-length'] ?? sizeLimitOf(id));
    // A body that is left half read would block the next request on its connection.
    return receivePart(context, caller, { id, size, part: query, body }).finally(() =>
      raw.resume(),
    );
  });
  done();
};
