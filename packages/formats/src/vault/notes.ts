import { peekText, readText, type Entry } from '../archives/entries';
import { toMarkdown } from '../html/convert';
import { parseHtml } from '../html/dom';
import { attempt, outlineEach, type Receiver } from '../importer';
import { fingerprint, type NoteProperties } from '../model';
import { extensionOf, stemOf } from '../paths';
import { timeFromEpoch } from '../times';
import { FrontMatter } from './front-matter';
import type { LinkableNote } from './links';
import { TRASH_FOLDER } from './manifest';
import { readHeading, readProperties, titleOf, type Flavour } from './properties';

interface TextFile {
  path: string;
  text: string;
  front: FrontMatter;
}

export interface VaultNote extends LinkableNote {
  entry: Entry;
  kept: TextFile | undefined;
}

export const isMarkdown = ({ path }: Entry): boolean =>
  ['md', 'markdown'].includes(extensionOf(path));
const isHtml = ({ path }: Entry) => extensionOf(path) === 'html';
export const outsideTrash = (path: string): string => path.replace(`${TRASH_FOLDER}/`, '');

/** Which of these files are notes and what they are called, which is all that links need. */
export async function findNotes(
  entries: Entry[],
  receiver: Receiver,
  known: Flavour | undefined,
): Promise<{ notes: VaultNote[]; flavour: Flavour }> {
  const files = await outlineEach(
    await noteFilesAmong(entries, receiver),
    receiver,
    readFile,
    outlineOf,
  );
  const flavour = known ?? guessFlavour(files.map(({ outline }) => outline));
  const ids = new Set<string>();
  const notes = files.map(({ entry, outline, kept }) => {
    const { path } = entry;
    // A copy of an exported file has the id of the original.
    const id = ids.has(outline.id) ? fingerprint(outline.id, path) : outline.id;
    ids.add(id);
    const title = titleOf(outline.heading, flavour, stemOf(path));
    const isOwn = outline.heading.id !== undefined;
    return { entry, kept, path, id, title, isOwn, trashed: path !== outsideTrash(path) };
  });
  return { notes, flavour };
}

/** An HTML file is a note only if it has front matter, as Joplin's do. */
async function noteFilesAmong(entries: Entry[], receiver: Receiver): Promise<Entry[]> {
  const notes: Entry[] = [];
  for (const entry of entries) {
    await receiver.giveWay();
    const start = isHtml(entry) ? await attempt(receiver, entry.path, () => peekText(entry)) : '';
    if (isMarkdown(entry) || start?.startsWith('---')) notes.push(entry);
  }
  return notes;
}

async function readFile(entry: Entry): Promise<TextFile> {
  const text = await readText(entry);
  return { path: entry.path, text, front: new FrontMatter(text) };
}

const JOPLIN_TIME = /^updated: \d{4}-\d\d-\d\d \d\d:\d\d:\d\dZ$/m;

function outlineOf({ path, text, front }: TextFile) {
  const heading = readHeading(front);
  return {
    heading,
    // The text is part of it, since two vaults may well have a file of the same name.
    id: heading.id ?? fingerprint('vault', path, text),
    isTitled: front.has('title'),
    hasJoplinTime: JOPLIN_TIME.test(text),
    hasWikiLinks: text.includes('[['),
  };
}

function guessFlavour(outlines: ReturnType<typeof outlineOf>[]): Flavour {
  const allTitled = outlines.every(({ isTitled }) => isTitled);
  const hasJoplinTimes = outlines.some(({ hasJoplinTime }) => hasJoplinTime);
  const hasWikiLinks = outlines.some((outline) => outline.hasWikiLinks);
  return allTitled && (hasJoplinTimes || !hasWikiLinks) ? 'joplin' : 'obsidian';
}

export async function readNote(
  { entry, kept, title, isOwn }: VaultNote,
  flavour: Flavour,
): Promise<NoteProperties & { body: string }> {
  const { front } = kept ?? (await readFile(entry));
  const note = readProperties(front, flavour, title);
  if (isOwn) return note;
  return {
    ...note,
    body: isHtml(entry) ? htmlToMarkdown(note.body) : note.body,
    updatedAt: note.updatedAt ?? timeFromEpoch(entry.modifiedAt),
  };
}

function htmlToMarkdown(text: string): string {
  const { content } = new FrontMatter(text);
  return text.slice(0, text.length - content.length) + toMarkdown(parseHtml(content));
}
