import { DomHandler, isTag, isText, type AnyNode, type Element } from 'domhandler';
import { DomUtils, Parser } from 'htmlparser2';
import { IMPORT_LIMITS } from '../problems';
import type { Marks } from './runs';

/** The parser's cost for each tag grows with the number of elements that are open. */
class ShallowHandler extends DomHandler {
  override onopentag(name: string, attributes: Record<string, string>): void {
    if (this.tagStack.length > IMPORT_LIMITS.openElements) throw new RangeError('Too deep');
    super.onopentag(name, attributes);
  }
}

/** Forgiving, and true to `<en-media/>`, which a browser would leave open. It fetches nothing. */
export function parseHtml(html: string): AnyNode[] {
  const handler = new ShallowHandler();
  try {
    new Parser(handler, { recognizeSelfClosing: true, recognizeCDATA: true }).end(html);
    return handler.root.children;
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    // The words still count.
    return parseHtml(html.replace(/<[^>]*>?/g, '<br>'));
  }
}

export function find(nodes: AnyNode[], test: (element: Element) => boolean): Element | undefined {
  return DomUtils.findOne(test, nodes) ?? undefined;
}

export function hasClass(element: Element, name: string): boolean {
  return element.attribs.class?.split(' ').includes(name) ?? false;
}

export function textOf(node: AnyNode | undefined): string {
  return node ? DomUtils.textContent(node) : '';
}

/** One property of an element's `style`. Leading dashes are left off the name. */
export function styleOf(element: Element, property: string): string | undefined {
  const { style } = element.attribs;
  if (!style?.includes(property)) return undefined;
  return new RegExp(`(?:^|;)\\s*-*${property}\\s*:([^;]*)`).exec(style)?.[1]?.trim();
}

/** Text as it is laid out in a code block, where an editor may make an element of each line. */
export function codeOf(element: Element): string {
  const pieces: string[] = [];
  const endLine = () => pieces.at(-1)?.endsWith('\n') === false && pieces.push('\n');
  const visit = (node: AnyNode): void => {
    if (isText(node)) pieces.push(node.data);
    if (!isTag(node)) return;
    if (node.name === 'br') pieces.push('\n');
    const isLine = ['div', 'p', 'li', 'tr'].includes(node.name);
    if (isLine) endLine();
    node.children.forEach(visit);
    if (isLine) endLine();
  };
  element.children.forEach(visit);
  return pieces.join('').replaceAll('\u00a0', ' ').replace(/^\n/, '').trimEnd();
}

const MARK_OF_TAG = new Map<string, keyof Marks>([
  ...(['b', 'strong'] as const).map((tag) => [tag, 'bold'] as const),
  ...(['i', 'em', 'cite'] as const).map((tag) => [tag, 'italic'] as const),
  ...(['s', 'strike', 'del'] as const).map((tag) => [tag, 'strike'] as const),
  ...(['code', 'tt', 'kbd', 'samp'] as const).map((tag) => [tag, 'code'] as const),
  ['u', 'underline'],
  ['mark', 'highlight'],
  ['sub', 'subscript'],
  ['sup', 'superscript'],
]);

/** The formatting inside an element, from its tag and its style. */
export function marksWithin(element: Element, outside: Marks): Marks {
  const mark = MARK_OF_TAG.get(element.name);
  if (!mark && !element.attribs.style) return outside;
  const marks: Marks = mark ? { ...outside, [mark]: true } : { ...outside };
  const weight = styleOf(element, 'font-weight');
  const slant = styleOf(element, 'font-style');
  const decoration = styleOf(element, 'text-decoration') ?? '';
  if (weight) marks.bold = /bold|[6-9]00/.test(weight);
  if (slant) marks.italic = slant === 'italic';
  if (decoration.includes('line-through')) marks.strike = true;
  if (decoration.includes('underline') && !marks.href && element.name !== 'a')
    marks.underline = true;
  if (styleOf(element, 'en-highlight') ?? styleOf(element, 'evernote-highlight'))
    marks.highlight = true;
  if (styleOf(element, 'white-space')?.startsWith('pre')) marks.keepsSpaces = true;
  return marks;
}
