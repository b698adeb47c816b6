import { changeAccount, findUser } from '@shn/server';
import type { Item } from '@shn/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { readLink } from '../sharing/read-link';
import { anotherDevice, BEN, CLEO, company, FORMS, membersOf } from '../sharing/support';
import { EMAIL } from '../support/account';
import { itemWrite, signedInApi } from '../support/api';
import type { TestServer } from '../support/server';

/** Returns the account's id. */
async function setDisabled({ context }: TestServer, email: string, isDisabled: boolean) {
  const userId = (await findUser(context.db, email))?.id ?? '';
  await changeAccount(context, userId, { isDisabled });
  return userId;
}

test.each(FORMS)('a disabled account’s %s link and its files do not answer', async (form) => {
  const { server, owner, noteId } = await company(form);
  const fileId = await owner.attach(noteId, Buffer.from('A map'));
  const url = await owner.core.publishing.publish(noteId);
  const page = url.replace(/#.*/, '');
  const addresses = [page, `${page}/files/${fileId}${form === 'plain' ? '' : '-sealed'}`];

  await setDisabled(server, EMAIL, true);

  for (const address of addresses) expect((await server.fetch(address)).status).toBe(404);
  await setDisabled(server, EMAIL, false);
  expect(await readLink(server, url)).toContain('Trip');
});

test('a disabled account cannot be invited, by the app, a script or a roster', async () => {
  const { server, owner, noteId } = await company('plain', { cleo: 'read' });
  const userId = await setDisabled(server, BEN, true);
  const script = await signedInApi(server);

  const invitation = owner.core.sharing.share(noteId, BEN, 'read');
  await expect(invitation).rejects.toMatchObject({ code: 'unknown-recipient' });
  const share = { noteId, type: 'user', recipientEmail: BEN };
  expect((await script('POST', '/shares', share)).statusCode).toBe(404);
  const { roster } = (await script('GET', `/items/${noteId}`)).json<Item>();
  const members = [{ ...roster?.members[0], userId, email: BEN, shareId: randomUUID() }];
  const write = itemWrite({ roster: { ...roster, members } });
  expect((await script('PUT', '/items/other', write)).statusCode).toBe(200);

  await setDisabled(server, BEN, false);
  expect(await (await anotherDevice(server, BEN)).titles()).toEqual([]);
});

test('a disabled account keeps the shares that it had', async () => {
  const { server, owner, noteId } = await company('plain', { ben: 'edit' });
  await setDisabled(server, BEN, true);

  await owner.core.sharing.share(noteId, CLEO, 'read');

  expect(await membersOf(owner, noteId)).toEqual([`${BEN} edit`, `${CLEO} read`]);
});
