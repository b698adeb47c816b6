import { escapeHtml, HUES, NOTE_STYLES, renderHtml } from '@shn/markdown';
import { renderFormula } from '@shn/markdown/formulas';
import { coloursOf, DARK_PALETTE, LIGHT_PALETTE } from '@shn/markdown/palette';
import type { PlainNote } from './published';

/** Rendering holds up every other request, so a longer note is shown as it was typed. */
const LONGEST_RENDERED = 500_000;

const variables = (colours: Record<string, string>) =>
  Object.entries(colours)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');

const STYLES = `${NOTE_STYLES}
:root { color-scheme: light dark; ${variables({ ...coloursOf(LIGHT_PALETTE), ...HUES.light })} }
@media screen and (prefers-color-scheme: dark) { :root { ${variables({ ...coloursOf(DARK_PALETTE), ...HUES.dark })} } }
body { max-width: 720px; margin: 0 auto; padding: clamp(32px, 8vw, 88px) 20px 40px; background: var(--page); color: var(--text); font: 17px/1.6 system-ui, sans-serif; -webkit-text-size-adjust: 100%; }
main > h1 { margin: 0 0 0.6em; font-size: clamp(1.7em, 5vw, 2.2em); line-height: 1.2; letter-spacing: -0.02em; overflow-wrap: break-word; }
main > p, footer, img:not([src]) { color: var(--muted); }
figure.diagram { text-align: center; }
.shn-note > pre.source { white-space: pre-wrap; }
footer { margin-top: 56px; padding-top: 16px; border-top: 1px solid var(--line); font-size: 0.8em; }
`;

/** Addresses are relative to `/s/:token`, so that the page works under any sub-path. */
function page(title: string, content: string, { needsScript = false } = {}): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<title>${escapeHtml(title)}</title>
<link rel="icon" href="../icon.svg">
<style>${STYLES}</style>
${needsScript ? '<script defer src="../reader.js"></script>' : ''}
</head>
<body>
<main><h1 dir="auto">${escapeHtml(title)}</h1>${content}</main>
<footer>Shared with Self Hosted Notes</footer>
</body>
</html>`;
}

/** Links to other notes stay text: the link's holder may read this note alone. */
export function plainPage(token: string, { title, body, files }: PlainNote): string {
  const ids = new Set(files.map(({ id }) => id));
  const urlOf = (id: string) => (ids.has(id) ? `${token}/files/${id}` : undefined);
  const html =
    body.length > LONGEST_RENDERED
      ? `<pre class="source">${escapeHtml(body)}</pre>`
      : renderHtml(body, { renderFormula, urlOf });
  const needsScript = html.includes('<pre class="diagram">');
  return page(title || 'Untitled', `<article class="shn-note">${html}</article>`, { needsScript });
}

export function encryptedPage(snapshot: string): string {
  const content = `<p role="status">Your browser opens this note with the key in its link, and needs JavaScript for that.</p>
<article class="shn-note" data-snapshot="${escapeHtml(snapshot)}"></article>`;
  return page('Encrypted note', content, { needsScript: true });
}

export function missingPage(): string {
  return page(
    'This link is no longer valid',
    '<p>It has expired or been revoked, or the note has been deleted. Ask whoever sent it for a new one.</p>',
  );
}
