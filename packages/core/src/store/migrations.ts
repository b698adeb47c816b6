import { CoreError, type Database } from '../model';
import { indexFirstLines, indexPreviews } from './note-index';
import { TALLIES_SCHEMA, TALLIES_WITHOUT_ARCHIVE } from './tallies';
import { indexStoredNames, rebuildLinks } from './text-index';
import type { Transaction } from './transaction';

/** A script, or work that SQL cannot do. */
type Migration = string | ((tx: Transaction) => Promise<void>);

const COUNT_UNSCRUBBED = `
  REPLACE INTO device
  SELECT 'unscrubbed', coalesce((SELECT value FROM device WHERE key = 'unscrubbed'), 0) + 1;`;

/** Applied in order; `user_version` counts those that are done. A released one is never edited. */
const MIGRATIONS: Migration[] = [
  `
  -- The truth: the current version of every synced item, tombstones included.
  CREATE TABLE items (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    revision INTEGER NOT NULL,
    lineage TEXT NOT NULL,
    generation INTEGER NOT NULL,
    written_at TEXT NOT NULL,
    stored_at TEXT,
    key_id TEXT,
    note_key TEXT,
    payload TEXT
  );
  -- Items whose current version the server has not confirmed, in the order to send them.
  CREATE TABLE outbox (
    item_id TEXT PRIMARY KEY,
    was_sent INTEGER NOT NULL DEFAULT 0,
    problem TEXT
  );
  CREATE INDEX refused_items ON outbox (problem) WHERE problem IS NOT NULL;
  -- For items in the outbox, earlier versions that the server has or may have: bases for merging.
  CREATE TABLE bases (item_id TEXT NOT NULL, write_id TEXT NOT NULL, payload TEXT);
  CREATE INDEX bases_by_item ON bases (item_id);
  -- For notes in the outbox that came back from a deletion, the text that they came back from.
  CREATE TABLE origins (
    note_id TEXT PRIMARY KEY,
    write_ids TEXT NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL
  );
  -- For a note, the latest run of writes that all had one text.
  CREATE TABLE same_texts (note_id TEXT PRIMARY KEY, write_ids TEXT NOT NULL);
  -- Items from the server that this app cannot read or trust, exactly as they came.
  CREATE TABLE set_aside (
    item_id TEXT PRIMARY KEY,
    problem TEXT NOT NULL,
    -- When it was written, if it is a note that is not deleted.
    note_updated_at TEXT,
    item TEXT NOT NULL
  );
  CREATE INDEX set_aside_by_problem ON set_aside (problem, note_updated_at);
  -- What other devices have lately deleted for good, in case it turns out to be most of the notes.
  CREATE TABLE recent_deletions (
    item_id TEXT PRIMARY KEY,
    arrived_at TEXT NOT NULL,
    write_id TEXT NOT NULL,
    payload TEXT NOT NULL
  );

  -- For each note that is or was shared, how the account with this user_id stands to it.
  CREATE TABLE rosters (
    note_id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL,
    role TEXT NOT NULL,
    roster TEXT NOT NULL,
    note_key TEXT,
    left_share_ids TEXT NOT NULL,
    server_serial INTEGER NOT NULL,
    is_stale INTEGER NOT NULL
  );

  -- The public links of this account's notes.
  CREATE TABLE public_links (
    id TEXT PRIMARY KEY,
    note_id TEXT NOT NULL,
    link TEXT NOT NULL,
    wrapped_key TEXT,
    -- 'live', 'revoking' until the server has confirmed that, or 'revoked'.
    state TEXT NOT NULL,
    -- The write that this device last made the link's snapshot from.
    snapshot_of TEXT
  );

  -- What stays on this device.
  CREATE TABLE device (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  CREATE TABLE history (
    id INTEGER PRIMARY KEY,
    note_id TEXT NOT NULL,
    replaced_at TEXT NOT NULL,
    edited_at TEXT NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX history_by_note ON history (note_id, replaced_at);

  -- Every file that this device holds or that a note has listed.
  CREATE TABLE files (
    id TEXT PRIMARY KEY,
    -- Its name in the files port.
    name TEXT NOT NULL,
    -- As notes list it. Null while it is being copied in.
    file TEXT,
    is_local INTEGER NOT NULL DEFAULT 0,
    -- Attached or imported on this device, and not downloaded to it.
    was_added_here INTEGER NOT NULL DEFAULT 0,
    -- 'plain', 'sealed' or 'absent', when the server was last asked.
    on_server TEXT,
    -- Since when neither this device nor the server has had it.
    absent_since TEXT,
    problem TEXT,
    unused_since TEXT,
    -- The note that listed it first on this device.
    first_note_id TEXT
  );

  -- The rest is derived from items, in the transaction that writes them.
  CREATE TABLE notes (
    row INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    -- 'live', 'trashed', or 'absent' for a filing whose note is deleted or has yet to arrive.
    state TEXT NOT NULL DEFAULT 'absent',
    title TEXT,
    title_key TEXT,
    snippet TEXT,
    is_todo INTEGER,
    todo_done INTEGER,
    due_at TEXT,
    recurrence TEXT,
    daily_date TEXT,
    is_board INTEGER,
    conflict_of TEXT,
    created_at TEXT,
    updated_at TEXT,
    deleted_at TEXT,
    notebook_id TEXT,
    pinned INTEGER NOT NULL DEFAULT 0,
    reminder_at TEXT
  );
  CREATE INDEX notes_by_update ON notes (state, pinned, updated_at);
  CREATE INDEX notes_by_creation ON notes (state, pinned, created_at) WHERE state = 'live';
  CREATE INDEX notes_in_title_order ON notes (state, pinned DESC, title_key) WHERE state = 'live';
  CREATE INDEX notes_by_notebook ON notes (state, notebook_id, pinned, updated_at);
  CREATE INDEX notes_by_title ON notes (title_key);
  CREATE INDEX conflict_copies ON notes (conflict_of) WHERE conflict_of IS NOT NULL;
  CREATE INDEX board_notes ON notes (is_board) WHERE is_board;
  CREATE INDEX daily_notes ON notes (daily_date) WHERE daily_date IS NOT NULL;
  CREATE INDEX timed_notes ON notes (coalesce(reminder_at, due_at))
    WHERE coalesce(reminder_at, due_at) IS NOT NULL;
  CREATE TABLE saved_searches (id TEXT PRIMARY KEY, title TEXT NOT NULL, query TEXT NOT NULL);
  CREATE TABLE notebooks (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    parent_id TEXT,
    deleted_at TEXT
  );
  CREATE TABLE tags (id TEXT PRIMARY KEY, title TEXT NOT NULL, key TEXT NOT NULL, tag_group TEXT);
  CREATE INDEX tags_by_key ON tags (key);
  CREATE TABLE note_tags (note_row INTEGER, tag_id TEXT, PRIMARY KEY (note_row, tag_id)) WITHOUT ROWID;
  CREATE INDEX note_tags_by_tag ON note_tags (tag_id);
  -- kind is 'id' or 'title'. A title is looked up when read, so the target may come later.
  CREATE TABLE links (
    note_row INTEGER,
    kind TEXT,
    target TEXT,
    PRIMARY KEY (note_row, kind, target)
  ) WITHOUT ROWID;
  CREATE INDEX links_by_target ON links (target);
  CREATE TABLE note_files (note_row INTEGER, file_id TEXT, PRIMARY KEY (note_row, file_id)) WITHOUT ROWID;
  CREATE INDEX note_files_by_file ON note_files (file_id);
  CREATE VIRTUAL TABLE search USING fts5 (
    title, body, filenames,
    content = '', contentless_delete = 1, prefix = '1 2',
    tokenize = 'unicode61 remove_diacritics 2'
  );
  -- A whole batch becomes one segment, and segments are merged less eagerly, so that a large import
  -- rewrites its words fewer times.
  INSERT INTO search (search, rank) VALUES
    ('hashsize', 16000000), ('automerge', 12), ('crisismerge', 24), ('pgsz', 8100);
  ${TALLIES_SCHEMA}
  `,
  // Version 1.4.0 indexed no link on a phone.
  rebuildLinks,
  `
  -- The whole texts that versions are stored against.
  CREATE TABLE history_bases (id INTEGER PRIMARY KEY, body TEXT NOT NULL);
  INSERT INTO history_bases SELECT id, body FROM history;
  ALTER TABLE history RENAME TO whole_history;
  -- Its times are steady ones, but for edited_at, which is shown.
  CREATE TABLE history (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    note_id TEXT NOT NULL,
    replaced_at TEXT NOT NULL,
    -- When text that it holds was last removed from the note.
    removed_at TEXT,
    edited_at TEXT NOT NULL,
    title TEXT NOT NULL,
    length INTEGER NOT NULL,
    base_id INTEGER NOT NULL,
    splices TEXT NOT NULL
  );
  INSERT INTO history SELECT id, note_id, replaced_at, replaced_at, edited_at, title, length(body), id, '[]'
    FROM whole_history;
  DROP TABLE whole_history;
  CREATE INDEX history_by_note ON history (note_id);
  CREATE INDEX history_by_base ON history (base_id);

  -- With no server, the steady time at which each item was first seen in Trash.
  CREATE TABLE trash_arrivals (item_id TEXT PRIMARY KEY, deleted_at TEXT NOT NULL, seen_at TEXT NOT NULL);
  -- Steady time goes on from the latest time that anything here will expire by.
  INSERT INTO device SELECT 'steadyTime', json_object('steady', time, 'clock', time) FROM (
    SELECT max(time) AS time FROM (
      SELECT replaced_at AS time FROM history UNION ALL SELECT unused_since FROM files))
    WHERE time IS NOT NULL;

  CREATE TRIGGER text_deleted BEFORE INSERT ON items WHEN new.payload IS NULL AND new.type = 'note'
    AND (SELECT (payload ->> 'title') || (payload ->> 'body') FROM items WHERE id = new.id) != ''
    BEGIN ${COUNT_UNSCRUBBED} END;
  CREATE TRIGGER deleted_base_dropped AFTER DELETE ON bases
    WHEN (old.payload ->> 'title') || (old.payload ->> 'body') != ''
    AND (SELECT payload IS NULL AND type = 'note' FROM items WHERE id = old.item_id)
    BEGIN ${COUNT_UNSCRUBBED} END;
  CREATE TRIGGER deletion_forgotten AFTER DELETE ON recent_deletions BEGIN ${COUNT_UNSCRUBBED} END;
  `,
  `
  -- Notes made of what could no longer go into someone else's, until the user has been told.
  CREATE TABLE kept_notes (note_id TEXT PRIMARY KEY, reason TEXT NOT NULL, is_withheld INTEGER NOT NULL);
  -- The server may never see the deletion, if an edit brings the note back first.
  CREATE TRIGGER published_note_deleted AFTER UPDATE OF state ON notes
    WHEN new.state = 'absent' AND old.state != 'absent' BEGIN
    UPDATE public_links SET state = 'revoking' WHERE note_id = new.id AND state IN ('live', 'lost'); END;
  CREATE INDEX links_by_note ON public_links (note_id);
  `,
  `
  DROP TABLE origins;
  DROP TABLE same_texts;
  ALTER TABLE recent_deletions DROP COLUMN write_id;
  ALTER TABLE set_aside RENAME TO quarantine;

  -- The base of a held item is its tombstone, which was stored with the item's own payload.
  ALTER TABLE outbox ADD COLUMN is_held INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX held_items ON outbox (item_id) WHERE is_held;
  UPDATE outbox SET is_held = 1, problem = NULL WHERE problem = 'held';
  UPDATE bases SET payload = NULL WHERE write_id = payload ->> 'revivedAfter'
    OR item_id IN (SELECT item_id FROM outbox JOIN notebooks ON id = item_id WHERE is_held);

  ALTER TABLE rosters RENAME TO old_rosters;
  CREATE TABLE rosters (
    note_id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL,
    role TEXT NOT NULL,
    roster TEXT,
    note_key TEXT,
    left_share_ids TEXT NOT NULL,
    server_serial INTEGER NOT NULL,
    state TEXT NOT NULL
  );
  INSERT INTO rosters SELECT note_id, user_id, role, nullif(roster, 'null'), note_key, left_share_ids,
    server_serial, iif(server_serial = 0, iif(roster = 'null', 'none', 'lost'), iif(is_stale, 'stale', 'agreed'))
    FROM old_rosters;
  DROP TABLE old_rosters;

  INSERT INTO device SELECT 'scratch files', json_group_array(json_array(key, value))
    FROM device WHERE key LIKE 'scratch-%';
  DELETE FROM device WHERE key LIKE 'scratch-%' OR value = 'null';
  `,
  `
  -- Notes that others have changed since the user last looked at them on this device.
  CREATE TABLE unseen_notes (note_id TEXT PRIMARY KEY) WITHOUT ROWID;
  `,
  `
  ALTER TABLE items ADD COLUMN space_id TEXT;
  ALTER TABLE items ADD COLUMN epoch TEXT;
  ALTER TABLE items ADD COLUMN is_made_here INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX placed_items ON items (id, space_id) WHERE space_id IS NOT NULL;
  CREATE INDEX items_by_space ON items (space_id, epoch, id) WHERE space_id IS NOT NULL;

  ALTER TABLE rosters RENAME COLUMN note_id TO item_id;
  ALTER TABLE rosters RENAME COLUMN note_key TO space_key;
  ALTER TABLE rosters ADD COLUMN epochs TEXT NOT NULL DEFAULT '{}';
  ALTER TABLE rosters ADD COLUMN spent_epochs TEXT NOT NULL DEFAULT '[]';

  -- A note's notebook_id is that of its place if it has one, and otherwise that of its filing.
  ALTER TABLE notes ADD COLUMN placed_in TEXT;
  ALTER TABLE notes ADD COLUMN filed_in TEXT;
  UPDATE notes SET filed_in = notebook_id WHERE notebook_id IS NOT NULL;
  `,
  `
  -- A version's id on the server. Those kept so far are from their notes' private lives: no audience.
  ALTER TABLE history ADD COLUMN uid TEXT NOT NULL DEFAULT '';
  UPDATE history SET uid = lower(hex(randomblob(16)));
  ALTER TABLE history ADD COLUMN audience TEXT;
  ALTER TABLE history ADD COLUMN state TEXT NOT NULL DEFAULT 'due';
  ALTER TABLE history ADD COLUMN generation INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE history ADD COLUMN author TEXT;
  ALTER TABLE history ADD COLUMN is_unverified INTEGER NOT NULL DEFAULT 0;
  -- Null if they are those of its base.
  ALTER TABLE history ADD COLUMN files TEXT;
  ALTER TABLE history_bases ADD COLUMN files TEXT NOT NULL DEFAULT '[]';
  CREATE INDEX history_by_state ON history (state);
  CREATE INDEX history_by_uid ON history (note_id, uid);
  `,
  `
  -- Counts the reasons to think that a shared note's owner lacks the file, since the server was last asked.
  ALTER TABLE files ADD COLUMN doubts INTEGER NOT NULL DEFAULT 0;
  UPDATE files SET doubts = 1 WHERE id IN (SELECT file_id FROM rosters
    JOIN notes ON notes.id = item_id JOIN note_files ON note_row = row);
  DELETE FROM device WHERE key = 'regained notes';
  `,
  `
  -- Both are null unless the note has no title.
  ALTER TABLE notes ADD COLUMN first_line TEXT;
  ALTER TABLE notes ADD COLUMN first_line_key TEXT;
  DROP INDEX notes_in_title_order;
  CREATE INDEX notes_in_name_order ON notes (state, pinned DESC, coalesce(first_line_key, title_key))
    WHERE state = 'live';
  `,
  indexFirstLines,
  `
  CREATE TABLE aliases (note_row INTEGER, key TEXT, alias TEXT, PRIMARY KEY (note_row, key)) WITHOUT ROWID;
  -- The id of a tag from the text is its name, which must not outlast that text.
  CREATE TRIGGER tag_left_text AFTER DELETE ON tags WHEN old.id >= '~' BEGIN
    DELETE FROM tallies WHERE kind = 'tag' AND subject = old.id; END;
  `,
  indexStoredNames,
  `
  ALTER TABLE notes ADD COLUMN tasks_done INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE notes ADD COLUMN tasks INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE notes ADD COLUMN picture_id TEXT;
  -- Small copies of pictures, as data addresses. Each goes with its file.
  CREATE TABLE thumbnails (file_id TEXT PRIMARY KEY, url TEXT NOT NULL);
  CREATE TRIGGER file_removed AFTER DELETE ON files BEGIN
    DELETE FROM thumbnails WHERE file_id = old.id; END;

  -- It is in each list's index, so that a list never steps over the notes that it leaves out.
  ALTER TABLE notes ADD COLUMN archived INTEGER NOT NULL DEFAULT 0;
  DROP INDEX notes_by_update;
  DROP INDEX notes_by_creation;
  DROP INDEX notes_in_name_order;
  DROP INDEX notes_by_notebook;
  CREATE INDEX notes_by_update ON notes (state, archived DESC, pinned, updated_at);
  CREATE INDEX notes_by_creation ON notes (state, archived, pinned, created_at) WHERE state = 'live';
  CREATE INDEX notes_in_name_order
    ON notes (state, archived, pinned DESC, coalesce(first_line_key, title_key)) WHERE state = 'live';
  CREATE INDEX notes_by_notebook ON notes (state, notebook_id, archived, pinned, updated_at);
  ${TALLIES_WITHOUT_ARCHIVE}
  `,
  indexPreviews,
];

async function countAppliedMigrations(database: Database): Promise<number> {
  const [row] = (await database.query('PRAGMA user_version', [])) as [{ user_version: number }];
  if (row.user_version > MIGRATIONS.length) throw new CoreError('newer-data');
  return row.user_version;
}

export async function refuseNewerData(database: Database): Promise<void> {
  await countAppliedMigrations(database);
}

export async function needsMigration(database: Database): Promise<boolean> {
  return (await countAppliedMigrations(database)) < MIGRATIONS.length;
}

export async function migrate(
  tx: Transaction,
  database: Database,
  version: number = MIGRATIONS.length,
): Promise<void> {
  for (const migration of MIGRATIONS.slice(await countAppliedMigrations(database), version)) {
    await (typeof migration === 'string' ? database.exec(migration) : migration(tx));
  }
  await database.exec(`PRAGMA user_version = ${version}`);
}
