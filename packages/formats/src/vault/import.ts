import { readText, type Entry } from '../archives/entries';
import { fileOf, sendUnusedFiles } from '../files';
import { attempt, sendEach, type Importer, type Receiver } from '../importer';
import type { PlainFile } from '../model';
import { sendNotebookPath } from '../notebooks';
import { commonFolder, folderOf, isClutter, partsOf } from '../paths';
import { findDailyNotes } from './daily-notes';
import { VaultLinks } from './links';
import { emptyManifest, FILES_FOLDER, MANIFEST_PATH, manifestSchema } from './manifest';
import type { Manifest } from './manifest';
import { findNotes, isMarkdown, outsideTrash, readNote, type VaultNote } from './notes';
import type { Flavour } from './properties';

const isResource = ({ path }: Entry) => partsOf(folderOf(path)).includes(FILES_FOLDER);

export const isOwnExport = (entries: Entry[]): boolean =>
  entries.some(({ path }) => path.endsWith(MANIFEST_PATH));

/** An Obsidian vault, Joplin's Markdown with front matter, this app's export, or any loose Markdown. */
export function vault(chosen?: Flavour): Importer {
  return {
    recognises: (entries) =>
      Promise.resolve(
        isOwnExport(entries) ||
          entries.some((entry) => isMarkdown(entry) && !isClutter(outsideTrash(entry.path))),
      ),

    async read(entries, receiver) {
      const wrapper = removeWrapper(entries);
      const manifest = await readManifest(entries, receiver);
      await receiver.giveWay();
      const visible = entries.filter(({ path }) => !isClutter(outsideTrash(path)));
      const { notes, flavour } = await findNotes(
        visible.filter((entry) => !isResource(entry)),
        receiver,
        chosen ??
          (entries.some(({ path }) => path.startsWith('.obsidian/')) ? 'obsidian' : undefined),
      );
      await receiver.giveWay();
      const foreign = notes.filter(({ isOwn }) => !isOwn);
      const dailyNotes = new Set(await findDailyNotes(foreign, entries));

      const files = filesOf(visible, notes, manifest);
      const unused = new Set([...files].flatMap(([path, file]) => (isClutter(path) ? [] : file)));
      await receiver.giveWay();
      const links = new VaultLinks(notes, files);
      const notebookAt = sendNotebooks(manifest, receiver);
      // Joplin keeps every note in a notebook, so a folder around loose notes is one.
      const isNotebook = flavour === 'joplin' && foreign.some(({ path }) => !path.includes('/'));
      const top = isNotebook ? partsOf(wrapper).slice(-1) : [];

      await sendEach(notes, receiver, async (found) => {
        const { id, title, path, trashed } = found;
        const note = await readNote(found, flavour);
        const linked = links.resolve(found, note.body);
        const used = [
          ...linked.files,
          ...(manifest.unlinked[id] ?? []).flatMap((held) => files.get(held) ?? []),
        ];
        for (const file of used) unused.delete(file);
        return {
          ...note,
          ...linked,
          ...{ id, title, trashed },
          dailyDate: dailyNotes.has(found) ? title : note.dailyDate,
          files: used,
          notebookId: notebookAt([...top, ...partsOf(folderOf(outsideTrash(path)))]),
        };
      });
      await sendUnusedFiles([...unused], receiver);
    },
  };
}

/** Takes the folder that holds everything off each path, and returns it. */
function removeWrapper(entries: Entry[]): string {
  const wrapper = commonFolder(entries.map(({ path }) => path.replace(/(^|\/)\..*/, '$1.')));
  if (wrapper) for (const entry of entries) entry.path = entry.path.slice(wrapper.length + 1);
  return wrapper;
}

async function readManifest(entries: Entry[], receiver: Receiver): Promise<Manifest> {
  const entry = entries.find(({ path }) => path === MANIFEST_PATH);
  const parse = async (file: Entry) => manifestSchema.parse(JSON.parse(await readText(file)));
  return (entry && (await attempt(receiver, entry.path, () => parse(entry)))) ?? emptyManifest();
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
