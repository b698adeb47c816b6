import { isCDATA, isTag, isText, type AnyNode, type Element } from 'domhandler';
import { escapeText } from 'entities';
import { DomUtils } from 'htmlparser2';
import {
  checkbox,
  codeBlock,
  fromPlainText,
  indented,
  link,
  oneLine,
  quoted,
  table,
} from '../markdown/write';
import { IMPORT_LIMITS } from '../problems';
import { codeOf, find, marksWithin, styleOf, textOf } from './dom';
import { Flow } from './flow';
import type { Marks } from './runs';
import { cellsOf, isLayoutTable } from './tables';

/** What is particular to one app's HTML. */
export interface Dialect {
  /** Returns whether it has dealt with the element. */
  element?(element: Element, at: Position): boolean;
  /** Where a link or picture should point. */
  url?(url: string, element: Element): string | undefined;
  /** Undefined for a list item that is no task. */
  isChecked?(item: Element): boolean | undefined;
}

/** Where in the Markdown an element goes. */
export interface Position {
  flow: Flow;
  marks: Marks;
  /** The Markdown of these nodes on their own. */
  render: (nodes: AnyNode[]) => string;
}

const names = (list: string) => new Set(list.split(' '));
const UNSEEN = names('head title style script template noscript svg');
const LINES = names('div dt dd tr td th caption figcaption center address summary legend');
const PARAGRAPHS = names('p section article header footer main nav aside figure dl table form');
const PLAYERS = names('iframe video audio source embed');

/**
 * Notes apps write a `div` for each line, checkboxes inside bold text and sublists beside their
 * items. General converters mangle those, and need a whole DOM, which a phone does not have.
 */
export function toMarkdown(nodes: AnyNode[], dialect: Dialect = {}): string {
  try {
    return new Converter(dialect).render(nodes, {});
  } catch (error) {
    // Elements can nest more deeply than the stack allows. The words still count.
    if (!(error instanceof RangeError)) throw error;
    return wordsOf(nodes);
  }
}

function wordsOf(nodes: AnyNode[]): string {
  const texts = DomUtils.filter(isText, nodes).filter(isText);
  return fromPlainText(texts.map(({ data }) => data).join('\n'));
}

class Converter {
  private depth = 0;

  constructor(private readonly dialect: Dialect) {}

  render(nodes: AnyNode[], marks: Marks): string {
    // Each level indents all that lies below it once more.
    if (this.depth === IMPORT_LIMITS.nesting) return wordsOf(nodes);
    const flow = new Flow();
    this.depth++;
    this.write(nodes, flow, marks);
    this.depth--;
    return flow.finish();
  }

  private write(nodes: AnyNode[], flow: Flow, marks: Marks): void {
    for (const node of nodes) {
      if (isText(node)) writeText(node.data, flow, marks);
      else if (isCDATA(node)) this.write(node.children, flow, marks);
      else if (isTag(node) && !UNSEEN.has(node.name)) {
        this.writeElement(node, flow, marksWithin(node, marks));
      }
    }
  }

  private writeElement(element: Element, flow: Flow, marks: Marks): void {
    const { name, attribs, children } = element;
    const render = (nodes: AnyNode[]) => this.render(nodes, marks);
    if (this.dialect.element?.(element, { flow, marks, render })) return;

    if (name === 'br') flow.lineBreak();
    else if (name === 'hr') flow.block('---');
    else if (name === 'a') this.writeLink(element, flow, marks);
    else if (name === 'img' || (PLAYERS.has(name) && attribs.src))
      this.writeMedia(element, flow, marks);
    else if (name === 'input' && attribs.type === 'checkbox') flow.startTask('checked' in attribs);
    else if (name === 'pre') flow.block(codeBlock(codeOf(element), languageOf(element)));
    else if (name === 'blockquote') flow.block(render(children).replace(/^[^]+$/, quoted));
    else if (name === 'details') flow.block(details(element, render));
    else if (name === 'ul' || name === 'ol') this.writeList(element, flow, marks);
    else if (name === 'li') this.writeItem([element], '- ', flow, marks);
    else if (/^h[1-6]$/.test(name)) flow.block(heading(Number(name[1]), render(children)));
    else if (name === 'table' && !isLayoutTable(element)) {
      const caption = children.filter((child) => isTag(child) && child.name === 'caption');
      flow.block(render(caption));
      flow.block(table(cellsOf(element, (cell) => withSymbolsForTasks(render([cell])))));
    } else {
      const separate = () => {
        if (PARAGRAPHS.has(name)) flow.endParagraph();
        else if (LINES.has(name)) flow.endLine();
      };
      if (!flow.awaitsTaskText) separate();
      this.write(children, flow, marks);
      separate();
    }
  }

