import sql from 'sql-template-tag';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../model/dates';
import { ofType, type Content } from '../model/items';
import type { NotePayload } from '../model/payloads';
import { setOf } from '../store/sql';
import type { Transaction } from '../store/transaction';

/** Typing keeps a version this often. */
const TYPING_GAP_MS = 5 * MINUTE_MS;
/** An edit that removes this many characters always keeps the version before it. */
const LARGE_REMOVAL = 200;

/** Of the versions older than `age`, one in each `gap` is kept. */
const THINNING = [
  { age: 30 * DAY_MS, gap: 7 * DAY_MS },
  { age: DAY_MS, gap: DAY_MS },
  { age: HOUR_MS, gap: HOUR_MS / 2 },
];

interface Entry {
  id: number;
  noteId: string;
  replacedAt: string;
}

/** Keeps the text that these items replace. A note deleted for good takes its history with it. */
export async function recordHistory(
  tx: Transaction,
  items: Content[],
  before: ReadonlyMap<string, Content>,
  cause: 'typed' | 'received',
): Promise<void> {
  const replaced = ofType(items, 'note').flatMap(({ id, payload: next }) => {
    const old = before.get(id)?.payload as NotePayload | null | undefined;
    return old && (old.title !== next?.title || old.body !== next.body) ? { id, old, next } : [];
  });
  if (replaced.length === 0) return;

  const entries = await tx.all<Entry>(sql`
    SELECT id, note_id AS noteId, replaced_at AS replacedAt FROM history
    WHERE note_id IN ${setOf(replaced.map(({ id }) => id))} ORDER BY id`);
  const ageOf = (time: string) => Math.abs(tx.time.getTime() - Date.parse(time));
  const lastKept = new Map(entries.map(({ noteId, replacedAt }) => [noteId, replacedAt]));

  const kept = replaced.filter(({ id, old, next }) => {
    if (!next || !(old.title || old.body)) return false;
    const last = lastKept.get(id);
    const isDue = !last || ageOf(last) >= TYPING_GAP_MS;
    return isDue || cause === 'received' || old.body.length - next.body.length >= LARGE_REMOVAL;
  });
  await keepVersions(tx, kept);

  const deleted = new Set(replaced.filter(({ next }) => !next).map(({ id }) => id));
  const periods = new Set<string>();
  const dropped = entries.filter(({ noteId, replacedAt }) => {
    const gap = THINNING.find(({ age }) => ageOf(replacedAt) >= age)?.gap;
    if (deleted.has(noteId) || !gap) return deleted.has(noteId);
    const period = `${noteId} ${gap} ${Math.floor(Date.parse(replacedAt) / gap)}`;
    const isTaken = periods.has(period);
    periods.add(period);
    return isTaken;
  });
  if (dropped.length > 0) {
    await tx.run(sql`DELETE FROM history WHERE id IN ${setOf(dropped.map(({ id }) => id))}`);
  }
}

/** A version that is kept already is not kept again. */
export function keepVersions(
  tx: Transaction,
  versions: { id: string; old: NotePayload }[],
): Promise<void> {
  return tx.runBulk(
    versions.map(({ id, old }) => [id, tx.now, old.updatedAt, old.title, old.body]),
    (values) => sql`
      INSERT INTO history (note_id, replaced_at, edited_at, title, body)
      SELECT * FROM (VALUES ${values}) WHERE NOT EXISTS (
        SELECT 1 FROM history WHERE note_id = column1 AND edited_at = column3 AND title = column4 AND body = column5)`,
  );
}
