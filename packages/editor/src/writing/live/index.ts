import { syntaxTree } from '@codemirror/language';
import type { Extension, Range } from '@codemirror/state';
import {
  Decoration,
  type DecorationSet,
  EditorView,
  ViewPlugin,
  type ViewUpdate,
} from '@codemirror/view';
import { linkTargetOf } from '../../content/links';
import type { LinkTarget } from '../../contract';
import { frontMatterEnd } from '../language';
import { liveBlocks } from './blocks';
import { Painter } from './painter';
import { cursorTracking } from '../reveal';
import { RULES } from './rules';

function paint({ state, visibleRanges }: EditorView): DecorationSet {
  const ranges: Range<Decoration>[] = [];
  const bodyStart = frontMatterEnd(state);
  for (const visible of visibleRanges) {
    const painter = new Painter(state, visible, ranges);
    for (const line of painter.linesOf(visible)) painter.styleLine(line, '', { dir: 'auto' });
    if (bodyStart > 0)
      painter.styleLines({ from: 0, to: bodyStart }, 'cm-front-matter', { spellcheck: 'false' });
    syntaxTree(state).iterate({
      ...visible,
      enter: (node) => node.to > bodyStart && RULES[node.name]?.(node.node, painter) !== false,
    });
  }
  return Decoration.set(ranges, true);
}

const livePaint = ViewPlugin.fromClass(
  class {
    decorations: DecorationSet;

    constructor(view: EditorView) {
      this.decorations = paint(view);
    }

    update({ view, transactions, viewportChanged }: ViewUpdate) {
      if (transactions.length > 0 || viewportChanged) this.decorations = paint(view);
    }
  },
  { decorations: ({ decorations }) => decorations },
);

/** A link opens on a click, but on the cursor's line only with Ctrl or Cmd, so it can be edited. */
function linkOpening(open: (target: LinkTarget) => void): Extension {
  return EditorView.domEventHandlers({
    mousedown({ target, button, ctrlKey, metaKey }) {
      const styled = target instanceof Element ? target.closest<HTMLElement>('.cm-link') : null;
      if (!styled || button !== 0 || !(ctrlKey || metaKey || 'ready' in styled.dataset))
        return false;
      const linkTarget = linkTargetOf(styled);
      if (linkTarget) open(linkTarget);
      return !!linkTarget;
    },
  });
}

/** Styles Markdown in place. While `liveContent` is given, it also hides marks and renders. */
export function liveMarkdown(open: (target: LinkTarget) => void): Extension {
  return [
    cursorTracking,
    livePaint,
    liveBlocks,
    linkOpening(open),
    EditorView.perLineTextDirection.of(true),
  ];
}
