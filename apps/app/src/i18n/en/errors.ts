/** By the code of a `CoreError`. */
export const errors = {
  unexpected: 'Something went wrong ({{cause}}). Your saved notes are safe; try again.',
  'title-too-long': 'Use 255 characters or fewer.',
  'empty-name': 'Enter a name.',
  'note-not-found': 'That note has been deleted.',
  'notebook-not-found': 'That notebook has been deleted. Choose another.',
  'notebook-cycle': 'A notebook cannot be moved into itself.',
  'storage-full':
    'This device is out of storage space. Your saved notes are safe; free some space.',
  'file-too-large': 'An attachment may be up to 200 MB. That file is larger, and was not added.',
  'file-not-here': 'That file has not reached this device yet. It comes with the next sync.',
  'newer-data':
    'They were stored by a newer version, and are untouched. Update the app to open them.',
  'unsent-changes':
    'Some changes have not reached the server yet, so nothing was removed. Sync first.',
  'invalid-url': 'Enter the address of your server, such as notes.example.org.',
  'not-a-notes-server':
    'Something answers at that address, but not a notes server. Check its path.',
  'wrong-credentials': 'Wrong email or password.',
  'rate-limited': 'Too many attempts. Wait five minutes and try again.',
  unauthorized: 'The server has signed this device out. Your notes are safe here; sign in again.',
  offline: 'Offline – changes saved locally',
  unreachable: 'The server cannot be reached. Check its address and your connection.',
  timeout: 'The server took too long to answer. Check your connection.',
  'server-error': 'Server error. Your notes are safe on this device; try again later.',
  'email-taken': 'There is already an account with this email address.',
} as const;
