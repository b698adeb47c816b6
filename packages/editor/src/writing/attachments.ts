import { isolateHistory } from '@codemirror/commands';
import { type EditorState, StateEffect, StateField } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView, WidgetType } from '@codemirror/view';
import { linkToFile } from '@shn/markdown/text';
import type { Attachment, EditorHost } from '../contract';
import { element } from '../ui/element';
import { lineAfterBlock, sealedBlockAt } from './commands/blocks';
import { type Edit, inSequence } from './commands/edit';
import { atomAround, inText, textStart } from './commands/spans';
import { cursorPlaced } from './reveal';
import { cellAt } from './cells';

/** Holds the place of a file that the host is still storing. It is no part of the text. */
class Placeholder extends WidgetType {
  constructor(private readonly label: string) {
    super();
  }

  toDOM(): HTMLElement {
    return element('span', { class: 'cm-attaching', role: 'status' }, this.label);
  }
}

const hold = StateEffect.define<{ at: number; widget: Placeholder }>();
const release = StateEffect.define<Placeholder>();

/** Positions, not decorations, which would be dropped with the text around them. */
export const attachmentPlaces = StateField.define<{ at: number; widget: Placeholder }[]>({
  create: () => [],
  update: (held, { changes, effects }) => [
    ...held
      .filter(
        ({ widget }) => !effects.some((effect) => effect.is(release) && effect.value === widget),
      )
      .map(({ at, widget }) => ({ at: changes.mapPos(at), widget })),
    ...effects.flatMap((effect) => (effect.is(hold) ? effect.value : [])),
  ],
  provide: (field) =>
    EditorView.decorations.from(field, (held): DecorationSet =>
      Decoration.set(
        held.map(({ at, widget }) => Decoration.widget({ widget }).range(at)),
        true,
      ),
    ),
});

/** The cursor, or the end of a note that has not been given one. */
export function insertionPoint(state: EditorState): number {
  return state.field(cursorPlaced) ? state.selection.main.to : state.doc.length;
}

/** In a cell the links stay in the row. Elsewhere each gets a line of its own. */
function linksAtCursor(links: string[]): Edit {
  return inText((state) => {
    const { head } = state.selection.main;
    const line = state.doc.lineAt(head);
    const isInCell = !!cellAt(state, head);
    const isHeading = !isInCell && /^[ \t>]*#{1,6} /.test(line.text);
    const from = isHeading ? line.to : (atomAround(state, head)?.to ?? head);
    const startsLine = !isHeading && from <= textStart(state, from);
    // In a quote, the new lines are quoted too.
    const lineEnd = `\n${/^(?: *> ?)*/.exec(line.text)?.[0] ?? ''}`;
    const insert = isInCell
      ? links.join(' ')
      : (startsLine ? '' : lineEnd) + links.join(lineEnd) + lineEnd;
    return { changes: { from, insert }, selection: { anchor: from + insert.length } };
  });
}

/** Links the files at `at`, or after its block if that takes no links. A cursor that was there follows. */
export function insertAttachments(
  view: Pick<EditorView, 'state' | 'dispatch'>,
  attachments: Attachment[],
  at = insertionPoint(view.state),
): void {
  const { state } = view;
  if (attachments.length === 0) return;
  const links = attachments.map(({ id, name, mime }) => linkToFile({ id, filename: name, mime }));
  // A note that has no cursor gets the files after its last block, not in that table's last cell.
  const isAppended =
    !state.field(cursorPlaced) && at === state.doc.length && sealedBlockAt(state, at);
  const start = isAppended ? lineAfterBlock(state, at) : { selection: { anchor: at } };
  const { changes, selection } = inSequence(state, start, linksAtCursor(links)) ?? {};
  const followsCursor = insertionPoint(state) === at;
  view.dispatch({
    changes,
    selection: followsCursor ? selection : undefined,
    scrollIntoView: followsCursor,
    annotations: isolateHistory.of('full'),
    userEvent: 'input',
    filter: false,
  });
}

/** Hands files to the host, and links them where they landed, however the text has moved since. */
export async function attachFiles(
  view: EditorView,
  files: File[],
  at: number,
  host: EditorHost,
  label: string,
): Promise<void> {
  const widget = new Placeholder(label);
  view.dispatch({ effects: hold.of({ at, widget }) });
  const attached: Attachment[] = [];
  try {
    for (const file of files) {
      const attachment = await host.attachFile(file);
      if (attachment) attached.push(attachment);
    }
  } finally {
    const place = view.state.field(attachmentPlaces).find((held) => held.widget === widget);
    view.dispatch({ effects: release.of(widget) });
    insertAttachments(view, attached, place?.at);
  }
}

/** Points every link to one attachment at another. If none is left, the new one is inserted. */
export function replaceAttachment(view: EditorView, oldId: string, attachment: Attachment): void {
  const changes = [...view.state.doc.toString().matchAll(/:\/([0-9a-z-]+)/g)]
    .filter(([, id]) => id === oldId)
    .map(({ index, 0: address }) => ({
      from: index,
      to: index + address.length,
      insert: `:/${attachment.id}`,
    }));
  if (changes.length === 0) insertAttachments(view, [attachment]);
  else view.dispatch({ changes, annotations: isolateHistory.of('full'), userEvent: 'input' });
}
