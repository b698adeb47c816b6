import { thinOut } from '@shn/protocol';
import { setImmediate } from 'node:timers/promises';
import type { Context } from '../context/context';
import type { Db } from '../database/schema';
import { transact } from '../database/transaction';
import { roomForHistory } from '../resources/quota';
import { listUsers, lockUsers } from '../tables/users';
import * as table from '../tables/versions';

/** Each audience is thinned apart, so that nobody's version gives way to one that they cannot see. */
export async function thinNote(tx: Db, note: table.NoteKey, now: string): Promise<void> {
  const versions = await table.listVersionFacts(tx, note);
  const summaries = versions.map(({ id, audience, replaced_at, removed_at, length }) => ({
    id,
    group: audience ?? '',
    replacedAt: replaced_at,
    removedAt: removed_at,
    length,
  }));
  const spare = new Set(thinOut(summaries, now).map(({ id }) => id));
  for (const { id, base_id } of versions) if (base_id && !spare.has(id)) spare.delete(base_id);
  await table.deleteVersions(tx, note, [...spare]);
}

/**
 * Thins the histories of notes that nobody edits any more. Where notes and files have grown into the
 * room that history had, the histories that were longest unused give way. Devices keep their own.
 */
export async function thinHistories({ db, now }: Context): Promise<void> {
  for (const { id: userId } of await listUsers(db)) {
    const inTurn = async (work: (tx: Db) => Promise<void>) => {
      await setImmediate();
      await transact(db, (tx) => lockUsers(tx, [userId]).then(() => work(tx)));
    };
    const notes = await table.listNotesWithVersions(db, userId);
    for (const note of notes) await inTurn((tx) => thinNote(tx, note, now().toISOString()));

    let room = await roomForHistory(db, userId);
    for (const note of notes) {
      if (room >= 0) break;
      for (const { bytes } of await table.listVersionFacts(db, note)) room += bytes;
      await inTurn((tx) => table.deleteVersionsOf(tx, userId, [note.item_id]));
    }
  }
}
