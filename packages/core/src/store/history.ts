// A version's body is stored as splices of a whole text that many versions share. Any version is read
// in one step, and any can be dropped without rewriting another.
import type { VersionAudience, VersionStatus, VersionSummary } from '@shn/protocol';
import { mapInTurns } from '../model';
import { applySplices, splicesBetween, type Splice } from '../model/diff/splices';
import type { Author, PastText } from '../model/past-text';
import { setOf, sql, type Queries, type Sql } from './sql';
import type { Transaction } from './transaction';

/** What the server last said of a version. It is `due` until then, or `local` if it is never to go. */
export type SendState = Exclude<VersionStatus, 'no-base'> | 'due' | 'local';

/** Its times, but for `editedAt`, are steady ones. */
export interface NewVersion extends PastText, Pick<VersionSummary, 'replacedAt' | 'removedAt'> {
  noteId: string;
  /** Its id on the server. */
  uid: string;
  audience: VersionAudience | null;
  state: SendState;
}

interface Base {
  id: number;
  body: string;
  /** JSON. */
  files: string;
  /** The size of all the splices that have been stored against it. */
  spent: number;
}

export interface KeptVersion extends NewVersion {
  id: number;
  base: Base;
}

export type ListedVersion = Omit<KeptVersion, 'body' | 'files' | 'base'> & { length: number };

type Stored<Version> = Omit<Version, 'audience' | 'author' | 'isUnverified'> & {
  audience: string | null;
  author: string | null;
  isUnverified: number;
};

const LISTED = sql`
  history.id, note_id AS noteId, uid, audience, state, replaced_at AS replacedAt,
  removed_at AS removedAt, edited_at AS editedAt, generation, author, title,
  is_unverified AS isUnverified`;

function parseListed({ audience, author, isUnverified }: Stored<object>) {
  return {
    audience: JSON.parse(audience ?? 'null') as VersionAudience | null,
    author: JSON.parse(author ?? 'null') as Author | null,
    isUnverified: !!isUnverified,
  };
}

async function findListed(db: Queries, rest: Sql): Promise<ListedVersion[]> {
  const rows = await db.all<Stored<ListedVersion>>(
    sql`SELECT ${LISTED}, length FROM history ${rest}`,
  );
  return rows.map((row) => ({ ...row, ...parseListed(row) }));
}

/** Newest first. */
export function listVersions(db: Queries, noteId: string): Promise<ListedVersion[]> {
  return findListed(
    db,
    sql`WHERE note_id = ${noteId} ORDER BY edited_at DESC, generation DESC, id DESC`,
  );
}

/** The oldest that are due, but for those of the notes in `waiting`. */
export function listDueVersions(
  db: Queries,
  waiting: Sql,
  limit: number,
): Promise<ListedVersion[]> {
  return findListed(
    db,
    sql`WHERE state = 'due' AND note_id NOT IN ${waiting} ORDER BY id LIMIT ${limit}`,
  );
}

export function summariseVersions(
  db: Queries,
  noteIds: string[],
): Promise<(VersionSummary & { id: number })[]> {
  return db.all(sql`
    SELECT id, note_id AS "group", replaced_at AS replacedAt, removed_at AS removedAt, length
    FROM history WHERE note_id IN ${setOf(noteIds)} ORDER BY id`);
}

export async function loadVersion(db: Queries, id: number): Promise<KeptVersion | undefined> {
  return (await findVersions(db, sql`history.id = ${id}`))[0];
}

export async function loadVersionByUid(
  db: Queries,
  noteId: string,
  uid: string,
): Promise<KeptVersion | undefined> {
  return (await findVersions(db, sql`note_id = ${noteId} AND uid = ${uid} LIMIT 1`))[0];
}

/** The latest version of the same note and audience that the server holds whole, and how many followed it. */
export async function loadBaseOnServer(
  db: Queries,
  { noteId, audience }: ListedVersion,
): Promise<{ version: KeptVersion; followers: number } | undefined> {
  const isSibling = sql`note_id = ${noteId} AND audience IS ${audience && JSON.stringify(audience)}`;
  const latest = sql`SELECT max(id) FROM history WHERE ${isSibling} AND +state = 'whole'`;
  const [version] = await findVersions(db, sql`history.id = (${latest})`);
  if (!version) return undefined;
  const followers = await db.count(
    sql`SELECT count(*) FROM history WHERE ${isSibling} AND id > ${version.id} AND +state = 'part'`,
  );
  return { version, followers };
}

/** By the note's id. */
export async function loadLastVersions(
  db: Queries,
  noteIds: string[],
): Promise<Map<string, KeptVersion>> {
  const lastIds = sql`
    SELECT (SELECT max(id) FROM history WHERE note_id = note.id) FROM ${setOf(noteIds)} AS note`;
  const versions = await findVersions(db, sql`history.id IN (${lastIds})`);
  return new Map(versions.map((version) => [version.noteId, version]));
}

