import { textEntry, type Entry } from '../archives/entries';
import { rewriteLinks } from '../markdown/links';
import type { Library, PlainFile } from '../model';
import {
  folderOf,
  pathKey,
  percentEncoded,
  relativePath,
  stemOf,
  withoutExtension,
} from '../paths';
import { headingsByTitle } from '../titles';
import { FileNames } from './file-names';
import { emptyManifest, FILES_FOLDER, MANIFEST_PATH, TRASH_FOLDER } from './manifest';
import { printNote } from './properties';

/** The files of a folder of Markdown that opens as an Obsidian vault. */
export async function* vaultEntries(library: Library): AsyncGenerator<Entry> {
  const tags = library.tags.flatMap(({ isInText, ...tag }) => (isInText ? [] : tag));
  const manifest = { ...emptyManifest(), tags };
  const names = new FileNames();
  names.claim('', FILES_FOLDER);

  /** Of notebooks, notes and files, by id. */
  const paths = new Map<string | undefined, string>();
  for (const notebook of library.notebooks) {
    const folder = names.claim(paths.get(notebook.parentId) ?? '', notebook.title);
    paths.set(notebook.id, folder);
    manifest.notebooks.push({ ...notebook, folder });
  }
  for (const { id, title, name = title, notebookId, trashed } of library.headings) {
    const folder = `${trashed ? TRASH_FOLDER : ''}/${paths.get(notebookId) ?? ''}`;
    paths.set(id, names.claim(folder, name, '.md'));
  }

  const byTitle = headingsByTitle(library.headings);
  for await (const note of library.notes) {
    const files = note.files ?? [];
    for (const file of files) {
      if (paths.has(file.id)) continue;
      const path = claimFile(names, file);
      paths.set(file.id, path);
      manifest.files[path] = { name: file.name, mime: file.mime };
      yield { path, size: file.size, chunks: () => file.chunks() };
    }

    const path = paths.get(note.id) ?? '';
    const unlinked = new Set(files.map(({ id }) => id));
    const body = rewriteLinks(note.body, {
      url(url) {
        const [, id = '', anchor = ''] = /^:\/([0-9a-f]{32})(#.*)?$/.exec(url) ?? [];
        const target = paths.get(id);
        unlinked.delete(id);
        return target && percentEncoded(relativePath(folderOf(path), target)) + anchor;
      },
      // Obsidian finds a note by its file name, which cannot always be its title.
      wikiLink({ isEmbed, target, anchor, label }) {
        const heading = byTitle.get(pathKey(target));
        const file = heading && paths.get(heading.id);
        if (!file || pathKey(stemOf(file)) === pathKey(target)) return undefined;
        return `${isEmbed ? '!' : ''}[[${withoutExtension(file)}${anchor}${label}]]`;
      },
    });
    if (unlinked.size > 0)
      manifest.unlinked[note.id] = [...unlinked].flatMap((id) => paths.get(id) ?? []);
    yield textEntry(path, printNote({ ...note, body }), note.updatedAt);
  }
  yield textEntry(MANIFEST_PATH, JSON.stringify(manifest, null, 2));
}

function claimFile(names: FileNames, { name }: PlainFile): string {
  const extension = /(?<=.)\.\w{1,10}$/.exec(name)?.[0] ?? '';
  const stem = name.slice(0, name.length - extension.length);
  // A name that an import would pass over, or open as an archive, gets one more character.
  const isSpecial = /^(Thumbs\.db|desktop\.ini)$|-Part-\d+\.zip$/i.test(name);
  return names.claim(FILES_FOLDER, isSpecial ? `${stem}_` : stem, extension);
}
