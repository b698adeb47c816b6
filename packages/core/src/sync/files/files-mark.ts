import { DeviceValue, type Store } from '../../store';

// The server's mark changes whenever one of the account's files comes or goes. While it is the one
// under which the device last found every file in place, there is no need to ask about each again.
const latest = new DeviceValue<string>('files-mark');
const checked = new DeviceValue<string>('checked-files-mark');

export function takeInFilesMark(store: Store, mark: string | undefined): Promise<void> {
  return keep(store, latest, mark ?? null);
}

export function readFilesMark(store: Store): Promise<{ mark: string | null; isChecked: boolean }> {
  return store.read(async (db) => {
    const mark = await latest.get(db);
    return { mark, isChecked: mark !== null && mark === (await checked.get(db)) };
  });
}

/** Null before an upload, since a snapshot of the server's disk could bring the old mark back. */
export function recordCheckedMark(store: Store, mark: string | null): Promise<void> {
  return keep(store, checked, mark);
}

async function keep(store: Store, value: DeviceValue<string>, mark: string | null): Promise<void> {
  if (mark !== (await store.get(value))) await store.write((tx) => value.set(tx, mark));
}
