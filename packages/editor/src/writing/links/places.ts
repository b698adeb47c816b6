import { type Block, outlineOf, type ParsedNote, sectionOf, snippetOf } from '@shn/markdown';
import { matchesIn } from '@shn/markdown/text';
import type { BlockNaming } from '../../contract';

/** A heading or a block that a link can name after its `#`. */
export interface Place {
  label: string;
  /** What follows the `#`. */
  name: string;
  /** For a block that has no name yet, the edit that gives it this one. */
  naming?: BlockNaming;
}

const linkable = (heading: string) =>
  heading
    .replace(/[[\]|#^]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** The headings of a note, or those under the heading that `path` names. */
export function headingsIn(note: ParsedNote, path: string): Place[] {
  const blocks = path ? sectionOf(note, path).slice(1) : note.blocks;
  const headings = outlineOf({ ...note, blocks }).filter(({ text }) => linkable(text));
  const parents: typeof headings = [];
  const seen = new Set<string>();
  return headings.map((heading) => {
    while ((parents.at(-1)?.level ?? 0) >= heading.level) parents.pop();
    // A link finds the first heading of a name, so a later one is told apart by its parent.
    const isRepeated = seen.has(heading.text.toLowerCase());
    const parts = [...(isRepeated ? parents.slice(-1) : []), heading].map(({ text }) => text);
    seen.add(heading.text.toLowerCase());
    parents.push(heading);
    const name = [path, ...parts.map(linkable)].filter(Boolean).join('#');
    return { label: parts.join(' › '), name };
  });
}

const ITEM = /^[ \t]*(?:[-*+]|\d+[.)]) .*/gm;
const NAMED = /(?:^|\s)\^([A-Za-z\d-]+)$/;
const STANDS_ALONE = /^\^([A-Za-z\d-]+)$/;
/** A name at the end of these would change them, so it gets a paragraph of its own. */
const CLOSED_BLOCK = /^(?: {4}|\t| {0,3}(?:[>|<]|```|~~~|\$\$))|^.*\n[-:| ]*\|[-:| ]*$/m;

const newName = () => Math.random().toString(36).slice(2, 8).padEnd(6, '0');

function placeOf(text: string, from: number, gap: string, following = ''): Place {
  const known = NAMED.exec(text)?.[1] ?? STANDS_ALONE.exec(following.trim())?.[1];
  const [label, name] = [snippetOf(text), `^${known ?? newName()}`];
  if (known) return { label, name };
  return { label, name, naming: { at: from + text.length, after: text, insert: gap + name } };
}

function placesOf({ source, from }: Block, next: Block | undefined): Place[] {
  const items = [...matchesIn(source, ITEM)];
  if (items[0]?.index === 0)
    return items.map(({ 0: line, index }) => placeOf(line.trimEnd(), from + index, ' '));
  const gap = CLOSED_BLOCK.test(source) ? '\n\n' : ' ';
  const place = placeOf(source.trimEnd(), from, gap, next?.source);
  // The name must not run on into the next block.
  if (place.naming && gap !== ' ' && next && !/\n\s*\n\s*$/.test(source))
    place.naming.insert += '\n';
  return [place];
}

/** The paragraphs, list items and other blocks of a note. */
export function blocksIn({ blocks }: ParsedNote): Place[] {
  return blocks
    .flatMap((block, index) =>
      block.kind === 'other' && !block.links ? placesOf(block, blocks[index + 1]) : [],
    )
    .filter(({ label }) => label);
}
