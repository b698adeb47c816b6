import type { NoteSummary } from '@shn/core';
import assert from 'node:assert/strict';
import type { World } from '../world';

interface Added {
  notes: NoteSummary[];
  wereEncrypted: boolean;
  /** The user's answer to whether the account may be encrypted. */
  encrypts: boolean;
}

/** Notes that were added to an account are no less secret there, and none of them is someone else's. */
export async function checkAddedNotes(world: World, email: string, added: Added): Promise<void> {
  const rows = await world.server.context.db
    .selectFrom('items')
    .innerJoin('users', 'users.id', 'owner_id')
    .select(['items.id', 'key_id'])
    .where('email', '=', email)
    .execute();
  const borrowed = added.notes.filter(({ role }) => role !== 'owner').map(({ id }) => id);
  const wrong = rows.filter(
    ({ id, key_id }) => borrowed.includes(id) || (added.wereEncrypted && !key_id),
  );
  assert.deepEqual(wrong, [], 'Accounts were mixed');
  if (!added.encrypts) assert.equal(await world.keyringOf(email), null, 'Accounts were mixed');
}

/**
 * A user who adds their notes to a new account is told that the edits of other people's notes stay
 * on the device, set aside. Those words are kept, though in no note that is in use.
 */
export async function forgetWhatIsSetAside(world: World): Promise<void> {
  for (const device of world.devices) {
    for (const { id, owner } of await device.core.account.listSetAside()) {
      if (owner?.email !== world.emailOf(device)) continue;
      const others = `SELECT item_id FROM "shelf ${id} rosters" WHERE role = 'edit'`;
      const query = `SELECT payload ->> 'body' AS body FROM "shelf ${id} items" WHERE coalesce(space_id, id) IN (${others})`;
      world.ledger.forget(JSON.stringify(await device.ports.database.query(query, [])));
    }
  }
}
