import type { ChangeSpec, Text } from '@codemirror/state';
import { type Field, textOfValue } from '@shn/markdown';
import type { EditorLabels } from '../../contract';
import { icon, iconButton, type IconName, textButton } from '../../ui/controls';
import { element } from '../../ui/element';
import { type Binding, type Control, CONTROLS, type FieldsHost } from './controls';
import { rename, setValue } from './edits';
import { converted, FIELD_KINDS, type FieldKind, kindOf } from './values';

const KINDS = {
  text: ['textField', 'textKind'],
  list: ['listField', 'listKind'],
  date: ['dateField', 'dateKind'],
  checkbox: ['checkboxField', 'checkboxKind'],
  link: ['linkField', 'linkKind'],
} as const satisfies Record<FieldKind, [IconName, keyof EditorLabels]>;

/** What a row needs of the form. */
export interface RowOwner {
  labels: EditorLabels;
  host: FieldsHost;
  edit(change: (doc: Text) => ChangeSpec, isTyping?: boolean): boolean;
  /** Says why, if it does not. */
  acceptsName(name: string): boolean;
  remove(field: Field): void;
  editSource(field: Field): void;
}

export function nameInput(labels: EditorLabels): HTMLInputElement {
  return element('input', {
    class: 'cm-field-name',
    'aria-label': labels.fieldName,
    placeholder: labels.fieldName,
    autocapitalize: 'off',
    enterkeyhint: 'next',
    dir: 'auto',
  });
}

/** One field: its kind, its name and its value. It lasts through edits, so that it keeps the focus. */
export class Row implements Binding {
  readonly element: HTMLElement;
  readonly labels: EditorLabels;
  readonly host: FieldsHost;
  /** What the form knows it by. It changes just before the note does. */
  name: string;
  private readonly nameBox: HTMLInputElement;
  private readonly kinds: HTMLSelectElement;
  private readonly face = element('span');
  private kind: FieldKind | undefined;
  /** The kind that was chosen or is being typed, which an empty value does not tell. */
  private expected: FieldKind | undefined;
  private control: Control | undefined;

  constructor(
    private current: Field,
    private readonly owner: RowOwner,
  ) {
    const labels = (this.labels = owner.labels);
    this.host = owner.host;
    this.name = current.name;
    this.nameBox = Object.assign(nameInput(labels), { value: current.name });
    this.nameBox.addEventListener('change', () => this.takeName());
    this.kinds = element(
      'select',
      { title: labels.fieldKind },
      ...FIELD_KINDS.map((value) => element('option', { value }, labels[KINDS[value][1]])),
    );
    this.kinds.addEventListener('change', () => this.changeKind());
    const remove = iconButton('removeField', labels.removeField, () => owner.remove(this.current));
    remove.classList.add('cm-field-remove');
    this.element = element(
      'div',
      { class: 'cm-field', role: 'group' },
      element('label', { class: 'cm-field-kind' }, this.face, this.kinds),
      this.nameBox,
      remove,
    );
    this.show(current);
  }

  field(): Field {
    return this.current;
  }

  edit(change: (doc: Text, field: Field) => ChangeSpec, isTyping?: boolean): boolean {
    this.expected = this.kind;
    return this.owner.edit((doc) => change(doc, this.current), isTyping);
  }

  focus(): void {
    this.control?.input.focus();
  }

  show(field: Field): void {
    this.current = field;
    const kind = kindOf(field, this.expected);
    if (!this.control || kind !== this.kind) this.showKind(kind);
    this.element.ariaLabel = field.name;
    this.kinds.ariaLabel = this.labels.fieldKind;
    if (kind) this.control?.input.setAttribute('aria-label', field.name);
    this.control?.show(field);
    FIELD_KINDS.forEach((other, index) => {
      const option = this.kinds.options[index];
      if (option) option.disabled = other !== kind && converted(field, other) === undefined;
    });
    this.kinds.value = kind ?? '';
  }

  private showKind(kind: FieldKind | undefined): void {
    const before = this.control;
    const hadFocus = !!before?.element.contains(document.activeElement);
    this.kind = kind;
    this.control = kind ? CONTROLS[kind](this) : this.sourceControl();
    this.control.element.classList.add('cm-field-value');
    this.element.append(this.control.element);
    if (hadFocus) this.focus();
    before?.element.remove();
    this.face.replaceChildren(icon(kind ? KINDS[kind][0] : 'otherField'));
    this.kinds.disabled = this.nameBox.readOnly = !kind;
    this.nameBox.placeholder = kind ? this.labels.fieldName : '';
  }

  private sourceControl(): Control {
    const { labels } = this;
    const source = element('code');
    const input = textButton(labels.editSource, () => this.owner.editSource(this.current));
    const note = element('small', {}, labels.notAField);
    return {
      element: element('div', { class: 'cm-field-other' }, source, note, input),
      input,
      show: (field) => (source.textContent = textOfValue(field).replace(/^ {2}/gm, '')),
    };
  }

  private changeKind(): void {
    const kind = FIELD_KINDS[this.kinds.selectedIndex];
    const yaml = kind && converted(this.current, kind);
    this.expected = kind;
    if (yaml !== undefined) this.owner.edit((doc) => setValue(doc, this.current, yaml));
    this.show(this.current);
  }

  private takeName(): void {
    const [before, name] = [this.name, this.nameBox.value.trim()];
    if (name && name !== before && this.owner.acceptsName(name)) {
      this.name = name;
      if (!this.owner.edit((doc) => rename(doc, this.current, name))) this.name = before;
    }
    this.nameBox.value = this.name;
  }
}
