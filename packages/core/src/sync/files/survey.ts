import { FILE_FORMS, LIMITS, resourceIdOf, uploadStatesSchema } from '@shn/protocol';
import type { FileForm, UploadState } from '@shn/protocol';
import { DAY_MS, idsOf, type SqlValue } from '../../model';
import { inBatches, setOf, sql, type Queries, type Sql, type Store } from '../../store';
import type { Http } from '../server/http';
import { WITHHELD_FILES } from '../state/kept-notes';
import {
  filesOf,
  filesWhere,
  findFiles,
  IS_LISTED,
  IS_OWED,
  isOnServerAs,
  LISTING_NOTES,
  MAY_BORROW,
  NEEDS_SEALING,
  type FileRow,
} from './file-rows';
import { forgetMarks, readFilesMark, recordCheckedMark } from './files-mark';

export interface Job {
  direction: 'up' | 'down';
  row: FileRow;
  form: FileForm;
  remote: UploadState;
  sharedIn: string[];
  /** No note here lists it, so its user can do nothing about it. */
  isOwed: boolean;
}

const FILES_AT_ONCE = LIMITS.batchItems / FILE_FORMS.length;
/** How long a file may be neither here nor on the server before it counts as missing. */
const PATIENCE_MS = DAY_MS;
/** As many ids as fit well in an address. Further notes go on using the copy that they had. */
const NOTES_PER_UPLOAD = 50;
const IS_IN_USE = sql`((${IS_LISTED} OR ${IS_OWED}) AND NOT (is_local AND files.id IN ${WITHHELD_FILES}))`;

export interface Goal {
  /** The form that the server should hold files in. Null while nothing may leave the device. */
  wanted: FileForm | null;
  firstNoteId: string | null;
  now: string;
  /** The files to fetch for the device's own use. Others come only if the server needs them back. */
  downloads: 'all' | string[];
  /**
   * Each takes in the one before. `doubtful` adds files that seem settled but may have left the
   * server, and those given up as missing or too large. `troubled` adds those with any other problem.
   */
  asksAbout: 'unsettled' | 'doubtful' | 'troubled';
}

/** Files that the device lacks, or that the server may lack in the form that it should hold. */
function isUnsettled({ wanted, downloads }: Goal): Sql {
  const needsUpload = wanted ? sql`NOT ${isOnServerAs(wanted)}` : sql`FALSE`;
  const isAskedFor = downloads === 'all' ? sql`TRUE` : sql`files.id IN ${setOf(downloads)}`;
  return sql`(problem IS NULL AND (NOT is_local AND ${isAskedFor} OR ${needsUpload}))`;
}

/**
 * Asks the server what it holds, and lists what can move now: the first note's files, then
 * uploads, small before large.
 */
export async function planTransfers(store: Store, server: Http, goal: Goal): Promise<Job[]> {
  const { mark, isChecked, isLentChecked } = await readFilesMark(store);
  // The mark says nothing of other accounts' files.
  const inDoubt = isChecked ? sql`coalesce(on_server, '') NOT IN ${setOf(FILE_FORMS)}` : sql`TRUE`;
  // The device lets go of these when their share ends, which may be before the hour is up.
  const isAtRisk = isLentChecked
    ? sql`FALSE`
    : sql`problem IS NULL AND was_added_here AND ${MAY_BORROW}`;
  const condition = {
    unsettled: sql`(${isAtRisk} OR ${isUnsettled(goal)})`,
    doubtful: sql`(problem IS NULL AND ${inDoubt} OR problem IN ('missing', 'too-large') OR ${isUnsettled(goal)})`,
    troubled: sql`(problem IS NOT NULL OR ${inDoubt} OR ${isUnsettled(goal)})`,
  }[goal.asksAbout];
  const rows = await store.read((db) => findFiles(db, sql`${condition} AND ${IS_IN_USE}`));
  const jobs: Job[] = [];
  for (const batch of inBatches(rows, FILES_AT_ONCE))
    jobs.push(...(await survey(store, server, batch, goal)));
  if (jobs.some(({ direction }) => direction === 'up')) await forgetMarks(store);
  else await recordCheckedMark(store, mark, goal.asksAbout === 'unsettled' ? 'lent' : 'all');
  if (jobs.length < 2) return jobs;

  const first = new Set(await store.read((db) => db.ids(filesOf(sql`(${goal.firstNoteId})`))));
  const rank = ({ row, direction }: Job) =>
    first.has(row.file.id) ? 0 : direction === 'up' ? 1 : 2;
  return jobs.sort((a, b) => rank(a) - rank(b) || a.row.file.size - b.row.file.size);
}

