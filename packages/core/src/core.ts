import { Account } from './features/account/account';
import { Attachments } from './features/attachments/attachments';
import { Thumbnails } from './features/attachments/thumbnails';
import { Boards } from './features/boards/boards';
import { Conflicts } from './features/conflicts/conflicts';
import { Daily } from './features/daily/daily';
import { foldDailyNotes } from './features/daily/fold';
import { Templates } from './features/daily/templates';
import { Encryption } from './features/encryption/encryption';
import { withAuthors } from './features/history/authors';
import { History } from './features/history/history';
import { recordHistory } from './features/history/record';
import { Links } from './features/links/links';
import { followOthersRenames } from './features/links/renaming';
import { joinLive, type LiveSession } from './features/live/session';
import { Notebooks } from './features/notebooks/notebooks';
import { settlePlaces } from './features/notebooks/places';
import type { NoteDraft } from './features/notes/draft';
import { dropDrawingsOfDeleted } from './features/notes/drawings';
import { Notes } from './features/notes/notes';
import { dropSpareWelcome } from './features/notes/welcome';
import { People } from './features/people/people';
import { Publishing } from './features/publishing/publishing';
import { Reminders } from './features/reminders/reminders';
import { Search } from './features/search/search';
import { Invitations } from './features/sharing/invitations';
import { Sharing } from './features/sharing/sharing';
import { Tags } from './features/tags/tags';
import { Todos } from './features/todos/todos';
import type { TransferContext } from './features/transfer/context';
import { Trash } from './features/trash/trash';
import type { Ports, Stop } from './model';
import { Store } from './store';
import { withDocumentsInStep } from './store/documents';
import { indexItems, unindexOwnersMarks } from './store/note-index';
import { scrubDeletedText } from './store/scrub';
import { Settings } from './store/settings';
import { indexText } from './store/text-index';
import type { Change, Hooks } from './store/transaction';
import { startAutoSync } from './sync/auto-sync';
import { Transfers } from './sync/file-transfer/transfers';
import { withLinkedFiles } from './sync/files/linked-files';
import { indexListings } from './sync/files/listings';
import { removeUnusedFiles } from './sync/files/unused';
import { Session } from './sync/server/session';
import { endFirstSync, unmarkDeleted } from './sync/state/unseen';
import { Sync } from './sync/sync';
import { BORROWED_ITEMS, Keychain } from './trust';
import { checkRights } from './trust/rights';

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
  thumbnails: Thumbnails;
  settings: Settings;
  account: Account;
  sync: Sync;
  encryption: Encryption;
  sharing: Sharing;
  invitations: Invitations;
  people: People;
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

/** What happens to each write of items, besides storing it. */
const hooksOf = ({ deviceName }: Ports): Hooks => ({
  editRules: [checkRights, withLinkedFiles, withDocumentsInStep, withAuthors(deviceName)],
  projections: [
    indexItems,
    (tx, items) => unindexOwnersMarks(tx, items, BORROWED_ITEMS),
    indexText,
    indexListings,
    recordHistory,
    dropDrawingsOfDeleted,
    unmarkDeleted,
  ],
});

export async function createCore(ports: Ports): Promise<Core> {
  const { log } = ports;
  const store = await Store.open(ports, hooksOf(ports));
  const trash = new Trash(store);
  const settings = new Settings(store);
  const session = new Session(store, ports);
  const keychain = new Keychain(store, ports);
  const transfers = new Transfers(store, session, keychain, ports);
  const sync = new Sync(
    store,
    session,
    keychain,
    transfers,
    ports,
    async (time, distrustsServer) => {
      await trash.purgeByServerTime(time, distrustsServer);
      await store.write(async (tx) => {
        await settlePlaces(tx);
        await foldDailyNotes(tx);
        await dropSpareWelcome(tx);
      });
      await store.write(followOthersRenames);
      await store.write(endFirstSync);
    },
  );
  const attachments = new Attachments(store, transfers, sync, ports);
  let stopAutoSync: Stop | undefined;

  // Housekeeping must not keep anyone from their notes, on a full disk for one.
  if (!(await session.get()))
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
    history: new History(store, session, keychain, ports),
    attachments,
    thumbnails: new Thumbnails(store),
    settings,
    account: new Account(store, ports, session, sync, transfers),
    sync,
    encryption: new Encryption(store, keychain, sync, ports),
    sharing: new Sharing(store, sync, ports),
    people: new People(store, session),
    invitations: new Invitations(store, sync),
    publishing: new Publishing(store, keychain, sync),
    transfer: { store, attachments, ports },
    joinLive: (draft) => joinLive({ store, session, keychain, ports }, draft),
    onChange: (listener) => store.onChange(listener),
    startAutoSync() {
      stopAutoSync ??= startAutoSync({ store, session, settings, sync, transfers, ports });
    },
    async close() {
      stopAutoSync?.();
      transfers.cancel();
      await scrubbing;
      await store.close();
    },
  };
}
