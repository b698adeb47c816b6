/** A mouse finds the button in the margin, on its way over the line. A finger has it at the line's end. */
export const FOLDING_STYLES = `
.cm-line.cm-foldable { position: relative; --above: 0px; }
.cm-line.cm-heading.cm-foldable:not(:first-child) { --above: 0.4em; }
.cm-fold { inset-inline-start: calc(max(0em, var(--hang, 0em) - 1.6em - var(--lead, 0em)) - 20px); }
.cm-heading > .cm-fold { top: var(--above); }
.cm-fold > .shn-icon { width: 16px; height: 16px; }
.cm-folded > .cm-fold.cm-fold { opacity: 1; color: var(--accent); }
.cm-folded > .cm-fold > .shn-icon { rotate: -90deg; }
.cm-folded:dir(rtl) > .cm-fold > .shn-icon { rotate: 90deg; }
.cm-fold-mark { cursor: pointer; margin-inline-start: 0.4em; padding: 0 0.4em; border-radius: 0.3em; background: var(--inset); color: var(--muted); font-size: var(--size); font-weight: 400; }
@media (pointer: coarse) {
.cm-editor .cm-line.cm-foldable { padding-inline-end: 28px; }
.cm-foldable > .cm-fold.cm-fold { top: calc(var(--above) + var(--row-padding, 0px) + 0.5lh - 22px); inset-inline: auto -14px; }
}
`;
