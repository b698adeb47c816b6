import { CONTENT_STYLES } from './content/styles';
import { PDF_CARD_STYLES } from './pdf/card';
import { MENU_STYLES } from './ui/menu';
import { CHECKLIST_STYLES } from './writing/checklist/styles';
import { FOLDING_STYLES } from './writing/folding/styles';
import { INSERT_MENU_STYLES } from './writing/insert-menu/index';
import { SELECTION_BAR_STYLES } from './writing/selection-bar/index';
import { FIELD_STYLES } from './writing/front-matter/styles';

const LAYOUT = `
.shn-editor { container-type: inline-size; }
.shn-panes { display: flex; height: 100%; --side: max(var(--gutter), (100% - var(--measure)) / 2); }
/* The title's column is centred as if there were no scroll bar. */
.shn-editor:not([data-mode=split]) .shn-panes { --side: max(var(--gutter), (100cqw - var(--measure)) / 2); }
.shn-panes > * { flex: 1 1 0; min-width: 0; min-height: 0; }
.shn-preview { position: relative; overflow: auto; outline: none; }
.shn-editor .shn-page, .shn-editor .cm-content.shn-note { padding: 8px var(--side) 96px; }
.shn-page > :first-child > :first-child { margin-top: 0; }
.shn-page input:enabled { cursor: pointer; }
.shn-editor input[type=checkbox]::after { content: ''; position: absolute; inset: -0.35em -0.5em -0.35em -1.2em; }
.shn-editor[data-mode=edit] .shn-preview, .shn-editor[data-mode=preview] .shn-panes > .cm-editor { display: none !important; }
.shn-editor[data-mode=split] .shn-preview { border-inline-start: 1px solid var(--line); overflow-anchor: none; }
@container (max-width: 600px) {
  .shn-panes { flex-direction: column; }
  .shn-editor[data-mode=split] .shn-preview { border-inline-start: 0; border-top: 6px solid var(--line); }
}
`;

