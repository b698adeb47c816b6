import { HUES } from '@shn/markdown';
import type { EditorLabels } from '../contract';
import { iconButton, type IconName } from '../ui/controls';
import { element } from '../ui/element';
import type { Tool } from './canvas';

const { red, green, blue, violet } = HUES.light;
const INKS = { black: '#23211E', red, amber: '#D98A00', green, blue, violet };
const WIDTHS = { thin: 2.5, medium: 5, thick: 12 };

export const FIRST_TOOL: Tool = { kind: 'pen', colour: INKS.black, width: WIDTHS.medium };

/** Buttons that change `tool`. Picking a colour or a width takes up the pen again. */
export function createToolbar(tool: Tool, labels: EditorLabels): HTMLElement {
  const choices: { button: HTMLElement; isChosen: () => boolean }[] = [];
  const showChosen = () => {
    for (const { button, isChosen } of choices)
      button.setAttribute('aria-pressed', String(isChosen()));
  };
  function choice<Key extends keyof Tool>(
    name: string,
    face: IconName | Element,
    key: Key,
    value: Tool[Key],
  ) {
    const button = iconButton(face, labels[name as keyof EditorLabels], () => {
      Object.assign(tool, { kind: 'pen', [key]: value });
      showChosen();
    });
    choices.push({ button, isChosen: () => tool[key] === value });
    return button;
  }
  const swatch = (colour: string) =>
    element('span', { class: 'shn-swatch', style: `background: ${colour}` });
  const nib = (width: number) =>
    element('span', { class: 'shn-nib', style: `height: ${Math.round(width * 0.75)}px` });

  const toolbar = element(
    'footer',
    {},
    element(
      'div',
      {},
      ...(['pen', 'eraser'] as const).map((kind) => choice(kind, kind, 'kind', kind)),
    ),
    element(
      'div',
      {},
      ...Object.entries(WIDTHS).map(([name, width]) => choice(name, nib(width), 'width', width)),
    ),
    element(
      'div',
      {},
      ...Object.entries(INKS).map(([name, colour]) =>
        choice(name, swatch(colour), 'colour', colour),
      ),
    ),
  );
  showChosen();
  return toolbar;
}
