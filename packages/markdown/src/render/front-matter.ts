import { readFields, textOfValue } from '../syntax/fields';
import { escapeHtml } from './escape';

const LINK = /(\[\[[^[\]\n]+\]\]|https?:\/\/[^\s<>"']*[^\s<>"',.])/;

/** A note's properties as a table. Values are plain text, apart from links to notes and web addresses. */
export function frontMatterHtml(source: string, renderLink: (link: string) => string): string {
  const rows = (readFields(source) ?? []).map((field) => {
    const parts = textOfValue(field).split(LINK);
    const html = parts.map((part, index) => (index % 2 ? renderLink(part) : escapeHtml(part)));
    return `<dt>${escapeHtml(field.name)}</dt><dd>${html.join('')}</dd>`;
  });
  return `<dl class="front-matter">${rows.join('')}</dl>\n`;
}
