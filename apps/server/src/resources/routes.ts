import staticFiles from '@fastify/static';
import {
  idParamsSchema,
  parseResourceId,
  uploadQuerySchema,
  uploadStatesQuerySchema,
} from '@shn/protocol';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod, FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { resolve } from 'node:path';
import type { Context } from '../context/context';
import { ApiError, keysChanged } from '../http/api-error';
import { INERT_FILE_HEADERS } from '../http/inert-file';
import { recordUpload } from '../tables/file-grants';
import { readActiveKeyId } from '../tables/users';
import { FileStore, sizeLimitOf, tooLarge } from './file-store';
import { locate } from './locate';
import { withinQuota } from './quota';

export const resourceRoutes: FastifyPluginAsyncZod<Context> = async (app, context) => {
  await app.register(staticFiles, { serve: false, cacheControl: false, contentType: false });
  await app.register(uploadRoute, context);

  const filesOf = ({ caller }: FastifyRequest) => new FileStore(context.filesFolder, caller.userId);
  const params = idParamsSchema;

  app.post('/resources/states', { schema: { body: uploadStatesQuerySchema } }, async (request) => {
    const located = await locate(context, request.caller.userId, request.body.ids);
    return located.map(({ state }) => state);
  });

  app.get('/resources/:id/upload', { schema: { params } }, (request) =>
    filesOf(request).state(request.params.id),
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
    const isPlain = parseResourceId(id).form === 'plain';
    if (isPlain && (await readActiveKeyId(context.db, caller.userId))) throw keysChanged();
    const body = raw.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>;
    const files = new FileStore(context.filesFolder, caller.userId);
    const size = query.size ?? Number(headers['content-length'] ?? sizeLimitOf(id));
    const state = await withinQuota(context, caller.userId, { id, size }, () =>
      // A body that is left half read would block the next request on its connection.
      files.receive(id, query, body).finally(() => raw.resume()),
    );
    // Other devices have the note already, and are waiting for its file.
    if (state.complete) {
      const [{ fileId }, noteIds] = [parseResourceId(id), query.sharedIn?.split(',') ?? []];
      const members = await recordUpload(context.db, caller.userId, fileId, noteIds);
      context.changes.announceChange(new Set([caller.userId, ...members]), caller);
    }
    return state;
  });
  done();
};
