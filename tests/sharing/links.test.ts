import { describe, expect, test } from 'vitest';
import { MASTER_PASSWORD } from '../support/account';
import { DAY } from '../support/clock';
import { syncInTurn } from '../support/device';
import { readLink } from './read-link';
import { anotherDevice, company, FORMS } from './support';

describe.each(FORMS)('the link of a %s note', (form) => {
  test('works at once, follows edits from any device or member, and ends when revoked', async () => {
    const { server, owner, ben, noteId } = await company(form, { ben: 'edit' });
    await owner.edit(noteId, 'Unsynced words');
    const url = await owner.core.publishing.publish(noteId);
    expect(await readLink(server, url)).toContain('Unsynced words');
    expect(await owner.core.publishing.publish(noteId)).toBe(url);

    const laptop = await anotherDevice(server);
    await ben.sync();
    await ben.edit(noteId, 'Later words');
    await syncInTurn(ben, laptop);
    expect(await readLink(server, url)).toContain('Later words');
    expect(await laptop.core.publishing.list(noteId)).toMatchObject([{ url }]);
    expect(await ben.core.publishing.list(noteId)).toEqual([]);
    await expect(ben.core.publishing.publish(noteId)).rejects.toMatchObject({ code: 'not-owner' });

    await laptop.core.publishing.unpublish(noteId);
    await owner.sync();
    expect([await readLink(server, url), await owner.core.publishing.list(noteId)]).toEqual([
      404,
      [],
    ]);
  });

  test('gives its own files, and nothing that the note links to or embeds', async () => {
    const { server, owner, noteId } = await company(form);
    const diaryId = await owner.add('Diary', { body: 'Secret' });
    const hidden = await owner.attach(diaryId, Buffer.from('hidden'));
    await owner.edit(noteId, `![[Diary]] ![](:/${diaryId})`);
    const shown = await owner.attach(noteId, Buffer.from('shown'));
    const url = await owner.core.publishing.publish(noteId);

    const suffix = form === 'encrypted' ? '-sealed' : '';
    const statusOf = async (id: string) =>
      (await server.fetch(`${url.replace(/#.*/, '')}/files/${id}${suffix}`)).status;
    expect(await Promise.all([shown, hidden, diaryId].map(statusOf))).toEqual([200, 404, 404]);
    expect(await readLink(server, url)).not.toContain('Secret');
    expect((await owner.detailsOf(noteId)).isShared).toBe(true);
  });

  test('is not valid while the note is in Trash, nor after its expiry', async () => {
    const { server, owner, noteId } = await company(form);
    const expiresAt = new Date(server.clock.now().getTime() + DAY).toISOString();
    const url = await owner.core.publishing.publish(noteId, expiresAt);
    await owner.core.trash.put({ noteIds: [noteId] });
    await owner.sync();
    expect(await readLink(server, url)).toBe(404);
    await owner.core.trash.restore({ noteIds: [noteId] });
    await owner.sync();
    expect(await readLink(server, url)).toContain('Trip');
    server.clock.skew(DAY);
    expect(await readLink(server, url)).toBe(404);
  });

  test('stays revoked when the server is restored from before that', async () => {
    const { server, owner, noteId } = await company(form);
    const url = await owner.core.publishing.publish(noteId);
    const restore = await server.backUp();
    await owner.core.publishing.unpublish(noteId);
    await restore();
    await owner.sync();
    expect(await readLink(server, url)).toBe(404);
  });

  test('ends when the owner’s encryption changes', async () => {
    const { server, owner, noteId } = await company(form);
    const url = await owner.core.publishing.publish(noteId);
    await owner.core.encryption[form === 'plain' ? 'enable' : 'decrypt'](MASTER_PASSWORD);
    expect(await readLink(server, url)).toBe(404);
    await owner.sync();
    expect(await owner.core.publishing.list(noteId)).toEqual([]);
  });
});

test('the server never receives or stores an encrypted link’s key or text', async () => {
  const { server, owner, noteId } = await company('encrypted');
  const sent: string[] = [];
  owner.network.interceptor = async (request, deliver) => {
    sent.push(request.url, await request.text());
    return deliver();
  };
  const url = await owner.core.publishing.publish(noteId);
  await owner.sync();
  const links = await server.context.db.selectFrom('links').selectAll().execute();
  const seen = JSON.stringify([
    sent,
    links,
    await server.rows(),
    await (await server.fetch(url)).text(),
  ]);
  const key = Buffer.from(new URL(url).hash.slice(1), 'base64url');
  for (const secret of ['"Trip', key.toString('base64url'), key.toString('base64')])
    expect(seen.replaceAll('\\"', '"')).not.toContain(secret);
});

test('a plain page needs no script, keeps text as text, and is neither indexed nor cached', async () => {
  const { server, owner } = await company('plain');
  const id = await owner.add('<b>Title', {
    body: 'A <script>alert(1)</script> $x^2$ ![](https://example.org/a.png)',
  });
  await owner.attach(id, Buffer.from('x'), '日本\r\n".png');
  const url = await owner.core.publishing.publish(id);
  const response = await server.fetch(url);
  const html = await response.text();

  expect(html).toContain('<math');
  expect(html).not.toMatch(/<script|<b>|src="http/);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'x-robots-tag': 'noindex, nofollow',
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
  });
  const image = await server.fetch(new URL(/<p><img src="(.*?)"/.exec(html)?.[1] ?? '', url));
  expect(image.headers.get('content-type')).toBe('image/png');
  expect(image.headers.get('content-security-policy')).toContain('sandbox');
});
