import type { EditorState, Line, Range } from '@codemirror/state';
import { Decoration, type WidgetType } from '@codemirror/view';
import type { Span } from '../span';
import { gridCellAt } from '../grids';
import { isRevealed } from '../reveal';

/** Collects the decorations of one visible stretch of the note. */
export class Painter {
  constructor(
    readonly state: EditorState,
    private readonly visible: Span,
    private readonly ranges: Range<Decoration>[],
  ) {}

  textOf({ from, to }: Span): string {
    return this.state.sliceDoc(from, to);
  }

  isRevealed({ from, to }: Span): boolean {
    if (!isRevealed(this.state, from, to)) return false;
    // In a grid, only the cursor's cell shows its marks.
    const cell = gridCellAt(this.state, from);
    const { main } = this.state.selection;
    return !cell || (main.from <= cell.end && main.to >= cell.start);
  }

  style({ from, to }: Span, className: string, attributes?: Record<string, string>): void {
    if (from < to)
      this.ranges.push(Decoration.mark({ class: className, attributes }).range(from, to));
  }

  /** A piece of syntax: faint on the cursor's line, and hidden elsewhere. */
  mark(span: Span): void {
    if (this.isRevealed(span) || !this.replace(span)) this.style(span, 'cm-mark');
  }

  /** Answers false for a span that crosses lines, which a view plugin may not replace. */
  replace({ from, to }: Span, widget?: WidgetType): boolean {
    if (from >= to || this.state.doc.lineAt(from).to < to) return false;
    this.ranges.push(Decoration.replace({ widget }).range(from, to));
    return true;
  }

  append({ to }: Span, widget: WidgetType): void {
    this.ranges.push(Decoration.widget({ widget, side: 1 }).range(to));
  }

  styleLine(line: Line, className: string, attributes?: Record<string, string>): void {
    this.ranges.push(Decoration.line({ class: className, attributes }).range(line.from));
  }

  /** The first and last lines also get `cm-first` and `cm-last`. */
  styleLines(span: Span, className: string, attributes?: Record<string, string>): void {
    for (const line of this.linesOf(span)) {
      const ends = `${line.from <= span.from ? ' cm-first' : ''}${line.to >= span.to ? ' cm-last' : ''}`;
      this.styleLine(line, className + ends, attributes);
    }
  }

  *linesOf({ from, to }: Span): Generator<Line> {
    for (
      let position = Math.max(from, this.visible.from);
      position <= Math.min(to, this.visible.to);
    ) {
      const line = this.state.doc.lineAt(position);
      yield line;
      position = line.to + 1;
    }
  }
}
