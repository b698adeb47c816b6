import { type Command, EditorView } from '@codemirror/view';
import { readFields } from '@shn/markdown';
import type { EditorLabels } from '../../contract';
import { frontMatterEnd } from '../language';
import { liveContent } from '../reveal';
import { addField, faultOfName } from './edits';
import { formIn } from './index';
import { frontMatter, setStarting, showSource } from './state';

/** Where the Markdown is shown, the field is written there, with its name selected. */
function writeField(view: EditorView, labels: EditorLabels): void {
  const { state } = view;
  const fields = readFields(state.sliceDoc(0, frontMatterEnd(state))) ?? [];
  let name = labels.newField;
  for (let number = 2; faultOfName(name, fields) === 'nameTaken'; number++)
    name = `${labels.newField} ${number}`;
  const anchor = (fields.at(-1)?.to ?? '---'.length) + 1;
  view.dispatch({
    changes: addField(fields, name),
    selection: { anchor, head: anchor + name.length },
    effects: showSource.of(null),
    userEvent: 'input',
    scrollIntoView: true,
    filter: false,
  });
}

/** Asks for a new field's name. A note gets front matter only once it has been given one. */
export function startField(labels: EditorLabels): Command {
  return (view) => {
    const { state } = view;
    if (state.readOnly) return false;
    if (!state.facet(liveContent) || state.field(frontMatter).isSource) writeField(view, labels);
    else {
      view.dispatch({ effects: [setStarting.of(true), EditorView.scrollIntoView(0)] });
      formIn(view)?.startField();
    }
    return true;
  };
}
