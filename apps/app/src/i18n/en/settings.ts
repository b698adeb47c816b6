export const settings = {
  title: 'Settings',
  server: 'Server',
  notConnected:
    'Your notes are on this device only. Connect your own server to have them everywhere.',
  interval: 'Minutes between checks',
  intervalHint: 'Changes normally arrive at once; this check catches any that were missed.',
  intervalInvalid: 'Enter a whole number from {{min}} to {{max}}.',
  downloads: 'Download attachments',
  downloadChoices: {
    always: 'Always',
    wifi: 'On Wi-Fi, or when opened',
    'on-demand': 'Only when opened',
  },
  signOut: 'Sign out',
  signOutKeep: 'Sign out and keep notes here',
  signOutErase: 'Sign out and remove notes',
  eraseTitle: 'Remove notes from this device?',
  eraseMessage: 'They stay on the server. The version history kept on this device is removed.',
  erase: 'Remove',
  notes: 'Your notes',
  transferDetail: 'Joplin, Obsidian, Notion, Evernote, Keep, Markdown',
  appearance: 'Appearance',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  text: {
    title: 'Text of notes',
    typeface: 'Typeface',
    faces: { sans: 'Sans', serif: 'Serif', mono: 'Mono' },
    size: 'Size',
    width: 'Line width',
    widths: { narrow: 'Narrow', normal: 'Normal', wide: 'Wide', full: 'Full' },
    sample: 'This is how your notes will read.',
  },
  writing: 'Writing',
  switches: {
    appLock: {
      label: 'App lock',
      detail: 'Ask for your fingerprint, face or passcode on opening, and after five minutes away.',
    },
    pushReminders: {
      label: 'Remind me when this app is closed',
      detail:
        'Your server and your browser’s push service (Google, Apple, Microsoft or Mozilla) learn the time of each reminder. Neither is told what it is about.',
    },
    mergeEdits: {
      label: 'Merge edits from two devices',
      detail: 'When they change different lines of a note, make no conflict copy.',
    },
    plainSource: {
      label: 'Plain Markdown',
      detail: 'Show the source as typed, with nothing styled in place.',
    },
    spellCheck: { label: 'Check spelling', detail: 'With your system’s own checker.' },
  },
  troubleshooting: 'Troubleshooting',
  about: 'About',
  aboutText:
    'Self Hosted Notes {{version}} is free software under the MIT licence. It has no ads and no tracking, and talks only to your own server.',
} as const;

export const eviction = {
  local:
    'This browser may erase your notes, for example when space runs low. They are nowhere else.',
  connected:
    'This browser may erase its copy of your notes, with any changes that are not synced yet.',
  ask: 'Ask it to keep them',
  export: 'Export a copy',
  dismiss: 'Got it',
  granted: 'This browser will keep your notes',
  refused: 'The browser has not agreed. Allow persistent storage in its settings for this site.',
} as const;

export const licences = {
  title: 'Licences',
  intro: 'The app is built with these open-source packages. Choose one to read its licence.',
} as const;

export const appLock = {
  title: 'The app is locked',
  advice: 'Use your fingerprint, face or passcode.',
  unlock: 'Unlock',
  prompt: 'Unlock your notes',
  confirm: 'Confirm that it is you',
  notSetUp: 'Set a passcode for this phone first, in the system’s settings.',
} as const;
