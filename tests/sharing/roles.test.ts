import type { Item, Link, Share } from '@shn/protocol';
import { SOCKET_FORBIDDEN, SOCKET_UNAUTHORIZED, splitChunks } from '@shn/protocol';
import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { describe, expect, test } from 'vitest';
import { EMAIL, MASTER_PASSWORD } from '../support/account';
import { newToken, signedInApi } from '../support/api';
import { versionRows } from '../support/history';
import { checkTable, tryAll, type RoleCase } from './role-table';
import { BEN, CLEO, company, FORMS, listen, newDevice, openSocket, type Form } from './support';

const [REVOKED, STRANGER] = ['revoked@example.org', 'stranger@example.org'];
/** A link's holder has no account, and tries its token in every way. */
const ROLES = ['owner', 'editor', 'reader', 'revoked', 'stranger', 'holder', 'anonymous'] as const;
type Role = (typeof ROLES)[number];

const registered = new Set<string>();
subscribe('fastify.initialization', (message) => {
  (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
    for (const name of [method].flat()) if (name !== 'HEAD') registered.add(`${name} ${url}`);
  });
});

/** A note with a file, a public link, and someone in each role. */
async function stage(form: Form) {
  const { server, owner, noteId } = await company(form, { ben: 'edit', cleo: 'read' });
  for (const email of [REVOKED, STRANGER]) await server.addUser(email);
  if (form === 'encrypted')
    await (await newDevice(server, REVOKED)).core.encryption.enable(MASTER_PASSWORD);
  const fileId = await owner.attach(noteId, Buffer.from('photo'));
  await owner.core.sharing.share(noteId, REVOKED, 'edit');
  await owner.edit(noteId, `Now ${await owner.bodyOf(noteId)} ${'In chunks. '.repeat(2000)}`);
  await owner.sync();
  await owner.core.sharing.unshare(noteId, REVOKED);
  // A former member is told which version they lost access at, and must learn of none after it.
  await owner.core.notes.setTodo(noteId, { isTodo: true });
  await owner.sync();
  await owner.core.publishing.publish(noteId);

  const api = await signedInApi(server);
  const [, readers, link] = (await api('GET', `/shares?noteId=${noteId}`)).json<
    [Share, Share, Link]
  >();
  const { roster, leftShareIds, ...item } = (await api('GET', `/items/${noteId}`)).json<Item>();
  // Its audience names every member, the revoked one too.
  const { audience, key_id } =
    (await versionRows(server)).findLast((it) => it.audience?.split(',').length === 4) ?? {};
  const version = {
    ...{ noteId, id: 'new', audience: JSON.parse(audience ?? '') as object },
    ...{ keyId: key_id ?? undefined, data: '{}', age: 0, length: 0 },
  };
  const emails = { owner: EMAIL, editor: BEN, reader: CLEO, revoked: REVOKED, stranger: STRANGER };
  return {
    ...{ server, noteId, link, item, roster, version, readersShareId: readers.id },
    file: form === 'plain' ? fileId : `${fileId}-sealed`,
    tokenOf: async (role: Role) =>
      role === 'anonymous' ? '' : role === 'holder' ? link.token : newToken(server, emails[role]),
  };
}
type Stage = Awaited<ReturnType<typeof stage>>;

type Case = RoleCase<Stage, Role>;

function writeOf({ item, roster }: Stage, role: Role, changes: object = {}) {
  const ownerId = role === 'owner' ? undefined : roster?.owner.userId;
  return { ...item, lineage: undefined, rosterSerial: roster?.serial, ownerId, ...changes };
}
const put =
  (changes: (stage: Stage) => object): Case['request'] =>
  (it, role) => ({
    url: `/api/items/${it.noteId}`,
    body: writeOf(it, role, changes(it)),
  });
const linkFor = ({ link }: Stage, role: Role) => `/s/${role === 'holder' ? link.token : link.id}`;
const OUT = [401, 401];

