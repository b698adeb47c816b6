// What a device needs from every note that it stores. It runs on each save and each synced note,
// also on a phone's slow engine, so it scans the text and does not load the Markdown parser.
export { findAliases } from './aliases';
export { changeBetween } from './change';
export { escapeLabel, linkTo, linkToFile } from './link-text';
export { findLinks, findLinkSpans, type Links, type LinkSpan } from './links';
export { matchesIn } from './matches';
export { percentDecoded } from './percent';
export { outsideCode } from './scan';
export {
  excerptAround,
  noteName,
  openingOf,
  previewLinesOf,
  previewOf,
  snippetOf,
} from './snippet';
export { canBeInText, findTags, rewriteTags, tagAt, tagBeingTyped } from './tags';
export { countTasks } from './tasks';
export { findTerms, searchableText, type SearchTerm, type TextRange } from './terms';
