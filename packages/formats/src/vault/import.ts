import { peekText, readText, type Entry } from '../archives/entries';
import { fileOf, sendUnusedFiles } from '../files';
import { toMarkdown } from '../html/convert';
import { parseHtml } from '../html/dom';
import { attempt, readEach, sendEach, type Importer, type Receiver } from '../importer';
import { inlineTags } from '../markdown/links';
import { fingerprint, type PlainFile } from '../model';
import { sendNotebookPath } from '../notebooks';
import { commonFolder, extensionOf, folderOf, isHidden, partsOf, stemOf } from '../paths';
import { timeFromEpoch } from '../times';
import { findDailyNotes } from './daily-notes';
import { FrontMatter } from './front-matter';
import { VaultLinks, type LinkableNote } from './links';
import {
  emptyManifest,
  FILES_FOLDER,
  MANIFEST_PATH,
  manifestSchema,
  TRASH_FOLDER,
} from './manifest';
import type { Manifest } from './manifest';
import { readProperties, type Flavour, type ParsedNote } from './properties';

interface TextFile {
  entry: Entry;
  text: string;
  front: FrontMatter;
}

type VaultNote = Omit<ParsedNote, 'id' | 'title'> & LinkableNote & { entry: Entry };

const isMarkdown = ({ path }: Entry) => ['md', 'markdown'].includes(extensionOf(path));
const isHtml = ({ path }: Entry) => extensionOf(path) === 'html';
const isResource = ({ path }: Entry) => partsOf(folderOf(path)).includes(FILES_FOLDER);
const outsideTrash = (path: string) => path.replace(`${TRASH_FOLDER}/`, '');

export const isOwnExport = (entries: Entry[]): boolean =>
  entries.some(({ path }) => path.endsWith(MANIFEST_PATH));

/** An Obsidian vault, Joplin's Markdown with front matter, this app's export, or any loose Markdown. */
export function vault(chosen?: Flavour): Importer {
  return {
    recognises: (entries) =>
      Promise.resolve(
        isOwnExport(entries) ||
          entries.some((entry) => isMarkdown(entry) && !isHidden(outsideTrash(entry.path))),
      ),

    async read(all, receiver) {
      const { entries, wrapper } = withoutWrapper(all);
      const manifest = await readManifest(entries, receiver);
      const visible = entries.filter(({ path }) => !isHidden(outsideTrash(path)));
      const texts = await readEach(
        visible.filter((entry) => !isResource(entry)),
        receiver,
        readNoteFile,
      );
      const flavour = chosen ?? flavourOf(texts, entries);
      const notes = await parseNotes(texts, flavour, receiver);

      const dailyNotes = await findDailyNotes(
        notes.filter(({ isOwn }) => !isOwn),
        entries,
      );
      for (const note of dailyNotes) note.dailyDate = note.title;

      const files = filesOf(visible, notes, manifest);
      const unused = new Set([...files].flatMap(([path, file]) => (isHidden(path) ? [] : file)));
      const links = new VaultLinks(notes, files);
      const notebookAt = sendNotebooks(manifest, receiver);
      // Joplin keeps every note in a notebook, so a folder around loose notes is one.
      const isNotebook =
        flavour === 'joplin' && notes.some(({ path, isOwn }) => !isOwn && !path.includes('/'));
      const top = isNotebook ? partsOf(wrapper).slice(-1) : [];

      await sendEach(notes, receiver, (found) => {
        const { entry, path, isOwn, ...note } = found;
        const linked = links.resolve(found, note.body);
        const used = [
          ...linked.files,
          ...(manifest.unlinked[note.id] ?? []).flatMap((held) => files.get(held) ?? []),
        ];
        for (const file of used) unused.delete(file);
        return {
          ...note,
          ...linked,
          files: used,
          notebookId: notebookAt([...top, ...partsOf(folderOf(outsideTrash(path)))]),
        };
      });
      await sendUnusedFiles([...unused], receiver);
    },
  };
}

function withoutWrapper(entries: Entry[]): { entries: Entry[]; wrapper: string } {
  const wrapper = commonFolder(entries.map(({ path }) => path.replace(/(^|\/)\..*/, '$1.')));
  const start = wrapper ? wrapper.length + 1 : 0;
  return {
    wrapper,
    entries: entries.map((entry) => ({ ...entry, path: entry.path.slice(start) })),
  };
}