/** Resolves to a lookup of what the server holds of each of these files, in each form. */
async function askServer(server: Http, fileIds: string[]) {
  const ids = fileIds.flatMap((id) => FILE_FORMS.map((form) => resourceIdOf(id, form)));
  const states = await server.post('/resources/states', uploadStatesSchema, { ids });
  const byId = new Map(states.map((state) => [state.id, state]));
  return (fileId: string, form: FileForm): UploadState => {
    const id = resourceIdOf(fileId, form);
    return byId.get(id) ?? { id, received: 0, complete: false };
  };
}

/** No cursor covers files, so this asks about each. Those that have gone become unsent again. */
export async function hasServerLostFiles(store: Store, server: Http): Promise<boolean> {
  const inUse = filesWhere(sql`is_local AND (${IS_LISTED} OR ${IS_OWED})`);
  for (const batch of inBatches(await store.read((db) => db.ids(inUse)), FILES_AT_ONCE)) {
    const stateOf = await askServer(server, batch);
    const isThere = (it: UploadState) => it.complete || it.borrowedBytes !== undefined;
    const absent = batch.filter((id) => !FILE_FORMS.some((form) => isThere(stateOf(id, form))));
    if (absent.length === 0) continue;
    await store.write(async (tx) => {
      await tx.run(sql`UPDATE files SET on_server = 'absent' WHERE id IN ${setOf(absent)}`);
      tx.announce('files');
    });
    return true;
  }
  return false;
}

async function survey(store: Store, server: Http, rows: FileRow[], goal: Goal) {
  const { wanted: usual, downloads, now } = goal;
  const stateOfFile = await askServer(server, idsOf(rows.map(({ file }) => file)));
  const uses = await store.read((db) => findUses(db, rows));

  const jobs: Job[] = [];
  const changed: SqlValue[][] = [];
  for (const row of rows) {
    const use = uses.get(row.file.id);
    if (!use) continue;
    const wanted = usual && use.needsSealing ? 'sealed' : usual;
    const stateOf = (form: FileForm) => stateOfFile(row.file.id, form);
    // Either form will do for a download: the hash in the note vouches for it.
    const owned = [wanted ?? 'sealed', ...FILE_FORMS].find((form) => stateOf(form).complete);
    const lent = owned
      ? undefined
      : FILE_FORMS.find((form) => stateOf(form).borrowedBytes !== undefined);
    const isSettled = lent ? use.mayBorrow : owned === wanted;
    const canWait =
      downloads !== 'all' && !downloads.includes(row.file.id) && (isSettled || !wanted);
    const form = row.isLocal ? (isSettled ? null : wanted) : canWait ? null : (owned ?? lent);
    if (form) {
      jobs.push({
        direction: row.isLocal ? 'up' : 'down',
        row,
        form,
        remote: stateOf(form),
        sharedIn: (JSON.parse(use.sharedIn) as string[]).slice(0, NOTES_PER_UPLOAD),
        isOwed: !use.isListed,
      });
    }
    const onServer = owned ?? (lent ? 'borrowed' : 'absent');
    const absentSince = onServer === 'absent' && !row.isLocal ? (row.absentSince ?? now) : null;
    const isOverdue =
      absentSince && Math.abs(Date.parse(now) - Date.parse(absentSince)) > PATIENCE_MS;
    const problem = isOverdue ? 'missing' : null;
    if (row.problem !== problem || row.onServer !== onServer || row.absentSince !== absentSince)
      changed.push([row.file.id, onServer, absentSince, problem]);
  }

  if (changed.length > 0) {
    await store.write(async (tx) => {
      await tx.runBulk(
        changed,
        (values) =>
          sql`UPDATE files SET on_server = column2, absent_since = column3, problem = column4
            FROM (VALUES ${values}) WHERE id = column1`,
      );
      tx.announce('files');
    });
  }
  return jobs;
}

type Use = Record<'isListed' | 'needsSealing' | 'mayBorrow', number> & {
  id: string;
  /** JSON: the ids of this account's shared notes that list the file. */
  sharedIn: string;
};

/** Leaves out files that have fallen out of use while the server was being asked. */
async function findUses(db: Queries, rows: FileRow[]): Promise<Map<string, Use>> {
  const uses = await db.all<Use>(sql`
    SELECT id, ${IS_LISTED} AS isListed, ${NEEDS_SEALING} AS needsSealing, ${MAY_BORROW} AS mayBorrow,
      (SELECT json_group_array(lister.id) ${LISTING_NOTES} WHERE role = 'owner') AS sharedIn
    FROM files WHERE id IN ${setOf(rows.map(({ file }) => file.id))} AND ${IS_IN_USE}`);
  return new Map(uses.map((use) => [use.id, use]));
}
