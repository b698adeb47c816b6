import { Account } from './account/account';
import { Attachments } from './attachments/attachments';
import { Transfers } from './attachments/transfers';
import { removeUnusedFiles } from './attachments/unused';
import { Boards } from './boards/boards';
import { Conflicts } from './conflicts/conflicts';
import { Daily } from './daily/daily';
import { Templates } from './daily/templates';
import { History } from './history/history';
import { Encryption } from './encryption/encryption';
import { Keychain } from './encryption/keychain';
import { Links } from './links/links';
import { joinLive, type LiveSession } from './live/session';
import { Notebooks } from './notebooks/notebooks';
import type { NoteDraft } from './notes/draft';
import { Notes } from './notes/notes';
import type { Ports, Stop } from './ports';
import { Reminders } from './reminders/reminders';
import { Search } from './search/search';
import { Publishing } from './publishing/publishing';
import { Settings } from './settings/settings';
import { Sharing } from './sharing/sharing';
import { scrubDeletedText } from './store/scrub';
import { Store } from './store/store';
import type { Change } from './store/transaction';
import { startAutoSync } from './sync/auto-sync';
import { Sync } from './sync/sync';
import { Tags } from './tags/tags';
import { Todos } from './todos/todos';
import type { TransferContext } from './transfer/context';
import { Trash } from './trash/trash';

/** One device's notes. */
export interface Core {
  notes: Notes;
  notebooks: Notebooks;
  tags: Tags;
  search: Search;
  links: Links;
  boards: Boards;
  todos: Todos;
  reminders: Reminders;
  daily: Daily;
  templates: Templates;
  trash: Trash;
  history: History;
  conflicts: Conflicts;
  attachments: Attachments;
  settings: Settings;
  account: Account;
  sync: Sync;
  encryption: Encryption;
  sharing: Sharing;
  publishing: Publishing;
  /** For the functions of `@shn/core/transfer`. */
  transfer: TransferContext;
  /** Null unless the note is, or was, shared for editing. The caller must leave the session. */
  joinLive(draft: NoteDraft): Promise<LiveSession | null>;
  /** Hears of each commit. */
  onChange(listener: (change: Change) => void): Stop;
  /** For apps, which stay open: keeps syncing until `close`. */
  startAutoSync(): void;
  close(): Promise<void>;
}

export async function createCore(ports: Ports): Promise<Core> {
  const { log } = ports;
  const store = await Store.open(ports);
  const trash = new Trash(store);
  const settings = new Settings(store);
  const account: Account = new Account(store, ports, () => ({ sync, transfers }));
  const keychain = new Keychain(store, ports);
  const transfers = new Transfers(store, account, keychain, ports);
  const sync = new Sync(store, account, trash, keychain, transfers, ports);
  const attachments = new Attachments(store, transfers, sync, ports);
  let stopAutoSync: Stop | undefined;

  // Housekeeping must not keep anyone from their notes, on a full disk for one.
  if (!(await account.get()))
    await trash.purgeByDeviceTime().catch(log.failed('emptying old Trash'));
  await removeUnusedFiles(store, ports.files).catch(log.failed('removing unused files'));
  const scrubbing = scrubDeletedText(store);

  return {
    notes: new Notes(store, ports.clock),
    notebooks: new Notebooks(store),
    tags: new Tags(store),
    search: new Search(store),
    links: new Links(store, ports.clock),
    boards: new Boards(store),
    todos: new Todos(store),
    reminders: new Reminders(store, ports.clock),
    daily: new Daily(store),
    templates: new Templates(store),
    trash,
    conflicts: new Conflicts(store),
    history: new History(store),
    attachments,
    settings,
    account,
    sync,
    encryption: new Encryption(store, keychain, sync, ports),
    sharing: new Sharing(store, sync, ports),
    publishing: new Publishing(store, keychain, sync),
    transfer: { store, attachments, ports },
    joinLive: (draft) => joinLive({ store, account, keychain, ports }, draft),
    onChange: (listener) => store.onChange(listener),
    startAutoSync() {
      stopAutoSync ??= startAutoSync({ store, account, settings, sync, transfers, ports });
    },
    async close() {
      stopAutoSync?.();
      transfers.cancel();
      await scrubbing;
      await store.close();
    },
  };
}
