import { idParamsSchema, idSchema, newUserShareSchema, personQuerySchema } from '@shn/protocol';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Context } from '../context';
import { membersOf } from './members';
import { describeMember, endUserShare, findPerson } from './user-shares';
import { loadOwnNote, shareWithUser } from './user-shares';

export function shareRoutes(scope: FastifyInstance, context: Context): void {
  const app = scope.withTypeProvider<ZodTypeProvider>();

  // Addresses stay out of URLs, and so out of logs.
  app.post('/people/find', { schema: { body: personQuerySchema } }, ({ body }) =>
    findPerson(context.db, 'email', body.email),
  );

  const querystring = z.object({ noteId: idSchema });
  app.get('/shares', { schema: { querystring } }, async ({ caller, query }) => {
    const note = await loadOwnNote(context.db, caller.userId, query.noteId);
    return membersOf(note).map((member) => describeMember(note.id, member));
  });

  app.post('/shares', { schema: { body: newUserShareSchema } }, async ({ caller, body }, reply) =>
    reply.status(201).send(await shareWithUser(context, caller, body)),
  );

  app.delete('/shares/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    await endUserShare(context, request.caller, request.params.id);
    return reply.status(204).send();
  });
}
