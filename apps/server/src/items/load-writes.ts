import type { PushedItem } from '@shn/protocol';
import type { Db } from '../database/schema';
import { rosterOf } from '../shares/members';
import { listItemStates } from '../tables/items';
import { listEntries } from '../tables/memberships';
import { readActiveKeyId } from '../tables/users';
import type { Stored, Write } from './rights';

/** Reads what each of a user's writes is judged against. */
export async function loadWrites(tx: Db, userId: string, items: PushedItem[]): Promise<Write[]> {
  const ids = items.map(({ id }) => id);
  const stored = await loadStored(tx, userId, ids);
  const placed = items.map((item) => {
    const current = stored.get(item.id);
    const spaceId = item.spaceId === undefined ? (current?.space_id ?? null) : item.spaceId;
    return { item, current, spaceId };
  });
  const spaces = await loadStored(tx, userId, [
    ...new Set(placed.flatMap((it) => it.spaceId ?? [])),
  ]);
  const added = placed.flatMap(({ item, current, spaceId }) =>
    spaceId && !current ? item.id : [],
  );
  const inUse = new Set((await listEntries(tx, added)).map((it) => `${it.user_id} ${it.item_id}`));
  return placed.map((write) => {
    const space = spaces.get(write.spaceId ?? '');
    return { ...write, space, isIdInUse: inUse.has(`${space?.owner_id} ${write.item.id}`) };
  });
}

async function loadStored(tx: Db, userId: string, ids: string[]): Promise<Map<string, Stored>> {
  const rows = await listItemStates(tx, userId, ids);
  const keyIds = new Map<string, string | undefined>();
  for (const { role, owner_id } of rows) {
    if (role === 'edit' && !keyIds.has(owner_id))
      keyIds.set(owner_id, await readActiveKeyId(tx, owner_id));
  }
  return new Map(
    rows.map((row) => [
      row.id,
      { ...row, parsedRoster: rosterOf(row), ownersKeyId: keyIds.get(row.owner_id) },
    ]),
  );
}
