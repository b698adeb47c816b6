import { idParamsSchema, idSchema, newUserShareSchema } from '@shn/protocol';
import { LIMITS, lostLinkSchema, newLinkSchema, snapshotWriteSchema } from '@shn/protocol';
import * as z from 'zod';
import type { Context } from '../context/context';
import type { Api } from '../http/api';
import { createLink, putLink, revokeLink } from '../public/links';
import { loadOwnItem } from '../tables/items';
import { listLinks, replaceSnapshot } from '../tables/links';
import { acceptInvitation, declineInvitation } from './invitations';
import { membersOf } from './members';
import { reopenNotes } from './reopen';
import { describeMember, endUserShare, shareWithUser } from './user-shares';

export function shareRoutes(app: Api, context: Context): void {
  const answers = { accept: acceptInvitation, decline: declineInvitation };
  for (const [action, answer] of Object.entries(answers)) {
    const schema = { params: z.object({ id: z.guid() }) };
    app.post(`/invitations/:id/${action}`, { schema }, async ({ caller, params }, reply) => {
      await answer(context, caller, params.id);
      return reply.status(204).send();
    });
  }

  const querystring = z.object({ noteId: idSchema });
  app.get('/shares', { schema: { querystring } }, async ({ caller, query }) => {
    const note = await loadOwnItem(context.db, caller.userId, query.noteId);
    return [
      ...membersOf(note).map((member) => describeMember(note.id, member)),
      ...(await listLinks(context.db, caller.userId, [note.id])),
    ];
  });

  const newShare = z.discriminatedUnion('type', [newUserShareSchema, newLinkSchema]);
  app.post('/shares', { schema: { body: newShare } }, async ({ caller, body }, reply) => {
    const share = await (body.type === 'user'
      ? shareWithUser(context, caller, body)
      : createLink(context, caller, body));
    return reply.status(201).send(share);
  });

  const settled = z.object({ noteIds: z.array(idSchema).min(1).max(LIMITS.batchItems) });
  app.post('/shares/reopen', { schema: { body: settled } }, async ({ caller, body }, reply) => {
    await reopenNotes(context, caller, body.noteIds);
    return reply.status(204).send();
  });

  const lost = { params: z.object({ id: z.guid() }), body: lostLinkSchema };
  app.put('/shares/:id', { schema: lost }, ({ caller, params: { id }, body }) =>
    putLink(context, caller, id, body),
  );

  const params = idParamsSchema;
  // A note's owner chooses its shares' ids, so a member who leaves also names the note.
  const ending = { params, querystring: z.object({ leave: idSchema.optional() }) };
  app.delete(
    '/shares/:id',
    { schema: ending },
    async ({ caller, params: { id }, query }, reply) => {
      if (query.leave || !(await revokeLink(context, caller, id)))
        await endUserShare(context, caller, id, query.leave);
      return reply.status(204).send();
    },
  );

  const schema = { params, body: snapshotWriteSchema };
  app.put('/shares/:id/snapshot', { schema }, async ({ caller, params: { id }, body }, reply) => {
    await replaceSnapshot(context.db, caller.userId, id, body.snapshot);
    return reply.status(204).send();
  });
}
