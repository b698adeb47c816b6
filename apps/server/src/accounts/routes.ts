import { setupSchema, signInSchema } from '@shn/protocol';
import type { Context } from '../context/context';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import { redeemSetupCode } from './setup';
import { signIn } from './sign-in';
import { createUser, hasOperator } from './users';

/** Anyone can send these, so they get no room for more than credentials. */
const bodyLimit = 16 * 1024;

export function signInRoutes(app: Api, context: Context): void {
  app.post('/sessions', { bodyLimit, schema: { body: signInSchema } }, ({ body, ip }) =>
    signIn(context, ip, body),
  );

  app.post('/setup', { bodyLimit, schema: { body: setupSchema } }, async ({ body }, reply) => {
    const userId = await redeemSetupCode(context.db, body.code, async () =>
      (await hasOperator(context.db)) ? null : createUser(context, { ...body, isAdmin: true }),
    );
    if (!userId) throw new ApiError('forbidden', 'This setup link is no longer valid');
    return reply.status(201).send({ userId });
  });
}
