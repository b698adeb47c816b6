import { isolateHistory, redo, undo } from '@codemirror/commands';
import type { ChangeSpec, Text } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import { type Field, readFields } from '@shn/markdown';
import type { EditorLabels } from '../../contract';
import { icon, textButton } from '../../ui/controls';
import { element } from '../../ui/element';
import { frontMatterEnd } from '../language';
import type { FieldsHost } from './controls';
import { addField, faultOfName, removeField } from './edits';
import { nameInput, Row, type RowOwner } from './row';
import { bodyStart, frontMatter, setStarting, showSource } from './state';

/** A note's front matter as rows of controls. It holds no value of its own: each edit goes to the note. */
export class Form implements RowOwner {
  readonly element: HTMLElement;
  private readonly list = element('div');
  private readonly refusal = element('p', { class: 'shn-danger', role: 'alert' });
  private readonly newName: HTMLInputElement;
  private readonly newRow: HTMLElement;
  private readonly addButton: HTMLButtonElement;
  private fields: Field[] = [];
  private rows: Row[] = [];
  private isShowing = false;
  /** The row that a refusal is shown in. */
  private lastUsed: Element | null = null;

  constructor(
    private readonly view: EditorView,
    readonly labels: EditorLabels,
    readonly host: FieldsHost,
  ) {
    this.newName = nameInput(labels);
    this.newName.addEventListener('blur', () => this.finishField());
    const face = element('span', { class: 'cm-field-kind' }, icon('textField'));
    this.newRow = element('div', { class: 'cm-field', hidden: '' }, face, this.newName);
    this.addButton = textButton(labels.addField, () => this.startField());
    this.addButton.prepend(icon('addField'));
    const source = textButton(labels.editSource, () => this.editSource(this.fields[0]));
    this.element = element(
      'div',
      { class: 'cm-fields', role: 'group', 'aria-label': labels.fields, spellcheck: 'false' },
      this.list,
      this.newRow,
      element('footer', {}, this.addButton, source),
    );
    this.element.addEventListener('keydown', (event) => this.onKey(event));
    for (const type of ['input', 'click'])
      this.element.addEventListener(
        type,
        ({ target }) => (this.lastUsed = (target as Element).closest('.cm-field')),
        { capture: true },
      );
    // A button leaves the focus, a phone's keyboard and the layout as they are until it has acted.
    this.element.addEventListener('mousedown', (event) => {
      if (event.target instanceof Element && event.target.closest('button')) event.preventDefault();
    });
    // A phone's own Undo would otherwise work on one box, behind the note's back.
    this.element.addEventListener('beforeinput', (event) => {
      const step = { historyUndo: undo, historyRedo: redo }[event.inputType];
      if (!step) return;
      event.preventDefault();
      step(view);
    });
  }

  show(source: string): void {
    this.isShowing = true;
    this.fields = readFields(source) ?? [];
    const spare = [...this.rows];
    const hadFocus = this.list.contains(document.activeElement);
    this.rows = this.fields.map((field) => {
      const index = spare.findIndex(({ name }) => name === field.name);
      const [row] = index < 0 ? [] : spare.splice(index, 1);
      row?.show(field);
      return row ?? new Row(field, this);
    });
    for (const row of spare) row.element.remove();
    // Moving a row would take the focus from it.
    this.rows.forEach((row, index) => {
      const there = this.list.children[index] ?? null;
      if (there !== row.element) this.list.insertBefore(row.element, there);
    });
    if (hadFocus && !this.list.contains(document.activeElement)) this.focus();
    this.element.classList.toggle('cm-fields-none', this.fields.length === 0);
    this.isShowing = false;
  }

  focus(): void {
    this.addButton.focus();
  }

  startField(): void {
    this.finishField();
    this.newRow.hidden = false;
    this.newName.focus();
  }

