import type { Core } from '@shn/core';
import { MASTER_PASSWORD } from '../../support/account';
import type { World } from '../guest/world';
import { edit, search, syncInTurn, titlesIn } from './steps';

export const MEMBER = 'ben@example.org';

async function addWithFile({ notes, attachments }: Core): Promise<[string, string]> {
  const id = await notes.create({ title: 'Trip', body: 'Go 東京 😀' });
  const content = [new TextEncoder().encode('a map')];
  return [id, (await attachments.attach(id, { filename: 'map.png', content })).id];
}

async function textOf({ attachments }: Core, fileId: string): Promise<string> {
  let text = '';
  for await (const bytes of attachments.read(fileId)) text += new TextDecoder().decode(bytes);
  return text;
}

export async function syncing(world: World): Promise<object> {
  const [phone, laptop] = [await world.signedIn(), await world.signedIn()];
  const [id, fileId] = await addWithFile(phone);
  await syncInTurn(phone, laptop);
  await edit(phone, id, () => 'Take the train');
  await edit(laptop, id, (body) => body.replace('Go', 'Ferry to'));
  await syncInTurn(laptop, phone, laptop);
  return {
    titles: await titlesIn(laptop),
    found: [await search(laptop, 'train'), await search(phone, 'ferry')],
    file: await textOf(laptop, fileId),
  };
}

export async function encryption(world: World): Promise<object> {
  const phone = await world.signedIn();
  const [id, fileId] = await addWithFile(phone);
  await edit(phone, id, (body) => body.replace('Go', 'Fly'));
  await phone.encryption.enable(MASTER_PASSWORD);
  await syncInTurn(phone);
  await phone.encryption.reencrypt(MASTER_PASSWORD);
  const laptop = await world.signedIn();
  await syncInTurn(phone, laptop);
  const whileLocked = await titlesIn(laptop);
  const refusal = await laptop.encryption.unlock('wrong').catch((error: unknown) => String(error));
  await laptop.encryption.unlock(MASTER_PASSWORD);
  await syncInTurn(laptop);
  await laptop.history.fetch(id);
  const version = (await laptop.history.list(id))[0];
  const link = await phone.publishing.publish(id);
  return {
    ...{ whileLocked, refusal, link },
    earlier: version && (await laptop.history.read(version.id))?.body,
    found: await search(laptop, '東京'),
    file: await textOf(laptop, fileId),
  };
}

/** A note that is large enough for chunks goes whole, and an edit of it as an outline. */
export async function chunks(world: World): Promise<object> {
  const phone = await world.signedIn();
  await phone.encryption.enable(MASTER_PASSWORD);
  const body = Array.from({ length: 2000 }, (_, line) => `Line ${line} 東京 😀`).join('\n');
  const id = await phone.notes.create({ title: 'Log', body });
  await syncInTurn(phone);
  const laptop = await world.signedIn();
  await laptop.encryption.unlock(MASTER_PASSWORD);
  await syncInTurn(laptop);
  await edit(phone, id, (text) => text.replace('Line 1000', 'Middle'));
  await syncInTurn(phone, laptop);
  const arrived = (await laptop.notes.read(id)).body;
  return { hasArrived: arrived === body.replace('Line 1000', 'Middle') };
}

export async function sharing(world: World, isEncrypted = false): Promise<object> {
  const [owner, member] = [await world.signedIn(), await world.signedIn(MEMBER)];
  if (isEncrypted)
    for (const core of [owner, member]) await core.encryption.enable(MASTER_PASSWORD);
  const id = await owner.notes.create({ title: 'Shop', body: 'milk 🥛\neggs' });
  await syncInTurn(owner, member);
  await owner.sharing.share(id, MEMBER, 'edit');
  await syncInTurn(owner, member);
  await edit(owner, id, (body) => `oat ${body}`);
  await edit(member, id, (body) => `${body}\nbread`);
  await syncInTurn(owner, member, owner);
  const bodies = [(await owner.notes.read(id)).body, (await member.notes.read(id)).body];
  await member.notes.markSeen([id]);
  const marks = [
    (await owner.notes.describe([id]))[0]?.isUnseen,
    (await member.notes.describe([id]))[0]?.isUnseen,
  ];
  await owner.sharing.unshare(id, MEMBER);
  await syncInTurn(owner, member);
  return { bodies, marks, afterRevoking: await titlesIn(member) };
}

export const encryptedSharing = (world: World): Promise<object> => sharing(world, true);
