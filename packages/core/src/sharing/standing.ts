import type { Member, Permission, Roster } from '@shn/protocol';
import sql, { type Sql } from 'sql-template-tag';
import { setOf, type Queries } from '../store/sql';

export type Role = 'owner' | Permission | 'revoked';

/** How this account stands to a note that is or was shared. */
export interface Standing {
  role: Role;
  /** The newest roster that this device believes. */
  roster: Roster | null;
  /** In base64, if the roster is sealed. */
  noteKey: string | null;
  /** Shares that have ended. An owner's device remembers each for good, whatever roster names it. */
  leftShareIds: string[];
  /** The serial of the roster that the server shows, believed or not. */
  serverSerial: number;
  /** The owner must give the server a new roster, and sends the note in no other way. */
  isStale: boolean;
}

/** Ids of other people's notes. */
export const BORROWED_NOTES = sql`(SELECT note_id FROM rosters WHERE role IN ('edit', 'read'))`;
/** Ids of this account's notes that others can see. */
export const LENT_NOTES = sql`(SELECT note_id FROM rosters WHERE role = 'owner' AND EXISTS (
  SELECT 1 FROM json_each(roster, '$.members') AS member
  WHERE member.value ->> 'shareId' NOT IN (SELECT value FROM json_each(left_share_ids))))`;

export const isGuest = (standing?: Standing): boolean =>
  standing?.role === 'edit' || standing?.role === 'read';

export const mayWrite = (standing?: Standing): boolean =>
  !standing || standing.role === 'owner' || standing.role === 'edit';

export function membersOf(standing?: Standing): Member[] {
  return (
    standing?.roster?.members.filter((it) => !standing.leftShareIds.includes(it.shareId)) ?? []
  );
}

interface Row extends Pick<Standing, 'role' | 'noteKey' | 'serverSerial'> {
  id: string;
  roster: string;
  leftShareIds: string;
  isStale: number;
}

export async function findStandings(db: Queries, condition: Sql): Promise<Map<string, Standing>> {
  const rows = await db.all<Row>(sql`
    SELECT note_id AS id, role, roster, note_key AS noteKey, left_share_ids AS leftShareIds,
      server_serial AS serverSerial, is_stale AS isStale
    FROM rosters WHERE ${condition}`);
  const parse = ({ id, ...row }: Row): Standing => ({
    ...row,
    roster: JSON.parse(row.roster) as Roster | null,
    leftShareIds: JSON.parse(row.leftShareIds) as string[],
    isStale: !!row.isStale,
  });
  return new Map(rows.map((row) => [row.id, parse(row)]));
}

export function loadStandings(db: Queries, ids: string[]): Promise<Map<string, Standing>> {
  return findStandings(db, sql`note_id IN ${setOf(ids)}`);
}

export async function loadStanding(db: Queries, id: string): Promise<Standing | undefined> {
  return (await loadStandings(db, [id])).get(id);
}

export function saveStandings(
  db: Queries,
  userId: string,
  standings: Map<string, Standing>,
): Promise<void> {
  return db.runBulk(
    [...standings].map(([id, { role, roster, noteKey, leftShareIds, serverSerial, isStale }]) => [
      ...[id, userId, role, JSON.stringify(roster), noteKey],
      ...[JSON.stringify(leftShareIds), serverSerial, Number(isStale)],
    ]),
    (values) => sql`REPLACE INTO rosters VALUES ${values}`,
  );
}
