import type { Extension } from '@codemirror/state';
import { EditorView, ViewPlugin } from '@codemirror/view';
import type { EditorHost, EditorLabels } from '../contract';
import { attachFiles, attachmentPlaces, insertionPoint } from './attachments';
import { blockPadding, editCommand } from './commands/edit';
import { htmlToMarkdown } from './html-to-markdown';
import { isInCode } from './language';
import { gridAt } from './grids';
import { linkSelection } from './links/paste';
import { rangeIn } from './table/range';
import { fillCells } from './table/structure';

function pasteMarkdown(view: EditorView, markdown: string): void {
  const { from, to } = view.state.selection.main;
  const startsBlock = /^(?:#+ |[-|>] |\d+\. |```)/.test(markdown);
  const [before, after] =
    startsBlock && !gridAt(view.state, from) ? blockPadding(view.state, from, to) : ['', ''];
  view.dispatch(view.state.replaceSelection(before + markdown + after), {
    userEvent: 'input.paste',
    scrollIntoView: true,
  });
}

/** Pasted HTML becomes Markdown, and files pasted, or dropped on `surface`, are attached. */
export function pasteAndDrop(
  surface: HTMLElement,
  host: EditorHost,
  labels: () => EditorLabels,
): Extension {
  function attach(view: EditorView, { files }: DataTransfer, at: number): boolean {
    if (files.length === 0) return false;
    if (!view.state.readOnly)
      void attachFiles(view, Array.from(files), at, host, labels().attaching);
    return true;
  }
  return [
    attachmentPlaces,
    ViewPlugin.define((view) => {
      // A file dropped beside the text would otherwise replace the app with itself.
      surface.addEventListener('dragover', (event) => {
        if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
      });
      surface.addEventListener('drop', (event) => {
        if (event.defaultPrevented || !event.dataTransfer) return;
        if (attach(view, event.dataTransfer, insertionPoint(view.state))) event.preventDefault();
      });
      return {};
    }),
    EditorView.domEventHandlers({
      paste({ clipboardData }, view) {
        if (!clipboardData || view.state.readOnly) return false;
        const [html, text] = [
          clipboardData.getData('text/html'),
          clipboardData.getData('text/plain'),
        ];
        if (linkSelection(view, text)) return true;
        const { to } = view.state.selection.main;
        // Office programs add a picture of the text that was copied.
        if (!(html && text) && attach(view, clipboardData, to)) return true;
        const range = gridAt(view.state, to) && rangeIn(text, html);
        if (range) return editCommand(fillCells(range))(view);
        const markdown = html && !isInCode(view.state, to) && htmlToMarkdown(html);
        if (markdown) pasteMarkdown(view, markdown);
        return !!markdown;
      },
      drop: (event, view) =>
        !!event.dataTransfer && attach(view, event.dataTransfer, view.posAtCoords(event, false)),
    }),
  ];
}
