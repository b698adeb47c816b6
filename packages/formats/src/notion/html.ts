import { isTag, type AnyNode, type Element } from 'domhandler';
import { DomUtils } from 'htmlparser2';
import { toMarkdown, type Dialect, type Position } from '../html/convert';
import { find, hasClass, parseHtml, textOf } from '../html/dom';
import { anchorTo, escapeInline, link, oneLine, paragraphs, quoted } from '../markdown/write';
import type { PageContent, Property } from './pages';

const withClass = (nodes: AnyNode[], name: string) =>
  find(nodes, (element) => hasClass(element, name));

const dialect: Dialect = {
  element(element, at) {
    const { flow, marks } = at;
    const is = (name: string) => hasClass(element, name);
    // A blank line means nothing to TeX here, and would end the formula in Markdown.
    if (is('equation')) flow.block(`$$\n${texOf(element).replace(/\n\s*\n/g, '\n')}\n$$`);
    else if (is('notion-text-equation-token')) {
      flow.add({ text: `$${oneLine(texOf(element))}$`, marks, isMarkdown: true });
    } else if (is('callout')) flow.block(callout(element, at));
    else if (is('bookmark')) flow.block(bookmark(element));
    else if (is('checkbox-on') || is('checkbox-off')) flow.startTask(is('checkbox-on'));
    else if (is('toggle'))
      flow.block(at.render(element.children.filter(isTag).flatMap(({ children }) => children)));
    else if (is('selected-value'))
      flow.add({ text: textOf(element) + (element.next ? ', ' : ''), marks });
    else {
      // Text colour is marked up like a highlight.
      if (element.name === 'mark')
        marks.highlight = !!element.attribs.class?.includes('_background');
      // Pictures that stand for a property's type or a person, and are fetched from Notion.
      return is('property-icon') || is('user-icon') || (is('icon') && element.name === 'img');
    }
    return true;
  },
};

/** Links stay as they are written, to be resolved like those of a Markdown page. */
export function parseHtmlPage(html: string): PageContent {
  const nodes = parseHtml(html);
  const headings = new Map(
    DomUtils.findAll(({ name }) => /^h[1-6]$/.test(name), nodes).map((heading) => [
      `#${heading.attribs.id ?? ''}`,
      heading,
    ]),
  );
  // A table of contents points to ids, which Markdown does not keep.
  const url = (written: string) =>
    headings.has(written) ? anchorTo(textOf(headings.get(written))) : written;
  const convert = (element: Element | undefined) =>
    toMarkdown(element ? [element] : [], { ...dialect, url });
  const table = withClass(nodes, 'properties');
  const properties = DomUtils.getElementsByTagName('tr', table ?? []).map((row): Property => {
    const [name, value] = row.children.filter(isTag);
    const markdown = oneLine(convert(value)).replace(/^- \[(.)\]$/, (_, mark) =>
      mark === 'x' ? 'Yes' : 'No',
    );
    const text =
      value && withClass([value], 'selected-value')
        ? markdown.replace(/\\(.)/g, '$1')
        : textOf(value);
    return { name: textOf(name).trim(), text: text.trim(), markdown };
  });
  const parts = ['page-cover-image', 'page-description', 'page-body'].map((name) =>
    withClass(nodes, name),
  );
  return {
    title: textOf(find(nodes, ({ name }) => name === 'title')).trim(),
    properties,
    body: parts.at(-1) ? paragraphs(...parts.map(convert)) : toMarkdown(nodes, dialect),
  };
}

/** The rendered formula repeats its text several times; only this copy is the source. */
function texOf(formula: Element): string {
  return textOf(find(formula.children, ({ name }) => name === 'annotation') ?? formula).trim();
}

function callout(figure: Element, { render }: Position): string {
  const parts = figure.children.filter(isTag);
  const [icon, content] = parts.length > 1 ? [parts.slice(0, 1), parts.slice(1)] : [[], parts];
  return quoted(`[!note] ${oneLine(render(icon))}`.trim() + `\n${render(content)}`);
}

function bookmark(anchor: Element): string {
  const url = anchor.attribs.href ?? '';
  const part = (name: string) => textOf(withClass(anchor.children, `bookmark-${name}`)).trim();
  return `${link(part('title') || url, url)}\n${escapeInline(oneLine(part('description')))}`.trim();
}
