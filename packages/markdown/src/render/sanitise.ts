import { FilterXSS } from 'xss';

const PLAIN_TAGS = `abbr b bdi blockquote br caption center cite code dd del div dl dt em figcaption
  figure h1 h2 h3 h4 h5 h6 hr i ins kbd li mark p pre q rp rt ruby s samp small span strike strong sub
  summary sup table tbody tfoot thead tr u ul var`.split(/\s+/);
const TAGS: Record<string, string[]> = {
  ...Object.fromEntries(PLAIN_TAGS.map((tag) => [tag, []])),
  a: ['data-title', 'data-heading', 'data-embed', 'data-tag'],
  details: ['open'],
  img: ['alt', 'width', 'height'],
  input: ['checked', 'disabled', 'data-task', 'data-state'],
  ol: ['start'],
  td: ['colspan', 'rowspan'],
  th: ['colspan', 'rowspan'],
};
const ALLOW_LIST = Object.fromEntries(
  Object.entries(TAGS).map(([tag, names]) => [
    tag,
    [...names, 'title', 'dir', 'lang', 'align', 'style'],
  ]),
);
const PLAIN_VALUE = /^(?:[\w #-]+|(?:rgb|hsl)a?\([\d\s.,%/]+\))$/;
/** Nothing that could move, size or fetch. */
const STYLES = Object.fromEntries(
  ['color', 'background-color', 'text-align', 'font-weight', 'font-style', 'text-decoration'].map(
    (name) => [name, PLAIN_VALUE],
  ),
);
const VOID_TAGS = new Set(['br', 'hr', 'img', 'input']);
/** The renderer's own classes. Any other could borrow the styles of the page around the note. */
const NOTE_CLASS =
  /^(?:(?:hljs|language|callout|hue|footnote|formula)(?:-[\w+#-]+)?|diagram|hashtag|task|front-matter|table-frame)$/;
const ITEM_ADDRESS = /^:\/(?<id>[0-9a-z-]+)(?:#(?<heading>.*))?$/;

/** The address of a note or an attachment, where the reader can be given one. */
export type UrlOf = (id: string) => string | undefined;

function attribute(name: string, html: string): string {
  return `${name}="${html.replace(/["<>]/g, (character) => `&#${character.charCodeAt(0)};`)}"`;
}

function address(name: 'href' | 'src', value: string, urlOf?: UrlOf): string {
  const { id, heading } = ITEM_ADDRESS.exec(value)?.groups ?? {};
  if (id) {
    const url = urlOf?.(id);
    if (url) return attribute(name, url);
    return attribute('data-id', id) + (heading ? ` ${attribute('data-heading', heading)}` : '');
  }
  if (name === 'href')
    return /^(?:https?:\/\/|mailto:|tel:|#)/i.test(value) ? attribute(name, value) : '';
  if (/^data:image\//i.test(value)) return attribute(name, value);
  return /^https?:\/\//i.test(value) ? attribute('data-remote', value) : '';
}

/**
 * The one gate for a note's HTML. What passes runs nothing, fetches nothing, and closes exactly
 * the elements that it opens. Unknown tags stay visible as text, as in `List<String>`.
 */
export function sanitise(html: string, urlOf?: UrlOf): string {
  const open: string[] = [];
  const counts = new Map<string, number>();
  const count = (tag: string, by: number) => counts.set(tag, (counts.get(tag) ?? 0) + by);
  const closeFrom = (depth: number) => {
    const closed = open.splice(depth).reverse();
    for (const tag of closed) count(tag, -1);
    return closed.map((tag) => `</${tag}>`).join('');
  };
  const filter = new FilterXSS({
    allowList: ALLOW_LIST,
    css: { whiteList: STYLES },
    onTag(tag, source, { isWhite, isClosing }) {
      if (tag === 'input' && !/^<input type="checkbox"/.test(source)) return '';
      if (!isWhite || VOID_TAGS.has(tag)) return;
      if (isClosing) return counts.get(tag) ? closeFrom(open.lastIndexOf(tag)) : '';
      open.push(tag);
      count(tag, 1);
    },
    onIgnoreTagAttr(tag, name, value) {
      if (name === 'class')
        return attribute(
          name,
          value
            .split(' ')
            .filter((one) => NOTE_CLASS.test(one))
            .join(' '),
        );
      if (name === 'id' && value.startsWith('note-')) return attribute(name, value);
      if (name === 'type' && tag === 'input') return 'type="checkbox"';
      if ((name === 'href' && tag === 'a') || (name === 'src' && tag === 'img'))
        return address(name, value, urlOf);
    },
  });
  return filter.process(html) + closeFrom(0);
}
