import { element, svgElement } from './element';

/** Outlines on a 24-unit grid, drawn to sit beside the app's icons. */
const ICONS = {
  up: 'M6 15l6-6 6 6',
  down: 'M6 9l6 6 6-6',
  left: 'M15 6l-6 6 6 6',
  right: 'M9 6l6 6-6 6',
  close: 'M6 6l12 12M18 6L6 18',
  more: 'M4 12a1 1 0 1 0 2 0 1 1 0 1 0-2 0M11 12a1 1 0 1 0 2 0 1 1 0 1 0-2 0M18 12a1 1 0 1 0 2 0 1 1 0 1 0-2 0',
  task: 'M5 4h14a1 1 0 0 1 1 1v14a1 1 0 0 1-1 1H5a1 1 0 0 1-1-1V5a1 1 0 0 1 1-1zM8.5 12l2.5 2.5 4.5-5',
  list: 'M9 6h12M9 12h12M9 18h12M4 6h.01M4 12h.01M4 18h.01',
  numberedList: 'M11 6h10M11 12h10M11 18h10M4 5h1.5v5M4 14.5c1-1 3-.5 2.5 1L4 19h3',
  heading1: 'M4 6v12M12 6v12M4 12h8M17 12l3-2v8',
  heading2: 'M4 6v12M12 6v12M4 12h8M21 18h-4c0-4 4-3 4-6 0-1.5-2-2.5-4-1',
  heading3: 'M4 6v12M12 6v12M4 12h8M17 10.5c4-1.5 5 3 1.5 3.3 4 .2 2.5 5.5-1.5 3.7',
  table: 'M4 4h16v16H4zM4 9.5h16M4 15h16M12 4v16',
  attachment:
    'M20 12l-8 8a5 5 0 0 1-7-7l8.5-8.5a3.3 3.3 0 0 1 4.7 4.7L10 17.5A1.7 1.7 0 0 1 7.5 15L15 7.5',
  drawing: 'M3 15c3-6 7-11 9-9s-6 9-4 11 7-7 9-5-2 5 0 6 3-1 4-2',
  noteLink: 'M6 3h8l5 5v13H6zM14 3v5h5M9 15h7M13.5 12.5L16 15l-2.5 2.5',
  link: 'M10 13a5 5 0 0 0 7.5.5l3-3a5 5 0 0 0-7-7L12 5M14 11a5 5 0 0 0-7.5-.5l-3 3a5 5 0 0 0 7 7L12 19',
  quote: 'M4 5v14M9 7h11M9 12h11M9 17h7',
  callout: 'M3 5h18v14H3zM12 9h.01M12 12v3.5',
  code: 'M16 18l6-6-6-6M8 6l-6 6 6 6',
  formula: 'M18 7V4H6l6 8-6 8h12v-3',
  diagram: 'M3 3h8v8H3zM13 13h8v8h-8zM7 11v6h6',
  divider: 'M3 12h18M8 6h8M8 18h8',
  embed: 'M3 4h18v16H3zM7.5 8v8M11 9.5h6M11 14.5h4',
  footnote: 'M3 11h10M3 17h16M17 5l2-1v7',
  bold: 'M7 12h7a4 4 0 0 1 0 8H7V4h6a4 4 0 0 1 0 8',
  italic: 'M19 4h-9M14 20H5M15 4L9 20',
  strikethrough: 'M16 4H9a3 3 0 0 0-2.8 4M14 12a4 4 0 0 1 0 8H6M4 12h16',
  highlight: 'M9 11l-6 6v3h9l3-3M22 12l-6 6-8-8 6-6',
  grip: 'M8.5 6a.5.5 0 1 0 1 0 .5.5 0 1 0-1 0m0 6a.5.5 0 1 0 1 0 .5.5 0 1 0-1 0m0 6a.5.5 0 1 0 1 0 .5.5 0 1 0-1 0m6-12a.5.5 0 1 0 1 0 .5.5 0 1 0-1 0m0 6a.5.5 0 1 0 1 0 .5.5 0 1 0-1 0m0 6a.5.5 0 1 0 1 0 .5.5 0 1 0-1 0',
  expand: 'M14 4h6v6M20 4l-6 6M10 20H4v-6M4 20l6-6',
  zoomIn: 'M5 12h14M12 5v14',
  zoomOut: 'M5 12h14',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  copy: 'M9 9h11v11H9zM5 15H4V4h11v1',
  file: 'M6 3h8l5 5v13H6zM14 3v5h5',
  save: 'M12 4v11M7.5 10.5L12 15l4.5-4.5M5 16v4h14v-4',
  search: 'M4 10.5a6.5 6.5 0 1 0 13 0 6.5 6.5 0 1 0-13 0M15.5 15.5L20 20',
  lock: 'M5 11h14v10H5zM8 11V7a4 4 0 0 1 8 0v4',
  image: 'M4 5h16v14H4zM4 16l5-5 8 8M15.5 9.5h.01',
  textField: 'M4 6h16M4 12h16M4 18h10',
  listField: 'M9 6h11M9 12h11M9 18h11M4.5 6h.01M4.5 12h.01M4.5 18h.01',
  dateField: 'M4 6h16v14H4zM4 11h16M8 3.5v4M16 3.5v4',
  checkboxField: 'M4 4h16v16H4zM8 12.5l3 3 5-6',
  linkField: 'M9 17H7A5 5 0 0 1 7 7h2M15 7h2a5 5 0 0 1 0 10h-2M8 12h8',
  otherField: 'M8 7l-5 5 5 5M16 7l5 5-5 5',
  addField: 'M5 12h14M12 5v14',
  removeField: 'M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13',
  followLink: 'M7 17L17 7M8 7h9v9',
  matchCase: 'M2.5 17L7 6l4.5 11M4 13.5h6M21 10.5V17M21 13.750a3.25 3.25 0 1 0 0 .01',
  pen: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5',
  eraser: 'M20 20H8l-4.5-4.5L14 5l6.5 6.5L12 20M8 11l6.5 6.5',
  undo: 'M8 5L4 9l4 4M4 9h10.5a5 5 0 0 1 0 10H10',
  redo: 'M16 5l4 4-4 4M20 9H9.5a5 5 0 0 0 0 10H14',
};

export type IconName = keyof typeof ICONS;

export function icon(name: IconName): SVGSVGElement {
  return svgElement(
    'svg',
    { class: 'shn-icon', viewBox: '0 0 24 24', 'aria-hidden': 'true' },
    svgElement('path', { d: ICONS[name] }),
  );
}

export function textButton(label: string, onPress?: () => void): HTMLButtonElement {
  const button = element('button', { type: 'button', class: 'shn-button' }, label);
  if (onPress) button.addEventListener('click', onPress);
  return button;
}

export function setFace(button: HTMLButtonElement, face: IconName | Element, label: string): void {
  button.replaceChildren(typeof face === 'string' ? icon(face) : face);
  button.title = label;
  button.setAttribute('aria-label', label);
}

export function iconButton(
  face: IconName | Element,
  label: string,
  onPress?: () => void,
): HTMLButtonElement {
  const button = textButton('', onPress);
  setFace(button, face, label);
  return button;
}
