import { readText, type Entry } from '../archives/entries';
import { groupBy } from '../collections';
import { fileOf, sendUnusedFiles } from '../files';
import { readEach, sendEach, type Importer, type Receiver } from '../importer';
import { parseLocalUrl, rewriteLinks } from '../markdown/links';
import { escapeInline, paragraphs } from '../markdown/write';
import { idsIn, type PlainFile, type PlainNote } from '../model';
import { sendNotebookPath } from '../notebooks';
import * as paths from '../paths';
import { skipped } from '../problems';
import { timeFromEpoch } from '../times';
import { databaseTable, parseDatabase, titleKey, type Database } from './databases';
import { parseHtmlPage } from './html';
import { notionIdOf, withoutId } from './names';
import { parseMarkdownPage, propertiesOf, type PageContent } from './pages';

type Page = PageContent & { id: string; entry: Entry };
type DatabaseFile = Database & { id: string; entry: Entry };

const idOf = ({ path }: Entry) => notionIdOf(path) ?? '';
const isCsv = ({ path }: Entry) => paths.extensionOf(path) === 'csv';

/** The names that the folder of a page's children, or a database's rows, may have. */
function foldersOf({ path }: Entry): string[] {
  const stem = paths.stemOf(path).replace(/_all$/, '');
  const id = notionIdOf(path) ?? '';
  const names = [stem, `${withoutId(stem)} ${id.slice(0, 4)}-${id.slice(-4)}`, withoutId(stem)];
  return names.map((name) => paths.resolvePath(paths.folderOf(path), name));
}

export const notion: Importer = {
  recognises(entries) {
    const visible = entries.filter(({ path }) => !paths.isClutter(path));
    const others = visible.filter(
      (entry) => paths.extensionOf(entry.path) === 'md' && !idOf(entry),
    );
    const isVault = entries.some(({ path }) => path.includes('.obsidian/'));
    return Promise.resolve(!isVault && visible.filter(idOf).length > others.length);
  },

  async read(all, receiver) {
    const entries = withoutWrappers(all);
    const databases = await readEach(
      oneOfEach(entries.filter((entry) => idOf(entry) && isCsv(entry))),
      receiver,
      async (entry) => ({ ...parseDatabase(await readText(entry)), id: idOf(entry), entry }),
    );
    const pages = await readPages(entries, databases, receiver);
    const notes = withTables(pages, databases);

    const noteIds = new Set(notes.map(({ id }) => id));
    const others = entries.filter((entry) => !noteIds.has(idOf(entry)) && !isIndex(entry));
    const files = new Map(others.map((entry) => [paths.pathKey(entry.path), fileOf(entry)]));
    const unused = new Set(files.values());
    const titles = new Map(notes.map(({ entry, title }) => [paths.stemOf(entry.path), title]));

    const missing = new Set<string>();
    const onMissingFile = (path: string) => void missing.add(paths.nameOf(path));

    await sendEach(notes, receiver, (page) => {
      const note = toNote(page, { noteIds, files, onMissingFile });
      for (const file of note.files ?? []) unused.delete(file);
      const folders = paths.partsOf(paths.folderOf(page.entry.path));
      const titleOf = (name: string) => titleKey(titles.get(name) ?? withoutId(name));
      return { ...note, notebookId: sendNotebookPath(receiver, folders, titleOf) };
    });
    for (const name of missing) receiver.skip(skipped(name, 'file-missing'));
    await sendUnusedFiles([...unused], receiver);
  },
};

const isIndex = ({ path }: Entry) => path === 'index.html';

