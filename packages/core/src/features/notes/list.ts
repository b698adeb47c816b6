import { raw, setOf, spaceOf, sql, type Queries } from '../../store';
import { NOTE_NAME } from '../../store/note-index';
import { PENDING_ITEMS } from '../../store/outbox';
import type { NoteSort } from '../../store/settings';
import { tally } from '../../store/tallies';
import { hasUnsentFile, heldFileOf } from '../../sync/files/file-rows';
import { PUBLISHED_NOTES } from '../../sync/state/public-links';
import { UNSEEN_NOTES } from '../../sync/state/unseen';
import { connection, isShared, rightsIn, type Rights } from '../../trust';
import { matchingNotes } from '../search/match';
import { bestMatches } from '../search/ranking';
import { IN_USE, notesIn, type ListScope } from './scopes';

export type NoteScope = ListScope | { kind: 'search'; text: string };

export interface NoteQuery {
  scope: NoteScope;
  sort?: NoteSort;
  offset?: number;
  limit?: number;
}

/** `local` is `pending` on a device that has no server. */
export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';

export interface NoteSummary {
  id: string;
  title: string;
  /** What it is listed by: the title, or else the first line. Empty if it has neither. */
  name: string;
  snippet: string;
  /** The items of its checklists, and how many of them are ticked. */
  tasks: number;
  tasksDone: number;
  /** Its first picture, once that is on this device. */
  pictureId: string | null;
  /** Both are null for an unfiled note. */
  notebookId: string | null;
  notebookTitle: string | null;
  isTodo: boolean;
  todoDone: boolean;
  dueAt: string | null;
  recurrence: string | null;
  reminderAt: string | null;
  dailyDate: string | null;
  isBoard: boolean;
  pinned: boolean;
  archived: boolean;
  conflictOf: string | null;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
  /** Whether someone else has changed or newly shared it since `markSeen`. */
  isUnseen: boolean;
  syncState: SyncState;
  /** What this account may do with it. */
  role: Rights;
  /** Whether anyone else can see it. */
  isShared: boolean;
  /** The shared notebook that it is in. */
  spaceId: string | null;
}

type Flag = 'isBoard' | 'isTodo' | 'todoDone' | 'pinned' | 'archived' | 'isShared' | 'isUnseen';
type SummaryRow = Omit<NoteSummary, Flag> & Record<Flag, number>;

const ORDERS: Record<NoteSort, string> = {
  updated: 'pinned DESC, updated_at DESC, row DESC',
  created: 'pinned DESC, created_at DESC, row DESC',
  title: 'pinned DESC, coalesce(first_line_key, title_key), row',
};

/** One page of a list. It reads no bodies. */
export async function listNotes(db: Queries, query: NoteQuery, now: Date): Promise<NoteSummary[]> {
  const { scope, sort = 'updated', offset = 0, limit = -1 } = query;
  if (scope.kind === 'search') {
    const found = await bestMatches(db, scope.text, limit < 0 ? limit : offset + limit, now);
    return summariseNotes(db, found.slice(offset));
  }
  const order = scope.kind === 'trash' ? 'deleted_at DESC, row DESC' : ORDERS[sort];
  const { gathered, test } = notesIn(scope);
  const isWalked = test && limit >= 0 && (await isCommon(db, scope, offset + limit));
  const from = isWalked ? sql`FROM notes WHERE ${IN_USE} AND ${test}` : gathered;
  // The page is chosen first, so that only its own rows are described.
  const ids = await db.column<string>(
    sql`SELECT id ${from} ORDER BY ${raw(order)} LIMIT ${limit} OFFSET ${offset}`,
  );
  return summariseNotes(db, ids);
}

/** Whether walking all notes in order meets `wanted` members sooner than sorting every member does. */
async function isCommon(db: Queries, scope: ListScope, wanted: number): Promise<boolean> {
  const { count } = notesIn(scope);
  return !!(await db.count(sql`SELECT ${count} * ${count} > ${wanted} * ${tally('notebook')}`));
}

export async function countNotes(db: Queries, scope: NoteScope, now: Date): Promise<number> {
  if (scope.kind !== 'search') return db.count(sql`SELECT ${notesIn(scope).count}`);
  return db.count(sql`SELECT count(*) ${(await matchingNotes(db, scope.text, now)).from}`);
}

export async function notesAmong(
  db: Queries,
  ids: string[],
  scope: NoteScope,
  now: Date,
): Promise<string[]> {
  const from =
    scope.kind === 'search'
      ? (await matchingNotes(db, scope.text, now)).from
      : notesIn(scope).gathered;
  return db.column(sql`SELECT id ${from} AND +id IN ${setOf(ids)}`);
}

/** In the order of `ids`. */
export async function summariseNotes(db: Queries, ids: string[]): Promise<NoteSummary[]> {
  const id = sql`notes.id`;
  const rows = await db.all<SummaryRow>(sql`
    SELECT notes.id, notes.title, ${NOTE_NAME} AS name, snippet, tasks, tasks_done AS tasksDone,
      ${heldFileOf(sql`row`, sql`picture_id`)} AS pictureId, archived,
      home.id AS notebookId, home.title AS notebookTitle,
      is_todo AS isTodo, todo_done AS todoDone, due_at AS dueAt,
      recurrence, reminder_at AS reminderAt, daily_date AS dailyDate, is_board AS isBoard,
      pinned, conflict_of AS conflictOf, notes.id IN ${UNSEEN_NOTES} AS isUnseen,
      created_at AS createdAt, updated_at AS updatedAt, notes.deleted_at AS deletedAt,
      ${rightsIn(id)} AS role, notes.id IN ${PUBLISHED_NOTES} OR ${isShared(id)} AS isShared,
      ${spaceOf(id)} AS spaceId,
      CASE
        WHEN notes.id NOT IN ${PENDING_ITEMS} AND 'filing-' || notes.id NOT IN ${PENDING_ITEMS}
          AND NOT ${hasUnsentFile(sql`row`)} THEN iif(conflict_of IS NULL, 'synced', 'conflict')
        ELSE iif(${connection.json} IS NULL, 'local', 'pending')
      END AS syncState
    FROM json_each(${JSON.stringify(ids)}) AS wanted CROSS JOIN notes ON notes.id = wanted.value
    LEFT JOIN notebooks AS home ON home.id = notebook_id AND (home.deleted_at IS NULL OR state = 'trashed')
    WHERE state != 'absent' ORDER BY wanted.key`);
  return rows.map((row) => ({
    ...row,
    isTodo: !!row.isTodo,
    todoDone: !!row.todoDone,
    isBoard: !!row.isBoard,
    pinned: !!row.pinned,
    archived: !!row.archived,
    isShared: !!row.isShared,
    isUnseen: !!row.isUnseen,
  }));
}
