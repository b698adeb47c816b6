import { dump } from 'js-yaml';
import type { NoteProperties, PlainNote } from '../model';
import { isCalendarDate, parseTime } from '../times';
import { FrontMatter } from './front-matter';

/** Marks a note that this app exported, and holds its id. */
const ID_KEY = 'shn-id';
/** Many vaults have an `archived` of their own, which must stay in the text. */
const ARCHIVED_KEY = 'shn-archived';

/** Who wrote a folder of Markdown, which decides what its front matter means. */
export type Flavour = 'obsidian' | 'joplin';

/** What a note's front matter calls it. */
export interface Heading {
  /** Only on a note that this app exported. */
  id: string | undefined;
  title: string | undefined;
}

type Written = string | string[] | undefined;
const scalar =
  <Value>(read: (text: string) => Value | undefined) =>
  (value: Written) =>
    typeof value === 'string' ? read(value) : undefined;
const asText = scalar((text) => text);
const asTime = scalar(parseTime);
const asDate = scalar((text) => (isCalendarDate(text) ? text : undefined));
const asFlag = scalar((text) =>
  /^(yes|true|no|false)$/i.test(text) ? /^[yt]/i.test(text) : undefined,
);
const asId = scalar((text) => /^[0-9a-f]{32}$/.exec(text)?.[0]);
/** From lines such as `status=1048576`. */
function asRanks(value: string | string[]): Record<string, number> {
  const ranks = [value].flat().flatMap((line) => {
    const [, group, rank] = /^(.+)=([^=]+)$/.exec(line) ?? [];
    return group && Number.isFinite(Number(rank)) ? [[group, Number(rank)] as const] : [];
  });
  return Object.fromEntries(ranks);
}
const asZero = scalar((text) => Number(text) === 0 || undefined);

export function readHeading(front: FrontMatter): Heading {
  return { id: asId(front.get(ID_KEY)), title: asText(front.get('title')) };
}

/** In Obsidian the file name is the title, and a `title` that differs is just a property. */
export function titleOf({ id, title }: Heading, flavour: Flavour, fileTitle: string): string {
  return id !== undefined || flavour === 'joplin' ? (title ?? fileTitle) : fileTitle;
}

/** The keys are Joplin's, with a few more for what Joplin does not have. */
export function readProperties(
  front: FrontMatter,
  flavour: Flavour,
  title: string,
): NoteProperties & { body: string } {
  const isOwn = front.take(ID_KEY, asId) !== undefined;
  front.take('title', (written) => written === title || undefined);
  const firstOf = (...keys: string[]) =>
    keys.reduce<string | undefined>((found, key) => found ?? front.take(key, asTime), undefined);

  const todoDone = front.take('completed?', asFlag);
  const isTodo = todoDone !== undefined;
  const dueAt = isTodo || isOwn ? front.take('due', asTime) : undefined;
  const common = {
    createdAt: firstOf('created', 'created_at', 'date created'),
    updatedAt: firstOf('updated', 'updated_at', 'modified', 'date modified'),
    tags: isOwn ? front.take('tags', (value) => [value].flat()) : takeTags(front, flavour),
    isTodo,
    todoDone: todoDone ?? false,
    dueAt,
  };
  if (!isOwn) {
    for (const key of ['latitude', 'longitude', 'altitude']) front.take(key, asZero);
    return { ...common, reminderAt: todoDone ? undefined : dueAt, body: front.remainder() };
  }
  const own = {
    recurrence: front.take('repeat', asText),
    reminderAt: front.take('reminder', asTime),
    dailyDate: front.take('daily', asDate),
    boardRanks: front.take('board-order', asRanks),
    pinned: front.take('pinned', asFlag) ?? false,
    archived: front.take(ARCHIVED_KEY, asFlag),
  };
  return { ...common, ...own, body: front.remainder() };
}

/** With a template's placeholder among them, the property also stays in the text. */
function takeTags(front: FrontMatter, flavour: Flavour): string[] {
  const key = front.has('tag') && !front.has('tags') ? 'tag' : 'tags';
  const value = front.get(key) ?? [];
  const separator = flavour === 'joplin' ? ',' : /[,\s]/;
  const written = typeof value === 'string' ? value.split(separator) : value;
  const tags = written.filter((tag) => !/\{\{|\}\}|<%|%>/.test(tag));
  if (tags.length === written.length) front.take(key, () => true);
  return tags.map((tag) => (flavour === 'joplin' ? tag : tag.replace(/^#/, '')));
}

/** The note as a file, from which `readProperties` gives back the very same body. */
export function printNote(note: PlainNote): string {
  const values = {
    title: note.title,
    created: note.createdAt,
    updated: note.updatedAt,
    tags: note.tags?.length ? note.tags : undefined,
    'completed?': note.isTodo ? !!note.todoDone : undefined,
    due: note.dueAt,
    repeat: note.recurrence,
    reminder: note.reminderAt,
    daily: note.dailyDate,
    pinned: note.pinned || undefined,
    [ARCHIVED_KEY]: note.archived || undefined,
    'board-order': note.boardRanks && Object.entries(note.boardRanks).map((rank) => rank.join('=')),
    [ID_KEY]: note.id,
  };
  const yaml = dump(values, { skipInvalid: true, lineWidth: -1 });
  const above = `---\n${yaml}---\n\n${note.body}`;
  if (!note.body.startsWith('---\n')) return above;

  // Obsidian reads only the first block, so a board's marker has to be in it.
  const own = new FrontMatter(note.body);
  const merged = `---\n${yaml}${note.body.slice('---\n'.length)}`;
  const collides = Object.keys(values).some((key) => own.has(key));
  return !collides &&
    readProperties(new FrontMatter(merged), 'obsidian', note.title).body === note.body
    ? merged
    : above;
}
