import type { SyntaxNode } from '@lezer/common';
import { syntax } from '@shn/markdown';
import { TaskWidget } from '../checklist/box';
import { paintFencedCode } from './code';
import { pictureOf, selectedPicture } from '../picture/source';
import { PictureWidget } from '../picture/widget';
import type { Span } from '../span';
import { gridAt, isBreakInGrid } from '../grids';
import { isInLabel } from '../tags/syntax';
import { listDepthAt } from '../list-items';
import type { Painter } from './painter';
import { liveContent } from '../reveal';
import { BreakWidget, BulletWidget, RenderedWidget } from './widgets';

/** Paints one kind of node. Answering false leaves the node's children unpainted. */
type Rule = (node: SyntaxNode, painter: Painter) => unknown;

const styled =
  (className: string, attributes?: Record<string, string>): Rule =>
  (node, painter) =>
    painter.style(node, className, attributes);
const mark: Rule = (node, painter) => painter.mark(node);
const NO_SPELLING = { spellcheck: 'false' };

function withSpaceAfter({ from, to }: Span, painter: Painter): Span {
  return { from, to: painter.textOf({ from: to, to: to + 1 }) === ' ' ? to + 1 : to };
}

/** Swaps a node for its rendering, and answers whether it did. */
function render(node: SyntaxNode, painter: Painter): boolean {
  const context = painter.state.facet(liveContent);
  return (
    !!context &&
    !painter.isRevealed(node) &&
    painter.replace(node, new RenderedWidget(painter.textOf(node), context, 'inline'))
  );
}

/** A picture stays in view beside its source, so that the page does not jump under the cursor. */
function embed(node: SyntaxNode, painter: Painter): false {
  if (render(node, painter)) return false;
  const context = painter.state.facet(liveContent);
  painter.style(node, 'cm-mark', NO_SPELLING);
  if (context) painter.append(node, new RenderedWidget(painter.textOf(node), context, 'beside'));
  return false;
}

const image: Rule = (node, painter) => {
  const { state } = painter;
  const [picture, context] = [pictureOf(state, node), state.facet(liveContent)];
  if (!picture || !context) return !node.getChild('URL') || embed(node, painter);
  const isSelected = selectedPicture(state)?.from === node.from;
  painter.replace(node, new PictureWidget(picture, painter.textOf(node), isSelected, context));
  return false;
};

function linkAttributes(node: SyntaxNode, painter: Painter): Record<string, string> {
  return {
    'data-source': painter.textOf(node),
    ...(!painter.isRevealed(node) && { 'data-ready': '' }),
  };
}

const link: Rule = (node, painter) => {
  const [open, close] = node.getChildren('LinkMark');
  const url = node.getChildren('URL').at(-1);
  // The parser calls any text in brackets a link.
  if (!open || !close || !url || url.from < close.to) return true;
  if (painter.textOf(url).startsWith(':/') && render(node, painter)) return false;
  painter.mark(open);
  painter.style({ from: open.to, to: close.from }, 'cm-link', linkAttributes(node, painter));
  painter.mark({ from: close.from, to: node.to });
  return true;
};

const wikiLink: Rule = (node, painter) => {
  if (painter.textOf(node).startsWith('!')) return embed(node, painter);
  if (render(node, painter)) return false;
  const inner = { from: node.from + 2, to: node.to - 2 };
  painter.mark({ from: node.from, to: inner.from });
  painter.style(inner, 'cm-link', linkAttributes(node, painter));
  painter.mark({ from: inner.to, to: node.to });
  return false;
};

const blockquote: Rule = (node, painter) => {
  const first = painter.state.doc.lineAt(node.from);
  const from = withSpaceAfter({ from: node.from, to: node.from + 1 }, painter).to;
  const head = syntax.CALLOUT_HEAD.exec(painter.textOf({ from, to: first.to }));
  if (!head) {
    painter.styleLines(node, 'cm-quote');
    return;
  }
  const type = head.groups?.type ?? '';
  const title = { from: from + head[0].length, to: first.to };
  painter.styleLines(node, `cm-callout hue-${syntax.calloutHue(type)}`);
  painter.styleLine(first, 'cm-callout-title');
  if (title.from < title.to) {
    painter.mark({ from, to: title.from });
    return;
  }

  // With no title, the type is the title.
  const name = { from: from + 2, to: from + 2 + type.length };
  painter.mark({ from, to: name.from });
  if (!painter.isRevealed(name)) painter.style(name, 'cm-callout-type');
  painter.mark({ from: name.to, to: first.to });
};

