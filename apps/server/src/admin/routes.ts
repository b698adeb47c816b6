import {
  accountChangeSchema,
  accountCreationSchema,
  dailyJobSchema,
  idParamsSchema,
  idSchema,
} from '@shn/protocol';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { changeAccount } from '../accounts/change';
import { revokeSession } from '../accounts/sessions';
import { listAccounts } from '../accounts/summary';
import { createUser } from '../accounts/users';
import type { Context } from '../context/context';
import { deleteAccount } from '../deletion/delete-account';
import { ApiError } from '../http/api-error';
import { enqueue } from '../jobs/queue';
import { getUser } from '../tables/users';
import { readUpkeep } from '../upkeep/status';
import { dailyJobsOf } from '../upkeep/worker';

/** For operators. Nothing here reads an item or a file. */
export const adminRoutes: FastifyPluginCallbackZod<Context> = (app, context, done) => {
  const params = idParamsSchema;

  app.addHook('onRequest', async ({ caller }) => {
    if (!(await getUser(context.db, caller.userId)).is_admin) {
      throw new ApiError('forbidden', 'Only an operator may do this');
    }
  });

  app.get('/admin/accounts', ({ caller }) => listAccounts(context, caller));

  app.post(
    '/admin/accounts',
    { schema: { body: accountCreationSchema } },
    async ({ body }, reply) => reply.status(201).send({ userId: await createUser(context, body) }),
  );

  app.put(
    '/admin/accounts/:id',
    { schema: { params, body: accountChangeSchema } },
    async (request, reply) => {
      await changeAccount(context, request.params.id, request.body, request.caller);
      return reply.status(204).send();
    },
  );

  app.delete('/admin/accounts/:id', { schema: { params } }, async (request, reply) => {
    await deleteAccount(context, request.params.id);
    return reply.status(204).send();
  });

  app.delete(
    '/admin/accounts/:id/sessions/:sessionId',
    { schema: { params: params.extend({ sessionId: idSchema }) } },
    async ({ params: { id: userId, sessionId } }, reply) => {
      await revokeSession(context, { userId, sessionId });
      return reply.status(204).send();
    },
  );

  app.get('/admin/upkeep', () => readUpkeep(context));

  app.post('/admin/jobs', { schema: { body: dailyJobSchema } }, async ({ body }, reply) => {
    if (!dailyJobsOf(context).includes(body.kind)) {
      throw new ApiError('invalid-request', 'Backups are off, as SHN_BACKUP_KEEP is 0');
    }
    await enqueue(context, body);
    return reply.status(202).send();
  });
  done();
};
