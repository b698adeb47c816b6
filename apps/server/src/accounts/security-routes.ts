import {
  confirmationSchema,
  idParamsSchema,
  passwordChangeSchema,
  totpSetupSchema,
} from '@shn/protocol';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context/context';
import type { Api } from '../http/api';
import { getUser } from '../tables/users';
import { changeAccount } from './change';
import { revokeSession } from './sessions';
import { checkPassword } from './sign-in';
import { summarise } from './summary';
import { enableTotp, offerTotp } from './totp';

/** What users may do to their own accounts. */
export function securityRoutes(app: Api, context: Context): void {
  const userOf = ({ caller }: FastifyRequest) => getUser(context.db, caller.userId);
  const confirm = async (request: FastifyRequest, password: string) =>
    checkPassword(context, request.ip, { email: (await userOf(request)).email, password });

  app.get('/account', async (request) => summarise(context, await userOf(request), request.caller));

  app.put(
    '/account/password',
    { schema: { body: passwordChangeSchema } },
    async (request, reply) => {
      const { id } = await confirm(request, request.body.password);
      await changeAccount(context, id, { password: request.body.newPassword }, request.caller);
      return reply.status(204).send();
    },
  );

  app.delete('/sessions/current', async ({ caller }, reply) => {
    await revokeSession(context, caller);
    return reply.status(204).send();
  });

  app.delete('/sessions/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    await revokeSession(context, { userId: request.caller.userId, sessionId: request.params.id });
    return reply.status(204).send();
  });

  app.post('/account/totp/offer', async (request) => offerTotp((await userOf(request)).email));

  app.put('/account/totp', { schema: { body: totpSetupSchema } }, async (request) => {
    const { id } = await confirm(request, request.body.password);
    return { recoveryCodes: await enableTotp(context, id, request.body) };
  });

  app.post(
    '/account/totp/off',
    { schema: { body: confirmationSchema } },
    async (request, reply) => {
      const { id } = await confirm(request, request.body.password);
      await changeAccount(context, id, { hasTotp: false });
      return reply.status(204).send();
    },
  );
}