const SOURCE = `
.cm-editor.cm-focused { outline: none; }
.cm-editor .cm-scroller { font: inherit; }
.cm-editor .cm-content.shn-note { min-width: 0; contain: none; caret-color: var(--accent); }
.cm-content ::selection { background: color-mix(in srgb, var(--accent) 24%, transparent); }
.cm-editor .cm-dropCursor { border-color: var(--accent); }
.cm-editor .cm-line { padding: 0; padding-inline: calc(var(--inside, 0em) + var(--hang, 0em)) var(--inside, 0em); }
.cm-editor .cm-placeholder { color: var(--muted); }
.cm-mark, .cm-attaching { color: var(--muted); font-weight: 400; }
.cm-line.cm-heading { padding-block: 0.4em 0.1em; font-weight: 600; line-height: 1.3; }
.cm-line.cm-heading:first-child { padding-top: 0; }
.cm-h1 { font-size: 1.55em; letter-spacing: -0.015em; }
.cm-h2 { font-size: 1.28em; letter-spacing: -0.01em; }
.cm-h3 { font-size: 1.1em; }
.cm-emphasis { font-style: italic; }
.cm-strong { font-weight: 600; }
.cm-struck { color: var(--muted); text-decoration: line-through; }
.cm-highlighted { padding-block: 0.05em; border-radius: 0.2em; background: var(--marker); }
.cm-highlighted .cm-mark { color: inherit; }
.cm-inline-code { padding: 0.12em 0.3em; border-radius: 0.3em; background: var(--inset); }
.cm-inline-code, .cm-tex, .cm-code, .cm-table, .cm-front-matter { font-family: var(--mono); font-size: 0.86em; }
.cm-tex { color: var(--violet); }
.cm-front-matter, .cm-done { color: var(--muted); }
.cm-footnote { color: var(--accent); font-size: 0.78em; line-height: 0; vertical-align: 0.35em; }
.cm-link { color: var(--accent); }
.cm-link.hashtag[data-ready] { text-decoration: none; }
.cm-link[data-ready] { cursor: pointer; text-decoration: underline; text-decoration-color: color-mix(in srgb, currentColor 40%, transparent); text-underline-offset: 0.18em; }
.cm-line.cm-code { --inside: 1.1em; background: var(--inset); direction: ltr; }
.cm-line.cm-callout { --inside: 1em; background: color-mix(in srgb, var(--hue) 9%, var(--page)); }
.cm-line:is(.cm-code, .cm-callout).cm-first { padding-top: 0.6em; border-start-start-radius: 9px; border-start-end-radius: 9px; }
.cm-line:is(.cm-code, .cm-callout).cm-last { padding-bottom: 0.6em; border-end-start-radius: 9px; border-end-end-radius: 9px; }
.cm-line.cm-code.cm-last.cm-fence { padding-bottom: 0; }
.cm-callout-title { color: var(--hue); font-weight: 600; }
.cm-callout-type { display: inline-block; text-transform: lowercase; }
.cm-callout-type::first-letter { text-transform: uppercase; }
.cm-line.cm-quote { --inside: 0.9em; border-inline-start: 3px solid var(--line); color: var(--muted); }
.cm-rule { background: linear-gradient(var(--line), var(--line)) center / 100% 1px no-repeat; }
.cm-item { --hang: calc(var(--depth) * 1.6em + var(--lead, 0em)); text-indent: calc(-1 * var(--hang)); }
.cm-item * { text-indent: 0; }
.cm-list-mark { display: inline-block; box-sizing: border-box; min-width: var(--hang); color: var(--muted); text-align: end; white-space: pre; }
.cm-bullet { padding-inline-end: 0.85em; }
.cm-task input { margin-inline-start: 0; cursor: pointer; }
.cm-rendered { white-space: normal; }
.cm-rendered:not(.cm-rendered-block) > :is(p, [dir]), .cm-rendered:not(.cm-rendered-block) > [dir] > p { display: inline; }
.cm-rendered-block { display: flow-root; contain: inline-size; }
.cm-rendered-block > *, .cm-rendered .formula-display { margin-bottom: 0; }
.cm-rendered-block > .front-matter { margin-bottom: 0.6em; }
.cm-rendered:has(.shn-embed), .cm-rendered-beside { display: inline-block; width: 100%; vertical-align: top; }
.cm-content.cm-plain { font-family: var(--mono); font-size: 0.92em; }
.cm-content.cm-plain * { font-size: 1em; letter-spacing: 0; vertical-align: baseline; }
.cm-plain .cm-item { --hang: 0em; }
`;

const GRIDS = `
.cm-grid { overflow: auto hidden; contain: inline-size; font-size: 0.94em; font-variant-numeric: tabular-nums; scrollbar-width: thin; }
.cm-editor .cm-line.cm-row { display: grid; grid-auto-flow: column; grid-auto-columns: 6em; width: max-content; direction: inherit; contain: content; --hang: calc(var(--depth) * 1.7em); }
/* Containing a row spares the browser the other rows at each key, but clips what reaches out of a row. */
.cm-editor .cm-line.cm-row:has(.cm-peer, .cm-picture-selected) { contain: layout; }
.cm-row.cm-callout { box-sizing: border-box; min-width: 100%; }
.cm-cell { min-width: 0; box-sizing: border-box; padding: 0.35em 0.75em; border: solid var(--line); border-width: 0 0 1px; border-inline-end-width: 1px; overflow-wrap: anywhere; cursor: text; }
.cm-cell:first-of-type { border-inline-start-width: 1px; }
.cm-row > :is(br, img) { display: none; }
.cm-row-heading > .cm-cell { border-top-width: 1px; background: var(--inset); font-weight: 600; }
.cm-cell-surplus { border-style: dashed; color: var(--muted); }
.cm-focused .cm-cell-current { box-shadow: inset 0 0 0 1.5px var(--accent); }
.cm-break { white-space: pre; }
.cm-foot-bar { position: relative; display: flex; flex-wrap: wrap; justify-content: center; font-size: 0.88em; }
.cm-foot-bar > .shn-button { padding-inline: 10px; }
.cm-foot-bar > [aria-expanded=true] { background: var(--accentWash); }
@media (pointer: coarse) { .shn-editor .cm-cell { min-height: 44px; padding-block: 0.55em; } }
`;

