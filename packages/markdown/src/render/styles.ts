/** Colours for code and callouts. Each has a contrast of 4.5 on the page, the inset and its wash. */
export const HUES = {
  light: {
    red: '#B3261E',
    amber: '#855600',
    green: '#2B6B35',
    blue: '#1F5FA8',
    violet: '#7442A8',
    marker: '#FBE9A7',
  },
  dark: {
    red: '#F2958D',
    amber: '#E3B866',
    green: '#93CB94',
    blue: '#8DB9EE',
    violet: '#C6A6EE',
    marker: '#574716',
  },
};

const scoped = (rules: string) => rules.replace(/^(?=\S)(.+?) \{/gm, '.shn-note :where($1) {');

/** Also used by the editor, which colours code in place. */
const COLOURS = `
.hue-red { --hue: var(--red); }
.hue-amber { --hue: var(--amber); }
.hue-green { --hue: var(--green); }
.hue-blue { --hue: var(--blue); }
.hue-violet { --hue: var(--violet); }
.hljs-comment, .hljs-quote, .hljs-meta { color: var(--muted); }
.hljs-keyword, .hljs-literal, .hljs-name, .hljs-selector-tag { color: var(--violet); }
.hljs-string, .hljs-regexp, .hljs-addition { color: var(--green); }
.hljs-number, .hljs-symbol, .hljs-type, .hljs-built_in, .hljs-variable { color: var(--amber); }
.hljs-title, .hljs-attr, .hljs-attribute, .hljs-section, .hljs-selector-class { color: var(--blue); }
.hljs-deletion { color: var(--red); }
`;

/**
 * The look of rendered HTML inside an element of class `shn-note`. The page sets the variables
 * `--page`, `--inset`, `--text`, `--muted`, `--line` and `--accent`, and one for each of `HUES`.
 */
export const NOTE_STYLES = `${COLOURS}
.shn-note { overflow-wrap: break-word; contain: paint; --mono: ui-monospace, 'SF Mono', Menlo, Consolas, 'DejaVu Sans Mono', monospace; }
${scoped(`
p, ul, ol, dl, pre, blockquote, details, figure, .callout, .table-frame { margin: 0 0 0.9em; }
h1, h2, h3, h4, h5, h6 { margin: 1.3em 0 0.45em; font-size: 1em; font-weight: 600; line-height: 1.3; }
h1 { font-size: 1.55em; letter-spacing: -0.015em; }
h2 { font-size: 1.28em; letter-spacing: -0.01em; }
h3 { font-size: 1.1em; }
h5, h6 { color: var(--muted); }
strong, b { font-weight: 600; }
del { color: var(--muted); }
mark { padding: 0.05em 0.15em; border-radius: 0.2em; background: var(--marker); color: inherit; }
a:is([href], [role]) { color: var(--accent); cursor: pointer; text-decoration: underline; text-decoration-color: color-mix(in srgb, currentColor 40%, transparent); text-underline-offset: 0.18em; }
.hashtag, a.hashtag[role] { padding: 0.08em 0.4em; border-radius: 0.7em; background: color-mix(in srgb, var(--accent) 10%, transparent); color: var(--accent); text-decoration: none; unicode-bidi: isolate; box-decoration-break: clone; -webkit-box-decoration-break: clone; }
sup { line-height: 0; }
sup a[id], .footnote > a[href] { padding: 0 0.1em; text-decoration: none; }
hr { margin: 1.6em 0; border: 0; border-top: 1px solid var(--line); }
img, video { max-width: 100%; border-radius: 0.35em; vertical-align: bottom; }
img { height: auto; }
ul, ol { padding: 0; padding-inline-start: 1.6em; }
li > ul, li > ol { margin: 0; }
ul { list-style-type: disc; }
li > p { margin-bottom: 0.4em; }
blockquote { padding-inline-start: 0.9em; border-inline-start: 3px solid var(--line); color: var(--muted); }
code, kbd, pre { font-family: var(--mono); font-size: 0.86em; }
code, kbd { padding: 0.12em 0.3em; border-radius: 0.3em; background: var(--inset); }
pre { padding: 0.9em 1.1em; border-radius: 0.55em; background: var(--inset); line-height: 1.55; overflow-x: auto; direction: ltr; tab-size: 4; }
pre code { padding: 0; font-size: 1em; }
summary { cursor: pointer; }
.table-frame { overflow-x: auto; }
table { border-collapse: collapse; font-size: 0.94em; font-variant-numeric: tabular-nums; }
th, td { min-width: 3em; height: 1.6em; padding: 0.35em 0.75em; border: 1px solid var(--line); box-sizing: content-box; }
th { background: var(--inset); font-weight: 600; }
th:not([align]) { text-align: start; }
.task { list-style: none; }
.task:has(> :checked, > [data-state=cancelled]), .task > p:has(> :checked, > [data-state=cancelled]) { color: var(--muted); }
.task > ul, .task > ol { color: var(--text); }
input { position: relative; box-sizing: border-box; width: 1.1em; height: 1.1em; margin: 0; margin-inline: -1.6em 0.5em; border: 1.5px solid var(--muted); border-radius: 0.3em; font: inherit; vertical-align: -0.18em; appearance: none; }
input:checked { border-color: var(--accent); background: var(--accent); }
input[data-state=started] { border-color: var(--accent); background: linear-gradient(135deg, var(--accent) 50%, transparent 50%); }
input[data-state=cancelled] { background: linear-gradient(var(--muted), var(--muted)) center / 60% 1.5px no-repeat; }
.task:has(> [data-state=cancelled]):not(:has(li)), .task > p:has(> [data-state=cancelled]) { text-decoration: line-through; }
.callout { padding: 0.7em 1em; border-radius: 0.55em; background: color-mix(in srgb, var(--hue) 9%, var(--page)); }
.callout-title { color: var(--hue); font-weight: 600; }
.callout > :last-child, blockquote > :last-child, .footnote p:last-child { margin-bottom: 0; }
.formula { direction: ltr; unicode-bidi: isolate; }
.formula-display { display: block; margin: 0 0 0.9em; padding: 0.3em 0; overflow: auto hidden; text-align: center; }
.footnote { display: flex; gap: 0.5em; margin-bottom: 0.3em; color: var(--muted); font-size: 0.88em; }
#note-footnote-1 { margin-top: 2.2em; padding-top: 1em; border-top: 1px solid var(--line); }
.front-matter { display: grid; grid-template-columns: auto 1fr; gap: 0.1em 1.4em; padding-bottom: 0.9em; border-bottom: 1px solid var(--line); font-size: 0.88em; }
.front-matter dt { color: var(--muted); }
.front-matter dd { min-width: 0; margin: 0; }
`)}
.shn-note li::marker { color: var(--muted); }
.shn-note input:checked::before { content: ''; position: absolute; inset: 8% 32% 24%; border: solid var(--page); border-width: 0 0.12em 0.12em 0; transform: rotate(45deg); }
.shn-note > :first-child { margin-top: 0; }
`;

/** What paper adds, for a note that also has the class `shn-print`. */
export const PRINT_STYLES = `
@page { margin: 20mm 18mm; }
.shn-print.shn-note { contain: none; orphans: 3; widows: 3; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
.shn-print :is(h1, h2, h3, h4, h5, h6, summary) { break-after: avoid; break-inside: avoid; }
.shn-print :is(pre, tr, img, figure, .callout, .formula-display, .footnote, .shn-failure) { break-inside: avoid; }
.shn-print.shn-note pre { white-space: pre-wrap; overflow-wrap: anywhere; }
.shn-print.shn-note :is(pre, .table-frame, .formula-display) { overflow: visible; }
.shn-print.shn-note table { font-size: min(0.94em, 170mm / var(--columns, 1) / 5.3); }
.shn-print.shn-note :is(td, th) { min-width: 0; padding-inline: min(0.75em, 6em / var(--columns, 1)); overflow-wrap: anywhere; }
.shn-print .katex-display > .katex { white-space: normal; }
.shn-print hr { break-after: avoid; }
.shn-print img { max-height: 220mm; object-fit: contain; }
`;
