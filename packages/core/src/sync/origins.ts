import type { WriteId } from '@shn/protocol';
import sql from 'sql-template-tag';
import type { Version } from '../model/items';
import type { NotePayload } from '../model/payloads';
import { sameText, type NoteText } from '../model/text';
import { setOf, type Queries } from '../store/sql';
import type { Transaction } from '../store/transaction';
import { findWritesWithSameText, type NoteWrite } from './same-texts';

// Two devices that each bring a note back from a deletion share only its tombstone, which has no text
// to merge against. So each names, in `revivedFrom`, the writes that had the text which it came back
// from, and keeps that text until the server has the note.

/** The write from which this device brings a note back. */
export interface Origin extends NoteWrite {
  text: NoteText;
}

/** Returns each note's `revivedFrom`, by its id. */
export async function keepOrigins(
  tx: Transaction,
  origins: Origin[],
): Promise<Map<string, WriteId[]>> {
  const names = await findWritesWithSameText(tx, origins);
  await tx.runBulk(
    origins.map(({ noteId, text }) => [
      noteId,
      JSON.stringify(names.get(noteId)),
      text.title,
      text.body,
    ]),
    (values) => sql`REPLACE INTO origins VALUES ${values}`,
  );
  return names;
}

/** The note as it is to be written on top of its tombstone. */
export async function revive(
  tx: Transaction,
  note: NotePayload,
  origin: Origin,
): Promise<NotePayload> {
  return { ...note, revivedFrom: (await keepOrigins(tx, [origin])).get(origin.noteId) };
}

/** A note that is deleted again takes its origin with it. */
export async function forgetOrigins(tx: Transaction, versions: Version[]): Promise<void> {
  const ids = versions.filter(({ payload }) => !payload).map(({ id }) => id);
  if (ids.length > 0) await tx.run(sql`DELETE FROM origins WHERE note_id IN ${setOf(ids)}`);
}

/** The text that this device brought a note back from, if each version came from it or still has it. */
export async function findSharedOrigin(
  db: Queries,
  noteId: string,
  versions: NotePayload[],
): Promise<NoteText | null> {
  const origin = await db.first<NoteText & { names: string }>(
    sql`SELECT write_ids AS names, title, body FROM origins WHERE note_id = ${noteId}`,
  );
  if (!origin) return null;
  const names = JSON.parse(origin.names) as WriteId[];
  const cameFromIt = (note: NotePayload) =>
    sameText(note, origin) || note.revivedFrom?.some((writeId) => names.includes(writeId));
  return versions.every(cameFromIt) ? origin : null;
}
