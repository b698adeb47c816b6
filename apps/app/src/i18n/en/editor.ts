import { ENGLISH_LABELS } from '@shn/editor/contract';

export const editor = {
  mode: 'View',
  modes: { edit: 'Edit', split: 'Split', preview: 'Preview' },
  labels: ENGLISH_LABELS,
  toolbar: 'Formatting',
  hideKeyboard: 'Hide keyboard',
  tools: {
    heading: 'Heading',
    bold: 'Bold',
    italic: 'Italic',
    list: 'List',
    numberedList: 'Numbered list',
    task: 'Task',
    quote: 'Quote',
    indent: 'Indent',
    outdent: 'Outdent',
    table: 'Table',
    code: 'Code',
    formula: 'Formula',
    diagram: 'Diagram',
    link: 'Link',
    noteLink: 'Link to note',
    drawing: 'Drawing',
    attachment: 'Attachment',
    undo: 'Undo typing',
    redo: 'Redo typing',
  },
  missing: {
    none: 'No note is called “{{title}}”',
    create: 'Create it, and this link leads to it.',
    inTrash: '“{{title}}” is in Trash',
    restore: 'Restore it, and this link leads to it again.',
  },
  find: 'Find and replace',
  outline: 'Outline',
  present: 'Present',
  pdf: 'Export as PDF',
  words_one: '{{count}} word',
  words_other: '{{count, number}} words',
} as const;

export const attachments = {
  files: 'Choose files',
  photos: 'Photo library',
  camera: 'Take a photo',
  cameraDenied: 'The camera is turned off for this app. Allow it in the system’s settings.',
  adding: 'Adding {{name}}',
  uploading: 'Uploading {{name}}',
  downloading: 'Downloading {{name}}',
  paused: 'Sending {{name}} has stopped. It is safe here, and resumes by itself.',
  noRoom:
    'Your storage on the server has no room for {{name}}. It is safe here, and follows once there is.',
  tooLarge: '{{name}} is too large for the server. It stays on this device.',
  damaged: '{{name}} arrived damaged, and is not shown.',
  missing: '{{name}} is missing from the server. The device that added it may still have it.',
} as const;

export const history = {
  title: 'History',
  none: 'No earlier versions yet',
  noneAdvice: 'As you edit, earlier versions of the note are kept here.',
  fetching: 'Looking for versions from other devices',
  offline: 'You are offline, so these are only the versions on this device.',
  notFetched: 'These are only the versions on this device. {{reason}}',
  noRoom: 'Some versions are only on this device, because the owner’s storage is full.',
  unknownAuthor: 'Author not recorded',
  unverified:
    'Not verified: it was stored unencrypted, or shared with others, and may have been altered.',
  all: 'All versions',
  older: 'Older version',
  newer: 'Newer version',
  now: 'Now',
  restore: 'Restore this version',
  restored: 'Restored. The text that it replaced is in History.',
} as const;

export const diff = {
  same: 'The two texts are the same.',
  skipped_one: '{{count}} unchanged line',
  skipped_other: '{{count, number}} unchanged lines',
} as const;
