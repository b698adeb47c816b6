import { pushPlanSchema, type PushPlan } from '@shn/protocol';
import { updateSession } from '../accounts/sessions';
import type { Caller } from '../context/caller';
import type { Context } from '../context/context';
import { transact } from '../database/transaction';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import { cancelJobs, enqueue } from '../jobs/queue';
import { mayBePublic, privateAddressError } from './addresses';
import type { PushJob } from './send';
import { readPublicKey } from './vapid';

export function pushRoutes(app: Api, context: Context): void {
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
    await updateSession(db, { id: sessionId }, { push_endpoint: plan?.endpoint ?? null });
    await cancelJobs(db, `push:${sessionId}:`, now);
    // Reminders at the same time are a push each.
    for (const [index, at] of (plan?.times ?? []).entries()) {
      const [runAt, payload] = [new Date(at), { sessionId, at } satisfies PushJob];
      const id = `push:${sessionId}:${runAt.getTime()}:${index}`;
      if (runAt > now) await enqueue({ ...context, db }, { kind: 'push', id, runAt, payload });
    }
  });
}