/** Routes that can touch the note. tests/notebooks has the same for a notebook. */
// prettier-ignore
const CASES: Case[] = [
  { route: 'GET /api/items/:id', request: (it) => ({ url: `/api/items/${it.noteId}` }),
    expected: [200, 200, 200, 404, 404, ...OUT] },
  { route: 'GET /api/items/delta', request: () => ({ url: '/api/items/delta' }),
    read: (text, { item }) => text.includes(item.lineage[0]),
    expected: [true, true, true, false, false, ...OUT] },
  { route: 'GET /api/items/delta', as: 'for links', request: () => ({ url: '/api/items/delta' }),
    read: (text, { link }) => text.includes(link.token),
    expected: [true, false, false, false, false, ...OUT] },
  { route: 'PUT /api/items/:id', request: put(() => ({})),
    expected: [200, 200, 403, 403, 403, ...OUT] },
  { route: 'PUT /api/items/:id', as: 'to delete', request: put(() => ({ deleted: true, content: undefined })),
    expected: [200, 403, 403, 403, 403, ...OUT] },
  { route: 'PUT /api/items/:id', as: 'with a roster', request: put(({ roster }) => ({ roster })),
    expected: [200, 403, 403, 403, 403, ...OUT] },
  { route: 'PUT /api/items/:id', as: 'under an old roster', request: put(() => ({ rosterSerial: 1 })),
    expected: [409, 409, 403, 403, 403, ...OUT] },
  { route: 'POST /api/items/batch', request: (it, role) => ({ url: '/api/items/batch', body: { items: [writeOf(it, role)] } }),
    read: (text) => text.includes('"stored"'),
    expected: [true, true, false, false, false, ...OUT] },
  { route: 'POST /api/items/:id/chunks', only: 'encrypted',
    request: ({ item }) => ({ url: `/api/items/${item.id}/chunks`, body: { names: [splitChunks(item.cipherText ?? '')?.chunks[0]?.name] } }),
    read: (text) => text.includes('"box"'),
    expected: [true, true, true, false, false, ...OUT] },
  { route: 'POST /api/history', request: ({ version }) => ({ url: '/api/history', body: { versions: [version] } }),
    read: (text) => text.includes('"whole"'),
    expected: [true, true, false, false, false, ...OUT] },
  { route: 'POST /api/history', as: 'of the private life',
    request: ({ version }) => ({ url: '/api/history', body: { versions: [{ ...version, audience: undefined }] } }),
    read: (text) => text.includes('"whole"'),
    expected: [true, false, false, false, false, ...OUT] },
  { route: 'POST /api/history/read', request: ({ noteId }) => ({ url: '/api/history/read', body: { noteId } }),
    read: (text) => text.includes('"audience"'),
    expected: [true, true, true, 404, 404, ...OUT] },
  { route: 'GET /api/resources/:id', request: (it) => ({ url: `/api/resources/${it.file}` }),
    expected: [200, 200, 200, 404, 404, ...OUT] },
  { route: 'POST /api/resources/states', request: (it) => ({ url: '/api/resources/states', body: { ids: [it.file] } }),
    read: (text) => /"complete":true|borrowedBytes/.test(text),
    expected: [true, true, true, false, false, ...OUT] },
  { route: 'GET /api/resources/:id/upload', request: (it) => ({ url: `/api/resources/${it.file}/upload` }),
    read: (text) => text.includes('"complete":true'),
    expected: [true, false, false, false, false, ...OUT] },
  { route: 'GET /api/shares', request: (it) => ({ url: `/api/shares?noteId=${it.noteId}` }),
    expected: [200, 403, 403, 404, 404, ...OUT] },
  { route: 'POST /api/shares', as: 'with a user', only: 'plain',
    request: ({ noteId }) => ({ url: '/api/shares', body: { noteId, type: 'user', recipientEmail: STRANGER } }),
    expected: [201, 403, 403, 404, 404, ...OUT] },
  { route: 'POST /api/shares', as: 'with a user', only: 'encrypted',
    request: ({ noteId }) => ({ url: '/api/shares', body: { noteId, type: 'user', recipientEmail: STRANGER } }),
    expected: [400, 403, 403, 404, 404, ...OUT] },
  { route: 'POST /api/shares', as: 'by link', request: ({ link }) => ({ url: '/api/shares', body: link }),
    expected: [201, 403, 403, 404, 404, ...OUT] },
  { route: 'PUT /api/resources/:id', as: 'for the note', request: (it) => ({ url: `/api/resources/new-sealed?sharedIn=${it.noteId}`, body: {} }),
    expected: [200, 200, 403, 403, 403, ...OUT] },
  { route: 'GET /api/resources/:id/upload', as: 'for the note', request: (it) => ({ url: `/api/resources/new-sealed/upload?sharedIn=${it.noteId}` }),
    expected: [200, 200, 403, 403, 403, ...OUT] },
  { route: 'DELETE /api/shares/:id', as: 'of the reader', only: 'plain', request: (it) => ({ url: `/api/shares/${it.readersShareId}` }),
    expected: [204, 404, 204, 404, 404, ...OUT] },
  { route: 'DELETE /api/shares/:id', as: 'of the reader', only: 'encrypted', request: (it) => ({ url: `/api/shares/${it.readersShareId}` }),
    expected: [400, 404, 204, 404, 404, ...OUT] },
  { route: 'DELETE /api/shares/:id', as: 'of the link', request: ({ link }) => ({ url: `/api/shares/${link.id}` }),
    expected: [204, 404, 404, 404, 404, ...OUT] },
  { route: 'PUT /api/shares/:id', request: ({ link }) => ({ url: `/api/shares/${randomUUID()}`, body: { ...link, token: 't'.repeat(43) } }),
    expected: [200, 403, 403, 404, 404, ...OUT] },
  { route: 'PUT /api/shares/:id/snapshot', only: 'encrypted',
    request: ({ link }) => ({ url: `/api/shares/${link.id}/snapshot`, body: { snapshot: null } }),
    expected: [204, 404, 404, 404, 404, ...OUT] },
  { route: 'GET /s/:token', request: (it, role) => ({ url: linkFor(it, role) }),
    expected: [404, 404, 404, 404, 404, 200, 404] },
  { route: 'GET /s/:token.pdf', only: 'plain', request: (it, role) => ({ url: `${linkFor(it, role)}.pdf` }),
    expected: [404, 404, 404, 404, 404, 503, 404] },
  { route: 'GET /s/:token/files/:id', request: (it, role) => ({ url: `${linkFor(it, role)}/files/${it.file}` }),
    expected: [404, 404, 404, 404, 404, 200, 404] },
];

