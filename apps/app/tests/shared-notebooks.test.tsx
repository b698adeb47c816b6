import { openPorts } from '@shn/cli/platform';
import { createCore, type Core } from '@shn/core';
import type { Permission } from '@shn/protocol';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { EMAIL, MASTER_PASSWORD } from '../../../tests/support/account';
import { newProfile, serve, type ServerProcess } from '../../../tests/support/command';
import { chooseFrom, find, go, press, pressBack, pressTwice } from './support/app';
import { startConnected, type, withCore } from './support/app';

const BEN = 'ben@example.org';
const CLEO = 'cleo@example.org';
const INVITATION = `Ben Ray (${BEN}) invites you to the notebook “Home”.`;

let server: ServerProcess;
let ben: Core;
beforeEach(async () => {
  server = await serve();
  await Promise.all([EMAIL, BEN].map((email) => server.addUser(email)));
  const laptop = newProfile();
  await laptop.ok(['login', server.url, BEN]);
  ben = await createCore(openPorts(laptop.folder));
  await ben.people.setOwnName('Ben Ray');
  await startConnected(server.url);
});
afterEach(async () => {
  await ben.close();
  await server.stop();
});

async function syncBoth() {
  await ben.sync.now();
  await withCore(({ sync }) => sync.now());
}

async function beInvited(permission: Permission) {
  const homeId = await ben.notebooks.create('Home');
  const listId = await ben.notes.create({ title: 'Shopping', notebookId: homeId });
  await ben.sharing.share(homeId, EMAIL, permission);
  await syncBoth();
  await screen.findByText(INVITATION);
  return { homeId, listId };
}

async function join(permission: Permission) {
  const ids = await beInvited(permission);
  await pressTwice('Accept');
  await press('Open');
  await find(/^Shopping/);
  return ids;
}

/** The labels of a menu, which is closed again. */
async function offeredBy(button: string): Promise<string[]> {
  await press(button);
  const items = await screen.findAllByRole('menuitem');
  const labels = items.map(
    (item) =>
      item.findAll(({ props }) => typeof props.children === 'string')[0]?.props.children as string,
  );
  pressBack();
  return labels;
}

test('a reader is offered nothing that would fail, and is told of losing the notebook', async () => {
  const { homeId, listId } = await join('read');

  await screen.findByText(`Shared by Ben Ray (${BEN}), for reading only. It is not encrypted.`);
  expect(screen.queryByRole('button', { name: /^New (note|to-do)$/ })).toBeNull();
  const offered = await offeredBy('List actions');
  expect(offered.slice(offered.indexOf('Share notebook'))).toEqual([
    'Share notebook',
    'Move to',
    expect.stringMatching(/^Export/),
    'Leave this notebook',
  ]);
  await press(/^Shopping/);
  expect((await offeredBy('Note actions')).join()).not.toMatch(/Move|Leave|Turn into/);

  await ben.trash.put({ noteIds: [listId] });
  await syncBoth();
  await screen.findByText('This note is in Trash.');
  expect(screen.queryByRole('button', { name: /^(Restore|Delete permanently)$/ })).toBeNull();
  await press('Back');

  await ben.sharing.unshare(homeId, EMAIL);
  await syncBoth();
  await screen.findByText('“Home” is no longer shared with you.');
  await screen.findByText('This notebook is not here');
});

test('a move leaves out the notes and the notebooks that may only be read', async () => {
  await join('read');
  await withCore(async ({ notebooks, notes }) => {
    await notebooks.create('Work');
    await notes.create({ title: 'Mine' });
  });
  await go('All notes');
  await chooseFrom('List actions', 'Select notes');
  await press('Select all');
  await screen.findByText('2 selected');
  await waitFor(async () => expect(await find('Actions for the selection')).toBeEnabled());
  await press('Actions for the selection');
  await screen.findAllByText('Only 1 of 2: the rest are other people’s.');
  await press('Move to notebook', 'menuitem');

  await find('Work', 'menuitem');
  expect(screen.queryByRole('menuitem', { name: 'Home' })).toBeNull();
  await press('Work', 'menuitem');
  await go('Work');
  await find(/^Mine/);
});

