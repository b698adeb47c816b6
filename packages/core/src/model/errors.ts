import { LIMITS } from '@shn/protocol';

/** Callers branch on the code. The message is for logs and the command line; screens translate. */
const MESSAGES = {
  'title-too-long': `A title may be up to ${LIMITS.titleLength} characters`,
  'empty-name': 'A name cannot be empty',
  'note-not-found': 'There is no such note',
  'notebook-not-found': 'There is no such notebook',
  'notebook-cycle': 'A notebook cannot be moved into itself',
  'notebook-too-deep': `Notebooks may be nested up to ${LIMITS.notebookDepth} deep`,
  'board-changed': 'That card or column is no longer on the board',
  'tag-in-other-group': 'That tag belongs to another group',
  'tag-not-for-text': 'That tag is written in notes, so its name can have no space or punctuation',
  'block-changed': 'That passage has just been changed',
  'not-a-todo': 'That note is not a to-do',
  'invalid-rule': 'That is not a recurrence rule that can be followed',
  'file-too-large': `An attachment may be up to ${LIMITS.attachmentBytes / 2 ** 20} MB`,
  'file-not-here': 'This attachment has not reached this device yet',
  'file-damaged': 'An attachment is not what its note says it is',
  'storage-full': 'This device is out of storage space',
  'newer-data': 'These notes were stored by a newer version; update the app to open them',
  cancelled: 'Cancelled',
  'locked-notes': 'Some notes are locked; enter the master password before you export',
  'unsent-changes': 'Some changes have not reached the server yet',

  'other-account': 'The notes on this device belong to another account',
  'would-encrypt-account':
    "That account is not encrypted, and would become so under this device's master password",
  'notes-set-aside': 'That account has notes set aside on this device, so no others can be added',

  'same-password':
    'The master password must differ from the sign-in password, which the server sees',
  'key-change-unanswered':
    'The server did not answer, so the change may or may not have been made; the next sync will tell',
  'empty-password': 'The master password cannot be empty',
  'wrong-master-password': 'Incorrect master password',
  'weak-key': "The server's copy of your key is not protected as it should be, and was refused",
  'forged-key': "The server's copy of your key has been altered, and was refused",
  locked: 'Encryption is locked on this device; enter the master password',
  'already-encrypted':
    'Encryption is already on for this account; unlock it with its master password',
  'not-encrypted': 'Encryption is not on',
  'keys-changed': 'Another device has just changed the encryption of this account; try again',

  'read-only': 'This is shared with you for reading only',
  'not-owner': 'Only its owner can share or delete this',
  'in-shared-notebook': 'This is in a shared notebook, and has the members of that one',
  'already-shared': 'This notebook holds something that is shared by itself',
  'notebook-not-shareable': "The app's own notebooks cannot be shared",
  'no-invitation': 'There is no such invitation',
  'invalid-email': 'That is not an email address',
  'own-address': 'That is your own address',
  'unknown-recipient':
    "No account on this server has that address; ask the server's operator for one",
  'recipient-has-no-key': 'This note is encrypted; ask them to turn on encryption first',
  'recipient-key-changed':
    "That person's key is not the one that this device knows; compare fingerprints with them",
  'too-many-members': `A note may be shared with up to ${LIMITS.membersPerNote} people`,
  'note-quarantined':
    'The server has a version of this note that this device cannot read or trust; see the warnings of sync',
  'note-undecided':
    'This note is held back on this device; first answer what sync has asked about it',
  'cannot-share': 'That account takes no shares from you, or has this already from somewhere else',
  'no-link': 'This note has no public link',
  'not-a-member': 'There is no such share',

  'invalid-url': 'That is not a web address',
  'not-a-notes-server': 'That address answers, but not as a notes server',
  'wrong-credentials': 'Wrong email or password',
  'code-required': 'This account also needs a code from its authenticator app',
  'wrong-code': 'That code is wrong, or has been used',
  'account-disabled': "The server's operator has disabled this account",
  'last-operator': 'This is the only operator; make another one first',
  'quota-exceeded': 'This account has used all of its storage on the server',
  'owner-quota-exceeded': "A file waits, because the storage of its note's owner is full",
  'rate-limited': 'Too many attempts; wait a few minutes',
  'not-connected': 'This device is not connected to a server',
  unauthorized: 'The server has signed this device out; sign in again',
  offline: 'Offline – changes saved locally',
  unreachable: 'The server cannot be reached',
  'unknown-host': 'No server of that name was found',
  'untrusted-certificate': "The server's certificate is not one that this device trusts",
  timeout: 'The server took too long to answer',
  'app-outdated': 'This app is older than its server, and must be updated',
  'server-outdated': 'The server is older than this app, and must be updated',
  'server-error': 'Server error',
  'invalid-request': 'The server did not accept this request',
  forbidden: 'The server refused this',
  'not-found': 'The server does not have this',
  'too-large': 'This is larger than the server accepts',
  'offset-mismatch': 'The server has lost part of an upload',
  'email-taken': 'There is already an account with that email address',
  'cursor-unknown': 'The server has lost changes that this device knows of',
} as const;

export type CoreErrorCode = keyof typeof MESSAGES;

export class CoreError extends Error {
  constructor(
    readonly code: CoreErrorCode,
    details: { detail?: string; cause?: unknown } = {},
  ) {
    super(details.detail ? `${MESSAGES[code]} (${details.detail})` : MESSAGES[code], details);
  }
}

export function hasCode<Code extends CoreErrorCode>(
  error: unknown,
  ...codes: Code[]
): error is CoreError & { code: Code } {
  return error instanceof CoreError && codes.some((code) => code === error.code);
}

/** A handler for `catch` that turns these failures into null, and throws any other. */
export const nullIf =
  (...codes: CoreErrorCode[]) =>
  (error: unknown): null => {
    if (hasCode(error, ...codes)) return null;
    throw error;
  };