async function findVersions(db: Queries, condition: Sql): Promise<KeptVersion[]> {
  type Row = Stored<Omit<KeptVersion, 'base' | 'files'>> &
    Pick<Base, 'files' | 'spent'> & { splices: string; baseId: number; ownFiles: string | null };
  const rows = await db.all<Row>(sql`
    SELECT ${LISTED}, splices, body, base_id AS baseId, history.files AS ownFiles, history_bases.files,
      (SELECT sum(length(splices)) FROM history WHERE base_id = history_bases.id) AS spent
    FROM history JOIN history_bases ON history_bases.id = base_id WHERE ${condition}`);
  return rows.map(({ splices, body, baseId, files, ownFiles, spent, ...version }) => ({
    ...version,
    ...parseListed(version),
    body: applySplices(body, JSON.parse(splices) as Splice[]),
    files: JSON.parse(ownFiles ?? files) as PastText['files'],
    base: { id: baseId, body, files, spent },
  }));
}

/** `lastOf` is what `loadLastVersions` gives for their notes. */
export async function insertVersions(
  tx: Transaction,
  versions: NewVersion[],
  lastOf: Map<string, KeptVersion>,
): Promise<void> {
  if (versions.length === 0) return;
  let lastBaseId = await tx.count(sql`SELECT coalesce(max(id), 0) FROM history_bases`);
  const [baseOf, newBases] = [new Map<string, Base>(), [] as [number, string, string][]];
  const storedAs = ({ noteId, body }: NewVersion, files: string) => {
    const base = baseOf.get(noteId) ?? lastOf.get(noteId)?.base;
    const splices = base ? JSON.stringify(splicesBetween(base.body, body)) : '';
    // Splices grow as a note moves away from its base, until a new base is the cheaper.
    if (base && base.spent + splices.length < body.length) {
      baseOf.set(noteId, { ...base, spent: base.spent + splices.length });
      return [base.id, splices, files === base.files ? null : files];
    }
    newBases.push([++lastBaseId, body, files]);
    baseOf.set(noteId, { id: lastBaseId, body, files, spent: 0 });
    return [lastBaseId, '[]', null];
  };
  const rows = await mapInTurns(tx.giveWay, versions, (it) => [
    ...[it.noteId, it.uid, it.audience && JSON.stringify(it.audience), it.state],
    ...[it.replacedAt, it.removedAt, it.editedAt, it.generation],
    ...[it.author && JSON.stringify(it.author), Number(it.isUnverified), it.title, it.body.length],
    ...storedAs(it, JSON.stringify(it.files)),
  ]);
  await tx.runBulk(newBases, (values) => sql`INSERT INTO history_bases VALUES ${values}`);
  await tx.runBulk(
    rows,
    (values) => sql`
      INSERT INTO history (note_id, uid, audience, state, replaced_at, removed_at, edited_at, generation,
        author, is_unverified, title, length, base_id, splices, files)
      VALUES ${values}`,
  );
}

/** The server must hear of it, unless it knows of a removal within the last hour. */
export async function markRemovedFrom(db: Queries, ids: number[], now: string): Promise<void> {
  if (ids.length === 0) return;
  await db.run(sql`
    UPDATE history SET removed_at = ${now}, state = iif(state IN ('whole', 'part'), 'due', state)
    WHERE id IN ${setOf(ids)} AND (removed_at IS NULL OR unixepoch(${now}) - unixepoch(removed_at) > 3600)`);
}

/** A version that has been marked by `markRemovedFrom` since it was read stays due. */
export function recordStates(
  db: Queries,
  versions: Pick<KeptVersion, 'id' | 'removedAt' | 'state'>[],
): Promise<void> {
  return db.runBulk(
    versions.map(({ id, removedAt, state }) => [id, removedAt, state]),
    (values) => sql`
      UPDATE history SET state = column3 FROM (VALUES ${values})
      WHERE id = column1 AND removed_at IS column2`,
  );
}

/** `condition` is about `note_id`. */
export function markDueAsWithoutRoom(db: Queries, condition: Sql): Promise<void> {
  return db.run(sql`UPDATE history SET state = 'no-room' WHERE state = 'due' AND ${condition}`);
}

export function retryRefusedVersions(db: Queries): Promise<void> {
  return db.run(sql`UPDATE history SET state = 'due' WHERE state IN ('no-room', 'refused')`);
}

export function offerVersionsAgain(db: Queries): Promise<void> {
  return db.run(sql`UPDATE history SET state = 'due' WHERE state != 'due'`);
}

export function moveHistory(db: Queries, fromNoteId: string, toNoteId: string): Promise<void> {
  return db.run(sql`UPDATE history SET note_id = ${toNoteId} WHERE note_id = ${fromNoteId}`);
}

export async function deleteVersions(db: Queries, ids: number[]): Promise<void> {
  if (ids.length > 0) await deleteWhere(db, sql`id IN ${setOf(ids)}`);
}

export async function deleteHistoryOf(db: Queries, noteIds: string[]): Promise<void> {
  if (noteIds.length > 0) await deleteWhere(db, sql`note_id IN ${setOf(noteIds)}`);
}

async function deleteWhere(db: Queries, condition: Sql) {
  const bases = await db.column<number>(
    sql`DELETE FROM history WHERE ${condition} RETURNING base_id`,
  );
  await db.run(sql`
    DELETE FROM history_bases WHERE id IN ${setOf(bases)}
      AND NOT EXISTS (SELECT 1 FROM history WHERE base_id = history_bases.id)`);
}
