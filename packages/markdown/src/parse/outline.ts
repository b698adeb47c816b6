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

/**
 * What a link names after its `#`: a heading, by its text or its slug, with all that is under it;
 * `A#B`, the heading B under A; or `^id`, the block with that id. Empty if there is none.
 */
export function sectionOf(note: ParsedNote, name: string): Block[] {
  if (name.startsWith('^')) return blockWithId(note.blocks, name.slice(1));
  const whole = underHeading(note, name);
  if (whole.length > 0) return whole;
  // A slug has lost its `^`.
  if (!name.includes('#')) return blockWithId(note.blocks, name);
  return name
    .split('#')
    .reduce((blocks, part) => underHeading({ ...note, blocks }, part), note.blocks);
}

function underHeading(note: ParsedNote, name: string): Block[] {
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

/** An id on a list's item names that item, and one that stands alone names the block before it. */
function blockWithId(blocks: Block[], id: string): Block[] {
  if (!/^[a-z\d-]+$/i.test(id)) return [];
  const ending = new RegExp(`^(?:.*[ \\t])?\\^${id}[ \\t]*$`, 'im');
  for (const [index, block] of blocks.entries()) {
    const line = /^ {0,3}(?:```|~~~)/.test(block.source) ? null : ending.exec(block.source);
    if (!line) continue;
    if (block.source.trim().length === id.length + 1) return blocks.slice(0, index).slice(-1);
    const isItem = /^\s*(?:[-*+]|\d+[.)]) /.test(line[0]);
    return [isItem ? { ...block, from: block.from + line.index, source: line[0].trim() } : block];
  }
  return [];
}

const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}`;
const LETTERS = String.raw`(?:(?![${UNSPACED}])[\p{L}\p{M}\p{N}])+`;
const WORD = new RegExp(`[${UNSPACED}]|${LETTERS}(?:['’.-]${LETTERS})*`, 'gu');
const NOT_PROSE =
  /\]\([^()\n]*\)|<\/?[a-z][^<>\n]*>|^[ \t>]*(?:(?:[-*+] \[[xX/-]\]|\d+[.)]) |```.*)/gm;

/** Each Chinese or Japanese character counts as one word. Marks and addresses do not count. */
export function countWords({ kind, source }: Block): number {
  return kind === 'front-matter' ? 0 : (source.replace(NOT_PROSE, ' ').match(WORD)?.length ?? 0);
}
