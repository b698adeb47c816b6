import type { Extension } from '@codemirror/state';
import { Decoration, EditorView, type Panel, showPanel } from '@codemirror/view';
import type { EditorLabels, LinkTarget } from '../../contract';
import { iconButton } from '../../ui/controls';
import { element } from '../../ui/element';
import { attachMenu, type MenuItem } from '../../ui/menu';
import { type Edit, editCommand } from '../commands/edit';
import { footBar } from '../foot-bar';
import { liveContent } from '../reveal';
import { describe, descriptionOf, picturesIn, resize, selectedPicture } from './source';
import { imageIn } from './widget';

const SIZES = [
  ['sizeSmall', 160],
  ['sizeMedium', 320],
  ['sizeOriginal', undefined],
] as const;

function picturePanel(
  view: EditorView,
  labels: EditorLabels,
  open: (target: LinkTarget) => void,
): Panel {
  const image = () => imageIn(view.contentDOM.querySelector('.cm-picture-selected'));
  const fileId = () => /^\(<?:\/([0-9a-z-]+)/.exec(selectedPicture(view.state)?.address ?? '')?.[1];
  const description = element('input', {
    'aria-label': labels.description,
    placeholder: labels.description,
    dir: 'auto',
  });
  description.addEventListener('input', () =>
    view.dispatch(describe(view.state, description.value) ?? {}, {
      userEvent: 'input.type',
      filter: false,
    }),
  );
  description.addEventListener('keydown', (event) => {
    if (event.key !== 'Enter' || event.isComposing) return;
    event.preventDefault();
    view.dispatch({ selection: { anchor: view.state.selection.main.to } });
    view.focus();
  });

  const enlarge = iconButton('expand', labels.fullScreen, () => {
    const { src: url, alt: name = '' } = image() ?? {};
    if (url)
      view.state.facet(liveContent)?.viewing?.open({ kind: 'picture', url, name, id: fileId() });
  });

  const item = (label: string, edit: Edit, takesFocus = false): MenuItem => ({
    label,
    run() {
      editCommand(edit)(view);
      if (takesFocus) view.focus();
    },
  });
  function listItems(): MenuItem[] {
    const id = fileId();
    return [
      ...(id ? [{ label: labels.saveOrOpen, run: () => open({ kind: 'id', id }) }] : []),
      ...(image() ? SIZES : []).map(([name, width]) =>
        item(labels[name], (state) => resize(state, width)),
      ),
      item(
        labels.editSource,
        ({ selection }) => ({ selection: { anchor: selection.main.to - 1 } }),
        true,
      ),
      { ...item(labels.removePicture, (state) => state.replaceSelection('')), isDanger: true },
    ];
  }
  const more = iconButton('more', labels.more);

  function show(): void {
    // The text is drawn after the bar.
    queueMicrotask(() => (enlarge.hidden = !image()));
    const picture = selectedPicture(view.state);
    // A link's name is what makes it show as a PDF.
    description.hidden = !!picture?.isLink;
    // The note holds what is being typed, but with its spaces tidied.
    const text = picture ? descriptionOf(picture) : '';
    if (description.value.replace(/\s+/g, ' ') !== text) description.value = text;
  }
  show();
  return {
    dom: footBar(view, labels.picture, [description, enlarge, more]),
    update: show,
    destroy: attachMenu(more, listItems, view.dom),
  };
}

/** The cursor steps over a picture, and a selected one has a bar. */
export function pictures(
  labels: () => EditorLabels,
  open: (target: LinkTarget) => void,
): Extension {
  const panel = (view: EditorView) => picturePanel(view, labels(), open);
  return [
    EditorView.atomicRanges.of(({ state, viewport }) =>
      Decoration.set(
        picturesIn(state, viewport).map(({ from, to }) => Decoration.replace({}).range(from, to)),
      ),
    ),
    showPanel.compute(['doc', 'selection', liveContent], (state) =>
      selectedPicture(state) ? panel : null,
    ),
  ];
}
