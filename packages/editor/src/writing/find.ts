import {
  closeSearchPanel,
  findNext,
  findPrevious,
  getSearchQuery,
  replaceAll,
  replaceNext,
  search,
  SearchQuery,
  setSearchQuery,
} from '@codemirror/search';
import type { EditorState, Extension } from '@codemirror/state';
import { EditorView, type Panel, runScopeHandlers } from '@codemirror/view';
import type { EditorLabels } from '../contract';
import { iconButton, textButton } from '../ui/controls';
import { element } from '../ui/element';

const MOST_COUNTED = 999;

/** Which match is selected, out of how many. */
function tally(state: EditorState): string {
  const query = getSearchQuery(state);
  if (!query.valid) return '';
  let [current, total] = [0, 0];
  const cursor = query.getCursor(state);
  for (let match = cursor.next(); !match.done; match = cursor.next()) {
    if (++total > MOST_COUNTED) return `${MOST_COUNTED}+`;
    if (match.value.from === state.selection.main.from) current = total;
  }
  return current ? `${current}/${total}` : String(total);
}

function createPanel(view: EditorView, labels: EditorLabels): Panel {
  const field = (label: string) =>
    element('input', {
      'aria-label': label,
      placeholder: label,
      autocapitalize: 'off',
      spellcheck: 'false',
      dir: 'auto',
    });
  const [wanted, replacement] = [field(labels.find), field(labels.replaceWith)];
  wanted.setAttribute('main-field', 'true');
  const count = element('output');
  const matchCase = iconButton('matchCase', labels.matchCase, () =>
    setQuery(!getSearchQuery(view.state).caseSensitive),
  );

  function setQuery(caseSensitive = getSearchQuery(view.state).caseSensitive): void {
    const query = new SearchQuery({
      search: wanted.value,
      replace: replacement.value,
      caseSensitive,
      literal: true,
    });
    view.dispatch({ effects: setSearchQuery.of(query) });
  }

  /** Shows the nearest match while its text is being typed. */
  function selectNearest(): void {
    const query = getSearchQuery(view.state);
    if (!query.valid) return;
    const matches = [view.state.selection.main.from, 0].map((from) =>
      query.getCursor(view.state, from).next(),
    );
    const match = matches.flatMap((next) => (next.done ? [] : next.value))[0];
    if (match)
      view.dispatch({ selection: { anchor: match.from, head: match.to }, scrollIntoView: true });
  }

  function show({ state }: { state: EditorState }): void {
    const query = getSearchQuery(state);
    if (wanted.value !== query.search) wanted.value = query.search;
    matchCase.setAttribute('aria-pressed', String(query.caseSensitive));
    count.value = tally(state);
    replacing.hidden = state.readOnly;
  }

  const finding = element(
    'div',
    {},
    element('label', {}, wanted, count),
    matchCase,
    iconButton('up', labels.previousMatch, () => findPrevious(view)),
    iconButton('down', labels.nextMatch, () => findNext(view)),
    iconButton('close', labels.close, () => closeSearchPanel(view)),
  );
  const replacing = element(
    'div',
    {},
    element('label', {}, replacement),
    textButton(labels.replace, () => replaceNext(view)),
    textButton(labels.replaceAll, () => replaceAll(view)),
  );
  const dom = element('div', { class: 'cm-find', role: 'search' }, finding, replacing);

  dom.addEventListener('input', ({ target }) => {
    setQuery();
    if (target === wanted) selectNearest();
  });
  dom.addEventListener('keydown', (event) => {
    if (event.isComposing) return;
    if (runScopeHandlers(view, event, 'search-panel')) {
      event.preventDefault();
      return;
    }
    if (event.key !== 'Enter') return;
    if (event.target === wanted) (event.shiftKey ? findPrevious : findNext)(view);
    if (event.target === replacement) replaceNext(view);
  });
  replacement.value = getSearchQuery(view.state).replace;
  show(view);
  return {
    dom,
    top: true,
    mount() {
      wanted.focus();
      wanted.select();
    },
    update(update) {
      if (update.transactions.length > 0) show(update);
    },
  };
}

export function findAndReplace(labels: () => EditorLabels): Extension {
  return search({
    literal: true,
    createPanel: (view) => createPanel(view, labels()),
    scrollToMatch: (range) => EditorView.scrollIntoView(range, { yMargin: 80 }),
  });
}