  edit(change: (doc: Text) => ChangeSpec, isTyping = false): boolean {
    // A box that is removed reports a last change, while the editor is in the middle of an update.
    if (this.isShowing || !this.element.isConnected) return false;
    const { view } = this;
    const changes = view.state.changes(change(view.state.doc));
    const { end } = view.state.field(frontMatter);
    const isRemoved = end > 0 && changes.mapPos(end) === 0;
    const after = view.state.update({ changes, filter: false }).state;
    // Past its greatest length, or with no field first, front matter would turn into text.
    if (!isRemoved && frontMatterEnd(after) === 0) {
      const isFull = end > 0 && changes.newLength > changes.length;
      return this.refuse(isFull ? 'fieldsFull' : 'fieldFirst');
    }
    this.refusal.remove();
    if (changes.empty) return true;
    // Undo goes back to the cursor, which must not be pages away.
    const anchor = bodyStart(view.state);
    if (view.state.selection.main.to > anchor) view.dispatch({ selection: { anchor } });
    view.dispatch({
      changes,
      userEvent: isTyping ? 'input.type' : 'input',
      annotations: isTyping ? [] : isolateHistory.of('full'),
      filter: false,
    });
    return true;
  }

  acceptsName(name: string): boolean {
    const fault = faultOfName(name, this.fields);
    if (fault) this.refuse(fault);
    return !fault;
  }

  remove(field: Field): void {
    const { end } = this.view.state.field(frontMatter);
    const hadFocus = this.element.contains(document.activeElement);
    this.edit((doc) => removeField(doc, this.fields, field, end));
    if (hadFocus && !this.element.isConnected) this.view.focus();
  }

  editSource(field: Field | undefined): void {
    const anchor = this.view.state.doc.lineAt(field?.from ?? 0).to;
    this.view.focus();
    this.view.dispatch({ selection: { anchor }, effects: showSource.of(null) });
  }

  /** Says why, and takes back what a control showed of the edit. */
  private refuse(reason: keyof EditorLabels): false {
    this.refusal.textContent = this.labels[reason];
    (this.lastUsed ?? this.newRow).append(this.refusal);
    for (const row of this.rows) row.show(row.field());
    return false;
  }

  /** Adds the field that was named. A name that will not do stays, to be mended. */
  private finishField(): Row | undefined {
    if (this.newRow.hidden || this.isShowing) return undefined;
    const name = this.newName.value.trim();
    if (name && !this.acceptsName(name)) return undefined;
    // Before the edit, since it takes the focus, which calls this again.
    this.newRow.hidden = true;
    if (name && !this.edit(() => addField(this.fields, name))) {
      this.newRow.hidden = false;
      return undefined;
    }
    this.newName.value = '';
    this.refusal.remove();
    // Losing the focus may be a part of an update.
    if (this.fields.length === 0)
      queueMicrotask(() => this.view.dispatch({ effects: setStarting.of(false) }));
    return this.rows.find((row) => row.name === name);
  }

  private leave(): void {
    this.view.focus();
    this.view.dispatch({ selection: { anchor: bodyStart(this.view.state) }, scrollIntoView: true });
  }

  private onKey(event: KeyboardEvent): void {
    const { key, target, shiftKey } = event;
    if (event.isComposing || event.defaultPrevented) return;
    const isBox = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
    const shortcut = event.ctrlKey || event.metaKey ? key.toLowerCase() : '';
    const index = this.rows.findIndex((row) => row.element.contains(target as Node));
    const isName = isBox && target.matches('.cm-field-name');

    if (shortcut === 'z' || shortcut === 'y')
      (shiftKey || shortcut === 'y' ? redo : undo)(this.view);
    else if (key === 'Escape' || (key === 'ArrowDown' && target === this.addButton)) {
      if (isName) target.value = this.rows[index]?.name ?? '';
      this.leave();
    } else if (target === this.newName && (key === 'Enter' || (key === 'Tab' && !shiftKey))) {
      const isNamed = !!this.newName.value.trim();
      this.finishField()?.focus();
      if (!isNamed) this.leave();
    } else if (key === 'Enter' && isBox) {
      const next = this.rows[isName ? index : index + 1];
      if (next) next.focus();
      else this.leave();
    } else return;
    event.preventDefault();
  }
}
