import {
  autocompletion,
  type Completion,
  type CompletionContext,
  type CompletionResult,
  type CompletionSource,
  pickedCompletion,
} from '@codemirror/autocomplete';
import { EditorState, type Extension } from '@codemirror/state';
import { type EditorView, tooltips } from '@codemirror/view';
import { linkTo } from '@shn/markdown/text';
import type { EditorHost, EditorLabels } from '../contract';
import { isInCode } from './language';

const OPEN = '[[';
const CLOSE = ']]';

/** Adds a source to the editor's one list of completions. */
export function completing(source: CompletionSource): Extension {
  const data = [{ autocomplete: source }];
  return EditorState.languageData.of(() => data);
}

/** Swaps the whole `[[…`, with its closing brackets if they are there, for `link`. */
function complete(link: string, then?: () => void): Completion['apply'] {
  return (view: EditorView, completion: Completion, from: number, to: number) => {
    const rest =
      /^[^[\]\n]*\]\]/.exec(view.state.sliceDoc(to, view.state.doc.lineAt(to).to))?.[0] ?? '';
    // A heading or a label that follows the title stays.
    const kept = link.endsWith(CLOSE) ? /[#|].*/.exec(rest)?.[0] : undefined;
    const insert = kept ? link.slice(0, -CLOSE.length) + kept : link;
    const start = from - OPEN.length;
    view.dispatch({
      changes: { from: start, to: to + rest.length, insert },
      selection: { anchor: start + insert.length },
      annotations: pickedCompletion.of(completion),
      userEvent: 'input.complete',
    });
    then?.();
  };
}

/** Offers note titles after `[[`, and to create the note if none has that title. */
export function noteCompletion(host: EditorHost, labels: () => EditorLabels): Extension {
  async function source(context: CompletionContext): Promise<CompletionResult | null> {
    const typed = context.matchBefore(/\[\[[^[\]|#\n]*/);
    if (!typed || isInCode(context.state, context.pos)) return null;
    const query = typed.text.slice(OPEN.length).trim();
    const notes = (await host.findNotes(query)).filter(({ title }) => title.trim());
    const options = notes.map(({ id, title }): Completion => ({
      label: title,
      // A title with one of these characters cannot stand between the brackets.
      apply: complete(/[[\]|#]/.test(title) ? linkTo(title, id) : OPEN + title + CLOSE),
    }));
    if (query && !notes.some(({ title }) => title.toLowerCase() === query.toLowerCase())) {
      options.push({
        label: query,
        detail: labels().createNote,
        apply: complete(OPEN + query + CLOSE, () => void host.createNote(query)),
      });
    }
    return { from: typed.from + OPEN.length, options, filter: false };
  }
  return [
    autocompletion({ icons: false }),
    completing(source),
    // The window goes on under the app's toolbar.
    tooltips({ tooltipSpace: (view) => view.dom.getBoundingClientRect() }),
  ];
}
