import {
  autocompletion,
  closeCompletion,
  type Completion,
  type CompletionContext,
  type CompletionResult,
  startCompletion,
} from '@codemirror/autocomplete';
import type { Extension } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import { type EditorLabels, ENGLISH_LABELS, type HostInsertion } from '../../contract';
import { icon } from '../../ui/controls';
import { cellAt } from '../cells';
import { editCommand, inSequence } from '../commands/edit';
import { completing } from '../completion';
import { entriesFor, type Entry } from './entries';
import { queryAt, rankOf } from './query';

export const INSERT_MENU_STYLES = `
.cm-tooltip-autocomplete li > .shn-icon { margin-inline-end: 12px; color: var(--muted); vertical-align: -4px; }
.cm-tooltip-autocomplete li[aria-selected] > .shn-icon { color: var(--accent); }
`;

/** `/` offers all that can be inserted, by its name in the app's language or in English. */
export function insertMenu(
  labels: () => EditorLabels,
  askHost: (insertion: HostInsertion) => void,
): Extension {
  const shown = new WeakMap<Completion, Entry>();

  function insert(view: EditorView, { action, asksForNote }: Entry, from: number, to: number) {
    const isHosts = typeof action === 'string';
    const removal = { changes: { from, to }, selection: { anchor: from } };
    editCommand((state) => inSequence(state, removal, isHosts ? () => ({}) : action))(view);
    if (isHosts) askHost(action);
    (asksForNote ? startCompletion : closeCompletion)(view);
  }

  function source({ state, pos }: CompletionContext): CompletionResult | null {
    const query = state.readOnly ? undefined : queryAt(state, pos);
    if (!query) return null;
    const isInCell = !!cellAt(state, pos);
    const options = entriesFor(labels())
      .flatMap((entry) => {
        const label = entry.name(labels());
        const inEnglish = rankOf(entry.name(ENGLISH_LABELS), query.text);
        const rank = rankOf(label, query.text) ?? (inEnglish === undefined ? undefined : 2);
        return rank === undefined || (isInCell && !entry.isInline) ? [] : { entry, label, rank };
      })
      .sort((a, b) => a.rank - b.rank)
      .map(({ entry, label }) => {
        const option: Completion = {
          label,
          apply: (view, _, from, to) => insert(view, entry, from, to),
        };
        shown.set(option, entry);
        return option;
      });
    // Answering at once keeps a quick Enter from taking what the last key has ruled out.
    const update: CompletionResult['update'] = (_, __, ___, context) => source(context);
    return options.length > 0 ? { from: query.from, options, filter: false, update } : null;
  }

  const render = (option: Completion) => {
    const entry = shown.get(option);
    return entry ? icon(entry.icon) : null;
  };
  return [completing(source), autocompletion({ addToOptions: [{ render, position: 10 }] })];
}
