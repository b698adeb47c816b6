import { escapeLineStart, task } from '../markdown/write';
import { writeRuns, type Run } from './runs';

/** Neighbours of the same kind are written without a blank line between them; blocks never are. */
type Kind = 'line' | 'bullet' | 'number' | 'block';

/** Collects the Markdown of one container, such as a note, a list item or a table cell. */
export class Flow {
  private markdown = '';
  private lastKind: Kind = 'block';
  private runs: Run[] = [];
  private checked: boolean | undefined;

  add(run: Run): void {
    const afterSpace = /(^| )$/.test(this.runs.at(-1)?.text.slice(-1) ?? '');
    const text = afterSpace && !run.marks.keepsSpaces ? run.text.replace(/^ /, '') : run.text;
    if (text) this.runs.push({ ...run, text });
  }

  /** Makes a task of the rest of the line. */
  startTask(isChecked: boolean): void {
    if (this.hasText() || this.checked !== undefined) this.endLine();
    this.runs = [];
    this.checked = isChecked;
  }

  /** Whether a checkbox is still waiting for its text. */
  get awaitsTaskText(): boolean {
    return this.checked !== undefined && !this.hasText();
  }

  endLine(): void {
    const line = this.hasText() ? escapeLineStart(writeRuns(this.runs).trimEnd()) : '';
    if (this.checked !== undefined) this.append(task(line, this.checked), 'bullet');
    else if (line) this.append(line, 'line');
    this.runs = [];
    this.checked = undefined;
  }

  /** A break on an empty line ends the paragraph. */
  lineBreak(): void {
    if (this.hasText() || this.checked !== undefined) this.endLine();
    else this.endParagraph();
  }

  endParagraph(): void {
    this.endLine();
    this.lastKind = 'block';
  }

  block(markdown: string, kind: Kind = 'block'): void {
    this.endLine();
    if (markdown) this.append(markdown, kind);
  }

  finish(): string {
    this.endLine();
    return this.markdown;
  }

  private hasText(): boolean {
    return this.runs.some(({ text }) => /\S/.test(text));
  }

  private append(markdown: string, kind: Kind): void {
    const isList = kind === 'bullet' || kind === 'number';
    // A list may follow a line directly, which keeps nested lists tight.
    const follows =
      kind === this.lastKind ||
      (isList && this.lastKind === 'line' && /^(-|1\.) \S/.test(markdown));
    if (this.markdown) this.markdown += kind !== 'block' && follows ? '\n' : '\n\n';
    this.markdown += markdown;
    this.lastKind = kind;
  }
}
