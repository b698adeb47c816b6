import type { ChangeSpec, Text } from '@codemirror/state';
import { type Field, renderHtml, textOfValue } from '@shn/markdown';
import { linkTargetOf } from '../../content/links';
import type { EditorHost, EditorLabels, LinkTarget } from '../../contract';
import { iconButton } from '../../ui/controls';
import { element } from '../../ui/element';
import { addItem, itemsOf, removeItem, setItem, setValue } from './edits';
import { type FieldKind, isDate, isLink, linkAsTyped, linkFor, NO_STYLE, written } from './values';

export interface FieldsHost extends Pick<EditorHost, 'findNotes'> {
  openLink(target: LinkTarget): void;
}

/** What a control knows of its field. */
export interface Binding {
  labels: EditorLabels;
  host: FieldsHost;
  /** As the note has it now. */
  field(): Field;
  /** Answers whether the note took it. Typing is joined into one step for Undo. */
  edit(change: (doc: Text, field: Field) => ChangeSpec, isTyping?: boolean): boolean;
}

export interface Control {
  element: HTMLElement;
  /** What takes the focus, and the field's name as its label. */
  input: HTMLElement;
  show(field: Field): void;
}

type Typable = HTMLInputElement | HTMLTextAreaElement;

/** Shows what the note holds, unless that is what was typed. The caret keeps its place in the text. */
export function showText(input: Typable, text: string): void {
  const before = input.value;
  if (before === text || before.trim() === text) return;
  const caret = input.selectionStart ?? 0;
  const isChangeAfter = text.startsWith(before.slice(0, caret)) && caret < before.length;
  input.value = text;
  const moved = isChangeAfter ? caret : Math.max(0, caret + text.length - before.length);
  if (document.activeElement === input) input.setSelectionRange(moved, moved);
}

/**
 * Writes each keystroke, in the style that the value had before the first: quotes that only a
 * half-typed value needed go again, and a number that is cleared and typed anew is still one.
 */
function writeAsTyped(input: Typable, binding: Binding, meaning: (typed: string) => string): void {
  let style = NO_STYLE;
  input.addEventListener('focus', () => {
    const { value } = binding.field();
    const isByNeed =
      value.shape === 'scalar' && value.quote === '"' && written(value.text) !== value.text;
    style = value.shape === 'scalar' && !isByNeed ? value : NO_STYLE;
  });
  input.addEventListener('input', () => {
    const text = meaning(input.value.trim());
    binding.edit((doc, field) => setValue(doc, field, text && written(text, style)), true);
  });
}

function open(link: string, { host }: Binding): void {
  const template = element('template');
  template.innerHTML = renderHtml(link);
  const anchor = template.content.querySelector('a');
  const target = anchor && linkTargetOf(anchor);
  if (target) host.openLink(target);
}

function textControl(binding: Binding): Control {
  const input = element('textarea', {
    rows: '1',
    dir: 'auto',
    placeholder: binding.labels.noValue,
  });
  // An unseen copy of the text gives the box its height.
  const box = element('div', { class: 'cm-field-text' }, input);
  const grow = () => (box.dataset.text = input.value);
  input.addEventListener('input', grow);
  writeAsTyped(input, binding, (typed) => typed);
  return {
    element: box,
    input,
    show(field) {
      showText(input, textOfValue(field));
      grow();
    },
  };
}

function linkControl(binding: Binding): Control {
  const { labels, host } = binding;
  const titles = element('datalist', { id: `shn-titles-${Math.random().toString(36).slice(2)}` });
  const input = element('input', {
    list: titles.id,
    dir: 'auto',
    autocapitalize: 'off',
    placeholder: labels.noteOrAddress,
  });
  const follow = iconButton('followLink', labels.followLink, () =>
    open(textOfValue(binding.field()), binding),
  );
  writeAsTyped(input, binding, linkFor);
  async function suggest(): Promise<void> {
    const typed = input.value;
    const notes = await host.findNotes(typed).catch(() => []);
    if (typed === input.value)
      titles.replaceChildren(...notes.map(({ title }) => element('option', { value: title })));
  }
  for (const type of ['focus', 'input']) input.addEventListener(type, () => void suggest());
  return {
    element: element('div', { class: 'cm-field-link' }, input, follow, titles),
    input,
    show(field) {
      const link = textOfValue(field);
      if (linkFor(input.value.trim()) !== link) showText(input, linkAsTyped(link));
      follow.hidden = !link;
    },
  };
}

