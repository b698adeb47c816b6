import { slugOf } from '../syntax/patterns';
import { snippetOf } from '../text/snippet';
import type { Block } from './blocks';
import type { ParsedNote } from './note';

export interface Heading {
  level: number;
  text: string;
  position: number;
}

export function outlineOf({ blocks }: ParsedNote): Heading[] {
  return blocks.flatMap(({ heading, from }) =>
    // As a heading again, so that a number at its start is not taken for a list's.
    heading
      ? { level: heading.level, text: snippetOf(`# ${heading.markdown}`), position: from }
      : [],
  );
}

/** A heading, named by its text or its slug, with all that is under it. Empty if there is none. */
export function sectionOf(note: ParsedNote, name: string): Block[] {
  const outline = outlineOf(note);
  const start = outline.find(({ text }) => slugOf(text) === slugOf(name));
  if (!start) return [];
  const next = outline.find(
    ({ level, position }) => position > start.position && level <= start.level,
  );
  return note.blocks.filter(
    ({ from }) => from >= start.position && from < (next?.position ?? Infinity),
  );
}

const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}`;
const LETTERS = String.raw`(?:(?![${UNSPACED}])[\p{L}\p{M}\p{N}])+`;
const WORD = new RegExp(`[${UNSPACED}]|${LETTERS}(?:['’.-]${LETTERS})*`, 'gu');
const NOT_PROSE =
  /\]\([^()\n]*\)|<\/?[a-z][^<>\n]*>|^[ \t>]*(?:(?:[-*+] \[[xX]\]|\d+[.)]) |```.*)/gm;

/** Each Chinese or Japanese character counts as one word. Marks and addresses do not count. */
export function countWords({ kind, source }: Block): number {
  return kind === 'front-matter' ? 0 : (source.replace(NOT_PROSE, ' ').match(WORD)?.length ?? 0);
}
