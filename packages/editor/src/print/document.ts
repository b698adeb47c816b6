import { escapeHtml, PRINT_STYLES, renderHtml } from '@shn/markdown';
import { type ContentContext, showContent } from '../content/content';
import { readUrl } from '../loading/read-url';
import { CONTENT_STYLES } from '../content/styles';
import { LIGHT_PALETTE } from '../contract';
import { element } from '../ui/element';
import { applyAppearance, surfaceStyles } from '../ui/surface';

const PRINT_FONT_SIZE = 14;
const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data: https: http:";

const PAGE_STYLES = `
body { margin: 0; }
.shn-print.shn-note > header { margin-bottom: 0.7em; font-size: 2em; font-weight: 600; line-height: 1.2; letter-spacing: -0.02em; }
`;

async function dataUrlOf(url: string): Promise<string> {
  const blob = await readUrl(url);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error(`Could not read ${url}`));
    reader.readAsDataURL(blob);
  });
}

/** Only the remote images that the reader has asked for are left to fetch. */
export async function printableHtml(
  title: string,
  body: string,
  context: ContentContext,
): Promise<string> {
  const options = { ...context.options, palette: LIGHT_PALETTE, fontSize: PRINT_FONT_SIZE };
  const page = element('article', { class: 'shn-surface shn-note shn-print' });
  applyAppearance(page, options);
  await showContent(page, renderHtml(body), {
    ...context,
    options,
    editDrawing: undefined,
    viewing: undefined,
  });
  if (title)
    page.prepend(element('header', { dir: 'auto', role: 'heading', 'aria-level': '1' }, title));

  for (const control of page.querySelectorAll('.shn-button, .shn-chip u, audio, video'))
    control.remove();
  // Paper cannot scroll, so the type of a table shrinks with the number of its columns.
  for (const table of page.querySelectorAll('table'))
    table.style.setProperty('--columns', String(table.rows[0]?.cells.length ?? 1));
  for (const folded of page.querySelectorAll('details')) folded.open = true;
  for (const image of page.querySelectorAll<HTMLImageElement>(
    '.shn-picture > img:not([src^="data:"])',
  ))
    image.src = await dataUrlOf(image.src);
  const formulaStyles = page.querySelector('.katex')
    ? await (await readUrl(`${options.vendorUrl}katex.css`)).text()
    : '';

  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${formulaStyles}${surfaceStyles(CONTENT_STYLES + PRINT_STYLES + PAGE_STYLES)}</style>
</head>
<body>${page.outerHTML}</body>
</html>`;
}
