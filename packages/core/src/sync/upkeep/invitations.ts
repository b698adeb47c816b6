import { nullIf } from '../../model';
import type { Http } from '../server/http';
import { listInvitations } from '../state/invitations';
import type { SyncRun } from '../state/sync-run';

/** Resolves to false if the invitation has been answered already, or taken back. */
export async function answerInvitation(
  server: Http,
  id: string,
  answer: 'accept' | 'decline',
): Promise<boolean> {
  const path = `/invitations/${encodeURIComponent(id)}/${answer}`;
  return (await server.send(path, { method: 'POST' }).catch(nullIf('not-found'))) !== null;
}

/** Accepts again what a restore has turned back into an invitation. Says whether there was any. */
export async function acceptAgain({ store, server }: SyncRun): Promise<boolean> {
  let hasAccepted = false;
  for (const { id, wasAccepted } of await store.read(listInvitations))
    if (wasAccepted && (await answerInvitation(server, id, 'accept'))) hasAccepted = true;
  return hasAccepted;
}
