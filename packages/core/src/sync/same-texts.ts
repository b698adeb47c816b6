import type { WriteId } from '@shn/protocol';
import sql from 'sql-template-tag';
import type { Version } from '../model/items';
import type { NotePayload } from '../model/payloads';
import { sameText } from '../model/text';
import { setOf, type Queries } from '../store/sql';
import type { Transaction } from '../store/transaction';

// A write such as the move to Trash leaves a note's text alone, so two devices can know one text by
// different writes. Each remembers the latest run of such writes.

const LONGEST_RUN = 8;

export interface NoteWrite {
  noteId: string;
  writeId: WriteId;
}

/** By note, the writes that are known to have the text of the given one, which is among them. */
export async function findWritesWithSameText(
  db: Queries,
  writes: NoteWrite[],
): Promise<Map<string, WriteId[]>> {
  const rows = await db.all<{ noteId: string; run: string }>(sql`
    SELECT note_id AS noteId, write_ids AS run FROM same_texts
    WHERE note_id IN ${setOf(writes.map(({ noteId }) => noteId))}`);
  const runs = new Map(rows.map(({ noteId, run }) => [noteId, JSON.parse(run) as WriteId[]]));
  return new Map(
    writes.map(({ noteId, writeId }) => {
      const run = runs.get(noteId);
      return [noteId, run?.includes(writeId) ? run : [writeId]];
    }),
  );
}

export async function recordSameTexts(
  tx: Transaction,
  versions: Version[],
  before: ReadonlyMap<string, Version>,
): Promise<void> {
  const steps = versions.flatMap(({ id, type, payload, lineage }) => {
    const old = before.get(id);
    const isSame =
      type === 'note' && payload && old?.payload && sameText(payload, old.payload as NotePayload);
    return isSame ? { noteId: id, writeId: old.lineage[0], next: lineage[0] } : [];
  });
  if (steps.length === 0) return;
  const runs = await findWritesWithSameText(tx, steps);
  await tx.runBulk(
    steps.map(({ noteId, next }) => [
      noteId,
      JSON.stringify([...(runs.get(noteId) ?? []), next].slice(-LONGEST_RUN)),
    ]),
    (values) => sql`REPLACE INTO same_texts VALUES ${values}`,
  );
}
