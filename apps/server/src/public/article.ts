import { escapeHtml } from '@shn/markdown';
import { renderPublicHtml } from '@shn/markdown/public';
import type { PlainNote } from './published';

/** Rendering holds up every other request, so a longer note is shown as it was typed. */
const LONGEST_RENDERED = 500_000;

/** Links to other notes stay text: the link's holder may read this note alone. */
export function renderArticle(token: string, { body, files }: PlainNote): string {
  if (body.length > LONGEST_RENDERED) return `<pre class="source">${escapeHtml(body)}</pre>`;
  const ids = new Set(files.map(({ id }) => id));
  const urlOf = (id: string) => (ids.has(id) ? `${token}/files/${id}` : undefined);
  return renderPublicHtml(body, files, urlOf);
}
