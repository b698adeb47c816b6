import { DeviceValue, type Store } from '../../store';

// The server's mark changes whenever one of the account's files comes or goes. While it is the one
// under which the device last found every file in place, there is no need to ask about each again.
const latest = new DeviceValue<string>('files-mark');
const checked = new DeviceValue<string>('checked-files-mark');
/** The same, for only the files that this device has put in other people's notes. */
const lentChecked = new DeviceValue<string>('checked-lent-files-mark');

/** An account that has no folder of files has no mark, which tells as much as any. */
export async function takeInFilesMark(store: Store, mark = 'none'): Promise<void> {
  if (mark === (await store.get(latest))) return;
  // The mark that was checked could come back with a snapshot, which would lack the files that came since.
  await forgetMarks(store);
  await keep(store, latest, mark);
}

export interface FilesMark {
  mark: string | null;
  isChecked: boolean;
  isLentChecked: boolean;
}

export function readFilesMark(store: Store): Promise<FilesMark> {
  return store.read(async (db) => {
    const mark = await latest.get(db);
    const isIn = async (value: DeviceValue<string>) =>
      mark !== null && mark === (await value.get(db));
    return { mark, isChecked: await isIn(checked), isLentChecked: await isIn(lentChecked) };
  });
}

export async function recordCheckedMark(
  store: Store,
  mark: string | null,
  files: 'all' | 'lent',
): Promise<void> {
  if (files === 'all') await keep(store, checked, mark);
  await keep(store, lentChecked, mark);
}

/** Call before an upload, since a snapshot of the server's disk could bring the old mark back. */
export async function forgetMarks(store: Store): Promise<void> {
  for (const value of [latest, checked, lentChecked]) await keep(store, value, null);
}

async function keep(store: Store, value: DeviceValue<string>, mark: string | null): Promise<void> {
  if (mark !== (await store.get(value))) await store.write((tx) => value.set(tx, mark));
}
