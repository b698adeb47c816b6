import assert from 'node:assert/strict';
import type { Device } from '../../support/device';
import { wordsIn } from '../ledger';
import type { World } from '../world';

/** Each word that has left a note on a device is in that device's History of the note. */
export async function checkHistory({ ledger }: World): Promise<void> {
  for (const [{ core }, notes] of ledger.overwritten) {
    const lists = (['all', 'trash'] as const).map((kind) => core.notes.list({ scope: { kind } }));
    // The ledger does not hear of a note that is withdrawn as it comes back from being set aside.
    for (const { id: noteId } of (await Promise.all(lists)).flat()) {
      const missing = new Set(notes.get(noteId));
      for (const { id } of missing.size > 0 ? await core.history.list(noteId) : [])
        for (const word of wordsIn((await core.history.read(id))?.body ?? '')) missing.delete(word);
      assert.deepEqual([...missing], [], `Overwritten text is not in History\n${noteId}`);
    }
  }
}

/** Once settled, the server's versions are under their owners' keys, and reach no member from before their time. */
export async function checkSyncedHistory({ server, accounts, ledger }: World): Promise<void> {
  const rows = await server.context.db
    .selectFrom('versions')
    .leftJoin('items', (join) =>
      join.onRef('items.id', '=', 'item_id').onRef('items.owner_id', '=', 'versions.owner_id'),
    )
    .select(['versions.id', 'item_id', 'versions.key_id', 'items.key_id as noteKeyId', 'deleted'])
    .execute();
  assert.deepEqual(
    rows.filter(({ deleted }) => deleted !== 0),
    [],
    'History outlives its note',
  );
  // Under a key that was given up, a version can be converted only by a device that has it.
  for (const { id, item_id, key_id, noteKeyId } of rows.filter(
    (it) => it.key_id !== it.noteKeyId,
  )) {
    const owners = accounts.get(ledger.notes.get(item_id)?.owner ?? '') ?? [];
    const held = await Promise.all(owners.map(({ core }) => core.history.list(item_id)));
    const isStranded = key_id !== null && !held.flat().some(({ uid }) => uid === id);
    assert(isStranded, `History is not converted\n${item_id} is under ${key_id}, not ${noteKeyId}`);
  }

  for (const [email, devices] of accounts) {
    const { core } = devices.at(-1) as Device;
    for (const { id: noteId, role } of await core.notes.list({ scope: { kind: 'all' } })) {
      if (role === 'owner' || ledger.notes.get(noteId)?.owner === email) continue;
      await core.history.fetch(noteId);
      for (const { id } of await core.history.list(noteId)) {
        const words = wordsIn((await core.history.read(id))?.body ?? '');
        const early = words.filter((word) => !ledger.stoodSinceInvitation(word, email));
        assert.deepEqual(early, [], `A member has History from before their invitation\n${noteId}`);
      }
    }
  }
}
