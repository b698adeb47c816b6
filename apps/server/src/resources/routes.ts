import staticFiles from '@fastify/static';
import { idParamsSchema, LIMITS, uploadQuerySchema } from '@shn/protocol';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { resolve } from 'node:path';
import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import { FileStore, tooLarge } from './file-store';

/** Whatever a file holds, a browser that is sent to it must not run it. */
const INERT_FILE_HEADERS = {
  'content-type': 'application/octet-stream',
  'content-disposition': 'attachment',
  'content-security-policy': "sandbox; default-src 'none'",
};

export const resourceRoutes: FastifyPluginAsyncZod<Context> = async (app, context) => {
  await app.register(staticFiles, { serve: false, cacheControl: false, contentType: false });
  // A body of any type is a file: leave it unread, to be streamed to disk.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  const filesOf = ({ caller }: FastifyRequest) => new FileStore(context.filesFolder, caller.userId);
  const params = idParamsSchema;

  app.put('/resources/:id', { schema: { params, querystring: uploadQuerySchema } }, (request) => {
    const size = request.query.size ?? Number(request.headers['content-length'] ?? 0);
    if (size > LIMITS.attachmentBytes) throw tooLarge();
    const body = request.raw.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>;
    return filesOf(request).receive(request.params.id, request.query, body);
  });

  app.get('/resources/:id/upload', { schema: { params } }, (request) =>
    filesOf(request).state(request.params.id),
  );

  app.get('/resources/:id', { schema: { params } }, async (request, reply) => {
    const files = filesOf(request);
    const { id, complete } = await files.state(request.params.id);
    if (!complete) throw new ApiError('not-found', 'There is no such file');
    return reply.headers(INERT_FILE_HEADERS).sendFile(id, resolve(files.folder));
  });
};
