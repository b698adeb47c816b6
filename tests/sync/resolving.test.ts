import { expect, test, vi } from 'vitest';
import { syncInTurn, twoDevicesWithNote } from '../support/device';

async function editedApart(options: { mergeEdits?: boolean; title?: string } = {}) {
  const { title = 'Trip', mergeEdits = false } = options;
  const devices = await twoDevicesWithNote({ title, body: 'Go\nPack\nStay' });
  const { phone, laptop, noteId } = devices;
  await laptop.core.settings.update({ mergeEdits });
  await phone.edit(noteId, 'Go by train\nStay');
  await laptop.edit(noteId, 'Go\nPack\nStay a week');
  await syncInTurn(phone, laptop, phone);
  return devices;
}

test.each([
  { keep: 'note', body: 'Go by train\nStay' },
  { keep: 'copy', body: 'Go\nPack\nStay a week' },
  { keep: 'merged', body: 'Go by train\nStay a week' },
] as const)(
  'any device can resolve a conflict by keeping the $keep text',
  async ({ keep, body }) => {
    const title = 'T'.repeat(255);
    const { phone, laptop, noteId } = await editedApart({ title });
    const [copyId = ''] = (await phone.detailsOf(noteId)).conflictCopyIds;

    await phone.core.conflicts.resolve(copyId, keep);
    await syncInTurn(phone, laptop);

    expect([await laptop.titles(), await laptop.bodyOf(noteId)]).toEqual([[title], body]);
    expect(await laptop.bodyOf(copyId)).toBe('Go\nPack\nStay a week');
    expect(await laptop.core.conflicts.describe(copyId)).toBeNull();
  },
);

test('with the setting on, edits to different lines merge and overlapping ones still do not', async () => {
  const { phone, laptop, noteId } = await editedApart({ mergeEdits: true });
  expect([await phone.bodyOf(noteId), await phone.conflictBodies()]).toEqual([
    'Go by train\nStay a week',
    [],
  ]);

  await phone.edit(noteId, 'Go by bus');
  await laptop.edit(noteId, 'Go by ferry');
  await syncInTurn(phone, laptop);

  expect(await laptop.conflictBodies()).toEqual(['Go by ferry']);
});

test('with the setting on, typing goes on in the note while another edit merges in', async () => {
  const { phone, laptop, noteId } = await twoDevicesWithNote({ body: 'Go\nStay' });
  await laptop.core.settings.update({ mergeEdits: true });
  const draft = await laptop.core.notes.open(noteId);
  draft.edit({ body: 'Go\nStay a' });
  await phone.edit(noteId, 'Go by train\nStay');
  await syncInTurn(phone, laptop);

  await draft.flush();
  draft.edit({ body: 'Go\nStay a week' });
  await draft.flush();

  const merged = 'Go by train\nStay a week';
  await vi.waitFor(() => expect(draft.getState().incoming?.body).toBe(merged));
  expect([await laptop.bodyOf(noteId), await laptop.conflictBodies()]).toEqual([merged, []]);
});
