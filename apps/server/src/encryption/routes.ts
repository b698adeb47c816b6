import { deltaQuerySchema, keyringWriteSchema, type KeyringAnswer } from '@shn/protocol';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { checkCursor } from '../items/feed';
import { pruneRenditions } from '../public/renditions';
import { readKeyring, writeKeyring } from './keyring';
import { sweep } from './sweep';

export function encryptionRoutes(scope: FastifyInstance, context: Context): void {
  const app = scope.withTypeProvider<ZodTypeProvider>();

  app.get(
    '/keyring',
    { schema: { querystring: deltaQuerySchema } },
    async ({ caller, query }): Promise<KeyringAnswer> => {
      await checkCursor(context.db, caller.userId, query.cursor);
      return { keyring: await readKeyring(context.db, caller.userId) };
    },
  );

  app.put('/keyring', { schema: { body: keyringWriteSchema } }, async ({ caller, body }) => {
    const result = await writeKeyring(context, caller, body);
    await pruneRenditions(context);
    return result;
  });

  app.post('/keyring/sweep', async ({ caller }, reply) => {
    await context.sweeping.runExclusive(() => sweep(context, caller.userId));
    return reply.status(204).send();
  });
}
