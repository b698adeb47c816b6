/** For what `showContent` adds to the renderer's HTML. */
export const CONTENT_STYLES = `
.shn-note .katex { font-size: 1.12em; }
.shn-note .katex-display { margin: 0; }
.shn-note figure.diagram { text-align: center; }
.shn-failure { display: block; padding: 0.7em 1em; border-radius: 0.55em; background: var(--inset); color: var(--muted); font-size: 0.88em; text-align: start; white-space: pre-wrap; }
.shn-failure > * { display: block; }
.shn-note .shn-failure > code { padding: 0.4em 0 0; color: var(--text); }
.shn-failure > b, .shn-danger { color: var(--danger); }
.shn-code, .shn-picture { position: relative; }
.shn-picture { display: inline-block; max-width: 100%; vertical-align: bottom; }
.shn-code > .shn-button[aria-label], .shn-picture > .shn-button[aria-label] { position: absolute; top: 0; right: 0; border: 5px solid transparent; border-radius: 13px; background: var(--inset) padding-box; }
:is(.shn-code, .shn-picture) > .shn-button .shn-icon { width: 17px; height: 17px; }
.shn-note .shn-code > pre { padding-right: 44px; }
@media (hover: hover) { :is(.shn-code, .shn-picture):not(:hover, :focus-within) > .shn-button { opacity: 0; } }
.shn-chip { display: inline-flex; gap: 0.55em; align-items: center; box-sizing: border-box; max-width: 100%; min-height: 44px; margin: 0.15em 0; padding: 0.3em 0.85em 0.3em 0.65em; border: 1px solid var(--line); border-radius: 0.55em; color: var(--text); font-size: 0.94em; line-height: 1.3; vertical-align: middle; white-space: nowrap; }
.shn-chip .shn-icon { color: var(--muted); }
.shn-chip bdi { min-width: 3em; overflow: hidden; text-overflow: ellipsis; }
.shn-chip small { display: flex; flex-wrap: wrap; gap: 0 0.6em; align-items: center; color: var(--muted); font-size: 0.86em; }
.shn-chip u { color: var(--accent); text-decoration: none; }
.shn-chip progress { width: 4em; accent-color: var(--accent); }
.shn-note a.shn-file[role] { text-decoration: none; }
.shn-note a.shn-absent[role] { color: var(--muted); text-decoration-style: dashed; }
.shn-remote { max-width: 100%; padding: 0; border: 0; background: none; font: inherit; cursor: pointer; }
:is(.shn-remote, .shn-file):active .shn-chip { background: var(--accentWash); }
.shn-item > :is(audio, video) { display: block; max-width: 100%; margin-bottom: 0.25em; }
.shn-embed { padding: 0.7em 1em 0; border: 1px solid var(--line); border-radius: 0.55em; }
.shn-note .shn-embed > a[role] { display: block; margin-bottom: 0.3em; font-size: 0.88em; font-weight: 600; text-decoration: none; }
.shn-note .shn-embed > div > :first-child { margin-top: 0; }
`;
