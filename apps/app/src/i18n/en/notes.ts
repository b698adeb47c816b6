export const places = {
  all: 'All notes',
  unfiled: 'Unfiled',
  shared: 'Shared with me',
  archive: 'Archive',
  trash: 'Trash',
  sidebar: 'Notebooks and tags',
  choose: 'Show in the sidebar',
} as const;

export const notebooks = {
  heading: 'Notebooks',
  pinned: 'Pinned notebooks',
  none: 'Group your notes by creating a notebook.',
  new: 'New notebook',
  newInside: 'New notebook inside',
  moveTo: 'Move to',
  topLevel: 'Top level',
  noNotebook: 'No notebook',
  missing: 'This notebook is not here',
  missingAdvice: 'It has been deleted, is no longer shared with you, or has yet to be synced.',
  actions: 'Notebook actions',
  expand: 'Expand {{title}}',
  collapse: 'Collapse {{title}}',
  withCount_one: '{{title}}, {{count}} note',
  withCount_other: '{{title}}, {{count, number}} notes',
} as const;

export const tags = {
  heading: 'Tags',
  unused: 'Unused tags',
  added: 'Tagged #{{title}}.',
  add: 'Add tag',
  edit: 'Edit tags',
  name: 'Find or create a tag',
  create: 'Create “{{title}}”',
  rename: 'Rename tag',
  merge: 'Merge into',
  merged: '“{{from}}” merged into “{{into}}”.',
  renamed: '“{{from}}” renamed to “{{into}}”.',
  removed: '#{{title}} removed from the text.',
  editedInNote: 'The tag in the note’s text was edited.',
  others: {
    title: 'Edit other people’s notes?',
    message:
      '#{{title}} is written in notes that others share with you. Changing it there edits their text for everyone.',
    edit: 'Edit their notes',
    skip: 'Change only my notes',
  },
  group: 'Put in a group',
  noGroup: 'No group',
  newGroup: 'New group',
  delete: 'Delete tag',
  deleted: '“{{title}}” deleted. Its notes are kept.',
} as const;

export const list = {
  newNote: 'New note',
  newTodo: 'New to-do',
  empty: 'No notes yet',
  firstNote: 'Write a note',
  import: 'Import from another app',
  emptyAdvice: 'What you write is saved on this device as you type.',
  arriving: 'Your notes are on their way from the server.',
  search: 'Search notes',
  clearSearch: 'Clear search',
  noResults: 'Nothing found',
  noResultsAdvice: 'Try fewer or shorter words.',
  actions: 'List actions',
  sort: { updated: 'Sort by last edit', created: 'Sort by date created', title: 'Sort by title' },
  groups: {
    pinned: 'Pinned',
    today: 'Today',
    yesterday: 'Yesterday',
    week: 'Previous 7 days',
    month: 'Previous 30 days',
  },
  select: 'Select notes',
  selectAll: 'Select all',
  selected: '{{count, number}} selected',
  stopSelecting: 'Stop selecting',
  selectionActions: 'Actions for the selection',
} as const;

export const note = {
  untitled: 'Untitled',
  details: {
    title: 'Details',
    length: 'Length',
    created: 'Created',
    changed: 'Last changed',
    notebook: 'Notebook',
  },
  title: 'Title',
  titleFull: 'A title may be up to {{count}} characters.',
  noneOpen: 'No note is open',
  noneOpenAdvice: 'Choose one from the list, or start a new one.',
  missing: 'This note is not here',
  missingAdvice:
    'It has been deleted, is no longer shared with you, or has yet to be synced to this device.',
  actions: 'Note actions',
  pin: 'Pin',
  unpin: 'Unpin',
  pinned: 'Pinned',
  progress: '{{done, number}} of {{total, number}}',
  duplicate: 'Duplicate',
  duplicated: 'Duplicated',
  copySuffix: '(copy)',
  copyLink: 'Copy link to note',
  linkCopied: 'Link copied. Paste it into another note.',
  markDone: 'Done: {{title}}',
  makeTodo: 'Turn into a to-do',
  makeNote: 'Turn into a note',
  due: 'Due {{date}}',
  moveTo: 'Move to notebook',
  inNotebook: 'Notebook: {{path}}',
  saveFailed: 'Not saved. {{reason}} Your text stays here, and saving is being retried.',
  leftUnsaved: '“{{title}}” is not saved yet. Its text is kept while the app stays open.',
  isConflictCopy: 'This version was kept because the note was also changed on another device.',
  hasConflictCopy: 'This note was changed on two devices. The other version is in Conflicts.',
  openOriginal: 'Open original',
  openCopy: 'Open copy',
} as const;

export const conflict = {
  compare: 'Compare',
  title: 'Two versions',
  sides: { note: 'The note', copy: 'The conflict copy', merged: 'Merged' },
  keep: { note: 'Keep note', copy: 'Keep copy', merged: 'Keep merged' },
  merge: 'Merge',
  overlaps: 'Both versions changed some of the same lines. The merge keeps both, for you to tidy.',
  whichTitle: 'Which title should it have?',
  resolved: 'The copy is in Trash, and any replaced text in History.',
  none: 'Nothing to compare',
  noneAdvice: 'This conflict has been resolved, or one of its notes deleted.',
} as const;

export const archive = {
  put: 'Archive',
  takeOut: 'Unarchive',
  putDone: 'Moved to Archive',
  takeOutDone: 'Taken out of Archive',
  mark: 'Archived',
  empty: 'Archive is empty',
  advice: 'Notes that you archive leave your lists. Search still finds them.',
} as const;

export const welcomeNote = {
  offer: 'See what a note can do',
  title: 'Welcome',
  body: `This is an **ordinary note**. Try anything in it.

## Checklists

- [x] Open this note
- [ ] Tick this box
- [ ] Type \`/\` on an empty line

## Tables

| Type | To |
| --- | --- |
| \`/\` | see all that can be inserted |
| \`[[\` | link to another note |
| \`#\` | add a tag |

## Tags and links

A tag such as #ideas shows in the sidebar. A link such as [[My first note]] opens that note, or starts it.

Delete this note whenever you like.
`,
} as const;

export const trash = {
  put: 'Move to Trash',
  moved_one: 'Moved to Trash',
  moved_other: '{{count, number}} notes moved to Trash',
  restore: 'Restore',
  restored: 'Restored',
  deleteForever: 'Delete permanently',
  deleteTitle: 'Delete permanently?',
  deleteMessage: 'This removes it from all of your devices and cannot be undone.',
  empty: 'Empty Trash',
  emptyTitle: 'Empty Trash?',
  emptyMessage: 'Everything in Trash is removed from all of your devices. This cannot be undone.',
  othersStay: 'What is from other people’s notebooks stays. Only their owners can delete it.',
  membersLose: 'What is from a shared notebook goes for its members too.',
  readOnly: 'Only those who can edit it can restore it.',
  isEmpty: 'Trash is empty',
  retention: 'Deleted notes stay here for {{count}} days.',
  noteIsTrashed: 'This note is in Trash.',
} as const;

export const capture = {
  title: 'Save as a note',
  save: 'Save note',
  nothing: 'Nothing has arrived',
  nothingAdvice: 'Share text, a link, a picture or a file from another app, and it appears here.',
} as const;
