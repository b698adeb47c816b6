/** `--lead` is the room for a row's handle, and `--row-padding` makes the row as tall as a finger. */
export const CHECKLIST_STYLES = `
.cm-line-control { position: absolute; top: var(--row-padding, 0px); display: flex; align-items: center; justify-content: center; width: 20px; height: 1lh; padding: 0; border: 0; border-radius: 6px; background: none; color: var(--muted); font: inherit; cursor: pointer; user-select: none; -webkit-user-select: none; }
.cm-line-control:is(:active, [aria-haspopup][aria-expanded=true]) { background: var(--accentWash); color: var(--accent); }
.cm-line.cm-checklist { position: relative; --lead: 20px; }
.cm-checklist.cm-fixed { --lead: 0px; }
.cm-grip { z-index: 1; inset-inline-start: calc(var(--hang) - 1.6em - var(--lead) - 2px); cursor: grab; touch-action: none; -webkit-touch-callout: none; }
.cm-grip > .shn-icon { width: 18px; height: 18px; }
.cm-cancelled { color: var(--muted); text-decoration: line-through; }
.cm-line.cm-lifted { opacity: 0.35; }
.cm-dragging, .cm-dragging * { cursor: grabbing !important; }
.cm-drop-line { position: absolute; z-index: 1; height: 2px; margin-top: -1px; border-radius: 1px; background: var(--accent); pointer-events: none; }
.cm-dragged { position: absolute; z-index: 2; box-sizing: border-box; max-width: min(60%, 360px); padding: 4px 12px; overflow: hidden; border: 1px solid var(--line); border-radius: 8px; background: var(--page); box-shadow: 0 8px 24px rgb(0 0 0 / 0.14); text-overflow: ellipsis; white-space: nowrap; pointer-events: none; }
.cm-ticked { padding-inline-start: var(--lead); --lead: 20px; color: var(--muted); white-space: normal; cursor: default; }
.cm-ticked.cm-fixed { --lead: 0px; }
.cm-ticked-head { display: flex; align-items: center; font-size: 0.88em; font-variant-numeric: tabular-nums; user-select: none; -webkit-user-select: none; }
.cm-ticked-head > * { display: inline-flex; gap: 8px; align-items: center; }
.cm-ticked-head > :first-child { justify-content: start; padding: 0; padding-inline-end: 6px; color: inherit; font-weight: 400; }
.cm-ticked-head > :first-child > .shn-icon { width: 1.25em; height: 1.25em; }
.cm-ticked-head > :first-child[aria-expanded=false] > .shn-icon { rotate: -90deg; }
.cm-ticked-head:dir(rtl) > :first-child[aria-expanded=false] > .shn-icon { rotate: 90deg; }
.cm-ticked-row { padding-inline-start: calc(var(--depth) * 1.6em); padding-block: var(--row-padding, 0px); }
.cm-foot-text { align-self: center; padding-inline: 10px; }
.cm-ticked-row p, .cm-ticked-row div { display: inline; }
@media (hover: hover) {
.cm-line-control { opacity: 0; }
.cm-line:hover > .cm-line-control, .cm-line-control[aria-haspopup][aria-expanded=true] { opacity: 1; }
.cm-dragging .cm-line:hover > .cm-grip { opacity: 0; }
.cm-line-control:hover { background: var(--inset); }
}
@media (pointer: fine) {
.cm-ticked-head > .shn-button { min-width: 32px; min-height: 32px; }
}
@media (pointer: coarse) {
.cm-line-control { width: 44px; height: 44px; top: calc(var(--row-padding, 0px) + 0.5lh - 22px); opacity: 1; }
.cm-content:not(.cm-plain) :is(.cm-checklist, .cm-line:has(> .cm-task), .cm-ticked), .shn-page .task { --row-padding: max(0px, 22px - 0.8em); }
.cm-editor .cm-line:is(.cm-checklist, :has(> .cm-task)) { padding-block: var(--row-padding); }
.cm-line.cm-checklist:not(.cm-fixed), .cm-ticked:not(.cm-fixed) { --lead: 40px; }
.cm-grip { inset-inline-start: calc(var(--hang) - 1.6em - var(--lead) - 20px); }
.shn-page .task { padding-block: var(--row-padding); }
.shn-page .task > :is(ul, ol) { margin-block: var(--row-padding) calc(-1 * var(--row-padding)); }
.shn-note input[type=checkbox] { scale: 1.1; }
.shn-note input[type=checkbox]::after { inset-block: calc(50% - 20px); inset-inline: calc(50% - 24px) calc(50% - 16px); }
}
`;
