// Who may do what with a shared notebook and what is in it. tests/sharing has the same for a note.
import { SOCKET_FORBIDDEN, SOCKET_OUTDATED, SOCKET_UNAUTHORIZED } from '@shn/protocol';
import { splitChunks, type Item } from '@shn/protocol';
import { describe, expect, test } from 'vitest';
import { checkTable, type RoleCase } from '../sharing/role-table';
import { itemOf } from '../sharing/stand-in';
import { acceptAll, BEN, CLEO, FORMS, household, listen } from '../sharing/support';
import { newDevice, openSocket, type Form } from '../sharing/support';
import { EMAIL, MASTER_PASSWORD } from '../support/account';
import { newToken } from '../support/api';
import { versionRows, writeInTurn } from '../support/history';

const EMAILS = {
  owner: EMAIL,
  editor: BEN,
  reader: CLEO,
  invited: 'invited@example.org',
  revoked: 'revoked@example.org',
  stranger: 'stranger@example.org',
  anonymous: '',
};
type Role = keyof typeof EMAILS;
const ROLES = Object.keys(EMAILS) as Role[];

/** Home has a note with a file and History, and someone in each role. The editor also edits Club. */
async function stage(form: Form) {
  const { server, owner, ben, homeId, recipesId, listId } = await household(form);
  const { sharing, notebooks } = owner.core;
  await server.addUser(EMAILS.stranger);
  for (const email of [EMAILS.invited, EMAILS.revoked]) {
    await server.addUser(email);
    const device = await newDevice(server, email);
    if (form === 'encrypted') await device.core.encryption.enable(MASTER_PASSWORD);
    await device.sync();
    await sharing.share(homeId, email, 'edit');
    if (email === EMAILS.revoked) await acceptAll(device);
  }
  const clubId = await notebooks.create('Club');
  await sharing.share(clubId, BEN, 'edit');
  await acceptAll(ben);
  const fileId = await owner.attach(listId, Buffer.from('photo'));
  await writeInTurn(
    owner,
    listId,
    `Eggs ${await owner.bodyOf(listId)}`,
    `[](:/${fileId})`,
    `[](:/${fileId}) ${'Long enough for chunks. '.repeat(1000)}`,
  );
  const former = await itemOf(server, homeId);
  await sharing.unshare(homeId, EMAILS.revoked);
  await owner.core.notes.setTodo(listId, { isTodo: true });
  const privateId = await owner.add('Diary');
  await owner.sync();

  const [home, club] = [await itemOf(server, homeId), await itemOf(server, clubId)];
  // Its audience names every member, the invited and the revoked one too.
  const { audience, key_id } =
    (await versionRows(server)).findLast((it) => it.audience?.split(',').length === 5) ?? {};
  const shareOf = (email: string) => home.roster?.members.find((it) => it.email === email)?.shareId;
  return {
    ...{ server, home, club, former, privateId, shareOf },
    ...{ note: await itemOf(server, listId), recipes: await itemOf(server, recipesId) },
    file: form === 'plain' ? fileId : `${fileId}-sealed`,
    version: {
      ...{ noteId: listId, id: 'new', audience: JSON.parse(audience ?? '') as object },
      ...{ keyId: key_id ?? undefined, data: '{}', age: 0, length: 0 },
    },
    tokenOf: (role: Role) => EMAILS[role] && newToken(server, EMAILS[role]),
  };
}
type Stage = Awaited<ReturnType<typeof stage>>;
type Case = RoleCase<Stage, Role>;

const put =
  (name: 'home' | 'recipes' | 'note', change: (stage: Stage) => object = () => ({})) =>
  (it: Stage, role: Role) => {
    const { roster, leftShareIds, lineage, ...item } = it[name];
    const ownerId = role === 'owner' ? undefined : it.home.roster?.owner.userId;
    const body = { ...item, rosterSerial: roster?.serial, ownerId, ...change(it) };
    return { url: `/api/items/${body.id}`, body };
  };
const get = (url: (stage: Stage) => string) => (it: Stage) => ({ url: `/api${url(it)}` });
const post = (url: string, body: (stage: Stage) => object) => (it: Stage) => ({
  url: `/api${url}`,
  body: body(it),
});
const delta = get(() => '/items/delta');
const epochOf = ({ roster }: Item) => roster?.seal?.epoch;
const NEW = { id: 'new', revision: 0 };
const DELETED = { deleted: true, content: undefined };

/** What those get who are not, or not yet, members. */
const outside = (outcome: number | boolean) => [outcome, outcome, outcome, 401];
const MEMBERS_READ = [200, 200, 200, ...outside(404)];
const EDITORS_WRITE = [200, 200, 403, ...outside(403)];
const OWNER_WRITES = [200, 403, 403, ...outside(403)];

