import { FILE_FORMS, LIMITS, resourceIdOf, uploadStatesSchema } from '@shn/protocol';
import type { FileForm, UploadState } from '@shn/protocol';
import { idsOf } from '../../model';
import { inBatches, setOf, sql, type Sql, type Store } from '../../store';
import type { Http } from '../server/http';
import {
  filesOf,
  filesWhere,
  findFiles,
  IS_LISTED,
  IS_OWED,
  isOnServerAs,
  MAY_BORROW,
  type FileRow,
} from './file-rows';
import { forgetMarks, readFilesMark, recordCheckedMark } from './files-mark';
import { jobFor, rowChangeFor, surveyFile, type Job } from './plan-file';
import { UNASKED_FILES } from './strangers';
import { findUses, IS_IN_USE } from './uses';

const FILES_AT_ONCE = LIMITS.batchItems / FILE_FORMS.length;

export interface Goal {
  /** The form that the server should hold files in. Null while nothing may leave the device. */
  wanted: FileForm | null;
  firstNoteId: string | null;
  now: string;
  /** Whether to fetch files that nobody has asked for. Otherwise those come only if the server needs them back. */
  downloadsAll: boolean;
  askedFor: string[];
  /**
   * Each takes in the one before. `doubtful` adds files that seem settled but may have left the
   * server, and those given up as missing or too large. `troubled` adds those with any other problem.
   */
  asksAbout: 'unsettled' | 'doubtful' | 'troubled';
}

function isWantedHere({ downloadsAll, askedFor }: Goal): Sql {
  const unasked = downloadsAll ? sql`files.id NOT IN ${UNASKED_FILES}` : sql`FALSE`;
  return sql`(files.id IN ${setOf(askedFor)} OR ${unasked})`;
}

/** Files that the device lacks, or that the server may lack in the form that it should hold. */
function isUnsettled(goal: Goal): Sql {
  const { wanted } = goal;
  const needsUpload = wanted ? sql`(doubts > 0 OR NOT ${isOnServerAs(wanted)})` : sql`FALSE`;
  return sql`(problem IS NULL AND (NOT is_local AND ${isWantedHere(goal)} OR ${needsUpload}))`;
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
      await tx.run(
        sql`UPDATE files SET on_server = 'absent', doubts = doubts + 1 WHERE id IN ${setOf(absent)}`,
      );
      tx.announce('files');
    });
    return true;
  }
  return false;
}

async function survey(store: Store, server: Http, rows: FileRow[], goal: Goal) {
  const ids = idsOf(rows.map(({ file }) => file));
  const stateOf = await askServer(server, ids);
  const uses = await store.read((db) => findUses(db, ids, isWantedHere(goal)));
  const files = rows.flatMap((row) => {
    const use = uses.get(row.file.id);
    return use ? surveyFile(row, use, (form) => stateOf(row.file.id, form), goal.wanted) : [];
  });

  const changed = files.map((file) => rowChangeFor(file, goal.now)).filter((it) => it !== null);
  if (changed.length > 0) {
    await store.write(async (tx) => {
      await tx.runBulk(
        changed,
        (values) =>
          sql`UPDATE files SET on_server = column2, absent_since = column3, problem = column4, doubts = doubts + column5
            FROM (VALUES ${values}) WHERE id = column1`,
      );
      tx.announce('files');
    });
  }
  return files.flatMap((file) => jobFor(file) ?? []);
}
