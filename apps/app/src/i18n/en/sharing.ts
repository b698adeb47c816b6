export const sharing = {
  kept: {
    ended: 'You can no longer edit “{{title}}”. Your changes are kept in a note of your own.',
    deleted: 'The owner deleted “{{title}}”. Your changes are kept in a note of your own.',
    conflict: 'Two versions of a shared note did not merge. One is kept as “{{title}}”.',
    withheld:
      'It was encrypted, so it stays on this device until you turn on encryption or sync it without.',
    send: 'Sync unencrypted',
    question: 'Sync this note unencrypted?',
    warning:
      'Whoever runs the server will be able to read it and its files. This cannot be undone.',
    status: 'Some text is on this device only',
  },
  lost: {
    read: 'You can now only read “{{title}}”.',
    revoked: '“{{title}}” is no longer shared with you.',
    others: 'The same goes for {{others, number}} more.',
  },
  notShared: 'No note called “{{title}}” is shared with you.',
  awaitingOwners: 'Shared notes wait for their owners to sync',
  share: 'Share',
  shareNotebook: 'Share notebook',
  notebookAdvice:
    'Whoever accepts your invitation gets all that is in this notebook, now and later.',
  within: 'This is in the shared notebook “{{title}}”, and has its members.',
  showNotebook: 'Notebook’s members',
  reencrypting:
    'Re-encrypting with a new key: {{done, number}} of {{total, number}}. You can close this meanwhile.',
  absorb: {
    title: 'Some of it is already shared',
    message:
      'Once you invite someone, all of the following has this notebook’s members in place of its own. Whoever you do not invite loses it.',
    note: 'The note “{{title}}”: {{people}}',
    notebook: 'The notebook “{{title}}”: {{people}}',
    action: 'Continue',
  },
  partly: 'Only {{some, number}} of {{all, number}}: the rest are other people’s.',
  othersWrite: 'What others write in this notebook appears here.',
  title: 'Share “{{title}}”',
  mark: 'Shared',
  unseen: 'Changed since you last looked',
  markSeen: 'Mark as seen',
  email: 'Email address',
  emailHint: 'Of an account on your server.',
  isMember: 'This person already has access.',
  rights: 'Rights',
  rightsOf: 'Rights of {{email}}',
  roles: { read: 'Can read', edit: 'Can edit', owner: 'Owner' },
  invite: 'Invite',
  people: 'People with access',
  fingerprint: 'Fingerprint {{fingerprint}}',
  revoke: 'Revoke access',
  needsServer: 'Sharing goes through your server. Connect one in Settings first.',
  offline: 'Sharing needs a connection to your server. Try again when you are online.',
  encrypted: 'End-to-end encrypted. Whoever runs the server cannot read it.',
  plain: 'Not encrypted. Whoever runs the server can read it too.',
  changedKey: {
    advice:
      'The key of {{email}} has changed. Ask them to read out the fingerprint in their Encryption settings. Go on only if it is this one:',
    trust: 'It matches',
  },
  link: {
    title: 'Public link',
    advice:
      'Anyone who has the link can read this note and its attachments, for as long as you choose.',
    expiry: 'How long the link works',
    lasts: { never: 'Always', day: '1 day', week: '7 days', month: '30 days' },
    create: 'Create link',
    untilRevoked: 'Anyone who has it can read this note, until you revoke it.',
    until: 'Anyone who has it can read this note, until {{time}}.',
    expired: 'It expired {{time}}. Revoke it to create another.',
    copy: 'Copy link',
    copied: 'Copied',
    revoke: 'Revoke link',
  },
  from: {
    edit: 'Shared by {{email}}.',
    read: 'Shared by {{email}}, for reading only.',
  },
  here: 'Here now: {{people}}',
  otherDevice: 'you on another device',
  notEncrypted: 'It is not encrypted.',
  leave: {
    label: 'Leave this note',
    title: 'Leave this note?',
    message: 'It goes from all of your devices. Only its owner can invite you again.',
    action: 'Leave',
  },
  leaveNotebook: {
    label: 'Leave this notebook',
    title: 'Leave this notebook?',
    message:
      'It goes from all of your devices. What you wrote in it stays with the others. Only its owner can invite you again.',
    action: 'Leave',
  },
  empty: 'Nothing is shared with you',
  emptyAdvice: 'Notes appear here when someone on your server invites your email address.',
  affected: {
    title: 'What you share',
    notebook: 'The notebook “{{title}}”, with all that is in it',
    advice:
      'These are encrypted too. People who have not turned on encryption lose access, and public links stop working.',
  },
} as const;

export const invitations = {
  notebook: '{{person}} invites you to the notebook “{{title}}”.',
  sealed: '{{person}} invites you to a notebook whose title this device cannot read yet.',
  notes: '{{person}} wants to share more notes with you ({{notes, number}}).',
  others: 'More invitations wait: {{others, number}}.',
  waiting: '{{role}}, invited',
  accept: 'Accept',
  accepted: 'Invitation accepted.',
  joined: '“{{title}}” is now among your notebooks.',
  decline: {
    title: 'Decline this invitation?',
    message: 'To join later, you will need a new one.',
    action: 'Decline',
  },
} as const;

export const moving = {
  done: 'Moved to “{{title}}”.',
  into: 'Move to “{{title}}”?',
  out: 'Move out of the shared notebook?',
  gaining: 'This gives access to {{people}}.',
  losing: 'This takes access away from {{people}}.',
  copy: 'It passes to another owner as a copy, without its History. The original goes to Trash.',
  decrypted: 'It will no longer be encrypted. Whoever runs the server will be able to read it.',
  action: 'Move',
} as const;
