import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../support/account';
import { itemWrite } from '../support/api';

export interface Known {
  email: string;
  userId: string;
  friend: { email: string; userId: string };
}

/** Bodies that fit their route's schema, so that damage to one field gets past all the others. */
export function exampleBodies({ email, userId, friend }: Known): Record<string, object[]> {
  const [password, time, keyId] = [PASSWORD, '2027-03-02T09:14:00Z', 'a'.repeat(32)];
  const member = { ...friend, shareId: randomUUID(), permission: 'edit', createdAt: time };
  const roster = { serial: 1, owner: { userId, email }, members: [member] };
  const item = itemWrite({ lineage: [randomUUID()], generation: 1, fileIds: ['file'] });
  const audience = { spaceId: 'note', shareIds: [member.shareId] };
  const version = {
    noteId: 'note',
    id: 'FRESH',
    audience,
    data: '{}',
    age: 1,
    removalAge: 1,
    length: 2,
  };
  const keyring = {
    ...{ keyId, serial: 1, isOn: true, algorithm: 'AES-256-GCM', createdAt: time, secrets: 's' },
    password: { kdf: 'PBKDF2-SHA512', rounds: 200_000, salt: 's', wrappedKey: 'k' },
    recovery: { wrappedKey: 'k' },
    publicKeys: { encryption: 'e', signing: 's' },
  };
  return {
    'POST /api/sessions': [{ email, password, otp: '1', deviceName: 'Phone', isTemporary: true }],
    'POST /api/setup': [{ email, password, code: 'code' }],
    'PUT /api/account/password': [{ password, newPassword: password }],
    'PUT /api/account/name': [{ name: 'Ann' }],
    'PUT /api/account/totp': [{ password, secret: 'A'.repeat(32), otp: '123456' }],
    'POST /api/account/totp/off': [{ password }],
    'PUT /api/push': [{ endpoint: 'https://push.example.org/a', times: [time] }],
    'POST /api/admin/accounts': [{ email: `new-${email}`, password, isAdmin: false }],
    'PUT /api/admin/accounts/:id': [{ isAdmin: false, quotaBytes: 1, password, hasTotp: false }],
    'POST /api/admin/jobs': [{ kind: 'purge-trash' }],
    'PUT /api/keyring': [{ cursor: '', keyring }],
    'POST /api/history': [{ cursor: '', versions: [version] }],
    'POST /api/history/read': [{ noteId: 'note', except: ['version'] }],
    'POST /api/history/convert': [
      { versions: [{ noteId: 'note', id: 'v', form: { data: '{}' } }] },
    ],
    'POST /api/people/find': [{ email }],
    'POST /api/people/block': [{ email }],
    'POST /api/people/unblock': [{ email }],
    'POST /api/shares': [
      { type: 'user', noteId: 'note', recipientEmail: friend.email, permission: 'read' },
      { type: 'public', noteId: 'note', expiresAt: '2030-01-01T00:00:00Z' },
    ],
    'POST /api/shares/reopen': [{ noteIds: ['note'] }],
    'PUT /api/shares/:id': [
      { type: 'public', noteId: 'note', token: 't'.repeat(43), createdAt: time },
    ],
    'PUT /api/shares/:id/snapshot': [{ snapshot: 'sealed' }],
    'POST /api/items/batch': [{ cursor: '', items: [{ ...item, id: 'FRESH' }] }],
    'POST /api/items/:id/chunks': [{ names: ['AAAAAAAAAAAA'] }],
    'PUT /api/items/:id': [{ ...item, roster, rosterSerial: 0 }],
    'POST /api/resources/states': [{ ids: ['file'] }],
  };
}

const ODD_VALUES: unknown[] = [
  ...[undefined, null, true, -1, 1.5, 2 ** 53 - 1, [], [null], {}],
  ...['', '\0\ud800', '😀'.repeat(50), 'x'.repeat(300), '9999-12-31T23:59:59-23:59'],
];

/** Every value that differs from this one by one odd part. */
export function damaged(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return ODD_VALUES;
  const replacing = (key: string, part: unknown) =>
    Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: part });
  const parts = Object.entries(value);
  return [
    ...ODD_VALUES,
    ...parts.flatMap(([key, part]) => damaged(part).map((odd) => replacing(key, odd))),
  ];
}