test('an editor trashes and restores, deletes only their own for good, and leaves', async () => {
  await join('edit');
  await press(/^Shopping/);
  await chooseFrom('Note actions', 'Move to Trash');
  await withCore(async ({ notes, trash }) =>
    trash.put({ noteIds: [await notes.create({ title: 'Mine' })] }),
  );

  await go('Trash');
  await chooseFrom('List actions', 'Empty Trash');
  await screen.findByText(/What is from other people’s notebooks stays/);
  await press('Empty Trash');
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Mine/ })).toBeNull());
  await press(/^Shopping/);
  await find('Restore');
  expect(screen.queryByRole('button', { name: 'Delete permanently' })).toBeNull();
  await press('Restore');

  await go('Home');
  await find(/^Shopping/);
  await chooseFrom('List actions', 'Leave this notebook');
  await press('Leave');
  await find('All notes', 'heading');
  expect(await withCore(({ notebooks }) => notebooks.list())).toEqual([]);
});

test('an invitation is declined, and its sender blocked and unblocked', async () => {
  const { homeId } = await beInvited('edit');
  const answer = async (button: string) => {
    await press(button);
    await screen.findByText(/^(Decline|Block) this/);
    fireEvent.press(screen.getByRole('button', { name: button, disabled: false }));
    await waitFor(() => expect(screen.queryByText(/invites you/)).toBeNull());
  };
  const inviteAgain = () => ben.sharing.share(homeId, EMAIL, 'edit');

  await answer('Decline');
  await inviteAgain();
  await syncBoth();
  await answer('Block');
  await expect(inviteAgain()).rejects.toMatchObject({ code: 'cannot-share' });

  await press('Notebooks and tags');
  await press('Settings');
  await press(/^Account/);
  await pressTwice('Unblock');
  await screen.findByText(/^Nobody is blocked/);
  await inviteAgain();
});

test('sharing a notebook first lists what is shared in it, and offers people by name', async () => {
  await server.addUser(CLEO);
  const noteId = await withCore(async ({ notebooks, notes, sharing, sync }) => {
    const id = await notes.create({ title: 'Trip', notebookId: await notebooks.create('Home') });
    for (const email of [BEN, CLEO]) await sharing.share(id, email, 'read');
    await sync.now();
    return id;
  });
  await go('Home');

  await chooseFrom('List actions', 'Share notebook');
  await screen.findByText(/The note “Trip”: Ben Ray \(ben@example.org\), cleo@example.org/);
  await press('Continue');
  await find(CLEO);
  await type('Email address', 'ray');
  expect(screen.queryByRole('button', { name: CLEO })).toBeNull();
  await press(/^Ben Ray/);
  await press('Invite');

  await find(`Ben Ray (${BEN})`);
  expect(screen.queryByText('Public link')).toBeNull();
  await waitFor(async () =>
    expect(await withCore(({ sharing }) => sharing.describe(noteId))).toMatchObject({
      within: { title: 'Home' },
      members: [{ email: BEN }],
    }),
  );
});

test('removing a member shows the re-encryption until it is done', async () => {
  await ben.encryption.enable(MASTER_PASSWORD);
  await server.addUser(CLEO);
  const cleo = newProfile();
  await cleo.ok(['login', server.url, CLEO]);
  await cleo.ok(['encryption', 'enable']);
  await withCore(async ({ encryption, notebooks, notes, sharing, sync }) => {
    await encryption.enable(MASTER_PASSWORD);
    const notebookId = await notebooks.create('Home');
    for (const title of ['Shopping', 'Soup']) await notes.create({ title, notebookId });
    for (const email of [BEN, CLEO]) await sharing.share(notebookId, email, 'edit');
    await sync.now();
  });
  await go('Home');
  await chooseFrom('List actions', 'Share notebook');
  await press(new RegExp(`^${CLEO}`));

  await press('Revoke access');

  await screen.findByText(/^Re-encrypting with a new key: 0 of /);
  await waitFor(() => expect(screen.queryByText(/^Re-encrypting/)).toBeNull());
});
