import { addDays, localDate, nameKey, startOfDay } from '../../model';
import { loadPayload, sql, type Queries, type Store, type Transaction } from '../../store';
import { NOTE_NAME } from '../../store/note-index';
import { BORROWED_ITEMS } from '../../trust';
import { ensureTopNotebook, topNotebooksNamed } from '../notebooks/notebooks';
import { createNote, type NewNote } from '../notes/create';
import { tagsOfNotes } from '../tags/tags';

const NOTEBOOK = 'Templates';
const DAILY = 'Daily';
const VARIABLE = /\{\{\s*(date|time|title|yesterday|tomorrow|weekday)(?::([^{}\n]+))?\s*\}\}/g;
const FORMAT_PART = /\[[^[\]]*\]|YYYY|YY|M{1,4}|DD?|d{3,4}|HH|mm/g;
const DEFAULT_FORMATS: Partial<Record<string, string>> = { time: 'HH:mm', weekday: 'dddd' };

/** Templates are ordinary notes in the notebook "Templates", so they sync and export like any. */
export class Templates {
  constructor(private readonly store: Store) {}

  list(): Promise<{ id: string; title: string }[]> {
    return this.store.read(listTemplates);
  }

  /** Starts a note from a template, and returns its id. */
  use(templateId: string, note: NewNote = {}): Promise<string> {
    return this.store.write(async (tx) =>
      createNote(tx, await fromTemplate(tx, templateId, localDate(tx.time), note)),
    );
  }

  create(body: string): Promise<string> {
    return this.store.write((tx) => createTemplate(tx, { body }));
  }

  /** The template of daily notes, which starts as `body` if there is none yet. */
  openDaily(body: string): Promise<string> {
    return this.store.write(
      async (tx) => (await findDailyTemplate(tx)) ?? createTemplate(tx, { title: DAILY, body }),
    );
  }
}

async function createTemplate(tx: Transaction, note: NewNote): Promise<string> {
  return createNote(tx, { ...note, notebookId: await ensureTopNotebook(tx, NOTEBOOK) });
}

async function listTemplates(db: Queries): Promise<{ id: string; title: string }[]> {
  return db.all(sql`
    SELECT id, ${NOTE_NAME} AS title FROM notes
    WHERE state = 'live' AND notebook_id IN ${await topNotebooksNamed(db, NOTEBOOK)}
      AND id NOT IN ${BORROWED_ITEMS}
    ORDER BY title_key, id`);
}

export async function findDailyTemplate(db: Queries): Promise<string | undefined> {
  return (await listTemplates(db)).find(({ title }) => nameKey(title) === nameKey(DAILY))?.id;
}

/** `note` with the template's text and tags, as of `day`. A title with variables is filled in too. */
export async function fromTemplate(
  tx: Transaction,
  templateId: string,
  day: string,
  note: NewNote,
): Promise<NewNote> {
  const template = await loadPayload(tx, 'note', templateId);
  if (!template) return note;
  const fill = (text: string, title: string) =>
    text.replace(VARIABLE, (_, name: string, format?: string) => {
      if (name === 'title') return title;
      const time = startOfDay(addDays(day, { yesterday: -1, tomorrow: 1 }[name] ?? 0));
      time.setHours(tx.time.getHours(), tx.time.getMinutes());
      return formatTime(time, format?.trim() ?? DEFAULT_FORMATS[name] ?? 'YYYY-MM-DD');
    });
  const title = note.title ?? fill(template.title, '');
  const tags = (await tagsOfNotes(tx, [templateId], 'filed')).map((tag) => tag.title);
  return {
    ...note,
    title,
    body: fill(template.body, title),
    tags: [...tags, ...(note.tags ?? [])],
    isTodo: template.isTodo,
  };
}

/** The letters are Moment's, which templates from Obsidian and Joplin use. */
function formatTime(time: Date, format: string): string {
  const named = (options: Intl.DateTimeFormatOptions) => time.toLocaleDateString([], options);
  const numbers: Partial<Record<string, number>> = {
    ...{ Y: time.getFullYear(), M: time.getMonth() + 1, D: time.getDate() },
    ...{ H: time.getHours(), m: time.getMinutes() },
  };
  return format.replace(FORMAT_PART, (part) => {
    const length = part.length > 3 ? 'long' : 'short';
    if (part.startsWith('[')) return part.slice(1, -1);
    if (part.startsWith('d')) return named({ weekday: length });
    if (part.startsWith('MMM')) return named({ month: length });
    const digits = String(numbers[part.charAt(0)]).padStart(part.length, '0');
    return part === 'YY' ? digits.slice(-2) : digits;
  });
}
