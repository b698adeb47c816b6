import type { Tokenizer } from 'marked';
import { TASK_BOX } from './patterns';

type Rules = Tokenizer['rules']['other'];

let widened: Rules | undefined;

/** Has a lexer's tokenizer take `[/]` and `[-]` for boxes too, and a box with no text for a task. */
export function readTaskStates({ rules }: Tokenizer): void {
  rules.other = widened ??= {
    ...rules.other,
    listIsTask: new RegExp(`^${TASK_BOX.source}(?:\\s|$)`),
    listReplaceTask: new RegExp(`^${TASK_BOX.source}[ \\t]*`),
    listTaskCheckbox: TASK_BOX,
  };
}
