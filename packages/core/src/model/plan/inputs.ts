import type { Item } from '@shn/protocol';
import type { Pending, Version } from '../items';
import type { MergeTools } from '../merge/text';
import type { EncryptionMode, ReadProblem } from '../trust';

/** What the device has of an item. */
export interface Local {
  version: Version | undefined;
  /** Undefined once the server has confirmed `version`. */
  pending: Pending | undefined;
}

/** An item from the server, and what came of opening it. */
export interface Incoming {
  item: Item;
  version: Version | ReadProblem;
  /** It is, or claims to be, someone else's. */
  isBorrowed: boolean;
  /** It is under a key of its space that no honest server has taken a write under since the last pull. */
  isUnderSpentKey?: boolean;
  /** Its owner's filing says that they moved it to the shared notebook that it is in, or the user does. */
  isMoveVouched?: boolean;
}

/** What the device's keys and the item's roster say. */
export interface Trust {
  mode: EncryptionMode;
  /** The server may still hold items under an earlier key, or none, with no foul play. */
  isConverting: boolean;
  /** The key under which items leave the device, null for none. Null itself while nothing may leave. */
  outgoing: { keyId: string | null } | null;
  /** This account may only read the note. */
  isReader: boolean;
  hasEditors: boolean;
}

export interface PlanTools extends MergeTools {
  /** Dates a move to Trash. It decides nothing. */
  now: string;
}
