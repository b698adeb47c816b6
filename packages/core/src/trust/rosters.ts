import type { Member, Permission, Roster } from '@shn/protocol';
import { DeviceValue, join, setOf, sql, type Queries, type Sql } from '../store';

/** `revoked` is someone else's note that this account has lost or left. */
export type Role = 'owner' | Permission | 'revoked';

/** How the server's roster compares with the one that this device believes. */
export type RosterState =
  | 'agreed'
  /** The owner does not believe the server's, or it names a former member or a former key. */
  | 'stale'
  /** The server was restored or replaced, and has shown none since. */
  | 'lost'
  /** Neither has one. */
  | 'none';

/** This account's access to a note that is or was shared. */
export interface Access {
  role: Role;
  /** The newest roster that this device believes, if it believes any. */
  roster: Roster | null;
  state: RosterState;
  /** In base64, if the roster is sealed. */
  noteKey: string | null;
  /** Shares that have ended. An owner's device remembers each for good, whatever roster names it. */
  leftShareIds: string[];
  /** The serial of the roster that the server shows, believed or not. A write must quote it. */
  serverSerial: number;
}

export const isBorrowing = (access?: Access): boolean =>
  access?.role === 'edit' || access?.role === 'read';

export const mayWrite = (access?: Access): boolean =>
  !access || access.role === 'owner' || access.role === 'edit';

/** This account's note may be sent only together with a new roster. */
export const needsReissue = (access?: Access): boolean =>
  access?.role === 'owner' && (access.state === 'stale' || access.state === 'lost');

export function membersOf(access?: Access): Member[] {
  return access?.roster?.members.filter((it) => !access.leftShareIds.includes(it.shareId)) ?? [];
}

const notesWhere = (condition: Sql) => sql`(SELECT note_id AS id FROM rosters WHERE ${condition})`;
const hasMember = (condition: Sql) =>
  sql`role = 'owner' AND EXISTS (SELECT 1 FROM json_each(roster, '$.members') AS member WHERE ${condition})`;

export const itemsWithRole = (...roles: Role[]): Sql => notesWhere(sql`role IN (${join(roles)})`);
/** Notes of which this device or the server has ever shown a roster. */
export const ROSTERED_ITEMS = notesWhere(sql`TRUE`);
/** Those of them that were really shared, as far as this device believes. */
export const ONCE_SHARED_ITEMS = notesWhere(sql`roster IS NOT NULL`);
/** Other people's notes. */
export const BORROWED_ITEMS = itemsWithRole('edit', 'read');
export const READ_ONLY_ITEMS = itemsWithRole('read');
export const LOST_BORROWED_ITEMS = notesWhere(sql`role IN ('edit', 'read') AND state = 'lost'`);
export const SEALED_BORROWED_ITEMS = notesWhere(sql`role != 'owner' AND note_key IS NOT NULL`);
/** This account's notes that others can see. */
export const LENT_ITEMS = notesWhere(
  hasMember(sql`member.value ->> 'shareId' NOT IN (SELECT value FROM json_each(left_share_ids))`),
);
export const NOTES_WITH_EDITORS = notesWhere(
  hasMember(sql`member.value ->> 'permission' = 'edit'`),
);
export const NOTES_TO_REISSUE = notesWhere(sql`role = 'owner' AND state IN ('stale', 'lost')`);

/** For other tables' queries. Both are null for a note that has no roster. */
export const roleOf = (id: Sql): Sql => sql`(SELECT role FROM rosters WHERE note_id = ${id})`;
export const lenderOf = (id: Sql, field: 'email' | 'userId'): Sql =>
  sql`(SELECT roster -> 'owner' ->> ${field} FROM rosters WHERE note_id = ${id} AND role != 'owner')`;

