import { CoreError, type NotePayload } from '../../model';
import { withCompletion } from '../../model/completions';
import { editFilings, editItems, requireNote, type Store, type Transaction } from '../../store';
import { refuseRule } from './rule';
import { nextOccurrence, parseSeries, printSeries, ruleOf } from './series';
import { fromWallClock, toWallClock } from './wall-clock';

export type Schedule = Pick<NotePayload, 'dueAt' | 'recurrence'>;

export class Todos {
  constructor(private readonly store: Store) {}

  /**
   * Changes a to-do's due time or its rule, and keeps the other. Either change starts a new series,
   * and without a due time there is none.
   */
  schedule(id: string, change: Partial<Schedule>): Promise<void> {
    return this.store.write(async (tx) => {
      const stored = await requireNote(tx, id);
      const rule = stored.recurrence && ruleOf(stored.recurrence);
      const { dueAt = stored.dueAt, recurrence = dueAt && rule } = change;
      if (dueAt === stored.dueAt && recurrence === rule) return;
      const schedule = checkSchedule({ dueAt, recurrence }, tx.now);
      await editItems(tx, 'note', [id], (note) => Object.assign(note, schedule));
    });
  }

  /** Ticks a to-do. One that repeats moves on instead, and its next due time is returned. */
  complete(id: string): Promise<string | null> {
    return this.store.write((tx) => completeTodo(tx, id));
  }
}

/** The schedule as it is stored. A series with no due time starts now. Throws `invalid-rule`. */
export function checkSchedule({ dueAt, recurrence }: Schedule, now: string): Schedule {
  if (recurrence === null) return { dueAt, recurrence };
  const first = dueAt ?? `${now.slice(0, 16)}:00.000Z`;
  const series = parseSeries(recurrence, first);
  const { COUNT, UNTIL } = series.rule;
  if (!COUNT && !UNTIL && !nextOccurrence(series, first)) refuseRule('no day fits it');
  return { dueAt: first, recurrence: printSeries(series) };
}

export async function completeTodo(tx: Transaction, id: string): Promise<string | null> {
  const { isTodo, todoDone, recurrence, dueAt, createdAt, body } = await requireNote(tx, id);
  if (!isTodo) throw new CoreError('not-a-todo');
  if (!recurrence || todoDone) {
    await editItems(tx, 'note', [id], (note) => (note.todoDone = true));
    return null;
  }

  const due = dueAt ?? createdAt;
  const series = parseSeries(recurrence, due);
  const next = nextOccurrence(series, due);
  const wall = (time: string) => toWallClock(Date.parse(time), series.zone);
  await editItems(tx, 'note', [id], (note) =>
    Object.assign(note, {
      body: withCompletion(body, new Date(wall(due))),
      recurrence: printSeries(series),
      dueAt: next ?? due,
      todoDone: next === null,
      updatedAt: tx.now,
    }),
  );
  await editFilings(tx, [id], (filing) => {
    if (!next || !filing.reminderAt) return;
    const moved = wall(filing.reminderAt) + wall(next) - wall(due);
    filing.reminderAt = new Date(fromWallClock(moved, series.zone)).toISOString();
  });
  return next;
}
