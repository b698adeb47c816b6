import { type Range, StateEffect, StateField } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView, WidgetType } from '@codemirror/view';
import { element } from '../ui/element';

export interface PlacedCursor {
  email: string;
  name?: string;
  anchor: number;
  head: number;
}

const HUES = ['blue', 'green', 'violet', 'amber', 'red'];

/** The same on every device. */
function hueOf(email: string): string {
  const sum = new TextEncoder().encode(email).reduce((total, byte) => total + byte, 0);
  return `hue-${HUES[sum % HUES.length] ?? ''}`;
}

export const CURSOR_STYLES = `
.cm-peer-selection { background: color-mix(in srgb, var(--hue) 22%, transparent); }
.cm-peer { position: relative; margin-inline: -1px; border-inline: 1px solid var(--hue); pointer-events: none; }
.cm-peer::after { content: attr(data-name); position: absolute; z-index: 1; top: -11px; inset-inline-start: -1px; max-width: 10em; padding: 0 4px; overflow: hidden; border-radius: 4px 4px 4px 0; background: var(--hue); color: var(--page); font-size: 11px; font-style: normal; font-weight: 600; line-height: 14px; text-indent: 0; text-overflow: ellipsis; white-space: nowrap; }
`;

class Caret extends WidgetType {
  constructor(
    private readonly email: string,
    private readonly name: string,
  ) {
    super();
  }

  override eq(other: Caret): boolean {
    return other.email === this.email && other.name === this.name;
  }

  toDOM(): HTMLElement {
    return element('span', {
      class: `cm-peer ${hueOf(this.email)}`,
      'data-name': this.name,
      'aria-hidden': 'true',
    });
  }
}

function decorate({ email, name, anchor, head }: PlacedCursor): Range<Decoration>[] {
  const widget = new Caret(email, name ?? email.replace(/@.*/, ''));
  const caret = Decoration.widget({ widget, side: 1 }).range(head);
  if (anchor === head) return [caret];
  const selection = Decoration.mark({ class: `cm-peer-selection ${hueOf(email)}` });
  return [caret, selection.range(Math.min(anchor, head), Math.max(anchor, head))];
}

export const placeCursors = StateEffect.define<PlacedCursor[]>();

export const peerCursors = StateField.define<DecorationSet>({
  create: () => Decoration.none,
  update(shown, { changes, effects }) {
    const placed = effects.find((effect) => effect.is(placeCursors))?.value;
    return placed ? Decoration.set(placed.flatMap(decorate), true) : shown.map(changes);
  },
  provide: (field) => EditorView.decorations.from(field),
});
