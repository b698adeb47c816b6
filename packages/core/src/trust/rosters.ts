// The table of rosters, and the sets of items that follow from it.
import { epochOf } from '@shn/crypto';
import type { Roster } from '@shn/protocol';
import { idsOf, placeOf, type Content } from '../model';
import { anyOf, DeviceValue, itemsIn, join, PLACED_ITEMS, setOf, spaceOf, sql } from '../store';
import type { Before, Queries, Sql, Store } from '../store';
import type { Access, Role } from './access';
import { quarantinedFor } from './quarantine';

const rostersWhere = (condition: Sql) =>
  sql`(SELECT item_id AS id FROM rosters WHERE ${condition})`;
const spacesWhere = (condition: Sql) =>
  rostersWhere(sql`${condition} AND ${spaceOf(sql`item_id`)} IS NULL`);
/** A set of spaces, and everything in them. */
export const withContents = (spaces: Sql): Sql => anyOf(spaces, itemsIn(spaces));
const itemsWhere = (condition: Sql) => withContents(spacesWhere(condition));

const hasMember = (condition: Sql) =>
  sql`role = 'owner' AND EXISTS (SELECT 1 FROM json_each(roster, '$.members') AS member WHERE ${condition})`;
const IS_LENT = hasMember(
  sql`member.value ->> 'shareId' NOT IN (SELECT value FROM json_each(left_share_ids))`,
);
const IS_BORROWED = sql`role IN ('edit', 'read')`;

export const itemsWithRole = (...roles: Role[]): Sql => itemsWhere(sql`role IN (${join(roles)})`);
/** Items of which this device or the server has ever shown a roster, and those in a shared notebook. */
export const ROSTERED_ITEMS = anyOf(rostersWhere(sql`TRUE`), PLACED_ITEMS);
/** Those of them that were really shared, as far as this device believes. */
export const ONCE_SHARED_ITEMS = anyOf(rostersWhere(sql`roster IS NOT NULL`), PLACED_ITEMS);
/** Items that have, or once had, members of their own. */
export const ROOTS = rostersWhere(sql`role != 'revoked'`);
/** Other people's. */
export const BORROWED_SPACES = spacesWhere(IS_BORROWED);
export const BORROWED_ITEMS = withContents(BORROWED_SPACES);
/** Other people's that have since moved into a shared notebook. */
export const ABSORBED_SPACES = rostersWhere(
  sql`${IS_BORROWED} AND ${spaceOf(sql`item_id`)} IS NOT NULL`,
);
export const spacesLentBy = (email: string): Sql =>
  spacesWhere(sql`${IS_BORROWED} AND roster ->> '$.owner.email' = ${email}`);
export const READ_ONLY_SPACES = spacesWhere(sql`role = 'read'`);
export const READ_ONLY_ITEMS = withContents(READ_ONLY_SPACES);
export const LOST_BORROWED_SPACES = spacesWhere(sql`${IS_BORROWED} AND state = 'lost'`);
export const SEALED_BORROWED_ITEMS = itemsWhere(sql`role != 'owner' AND space_key IS NOT NULL`);
/** This account's items that have members of their own, wherever a merge may have put them. */
export const LENT_SPACES = rostersWhere(IS_LENT);
/** This account's items that others can see. */
export const LENT_ITEMS = withContents(LENT_SPACES);
export const SPACES_WITH_EDITORS = spacesWhere(
  hasMember(sql`member.value ->> 'permission' = 'edit'`),
);
export const ITEMS_WITH_EDITORS = withContents(SPACES_WITH_EDITORS);
export const SPACES_TO_REISSUE = spacesWhere(sql`role = 'owner' AND state IN ('stale', 'lost')`);
/** What the server holds, in this account's shared notebooks, under a former key. Each has its `spaceId`. */
export const ITEMS_UNDER_FORMER_KEYS = sql`(SELECT item.id, spaceId FROM rosters CROSS JOIN ${PLACED_ITEMS} AS item
  ON spaceId = item_id AND epoch != roster ->> '$.seal.epoch' WHERE role = 'owner' AND state = 'agreed')`;

const spaceOrSelf = (id: Sql) => sql`coalesce(${spaceOf(id)}, ${id})`;

/** For other tables' queries. Both are null for an item that is in no space. */
export const roleOf = (id: Sql): Sql =>
  sql`(SELECT role FROM rosters WHERE item_id = ${spaceOrSelf(id)})`;
