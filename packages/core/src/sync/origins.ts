import type { WriteId } from '@shn/protocol';
import sql from 'sql-template-tag';
import type { NotePayload } from '../model/payloads';
import { sameText, type NoteText } from '../model/text';
import type { Queries } from '../store/sql';
import type { Transaction } from '../store/transaction';

// Two devices that each bring a note back from a deletion share only its tombstone, which has no text
// to merge against. So each names its origin in `revivedFrom`, and keeps that write's text until the
// server has the note.

/** The write from which this device brings a note back. */
export interface Origin {
  noteId: string;
  writeId: WriteId;
  text: NoteText;
}

export function keepOrigins(tx: Transaction, origins: Origin[]): Promise<void> {
  return tx.runBulk(
    origins.map(({ noteId, writeId, text }) => [noteId, writeId, text.title, text.body]),
    (values) => sql`REPLACE INTO origins VALUES ${values}`,
  );
}

/** The note as it is to be written on top of its tombstone. */
export async function revive(
  tx: Transaction,
  note: NotePayload,
  origin: Origin,
): Promise<NotePayload> {
  await keepOrigins(tx, [origin]);
  return { ...note, revivedFrom: origin.writeId };
}

/** The text of this device's origin for a note, if each version came from that write or has its text. */
export async function findSharedOrigin(
  db: Queries,
  noteId: string,
  versions: NotePayload[],
): Promise<NoteText | null> {
  const origin = await db.first<NoteText & Pick<Origin, 'writeId'>>(
    sql`SELECT write_id AS writeId, title, body FROM origins WHERE note_id = ${noteId}`,
  );
  if (!origin) return null;
  const { writeId, ...text } = origin;
  return versions.every((note) => note.revivedFrom === writeId || sameText(note, text))
    ? text
    : null;
}
