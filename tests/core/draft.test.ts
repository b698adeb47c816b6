import { expect, test, vi } from 'vitest';
import { SECOND } from '../support/clock';
import { Device, syncInTurn, twoDevicesWithNote } from '../support/device';

async function openDraft() {
  const device = await Device.local();
  const id = await device.add('Trip', { body: 'Go' });
  return { device, id, draft: await device.core.notes.open(id) };
}

test('typing is saved 800 ms after the last keystroke', async () => {
  const { device, id, draft } = await openDraft();
  draft.edit({ body: 'Go n' });
  await device.clock.advance(700);
  draft.edit({ body: 'Go now' });
  await device.clock.advance(700);
  expect(await device.bodyOf(id)).toBe('Go');

  await device.clock.advance(100);
  expect(await device.bodyOf(id)).toBe('Go now');
});

test('someone who never pauses is still saved', async () => {
  const { device, id, draft } = await openDraft();
  for (let length = 1; length <= 25; length++) {
    draft.edit({ body: 'x'.repeat(length) });
    await device.clock.advance(500);
  }

  expect(await device.bodyOf(id)).toMatch(/^x{19,}$/);
});

test('leaving the note saves at once, and typing during a save is kept', async () => {
  const { device, id, draft } = await openDraft();
  draft.edit({ body: 'Go n' });
  const saving = draft.flush();
  await Promise.resolve();
  draft.edit({ title: 'Journey', body: 'Go now' });
  await Promise.all([saving, draft.close()]);

  expect(await device.core.notes.read(id)).toMatchObject({ title: 'Journey', body: 'Go now' });
  expect(await device.conflictBodies()).toEqual([]);
});

test('on a full disk the text stays in the draft, and is saved once there is room', async () => {
  const { device, id, draft } = await openDraft();
  const body = 'word '.repeat(50_000);
  await device.ports.database.exec('PRAGMA max_page_count = 1');
  draft.edit({ body });

  expect(await draft.flush()).toBe(false);
  expect(draft.getState()).toMatchObject({ text: { body }, saveError: { code: 'storage-full' } });
  expect(await device.bodyOf(id)).toBe('Go');

  await device.ports.database.exec('PRAGMA max_page_count = 100000');
  await device.clock.advance(5 * SECOND);
  expect([await device.bodyOf(id), draft.getState().saveError]).toEqual([body, null]);
});

test('a clean draft follows another device, and builds on what it followed (R21)', async () => {
  const { phone, laptop, noteId } = await twoDevicesWithNote();
  const draft = await laptop.core.notes.open(noteId);
  await phone.edit(noteId, 'Go by train');
  await syncInTurn(phone, laptop);

  draft.follow(await vi.waitUntil(() => draft.getState().incoming));
  draft.edit({ body: `${draft.getState().text.body} at nine` });
  await draft.close();

  expect(await laptop.bodyOf(noteId)).toBe('Go by train at nine');
  expect(await laptop.conflictBodies()).toEqual([]);
});

test.each([
  { when: 'before its first save', savesFirst: false },
  { when: 'between two saves', savesFirst: true },
])(
  'a change that arrives $when makes one copy, where the typing goes on',
  async ({ savesFirst }) => {
    const { phone, laptop, noteId } = await twoDevicesWithNote();
    const draft = await laptop.core.notes.open(noteId);
    draft.edit({ body: 'Go by f' });
    if (savesFirst) await draft.flush();
    draft.edit({ body: 'Go by fer' });
    await phone.edit(noteId, 'Go by train');
    await syncInTurn(phone, laptop);

    await draft.flush();
    draft.edit({ body: 'Go by ferry' });
    await draft.close();

    expect(await laptop.bodyOf(noteId)).toBe('Go by train');
    expect(await laptop.conflictBodies()).toEqual(['Go by ferry']);
    expect(draft.getState().text.title).toMatch(/^Trip \(conflict 2027-03-0\d\)$/);
  },
);

test('typing into a note that another device has deleted brings it back (R21, R7)', async () => {
  const { phone, laptop, noteId } = await twoDevicesWithNote({ notebookPath: ['Travel'] });
  const draft = await laptop.core.notes.open(noteId);
  await phone.deleteForever(noteId);
  await syncInTurn(phone, laptop);

  draft.edit({ body: 'Still going' });
  await draft.close();
  await syncInTurn(laptop, phone);

  expect(await phone.detailsOf(noteId)).toMatchObject({
    snippet: 'Still going',
    deletedAt: null,
    notebook: { path: ['Travel'] },
  });
});

test('opening and closing writes nothing, even where another program stored a BOM and CRLF', async () => {
  const { device, id, draft } = await openDraft();
  await draft.close();
  const body = '\ufeff# Trip\r\n\r\nGo\r\n';
  await device.ports.database.query(
    "UPDATE items SET payload = json_set(payload, '$.body', ?) WHERE id = ?",
    [body, id],
  );
  const before = await device.core.notes.read(id);
  await device.clock.advance(SECOND);

  await (await device.core.notes.open(id)).close();

  expect(await device.core.notes.read(id)).toEqual({ ...before, body });
});
