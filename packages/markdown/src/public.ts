import { renderFormula } from './formulas';
import { escapeHtml, unescapeHtml } from './render/escape';
import { renderHtml } from './render/html';
import type { UrlOf } from './render/sanitise';
import { matchesIn } from './text/matches';

interface File {
  id: string;
  filename: string;
  mime: string;
}

/**
 * A note for a public page, which fetches from no other host and has no player: whatever is
 * embedded but cannot be shown there becomes a link to it, or else its name.
 */
export function renderPublicHtml(markdown: string, files: File[], urlOf?: UrlOf): string {
  // The sanitiser leaves no quote or angle bracket inside an attribute's value.
  return renderHtml(markdown, { renderFormula, urlOf }).replace(/<img\b[^>]*>/g, (tag) => {
    const attributes = [...matchesIn(tag, /([\w-]+)="([^"]*)"/g)];
    const [src, id, remote, alt] = ['src', 'data-id', 'data-remote', 'alt'].map(
      (name) => attributes.find((match) => match[1] === name && match[2])?.[2],
    );
    const file = files.find((it) => it.id === id || (src && urlOf?.(it.id) === unescapeHtml(src)));
    if (file ? file.mime.startsWith('image/') : src) return tag;
    if (remote) return `<a href="${remote}">${alt ?? remote}</a>`;
    if (!file) return `<i class="absent">${alt ?? ''}</i>`;
    return `<a ${src ? `href="${src}"` : `data-id="${id ?? ''}"`}>${escapeHtml(file.filename)}</a>`;
  });
}
