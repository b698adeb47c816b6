import { Compartment, EditorState, type Extension } from '@codemirror/state';
import { dropCursor, EditorView, placeholder } from '@codemirror/view';
import type { ContentContext } from '../content/content';
import type { EditorHost, EditorOptions, LinkTarget } from '../contract';
import type { PastSteps } from '../trail';
import { checklists } from './checklist/index';
import { shortcuts } from './commands/index';
import { completionList } from './completion';
import { compositionQueue } from './composition';
import { cursorInView } from './cursor-in-view';
import { findAndReplace } from './find';
import { folding } from './folding/index';
import { footBarKey } from './foot-bar';
import { insertMenu } from './insert-menu/index';
import { frontMatterFields } from './front-matter/index';
import { noteLanguage } from './language';
import { foldsTicked } from './list-items';
import { linkCompletion } from './links/completion';
import { liveMarkdown } from './live/index';
import { liveContent } from './reveal';
import { pasteAndDrop } from './paste';
import { pictures } from './picture/index';
import { selectionBar } from './selection-bar/index';
import { tableGrids } from './table/index';
import { tagCompletion } from './tags/completion';
import { reportTypingPlace } from './typing-place';
import { historyFor } from './undo-history';

export interface SourceSetup {
  body: string;
  past: PastSteps | null;
  /** Tells the host of the user's changes. */
  reporting: Extension;
  host: EditorHost;
  options(): EditorOptions;
  context(): ContentContext;
  openLink(target: LinkTarget): void;
  onChange(): void;
  onSelection(): void;
}

const settings = new Compartment();

function configured(setup: SourceSetup): Extension {
  const { mode, readOnly, plainSource, spellCheck, palette, labels } = setup.options();
  return [
    EditorState.readOnly.of(readOnly),
    EditorView.darkTheme.of(palette.isDark),
    EditorView.contentAttributes.of({
      class: plainSource ? 'shn-note cm-plain' : 'shn-note',
      'aria-label': labels.body,
      spellcheck: String(spellCheck),
      autocorrect: spellCheck ? 'on' : 'off',
      autocapitalize: 'sentences',
      inputmode: readOnly ? 'none' : 'text',
    }),
    placeholder(readOnly ? '' : labels.placeholder),
    shortcuts(labels),
    plainSource || readOnly ? [] : selectionBar(labels),
    // Beside its preview, the source keeps its marks.
    mode === 'edit' && !plainSource
      ? [liveContent.of(setup.context()), foldsTicked.of(!!setup.options().foldsTicked)]
      : [],
  ];
}

export function createSourceView(parent: HTMLElement, setup: SourceSetup): EditorView {
  const labels = () => setup.options().labels;
  return new EditorView({
    parent,
    doc: setup.body,
    extensions: [
      // Changes from elsewhere stay out of the history.
      historyFor(setup.body, setup.past),
      setup.reporting,
      compositionQueue,
      noteLanguage,
      completionList,
      linkCompletion(setup.host, labels),
      tagCompletion(setup.host),
      liveMarkdown((target) => setup.openLink(target)),
      tableGrids(labels),
      pictures(labels, (target) => setup.openLink(target)),
      insertMenu(labels, (insertion) => setup.host.insert(insertion)),
      folding,
      checklists((isOn) => setup.host.setFoldsTicked(isOn)),
      frontMatterFields({
        findNotes: (query) => setup.host.findNotes(query),
        openLink: (target) => setup.openLink(target),
      }),
      footBarKey,
      findAndReplace(labels),
      pasteAndDrop(parent, setup.host, labels),
      dropCursor(),
      settings.of(configured(setup)),
      EditorView.lineWrapping,
      cursorInView,
      reportTypingPlace((place) => setup.host.onTypingPlace(place)),
      EditorView.scrollMargins.of(() => ({ bottom: 32 })),
      EditorView.updateListener.of(({ docChanged, selectionSet }) => {
        if (docChanged) setup.onChange();
        if (selectionSet) setup.onSelection();
      }),
    ],
  });
}

export function reconfigure(view: EditorView, setup: SourceSetup): void {
  view.dispatch({ effects: settings.reconfigure(configured(setup)) });
}
