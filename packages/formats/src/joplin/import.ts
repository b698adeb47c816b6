import { readText, type Entry } from '../archives/entries';
import { detached } from '../collections';
import { mimeOf, sendUnusedFiles, withExtension } from '../files';
import { toMarkdown } from '../html/convert';
import { parseHtml } from '../html/dom';
import { outlineEach, sendEach, type Importer, type Receiver } from '../importer';
import { paragraphs, sourceLine } from '../markdown/write';
import { fingerprint, idsIn, mapIds, type PlainFile, type PlainNote } from '../model';
import { extensionOf, folderOf, isClutter, nameOf } from '../paths';
import { ItemError, skipped } from '../problems';
import { parseTime, timeFromEpoch } from '../times';
import { parseExtras, UNFILED_NOTEBOOK, withWikiLinks } from './extras';
import { ITEM_TYPES, parseItem, type JoplinItem } from './items';

const HTML_MARKUP = '2';
const ITEMS_TRIED = 5;

type Item = JoplinItem & { id: string };

const isResource = ({ path }: Entry) => nameOf(folderOf(path)) === 'resources';
const isItem = (entry: Entry) =>
  extensionOf(entry.path) === 'md' && !isResource(entry) && !isClutter(nameOf(entry.path));

/** Other programs write JEX too, some with ids of another form. */
function idOf(written: string): string {
  return /^[0-9a-f]{32}$/.test(written) ? written : fingerprint(written);
}

/** JEX, and RAW, which is the same as a folder. */
export const joplin: Importer = {
  async recognises(entries) {
    let tried = 0;
    for (const entry of entries) {
      if (!/^[0-9a-f-]{32,36}\./i.test(nameOf(entry.path)) || !isItem(entry)) continue;
      if (parseItem(await readText(entry).catch(() => ''))) return true;
      if (++tried === ITEMS_TRIED) break;
    }
    return false;
  },

  async read(entries, receiver) {
    const blobs = entries.filter(isResource);
    const { notes, tagIds, others } = await survey(entries, receiver);
    const all = (type: keyof typeof ITEM_TYPES) =>
      others.filter(({ properties }) => properties.type_ === ITEM_TYPES[type]);

    for (const notebook of all('notebook').filter(({ id }) => id !== UNFILED_NOTEBOOK.id)) {
      const { id, title } = notebook;
      receiver.notebook({ id, title, parentId: parentOf(notebook), trashed: isTrashed(notebook) });
    }
    const usedTagIds = new Set([...tagIds.values()].flat());
    for (const { title, properties } of all('tag')) {
      const { group, position, query } = parseExtras(properties.application_data) ?? {};
      // Any other comes with its notes, unless their text has it.
      if (group ?? query ?? !usedTagIds.has(properties.id ?? ''))
        receiver.tag({ title, group, position, query });
    }
    const tagTitles = new Map(all('tag').map(({ properties, title }) => [properties.id, title]));
    const noteIds = new Set(notes.map(({ outline }) => outline.noteId));
    const files = filesOf(all('resource'), blobs, receiver);
    const unused = new Set(files.values());

    await sendEach(notes, receiver, async ({ entry, kept }) => {
      const item = kept ?? (await readItem(entry));
      const note = toNote(item);
      const isHere = (id: string) => noteIds.has(id) || files.has(id);
      const body = mapIds(note.body, (id) => (isHere(idOf(id)) ? idOf(id) : undefined));
      const targets = [
        ...idsIn(body),
        ...(parseExtras(item.properties.application_data)?.files ?? []),
      ];
      const used = targets.flatMap((id) => files.get(id) ?? []);
      for (const file of used) unused.delete(file);
      const tags = (tagIds.get(item.id) ?? []).flatMap((id) => tagTitles.get(id) ?? []);
      return { ...note, body, tags, files: used, links: targets.filter((id) => noteIds.has(id)) };
    });
    await sendUnusedFiles([...unused], receiver);
  },
};

