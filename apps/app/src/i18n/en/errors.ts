/** By the code of a `CoreError` or a `FormatError`. */
export const errors = {
  unexpected: 'Something went wrong ({{cause}}). Your saved notes are safe; try again.',
  'title-too-long': 'Use 255 characters or fewer.',
  'empty-name': 'Enter a name.',
  'note-not-found': 'That note has been deleted.',
  'notebook-not-found': 'That notebook has been deleted. Choose another.',
  'notebook-cycle': 'A notebook cannot be moved into itself.',
  'notebook-too-deep': 'Notebooks may be nested up to 100 deep. Choose one that is higher up.',
  'board-changed': 'The board has just changed, so nothing was moved. Try again.',
  'tag-not-for-text':
    'This tag is written in your notes, so its name can have no spaces or punctuation, and needs a letter.',
  'block-changed': 'That passage has just changed, so the link may not find it. Choose it again.',
  'tag-in-other-group': 'That tag is a column of another board. Choose another name.',
  'invalid-rule': 'That rule cannot be followed. Check its parts and its last day.',
  'storage-full':
    'This device is out of storage space. Your saved notes are safe; free some space.',
  'file-too-large': 'An attachment may be up to 200 MB. That file is larger, and was not added.',
  'file-not-here': 'That file has not reached this device yet. It comes with the next sync.',
  'newer-data':
    'They were stored by a newer version, and are untouched. Update the app to open them.',
  'unsent-changes':
    'Some changes have not reached the server yet, so nothing was removed. Sync first.',
  'read-only': 'This is shared with you for reading only. Ask its owner for the right to edit.',
  'not-owner': 'Only its owner can do that. You can leave it instead.',
  'invalid-email': 'Enter an email address, such as name@example.org.',
  'own-address': 'That is your own address.',
  'unknown-recipient':
    'No account on your server has that address. Check it, or ask whoever runs the server to create one.',
  'recipient-has-no-key':
    'This is encrypted, and they have no key yet. Ask them to turn on encryption in Settings, then invite them again.',
  'recipient-key-changed': 'Their key has changed again. Compare fingerprints with them afresh.',
  'too-many-members': 'A note or a notebook may be shared with up to 100 people.',
  'note-quarantined':
    'The server has a version of this note that this device cannot read or trust. See the warnings in Settings first.',
  'note-undecided':
    'This note is held back on this device. First answer what sync has asked about it.',
  'cannot-share': 'That account takes no shares from you, or has this already from somewhere else.',
  'in-shared-notebook':
    'This is in a shared notebook, and has that notebook’s members. Move it out to share it by itself.',
  'already-shared':
    'This notebook holds something that is shared by itself. Open Share again to see what.',
  'notebook-not-shareable':
    'The app’s own notebooks cannot be shared. Move the notes to another notebook, and share that.',
  'no-invitation': 'That invitation has been answered already, or taken back.',
  'invalid-url': 'Enter the address of your server, such as notes.example.org.',
  'not-a-notes-server':
    'Something answers at that address, but not a notes server. Check its path.',
  'wrong-credentials': 'Wrong email or password.',
  'code-required': 'Enter the code from your authenticator app, or a recovery code.',
  'wrong-code': 'That code is wrong, or has been used. Try the next one.',
  'account-disabled': 'The server’s operator has disabled this account.',
  'last-operator': 'This is the only operator. Make another account an operator first.',
  'quota-exceeded':
    'Your storage on the server is full. Your notes are safe on this device; ask the operator for more room.',
  'owner-quota-exceeded':
    'A file waits, because the storage of its note’s owner is full. It is safe here, and follows once there is room.',
  'rate-limited': 'Too many attempts. Wait five minutes and try again.',
  unauthorized: 'The server has signed this device out. Your notes are safe here; sign in again.',
  offline: 'Offline – changes saved locally',
  unreachable:
    'The server cannot be reached. Check your connection, its address and port, and that this device trusts its certificate.',
  'unknown-host': 'No server of that name was found. Check its spelling, and your connection.',
  'untrusted-certificate':
    'The server’s certificate is expired, made for another name, or from an authority that this device does not trust. For a server at home, install your authority’s certificate on this device.',
  timeout: 'The server took too long to answer. Check your connection.',
  'not-connected': 'This needs your server. Sign in first.',
  'app-outdated':
    'This app is older than the server, and must be updated. Your notes are safe on this device.',
  'server-outdated':
    'The server is older than this app, and must be updated. Your notes are safe on this device.',
  'server-error': 'Server error. Your notes are safe on this device; try again later.',
  'email-taken': 'There is already an account with this email address.',

  'other-account': 'You were not signed in, and the notes on this device are as they were.',
  'would-encrypt-account': 'You were not signed in, and that account was not encrypted.',
  'same-password':
    'The master password must differ from the sign-in password, which the server sees.',
  'key-change-unanswered':
    'The server did not answer, so the change may or may not have been made. Keep your old password and recovery key. If it was made, the next sync will say so.',
  'empty-password': 'Enter the master password.',
  'wrong-master-password': 'Incorrect master password',
  'weak-key': 'The server’s copy of your key is not protected as it should be, and was refused.',
  'forged-key': 'The server’s copy of your key has been altered, and was refused.',
  locked: 'Encryption is locked on this device. Enter the master password in Settings.',
  'locked-notes':
    'Some notes are locked, so nothing was exported. Enter the master password first.',
  'already-encrypted':
    'Another device has already turned encryption on. Unlock it with that master password.',
  'too-large': 'That is larger than the server accepts. It is safe on this device.',
  'keys-changed': 'Another device has just changed the encryption of this account. Try again.',

  empty: 'That file or folder is empty.',
  unrecognised: 'This is not an export from Joplin, Obsidian, Notion, Evernote or Google Keep.',
  'wrong-source': 'This is not an export from the app that you chose.',
  'no-notes': 'This export holds no notes.',
  'cut-off': 'The file is cut off or damaged. Export or download it again.',
  'password-protected': 'The archive is protected by a password. Unpack it and import the folder.',
  'unsupported-compression':
    'The archive is packed in a rare way. Unpack it and import the folder.',
  'unsafe-path': 'The archive has an entry that points outside it, so it was not opened.',
  'archive-too-large':
    'The archive unpacks to more than can be imported at once. Import it in parts.',
} as const;
