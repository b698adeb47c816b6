import type { Links, MarkedToken, Token } from 'marked';
import { createParser } from '../syntax/extensions';
import { BoundedLexer } from '../syntax/lexer';
import { FRONT_MATTER } from '../syntax/patterns';
import { matchesIn } from '../text/matches';

/** A top-level piece of a note, which can be rendered without its neighbours. */
export interface Block {
  kind: 'front-matter' | 'heading' | 'rule' | 'footnote' | 'other';
  from: number;
  /** With the blank lines that follow it. */
  source: string;
  heading?: { level: number; markdown: string };
  /** The `[label]: address` definitions in it. */
  links?: Links;
  /** The labels of its `[^footnotes]`. A footnote's own comes first. */
  footnotes: string[];
  /** The `#fragments` that it links to. */
  fragments: string[];
}

const KINDS: Record<string, Block['kind']> = {
  heading: 'heading',
  hr: 'rule',
  footnote: 'footnote',
};
const CONTAINER_TAG = /<(\/?)(?:details|div|table|blockquote|center|figure|[oud]l)(?=[\s>])/gi;

function containersOpenedBy(token: Token | undefined): number {
  if (token?.type !== 'html') return 0;
  return [...matchesIn(token.raw, CONTAINER_TAG)].reduce(
    (sum, [, slash]) => sum + (slash ? -1 : 1),
    0,
  );
}

function plainBlock(kind: Block['kind'], from: number, source: string): Block {
  return { kind, from, source, footnotes: [], fragments: [] };
}

function describe(token: MarkedToken | undefined, from: number, source: string): Block {
  const block = plainBlock(KINDS[token?.type ?? ''] ?? 'other', from, source);
  if (token?.type === 'heading') block.heading = { level: token.depth, markdown: token.text };
  if (token?.type === 'def')
    block.links = { [token.tag]: { href: token.href, title: token.title } };
  if (token?.type === 'code') return block;
  for (const [, label, fragment] of matchesIn(
    source,
    /`[^`\n]+`|\[\^([^\s[\]]+)\]|(?:\]\(|\[\[)#([^()[\]|\n]+)/g,
  )) {
    if (label) block.footnotes.push(label);
    if (fragment) block.fragments.push(fragment);
  }
  return block;
}

function lexBlocks(markdown: string, from: number, stopAt: (position: number) => boolean): Block[] {
  const tokens: Token[] = [];
  const starts: { position: number; index: number }[] = [];
  let [end, seen, openContainers] = [markdown.length, 0, 0];

  // Tokens carry no positions, so this notes where each top-level one starts. Markdown between
  // `<details>` and its end tag stays in one block.
  const { defaults } = createParser({
    name: 'boundary',
    level: 'block',
    tokenizer(rest, siblings) {
      if (siblings !== tokens) return;
      for (; seen < tokens.length; seen++)
        openContainers = Math.max(0, openContainers + containersOpenedBy(tokens[seen]));
      // What seemed to start a block may have joined the paragraph before it.
      if (starts.at(-1)?.index === tokens.length) starts.pop();
      if (openContainers > 0 || /^[ \t]*(?:\n|$)/.test(rest)) return;
      const position = markdown.length - rest.length;
      if (tokens.at(-1)?.type === 'space' && stopAt(position)) {
        end = position;
        return { type: 'space', raw: rest };
      }
      starts.push({ position, index: tokens.length });
    },
  });
  new BoundedLexer(defaults).blockTokens(markdown.slice(from), tokens);

  return starts
    .filter(({ index }) => index < tokens.length)
    .map(({ position, index }, order, all) =>
      describe(
        tokens[index] as MarkedToken,
        position,
        markdown.slice(position, all[order + 1]?.position ?? end),
      ),
    );
}

/** The blocks from `from` on, up to the first one after a blank line that `stopAt` accepts. */
export function readBlocks(
  markdown: string,
  from: number,
  stopAt: (position: number) => boolean,
): Block[] {
  const frontMatter = from === 0 && FRONT_MATTER.exec(markdown)?.[0];
  if (frontMatter)
    return [
      plainBlock('front-matter', 0, frontMatter),
      ...readBlocks(markdown, frontMatter.length, stopAt),
    ];
  return lexBlocks(markdown, from, stopAt);
}
