export const log = {
  export: 'Export log',
  detail: 'A list of recent failures. It holds no note text, and is never sent by itself.',
  empty: 'The log is empty: nothing has failed.',
} as const;

export const check = {
  title: 'Check this phone',
  detail: 'Storage, search, encryption, the editor and reminders',
  intro: 'Tries what the app needs from this phone, on scratch data. Your notes are not touched.',
  run: 'Run checks',
  runAgain: 'Run again',
  share: 'Share report',
  allPassed: 'Every check passed.',
  someFailed:
    'Not every check passed. Your notes were not touched. Share the report with the app’s developers; it holds no note text.',
  timedOut: 'No answer within {{seconds}} seconds.',
  notShown:
    'It did not arrive within {{seconds}} seconds. Look at this app’s notification and battery settings.',
  notification: 'Test notification',
  states: { running: 'Checking', passed: 'Passed', failed: 'Failed', blocked: 'Needs permission' },
  names: {
    database: 'Database',
    notes: 'Notes, search and links',
    repeats: 'Repeating to-dos',
    keychain: 'Keychain',
    crypto: 'Encryption',
    files: 'Files',
    zips: 'Zip archives',
    turns: 'Responsiveness',
    editor: 'Editor',
    notification: 'Notifications',
  },
} as const;
