import { anotherDevice, company, type Form } from '../sharing/support';
import type { Device, TwoDevices } from '../support/device';
import { file, importInto } from '../transfer/support';

export const manyNotes = (count: number): ReturnType<typeof file>[] =>
  Array.from({ length: count }, (_, index) => file(`Day ${index}.md`, `Text ${index}`));

export const idsOn = async ({ core }: Device): Promise<string[]> =>
  (await core.notes.list({ scope: { kind: 'all' }, sort: 'title' })).map(({ id }) => id);

export async function erase({ core }: Device, noteIds: string[]): Promise<void> {
  await core.trash.put({ noteIds });
  await core.trash.empty();
}

/** Two devices that hold `count` notes. The last is "Trip". */
export async function twoDevices(
  count: number,
  form: Form = 'plain',
): Promise<Omit<TwoDevices, 'noteId'> & { ben: Device; ids: string[] }> {
  const { server, owner: phone, ben } = await company(form);
  await importInto(phone, manyNotes(count - 1));
  await phone.sync();
  return { server, phone, ben, laptop: await anotherDevice(server), ids: await idsOn(phone) };
}
