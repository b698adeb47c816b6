import { setupSchema, signInSchema } from '@shn/protocol';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import { revokeSession } from './sessions';
import { signIn } from './sign-in';
import { createUser, hasOperator } from './users';

/** Anyone can send these, so they get no room for more than credentials. */
const bodyLimit = 16 * 1024;

export function signInRoutes(scope: FastifyInstance, context: Context): void {
  const app = scope.withTypeProvider<ZodTypeProvider>();

  app.post('/sessions', { bodyLimit, schema: { body: signInSchema } }, ({ body, ip }) =>
    signIn(context, ip, body),
  );

  app.post('/setup', { bodyLimit, schema: { body: setupSchema } }, async ({ body }, reply) => {
    const userId = await context.setupCode.redeem(body.code, async () =>
      (await hasOperator(context.db)) ? null : createUser(context, { ...body, isAdmin: true }),
    );
    if (!userId) throw new ApiError('forbidden', 'This setup link is no longer valid');
    return reply.status(201).send({ userId });
  });
}

export function signOutRoutes(app: FastifyInstance, context: Context): void {
  app.delete('/sessions/current', async ({ caller }, reply) => {
    await revokeSession(context, caller);
    return reply.status(204).send();
  });
}
