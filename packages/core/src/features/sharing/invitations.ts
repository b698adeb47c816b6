import { contactSchema } from '@shn/protocol';
import { CoreError, hasCode } from '../../model';
import { editFilings, type Store } from '../../store';
import { pull } from '../../sync/pull/pull';
import { listInvitations, type Invitation } from '../../sync/state/invitations';
import { recordLeft } from '../../sync/state/lost-access';
import type { Sync } from '../../sync/sync';
import { answerInvitation } from '../../sync/upkeep/invitations';
import { requireConnection, spacesLentBy } from '../../trust';
import { parseEmail } from './address';

/** What this account takes from other people. Each change needs the server. */
export class Invitations {
  constructor(
    private readonly store: Store,
    private readonly sync: Sync,
  ) {}

  /** As of the last sync. Changes with the topic `sync`. */
  async list(): Promise<Invitation[]> {
    const invitations = await this.store.read(listInvitations);
    return invitations.flatMap(({ wasAccepted, notebookId, ...invitation }) =>
      wasAccepted ? [] : invitation,
    );
  }

  /** Resolves once the notes are here. Their files follow. */
  accept(id: string): Promise<void> {
    return this.answer(id, 'accept');
  }

  decline(id: string): Promise<void> {
    return this.answer(id, 'decline');
  }

  /** Ends all that this person shares with the account, and refuses what they share from now on. */
  async block(address: string): Promise<void> {
    const email = await this.otherPerson(address);
    // What the user has written in those notes goes to them while it still can.
    await this.sync.now();
    await this.sync.online(async (run) => {
      await run.server
        .send('/people/block', { method: 'POST', json: { email } })
        .catch(unknown(email));
      await this.store.write(async (tx) => recordLeft(tx, await tx.ids(spacesLentBy(email))));
      await pull(run);
    });
  }

  /** Nothing that they had shared comes back by itself. */
  async unblock(address: string): Promise<void> {
    const email = await this.otherPerson(address);
    await this.sync.online(async ({ server }) => {
      await server
        .send('/people/unblock', { method: 'POST', json: { email } })
        .catch(unknown(email));
    });
  }

  async listBlocked(): Promise<string[]> {
    const contacts = await this.sync.online(({ server }) =>
      server.json('/people', contactSchema.array()),
    );
    return contacts.flatMap(({ email, state }) => (state === 'blocked' ? email : []));
  }

  private async answer(id: string, answer: 'accept' | 'decline'): Promise<void> {
    const { notebookId } =
      (await this.store.read(listInvitations)).find((it) => it.id === id) ?? {};
    const wasOpen = await this.sync.online(({ server }) => answerInvitation(server, id, answer));
    if (wasOpen && answer === 'accept' && notebookId)
      await this.store.write((tx) =>
        editFilings(tx, [notebookId], (filing) => (filing.isAccepted = true)),
      );
    await this.sync.now();
    if (!wasOpen) throw new CoreError('no-invitation');
  }

  private async otherPerson(address: string): Promise<string> {
    const [email, self] = [parseEmail(address), await this.store.read(requireConnection)];
    if (email === self.email.toLowerCase()) throw new CoreError('own-address');
    return email;
  }
}

const unknown = (email: string) => (error: unknown) => {
  throw hasCode(error, 'not-found') ? new CoreError('unknown-recipient', { detail: email }) : error;
};
