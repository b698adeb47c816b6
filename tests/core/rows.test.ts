// What a list shows of a note.
import { expect, test } from 'vitest';
import { dateGroupOf } from '../../apps/app/src/note-list/date-groups';
import { DAY } from '../support/clock';
import { Device, syncInTurn, twoDevicesWithNote } from '../support/device';

const PNG = Buffer.from('png');

test('a row has its note’s progress, notebook, and the picture that stands first', async () => {
  const device = await Device.local();
  const id = await device.add('Trip', { notebookPath: ['Travel', 'Spring'] });
  const [map, photo] = [await device.attach(id, PNG), await device.attach(id, PNG)];
  await device.edit(id, `- [x] Tent\n- [ ] Stove\n\n![](:/${photo}) ![](:/${map})`);

  expect(await device.core.notes.list({ scope: { kind: 'all' } })).toMatchObject([
    { snippet: 'Tent · Stove', tasksDone: 1, tasks: 2, notebookTitle: 'Spring', pictureId: photo },
  ]);

  await device.edit(id, 'Cancelled');
  expect(await device.detailsOf(id)).toMatchObject({ tasks: 0, pictureId: null });
});

test('a picture that is left on the server has no thumbnail until it is asked for', async () => {
  const { phone, laptop, noteId } = await twoDevicesWithNote();
  await phone.core.settings.update({ downloads: 'on-demand' });
  const fileId = await laptop.attach(noteId, PNG);
  await syncInTurn(laptop, phone);
  expect((await phone.detailsOf(noteId)).pictureId).toBeNull();

  await phone.core.attachments.fetch(fileId);

  expect((await phone.detailsOf(noteId)).pictureId).toBe(fileId);
});

test('a thumbnail outlasts a restart, and leaves the device with its file', async () => {
  const device = await Device.local();
  const id = await device.add('Trip');
  const fileId = await device.attach(id, PNG);
  await device.core.thumbnails.keep(fileId, 'data:small');
  await device.restart();
  expect(await device.core.thumbnails.find(fileId)).toBe('data:small');

  await device.deleteForever(id);
  for (let day = 0; day < 33; day++) {
    await device.clock.advance(DAY);
    await device.restart();
  }
  await device.core.thumbnails.keep(fileId, 'data:late');

  expect(await device.core.thumbnails.find(fileId)).toBeNull();
});

test.each([
  ['2027-03-11T09:00', 'today'],
  ['2027-03-10T00:00', 'today'],
  ['2027-03-09T23:59', 'yesterday'],
  ['2027-03-03T00:00', 'week'],
  ['2027-03-02T23:59', 'month'],
  ['2027-02-07T12:00', '2027-02'],
])('on 10 March a note of %s stands under %s, unless it is pinned', (time, group) => {
  const note = { pinned: false, updatedAt: new Date(time).toISOString(), createdAt: '2020-05-15' };

  expect(dateGroupOf(note, 'updated', '2027-03-10')).toBe(group);
  expect(dateGroupOf(note, 'created', '2027-03-10')).toBe('2020-05');
  expect(dateGroupOf({ ...note, pinned: true }, 'updated', '2027-03-10')).toBe('pinned');
});

test('the journal shows a day’s lines, without a heading that only names the day', async () => {
  const device = await Device.local();
  const { daily } = device.core;
  const [ninth, tenth] = [await daily.open('2027-03-09'), await daily.open('2027-03-10')];
  await device.edit(ninth, '## Tuesday 9 March\n\nSwam.\n- [ ] Call **Ann**');
  await device.edit(tenth, '## Rain\n\nStayed in.');

  expect((await daily.entry(ninth))?.lines).toEqual(['Swam.', 'Call Ann']);
  expect((await daily.entry(tenth))?.lines).toEqual(['Rain', 'Stayed in.']);
});
