export const people = {
  named: '{{name}} ({{email}})',
  yourName: 'Your name',
  noName: 'No name yet',
  nameUse: 'Shown beside your address to people on this server. It is not encrypted.',
  addName: 'Add name',
  changeName: 'Change name',
  nameHint: 'Leave it empty to go by your address.',
  nameInvalid: 'A name is one line, without an @.',
} as const;