/** The mark and its indentation fill a box as wide as the item is deep, and the text hangs by it. */
const listMark: Rule = (node, painter) => {
  const line = painter.state.doc.lineAt(node.from);
  const depth = listDepthAt(painter.state, node.to);
  const before = /^(?:\s*> ?)*(\s*)$/.exec(painter.textOf({ from: line.from, to: node.from }));
  const box = node.nextSibling?.getChild('TaskMarker');
  const prefix = withSpaceAfter(
    { from: node.from - (before?.[1]?.length ?? 0), to: (box ?? node).to },
    painter,
  );
  // A lone dash or star may be the start of something else.
  if (!before || prefix.to === node.to) return;

  const task = box && syntax.taskStateOf(painter.textOf(box));
  painter.styleLine(line, `cm-item${task ? ` cm-${task}` : ''}`, { style: `--depth: ${depth}` });
  // A box stays a box on the cursor's line.
  if (task && painter.state.facet(liveContent) && prefix.to > box.to) {
    painter.replace(prefix, new TaskWidget(task, painter.textOf({ from: prefix.to, to: line.to })));
    return;
  }
  const isNumbered = /\d/.test(painter.textOf(node));
  if (painter.isRevealed(node) || isNumbered || box) painter.style(prefix, 'cm-list-mark');
  else painter.replace(prefix, new BulletWidget());
};

const heading =
  (level: number): Rule =>
  (node, painter) =>
    painter.styleLine(painter.state.doc.lineAt(node.from), `cm-heading cm-h${level}`);

export const RULES: Record<string, Rule | undefined> = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`ATXHeading${level}`, heading(level)])),
  SetextHeading1: heading(1),
  // One dash under a paragraph is a list being started.
  SetextHeading2: (node, painter) =>
    /--\s*$/.test(painter.textOf(node)) && heading(2)(node, painter),
  HeaderMark: (node, painter) =>
    node.parent?.name.startsWith('ATX')
      ? painter.mark(withSpaceAfter(node, painter))
      : painter.style(node, 'cm-mark'),
  Emphasis: styled('cm-emphasis'),
  StrongEmphasis: styled('cm-strong'),
  Strikethrough: styled('cm-struck'),
  Highlight: styled('cm-highlighted'),
  InlineCode: styled('cm-inline-code', NO_SPELLING),
  EmphasisMark: mark,
  StrikethroughMark: mark,
  HighlightMark: mark,
  BlockId: mark,
  CodeMark: (node, painter) => node.parent?.name === 'InlineCode' && painter.mark(node),
  Escape: ({ from }, painter) => painter.mark({ from, to: from + 1 }),
  QuoteMark: (node, painter) => painter.mark(withSpaceAfter(node, painter)),
  Blockquote: blockquote,
  ListMark: listMark,
  Link: (node, painter) => (pictureOf(painter.state, node) ? image : link)(node, painter),
  WikiLink: wikiLink,
  Hashtag: (node, painter) =>
    !isInLabel(node) &&
    painter.style(node, 'cm-link hashtag', { ...linkAttributes(node, painter), ...NO_SPELLING }),
  Image: image,
  URL: (node, painter) =>
    node.parent?.name !== 'Link' &&
    painter.style(node, 'cm-link', { ...linkAttributes(node, painter), ...NO_SPELLING }),
  FootnoteReference({ from, to }, painter) {
    painter.style({ from, to }, 'cm-footnote', NO_SPELLING);
    painter.mark({ from, to: from + 2 });
    painter.mark({ from: to - 1, to });
  },
  NoteComment: styled('cm-mark'),
  NoteCommentBlock: styled('cm-mark'),
  Formula: (node, painter) => render(node, painter) || painter.style(node, 'cm-tex', NO_SPELLING),
  HTMLTag(node, painter) {
    if (isBreakInGrid(painter.state, node)) painter.replace(node, new BreakWidget());
    else painter.style(node, 'cm-mark', NO_SPELLING);
  },
  FencedCode: paintFencedCode,
  CodeBlock: (node, painter) => painter.styleLines(node, 'cm-code', NO_SPELLING),
  FormulaBlock: (node, painter) => painter.styleLines(node, 'cm-code', NO_SPELLING),
  Table(node, painter) {
    if (gridAt(painter.state, node.from)) return;
    painter.styleLines(node, 'cm-table');
    node.cursor().iterate((part) => {
      if (part.name === 'TableDelimiter') painter.style(part, 'cm-mark');
      return part.name !== 'TableCell';
    });
  },
  HorizontalRule(node, painter) {
    if (!painter.isRevealed(node)) painter.styleLines(node, 'cm-rule');
    painter.mark(node);
  },
};
