import { extendLineage, LIMITS } from '@shn/protocol';
import type { Lineage, Member, NewUserShare, Person, Share } from '@shn/protocol';
import { randomUUID } from 'node:crypto';
import type { Caller } from '../context/caller';
import type { Context } from '../context/context';
import { parseIds, type Db } from '../database/schema';
import { transact } from '../database/transaction';
import { ApiError } from '../http/api-error';
import { acceptContacts } from '../tables/contacts';
import { recordListings } from '../tables/shared-files';
import { findInvitedItem, listInvitations } from '../tables/invitations';
import { loadOwnItem, loadOwnNote, putItems, updateItem, type SizedItem } from '../tables/items';
import { findShare, listReceived } from '../tables/memberships';
import { findUser, keyringOf, lockUsers } from '../tables/users';
import { updateFeeds } from './feeds';
import { membersOf, rosterOf, rosterTopic, withRoster } from './members';
import { withoutRemovedText } from './removed-text';

/** A disabled account is not found, so it cannot be invited. */
export async function findPerson(db: Db, by: 'id' | 'email', value: string): Promise<Person> {
  const user = await findUser(db, value, by);
  if (!user || user.is_disabled)
    throw new ApiError('not-found', 'No account on this server has that address');
  const keyring = keyringOf(user);
  return {
    userId: user.id,
    email: user.email,
    publicKeys: keyring?.isOn ? keyring.publicKeys : undefined,
  };
}

export function describeMember(noteId: string, member: Member): Share {
  const { shareId: id, email: recipientEmail, permission, createdAt } = member;
  return { id, noteId, type: 'user', recipientEmail, permission, createdAt };
}

/** Shares a plain note, or changes a member's rights. The apps write the roster themselves. */
export async function shareWithUser(
  context: Context,
  caller: Caller,
  { noteId, recipientEmail: email, permission }: NewUserShare,
): Promise<Share> {
  const member = await changeNote(context, caller, async (tx) => {
    await lockUsers(tx, [caller.userId]);
    const note = await loadOwnNote(tx, caller.userId, noteId);
    if (note.space_id)
      throw new ApiError(
        'invalid-request',
        'This note is in a shared notebook, and has its members',
      );
    const { userId } = await findPerson(tx, 'email', email);
    const members = membersOf(note);
    const { shareId = randomUUID(), createdAt = context.now().toISOString() } =
      members.find((known) => known.userId === userId) ?? {};
    const result = { userId, email, shareId, permission, createdAt };
    const others = members.filter((other) => other.userId !== userId);
    if (others.length >= LIMITS.membersPerNote) {
      throw new ApiError('too-large', `A note may have up to ${LIMITS.membersPerNote} members`);
    }
    const isNew = others.length === members.length;
    const shown = isNew ? await clearForNewMember(tx, note) : note;
    const changed = await withMembers(tx, shown, [...others, result]);
    if (parseIds(changed.left_share_ids).includes(shareId)) {
      throw new ApiError(
        'invalid-request',
        'That account has a note with this id already, or takes no shares from you',
      );
    }
    await recordListings(tx, changed, caller.userId);
    await acceptContacts(tx, caller.userId, [userId]);
    return { changed, result };
  });
  return describeMember(noteId, member);
}

/** Stores the note without removed text, as a new version, so that its owner's devices take that in. */
async function clearForNewMember(tx: Db, note: SizedItem): Promise<SizedItem> {
  const cleared = withoutRemovedText(note);
  if (cleared === note) return note;
  const { bytes: _, ...row } = {
    ...cleared,
    revision: note.revision + 1,
    generation: note.generation + 1,
    lineage: JSON.stringify(extendLineage(randomUUID(), JSON.parse(note.lineage) as Lineage)),
  };
  await putItems(tx, [row]);
  return { ...row, bytes: Buffer.byteLength(row.content ?? '') };
}

/** The owner revokes a share of a plain note, or the recipient of any note leaves it. */
export function endUserShare(
  context: Context,
  caller: Caller,
  shareId: string,
  leftNoteId?: string,
): Promise<void> {
  const { userId } = caller;
  return changeNote(context, caller, async (tx) => {
    const share =
      (await findShare(tx, userId, shareId, leftNoteId)) ??
      (await findInvitedItem(tx, userId, shareId, leftNoteId));
    if (!share) throw new ApiError('not-found', 'There is no such share');
    await lockUsers(tx, [share.owner_id]);
    const note = await loadOwnItem(tx, share.owner_id, share.id);
    const others = membersOf(note).filter((member) => member.shareId !== shareId);
    const changed =
      share.owner_id === userId
        ? await withMembers(tx, note, others)
        : { ...note, left_share_ids: JSON.stringify([...parseIds(note.left_share_ids), shareId]) };
    return { changed, result: undefined };
  });
}

/** Leaves everything that is shared with the caller, waiting or not, or all that one owner shares. */
export async function leaveAll(context: Context, caller: Caller, ownerId?: string): Promise<void> {
  const { db } = context;
  const shares = [
    ...(await listReceived(db, caller.userId)),
    ...(await listInvitations(db, caller.userId)),
  ];
  for (const { owner_id, share_id, item_id } of shares) {
    if (share_id && owner_id === (ownerId ?? owner_id))
      await endUserShare(context, caller, share_id, item_id);
  }
}

async function withMembers(tx: Db, note: SizedItem, members: Member[]): Promise<SizedItem> {
  if (note.key_id) {
    const advice = 'An encrypted note needs a new key for that; use the app or shn';
    throw new ApiError('invalid-request', advice);
  }
  const { userId, email } = await findPerson(tx, 'id', note.owner_id);
  const { serial = 0, plainAt } = rosterOf(note) ?? {};
  return withRoster(tx, note, { serial: serial + 1, owner: { userId, email }, members, plainAt });
}

async function changeNote<Result>(
  context: Context,
  caller: Caller,
  change: (tx: Db) => Promise<{ changed: SizedItem; result: Result }>,
): Promise<Result> {
  const { result, id, affectedUsers } = await transact(context.db, async (tx) => {
    const { changed, result } = await change(tx);
    const { id, roster, left_share_ids } = changed;
    await updateItem(tx, changed, { roster, left_share_ids });
    return { result, id, affectedUsers: await updateFeeds(tx, [changed]) };
  });
  context.bus.publish(rosterTopic(id), '');
  context.changes.announceChange(affectedUsers, caller);
  return result;
}
