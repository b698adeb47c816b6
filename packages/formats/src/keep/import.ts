import * as z from 'zod';
import { readText, type Entry } from '../archives/entries';
import { fileLink, fileOf, sendUnusedFiles } from '../files';
import { toMarkdown } from '../html/convert';
import { parseHtml } from '../html/dom';
import { readEach, sendEach, type Importer } from '../importer';
import { fromPlainText, link, paragraphs, task } from '../markdown/write';
import { fingerprint, type PlainFile, type PlainNote } from '../model';
import { sendNotebookPath } from '../notebooks';
import {
  extensionOf,
  folderOf,
  isClutter,
  nameOf,
  pathKey,
  stemOf,
  withoutExtension,
} from '../paths';
import { skipped } from '../problems';
import { timeFromEpoch } from '../times';

const text = z.string().catch('');
const flag = z.boolean().catch(false);
const microseconds = z.coerce.number().catch(0);
const listOf = <Shape extends z.ZodRawShape>(shape: Shape) => z.array(z.object(shape)).nullish();

const noteSchema = z.object({
  title: text,
  textContent: text,
  textContentHtml: text,
  listContent: listOf({ text, textHtml: text, isChecked: flag }),
  labels: listOf({ name: text }),
  attachments: listOf({ filePath: text, mimetype: text }),
  annotations: listOf({ url: text, title: text }),
  isPinned: flag,
  isArchived: flag,
  isTrashed: flag,
  createdTimestampUsec: microseconds,
  userEditedTimestampUsec: microseconds,
});
type KeepNote = z.infer<typeof noteSchema>;

/** Folder names are translated, so a note is known by its fields. */
const NOTE_FIELD = /"(userEditedTimestampUsec|isTrashed|textContent|listContent)"\s*:/;
const JSON_FILES_TRIED = 200;

const isJson = ({ path }: Entry) => extensionOf(path) === 'json' && !isClutter(path);

export const keep: Importer = {
  async recognises(entries) {
    const isVaultNote = ({ path }: Entry) =>
      extensionOf(path) === 'md' && !/(^|\/)Takeout\//.test(path);
    if (entries.some(isVaultNote)) return false;
    // A Takeout may hold other products too, with very many files.
    const likelyFirst = entries.filter(isJson).sort((a, b) => rank(a) - rank(b));
    for (const entry of likelyFirst.slice(0, JSON_FILES_TRIED)) {
      if (NOTE_FIELD.test(await readText(entry).catch(() => ''))) return true;
    }
    return false;
  },

  async read(entries, receiver) {
    const notes = await readEach(entries.filter(isJson), receiver, async (entry) => {
      const json = await readText(entry);
      if (!NOTE_FIELD.test(json) && rank(entry) > 0) return undefined;
      return { entry, note: noteSchema.parse(JSON.parse(json)) };
    });

    const folders = new Set(notes.map(({ entry }) => folderOf(entry.path)));
    const stems = new Set(notes.map(({ entry }) => withoutExtension(entry.path)));
    const isTwin = (path: string) =>
      ['json', 'html'].includes(extensionOf(path)) && stems.has(withoutExtension(path));
    const others = entries.filter(
      ({ path }) => folders.has(folderOf(path)) && !isClutter(path) && !isTwin(path),
    );
    const byName = new Map(others.map((entry) => [pathKey(nameOf(entry.path)), entry]));
    const byStem = new Map(others.map((entry) => [pathKey(stemOf(entry.path)), entry]));
    const unused = new Set(others.filter(({ path }) => nameOf(path) !== 'Labels.txt'));

    await sendEach(notes, receiver, ({ entry, note }) => {
      const files = (note.attachments ?? []).flatMap(({ filePath, mimetype }) => {
        // A note may say .jpeg where the file says .jpg.
        const media =
          byName.get(pathKey(nameOf(filePath))) ?? byStem.get(pathKey(stemOf(filePath)));
        if (!media) receiver.skip(skipped(filePath, 'file-missing'));
        else unused.delete(media);
        return media ? fileOf(media, mimetype) : [];
      });
      const path = note.isArchived ? ['Google Keep', 'Archive'] : ['Google Keep'];
      return { ...toNote(entry, note, files), notebookId: sendNotebookPath(receiver, path) };
    });
    await sendUnusedFiles(
      [...unused].map((entry) => fileOf(entry)),
      receiver,
    );
  },
};

const rank = ({ path }: Entry) => (/(keep|notizen)\/[^/]+$/i.test(path) ? 0 : 1);

function toNote(entry: Entry, note: KeepNote, files: PlainFile[]): PlainNote {
  const items = (note.listContent ?? []).map((item) =>
    task(format(item.text, item.textHtml), item.isChecked),
  );
  const savedLinks = (note.annotations ?? [])
    .filter(({ url }) => url)
    .map(({ url, title }) => `- ${link(title || url, url)}`);
  const body = paragraphs(
    format(note.textContent, note.textContentHtml),
    items.join('\n'),
    ...files.map(fileLink),
    savedLinks.join('\n'),
  );
  const identity = [nameOf(entry.path), note.title, String(note.createdTimestampUsec)];
  return {
    id: fingerprint(
      'keep',
      ...identity,
      note.textContent,
      ...items,
      ...files.map(({ name }) => name),
    ),
    title: note.title.trim(),
    body,
    files,
    tags: (note.labels ?? []).map(({ name }) => name),
    pinned: note.isPinned,
    trashed: note.isTrashed,
    createdAt: timeFromEpoch(note.createdTimestampUsec / 1000),
    updatedAt: timeFromEpoch(note.userEditedTimestampUsec / 1000),
  };
}

/** Only the HTML has the formatting. In it each paragraph is one line. */
function format(plain: string, html: string): string {
  const formatted = toMarkdown(parseHtml(html.replace(/<(\/?)p\b/g, '<$1div')));
  return formatted || fromPlainText(plain).replace(/^\n+/, '').trimEnd();
}