/** `noteIds` is a set, or a list. Leaves out the notes that have never had a roster. */
export async function loadAccesses(
  db: Queries,
  noteIds: Sql | string[],
): Promise<Map<string, Access>> {
  if (Array.isArray(noteIds) && noteIds.length === 0) return new Map();
  type Row = Omit<Access, 'roster' | 'leftShareIds'> & {
    id: string;
    roster: string | null;
    left: string;
  };
  const rows = await db.all<Row>(sql`
    SELECT note_id AS id, role, roster, state, note_key AS noteKey, left_share_ids AS "left",
      server_serial AS serverSerial
    FROM rosters WHERE note_id IN ${Array.isArray(noteIds) ? setOf(noteIds) : noteIds}`);
  const parse = ({ id, roster, left, ...row }: Row): Access => ({
    ...row,
    roster: roster ? (JSON.parse(roster) as Roster) : null,
    leftShareIds: JSON.parse(left) as string[],
  });
  return new Map(rows.map((row) => [row.id, parse(row)]));
}

export async function loadAccess(db: Queries, id: string): Promise<Access | undefined> {
  return (await loadAccesses(db, [id])).get(id);
}

export function saveAccesses(
  db: Queries,
  userId: string,
  accesses: Map<string, Access>,
): Promise<void> {
  return db.runBulk(
    [...accesses].map(([id, { role, roster, noteKey, leftShareIds, serverSerial, state }]) => [
      ...[id, userId, role, roster && JSON.stringify(roster), noteKey],
      ...[JSON.stringify(leftShareIds), serverSerial, state],
    ]),
    (values) => sql`REPLACE INTO rosters VALUES ${values}`,
  );
}

export function markRevoked(db: Queries, ids: string[]): Promise<void> {
  return db.run(
    sql`UPDATE rosters SET role = 'revoked', note_key = NULL WHERE note_id IN ${setOf(ids)}`,
  );
}

export function markRostersLost(db: Queries): Promise<void> {
  return db.run(
    sql`UPDATE rosters SET server_serial = 0, state = iif(roster IS NULL, 'none', 'lost')`,
  );
}

/**
 * By note, the serial of its last roster in a former account. Members take no lower serial than they
 * have seen from an owner's address, so the serials must go on when that account is made again.
 */
const formerSerials = new DeviceValue<Record<string, number>>('formerSerials');

export async function nextSerial(db: Queries, noteId: string, access?: Access): Promise<number> {
  const former = (await formerSerials.get(db))?.[noteId] ?? 0;
  return Math.max(former, access?.serverSerial ?? 0, access?.roster?.serial ?? 0) + 1;
}

/** Marks this account's rosters that are under another key than this, or below a former serial. */
export function markStale(db: Queries, keyId: string | null): Promise<void> {
  const belowFormerSerial = sql`(SELECT note_id FROM json_each(${formerSerials.json}) AS former
    JOIN rosters ON note_id = former.key WHERE roster ->> 'serial' < former.value)`;
  return db.run(sql`
    UPDATE rosters SET state = 'stale' WHERE role = 'owner' AND state = 'agreed'
      AND (roster ->> '$.seal.keyId' IS NOT ${keyId} OR note_id IN ${belowFormerSerial})`);
}

/** The notes whose rosters were stored for another account than this. */
export const notesOfFormerAccounts = (userId: string): Sql => notesWhere(sql`user_id != ${userId}`);

/** Call once other people's notes among them are revoked. Those stay so, and the rest are private. */
export async function forgetFormerRosters(db: Queries, userId: string): Promise<void> {
  const serials = (await formerSerials.get(db)) ?? {};
  const owned = await db.all<{ id: string; serial: number | null }>(sql`
    DELETE FROM rosters WHERE user_id != ${userId} AND role = 'owner'
    RETURNING note_id AS id, roster ->> 'serial' AS serial`);
  for (const { id, serial } of owned) serials[id] = Math.max(serials[id] ?? 0, serial ?? 0);
  await formerSerials.set(db, serials);
  await db.run(
    sql`UPDATE rosters SET user_id = ${userId}, roster = NULL WHERE user_id != ${userId}`,
  );
}
