// A version's body is stored as splices of a whole text that many versions share. Any version is read
// in one step, and any can be dropped without rewriting another.
import type { NoteText } from '../../model';
import { setOf, sql, type Queries, type Sql } from '../../store';
import { applySplices, splicesBetween, type Splice } from './splices';
import type { VersionSummary } from './thinning';

export interface PastVersion {
  id: number;
  editedAt: string;
}

export interface KeptVersion extends NoteText {
  id: number;
  noteId: string;
  replacedAt: string;
  /** `spent` is the size of all the splices that have been stored against it. */
  base: { id: number; body: string; spent: number };
}

export interface NewVersion extends NoteText, Omit<VersionSummary, 'id' | 'length'> {
  editedAt: string;
  /** That of the note's last version, if it has one. */
  base: KeptVersion['base'] | undefined;
}

/** Newest first. */
export function listVersions(db: Queries, noteId: string): Promise<PastVersion[]> {
  return db.all(
    sql`SELECT id, edited_at AS editedAt FROM history WHERE note_id = ${noteId} ORDER BY id DESC`,
  );
}

export function summariseVersions(db: Queries, noteIds: string[]): Promise<VersionSummary[]> {
  return db.all(sql`
    SELECT id, note_id AS noteId, replaced_at AS replacedAt, removed_at AS removedAt, length
    FROM history WHERE note_id IN ${setOf(noteIds)}`);
}

export async function loadVersion(db: Queries, id: number): Promise<KeptVersion | undefined> {
  return (await findVersions(db, sql`history.id = ${id}`))[0];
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
  type Row = Omit<KeptVersion, 'base'> & { splices: string; baseId: number; spent: number };
  const rows = await db.all<Row>(sql`
    SELECT history.id, note_id AS noteId, replaced_at AS replacedAt, title, splices, body,
      base_id AS baseId,
      (SELECT sum(length(splices)) FROM history WHERE base_id = history_bases.id) AS spent
    FROM history JOIN history_bases ON history_bases.id = base_id WHERE ${condition}`);
  return rows.map(({ splices, body, baseId, spent, ...version }) => ({
    ...version,
    body: applySplices(body, JSON.parse(splices) as Splice[]),
    base: { id: baseId, body, spent },
  }));
}

/** One at most for each note. */
export async function insertVersions(db: Queries, versions: NewVersion[]): Promise<void> {
  if (versions.length === 0) return;
  let lastBaseId = await db.count(sql`SELECT coalesce(max(id), 0) FROM history_bases`);
  const newBases: [number, string][] = [];
  const rows = versions.map(({ noteId, replacedAt, removedAt, editedAt, title, body, base }) => {
    const facts = [noteId, replacedAt, removedAt, editedAt, title, body.length];
    const splices = base ? JSON.stringify(splicesBetween(base.body, body)) : '';
    // Splices grow as a note moves away from its base, until a new base is the cheaper.
    if (base && base.spent + splices.length < body.length) return [...facts, base.id, splices];
    newBases.push([++lastBaseId, body]);
    return [...facts, lastBaseId, '[]'];
  });
  await db.runBulk(newBases, (values) => sql`INSERT INTO history_bases VALUES ${values}`);
  await db.runBulk(
    rows,
    (values) => sql`
      INSERT INTO history (note_id, replaced_at, removed_at, edited_at, title, length, base_id, splices)
      VALUES ${values}`,
  );
}

export async function markRemovedFrom(db: Queries, ids: number[], now: string): Promise<void> {
  if (ids.length > 0)
    await db.run(sql`UPDATE history SET removed_at = ${now} WHERE id IN ${setOf(ids)}`);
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
