import { defaultKeymap, history, historyKeymap } from '@codemirror/commands';
import { markdown, markdownLanguage } from '@codemirror/lang-markdown';
import { Compartment, EditorState, type Extension } from '@codemirror/state';
import { EditorView, keymap, placeholder } from '@codemirror/view';
import { renderHtml } from '@shn/markdown';
import type { Editor, EditorHost, EditorOptions } from './contract';
import { bodySync, offerBody } from './writing/offers';

const STYLES = `
.shn-editor { display: flex; height: 100%; width: 100%; background: var(--page); color: var(--text); font: var(--size)/1.6 system-ui, sans-serif; }
.shn-editor > * { flex: 1; min-width: 0; }
.shn-editor .cm-editor { outline: none; }
.shn-editor .cm-scroller { font: inherit; }
.shn-editor .cm-content, .shn-editor [role=document] { padding: 8px max(var(--gutter), (100% - var(--measure)) / 2); caret-color: var(--accent); }
.shn-editor .cm-line { padding: 0; }
.shn-editor [role=document] { overflow: auto; }
.shn-editor a { color: var(--accent); }
.shn-editor[data-mode=edit] [role=document], .shn-editor[data-mode=preview] .cm-editor { display: none !important; }
`;

function configurable({ readOnly, labels }: EditorOptions): Extension {
  return [
    EditorState.readOnly.of(readOnly),
    EditorView.contentAttributes.of({ 'aria-label': labels.body }),
    placeholder(labels.placeholder),
  ];
}

/** Fills `parent` with an editor that scrolls inside it. */
export function createEditor(
  parent: HTMLElement,
  body: string,
  options: EditorOptions,
  host: EditorHost,
): Editor {
  const root = parent.appendChild(document.createElement('div'));
  root.className = 'shn-editor';
  const style = document.head.appendChild(document.createElement('style'));
  style.textContent = STYLES;
  const settings = new Compartment();
  const preview = document.createElement('div');
  preview.setAttribute('role', 'document');
  preview.addEventListener('click', (event) => {
    const link = (event.target as Element).closest('a');
    if (!link) return;
    event.preventDefault();
    if (link.getAttribute('href')) host.openLink({ kind: 'url', url: link.href });
  });
  const view: EditorView = new EditorView({
    parent: root,
    doc: body,
    extensions: [
      settings.of([]),
      history(),
      markdown({ base: markdownLanguage }),
      keymap.of([...defaultKeymap, ...historyKeymap]),
      EditorView.lineWrapping,
      bodySync(host),
      EditorView.updateListener.of(({ docChanged, transactions }) => {
        if (root.dataset.mode === 'edit') return;
        if (docChanged || transactions.some(({ reconfigured }) => reconfigured))
          preview.innerHTML = renderHtml(view.state.doc.toString());
      }),
    ],
  });
  root.append(preview);

  function configure(next: EditorOptions): void {
    const { page, text, accent } = next.palette;
    const sizes = {
      size: `${next.fontSize}px`,
      measure: `${next.measure}px`,
      gutter: `${next.gutter}px`,
    };
    for (const [name, value] of Object.entries({ page, text, accent, ...sizes }))
      root.style.setProperty(`--${name}`, value);
    root.dataset.mode = next.mode;
    preview.setAttribute('aria-label', next.labels.preview);
    view.dispatch({ effects: settings.reconfigure(configurable(next)) });
  }

  configure(options);
  return {
    configure,
    offer: (offer) => offerBody(view, offer),
    focus: () => view.focus(),
    destroy() {
      view.destroy();
      root.remove();
      style.remove();
    },
  };
}
