export const people = {
  named: '{{name}} ({{email}})',
  yourName: 'Your name',
  noName: 'No name yet',
  nameUse: 'Shown beside your address to people on this server. It is not encrypted.',
  addName: 'Add name',
  changeName: 'Change name',
  nameHint: 'Leave it empty to go by your address.',
  nameInvalid: 'A name is one line, without an @.',
  block: {
    action: 'Block',
    owner: 'Block the owner',
    title: 'Block this person?',
    message:
      'All that {{person}} shares with you goes from your devices, and they can share nothing more. You can unblock them in your account’s settings.',
    done: '{{person}} is blocked.',
  },
  blocked: {
    title: 'Blocked people',
    none: 'Nobody is blocked. You can block someone from their invitation, or under Share in what they share with you.',
    advice: 'They can share nothing with you. Once unblocked, they must invite you again.',
    unblock: 'Unblock',
  },
} as const;
