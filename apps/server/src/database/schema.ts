import type { Generated, Kysely } from 'kysely';

/** Times are ISO strings and flags are 0 or 1, which every supported database reads alike. */
export interface Tables {
  users: {
    id: string;
    email: string;
    display_name: string | null;
    password_hash: string;
    is_admin: number;
    is_disabled: Generated<number>;
    /** Null is no limit. */
    quota_bytes: number | null;
    file_bytes: Generated<number>;
    totp_secret: string | null;
    /** The time step of the last code that was accepted. */
    totp_step: number | null;
    /** JSON: a hash of each unused recovery code. */
    recovery_hashes: string | null;
    /** The position of the newest entry in this user's change feed. */
    feed_head: number;
    /** JSON. Null if the user has never turned encryption on. */
    keyring: string | null;
    /**
     * Where something may remain of what was there before the present keyring. `copies` is the
     * database's log and the backups; `everywhere` adds the pages of the tables with text.
     */
    remains: 'copies' | 'everywhere' | null;
    created_at: string;
  };
  sessions: {
    id: string;
    user_id: string;
    token_hash: string;
    device_name: string | null;
    last_seen_at: string;
    expires_at: string | null;
    /** Set while the device wants its reminders pushed. */
    push_endpoint: string | null;
    created_at: string;
  };
  server_keys: { name: string; pem: string };
  setup_codes: { hash: string };
  jobs: {
    id: string;
    kind: string;
    /** JSON. */
    payload: string;
    state: 'waiting' | 'running' | 'done' | 'failed';
    attempts: number;
    /** When it is due or, while it runs, when its lease ends. */
    run_at: string;
    /** When the last attempt ended, and why if it failed. */
    ended_at: string | null;
    error: string | null;
  };
  /** When each file was first seen to be in no note. */
  unused_files: { user_id: string; id: string; since: string };
  /** Keyed by owner and id, so that the same notes can be uploaded to two accounts. */
  items: {
    owner_id: string;
    id: string;
    type: string;
    revision: number;
    lineage: string;
    generation: number;
    updated_at: string;
    stored_at: string;
    deleted: number;
    file_ids: string | null;
    /** JSON, stored and sent on without being read. */
    content: string | null;
    cipher_text: string | null;
    key_id: string | null;
    /** JSON. Null unless the item is or was shared. Its members' memberships derive from it. */
    roster: string | null;
    left_share_ids: string | null;
    /** The shared notebook that it is in. That one's roster then stands for its own. */
    space_id: string | null;
    /** In an encrypted shared notebook, the key that `cipher_text` is under. */
    epoch: string | null;
  };
  /** Earlier texts of notes. They are in no feed. The protocol's `WireVersion` explains the columns. */
  versions: {
    owner_id: string;
    item_id: string;
    id: string;
    base_id: string | null;
    key_id: string | null;
    epoch: string | null;
    replaced_at: string;
    removed_at: string | null;
    length: number;
    /** What it takes of its owner's quota. */
    bytes: number;
    /** JSON. */
    audience: string | null;
    data: string;
  };
  /** Who may see which item. Ordered by position, a user's memberships are their change feed. */
  memberships: {
    user_id: string;
    item_id: string;
    owner_id: string;
    /** `revoked` stays in the feed, to tell the user's devices. */
    role: 'owner' | 'edit' | 'read' | 'revoked';
    share_id: string | null;
    /** The item's, unless the role is `revoked`. */
    space_id: string | null;
    /** For `revoked`, the JSON of the note's lineage at that moment. */
    last_lineage: string | null;
    position: number;
    /** The item's size, so that a page can be measured without loading it. */
    bytes: number;
  };
  /** Shares that are on a roster, and wait to be accepted before they reach their member's feed. */
  invitations: {
    user_id: string;
    owner_id: string;
    item_id: string;
    share_id: string;
    /** The item's. */
    type: string;
  };
  /** What a user has decided about the things that another, `owner_id`, shares with them. */
  contacts: { user_id: string; owner_id: string; state: 'accepted' | 'blocked' };
  /** The files that a shared note has listed. They are in its owner's folder. */
  shared_files: {
    owner_id: string;
    item_id: string;
    file_id: string;
    /** Whoever listed it could read it, or a writer has shown that they have it. Members read only these. */
    is_proven: number;
  };
  /** The files of shared notes that 1.4.0 kept in their uploader's folder, and that are still there. */
  file_grants: {
    owner_id: string;
    item_id: string;
    file_id: string;
    holder_id: string;
  };
  /** Public links. The last three columns are null unless the note is encrypted. */
  links: {
    id: string;
    token: string;
    owner_id: string;
    item_id: string;
    created_at: string;
    expires_at: string | null;
    key_id: string | null;
    wrapped_key: string | null;
    snapshot: string | null;
  };
  /** Ids of deleted accounts, and of links and shares that have ended. None is ever valid again. */
  revocations: { id: string };
  /** After a restore, notes that only their owner can reach, until one of the owner's devices syncs. */
  shut_notes: {
    owner_id: string;
    item_id: string;
    /** JSON: the shares that were for editing in the backup, and only for reading since. */
    demoted_ids: string;
  };
  /** A random mark for each head that a feed has had. A restored backup lacks the later ones. */
  feed_marks: {
    user_id: string;
    position: number;
    mark: string;
  };
}

export type Db = Kysely<Tables>;

/** Reads a column that holds a JSON list of ids. */
export const parseIds = (json: string | null): string[] => JSON.parse(json ?? '[]') as string[];
