import { escapeInline, oneLine, task } from '../markdown/write';
import { parseTime } from '../times';
import { childrenOf, valueAt, type EnexNode } from './enex';

export interface Task {
  /** The placeholder in the note's content that it belongs in. */
  groupId: string;
  markdown: string;
  /** For a task that is still open. */
  reminders: string[];
}

/** A note's tasks in their order. Markdown has no place for their details but the text. */
export function tasksOf(note: EnexNode): Task[] {
  const weightOf = (node: EnexNode) => valueAt(node, 'sortWeight');
  return childrenOf(note, 'task')
    .sort((a, b) => Number(weightOf(a) > weightOf(b)) - Number(weightOf(a) < weightOf(b)))
    .map((node) => {
      const isDone = valueAt(node, 'taskStatus') === 'completed';
      const zone = valueAt(node, 'timeZone');
      const due = parseTime(valueAt(node, 'dueDate'));
      const hasClock = valueAt(node, 'dueDateUIOption') !== 'date_only';
      const reminders = childrenOf(node, 'reminder').flatMap((reminder) => {
        const time = parseTime(valueAt(reminder, 'reminderDate'));
        return time ? { time, shown: wallClock(time, valueAt(reminder, 'timeZone') || zone) } : [];
      });
      const details = [
        due && `due ${wallClock(due, zone).slice(0, hasClock ? undefined : 10)}`,
        ...reminders.map(({ shown }) => `reminder ${shown}`),
        valueAt(node, 'recurrence').replace(/^(?=.)/, 'repeats '),
        valueAt(node, 'taskFlag') === 'true' && 'flagged',
      ].filter(Boolean);
      const text = valueAt(node, 'title') + (details.length > 0 ? ` (${details.join(', ')})` : '');
      return {
        groupId: valueAt(node, 'taskGroupNoteLevelID'),
        markdown: task(escapeInline(oneLine(text)), isDone),
        reminders: isDone ? [] : reminders.map(({ time }) => time),
      };
    });
}

/** YYYY-MM-DD HH:MM as the task's owner saw it, which is how Swedish writes a time. */
function wallClock(time: string, timeZone: string): string {
  try {
    return new Date(time).toLocaleString('sv-SE', timeZone ? { timeZone } : {}).slice(0, 16);
  } catch {
    return `${time.slice(0, 10)} ${time.slice(11, 16)} UTC`;
  }
}
