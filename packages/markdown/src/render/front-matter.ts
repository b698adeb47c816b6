import { FRONT_MATTER } from '../syntax/patterns';
import { escapeHtml } from './escape';

const LINK = /(\[\[[^[\]\n]+\]\]|https?:\/\/[^\s<>"']*[^\s<>"',.])/;

/** A note's properties as a table. Values are plain text, apart from links to notes and web addresses. */
export function frontMatterHtml(source: string, renderLink: (link: string) => string): string {
  const fields = (FRONT_MATTER.exec(source)?.groups?.fields ?? '').split(/\n(?=[^\s-])/);
  const rows = fields.map((field) => {
    const [name = '', ...value] = field.split(':');
    const items = value
      .join(':')
      .replace(/^ *\[([^[\]]*)\] *$/, '$1')
      .split(/\n\s*- /)
      .map((item) => item.trim().replace(/^"([^"]*)"$/, '$1'))
      .filter(Boolean);
    const parts = items.join(', ').split(LINK);
    const html = parts.map((part, index) => (index % 2 ? renderLink(part) : escapeHtml(part)));
    return `<dt>${escapeHtml(name)}</dt><dd>${html.join('')}</dd>`;
  });
  return `<dl class="front-matter">${rows.join('')}</dl>\n`;
}
