import type { Delta, DeltaQuery } from '@shn/protocol';
import type { Context } from '../context/context';
import type { Db } from '../database/schema';
import { listPeople } from '../people/names';
import { FileStore } from '../resources/file-store';
import { describeInvitations } from '../shares/invitations';
import { checkCursor, formatCursor, readHead } from '../tables/feed-marks';
import { listUnanswered } from '../tables/invitations';
import { findItem, listItemsInFeed, type ItemRow } from '../tables/items';
import { listLinks } from '../tables/links';
import { findPageEnd, findWithdrawn } from '../tables/memberships';
import { listShutNotes } from '../tables/shut-notes';
import { keyringOf, readUser } from '../tables/users';
import { withOutlines } from './outlines';

/** One page of a user's feed, as the JSON of a `Delta`. */
export async function readDeltaJson(
  { db, now, filesFolder }: Context,
  userId: string,
  { cursor, scale, outlines }: DeltaQuery,
): Promise<string> {
  const after = await checkCursor(db, userId, cursor);
  const head = await readHead(db, userId);
  const end = await findPageEnd(db, { userId, after, end: head.position }, scale);
  // An item rewritten since `head` was read has left this range, and comes on a later page.
  const rows = await withTheirSpaces(db, userId, await listItemsInFeed(db, { userId, after, end }));

  const noteIds = rows.filter(({ type }) => type === 'note').map(({ id }) => id);
  const links = await listLinks(db, userId, noteIds);
  const withdrawn = await findWithdrawn(db, { userId, after, end });
  const shut = await listShutNotes(db, userId);
  const unanswered = end < head.position ? [] : await listUnanswered(db, userId);
  const page: Omit<Delta, 'items'> = {
    withdrawn: withdrawn.length > 0 ? withdrawn : undefined,
    links: links.length > 0 ? links : undefined,
    people: end > after ? await listPeople(db, userId, rows) : undefined,
    shut: shut.length > 0 ? shut : undefined,
    unanswered: unanswered.length > 0 ? unanswered : undefined,
    cursor: formatCursor(end, head),
    hasMore: end < head.position,
    remaining: head.position - end,
    serverTime: now().toISOString(),
    filesMark: await new FileStore(filesFolder, userId).mark(),
    keyring: keyringOf(await readUser(db, userId)),
  };
  return withRawFields(page, {
    items: `[${(outlines ? withOutlines(rows) : rows).map((row) => itemJson(row, userId)).join(',')}]`,
    invitations: page.hasMore ? null : await readInvitationsJson(db, userId),
  });
}

/**
 * Puts first each shared notebook that the rows are in. It is read after them, so it has every key
 * that they are under. If the user has just lost it, they get none of its rows.
 */
async function withTheirSpaces(db: Db, userId: string, rows: ItemRow[]): Promise<ItemRow[]> {
  const spaces = new Map<string, ItemRow>();
  for (const id of new Set(rows.flatMap(({ space_id }) => space_id ?? []))) {
    const space = await findItem(db, userId, id);
    if (space) spaces.set(id, space);
  }
  const rest = rows.filter(
    ({ id, space_id }) => !spaces.has(id) && (!space_id || spaces.has(space_id)),
  );
  return [...spaces.values(), ...rest];
}

/** Null if there are none. */
async function readInvitationsJson(db: Db, userId: string): Promise<string | null> {
  const invitations = (await describeInvitations(db, userId)).map(({ notebook, ...fields }) =>
    withRawFields(fields, { item: notebook ? itemJson(notebook, userId) : null }),
  );
  return invitations.length > 0 ? `[${invitations.join(',')}]` : null;
}

/** The JSON of one `Item`, or null if the user can see none with this id. */
export async function readItemJson(db: Db, userId: string, id: string): Promise<string | null> {
  const row = await findItem(db, userId, id);
  return row ? itemJson(row, userId) : null;
}

function itemJson(row: ItemRow, readerId: string): string {
  // Whom it was shared with before it moved into a shared notebook is the owner's business.
  const showsRoster = !row.space_id || row.owner_id === readerId;
  const fields = {
    id: row.id,
    type: row.type,
    revision: row.revision,
    generation: row.generation,
    updatedAt: row.updated_at,
    storedAt: row.stored_at,
    deleted: row.deleted ? true : undefined,
    keyId: row.key_id ?? undefined,
    spaceId: row.space_id ?? undefined,
    epoch: row.epoch ?? undefined,
    cipherText: row.cipher_text ?? undefined,
  };
  return withRawFields(fields, {
    lineage: row.lineage,
    fileIds: row.file_ids,
    roster: showsRoster ? row.roster : null,
    leftShareIds: showsRoster ? row.left_share_ids : null,
    content: row.content,
  });
}

/** Adds fields that are JSON already, which spares parsing every note only to print it again. */
function withRawFields(fields: object, raw: Record<string, string | null>): string {
  const extra = Object.entries(raw).map(([name, json]) => (json ? `,"${name}":${json}` : ''));
  return `${JSON.stringify(fields).slice(0, -1)}${extra.join('')}}`;
}
