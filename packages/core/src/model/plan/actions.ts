import type { Item } from '@shn/protocol';
import type { Base, Content, Version } from '../items';
import type { NotePayload, Payload } from '../payloads';
import type { NoteText } from '../text';
import type { IncidentKind, ReadProblem } from '../trust';

/** One thing to do about an item from the server. `sync/pull/apply.ts` carries them out. */
export type Action =
  /** The server's version replaces the device's, and leaves nothing to send. */
  | { kind: 'take'; version: Version }
  /** The same for a tombstone of the user's own note or notebook, unless the deletion guard holds it. */
  | { kind: 'delete'; tombstone: Version; payload: Payload }
  /** The server has the device's very version. */
  | { kind: 'confirm'; version: Version }
  /** The device's version is the newer. It is sent on top of the server's, with these later bases. */
  | { kind: 'resend'; version: Version; laterBases: Base[] }
  /** A new version with this payload builds on both, and is sent on top of the server's. */
  | { kind: 'merge'; payload: Payload | null; mine: Version; theirs: Version }
  /** A text that lost a conflict becomes a note in Conflicts. */
  | ({ kind: 'copy' } & LosingVersion)
  /** What can no longer go into someone else's note becomes a note of the member's own. */
  | { kind: 'keep-privately'; id: string; note: NotePayload; part: 'all' | 'unsent-files' }
  /** The note's public links are revoked before it is sent. */
  | { kind: 'end-links'; id: string }
  /** The server holds it under another key, or none, so the same version is sent again. */
  | { kind: 'convert'; id: string }
  /** The item is put by, unused, exactly as it came. */
  | { kind: 'quarantine'; item: Item; problem: ReadProblem }
  /** The device's version is sent, unchanged, over an item that it builds on and cannot trust. */
  | { kind: 'send-over'; item: Item }
  /** A new version with this content is sent over an item that cannot be trusted. */
  | { kind: 'overwrite'; item: Item; content: Content }
  /** The user is warned about the server. */
  | { kind: 'report'; id: string; incident: IncidentKind };

export interface LosingVersion {
  copyId: string;
  noteId: string;
  note: NotePayload;
  /** The text that both sides started from, if it is known. */
  base: NoteText | null;
}
