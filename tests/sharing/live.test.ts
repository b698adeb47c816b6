import type { LiveSession, NoteDraft } from '@shn/core';
import { LIVE_LIMITS, SOCKET_OUTDATED, SOCKET_OVER_LIMIT } from '@shn/protocol';
import { deleteAccount } from '@shn/server';
import { once } from 'node:events';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { EMAIL } from '../support/account';
import { syncInTurn, type Device } from '../support/device';
import { readLink } from './read-link';
import { BEN, CLEO, company, FORMS, joinRelay, listen, type Form } from './support';

interface Window {
  draft: NoteDraft;
  session: LiveSession;
}

const bodyIn = ({ draft }: Window) => draft.getState().text.body;
const append = (window: Window, text: string) => window.draft.edit({ body: bodyIn(window) + text });
const othersIn = ({ session }: Window) => session.getPeers().map(({ email }) => email);
const until = (check: () => unknown) => vi.waitFor(check, { interval: 5, timeout: 5000 });

/** The owner, an editor and a reader, each with the note open. */
async function together(form: Form) {
  const people = await company(form, { ben: 'edit', cleo: 'read' });
  const url = await listen(people.server);
  const open = async ({ core, network }: Device): Promise<Window> => {
    network.socketUrl = url;
    const draft = await core.notes.open(people.noteId);
    const session = (await core.joinLive(draft)) as LiveSession;
    onTestFinished(() => session.leave());
    return { draft, session };
  };
  const windows = [
    await open(people.owner),
    await open(people.ben),
    await open(people.cleo),
  ] as const;
  await until(() => expect(windows.map((it) => othersIn(it).length)).toEqual([2, 2, 2]));
  return { ...people, windows };
}

