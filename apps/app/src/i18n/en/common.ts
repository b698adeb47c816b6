export const common = {
  appName: 'Self Hosted Notes',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  create: 'Create',
  done: 'Done',
  name: 'Name',
  open: 'Open',
  rename: 'Rename',
  save: 'Save',
  loading: 'Loading',
  tryAgain: 'Try again',
  undo: 'Undo',
} as const;

export const opening = {
  insecure: {
    title: 'This page needs HTTPS',
    advice:
      'Browsers keep notes only for pages served over HTTPS or from localhost. Put the server behind an HTTPS proxy, or open it as localhost on the computer where it runs.',
  },
  noStorage: {
    title: 'This window cannot keep notes',
    advice:
      'Your browser gives this page no storage. That is usual in a private window: open this address in an ordinary one. Otherwise, allow this site to keep cookies and data, or update the browser.',
  },
  waiting: {
    title: 'Waiting for another tab',
    advice:
      'Your notes are open in another tab, which is saving them. If this takes long, look at that tab.',
  },
  failed: 'Your notes cannot be shown',
} as const;
