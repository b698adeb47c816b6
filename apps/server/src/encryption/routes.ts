import { deltaQuerySchema, keyringWriteSchema, type KeyringAnswer } from '@shn/protocol';
import type { Context } from '../context/context';
import type { Api } from '../http/api';
import { pruneRenditions } from '../public/renditions';
import { checkCursor } from '../tables/feed-marks';
import { keyringOf, readUser } from '../tables/users';
import { writeKeyring } from './keyring';
import { sweep } from './sweep';

export function encryptionRoutes(app: Api, context: Context): void {
  app.get(
    '/keyring',
    { schema: { querystring: deltaQuerySchema } },
    async ({ caller, query }): Promise<KeyringAnswer> => {
      await checkCursor(context.db, caller.userId, query.cursor);
      return { keyring: keyringOf(await readUser(context.db, caller.userId)) };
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