async function readItem(entry: Entry): Promise<Item> {
  const text = await readText(entry).catch((error: unknown) => {
    // Only a vault can keep such a file as an attachment.
    throw error instanceof ItemError && error.reason === 'not-utf8'
      ? new Error('not UTF-8')
      : error;
  });
  const item = parseItem(text);
  if (!item) throw new Error('not a Joplin item');
  if (item.properties.encryption_applied === '1') throw new ItemError('encrypted');
  return { ...item, id: idOf(item.properties.id ?? '') };
}

/**
 * Notes and their taggings are many, so no more is kept of them than other items need. That goes for
 * `entries` too, which is left empty.
 */
async function survey(entries: Entry[], receiver: Receiver) {
  const [tagIds, others] = [new Map<string, string[]>(), [] as Item[]];
  const items: Entry[] = [];
  for (const entry of entries.splice(0)) {
    await receiver.giveWay();
    if (isItem(entry)) items.push(entry);
  }
  const notes = await outlineEach(items, receiver, readItem, (item) => {
    const { type_, note_id = '', tag_id = '' } = item.properties;
    if (type_ === ITEM_TYPES.note) return { noteId: item.id };
    if (type_ === ITEM_TYPES.noteTag) {
      const [noteId, tagId] = detached([idOf(note_id), tag_id] as const);
      tagIds.set(noteId, (tagIds.get(noteId) ?? []).concat(tagId));
    } else others.push(item);
    return undefined;
  });
  // The order in which files were packed must change nothing.
  for (const ids of tagIds.values()) ids.sort();
  return { notes, tagIds, others: others.sort((a, b) => (a.id < b.id ? -1 : 1)) };
}

const parentOf = ({ properties }: Item) =>
  properties.parent_id ? idOf(properties.parent_id) : undefined;
const isTrashed = ({ properties }: Item) => Number(properties.deleted_time) > 0;

function filesOf(resources: Item[], blobs: Entry[], receiver: Receiver): Map<string, PlainFile> {
  const blobsById = new Map(blobs.map((blob) => [nameOf(blob.path).split('.')[0], blob]));
  const files = new Map<string, PlainFile>();
  for (const { id, title, properties } of resources) {
    const blob = blobsById.get(properties.id);
    const given = properties.filename || title;
    const mime = properties.mime || mimeOf(blob?.path ?? given);
    const name = properties.filename || withExtension(title, mime);
    if (!blob) receiver.skip(skipped(name, 'file-missing'));
    else if (properties.encryption_blob_encrypted === '1')
      receiver.skip(skipped(name, 'encrypted'));
    else files.set(id, { id, name, mime, size: blob.size, chunks: () => blob.chunks() });
  }
  return files;
}

function toNote(item: Item): PlainNote {
  const { id, title, body, properties } = item;
  const extras = parseExtras(properties.application_data);
  const markdown = properties.markup_language === HTML_MARKUP ? toMarkdown(parseHtml(body)) : body;
  const dueAt = timeFromEpoch(Number(properties.todo_due));
  const [isTodo, todoDone] = [properties.is_todo === '1', Number(properties.todo_completed) > 0];
  // In Joplin the due date is also the alarm.
  const alarm = isTodo && !todoDone ? dueAt : undefined;
  return {
    id,
    title,
    body: paragraphs(
      extras ? withWikiLinks(markdown) : markdown,
      sourceLine(properties.source_url),
    ),
    notebookId: parentOf(item) === UNFILED_NOTEBOOK.id ? undefined : parentOf(item),
    trashed: isTrashed(item),
    createdAt: parseTime(properties.user_created_time) ?? parseTime(properties.created_time),
    updatedAt: parseTime(properties.user_updated_time) ?? parseTime(properties.updated_time),
    isTodo,
    todoDone,
    dueAt,
    reminderAt: extras ? parseTime(extras.reminderAt) : alarm,
    recurrence: extras?.recurrence,
    dailyDate: extras?.dailyDate,
    boardRanks: extras?.boardRanks,
    pinned: extras?.pinned ?? false,
    archived: extras?.archived,
  };
}