/** Each part of an export may have a folder of its own around it. */
function withoutWrappers(entries: Entry[]): Entry[] {
  const merged = entries
    .map((entry) => ({
      ...entry,
      path: entry.path.replace(/^(.*\/)?Export-[0-9a-f-]{36}[^/]*\//, ''),
    }))
    .filter(({ path }) => !paths.isClutter(paths.nameOf(path)) || notionIdOf(path));
  const root = paths.commonFolder(merged.map(({ path }) => path));
  return merged.map((entry) => ({
    ...entry,
    path: paths.resolvePath('', entry.path.slice(root.length)),
  }));
}

/** Of a database's two files, `_all` has every column and row. */
function oneOfEach(entries: Entry[]): Entry[] {
  return [...groupBy(entries, idOf).values()].flatMap(
    (twins) => twins.find(({ path }) => path.endsWith('_all.csv')) ?? twins.slice(0, 1),
  );
}

function readPages(
  entries: Entry[],
  databases: DatabaseFile[],
  receiver: Receiver,
): Promise<Page[]> {
  const columns = new Set(databases.flatMap((database) => database.columns));
  const pageFiles = oneOfEach(entries.filter((entry) => idOf(entry) && !isCsv(entry)));
  return readEach(pageFiles, receiver, async (entry) => {
    const text = await readText(entry);
    const content = entry.path.endsWith('.html')
      ? parseHtmlPage(text)
      : parseMarkdownPage(text, (name) => columns.has(name));
    return {
      ...content,
      title: content.title || withoutId(paths.stemOf(entry.path)),
      id: idOf(entry),
      entry,
    };
  });
}

/** The pages, and a page for each database. One that has a page already gains only its table. */
function withTables(pages: Page[], databases: DatabaseFile[]): Page[] {
  const byFolder = groupBy(pages, ({ entry }) => paths.folderOf(entry.path));
  const byTitle = groupBy(pages, ({ title }) => titleKey(title));
  const byId = new Map(pages.map((page) => [page.id, page]));
  for (const database of databases) {
    const { id, entry } = database;
    const page = byId.get(id);
    if (page?.entry.path.endsWith('.html') && page.body.includes('| --- |')) continue;
    const rowPages =
      foldersOf(entry)
        .map((folder) => byFolder.get(folder))
        .find(Boolean) ?? [];
    const table = databaseTable(database, rowPages, (title) => {
      const namesakes = byTitle.get(title) ?? [];
      return namesakes.length === 1 ? namesakes[0] : undefined;
    });
    const title = withoutId(paths.stemOf(entry.path));
    byId.set(id, {
      id,
      entry,
      title,
      properties: [],
      ...page,
      body: paragraphs(page?.body, table),
    });
  }
  return [...byId.values()];
}

interface Targets {
  noteIds: Set<string>;
  /** By `pathKey`. */
  files: Map<string, PlainFile>;
  onMissingFile: (path: string) => void;
}

function toNote(page: Page, { noteIds, files, onMissingFile }: Targets): PlainNote {
  const { id, title, entry, properties } = page;
  const used = new Set<PlainFile>();
  const list = properties.map(({ name, markdown }) => `- **${escapeInline(name)}:** ${markdown}`);
  const body = rewriteLinks(paragraphs(list.join('\n'), page.body), {
    url(url) {
      const path = parseLocalUrl(url)?.path;
      // Paths in a database start at the export's root.
      const file = [paths.folderOf(entry.path), '']
        .map((folder) => path && files.get(paths.pathKey(paths.resolvePath(folder, path))))
        .find(Boolean);
      if (file) used.add(file);
      if (file) return `:/${file.id}`;
      const target = path
        ? notionIdOf(path)
        : /^https:\/\/[\w.]*notion\.(?:so|com)\/[^?#]*?([0-9a-f]{32})(?:[?#]|$)/.exec(url)?.[1];
      if (path && !target && paths.extensionOf(path)) onMissingFile(path);
      return target && noteIds.has(target) ? `:/${target}` : undefined;
    },
  });
  const { tags, createdAt, updatedAt } = propertiesOf(properties);
  return {
    id,
    title,
    body,
    files: [...used],
    links: idsIn(body).filter((target) => noteIds.has(target)),
    tags,
    createdAt,
    updatedAt: updatedAt ?? createdAt ?? timeFromEpoch(entry.modifiedAt),
  };
}