const PICTURES = `
.cm-picture { position: relative; display: inline-block; max-width: 100%; border-radius: 0.35em; vertical-align: bottom; }
.cm-picture-selected { outline: 2px solid var(--accent); outline-offset: 1px; }
.cm-picture.cm-picture-selected ::selection { background: none; }
.cm-picture-handle { position: absolute; inset-inline-end: -14px; bottom: -14px; display: none; width: 44px; height: 44px; cursor: ew-resize; touch-action: none; }
.cm-picture-handle::after { content: ''; position: absolute; inset: 20px 6px 6px; inset-inline: 20px 6px; border: 2px solid var(--page); border-radius: 50%; background: var(--accent); }
.cm-picture-selected:has(img:not(.shn-embed img)) > .cm-picture-handle { display: block; }
.cm-foot-bar > input { flex: 0 1 420px; align-self: center; width: 0; height: 36px; margin-inline: 8px 4px; padding: 0 10px; border: 0; border-radius: 9px; background: var(--inset); color: inherit; font: inherit; font-size: max(1em, 16px); }
.cm-foot-bar:has(> input) { flex-wrap: nowrap; }
.cm-foot-bar ::placeholder { color: var(--muted); }
`;

const PANELS = `
.cm-editor .cm-panels { z-index: 1; border-color: var(--line); background: var(--page); color: inherit; }
.cm-find { padding: 0 calc(var(--side) - 10px) 4px var(--side); font-size: 0.94em; }
.cm-find > div { display: flex; align-items: center; }
.cm-find label { display: flex; flex: 1; gap: 8px; align-items: center; min-width: 0; height: 36px; margin-inline-end: 4px; padding: 0 10px; border-radius: 9px; background: var(--inset); }
.cm-find label:focus-within { box-shadow: inset 0 0 0 1.5px var(--accent); }
.cm-find label input, .cm-find label input:focus-visible { flex: 1; width: 0; padding: 0; border: 0; outline: 0; background: none; color: inherit; font: inherit; font-size: max(1em, 16px); }
.cm-find output, .cm-find ::placeholder { color: var(--muted); font-variant-numeric: tabular-nums; }
.cm-editor .cm-searchMatch { border-radius: 2px; background: var(--marker); }
.cm-editor .cm-searchMatch-selected { outline: 2px solid var(--accent); }
.cm-editor .cm-tooltip.cm-tooltip-autocomplete { overflow: hidden; border: 1px solid var(--line); border-radius: 10px; background: var(--page); box-shadow: 0 8px 24px rgb(0 0 0 / 0.14); }
.cm-editor .cm-tooltip.cm-tooltip-autocomplete > ul { max-width: min(420px, 90vw); max-height: 242px; padding: 4px; font: inherit; }
.cm-editor .cm-tooltip.cm-tooltip-autocomplete > ul > li { padding: 0 12px; border-radius: 7px; line-height: 44px; }
@media (pointer: fine) {
.cm-editor .cm-tooltip.cm-tooltip-autocomplete > ul > li { line-height: 34px; }
}
.cm-editor .cm-tooltip.cm-tooltip-autocomplete > ul > li[aria-selected] { background: var(--accentWash); color: var(--text); }
.cm-editor .cm-completionDetail { margin-inline-start: 0.8em; color: var(--accent); font-size: 0.86em; font-style: normal; }
`;

/** Puts `.shn-editor` before each rule, which outweighs CodeMirror's own theme. */
const scoped = (rules: string) => rules.replace(/^(?=\.)/gm, '.shn-editor ');

export const EDITOR_STYLES =
  CONTENT_STYLES +
  LAYOUT +
  scoped(SOURCE + GRIDS + PICTURES + PANELS + MENU_STYLES + PDF_CARD_STYLES) +
  scoped(CHECKLIST_STYLES + FOLDING_STYLES + INSERT_MENU_STYLES + SELECTION_BAR_STYLES) +
  scoped(FIELD_STYLES);
