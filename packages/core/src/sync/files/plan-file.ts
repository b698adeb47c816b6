// What one file needs, from what the server holds of it. Nothing here does I/O.
import { FILE_FORMS, type FileForm, type UploadState } from '@shn/protocol';
import { DAY_MS, type SqlValue } from '../../model';
import type { FileRow } from './file-rows';
import type { SharedUse, Use } from './uses';

export interface Job {
  direction: 'up' | 'down';
  row: FileRow;
  form: FileForm;
  remote: UploadState;
  /** For an upload, the shared notes that are to get the file. They have one owner. */
  sharedIn: string[];
  /** That owner's address, if it is someone else. */
  owner: string | null;
  /** No note here lists it, so its user can do nothing about it. */
  isUnlisted: boolean;
}

/** How long a file may be neither here nor on the server before it counts as missing. */
const PATIENCE_MS = DAY_MS;
/** As many ids as fit well in an address. Further notes get the file by further uploads. */
const NOTES_PER_UPLOAD = 50;

export interface Surveyed {
  row: FileRow;
  use: Use;
  stateOf: (form: FileForm) => UploadState;
  /** The form that the server should hold it in. Null while nothing may leave the device. */
  wanted: FileForm | null;
  /** The form of the account's own copy on the server. */
  owned: FileForm | undefined;
  /** Failing that, the form in which someone else's copy may be read. */
  lent: FileForm | undefined;
  /** The shared notes whose members cannot read it yet. */
  lacking: SharedUse[];
}

export function surveyFile(
  row: FileRow,
  use: Use,
  stateOf: Surveyed['stateOf'],
  usualForm: FileForm | null,
): Surveyed {
  const wanted = usualForm && use.needsSealing ? 'sealed' : usualForm;
  // Either form will do for a download: the hash in the note vouches for it.
  const owned = [wanted ?? 'sealed', ...FILE_FORMS].find((form) => stateOf(form).complete);
  const lent = owned
    ? undefined
    : FILE_FORMS.find((form) => stateOf(form).borrowedBytes !== undefined);
  const served = FILE_FORMS.flatMap((form) => stateOf(form).sharedIn ?? []);
  const lacking = use.shared.filter(({ noteId }) => !served.includes(noteId));
  return { row, use, stateOf, wanted, owned, lent, lacking };
}

export function jobFor({ row, use, stateOf, wanted, owned, lent, lacking }: Surveyed): Job | null {
  const ready = wanted ? lacking.filter(({ isReady }) => isReady) : [];
  const needsOwnCopy = !!wanted && !use.mayBorrow && owned !== wanted;
  const needsUpload = needsOwnCopy || ready.length > 0;
  const job = { row, isUnlisted: !use.isListed, sharedIn: [], owner: null };

  if (!row.isLocal) {
    const form = owned ?? lent;
    if (!form || !(use.isWantedHere || needsUpload)) return null;
    return { ...job, direction: 'down', form, remote: stateOf(form) };
  }
  if (!wanted || !needsUpload) return null;
  const { form = wanted, ...recipients } = chooseRecipients(ready, needsOwnCopy);
  return { ...job, ...recipients, direction: 'up', form, remote: stateOf(form) };
}

/** One upload serves the notes of one owner, whose encryption decides its form. The account itself comes first. */
function chooseRecipients(
  uses: SharedUse[],
  needsOwnCopy: boolean,
): Pick<Job, 'sharedIn' | 'owner'> & { form?: FileForm } {
  const ownerOf = ({ access }: SharedUse) =>
    access.role === 'owner' ? null : (access.roster?.owner.email ?? null);
  const first = needsOwnCopy ? undefined : (uses.find((use) => !ownerOf(use)) ?? uses[0]);
  const owner = first ? ownerOf(first) : null;
  const sharedIn = uses.filter((use) => ownerOf(use) === owner).map(({ noteId }) => noteId);
  const form = first?.access.roster?.seal ? 'sealed' : 'plain';
  return { owner, sharedIn: sharedIn.slice(0, NOTES_PER_UPLOAD), form: owner ? form : undefined };
}

/** The file's id, `on_server`, `absent_since`, `problem` and change of `doubts`. Null if its row stands. */
export function rowChangeFor(
  { row, owned, lent, lacking }: Surveyed,
  now: string,
): SqlValue[] | null {
  const onServer = owned ?? (lent ? 'borrowed' : 'absent');
  const absentSince = onServer === 'absent' && !row.isLocal ? (row.absentSince ?? now) : null;
  const isOverdue =
    absentSince && Math.abs(Date.parse(now) - Date.parse(absentSince)) > PATIENCE_MS;
  const problem = isOverdue ? 'missing' : null;
  // Doubts that have come up since the row was read are left standing.
  const doubtChange = lacking.length > 0 ? Number(row.doubts === 0) : -row.doubts;
  const isSame =
    row.problem === problem && row.onServer === onServer && row.absentSince === absentSince;
  return isSame && !doubtChange ? null : [row.file.id, onServer, absentSince, problem, doubtChange];
}
