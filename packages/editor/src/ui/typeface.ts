/** Only the note's own text changes its face: menus and bars keep the system's, and code its own. */
export const TYPEFACE_STYLES = `
:where(.shn-editor) .shn-note { font-family: var(--typeface); }
`;
