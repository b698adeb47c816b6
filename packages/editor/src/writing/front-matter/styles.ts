export const FIELD_STYLES = `
.cm-fields { --row: 34px; --type: 0.92em; display: flow-root; padding-bottom: 12px; contain: inline-size; font-size: var(--type); line-height: 22px; white-space: normal; caret-color: auto; cursor: default; }
.cm-fields > footer { display: flex; flex-wrap: wrap; justify-content: space-between; border-bottom: 1px solid var(--line); }
.cm-fields .shn-button { min-width: var(--row); min-height: var(--row); border-radius: 8px; }
.cm-fields .shn-icon { width: 17px; height: 17px; }
.cm-fields > footer > .shn-button { gap: 13px; padding: 0 8px; color: var(--muted); font-size: 0.94em; font-weight: 400; }
.cm-fields > footer > :first-child { margin-inline-start: -8px; }
.cm-fields > footer > :last-child { margin-inline-end: -8px; }
.cm-fields-none > footer > * { visibility: hidden; }
.cm-field { position: relative; display: grid; grid-template-columns: var(--row) minmax(5em, min(28%, 11em)) minmax(0, 1fr) auto; align-items: start; margin-inline: calc(8.5px - var(--row) / 2) -8px; }
.cm-field > * { grid-row: 1; }
.cm-field > p { grid-area: 2 / 2 / 3 / -1; margin: 0; padding: 2px 6px; font-size: 0.88em; line-height: 1.35; }
.cm-field-kind { position: relative; grid-column: 1; display: grid; place-items: center; height: var(--row); border-radius: 8px; color: var(--muted); }
.cm-field-kind > span { display: flex; }
.cm-field-kind > select { position: absolute; inset: 0; width: 100%; height: 100%; background: var(--page); color: var(--text); font-size: 16px; opacity: 0; }
.cm-field-kind > select:enabled { cursor: pointer; }
.cm-field-kind:has(:focus-visible) { outline: 2px solid var(--accent); outline-offset: -2px; }
.cm-field-kind:has(:enabled:active) { background: var(--accentWash); }
.cm-field :is(input:not([type=checkbox]), textarea), .cm-field-text::after { box-sizing: border-box; width: 100%; min-width: 0; height: auto; min-height: var(--row); margin: 0; padding: calc((var(--row) - 22px) / 2) 6px; border: 0; border-radius: 8px; background: none; color: var(--text); font: inherit; text-overflow: ellipsis; vertical-align: top; }
.cm-field :is(input:not([type=checkbox]), textarea):focus { background: var(--inset); outline: 0; box-shadow: inset 0 0 0 1.5px var(--accent); }
.cm-field input.cm-field-name:not(:focus) { color: var(--muted); }
.cm-fields > .cm-field > .cm-field-name { grid-column: 2 / -1; max-width: 20em; }
.cm-field ::placeholder { color: var(--muted); opacity: 1; }
.cm-field-name { grid-column: 2; }
.cm-field-value { grid-column: 3; min-height: var(--row); }
.cm-field > .cm-field-remove { grid-column: 4; }
.cm-field-text { display: grid; grid-template-columns: minmax(0, 1fr); }
.cm-field .cm-field-text > textarea, .cm-field .cm-field-text::after { grid-area: 1 / 1; overflow: hidden; overflow-wrap: anywhere; white-space: pre-wrap; resize: none; }
.cm-field-text::after { content: attr(data-text) ' '; visibility: hidden; }
.cm-field .cm-field-value input[type=date] { width: auto; max-width: 100%; height: var(--row); padding-block: 0; }
.cm-field label.cm-field-value { display: flex; align-items: center; justify-self: start; min-width: var(--row); cursor: pointer; }
.cm-field .cm-field-value input[type=checkbox] { margin: 0 6px; cursor: pointer; }
.cm-field .cm-field-value input[type=checkbox]::after { content: none; }
.cm-field-link { display: flex; }
.cm-field .cm-field-link > input[list] { color: var(--accent); }
.cm-field-list { display: flex; flex-wrap: wrap; column-gap: 4px; }
.cm-field-list > span { display: flex; align-items: center; box-sizing: border-box; max-width: 100%; padding-inline-start: 10px; border: solid transparent; border-width: calc((var(--row) - 26px) / 2) 0; height: var(--row); border-radius: 8px / calc(8px + (var(--row) - 26px) / 2); background: var(--inset) padding-box; }
.cm-field-list > span > :first-child { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.cm-field .cm-field-list > span > .shn-button { min-width: 26px; background: none; }
.cm-field .cm-field-list > span > .shn-button:is(:hover, :active) { color: var(--accent); }
.cm-field .cm-field-list .shn-icon { width: 13px; height: 13px; }
.cm-field .cm-field-list > input[dir] { flex: 1 1 3.5em; width: 0; }
.cm-field-other { display: flex; flex-wrap: wrap; align-items: center; padding-inline-start: 6px; column-gap: 8px; }
.cm-field .cm-field-other > code { flex: 0 0 100%; box-sizing: border-box; max-height: calc(88px + (var(--row) - 22px) / 2); padding: calc((var(--row) - 22px) / 2) 0 0; overflow: hidden; background: none; text-overflow: ellipsis; white-space: pre; }
.cm-field-other > small { color: var(--muted); font-size: 0.88em; line-height: 1.35; }
.cm-field-other > .shn-button { margin-inline: -6px; padding: 0 6px; font-size: 0.88em; }
@media (hover: hover) {
.cm-field-kind:has(:enabled):hover, .cm-field :is(input:not([type=checkbox], :read-only), textarea):hover { background: var(--inset); }
.cm-field:not(:hover, :focus-within) > .cm-field-remove, .cm-fields:not(:hover, :focus-within) > footer > :last-child { opacity: 0; }
}
/* A phone zooms in on smaller type. Its rows are narrow, so Remove comes with a press on the name. */
@media (pointer: coarse) {
.cm-fields { --row: 44px; --type: max(0.92em, 16px); }
.cm-fields > footer > .shn-button { gap: 20px; }
.cm-field .cm-field-list > span > .shn-button { min-width: 44px; margin-inline: -8px -6px; }
.cm-field > div.cm-field-value { grid-column: 3 / -1; }
.cm-field > .shn-button.cm-field-remove { z-index: 1; border-radius: 0; background: var(--page); }
.cm-field:has(> .cm-field-value) > .cm-field-name:focus:not(:read-only) { z-index: 1; grid-column: 2 / 4; }
.cm-field:not(:has(> .cm-field-name:focus)) > .cm-field-remove:not(:focus) { display: none; }
}
`;
