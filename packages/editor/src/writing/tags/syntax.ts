import type { SyntaxNode } from '@lezer/common';
import type { InlineParser, MarkdownConfig } from '@lezer/markdown';
import { tagAt } from '@shn/markdown/text';

const HASH = '#'.charCodeAt(0);

const tag: InlineParser = {
  name: 'Hashtag',
  parse(context, next, from) {
    if (next !== HASH) return -1;
    const before = context.slice(Math.max(context.offset, from - 2), from);
    const name = tagAt(context.slice(from, context.end), before);
    return name ? context.addElement(context.elt('Hashtag', from, from + 1 + name.length)) : -1;
  },
};

export const tagSyntax: MarkdownConfig = { defineNodes: ['Hashtag'], parseInline: [tag] };

/** The parser meets a `#` before it knows that a link's label is around it, where it is no tag. */
export function isInLabel(node: SyntaxNode): boolean {
  for (let around = node.parent; around; around = around.parent)
    if (/^(?:Link|Image)$/.test(around.name) && around.getChildren('LinkMark').length > 2)
      return true;
  return false;
}