export const lenderOf = (id: Sql, field: 'email' | 'userId'): Sql =>
  sql`(SELECT roster -> 'owner' ->> ${field} FROM rosters WHERE item_id = ${spaceOrSelf(id)} AND role != 'owner')`;
/** The same: what this account may do with an item that it has. */
export const rightsIn = (id: Sql): Sql => sql`coalesce(nullif(${roleOf(id)}, 'revoked'), 'owner')`;
/** The same: whether others can see it, or it is someone else's. */
export const isShared = (id: Sql): Sql =>
  sql`EXISTS (SELECT 1 FROM rosters WHERE item_id = ${spaceOrSelf(id)} AND (${IS_BORROWED} OR ${IS_LENT}))`;

/** By item, the access to its space. `ids` is a set, or a list. Leaves out the items that are in none. */
export function loadAccesses(db: Queries, ids: Sql | string[]): Promise<Map<string, Access>> {
  return loadRows(db, ids, spaceOrSelf(sql`wanted.id`));
}

export async function loadAccess(db: Queries, id: string): Promise<Access | undefined> {
  return (await loadAccesses(db, [id])).get(id);
}

/** The same for the items' own rosters, dormant or not. */
export function loadRosters(db: Queries, ids: Sql | string[]): Promise<Map<string, Access>> {
  return loadRows(db, ids, sql`wanted.id`);
}

/** The same for the spaces that edits would leave their items in. */
export async function loadAccessesAfter(
  db: Queries,
  edits: Content[],
  before: Before,
): Promise<Map<string, Access>> {
  const spaceIdOf = ({ id, payload }: Content) =>
    (payload ? placeOf(payload)?.spaceId : before.get(id)?.spaceId) ?? id;
  const rosters = await loadRosters(db, [...new Set([...edits.map(spaceIdOf), ...idsOf(edits)])]);
  return new Map(
    edits.flatMap((edit) => {
      // What has been withdrawn from a shared notebook cannot be put back by saving it again.
      const own = before.has(edit.id) ? undefined : rosters.get(edit.id);
      const access = own?.role === 'revoked' ? own : rosters.get(spaceIdOf(edit));
      return access ? [[edit.id, access]] : [];
    }),
  );
}

async function loadRows(db: Queries, ids: Sql | string[], spaceId: Sql) {
  if (Array.isArray(ids) && ids.length === 0) return new Map<string, Access>();
  type Json = 'ids' | 'roster' | 'epochs' | 'spentEpochs' | 'leftShareIds';
  type Row = Omit<Access, Json> & Record<Json, string>;
  const rows = await db.all<Row>(sql`
    SELECT json_group_array(wanted.id) AS ids, item_id AS spaceId, role, coalesce(roster, 'null') AS roster,
      state, space_key AS spaceKey, epochs, spent_epochs AS spentEpochs, left_share_ids AS leftShareIds,
      server_serial AS serverSerial
    FROM ${Array.isArray(ids) ? setOf(ids) : ids} AS wanted CROSS JOIN rosters ON item_id = ${spaceId}
    GROUP BY item_id`);
  return new Map(
    rows.flatMap(({ ids, ...row }) => {
      const access: Access = {
        ...row,
        roster: JSON.parse(row.roster) as Roster | null,
        epochs: JSON.parse(row.epochs) as Access['epochs'],
        spentEpochs: JSON.parse(row.spentEpochs) as string[],
        leftShareIds: JSON.parse(row.leftShareIds) as string[],
      };
      if (access.spaceKey) access.epochs[epochOf(access.spaceKey)] = access.spaceKey;
      return (JSON.parse(ids) as string[]).map((id) => [id, access] as const);
    }),
  );
}

export function saveAccesses(db: Queries, userId: string, accesses: Access[]): Promise<void> {
  return db.runBulk(
    accesses.map((it) => [
      ...[it.spaceId, userId, it.role, it.roster && JSON.stringify(it.roster), it.spaceKey],
      ...[JSON.stringify(it.leftShareIds), it.serverSerial, it.state],
      ...[JSON.stringify(it.epochs), JSON.stringify(it.spentEpochs)],
    ]),
    (values) => sql`REPLACE INTO rosters VALUES ${values}`,
  );
}

/**
 * Call before removing these items. One that was in a shared notebook gets a row of its own, which
 * remembers that it was someone else's, and whether it was encrypted.
 */
