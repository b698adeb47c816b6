import { PAGE_GAP } from './pages';

/** A PDF's paper is white in the dark too, so what lies on it takes no colour from the palette. */
const SHEETS = `
.shn-pages { flex: 1; min-height: 0; overflow: auto; overflow-anchor: none; overscroll-behavior: contain; scrollbar-gutter: stable; outline: none; background: var(--inset); touch-action: pan-x pan-y; }
.shn-sheets { width: var(--width); margin: 0 auto; padding: ${PAGE_GAP}px ${PAGE_GAP}px 0; display: flow-root; --shape: 0.707; }
.shn-sheet { position: relative; height: calc(var(--width) / var(--shape)); margin-bottom: ${PAGE_GAP}px; overflow: clip; contain: strict; background: white; box-shadow: 0 0 0 1px var(--line); }
.shn-sheet > canvas { position: absolute; width: 100%; height: 100%; pointer-events: none; }
.shn-sheet > p { display: grid; place-items: center; height: 100%; margin: 0; background: var(--page); color: var(--muted); }
.shn-sheet-text { position: absolute; width: 100%; height: 100%; line-height: 1; text-align: initial; transform-origin: 0 0; forced-color-adjust: none; -webkit-text-size-adjust: none; }
.shn-sheet-text:is([data-main-rotation='90'], [data-main-rotation='270']) { width: calc(var(--width) / var(--shape)); height: var(--width); }
.shn-sheet-text[data-main-rotation='90'] { transform: rotate(90deg) translateY(-100%); }
.shn-sheet-text[data-main-rotation='180'] { transform: rotate(180deg) translate(-100%, -100%); }
.shn-sheet-text[data-main-rotation='270'] { transform: rotate(270deg) translateX(-100%); }
.shn-sheet-text > * { position: absolute; color: transparent; white-space: pre; cursor: text; transform-origin: 0 0; -webkit-user-select: text; user-select: text; }
.shn-sheet-text > span { font-size: calc(var(--width) / var(--paper-width) * var(--font-points) * var(--min-font-size)); transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1)) scale(calc(1 / var(--min-font-size))); }
.shn-sheet-text ::selection { background: rgb(30 110 230 / 0.28); color: transparent; }
.shn-sheet-text br::selection { background: none; }
.shn-sheet-text mark { border-radius: 2px; background: rgb(245 190 40 / 0.4); color: transparent; scroll-margin: 24px; }
.shn-sheet-text mark[aria-current=true] { outline: 2px solid var(--accent); }
`;

const CONTROLS = `
.shn-viewer input { box-sizing: border-box; min-width: 0; height: 36px; padding: 0 10px; border: 0; border-radius: 9px; background: var(--inset); color: var(--text); font: inherit; font-size: max(1em, 16px); }
.shn-viewer ::placeholder { color: var(--muted); }
.shn-viewer :is(nav, [role=search]) { display: flex; align-items: center; justify-content: center; font-size: 0.88em; font-variant-numeric: tabular-nums; }
.shn-viewer nav { flex-wrap: wrap; column-gap: min(24px, 2vw); border-top: 1px solid var(--line); }
.shn-viewer nav :is(div, label) { display: flex; align-items: center; color: var(--muted); white-space: nowrap; }
.shn-viewer nav label { gap: 6px; min-height: 44px; }
.shn-viewer nav input { height: 32px; padding: 0; text-align: center; }
.shn-viewer nav .shn-button:not([aria-label]) { width: 3.4em; padding: 0; color: var(--text); font-weight: 400; }
.shn-viewer [role=search] { padding: 2px 4px 2px 12px; border-bottom: 1px solid var(--line); }
.shn-viewer [role=search] label { display: flex; flex: 0 1 480px; align-items: center; min-width: 0; margin-inline-end: 4px; padding-inline-end: 10px; border-radius: 9px; background: var(--inset); }
.shn-viewer [role=search] label:focus-within { box-shadow: inset 0 0 0 1.5px var(--accent); }
.shn-viewer [role=search] label > input { flex: 1; width: 0; outline: 0; background: none; }
.shn-viewer output { color: var(--muted); white-space: nowrap; }
.shn-notice { display: flex; flex-direction: column; gap: 12px; align-items: center; max-width: 24em; margin: auto; padding: 24px; text-align: center; }
.shn-notice > p { margin: 0; }
.shn-notice > p:only-child, .shn-notice > .shn-icon { color: var(--muted); }
.shn-notice > .shn-icon { width: 40px; height: 40px; stroke-width: 1.25; }
.shn-notice > div { display: flex; gap: 4px; max-width: 100%; }
.shn-notice > div > input { height: 44px; }
.shn-notice > .shn-danger { color: var(--danger); font-size: 0.88em; }
`;

export const READER_STYLES = SHEETS + CONTROLS;