async function readManifest(entries: Entry[], receiver: Receiver): Promise<Manifest> {
  const entry = entries.find(({ path }) => path === MANIFEST_PATH);
  const parse = async (file: Entry) => manifestSchema.parse(JSON.parse(await readText(file)));
  return (entry && (await attempt(receiver, entry.path, () => parse(entry)))) ?? emptyManifest();
}

/** An HTML file is a note only if it has front matter, as Joplin's do. */
async function readNoteFile(entry: Entry): Promise<TextFile | undefined> {
  if (!isMarkdown(entry) && !(isHtml(entry) && (await peekText(entry)).startsWith('---')))
    return undefined;
  const text = await readText(entry);
  return { entry, text, front: new FrontMatter(text) };
}

const JOPLIN_TIME = /^updated: \d{4}-\d\d-\d\d \d\d:\d\d:\d\dZ$/m;

function flavourOf(texts: TextFile[], entries: Entry[]): Flavour {
  if (entries.some(({ path }) => path.startsWith('.obsidian/'))) return 'obsidian';
  const allTitled = texts.every(({ front }) => front.has('title'));
  const hasJoplinTimes = texts.some(({ text }) => JOPLIN_TIME.test(text));
  const hasWikiLinks = texts.some(({ text }) => text.includes('[['));
  return allTitled && (hasJoplinTimes || !hasWikiLinks) ? 'joplin' : 'obsidian';
}

async function parseNotes(
  texts: TextFile[],
  flavour: Flavour,
  receiver: Receiver,
): Promise<VaultNote[]> {
  const notes = new Map<string, VaultNote>();
  for (const file of texts) {
    const note = await attempt(receiver, file.entry.path, () => parseNote(file, flavour));
    // A copy of an exported file has the id of the original.
    const id = note && notes.has(note.id) ? fingerprint(note.id, note.path) : note?.id;
    if (note && id) notes.set(id, { ...note, id });
  }
  return [...notes.values()];
}

function parseNote({ entry, text, front }: TextFile, flavour: Flavour): VaultNote {
  const { path } = entry;
  const { id, title = stemOf(path), ...parsed } = readProperties(front, flavour, stemOf(path));
  const place = { entry, path, title, trashed: path !== outsideTrash(path) };
  if (id) return { ...parsed, ...place, id, isOwn: true };

  return {
    ...parsed,
    ...place,
    // The text is part of it, since two vaults may well have a file of the same name.
    id: fingerprint('vault', path, text),
    isOwn: false,
    body: isHtml(entry) ? htmlToMarkdown(parsed.body) : parsed.body,
    tags: [...(parsed.tags ?? []), ...(flavour === 'obsidian' ? inlineTags(front.content) : [])],
    updatedAt: parsed.updatedAt ?? timeFromEpoch(entry.modifiedAt?.getTime()),
  };
}

function htmlToMarkdown(text: string): string {
  const { content } = new FrontMatter(text);
  return text.slice(0, text.length - content.length) + toMarkdown(parseHtml(content));
}

/** Everything that did not become a note, by path. */
function filesOf(entries: Entry[], notes: VaultNote[], manifest: Manifest): Map<string, PlainFile> {
  const noteEntries = new Set(notes.map(({ entry }) => entry));
  const others = entries.filter((entry) => !noteEntries.has(entry));
  return new Map(
    others.map((entry) => [entry.path, { ...fileOf(entry), ...manifest.files[entry.path] }]),
  );
}

/** Returns the way to find the notebook of a folder. */
function sendNotebooks(
  manifest: Manifest,
  receiver: Receiver,
): (folders: string[]) => string | undefined {
  const ids = new Map<string, string | undefined>();
  for (const { folder, ...notebook } of manifest.notebooks) {
    receiver.notebook(notebook);
    ids.set(folder, notebook.id);
  }
  for (const tag of manifest.tags) receiver.tag(tag);
  return (folders) => {
    const folder = folders.join('/');
    if (!ids.has(folder)) ids.set(folder, sendNotebookPath(receiver, folders));
    return ids.get(folder);
  };
}
