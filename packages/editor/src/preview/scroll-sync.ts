import { EditorView } from '@codemirror/view';
import type { Preview } from './preview';

type Side = 'source' | 'preview';

const TOP_MARGIN = 8;

/** Keeps the same part of the note at the top of both sides. The side last touched leads. */
export class ScrollSync {
  private leader: Side = 'source';
  private readonly scrollers: Record<Side, HTMLElement>;

  constructor(
    private readonly view: EditorView,
    private readonly preview: Preview,
    private readonly isSplit: () => boolean,
  ) {
    this.scrollers = { source: view.scrollDOM, preview: preview.element };
    for (const side of ['source', 'preview'] as const) {
      const scroller = this.scrollers[side];
      for (const type of ['wheel', 'pointerdown', 'pointermove', 'keydown', 'focusin']) {
        scroller.addEventListener(type, () => (this.leader = side), { passive: true });
      }
      scroller.addEventListener('scroll', () => {
        if (this.leader === side) this.align();
      });
    }
  }

  align(): void {
    if (!this.isSplit()) return;
    const [leader, follower] = [
      this.leader,
      this.leader === 'source' ? 'preview' : 'source',
    ] as const;
    const [from, to] = [this.scrollers[leader], this.scrollers[follower]];
    // The point that is matched slides from the top to the bottom, so both ends meet as well.
    const progress = from.scrollTop / Math.max(1, from.scrollHeight - from.clientHeight);
    const point = from.scrollTop + progress * from.clientHeight;
    const [topOnLeader, topOnFollower] = [this.topsOf(leader), this.topsOf(follower)];
    const index = this.indexAt(point, topOnLeader);
    const share =
      (point - topOnLeader(index)) / Math.max(1, topOnLeader(index + 1) - topOnLeader(index));
    to.scrollTop =
      topOnFollower(index) +
      share * (topOnFollower(index + 1) - topOnFollower(index)) -
      progress * to.clientHeight;
  }

  /** Where in the source the block at the top of a side starts. */
  topPosition(side: Side): number {
    const top = this.scrollers[side].scrollTop + TOP_MARGIN + 1;
    if (side === 'source')
      return this.view.lineBlockAtHeight(top - this.view.documentPadding.top).from;
    const index = this.indexAt(top, this.topsOf(side));
    return this.preview.landmarks[index]?.block.from ?? 0;
  }

  /** Brings the block that holds `position` to the top of a side. */
  scrollTo(side: Side, position: number): void {
    this.leader = side;
    if (side === 'source') {
      this.view.dispatch({
        effects: EditorView.scrollIntoView(position, { y: 'start', yMargin: TOP_MARGIN }),
      });
      return;
    }
    this.preview.whenComplete(() => {
      const landmark = this.preview.landmarks.filter(({ block }) => block.from <= position).at(-1);
      this.scrollers.preview.scrollTop =
        position > 0 ? (landmark?.element.offsetTop ?? 0) - TOP_MARGIN : 0;
    });
  }

  /** The top of each landmark. Before the first is the side's start, after the last its end. */
  private topsOf(side: Side): (index: number) => number {
    const {
      view,
      preview: { landmarks },
    } = this;
    return (index) => {
      const landmark = landmarks[index];
      if (!landmark) return index < 0 ? 0 : this.scrollers[side].scrollHeight;
      if (side === 'preview') return landmark.element.offsetTop;
      return (
        view.lineBlockAt(Math.min(landmark.block.from, view.state.doc.length)).top +
        view.documentPadding.top
      );
    };
  }

  private indexAt(point: number, topOf: (index: number) => number): number {
    let [low, high] = [-1, this.preview.landmarks.length];
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if (topOf(middle) <= point) low = middle;
      else high = middle;
    }
    return low;
  }
}
