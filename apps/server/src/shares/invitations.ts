// An invitation is one waiting notebook, under its share's id, or all of a person's waiting notes,
// under that person's id.
import type { Caller } from '../context/caller';
import type { Context } from '../context/context';
import type { Db } from '../database/schema';
import { transact } from '../database/transaction';
import { ApiError } from '../http/api-error';
import { acceptContacts } from '../tables/contacts';
import { listInvitations, type InvitationRow } from '../tables/invitations';
import { findAccess, findItem, type ItemRow } from '../tables/items';
import { lockUsers } from '../tables/users';
import { updateFeeds } from './feeds';
import { endUserShare } from './user-shares';

/** Every sync carries them, so each person's are bounded. Further ones show as these are answered. */
const SHOWN = { fromOnePerson: 10, notebookBytes: 4096 };

interface Described {
  id: string;
  from: string;
  name?: string;
  noteCount?: number;
  notebook?: ItemRow;
}

const idOf = ({ type, share_id, owner_id }: InvitationRow) =>
  type === 'notebook' ? share_id : owner_id;

export async function describeInvitations(db: Db, userId: string): Promise<Described[]> {
  const described = new Map<string, Described>();
  const counts = new Map<string, number>();
  for (const row of await listInvitations(db, userId)) {
    const [id, from, name] = [idOf(row), row.email, row.display_name ?? undefined];
    if (row.type !== 'notebook') {
      described.set(id, { id, from, name, noteCount: (described.get(id)?.noteCount ?? 0) + 1 });
      continue;
    }
    const count = (counts.get(from) ?? 0) + 1;
    counts.set(from, count);
    if (count > SHOWN.fromOnePerson) continue;
    const notebook = await findItem(db, row.owner_id, row.item_id);
    if (!notebook || notebook.deleted) continue;
    const isSmall = notebook.bytes <= SHOWN.notebookBytes;
    described.set(id, { id, from, name, notebook: isSmall ? notebook : undefined });
  }
  return [...described.values()];
}

async function requireInvitation(db: Db, userId: string, id: string) {
  const all = await listInvitations(db, userId);
  const chosen = all.filter((row) => idOf(row) === id);
  const [first] = chosen;
  if (!first) throw new ApiError('not-found', 'There is no such invitation');
  const notes = all.filter((row) => row.owner_id === first.owner_id && row.type !== 'notebook');
  return { ownerId: first.owner_id, chosen, notes };
}

/** Accepts the person too, so their notes no longer wait. */
export async function acceptInvitation(
  { db, changes }: Context,
  caller: Caller,
  id: string,
): Promise<void> {
  const { userId } = caller;
  const affectedUsers = await transact(db, async (tx) => {
    await lockUsers(tx, [userId, (await requireInvitation(tx, userId, id)).ownerId]);
    const { ownerId, chosen, notes } = await requireInvitation(tx, userId, id);
    await acceptContacts(tx, userId, [ownerId]);
    const accepting = { user_id: userId, share_id: id };
    const woken = [];
    for (const { item_id } of new Set([...chosen, ...notes])) {
      const item = await findAccess(tx, ownerId, item_id);
      woken.push(...(await updateFeeds(tx, item ? [item] : [], { accepting })));
    }
    return new Set(woken);
  });
  changes.announceChange(affectedUsers, caller);
}

export async function declineInvitation(
  context: Context,
  caller: Caller,
  id: string,
): Promise<void> {
  const { chosen } = await requireInvitation(context.db, caller.userId, id);
  for (const { share_id, item_id } of chosen)
    await endUserShare(context, caller, share_id, item_id);
}
