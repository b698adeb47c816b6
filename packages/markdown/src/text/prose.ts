import { FRONT_MATTER } from './snippet';
import type { TextRange } from './terms';

const QUOTE = /^ {0,3}> ?/;
const ITEM = /^ {0,3}(?:[-*+]|\d{1,9}[.)])(?: {1,4}(?=\S)| |$)/;
const FOOTNOTE = /^\[\^[^\s[\]]+\]: */;
const FENCE = /^ {0,3}(`{3,}(?=[^`]*$)|~{3,})/;
const FORMULA = /^ {0,3}\$\$[^$]*$/;
const DEFINITION = /^ {0,3}\[[^[\]]+\]: *\S+(?: +["'(].*)?\s*$/;
const ONE_LINE_BLOCK = /^ {0,3}(?:#{1,6}(?: |$)|[-=_*]{3,}\s*$|\[![a-z-]+\])/i;
const RAW_HTML = /^ {0,3}<(?:!--|(script|pre|style|textarea)(?=[\s>]|$))/i;
const HTML_BLOCK =
  /^ {0,3}<\/?(?:address|article|aside|blockquote|body|caption|center|d[dlt]|details|div|figcaption|figure|footer|form|h[1-6r]|head|header|html|iframe|li|main|nav|[ou]l|p|section|summary|table|t[dhr]|tbody|tfoot|thead)(?=[\s>]|\/>|$)/i;
const LONE_TAG = /^ {0,3}<\/?[a-z][a-z\d-]*(?:\s[^<>]*)?\/?>\s*$/i;
const BLANK = /^\s*$/;
const MOST_CONTAINERS = 50;

/** A quote, or the indentation of what an item or a footnote holds. */
type Container = 'quote' | number;

function withoutTabs(line: string): string {
  if (!line.includes('\t')) return line;
  const parts = line.split('\t');
  return parts.map((part) => part + ' '.repeat(4 - (part.length % 4))).join('');
}

/** What is left of a line inside a container, or undefined if the line is not in it. */
function inside(container: Container, line: string): string | undefined {
  if (container === 'quote') return QUOTE.test(line) ? line.replace(QUOTE, '') : undefined;
  return BLANK.test(line.slice(0, container)) ? line.slice(container) : undefined;
}

function containerAt(line: string): { container: Container; length: number } | undefined {
  const quote = QUOTE.exec(line)?.[0];
  if (quote) return { container: 'quote', length: quote.length };
  const item = ITEM.exec(line)?.[0];
  if (item) return { container: item.length, length: item.length };
  const footnote = FOOTNOTE.exec(line)?.[0];
  return footnote ? { container: 2, length: footnote.length } : undefined;
}

/** If the line opens code, a formula or HTML: what the last line of that matches, or null if this is it. */
function endOfVerbatim(line: string, isInParagraph: boolean): RegExp | null | undefined {
  const fence = FENCE.exec(line)?.[1];
  if (fence) return new RegExp(`^ {0,3}${fence}+\\s*$`);
  if (FORMULA.test(line)) return /\$\$\s*$|^\s*$/;
  const raw = RAW_HTML.exec(line);
  if (raw) {
    const end = raw[1] ? new RegExp(`</${raw[1]}>`, 'i') : /-->/;
    return end.test(line) ? null : end;
  }
  if (HTML_BLOCK.test(line)) return BLANK;
  if (isInParagraph) return undefined;
  if (LONE_TAG.test(line)) return BLANK;
  return line.startsWith('    ') || DEFINITION.test(line) ? null : undefined;
}

/**
 * The paragraphs, headings and tables of a note, with the marks of their lists and quotes: all but
 * its front matter and its blocks of code, TeX and HTML.
 */
export function proseIn(markdown: string): TextRange[] {
  const ranges: TextRange[] = [];
  let containers: Container[] = [];
  let paragraph: TextRange | undefined;
  let verbatimEnd: RegExp | null | undefined;
  let next = FRONT_MATTER.exec(markdown)?.[0].length ?? 0;

  for (const source of markdown.slice(next).split('\n')) {
    const range = { from: next, to: next + source.length };
    next = range.to + 1;
    let [line, depth] = [withoutTabs(source), 0];
    for (const container of containers) {
      const rest = inside(container, line);
      if (rest === undefined) break;
      line = rest;
      depth++;
    }
    if (verbatimEnd && depth === containers.length) {
      if (verbatimEnd.test(line)) verbatimEnd = null;
      continue;
    }

    const open = containers.slice(0, depth);
    for (let found; open.length < MOST_CONTAINERS && (found = containerAt(line));) {
      open.push(found.container);
      line = line.slice(found.length);
      paragraph = undefined;
    }
    const isBlank = BLANK.test(line);
    verbatimEnd = isBlank ? null : endOfVerbatim(line, !!paragraph);
    const standsAlone = ONE_LINE_BLOCK.test(line);
    if (verbatimEnd === undefined && paragraph && !standsAlone) {
      // A paragraph goes on even without the marks of its containers.
      paragraph.to = range.to;
      continue;
    }
    containers = open;
    if (verbatimEnd === undefined) ranges.push(range);
    paragraph = verbatimEnd === undefined && !standsAlone ? range : undefined;
  }
  return ranges;
}
