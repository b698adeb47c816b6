/**
 * `decrypt-requested` means that another device has turned encryption off, and this one waits for
 * its user to agree. Like `locked`, it sends nothing meanwhile.
 */
export type EncryptionMode = 'off' | 'on' | 'locked' | 'decrypt-requested';

/** Why an item from the server cannot be used. */
export type ReadProblem =
  | 'newer-version'
  | 'unreadable'
  | 'locked'
  /** Encryption is on, and it is in the clear or under a key that this device does not know. */
  | 'unverified'
  /** It fails the check of its own key. */
  | 'tampered'
  /** It is shared, and under a roster or key that has since been replaced. */
  | 'outdated'
  /** It is in a shared notebook whose owner has yet to send it, or that notebook, in its present form. */
  | 'awaits-owner'
  /** It was shared with this account's former keys. */
  | 'other-keys';

/** A way in which the server, with encryption on, differed from what the device knew to be true. */
export type IncidentKind =
  /** An older version or keyring came back, as also happens when a backup is restored. */
  | 'rolled-back'
  /** Cipher text was changed, or moved to another item. */
  | 'tampered-item'
  /** An item came in the clear. */
  | 'plain-item'
  /** An item was deleted by someone without the key. A note or notebook is now in Trash. */
  | 'forged-deletion'
  | 'damaged-file'
  /** The server claimed that encryption was never on. */
  | 'missing-key'
  | 'forged-key'
  /** The keyring asked for too few rounds. */
  | 'weak-key';