function dateControl(binding: Binding): Control {
  const input = element('input', { type: 'date', max: '9999-12-31' });
  let known = '';
  input.addEventListener('input', () => {
    // A date that is half typed has no value, and does not yet replace the note's.
    if (input.validity.badInput || (input.value && !isDate(input.value))) return;
    binding.edit((doc, field) => setValue(doc, field, input.value), true);
  });
  input.addEventListener('blur', () => (input.value = known));
  return {
    element: element('div', {}, input),
    input,
    show(field) {
      // Setting it, even to what it has, would lose the digits that are being typed.
      if (known !== textOfValue(field) && input.value !== textOfValue(field))
        input.value = textOfValue(field);
      known = textOfValue(field);
    },
  };
}

function checkboxControl(binding: Binding): Control {
  const input = element('input', { type: 'checkbox' });
  input.addEventListener('change', () =>
    binding.edit((doc, field) => setValue(doc, field, String(input.checked))),
  );
  return {
    element: element('label', {}, input),
    input,
    show: (field) => (input.checked = /^true$/i.test(textOfValue(field))),
  };
}

/** The item that is being typed is in the note from its first letter, so leaving loses nothing. */
function listControl(binding: Binding): Control {
  const { labels } = binding;
  const input = element('input', { dir: 'auto', autocapitalize: 'off', enterkeyhint: 'enter' });
  const box = element('div', { class: 'cm-field-list' }, input);
  let [typed, shown] = ['', ''];
  const lastWith = (field: Field, text: string) =>
    itemsOf(field)
      .filter((item) => item.text === text)
      .at(-1);
  const typedItem = (field: Field) => (typed ? lastWith(field, typed) : undefined);

  function chip(text: string, index: number): HTMLElement {
    const remove = iconButton('close', `${labels.removeItem} ${text}`, () => {
      if (document.activeElement === remove) input.focus();
      binding.edit((doc, field) => {
        const item = itemsOf(field)[index];
        return item ? removeItem(doc, field, item) : [];
      });
    });
    const face = isLink(text)
      ? element('a', { role: 'link', tabindex: '0', dir: 'auto' }, linkAsTyped(text))
      : element('bdi', {}, text);
    if (isLink(text)) {
      face.addEventListener('click', () => open(text, binding));
      face.addEventListener('keydown', ({ key }) => key === 'Enter' && open(text, binding));
    }
    return element('span', {}, face, remove);
  }

  function show(field: Field): void {
    const current = typedItem(field);
    if (typed && !current) input.value = typed = '';
    const chips = itemsOf(field).map((item) => (item === current ? null : item.text));
    input.placeholder = chips.length > 0 ? labels.addItem : labels.noValue;
    if (shown === JSON.stringify(chips)) return;
    shown = JSON.stringify(chips);
    while (input.previousSibling) input.previousSibling.remove();
    input.before(...chips.flatMap((text, index) => (text === null ? [] : chip(text, index))));
  }

  function take(text: string): void {
    input.value = typed = text;
    show(binding.field());
  }

  input.addEventListener('input', () => {
    const [before, item] = [typed, typedItem(binding.field())];
    typed = input.value.trim();
    const isTaken = binding.edit((doc, field) => {
      if (item) return typed ? setItem(doc, field, item, typed) : removeItem(doc, field, item);
      return typed ? addItem(doc, field, typed) : [];
    }, true);
    if (!isTaken) take(before);
  });
  input.addEventListener('blur', () => take(''));
  input.addEventListener('keydown', (event) => {
    const last = itemsOf(binding.field()).at(-1);
    if (event.isComposing) return;
    if (event.key === 'Enter' && typed) take('');
    else if (event.key === 'Backspace' && !input.value && last) take(last.text);
    else return;
    event.preventDefault();
  });
  return { element: box, input, show };
}

export const CONTROLS: Record<FieldKind, (binding: Binding) => Control> = {
  text: textControl,
  list: listControl,
  date: dateControl,
  checkbox: checkboxControl,
  link: linkControl,
};
