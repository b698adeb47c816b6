import { HUES, NOTE_STYLES } from '@shn/markdown';
import { coloursOf, DARK_PALETTE, LIGHT_PALETTE } from '@shn/markdown/palette';

const variables = (colours: Record<string, string>) =>
  Object.entries(colours)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');

export const PAGE_STYLES = `${NOTE_STYLES}
:root { color-scheme: light dark; ${variables({ ...coloursOf(LIGHT_PALETTE), ...HUES.light })} }
@media screen and (prefers-color-scheme: dark) { :root { ${variables({ ...coloursOf(DARK_PALETTE), ...HUES.dark })} } }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
body { max-width: 720px; margin: 0 auto; padding: 0 20px; background: var(--page); color: var(--text); font: 17px/1.6 -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; -webkit-text-size-adjust: 100%; }
body > header { display: flex; align-items: center; gap: 10px; min-height: 68px; color: var(--muted); font-size: 14px; }
body > header > img { border-radius: 6px; }
.action { display: inline-flex; align-items: center; min-height: 44px; margin-inline: auto -12px; padding: 0 12px; border: 0; border-radius: 8px; background: none; color: var(--accent); font: inherit; font-weight: 600; text-decoration: none; white-space: nowrap; cursor: pointer; }
.action:is(:hover, :active) { background: var(--accentWash); }
main { padding: clamp(16px, 5vw, 56px) 0 72px; }
main > h1 { margin: 0 0 0.6em; font-size: clamp(28px, 5vw, 38px); line-height: 1.2; letter-spacing: -0.02em; overflow-wrap: break-word; }
main > p, .absent, img:not([src]) { color: var(--muted); }
main > p > a { color: var(--accent); }
main:has(> p) { max-width: 460px; margin: 18vh auto 0; text-align: center; text-wrap: balance; }
body:has(main > p) .action { display: none; }
main:has(> p) > h1 { font-size: 24px; }
.shn-note figure.diagram { text-align: center; }
.shn-note > pre.source { white-space: pre-wrap; }
.shn-note a:is([href*='/files/'], [download]):not(:has(img)) { padding: 0.25em 0.65em; border: 1px solid var(--line); border-radius: 8px; background: var(--inset); font-size: 0.94em; text-decoration: none; box-decoration-break: clone; }
@media print {
  body { max-width: none; padding: 0; font-size: 14px; }
  body > header { display: none; }
  main { padding: 0; }
  main > h1 { font-size: 2em; }
}
`;
