import type { Links } from 'marked';
import { FRONT_MATTER, slugOf } from '../syntax/patterns';
import { changeBetween } from '../text/change';
import { type Block, readBlocks } from './blocks';

/** All that one block needs to know of the others. */
export interface Definitions {
  links: Links;
  /** The footnotes' numbers by label, in the order in which they are first cited. */
  footnotes: Lookup<number>;
  /** The headings that the note links to. */
  anchors: Lookup<true>;
}

/** Unlike a Map, it can be compared as JSON. With no prototype, `constructor` is a name like any. */
type Lookup<Value> = Partial<Record<string, Value>>;

function lookupOf<Value>(entries: [string, Value][]): Lookup<Value> {
  return Object.setPrototypeOf(Object.fromEntries(entries), null) as Lookup<Value>;
}

export interface ParsedNote {
  /** The Markdown, with LF line ends. Positions count in this. */
  source: string;
  blocks: Block[];
  definitions: Definitions;
}

function definitionsIn(blocks: Block[]): Definitions {
  const isFootnote = ({ kind }: Block) => kind === 'footnote';
  const defined = new Set(blocks.filter(isFootnote).map(({ footnotes }) => footnotes[0]));
  const cited = [
    ...blocks.filter((block) => !isFootnote(block)),
    ...blocks.filter(isFootnote),
  ].flatMap(({ footnotes }) => footnotes);
  // With no prototype, `[constructor]` stays text. The first definition of a label wins.
  const links = Object.create(null) as Links;
  for (const block of blocks) {
    if (block.links) for (const [label, link] of Object.entries(block.links)) links[label] ??= link;
  }
  const numbered = [...new Set(cited)].filter((label) => defined.has(label));
  const linked = blocks.flatMap(({ fragments }) => fragments);
  return {
    links,
    footnotes: lookupOf(numbered.map((label, index) => [label, index + 1])),
    anchors: lookupOf(linked.map((fragment) => [slugOf(fragment.split('#').at(-1) ?? ''), true])),
  };
}

function reread(source: string, previous: ParsedNote): Block[] {
  const { blocks } = previous;
  const change = changeBetween(previous.source, source);
  const growth = source.length - previous.source.length;
  const frontMatterOf = (text: string) => FRONT_MATTER.exec(text)?.[0];
  if (frontMatterOf(source) !== frontMatterOf(previous.source))
    return readBlocks(source, 0, () => false);

  // An edit can join its block to earlier ones, as far back as a blank line and one block more.
  const endsInBlankLine = (index: number) => blocks[index]?.source.endsWith('\n\n') ?? true;
  const firstLater = blocks.findIndex(({ from }) => from > change.from);
  let first = Math.max(0, (firstLater < 0 ? blocks.length : firstLater) - 2);
  while (!endsInBlankLine(first - 1)) first--;

  let resume = first;
  let kept: Block[] = [];
  const fresh = readBlocks(source, first > 0 ? (blocks[first]?.from ?? 0) : 0, (position) => {
    while ((blocks[resume]?.from ?? Infinity) < position - growth) resume++;
    const isUntouched =
      position - growth > change.to + 1 &&
      blocks[resume]?.from === position - growth &&
      endsInBlankLine(resume - 1);
    if (isUntouched) kept = blocks.slice(resume);
    return isUntouched;
  });
  return [
    ...blocks.slice(0, first),
    ...fresh,
    ...kept.map((block) => ({ ...block, from: block.from + growth })),
  ];
}

/** Splits a note into blocks. Given its previous version, only what changed is read again. */
export function parseNote(markdown: string, previous?: ParsedNote): ParsedNote {
  const source = markdown.replace(/\r\n?/g, '\n');
  if (source === previous?.source) return previous;
  const blocks = previous ? reread(source, previous) : readBlocks(source, 0, () => false);
  return { source, blocks, definitions: definitionsIn(blocks) };
}

/** Footnotes move to the end, in the order of their numbers. */
export function inReadingOrder(blocks: Block[], { footnotes: numbers }: Definitions): Block[] {
  const numberOf = ({ footnotes }: Block) => numbers[footnotes[0] ?? ''] ?? 0;
  const footnotes = blocks
    .filter(({ kind }) => kind === 'footnote')
    .sort((a, b) => numberOf(a) - numberOf(b));
  return [...blocks.filter(({ kind }) => kind !== 'footnote'), ...footnotes];
}
