import { pushPlanSchema, type PushPlan } from '@shn/protocol';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';
import { transact } from '../database/transaction';
import { ApiError } from '../http/api-error';
import { enqueue } from '../jobs/queue';
import { mayBePublic, privateAddressError } from './addresses';
import type { PushJob } from './send';
import { readPublicKey } from './vapid';

export function pushRoutes(scope: FastifyInstance, context: Context): void {
  const app = scope.withTypeProvider<ZodTypeProvider>();

  app.get('/push/key', async () => ({ publicKey: await readPublicKey(context.db) }));

  app.put('/push', { schema: { body: pushPlanSchema } }, async ({ caller, body }, reply) => {
    if (!context.config.SHN_PUSH_ALLOW_PRIVATE && !mayBePublic(new URL(body.endpoint))) {
      throw new ApiError('invalid-request', privateAddressError().message);
    }
    await replacePlan(context, caller, body);
    return reply.status(204).send();
  });

  app.delete('/push', async ({ caller }, reply) => {
    await replacePlan(context, caller, null);
    return reply.status(204).send();
  });
}

function replacePlan(context: Context, { sessionId }: Caller, plan: PushPlan | null) {
  const now = context.now();
  return transact(context.db, async (db) => {
    await db
      .updateTable('sessions')
      .set({ push_endpoint: plan?.endpoint ?? null })
      .where('id', '=', sessionId)
      .execute();
    await db
      .deleteFrom('jobs')
      .where('id', 'like', `push:${sessionId}:%`)
      .where('attempts', '=', 0)
      .where('run_at', '>', now.toISOString())
      .execute();
    // Reminders at the same time are a push each.
    for (const [index, at] of (plan?.times ?? []).entries()) {
      const [runAt, payload] = [new Date(at), { sessionId, at } satisfies PushJob];
      const id = `push:${sessionId}:${runAt.getTime()}:${index}`;
      if (runAt > now) await enqueue({ ...context, db }, { kind: 'push', id, runAt, payload });
    }
  });
}
