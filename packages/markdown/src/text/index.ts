// What a device needs from every note that it stores. It runs on each save and each synced note,
// also on a phone's slow engine, so it scans the text and does not load the Markdown parser.
export { findLinks, type Links } from './links';
export { snippetOf } from './snippet';
export { percentDecoded } from './percent';
