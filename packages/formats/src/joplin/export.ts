import { textEntry, type Entry } from '../archives/entries';
import { fingerprint, idsIn, type Library, type PlainFile, type PlainNote } from '../model';
import { extensionOf, pathKey } from '../paths';
import { headingsByTitle } from '../titles';
import { printExtras, UNFILED_NOTEBOOK, withoutWikiLinks } from './extras';
import { ITEM_TYPES, printItem, type JoplinItem } from './items';

type Properties = JoplinItem['properties'] & { id: string };

const epochOf = (time: string | undefined) => String(time ? Date.parse(time) : 0);
const tagIdOf = (title: string) => fingerprint('tag', title);

/** The files of a JEX archive. */
export async function* jexEntries(library: Library, now: Date): AsyncGenerator<Entry> {
  const time = now.toISOString();
  const deletedTime = (trashed = false) => epochOf(trashed ? time : undefined);
  const item = (type: keyof typeof ITEM_TYPES, title: string, given: Properties, body = '') => {
    const { id, created_time = time, updated_time = time, ...rest } = given;
    const times = {
      created_time,
      updated_time,
      user_created_time: created_time,
      user_updated_time: updated_time,
    };
    const properties = { id, ...times, ...rest, type_: ITEM_TYPES[type] };
    return textEntry(`${id}.md`, printItem({ title, body, properties }), updated_time);
  };

  const hasUnfiled = library.headings.some(({ notebookId }) => !notebookId);
  const notebooks = hasUnfiled ? [UNFILED_NOTEBOOK, ...library.notebooks] : library.notebooks;
  for (const { id, title, parentId = '', trashed } of notebooks) {
    yield item('notebook', title, { id, parent_id: parentId, deleted_time: deletedTime(trashed) });
  }
  const tagIds = new Map(library.tags.map(({ title }) => [title, tagIdOf(title)]));
  for (const { title, group, position, query } of library.tags) {
    yield item('tag', title, {
      id: query ? fingerprint('search', title, query) : tagIdOf(title),
      application_data: (group ?? query) && printExtras({ group, position, query }),
    });
  }

  const byTitle = headingsByTitle(library.headings);
  const writtenFiles = new Set<string>();
  for await (const note of library.notes) {
    const body = withoutWikiLinks(note.body, (title) => byTitle.get(pathKey(title))?.id);
    yield item(
      'note',
      note.title,
      { ...propertiesOf(note), deleted_time: deletedTime(note.trashed) },
      body,
    );
    for (const tag of note.tags ?? []) {
      yield item('noteTag', '', {
        id: fingerprint(note.id, tag),
        note_id: note.id,
        tag_id: tagIds.get(tag) ?? tagIdOf(tag),
      });
    }
    for (const file of note.files ?? []) {
      if (writtenFiles.has(file.id)) continue;
      writtenFiles.add(file.id);
      const { id, name, mime, size } = file;
      const extension = blobExtensionOf(file);
      yield item('resource', name, {
        id,
        mime,
        filename: name,
        file_extension: extension,
        size: String(size),
      });
      yield {
        path: `resources/${id}.${extension}`,
        size,
        modifiedAt: now.getTime(),
        chunks: () => file.chunks(),
      };
    }
  }
}

function blobExtensionOf({ name }: PlainFile): string {
  return /^[a-z0-9]{1,10}$/.exec(extensionOf(name))?.[0] ?? 'bin';
}

function propertiesOf(note: PlainNote): Properties {
  const { recurrence, reminderAt, dailyDate, pinned, archived, boardRanks } = note;
  const linked = new Set(idsIn(note.body));
  const files = (note.files ?? []).map(({ id }) => id).filter((id) => !linked.has(id));
  return {
    id: note.id,
    parent_id: note.notebookId ?? UNFILED_NOTEBOOK.id,
    created_time: note.createdAt,
    updated_time: note.updatedAt,
    is_todo: note.isTodo ? '1' : '0',
    todo_due: epochOf(note.dueAt),
    todo_completed: epochOf(note.todoDone ? note.updatedAt : undefined),
    markup_language: '1',
    application_data: printExtras({
      recurrence,
      reminderAt,
      dailyDate,
      pinned,
      archived,
      boardRanks,
      files,
    }),
  };
}
