import { MINUTE_MS, type Clock } from '../../model';
import { editFilings, sql, type Store } from '../../store';
import { NOTE_NAME } from '../../store/note-index';
import { summariseNotes, type NoteSummary } from '../notes/list';

/** A notification to show. */
export interface Alarm {
  noteId: string;
  title: string;
  at: string;
}

/** iOS keeps 64 pending notifications for an app, and drops the rest without a word. */
const MOST_ALARMS = 60;
const OPEN = sql`+state = 'live' AND NOT (is_todo AND todo_done)`;

export class Reminders {
  constructor(
    private readonly store: Store,
    private readonly clock: Clock,
  ) {}

  /** Null removes the reminder. */
  set(noteId: string, at: Date | null): Promise<void> {
    return this.store.write((tx) =>
      editFilings(tx, [noteId], (filing) => (filing.reminderAt = at?.toISOString() ?? null)),
    );
  }

  snooze(noteId: string, minutes: number): Promise<void> {
    return this.set(noteId, new Date(this.clock.now().getTime() + minutes * MINUTE_MS));
  }

  /** Notes with a reminder, and open to-dos with a due time, soonest first. */
  list(): Promise<Record<'overdue' | 'upcoming', NoteSummary[]>> {
    return this.store.read(async (db) => {
      const ids = await db.column<string>(sql`
        SELECT id FROM notes
        WHERE coalesce(reminder_at, due_at) IS NOT NULL
          AND (reminder_at IS NOT NULL OR is_todo) AND ${OPEN}
        ORDER BY coalesce(reminder_at, due_at), id`);
      const [notes, now] = [await summariseNotes(db, ids), this.clock.now().toISOString()];
      const isPast = ({ reminderAt, dueAt }: NoteSummary) => (reminderAt ?? dueAt ?? '') <= now;
      return { overdue: notes.filter(isPast), upcoming: notes.filter((note) => !isPast(note)) };
    });
  }

  /** The next notifications, as many as a phone can hold. A reminder in the past has none. */
  alarms(): Promise<Alarm[]> {
    return this.store.read((db) =>
      db.all(sql`
        SELECT id AS noteId, ${NOTE_NAME} AS title, reminder_at AS at FROM notes
        WHERE coalesce(reminder_at, due_at) > ${this.clock.now().toISOString()}
          AND reminder_at IS NOT NULL AND ${OPEN}
        ORDER BY coalesce(reminder_at, due_at), id LIMIT ${MOST_ALARMS}`),
    );
  }
}
