// An editor's Undo ends with the editor, which on a phone gets no warning. So the app notes each
// change that it hears of anyway, and the note's next editor makes its Undo from those.
import { changeBetween } from '@shn/markdown/text';
import { asShown } from './text-changes';

export interface Step {
  from: number;
  removed: string;
  inserted: string;
  /** False for a change from elsewhere, which Undo leaves in place. */
  isOwn: boolean;
}

/** The changes that led to a text of this length, oldest first. */
export interface PastSteps {
  length: number;
  steps: Step[];
}

const MOST_STEPS = 200;
const MOST_CHARACTERS = 500_000;
/** Typing that goes on within this time is one step, as it is to CodeMirror. */
const PAUSE_MS = 500;

const sizeOf = ({ removed, inserted }: Step) => removed.length + inserted.length;

/** The latest changes to one text. */
export class Trail {
  private text: string;
  private readonly steps: Step[] = [];
  private lastTime = 0;

  constructor(text: string) {
    this.text = asShown(text);
  }

  get past(): PastSteps {
    return { length: this.text.length, steps: [...this.steps] };
  }

  /** Steps are places in one text, and would garble any other. */
  leadsTo(text: string): boolean {
    return asShown(text) === this.text;
  }

  follow(changed: string, isOwn: boolean, time: number): void {
    const text = isOwn ? changed : asShown(changed);
    if (text === this.text) return;
    const { from, to, insert } = changeBetween(this.text, text);
    // A slice would keep the whole of an old text in memory.
    const [removed, inserted] = JSON.parse(JSON.stringify([this.text.slice(from, to), insert])) as [
      string,
      string,
    ];
    const step = { from, removed, inserted, isOwn };
    const last = this.steps.at(-1);
    const both = last && time - this.lastTime < PAUSE_MS ? joined(last, step) : null;
    if (both) this.steps.pop();
    this.steps.push(both ?? step);
    [this.text, this.lastTime] = [text, time];

    let size = this.steps.reduce((sum, kept) => sum + sizeOf(kept), 0);
    while (this.steps.length > MOST_STEPS || size > MOST_CHARACTERS)
      size -= sizeOf(this.steps.shift() as Step);
  }
}

/** Typing on, or backspacing on. Never typing and then its removal, which would cancel out. */
function joined(first: Step, next: Step): Step | null {
  if (first.isOwn !== next.isOwn) return null;
  if (!next.removed && next.from === first.from + first.inserted.length)
    return { ...first, inserted: first.inserted + next.inserted };
  if (!first.inserted && !next.inserted && next.from + next.removed.length === first.from)
    return { ...next, removed: next.removed + first.removed };
  return null;
}
