import { FILE_FORMS, resourceIdOf } from '@shn/protocol';
import { randomUUID } from 'node:crypto';
import { copyFile, mkdir } from 'node:fs/promises';
import { recountFiles } from '../accounts/quota';
import type { Context } from '../context';
import { lockUsers, transact } from '../database/transaction';
import { FileStore } from '../resources/file-store';
import { rosterTopic, tellMembers } from '../shares/members';
import { endUserShare } from '../shares/user-shares';

/** Takes an account out of other people's notes. The files that it added pass to their owners. */
export async function leaveShares(context: Context, userId: string): Promise<void> {
  const { db, filesFolder } = context;
  const shares = db.selectFrom('memberships').select('share_id').where('user_id', '=', userId);
  for (const { share_id } of await shares.execute()) {
    if (share_id) await endUserShare(context, { userId, sessionId: 'admin' }, share_id);
  }

  const lent = await db
    .selectFrom('file_grants')
    .select(['owner_id', 'file_id'])
    .where('holder_id', '=', userId)
    .where('owner_id', '!=', userId)
    .execute();
  const leaving = new FileStore(filesFolder, userId);
  for (const { owner_id, file_id } of lent) {
    const heir = new FileStore(filesFolder, owner_id);
    for (const id of FILE_FORMS.map((form) => resourceIdOf(file_id, form))) {
      if (!(await leaving.state(id)).complete || (await heir.state(id)).complete) continue;
      await mkdir(heir.folder, { recursive: true, mode: 0o700 });
      await copyFile(leaving.pathOf(id), heir.pathOf(id));
    }
  }
  await db
    .updateTable('file_grants')
    .set((row) => ({ holder_id: row.ref('owner_id') }))
    .where('holder_id', '=', userId)
    .execute();
  for (const ownerId of new Set(lent.map(({ owner_id }) => owner_id)))
    await recountFiles(context, ownerId);
}

/**
 * Revokes everyone from an account's own notes. Their feeds tell them through an empty row for each
 * note, which belongs to nobody and so outlives the account.
 */
export async function dismissGuests({ db, bus, changes }: Context, userId: string): Promise<void> {
  const { told, shared } = await transact(db, async (tx) => {
    await lockUsers(tx, [userId]);
    const shared = await tx
      .selectFrom('items')
      .select(['id', 'owner_id'])
      .where('owner_id', '=', userId)
      .where('roster', 'is not', null)
      .execute();
    const nobodyLeft = { roster: JSON.stringify({ members: [] }), left_share_ids: null };
    const users = await tellMembers(
      tx,
      shared.map((note) => ({ row: { ...note, ...nobodyLeft }, bytes: 0 })),
    );

    const owner_id = randomUUID();
    const emptied = { deleted: 1, content: null, cipher_text: null, file_ids: null, roster: null };
    await tx
      .updateTable('items')
      .set({ ...emptied, owner_id })
      .where('owner_id', '=', userId)
      .where('roster', 'is not', null)
      .execute();
    await tx
      .updateTable('memberships')
      .set({ owner_id })
      .where('owner_id', '=', userId)
      .where('role', '=', 'revoked')
      .execute();
    return { told: users, shared };
  });
  for (const { id } of shared) bus.publish(rosterTopic(id), '');
  changes.announceChange(told, { userId, sessionId: 'admin' });
}
