import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { matchesIn } from '@shn/markdown/text';
import type { Bytes } from './archives/entries';

export const SOURCES = ['joplin', 'obsidian', 'notion', 'evernote', 'keep'] as const;
export type Source = (typeof SOURCES)[number];

/**
 * A note outside any database. Every id here is 32 hex digits, and is the same each time that the
 * same source is read. Bodies point to notes and files as `:/id`. Times are ISO 8601.
 */
export interface PlainNote extends NoteProperties {
  id: string;
  title: string;
  body: string;
  /** The other notes of the same transfer that the body points to by id. */
  links?: string[];
  files?: PlainFile[];
  notebookId?: string | undefined;
  trashed?: boolean;
}

export interface NoteProperties {
  tags?: string[];
  createdAt?: string | undefined;
  updatedAt?: string | undefined;
  isTodo?: boolean;
  todoDone?: boolean;
  dueAt?: string | undefined;
  recurrence?: string | undefined;
  reminderAt?: string | undefined;
  dailyDate?: string | undefined;
  pinned?: boolean;
  archived?: boolean | undefined;
  /** By tag group, the note's place on that group's board. */
  boardRanks?: Record<string, number> | undefined;
}

export interface PlainFile {
  id: string;
  name: string;
  mime: string;
  size: number;
  chunks(): AsyncIterable<Bytes>;
}

export interface PlainNotebook {
  id: string;
  title: string;
  parentId?: string | undefined;
  trashed?: boolean;
}

export interface PlainTag {
  title: string;
  group?: string | undefined;
  /** Its place among the columns of its group's board. */
  position?: number | undefined;
  /** It is only written in notes, as `#title`, so it needs no keeping of its own. */
  isInText?: boolean;
  /** Makes it a saved search, which other apps take for a tag that no note has. */
  query?: string | undefined;
}

export type NoteHeading = Pick<PlainNote, 'id' | 'title' | 'notebookId' | 'trashed'> & {
  /** For its file, where that is not the title: a note without one goes by its first line. */
  name?: string;
};

/** What an exporter writes. */
export interface Library {
  /** Each after its parent. */
  notebooks: PlainNotebook[];
  tags: PlainTag[];
  /** One for each of `notes`, so that a link can be written before its target. */
  headings: NoteHeading[];
  notes: AsyncIterable<PlainNote>;
}

/** An id for something that has none of its own. It identifies, and protects nothing. */
export function fingerprint(...parts: string[]): string {
  return bytesToHex(md5(utf8ToBytes(parts.join('\0'))));
}

const ID_REFERENCE = /:\/([0-9a-z][0-9a-z-]{0,63})(?![\w-])/g;

/** Rewrites each `:/id`. Those for which `newIdOf` has no answer stay. */
export function mapIds(body: string, newIdOf: (id: string) => string | undefined): string {
  return body.replace(ID_REFERENCE, (_, id: string) => `:/${newIdOf(id) ?? id}`);
}

export function idsIn(body: string): string[] {
  return [...new Set(Array.from(matchesIn(body, ID_REFERENCE), ([, id = '']) => id))];
}
