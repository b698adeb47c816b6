import { escapeHtml, PRINT_STYLES } from '@shn/markdown';
import { createHash } from 'node:crypto';
import { PAGE_STYLES } from './styles';

const PRINT_SCRIPT = 'print()';
const PRINT_BUTTON = `<button class="action" onclick="${PRINT_SCRIPT}">Print</button>`;

export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': [
    "default-src 'none'",
    `script-src 'self' 'unsafe-hashes' 'sha256-${createHash('sha256').update(PRINT_SCRIPT).digest('base64')}'`,
    "connect-src 'self'",
    "style-src 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
};

interface Page {
  title: string;
  /** HTML, as is `action`. */
  content: string;
  action?: string;
  needsScript?: boolean;
}

/** Addresses are relative to `/s/:token`, so that the page works under any sub-path. */
function page({ title, content, action = '', needsScript }: Page): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<title>${escapeHtml(title)}</title>
<link rel="icon" href="../icon.svg">
<style>${PAGE_STYLES}</style>
<style media="print">${PRINT_STYLES}</style>
${needsScript ? '<script defer src="../reader.js"></script>' : ''}
</head>
<body>
<header><img src="../icon.svg" alt="" width="24" height="24">Self Hosted Notes${action}</header>
<main><h1 dir="auto">${escapeHtml(title)}</h1>${content}</main>
</body>
</html>`;
}

function notePage(title: string, article: string, action?: string): string {
  return page({
    title: title || 'Untitled',
    content: `<article class="shn-note shn-print">${article}</article>`,
    needsScript: article.includes('<pre class="diagram">'),
    action,
  });
}

/** `pdfUrl` is undefined where the server cannot make one. */
export function plainPage(title: string, article: string, pdfUrl?: string): string {
  const download = pdfUrl && `<a class="action" href="${pdfUrl}" rel="nofollow">Download PDF</a>`;
  return notePage(title, article, download ?? PRINT_BUTTON);
}

/** For a PDF, where nothing can be unfolded, and which must not hand on the note's link. */
export function paperPage(title: string, article: string, token: string): string {
  const unfolded = article.replaceAll('<details', '<details open');
  return notePage(title, unfolded.replaceAll(` href="${token}/files/`, ' download="'));
}

export function encryptedPage(snapshot: string): string {
  const content = `<p role="status">Your browser opens this note with the key in its link, and needs JavaScript for that.</p>
<article class="shn-note shn-print" data-snapshot="${escapeHtml(snapshot)}"></article>`;
  return page({ title: 'Encrypted note', content, action: PRINT_BUTTON, needsScript: true });
}

export function missingPage(): string {
  return page({
    title: 'This link is no longer valid',
    content:
      '<p>It has expired or been revoked, or the note has been deleted. Ask whoever sent it for a new one.</p>',
  });
}

export function awaitedPdfPage(token: string): string {
  return page({
    title: 'The PDF is being made',
    content: `<p>It will download by itself. <a href="${token}">Back to the note</a></p>`,
  });
}

export function failedPdfPage(token: string): string {
  return page({
    title: 'The PDF could not be made',
    content: `<p>Go <a href="${token}">back to the note</a>, and print it from your browser’s menu.</p>`,
  });
}
