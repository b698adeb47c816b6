import * as z from 'zod';
import { readText, type Entry } from '../archives/entries';
import { groupBy } from '../collections';
import { partsOf } from '../paths';
import { isCalendarDate } from '../times';
import type { LinkableNote } from './links';

const SETTINGS_PATH = '.obsidian/daily-notes.json';
const settingsSchema = z.object({ folder: z.string() });

/**
 * Notes named by a date, in the folder that the vault keeps its days in. A day has one note, so a
 * date that several notes carry, as minutes of meetings may, makes none of them that note.
 */
export async function findDailyNotes<Note extends LinkableNote>(
  notes: Note[],
  entries: Entry[],
): Promise<Note[]> {
  const settings = entries.find(({ path }) => path === SETTINGS_PATH);
  const folder = settings ? await readFolder(settings).catch(() => '') : '';
  const dated = notes.filter(
    ({ title, path, trashed }) => !trashed && isCalendarDate(title) && path.startsWith(folder),
  );
  return [...groupBy(dated, ({ title }) => title).values()]
    .filter(({ length }) => length === 1)
    .flat();
}

/** With its closing slash, or empty for the whole vault. */
async function readFolder(settings: Entry): Promise<string> {
  const { folder } = settingsSchema.parse(JSON.parse(await readText(settings)));
  return partsOf(folder.normalize('NFC'))
    .map((name) => `${name}/`)
    .join('');
}
