import { nameChangeSchema, personQuerySchema, type FoundPerson } from '@shn/protocol';
import type { Context } from '../context/context';
import type { Api } from '../http/api';
import { block, unblock } from '../shares/blocking';
import { findPerson } from '../shares/user-shares';
import { listContacts } from '../tables/contacts';
import { readUser } from '../tables/users';
import { rename } from './names';

export function peopleRoutes(app: Api, context: Context): void {
  // Addresses stay out of URLs, and so out of logs.
  const query = { schema: { body: personQuerySchema } };
  app.post('/people/find', query, async ({ body }): Promise<FoundPerson> => {
    const person = await findPerson(context.db, 'email', body.email);
    const { display_name } = await readUser(context.db, person.userId);
    return { ...person, name: display_name ?? undefined };
  });

  app.get('/people', ({ caller }) => listContacts(context.db, caller.userId));

  for (const [action, decide] of Object.entries({ block, unblock })) {
    app.post(`/people/${action}`, query, async ({ caller, body }, reply) => {
      await decide(context, caller, body.email);
      return reply.status(204).send();
    });
  }

  const change = { schema: { body: nameChangeSchema } };
  app.put('/account/name', change, async ({ caller, body }, reply) => {
    await rename(context, caller, body.name);
    return reply.status(204).send();
  });
}
