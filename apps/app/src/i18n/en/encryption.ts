export const encryption = {
  title: 'Encryption',
  modes: {
    off: 'Off',
    on: 'On',
    locked: 'Locked on this device',
    'decrypt-requested': 'Waiting for your decision',
  },
  mark: 'Encrypted',
  needsServer: 'This needs a connection to your server. Nothing was changed.',
  fields: {
    password: 'Master password',
    passwordOrKey: 'Master password or recovery key',
    newPassword: 'New master password',
  },
  strength: {
    none: 'Several words are best. Do not reuse your sign-in password, which the server sees.',
    weak: 'Weak: someone with the server’s data could guess it. Add a few words.',
    fair: 'Fair. Another word or two would make it strong.',
    strong: 'Strong.',
  },
  off: {
    title: 'End-to-end encryption is off',
    promise:
      'With it on, titles, text, tags and attachments are encrypted before they leave your devices. Nobody can read them on the server, and nobody can reset a forgotten master password.',
    limits:
      'The server still sees times and sizes. Backups made before now, and a MariaDB server’s own logs, keep the unencrypted notes that they hold.',
    enable: 'Turn on encryption',
  },
  recovery: {
    title: 'Save your recovery key',
    advice:
      'It opens your notes if you forget the master password. Keep it in a password manager or on paper: once you have, it is not shown again.',
    unsaved: 'You have not saved your recovery key yet.',
    show: 'Show key',
    copy: 'Copy',
    copied: 'Copied',
    notCopied: 'It could not be copied. Select it and copy it by hand.',
    saved: 'I have saved it',
  },
  late: {
    password: 'The master password was changed after all. Use the new one.',
    'recovery-key': 'The recovery key was replaced after all. The one before no longer works.',
    're-encrypt':
      'Re-encrypting went ahead after all. The recovery key from before no longer works.',
    decrypt: 'Encryption was turned off after all.',
    keep: 'Encryption was turned on again after all.',
    dismiss: 'Got it',
  },
  converted: {
    on: '{{done, number}}/{{total, number}} items encrypted',
    off: '{{done, number}}/{{total, number}} items decrypted',
  },
  on: 'End-to-end encryption is on',
  keyFacts: 'The key ({{algorithm}}) was made {{time}}, and is kept on this device.',
  fingerprint: 'Fingerprint, the same on all of your devices',
  tasks: {
    changePassword: {
      label: 'Change master password',
      detail: 'Your other devices stay unlocked.',
    },
    replaceRecoveryKey: { label: 'New recovery key', detail: 'The one before stops working.' },
    reencrypt: {
      label: 'Re-encrypt all',
      detail:
        'Moves everything to a new key. Your other devices ask for the password again, and public links stop working.',
    },
    decrypt: {
      label: 'Turn off and decrypt',
      detail:
        'The server will be able to read your notes. Each device asks you first, and public links stop working.',
    },
  },
  passwordChanged: 'The master password is changed.',
  locked: {
    title: 'Your notes are locked',
    advice:
      'Enter the master password once, and this device keeps the key. Until then, what you write here stays here.',
    keyReplaced:
      'The key has been replaced, as “Re-encrypt all” does. If that was not you, someone may have changed the server.',
    unlock: 'Unlock',
    unlocked: 'Unlocked',
    notes_one: '{{count}} locked note',
    notes_other: '{{count, number}} locked notes',
    notesDetail: 'Enter the master password to read.',
  },
  requested: {
    title: 'Another device turned encryption off',
    advice:
      'This device sends nothing until you decide. If you agree, the server will be able to read your notes.',
    keep: 'Keep encryption on',
    agree: 'Turn it off here too',
  },
  status: {
    locked: 'Locked – changes saved locally',
    'decrypt-requested': 'Encryption needs your decision',
    warning: 'Encryption warning',
  },
  warnings: 'Warnings about your server',
  dismiss: 'Dismiss warnings',
  incidents: {
    'rolled-back':
      'The server went back to an earlier state, as after restoring a backup. This device has sent what it lacked.',
    'tampered-item': 'The server sent an item that had been altered. It was not taken.',
    'plain-item': 'The server sent an item that is not encrypted. It was not taken.',
    'forged-deletion':
      'The server reported a deletion that none of your devices made. The item is kept in Trash.',
    'damaged-file': 'The server sent an attachment that had been altered. It was not taken.',
    'missing-key': 'The server claimed that encryption is off. This device went on encrypting.',
    'forged-key': 'The server sent an altered copy of your key. It was refused.',
    'weak-key': 'The server sent a weakened copy of your key. It was refused.',
  },
  unverified: {
    count_one:
      '{{count}} item on the server is kept out of your notes, since nothing shows that you wrote it.',
    count_other:
      '{{count, number}} items on the server are kept out of your notes, since nothing shows that you wrote them.',
    accept: {
      title: 'Accept these items?',
      message:
        'Do this only if you know that they are yours. They join your notes and are encrypted.',
      action: 'Accept',
    },
    discard: {
      title: 'Discard these items?',
      message: 'On the server they are replaced with this device’s versions, or deleted.',
      action: 'Discard',
    },
  },
} as const;
