export const welcome = {
  tagline: 'Markdown notes that work offline and sync with a server that you run.',
  useLocally: 'Use locally',
  connect: 'Connect server',
  reassurance: 'No account is needed. You can connect a server at any time and keep your notes.',
  signInTo: 'Sign in to your notes at {{server}}.',
  inThisBrowser:
    'No account is needed. Your notes then stay in this browser, and you can sign in later and keep them.',
} as const;

export const account = {
  url: 'Server URL',
  urlExample: 'notes.example.org',
  email: 'Email',
  emailInvalid: 'Enter an email address.',
  password: 'Password',
  passwordMissing: 'Enter your password.',
  passwordHint: 'At least {{count}} characters.',
  passwordAgain: 'Repeat password',
  passwordsDiffer: 'The two passwords differ.',
  plainHttp:
    'This address is not encrypted: others on the network can read your password and notes.',
  connect: {
    title: 'Connect server',
    intro: 'Sign in with the account that your server’s operator made for you.',
    localNotes_one: 'The note on this device will be added to that account.',
    localNotes_other: 'The {{count, number}} notes on this device will be added to that account.',
    submit: 'Sign in',
  },
  belongTo: 'The notes on this device belong to {{email}} at {{url}}.',
  other: {
    title: 'What about the notes that are here?',
    inTheWay: 'This account has notes set aside on this device, which will take their place.',
    'set-aside': {
      label: 'Set them aside',
      detail:
        'They stay on this device, and come back when their account signs in, or from Settings.',
    },
    add: {
      label: 'Add them to this account',
      detail: 'All of its devices get them. Notes that other people have shared are left out.',
    },
    remove: {
      label: 'Remove them',
      detail: 'From this device, with their version history.',
    },
  },
  encrypt: {
    title: 'Encrypt this account?',
    message:
      'The notes on this device are encrypted, and this account is not. If you go on, all of its notes are encrypted under this device’s master password, and its other devices lock until they are given that password.',
    action: 'Encrypt account',
  },
  removal: {
    title: 'This may be the only copy',
    warning:
      'The server has not confirmed that it holds all of these notes and files. Whatever it lacks would be lost for good, and so would the version history on this device.',
    export: 'Export first',
    anyway: 'Remove anyway',
  },
  setAside: {
    count: 'Notes set aside: {{notes, number}}',
    bringBack: {
      title: 'Bring these notes back?',
      message:
        'This device signs out, and the notes that it shows now are set aside in their turn.',
      action: 'Bring back',
    },
  },
  phone: {
    title: 'Connect a phone',
    advice:
      'Install the app, and point the phone’s camera at this code. It fills in the server’s address and your email; the password is not in it.',
    loopback:
      'A phone cannot reach this server as localhost. Sign in here by the server’s network address first.',
  },
  admin: {
    title: 'Admin console',
    intro: 'Sign in as an operator. No notes are brought to this device.',
    submit: 'Sign in',
  },
  setup: {
    title: 'Set up your server',
    intro: 'Create the first account. It will be the operator’s, and this link then stops working.',
    submit: 'Create account',
    spent: 'This setup link is no longer valid',
    spentAdvice:
      'If the first account has been created, sign in with it. If not, restart the server for a new link.',
  },
} as const;
