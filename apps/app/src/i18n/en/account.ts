export const welcome = {
  tagline: 'Markdown notes that work offline and sync with a server that you run.',
  useLocally: 'Use locally',
  connect: 'Connect server',
  reassurance: 'No account is needed. You can connect a server at any time and keep your notes.',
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
    spent: 'This setup link is no longer valid. Sign in, or restart the server for a new link.',
  },
} as const;
