import type { SyntaxNode } from '@lezer/common';
import { highlightCode } from '@shn/markdown';
import type { Span } from '../span';
import type { Painter } from './painter';

type Colouring = (Span & { className: string })[];

const REMEMBERED_BLOCKS = 50;
const colourings = new Map<string, Colouring>();

/** The renderer's own highlighting, as ranges of the code. */
function colouringOf(code: string, language: string): Colouring {
  const key = `${language} ${code}`;
  const known = colourings.get(key);
  if (known) return known;

  const [spans, open]: [Colouring, Colouring] = [[], []];
  let position = 0;
  for (const [piece, className] of highlightCode(code, language).matchAll(
    /<span class="(.*?)">|<\/span>|&.*?;|[^<&]+/g,
  )) {
    if (className) open.push({ from: position, to: position, className });
    else if (piece === '</span>')
      spans.push(...open.splice(-1).map((span) => ({ ...span, to: position })));
    else position += piece.startsWith('&') ? 1 : piece.length;
  }
  if (colourings.size >= REMEMBERED_BLOCKS) colourings.clear();
  colourings.set(key, spans);
  return spans;
}

export function paintFencedCode(node: SyntaxNode, painter: Painter): void {
  painter.styleLines(node, 'cm-code cm-fence', { spellcheck: 'false' });
  const info = node.getChild('CodeInfo');
  for (const fence of node.getChildren('CodeMark')) {
    if (painter.isRevealed(node)) painter.style(fence, 'cm-mark');
    else painter.replace(fence);
  }
  if (!info) return;
  painter.style(info, 'cm-mark');

  // Inside a list or a quote, the code comes in one piece for each line.
  const pieces = node.getChildren('CodeText');
  const [first, last] = [pieces[0], pieces.at(-1)];
  if (!first || !last) return;
  const language = painter.textOf(info).split(/\s/)[0] ?? '';
  for (const { from, to, className } of colouringOf(
    painter.textOf({ from: first.from, to: last.to }),
    language,
  )) {
    painter.style({ from: first.from + from, to: first.from + to }, className);
  }
}