describe.each(FORMS)('in a live %s note', (form) => {
  test('typing and cursors reach the others with no sync, and the typist alone saves', async () => {
    const { owner, ben, cleo, noteId, windows } = await together(form);
    const [mine, bens, cleos] = windows;
    const cursor = { anchor: 'AA==', head: 'AQ==' };
    append(mine, ' to the safe');
    bens.draft.edit({ body: '😀 Go' });
    mine.session.moveCursor(cursor);

    await until(() => expect(windows.map(bodyIn)).toEqual(windows.map(() => '😀 Go to the safe')));
    await until(() =>
      expect(cleos.session.getPeers()).toContainEqual(
        expect.objectContaining({ email: EMAIL, cursor }),
      ),
    );
    expect(cleos.draft.unsaved).toBeNull();
    for (const { draft } of windows) await draft.close();
    await syncInTurn(owner, ben, owner, cleo);
    for (const device of [owner, ben, cleo]) {
      expect([await device.bodyOf(noteId), await device.titles()]).toEqual([
        '😀 Go to the safe',
        ['Trip'],
      ]);
    }
    const isReadable = owner.network.frames.some((frame) => frame.includes('"update"'));
    expect(isReadable).toBe(form === 'plain');
  });

  test('typing goes on when the socket drops, and merges by sync or on reconnecting', async () => {
    const { owner, ben, windows } = await together(form);
    const [mine, bens] = windows;
    ben.network.setOnline(false);
    await until(() => expect(othersIn(mine)).toEqual([CLEO]));
    append(mine, ' west');
    bens.draft.edit({ body: 'Now Go' });
    ben.network.setOnline(true);
    await until(() => expect(windows.map(bodyIn)).toEqual(windows.map(() => 'Now Go west')));

    ben.network.socketUrl = null;
    for (const isOnline of [false, true]) ben.network.setOnline(isOnline);
    await until(() => expect(othersIn(mine)).toEqual([CLEO]));
    append(mine, '!');
    bens.draft.edit({ body: `# ${bodyIn(bens)}` });
    await mine.draft.flush();
    await syncInTurn(owner, ben);
    await until(() => expect(bodyIn(bens)).toBe('# Now Go west!'));
    await bens.draft.flush();
    await syncInTurn(ben, owner);
    await until(() => expect(bodyIn(mine)).toBe('# Now Go west!'));
    expect(await owner.titles()).toEqual(['Trip']);
  });

  test('a revoked member hears no more, and the others go on under the new roster', async () => {
    const { owner, ben, cleo, noteId, windows } = await together(form);
    const [mine, bens, cleos] = windows;
    await owner.core.sharing.unshare(noteId, BEN);
    await until(() => expect(othersIn(bens)).toEqual([]));
    await syncInTurn(ben, cleo);
    append(mine, ' west');

    await until(() => expect([bodyIn(cleos), othersIn(mine)]).toEqual(['Go west', [CLEO]]));
    await bens.draft.close();
    expect([bodyIn(bens), await ben.titles()]).toEqual(['Go', []]);
  });

  test('the words that the owner was shown stay when their typist is revoked', async () => {
    const { owner, cleo, noteId, windows } = await together(form);
    const [mine, bens] = windows;
    append(bens, ' by train');
    await until(() => expect(bodyIn(mine)).toBe('Go by train'));

    await owner.core.sharing.unshare(noteId, BEN);
    await mine.draft.close();
    await syncInTurn(owner, cleo);

    expect(await cleo.bodyOf(noteId)).toBe('Go by train');
  });

  test('a link that an editor types brings none of the owner’s other files into it', async () => {
    const { owner, noteId, windows } = await together(form);
    const [mine, bens] = windows;
    const diaryId = await owner.add('Diary');
    const attach = () => owner.attach(diaryId, Buffer.from('Photo'));
    const [secretId, photoId] = [await attach(), await attach()];
    append(bens, ` ![](:/${secretId})`);
    await until(() => expect(bodyIn(mine)).toContain(secretId));
    append(mine, ` ![](:/${photoId})`);
    await mine.draft.flush();

    expect((await owner.detailsOf(noteId)).files).toMatchObject([{ id: photoId }]);
  });

  /** Ben attaches a file, and the owner cuts its link before it has synced. */
  async function cutEarly() {
    const { windows, ...people } = await together(form);
    const [{ owner, ben }, [mine, bens]] = [people, windows];
    const content = [Buffer.from('Map')];
    const { id } = await ben.core.attachments.add({
      filename: 'map.png',
      mime: 'image/png',
      content,
    });
    append(bens, ` ![](:/${id})`);
    await bens.draft.flush();
    await until(() => expect(bodyIn(mine)).toContain(id));
    mine.draft.edit({ body: 'Go' });
    await mine.draft.flush();
    await syncInTurn(owner, ben, owner);
    return { ...people, mine, id };
  }

  test('a file whose link is cut before it has synced does not reach a later member', async () => {
    const { owner, cleo, noteId } = await cutEarly();
    await owner.core.sharing.unshare(noteId, CLEO);

    await owner.core.sharing.share(noteId, CLEO, 'read');
    await cleo.sync();

    expect(await cleo.core.notes.read(noteId)).toMatchObject({ body: 'Go', files: [] });
  });

  test('nor does that file reach the readers of a public link', async () => {
    const { server, owner, noteId } = await cutEarly();

    const shown = String(await readLink(server, await owner.core.publishing.publish(noteId)));

    expect([shown.includes('Trip'), shown.includes('map.png')]).toEqual([true, false]);
  });

  test('that file is back when its link is pasted, though other text is saved first', async () => {
    const { owner, ben, noteId, mine, id } = await cutEarly();
    append(mine, ' west');
    await mine.draft.flush();

    mine.draft.edit({ body: `![](:/${id}) Go` });
    await mine.draft.flush();
    await syncInTurn(owner, ben, owner);

    expect((await owner.detailsOf(noteId)).files).toMatchObject([{ id }]);
    expect(String(await owner.bytesOf(id))).toBe('Map');
  });

  test('deleting the owner’s account ends it, and members keep what they had not sent', async () => {
    const { server, owner, ben, cleo, windows } = await together(form);
    const [, bens, cleos] = windows;
    await deleteAccount(server.context, (await owner.core.account.security.summary()).id);
    await until(() => expect([othersIn(bens), othersIn(cleos)]).toEqual([[], []]));
    append(bens, ' on');
    await bens.draft.close();
    await syncInTurn(ben, cleo);

    const [kept] = await ben.core.notes.list({ scope: { kind: 'all' } });
    expect(kept).toMatchObject({ snippet: 'Go on', role: 'owner', syncState: 'synced' });
    expect([await cleo.titles(), await ben.incidents(), await cleo.incidents()]).toEqual([
      [],
      [],
      [],
    ]);
    expect((await server.rows()).filter(({ roster }) => roster)).toEqual([]);
  });
});

