import compress from '@fastify/compress';
import { batchSchema, deltaQuerySchema, idParamsSchema, itemWriteSchema } from '@shn/protocol';
import { chunkRequestSchema, type ChunkAnswer } from '@shn/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Context } from '../context/context';
import { ApiError } from '../http/api-error';
import { readChunks } from './outlines';
import { readDeltaJson, readItemJson } from './read';
import { writeItems } from './write';

const REFUSALS = {
  'too-large': 'This item is larger than the server accepts',
  forbidden: 'You may not make this change to a note that is someone else’s',
  'invalid-request': 'The content is nested too deeply, or the roster does not fit the item',
  'keys-changed': 'This note has another roster or key; read it again',
  'quota-exceeded': 'The account that owns this has used all of its storage',
};

export const itemRoutes: FastifyPluginAsyncZod<Context> = async (app, context) => {
  // The quickest level already more than halves prose.
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });

  app.get('/items/delta', { schema: { querystring: deltaQuerySchema } }, async (request, reply) => {
    const json = await readDeltaJson(context, request.caller.userId, request.query);
    return reply.type('application/json').send(json);
  });

  app.post('/items/batch', { schema: { body: batchSchema } }, ({ caller, body }) =>
    writeItems(context, caller, body),
  );

  app.get('/items/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    const json = await readItemJson(context.db, request.caller.userId, request.params.id);
    if (!json) throw new ApiError('not-found', 'There is no such item');
    return reply.type('application/json').send(json);
  });

  app.post(
    '/items/:id/chunks',
    { schema: { params: idParamsSchema, body: chunkRequestSchema } },
    async ({ caller, params, body }): Promise<ChunkAnswer> => ({
      chunks: await readChunks(context.db, caller.userId, params.id, body.names),
    }),
  );

  app.put(
    '/items/:id',
    { schema: { params: idParamsSchema, body: itemWriteSchema } },
    async ({ caller, params: { id }, body }, reply) => {
      const [result] = (await writeItems(context, caller, { items: [{ ...body, id }] })).results;
      if (result?.status === 'refused') throw new ApiError(result.reason, REFUSALS[result.reason]);
      if (result?.status === 'stored') return result;
      const json = await readItemJson(context.db, caller.userId, id);
      return reply.status(409).type('application/json').send(json);
    },
  );
};
