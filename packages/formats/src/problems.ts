import { LIMITS } from '@shn/protocol';

const MB = 1024 ** 2;
const GB = 1024 ** 3;

export const IMPORT_LIMITS = {
  /** The text of one note, as its source holds it. */
  noteBytes: 50 * MB,
  /** Lists and quotes inside each other, in HTML. Of what lies deeper, the words are kept. */
  nesting: 50,
  /** Of HTML with more elements of any kind open at once, only the words are kept. */
  openElements: 2000,
  entries: 1_000_000,
  unpackedBytes: 100 * GB,
  /** An archive that unpacks to more than `aboveBytes` may grow by this factor at most. */
  expansion: { factor: 200, aboveBytes: GB },
} as const;

/** Callers branch on the code. The message is for logs and the command line; screens translate. */
const FAILURES = {
  empty: 'The file or folder is empty',
  unrecognised: 'This is not an export from Joplin, Obsidian, Notion, Evernote or Google Keep',
  'wrong-source': 'This is not an export from the app that was chosen',
  'no-notes': 'The export holds no notes',
  'cut-off': 'The file is cut off or damaged; export or download it again',
  'password-protected': 'The archive is protected by a password; unpack it and import the folder',
  'unsupported-compression': 'The archive is packed in a rare way; unpack it and import the folder',
  'unsafe-path': 'The archive has an entry that points outside it',
  'archive-too-large':
    `An archive may hold ${IMPORT_LIMITS.entries} files and unpack to ` +
    `${IMPORT_LIMITS.unpackedBytes / GB} GB, and to ${IMPORT_LIMITS.expansion.factor} times its size`,
} as const;

export type FormatErrorCode = keyof typeof FAILURES;

/** Why a whole import cannot go on. */
export class FormatError extends Error {
  constructor(
    readonly code: FormatErrorCode,
    readonly detail?: string,
    options?: ErrorOptions,
  ) {
    super(detail ? `${FAILURES[code]} (${detail})` : FAILURES[code], options);
  }
}

const SKIP_REASONS = {
  'already-imported': 'It is already here',
  unreadable: 'It cannot be read',
  'not-utf8': 'Its text is not UTF-8, so it is kept as a file in "Imported files"',
  encrypted: 'It is encrypted; decrypt it in the app that it came from and export again',
  'note-too-large': `A note may be up to ${IMPORT_LIMITS.noteBytes / MB} MB`,
  'file-too-large': `An attachment may be up to ${LIMITS.attachmentBytes / MB} MB`,
  'file-missing': 'The export does not hold this attachment',
} as const;

export type SkipReason = keyof typeof SKIP_REASONS;

export interface Skipped {
  /** A title, a file's name or its path in the export. */
  item: string;
  reason: SkipReason;
  text: string;
}

export function skipped(item: string, reason: SkipReason, detail?: string): Skipped {
  const text = SKIP_REASONS[reason];
  return { item, reason, text: detail ? `${text} (${detail})` : text };
}

/** Why one item is left out while the rest go on. */
export class ItemError extends Error {
  constructor(readonly reason: SkipReason) {
    super(reason);
  }
}

export function skippedBecause(item: string, error: unknown): Skipped {
  if (error instanceof ItemError) return skipped(item, error.reason);
  return skipped(item, 'unreadable', error instanceof Error ? error.message : String(error));
}