test('someone who returns sends what they typed offline, though a cursor reaches them first', async () => {
  const { server, ben, noteId } = await company('plain', { ben: 'edit' });
  const url = await listen(server);
  const owner = await joinRelay(server, url, noteId, EMAIL, 1);
  ben.network.socketUrl = url;
  const session = (await ben.core.joinLive(await ben.core.notes.open(noteId))) as LiveSession;
  onTestFinished(() => session.leave());
  await until(() => expect(owner.heard).toHaveLength(2));

  const presence = { documentId: session.documentId, cursor: null };
  for (const asks of [{}, { fingerprint: 'AA==' }])
    owner.socket.send(`p${JSON.stringify({ ...presence, ...asks })}`);

  await until(() => expect(owner.heard[2]).toContain(session.encode()));
});

describe('the relay', () => {
  async function room() {
    const { server, owner, noteId } = await company('plain', { ben: 'edit', cleo: 'read' });
    const url = await listen(server);
    const join = (email: string, serial = 2) => joinRelay(server, url, noteId, email, serial);
    return { owner, noteId, join };
  }

  test('names each sender, drops a reader’s edits, and closes when the roster changes', async () => {
    const { owner, noteId, join } = await room();
    const [ben, cleo] = [await join(BEN), await join(CLEO)];
    cleo.socket.send('eforged');
    cleo.socket.send('phere');
    await until(() =>
      expect(ben.heard).toEqual(['r', expect.stringMatching(/^p\w+ cleo@\S+ here$/)]),
    );

    await owner.core.sharing.unshare(noteId, BEN);
    expect(await ben.closed).toBe(SOCKET_OUTDATED);
    expect(await (await join(CLEO)).closed).toBe(SOCKET_OUTDATED);
  });

  test('closes a socket whose frames are too large or too many', async () => {
    const { join } = await room();
    const large = await join(BEN);
    large.socket.send('e'.repeat(LIVE_LIMITS.frameBytes + 1));
    const many = await join(BEN);
    for (let count = 0; count <= LIVE_LIMITS.period.frames; count++) many.socket.send('p');
    expect([await large.closed, await many.closed]).toEqual([1009, SOCKET_OVER_LIMIT]);
  });

  test('drops a reader who does not keep up', async () => {
    const { join } = await room();
    const [slow, watcher] = [await join(CLEO), await join(EMAIL)];
    slow.socket.pause();
    const isDropped = () => watcher.heard.some((frame) => /^l\w+ cleo/.test(frame));
    for (let writers = 0; writers < 10 && !isDropped(); writers++) {
      const { socket } = await join(BEN);
      for (let count = 0; count < 30; count++) {
        socket.send('e'.repeat(LIVE_LIMITS.frameBytes));
        await once(watcher.socket, 'message');
      }
    }
    expect(isDropped()).toBe(true);
  });
});

test('a word that replaces another stays whole beside what an editor adds', async () => {
  const { owner, ben, noteId } = await company('plain', { ben: 'edit' });
  await owner.edit(noteId, 'Take the tram');
  await syncInTurn(owner, ben);
  await owner.edit(noteId, 'Take the train');
  await ben.edit(noteId, 'Take the');
  await syncInTurn(owner, ben, owner);
  expect(await owner.bodyOf(noteId)).toMatch(/^Take the ?train$/);
});