const SOCKETS = {
  'GET /api/events': [
    ...Array<string>(5).fill('changed'),
    SOCKET_UNAUTHORIZED,
    SOCKET_UNAUTHORIZED,
  ],
  'GET /api/live/:id': [
    'r',
    'r',
    'r',
    SOCKET_FORBIDDEN,
    SOCKET_FORBIDDEN,
    SOCKET_UNAUTHORIZED,
    SOCKET_UNAUTHORIZED,
  ],
};

/** Routes that touch no other account's notes, by whom they let in. Nobody here is an operator. */
const OTHERS = {
  anyone: [
    ...['GET /api/ping', 'GET /api/openapi.json', 'GET /healthz', 'GET /readyz', 'OPTIONS *'],
    ...['POST /api/sessions', 'POST /api/setup'],
  ],
  account: [
    ...['GET /api/keyring', 'PUT /api/keyring', 'POST /api/keyring/sweep'],
    ...['GET /api/history/unconverted', 'POST /api/history/convert'],
    ...['PUT /api/resources/:id', 'POST /api/people/find', 'POST /api/shares/reopen'],
    ...[
      'GET /api/people',
      'POST /api/people/block',
      'POST /api/people/unblock',
      'PUT /api/account/name',
    ],
    ...['POST /api/invitations/:id/accept', 'POST /api/invitations/:id/decline'],
    ...['DELETE /api/sessions/current', 'DELETE /api/sessions/:id'],
    ...['GET /api/push/key', 'PUT /api/push', 'DELETE /api/push'],
    ...['GET /api/account', 'PUT /api/account/password', 'PUT /api/account/totp'],
    ...['POST /api/account/totp/offer', 'POST /api/account/totp/off', 'PUT /api/account/name'],
  ],
  operator: [
    ...['GET /api/admin/accounts', 'POST /api/admin/accounts', 'PUT /api/admin/accounts/:id'],
    ...['DELETE /api/admin/accounts/:id', 'DELETE /api/admin/accounts/:id/sessions/:sessionId'],
    ...['GET /api/admin/upkeep', 'POST /api/admin/jobs'],
  ],
};

describe.each(FORMS)('with a %s note', (form) => {
  test('each route answers each role as it should', async () => {
    await checkTable(await stage(form), ROLES, CASES, form);
  });

  test('each socket answers each role as it should', async () => {
    const it = await stage(form);
    const url = await listen(it.server);
    for (const [route, expected] of Object.entries(SOCKETS)) {
      const outcomes = ROLES.map(async (role) => {
        const hello = { token: await it.tokenOf(role), rosterSerial: it.roster?.serial };
        const { heard, closed } = await openSocket(
          url + route.slice(4).replace(':id', it.noteId),
          hello,
        );
        return heard[0] ?? closed;
      });
      expect.soft(await Promise.all(outcomes), route).toEqual(expected);
    }
  });
});

test('the other routes let in only those whom they are for', async () => {
  const it = await stage('plain');
  const refusals = {
    anyone: [0, 0, 0, 0, 0, 0, 0],
    account: [0, 0, 0, 0, 0, ...OUT],
    operator: [403, 403, 403, 403, 403, ...OUT],
  };
  for (const [who, routes] of Object.entries(OTHERS)) {
    for (const route of routes) {
      const url = route.replace(/^\w+ /, '').replace('*', '/').replace(/:\w+/g, 'x');
      const statuses = await tryAll(it, ROLES, { route, request: () => ({ url }) });
      const refused = statuses.map((status) => (status === 401 || status === 403 ? status : 0));
      expect.soft(refused, route).toEqual(refusals[who as keyof typeof OTHERS]);
    }
  }
});

test('no route is missing from these tables', async () => {
  await company('plain');
  const listed = [
    ...CASES.map(({ route }) => route),
    ...Object.keys(SOCKETS),
    ...Object.values(OTHERS).flat(),
  ];
  expect([...new Set(listed)].sort()).toEqual([...registered].sort());
});
