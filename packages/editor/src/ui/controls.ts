import { element, svgElement } from './element';

/** Outlines on a 24-unit grid, drawn to sit beside the app's icons. */
const ICONS = {
  up: 'M6 15l6-6 6 6',
  down: 'M6 9l6 6 6-6',
  left: 'M15 6l-6 6 6 6',
  right: 'M9 6l6 6-6 6',
  close: 'M6 6l12 12M18 6L6 18',
  more: 'M4 12a1 1 0 1 0 2 0 1 1 0 1 0-2 0M11 12a1 1 0 1 0 2 0 1 1 0 1 0-2 0M18 12a1 1 0 1 0 2 0 1 1 0 1 0-2 0',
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
