import { DAILY_NOTEBOOK_ID, localDate, newNotebook } from '../../model';
import { putItems, sql, type Queries, type Store, type Transaction } from '../../store';
import { topNotebooksNamed } from '../notebooks/notebooks';
import { createNote } from '../notes/create';
import { summariseNotes, type NoteSummary } from '../notes/list';
import { DAILY_NOTES } from './fold';
import { findDailyTemplate, fromTemplate } from './templates';

const NOTEBOOK = 'Daily';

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

  /** The notes of a month, given as YYYY-MM, latest first. */
  inMonth(month: string): Promise<NoteSummary[]> {
    return this.store.read(async (db) => {
      const ids = await db.column<string>(sql`
        SELECT id ${DAILY_NOTES} AND daily_date BETWEEN ${`${month}-01`} AND ${`${month}-31`}
        ORDER BY daily_date DESC`);
      return summariseNotes(db, ids);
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