// prettier-ignore
const CASES: Case[] = [
  { route: 'GET /api/items/:id', as: 'the notebook', request: get((it) => `/items/${it.home.id}`), expected: MEMBERS_READ },
  { route: 'GET /api/items/:id', as: 'a note in it', request: get((it) => `/items/${it.note.id}`), expected: MEMBERS_READ },
  { route: 'GET /api/items/:id', as: 'the owner’s filing of that', request: get((it) => `/items/filing-${it.note.id}`),
    expected: [200, 404, 404, ...outside(404)] },
  { route: 'GET /api/items/delta', as: 'for the note', request: delta, read: (text, { note }) => text.includes(note.lineage[0]),
    expected: [true, true, true, ...outside(false)] },
  { route: 'GET /api/items/delta', as: 'for the roster', request: delta, read: (text, it) => text.includes(it.shareOf(CLEO) ?? ''),
    expected: [true, true, true, true, false, false, 401] },
  { route: 'GET /api/items/delta', as: 'for invitations', request: delta, read: (text) => text.includes('"invitations"'),
    expected: [false, false, false, true, false, false, 401] },

  { route: 'PUT /api/items/:id', as: 'the notebook', request: put('home'), expected: EDITORS_WRITE },
  { route: 'PUT /api/items/:id', as: 'the notebook with a roster', request: put('home', ({ home }) => ({ roster: home.roster })), expected: OWNER_WRITES },
  { route: 'PUT /api/items/:id', as: 'the notebook, to delete', request: put('home', () => DELETED), expected: OWNER_WRITES },
  { route: 'PUT /api/items/:id', as: 'the notebook into another',
    request: put('home', ({ club }) => ({ spaceId: club.id, epoch: epochOf(club) })), expected: OWNER_WRITES },
  { route: 'PUT /api/items/:id', as: 'a notebook in it', request: put('recipes'), expected: EDITORS_WRITE },
  { route: 'PUT /api/items/:id', as: 'the note', request: put('note'), expected: EDITORS_WRITE },
  { route: 'PUT /api/items/:id', as: 'the note, to delete', request: put('note', () => DELETED), expected: OWNER_WRITES },
  { route: 'PUT /api/items/:id', as: 'the note with a roster', request: put('note', ({ home }) => ({ roster: home.roster })),
    expected: [400, 403, 403, ...outside(403)] },
  { route: 'PUT /api/items/:id', as: 'the note under a former key', only: 'encrypted',
    request: put('note', ({ former }) => ({ epoch: epochOf(former) })), expected: [409, 409, 403, ...outside(403)] },
  { route: 'PUT /api/items/:id', as: 'the note in the clear', only: 'encrypted',
    request: put('note', () => ({ content: {}, cipherText: undefined, keyId: undefined, epoch: undefined })),
    expected: [409, 409, 403, ...outside(403)] },
  { route: 'PUT /api/items/:id', as: 'the note out of it', request: put('note', () => ({ spaceId: null, epoch: undefined })), expected: OWNER_WRITES },
  { route: 'PUT /api/items/:id', as: 'the note into another',
    request: put('note', ({ club }) => ({ spaceId: club.id, epoch: epochOf(club) })), expected: OWNER_WRITES },
  { route: 'PUT /api/items/:id', as: 'the owner’s private note into it',
    request: put('note', ({ privateId }) => ({ id: privateId, revision: 1 })), expected: OWNER_WRITES },
  { route: 'PUT /api/items/:id', as: 'a new note', request: put('note', () => NEW), expected: EDITORS_WRITE },
  { route: 'PUT /api/items/:id', as: 'a new notebook', request: put('recipes', () => NEW), expected: EDITORS_WRITE },
  { route: 'PUT /api/items/:id', as: 'a new note that names no owner', only: 'plain',
    request: put('note', () => ({ ...NEW, ownerId: undefined })), expected: [200, 200, 403, 409, 403, 409, 401] },
  { route: 'PUT /api/items/:id', as: 'a new tag', request: put('note', () => ({ ...NEW, type: 'tag' })),
    expected: [400, 400, 403, ...outside(403)] },
  { route: 'POST /api/items/batch', request: (it, role) => ({ url: '/api/items/batch', body: { items: [put('note')(it, role).body] } }),
    read: (text) => text.includes('"stored"'), expected: [true, true, false, ...outside(false)] },
  { route: 'POST /api/items/:id/chunks', only: 'encrypted',
    request: ({ note }) => ({ url: `/api/items/${note.id}/chunks`, body: { names: [splitChunks(note.cipherText ?? '')?.chunks[0]?.name] } }),
    read: (text) => text.includes('"box"'), expected: [true, true, true, ...outside(false)] },

  { route: 'POST /api/history', request: post('/history', ({ version }) => ({ versions: [version] })),
    read: (text) => text.includes('"whole"'), expected: [true, true, false, ...outside(false)] },
  { route: 'POST /api/history', as: 'for another notebook’s members',
    request: post('/history', ({ version, club }) => ({ versions: [{ ...version, audience: { ...version.audience, spaceId: club.id } }] })),
    read: (text) => text.includes('"whole"'), expected: [true, false, false, ...outside(false)] },
  { route: 'POST /api/history/read', request: post('/history/read', ({ note }) => ({ noteId: note.id })),
    read: (text) => text.includes('"audience"'), expected: [true, true, true, ...outside(404)] },

  { route: 'GET /api/resources/:id', request: get((it) => `/resources/${it.file}`), expected: MEMBERS_READ },
  { route: 'POST /api/resources/states', request: post('/resources/states', ({ file }) => ({ ids: [file] })),
    read: (text) => /"complete":true|borrowedBytes/.test(text), expected: [true, true, true, ...outside(false)] },
  { route: 'PUT /api/resources/:id', request: ({ note }) => ({ url: `/api/resources/new-sealed?sharedIn=${note.id}`, body: {} }),
    expected: [200, 200, 403, ...outside(403)] },

  { route: 'GET /api/shares', request: get((it) => `/shares?noteId=${it.home.id}`), expected: [200, 403, 403, ...outside(404)] },
  { route: 'POST /api/shares', as: 'the notebook',
    request: post('/shares', ({ home }) => ({ noteId: home.id, type: 'user', recipientEmail: EMAILS.stranger })),
    expected: [404, 403, 403, ...outside(404)] },
  { route: 'POST /api/shares', as: 'the note by itself',
    request: post('/shares', ({ note }) => ({ noteId: note.id, type: 'user', recipientEmail: EMAILS.stranger })),
    expected: [400, 403, 403, ...outside(404)] },
  { route: 'POST /api/shares', as: 'the note by link', only: 'plain', request: post('/shares', ({ note }) => ({ noteId: note.id, type: 'public' })),
    expected: [201, 403, 403, ...outside(404)] },
  { route: 'DELETE /api/shares/:id', as: 'of the reader', only: 'plain', request: get((it) => `/shares/${it.shareOf(CLEO)}`),
    expected: [204, 404, 204, ...outside(404)] },
  { route: 'DELETE /api/shares/:id', as: 'of the reader', only: 'encrypted', request: get((it) => `/shares/${it.shareOf(CLEO)}`),
    expected: [400, 404, 204, ...outside(404)] },
  { route: 'DELETE /api/shares/:id', as: 'of the invited', only: 'plain', request: get((it) => `/shares/${it.shareOf(EMAILS.invited)}`),
    expected: [204, 404, 404, 204, 404, 404, 401] },
  ...['accept', 'decline'].map((answer): Case => ({
    route: `POST /api/invitations/:id/${answer}`, request: get((it) => `/invitations/${it.shareOf(EMAILS.invited)}/${answer}`),
    expected: [404, 404, 404, 204, 404, 404, 401] })),
  { route: 'POST /api/invitations/:id/accept', as: 'of the revoked',
    request: get(({ former }) => `/invitations/${former.roster?.members.at(-1)?.shareId}/accept`),
    expected: [404, 404, 404, ...outside(404)] },
];

describe.each(FORMS)('with a %s notebook', (form) => {
  test('each route answers each role as it should', async () => {
    await checkTable(await stage(form), ROLES, CASES, form);
  });

  test('the live socket of a note in it lets in its members, under its present roster', async () => {
    const it = await stage(form);
    const url = `${await listen(it.server)}/api/live/${it.note.id}`;
    const join = ({ id, roster }: Item) =>
      Promise.all(
        ROLES.map(async (role) => {
          const hello = {
            token: await it.tokenOf(role),
            spaceId: id,
            rosterSerial: roster?.serial,
          };
          const { heard, closed } = await openSocket(url, hello);
          return heard[0] ?? closed;
        }),
      );
    const withMembers = (outcome: string | number) => [
      ...[outcome, outcome, outcome],
      ...[SOCKET_FORBIDDEN, SOCKET_FORBIDDEN, SOCKET_FORBIDDEN, SOCKET_UNAUTHORIZED],
    ];

    expect(await join(it.home)).toEqual(withMembers('r'));
    expect(await join(it.former)).toEqual(withMembers(SOCKET_OUTDATED));
    expect(await join({ ...it.home, id: it.club.id })).toEqual(withMembers(SOCKET_OUTDATED));
  });
});