  private urlOf(element: Element, written = ''): string {
    return /^\s*javascript:/i.test(written)
      ? ''
      : (this.dialect.url?.(written, element) ?? written);
  }

  private writeLink(element: Element, flow: Flow, marks: Marks): void {
    const href = this.urlOf(element, element.attribs.href) || marks.href;
    const isBare = element.children.length === 0 && href?.startsWith(':/');
    if (isBare) flow.add({ text: 'Link', marks: { ...marks, href } });
    this.write(element.children, flow, { ...marks, href });
  }

  private writeMedia(element: Element, flow: Flow, marks: Marks): void {
    const { src, alt = '', title } = element.attribs;
    const url = this.urlOf(element, src);
    if (!url) {
      writeText(alt, flow, marks);
      return;
    }
    const text = element.name === 'img' ? `!${link(alt, url)}` : link(title ?? url, url);
    flow.add({ text, marks, isMarkdown: true });
  }

  private writeList(list: Element, flow: Flow, marks: Marks): void {
    // Whatever follows an item, such as a sublist, belongs to it.
    const items: AnyNode[][] = [];
    for (const child of list.children) {
      const last = items.at(-1);
      if (isTag(child) && child.name === 'li') items.push([child]);
      else if (last) last.push(child);
      else this.write([child], flow, marks);
    }
    flow.endLine();
    const start = /^\d{1,8}$/.test(list.attribs.start ?? '') ? Number(list.attribs.start) : 1;
    for (const [index, item] of items.entries()) {
      this.writeItem(item, list.name === 'ol' ? `${start + index}. ` : '- ', flow, marks);
    }
  }

  private writeItem([item, ...rest]: AnyNode[], marker: string, flow: Flow, marks: Marks): void {
    if (!item || !isTag(item)) return;
    const isChecked = this.dialect.isChecked?.(item);
    const content = this.render([...item.children, ...rest], marksWithin(item, marks));
    const text =
      isChecked === undefined
        ? content.replace(/^- (?=\[[ x]\] )/, '')
        : checkbox(isChecked) + content.trimStart();
    if (!text) return;
    // Evernote hides the bullet of an item that exists only to hold a sublist.
    const onlyNests = styleOf(item, 'list-style') === 'none' && /^(-|\d+\.) /.test(text);
    const markdown = onlyNests ? `  ${indented(text, 2)}` : marker + indented(text, marker.length);
    flow.block(markdown, marker === '- ' ? 'bullet' : 'number');
  }
}

function writeText(text: string, flow: Flow, marks: Marks): void {
  if (!marks.keepsSpaces) {
    flow.add({ text: text.replace(/[ \t\r\n]{2,}|[\t\r\n]/g, ' '), marks });
    return;
  }
  for (const [index, line] of text.split('\n').entries()) {
    if (index > 0) flow.lineBreak();
    flow.add({ text: line, marks });
  }
}

function withSymbolsForTasks(markdown: string): string {
  return markdown.replace(/^- \[([ x])\] /gm, (_, mark) => (mark === 'x' ? '☑ ' : '☐ '));
}

function heading(level: number, markdown: string): string {
  const text = oneLine(withSymbolsForTasks(markdown)).replace(/ (#+)$/, ' \\$1');
  return text && `${'#'.repeat(level)} ${text}`;
}

function languageOf(pre: Element): string {
  const classes = [pre, find(pre.children, ({ name }) => name === 'code')].map(
    (element) => element?.attribs.class,
  );
  const language = /lang(?:uage)?-(\S+)/.exec(classes.join(' '))?.[1]?.toLowerCase() ?? '';
  return language.startsWith('plain') ? '' : language;
}

function details(element: Element, render: Position['render']): string {
  const summary = element.children.find((child) => isTag(child) && child.name === 'summary');
  const content = render(element.children.filter((child) => child !== summary));
  const markdown = summary ? render([summary]) : '';
  // Inside the tag, Markdown is only read between blank lines, which only a link is worth.
  const label = markdown.includes('](')
    ? `\n\n${markdown}\n\n`
    : escapeText(oneLine(textOf(summary)));
  return `<details>\n<summary>${label}</summary>\n\n${content}\n\n</details>`;
}
