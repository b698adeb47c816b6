import { previewLinesOf } from '@shn/markdown/text';
import { DAILY_NOTEBOOK_ID, localDate, newNotebook } from '../../model';
import {
  loadPayload,
  putItems,
  sql,
  type Queries,
  type Store,
  type Transaction,
} from '../../store';
import { topNotebooksNamed } from '../notebooks/notebooks';
import { createNote } from '../notes/create';
import { summariseNotes, type NoteSummary } from '../notes/list';
import { DAILY_NOTES } from './fold';
import { findDailyTemplate, fromTemplate } from './templates';

const NOTEBOOK = 'Daily';

export interface DailyNote {
  id: string;
  day: string;
}

export interface JournalEntry {
  note: NoteSummary;
  /** Its start, as plain text. */
  lines: string[];
}

/** One note for each day. Days are YYYY-MM-DD on the device's own calendar. */
export class Daily {
  constructor(private readonly store: Store) {}

  /** The id of that day's note, or of today's. It is created if need be. */
  open(day?: string): Promise<string> {
    return this.store.write(async (tx) => {
      const dailyDate = day ?? localDate(tx.time);
      const found = await findNote(tx, dailyDate);
      if (found) return found;
      const note = { title: dailyDate, dailyDate, notebookId: await ensureNotebook(tx) };
      const template = await findDailyTemplate(tx);
      return createNote(tx, template ? await fromTemplate(tx, template, dailyDate, note) : note);
    });
  }

  find(day: string): Promise<string | null> {
    return this.store.read((db) => findNote(db, day));
  }

  /** Every day that has a note, latest first. */
  list(): Promise<DailyNote[]> {
    return this.store.read((db) =>
      db.all(sql`SELECT id, daily_date AS day ${DAILY_NOTES} ORDER BY daily_date DESC`),
    );
  }

  /** What the journal shows of a note. Null if it has gone. */
  entry(id: string): Promise<JournalEntry | null> {
    return this.store.read(async (db) => {
      const [[note], content] = [await summariseNotes(db, [id]), await loadPayload(db, 'note', id)];
      if (!note || !content) return null;
      const lines = previewLinesOf(content.body);
      // A template's heading that names the day says nothing beside the journal's own date.
      const date = Number(note.dailyDate?.slice(8));
      const isDated = new RegExp(String.raw`^\s*#{1,6} .{0,30}\b0?${date}\b`).test(content.body);
      return { note, lines: isDated ? lines.slice(1) : lines };
    });
  }

  /** The nearest days on either side that have a note. */
  async around(day: string): Promise<Record<'previous' | 'next', string | null>> {
    const [previous = null, next = null] = await this.store.read((db) =>
      db.column<string | null>(sql`
        SELECT max(daily_date) AS day ${DAILY_NOTES} AND daily_date < ${day}
        UNION ALL SELECT min(daily_date) ${DAILY_NOTES} AND daily_date > ${day}`),
    );
    return { previous, next };
  }
}

async function findNote(db: Queries, day: string): Promise<string | null> {
  const [id = null] = await db.column<string | null>(
    sql`SELECT min(id) ${DAILY_NOTES} AND daily_date = ${day}`,
  );
  return id;
}

/** The user may have renamed the notebook, or imported one of that name. */
async function ensureNotebook(tx: Transaction): Promise<string> {
  const [found] = await tx.column<string>(sql`
    SELECT id FROM notebooks
    WHERE id = ${DAILY_NOTEBOOK_ID} AND deleted_at IS NULL OR id IN ${await topNotebooksNamed(tx, NOTEBOOK)}
    ORDER BY id`);
  if (!found) await putItems(tx, [newNotebook(DAILY_NOTEBOOK_ID, NOTEBOOK, null, tx.now)]);
  return found ?? DAILY_NOTEBOOK_ID;
}
