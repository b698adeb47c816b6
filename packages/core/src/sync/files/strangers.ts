// Anyone on the server can share a note, and must not be able to fill a device with its files.
import { LIMITS, type NamedPerson } from '@shn/protocol';
import { dequal } from 'dequal';
import { DeviceValue, sql, type Transaction } from '../../store';
import { BORROWED_SPACES, lenderOf } from '../../trust';

/** The addresses of those whom this account had not accepted, when the server last named them. */
const strangers = new DeviceValue<string[]>('strangers');

export async function takeInStrangers(tx: Transaction, people: NamedPerson[] = []): Promise<void> {
  if (people.length < 2) return;
  const before = (await strangers.get(tx)) ?? [];
  const unnamed = before.filter((email) => !people.some((person) => person.email === email));
  const after = [
    ...unnamed,
    ...people.flatMap(({ email, isStranger }) => (isStranger ? email : [])),
  ].sort();
  if (!dequal(after, before)) await strangers.set(tx, after);
}

const LENDER = lenderOf(sql`note.id`, 'email');

/** The files of each stranger who shares more than may arrive unasked. They come when they are opened. */
export const UNASKED_FILES = sql`(SELECT id FROM (
  SELECT file_id AS id, total(file ->> 'size') OVER (PARTITION BY ${LENDER}) AS bytes
  FROM ${BORROWED_SPACES} AS note CROSS JOIN notes ON notes.id = note.id
    CROSS JOIN note_files ON note_row = row CROSS JOIN files ON files.id = file_id
  WHERE ${LENDER} IN (SELECT value FROM json_each(${strangers.json}))
) WHERE bytes > ${LIMITS.fromStranger.bytes})`;
