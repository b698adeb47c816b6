// The syntax that notes add to GFM. The editor's parser uses the same patterns, so that Edit and
// Preview agree. Each one refuses what ordinary prose holds: prices, shell variables, `a == b`.

export const FRONT_MATTER =
  /^---\n(?:\n(?=kanban-plugin:))?(?<fields>[\p{L}\w-][\p{L}\w -]*:[^]{0,4000}?)\n---(?:\n|$)/u;
export const CALLOUT_HEAD = /^\[!(?<type>[a-z-]+)\](?<fold>[+-]?)[ \t]*/i;
export const DISPLAY_FORMULA = /^\$\$(?<tex>(?:[^$\\]|\\[^])+)\$\$/;
export const INLINE_FORMULA = /^\$(?![\s$])(?<tex>(?:[^$\\\n`]|\\.)+)(?<!\s)\$(?![\w${])/;
export const HIGHLIGHT = /^==(?![\s=])(?<text>(?:[^=\n]|=(?!=))+)(?<!\s)==(?![\w=])/;
export const COMMENT = /^%%(?:[^%\n]|%(?!%)|\n(?![ \t]*\n)){1,5000}%%(?![\w%])/;
export const FOOTNOTE_REFERENCE = /^\[\^(?<label>[^\s[\]]+)\]/;
export const WIKI_LINK =
  /^(?<embed>!?)\[\[(?![\s|\]])(?<title>[^[\]|#\n]*?)(?:#(?<heading>[^[\]|\n]*?))?(?:\\?\|(?<label>[^[\]\n]*))?\]\](?!\()/;
export const TASK_BOX = /\[[ xX/-]\]/;
/** A block runs in the direction of its first letter. */
export const RIGHT_TO_LEFT =
  /^(?:\P{L}|\[x\])*[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}\p{sc=Nko}]/u;
/** Names the block that it ends, for links. It stands after a space, or on a line of its own. */
export const BLOCK_ID = /^\^(?<id>[A-Za-z\d-]+)[ \t]*(?=\n|$)/;
/** Chinese and Japanese put no space after an address, so their punctuation ends it. */
export const ADDRESS_BEFORE_CJK =
  /^(?:https?:\/\/|www\.)[^\s<[\]，。、；：！？（）「」『』【】《》“”]{3,2000}(?=[，。、；：！？（）「」『』【】《》“”])/;

const CJK = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\u3001-\u303f\uff01-\uff65]/u;
const MARKED_TEXT =
  /^(?<mark>\*\*|~~|\*)(?![\s*~])(?<inner>(?:(?!\1)[^\n`\\]){1,500})(?<![\s*~])\1(?![*~])/;

/**
 * CommonMark wants a space outside a mark that has punctuation inside it, as in `**注意：**请`.
 * Chinese, Japanese and Korean have none there, so beside their characters a pair always counts.
 */
export function matchCjkEmphasis(text: string, before: string): RegExpExecArray | null {
  const match = MARKED_TEXT.exec(text);
  if (!match) return null;
  const inner = match.groups?.inner ?? '';
  const [start, end] = [before + inner.charAt(0), inner.slice(-1) + text.charAt(match[0].length)];
  const isClosingMark = /^[A-Za-z\d][!-/:-@]/.test(start);
  return CJK.test(start + end) && !isClosingMark ? match : null;
}

/** Formulas, highlights and comments never open in the middle of a word: `US$5`, `x==1`. */
export function mayOpenAfter(character: string): boolean {
  return !/[A-Za-z\d=$]/.test(character);
}

/** What stands between a task's brackets. */
export const TASK_MARKS = { open: ' ', done: 'x', started: '/', cancelled: '-' } as const;
export type TaskState = keyof typeof TASK_MARKS;

/** Of a text that starts with a task's box. */
export function taskStateOf(box: string): TaskState {
  const states = Object.keys(TASK_MARKS) as TaskState[];
  return states.find((state) => TASK_MARKS[state] === box[1]?.toLowerCase()) ?? 'open';
}

const CALLOUT_TYPES = {
  green: ['tip', 'hint', 'success', 'check', 'done'],
  amber: ['warning', 'attention', 'question', 'help', 'faq'],
  red: ['caution', 'danger', 'error', 'failure', 'fail', 'missing', 'bug'],
  violet: ['important', 'example'],
};

export function calloutHue(type: string): string {
  const hues = Object.entries(CALLOUT_TYPES);
  return hues.find(([, types]) => types.includes(type.toLowerCase()))?.[0] ?? 'blue';
}

/** What `#some-heading` and `[[Note#Some heading]]` are compared by. */
export function slugOf(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}\s_-]/gu, '')
    .replace(/\s/g, '-');
}
