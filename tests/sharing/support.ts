import type { Permission } from '@shn/protocol';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { MASTER_PASSWORD } from '../support/account';
import { newToken } from '../support/api';
import { Device, syncInTurn } from '../support/device';
import { TestServer } from '../support/server';
import { quickCrypto } from '../support/quick-crypto';

export const [BEN, CLEO] = ['ben@example.org', 'cleo@example.org'];
export const FORMS = ['plain', 'encrypted'] as const;
export type Form = (typeof FORMS)[number];

export interface Company {
  server: TestServer;
  owner: Device;
  ben: Device;
  cleo: Device;
  noteId: string;
}

export async function newDevice(server: TestServer, email?: string): Promise<Device> {
  const device = await Device.local({ crypto: quickCrypto });
  await device.signIn(server, email);
  return device;
}

/** A further device of an account, up to date and unlocked. */
export async function anotherDevice(server: TestServer, email?: string): Promise<Device> {
  const device = await newDevice(server, email);
  await device.sync();
  if ((await device.encryptionStatus()).mode === 'locked') {
    await device.core.encryption.unlock(MASTER_PASSWORD);
    await device.sync();
  }
  return device;
}

/** Three accounts. The owner has the note "Trip", whose body is "Go", and has shared it as given. */
export async function company(
  form: Form,
  shares: { ben?: Permission; cleo?: Permission } = {},
): Promise<Company> {
  const server = await TestServer.start();
  for (const email of [BEN, CLEO]) await server.addUser(email);
  const [owner, ben, cleo] = [
    await newDevice(server),
    await newDevice(server, BEN),
    await newDevice(server, CLEO),
  ];
  if (form === 'encrypted') {
    for (const { core } of [owner, ben, cleo]) await core.encryption.enable(MASTER_PASSWORD);
  }
  const noteId = await owner.add('Trip', { body: 'Go' });
  if (shares.ben) await owner.core.sharing.share(noteId, BEN, shares.ben);
  if (shares.cleo) await owner.core.sharing.share(noteId, CLEO, shares.cleo);
  await syncInTurn(owner, ben, cleo);
  return { server, owner, ben, cleo, noteId };
}

export async function membersOf(device: Device, noteId: string): Promise<string[]> {
  const { members } = await device.core.sharing.describe(noteId);
  return members.map(({ email, permission }) => `${email} ${permission}`);
}

/** Puts the server on a loopback port for the rest of the test, and returns its address. */
export function listen(server: TestServer): Promise<string> {
  onTestFinished(() => server.close());
  return server.app.listen({ host: '127.0.0.1', port: 0 });
}

export interface RawSocket {
  socket: WebSocket;
  heard: string[];
  closed: Promise<number>;
}

/** Says hello, and returns once the server has answered or hung up. */
export async function openSocket(url: string, hello: object): Promise<RawSocket> {
  const socket = new WebSocket(url);
  onTestFinished(() => socket.terminate());
  const heard: string[] = [];
  socket.on('message', (frame: Buffer) => heard.push(frame.toString()));
  const closed = once(socket, 'close').then(([code]) => code as number);
  await once(socket, 'open');
  socket.send(JSON.stringify(hello));
  await Promise.race([once(socket, 'message'), closed]);
  return { socket, heard, closed };
}

export async function joinRelay(
  server: TestServer,
  url: string,
  noteId: string,
  email: string,
  rosterSerial: number,
): Promise<RawSocket> {
  const token = await newToken(server, email);
  return openSocket(`${url}/api/live/${noteId}`, { token, rosterSerial });
}

export interface Household extends Omit<Company, 'noteId'> {
  homeId: string;
  recipesId: string;
  /** "Shopping", whose body is "Milk", in Home. */
  listId: string;
  /** "Soup", whose body is "Leeks", in Home/Recipes. */
  soupId: string;
}

export async function acceptAll(device: Device): Promise<void> {
  await device.sync();
  for (const { id } of await device.core.invitations.list())
    await device.core.invitations.accept(id);
  await device.sync();
}

/** Three accounts. The owner has shared the notebook Home as given, and the members have accepted it. */
export async function household(
  form: Form,
  shares: { ben?: Permission; cleo?: Permission } = { ben: 'edit', cleo: 'read' },
): Promise<Household> {
  const { server, owner, ben, cleo } = await company(form);
  const homeId = await owner.core.notebooks.create('Home');
  const recipesId = await owner.core.notebooks.create('Recipes', homeId);
  const listId = await owner.add('Shopping', { body: 'Milk', notebookId: homeId });
  const soupId = await owner.add('Soup', { body: 'Leeks', notebookId: recipesId });
  if (shares.ben) await owner.core.sharing.share(homeId, BEN, shares.ben);
  if (shares.cleo) await owner.core.sharing.share(homeId, CLEO, shares.cleo);
  await owner.sync();
  for (const member of [ben, cleo]) await acceptAll(member);
  return { server, owner, ben, cleo, homeId, recipesId, listId, soupId };
}

/** Each note outside Trash, as `Notebook/Title`. */
export async function shelfOf(device: Device): Promise<string[]> {
  const notes = await device.core.notes.list({ scope: { kind: 'all' } });
  const details = await device.core.notes.describe(notes.map(({ id }) => id));
  return details.map(({ notebook, title }) => [...(notebook?.path ?? []), title].join('/')).sort();
}