export async function markRevoked(db: Queries, ids: string[]): Promise<void> {
  await db.run(sql`
    INSERT OR IGNORE INTO rosters (item_id, user_id, role, roster, left_share_ids, server_serial, state)
    SELECT gone.id, user_id, 'revoked',
      json_remove(json_set(roster, '$.members', json_array(), '$.serial', 0), '$.seal.formerKeys'), '[]', 0, state
    FROM ${setOf(ids)} AS gone CROSS JOIN rosters ON item_id = ${spaceOf(sql`gone.id`)}`);
  await db.run(sql`
    UPDATE rosters SET role = 'revoked', space_key = NULL, epochs = '{}' WHERE item_id IN ${setOf(ids)}`);
}

/** Call at the end of a pull. What waits in quarantine for a key came earlier, and is yet to be opened. */
export async function markEpochsSpent(store: Store): Promise<void> {
  const former = sql`(SELECT json_group_array(key) FROM json_each(epochs) WHERE key != roster ->> '$.seal.epoch')`;
  const isDue = sql`item_id IN (SELECT id FROM notebooks) AND state = 'agreed' AND space_key IS NOT NULL
    AND spent_epochs != ${former} AND NOT EXISTS ${quarantinedFor('locked')}`;
  if (await store.read((db) => db.size(rostersWhere(isDue))))
    await store.write((tx) =>
      tx.run(sql`UPDATE rosters SET spent_epochs = ${former} WHERE ${isDue}`),
    );
}

/** Call once the server holds these items in shared notebooks. It need not be trusted to end their own shares. */
export function endOwnShares(db: Queries, ids: string[]): Promise<void> {
  return db.run(sql`
    UPDATE rosters SET state = 'stale', left_share_ids = (SELECT json_group_array(value) FROM (
      SELECT value FROM json_each(left_share_ids)
      UNION SELECT value ->> 'shareId' FROM json_each(roster, '$.members')))
    WHERE item_id IN ${setOf(ids)} AND ${IS_LENT}`);
}

export function markRostersLost(db: Queries): Promise<void> {
  return db.run(
    sql`UPDATE rosters SET server_serial = 0, spent_epochs = '[]', state = iif(roster IS NULL, 'none', 'lost')`,
  );
}

/**
 * By note, the serial of its last roster in a former account. Members take no lower serial than they
 * have seen from an owner's address, so the serials must go on when that account is made again.
 */
const formerSerials = new DeviceValue<Record<string, number>>('formerSerials');

export async function nextSerial(db: Queries, spaceId: string, access?: Access): Promise<number> {
  const former = (await formerSerials.get(db))?.[spaceId] ?? 0;
  return Math.max(former, access?.serverSerial ?? 0, access?.roster?.serial ?? 0) + 1;
}

/** Marks this account's rosters that are under another key than this, or below a former serial. */
export function markStale(db: Queries, keyId: string | null): Promise<void> {
  const belowFormerSerial = sql`(SELECT item_id FROM json_each(${formerSerials.json}) AS former
    JOIN rosters ON item_id = former.key WHERE roster ->> 'serial' < former.value)`;
  return db.run(sql`
    UPDATE rosters SET state = 'stale' WHERE role = 'owner' AND state = 'agreed'
      AND (roster ->> '$.seal.keyId' IS NOT ${keyId} OR item_id IN ${belowFormerSerial})`);
}

export function markSpaceStale(db: Queries, id: string): Promise<void> {
  return db.run(
    sql`UPDATE rosters SET state = 'stale' WHERE item_id = ${id} AND role = 'owner' AND state = 'agreed'`,
  );
}

/** The items whose rosters were stored for another account than this. */
export const spacesOfFormerAccounts = (userId: string): Sql =>
  rostersWhere(sql`user_id != ${userId}`);

/** Call once other people's notes among them are revoked. Those stay so, and the rest are private. */
export async function forgetFormerRosters(db: Queries, userId: string): Promise<void> {
  const serials = (await formerSerials.get(db)) ?? {};
  const owned = await db.all<{ id: string; serial: number | null }>(sql`
    DELETE FROM rosters WHERE user_id != ${userId} AND role = 'owner'
    RETURNING item_id AS id, roster ->> 'serial' AS serial`);
  for (const { id, serial } of owned) serials[id] = Math.max(serials[id] ?? 0, serial ?? 0);
  await formerSerials.set(db, serials);
  await db.run(
    sql`UPDATE rosters SET user_id = ${userId}, roster = NULL WHERE user_id != ${userId}`,
  );
}
