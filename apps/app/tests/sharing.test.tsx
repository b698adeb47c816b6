import { openPorts } from '@shn/cli/platform';
import { createCore, type LiveSession } from '@shn/core';
import { screen, waitFor } from '@testing-library/react-native';
import { EMAIL } from '../../../tests/support/account';
import { newProfile, serve, type ServerProcess } from '../../../tests/support/command';
import {
  appBecomes,
  bridge,
  chooseFrom,
  find,
  go,
  press,
  pressTwice,
  startConnected,
  startNote,
  type,
  withCore,
} from './support/app';

const BEN = 'ben@example.org';

let server: ServerProcess;
beforeEach(async () => {
  server = await serve();
  await Promise.all([EMAIL, BEN].map((email) => server.addUser(email)));
});
/** An open socket would keep Jest from ending, were a test to fail. */
let session: LiveSession | null = null;
afterEach(() => {
  session?.leave();
  return server.stop();
});

async function bensLaptop() {
  const laptop = newProfile();
  await laptop.ok(['login', server.url, BEN]);
  return laptop;
}

test('checks 7 and 8: a note is shared, edited live by both, and revoked', async () => {
  const ben = await bensLaptop();
  await startConnected(server.url);
  await startNote('Trip', 'Go');
  await press('Back');
  await press(/^Trip/);
  await chooseFrom('Note actions', 'Share');
  await type('Email address', BEN);
  await press('Invite');
  await find(new RegExp(`^${BEN}`));
  await press('Done');
  await waitFor(() => expect(bridge().isLive).toBe(true));

  await ben.ok(['sync']);
  const id = (await ben.list())[0]?.id ?? '';
  // Ben's laptop does not sync from here on, so only the live socket can carry what follows.
  const ports = openPorts(ben.folder);
  const network = { ...ports.network, openSocket: (url: string) => new WebSocket(url) };
  const laptop = await createCore({ ...ports, network });
  const draft = await laptop.notes.open(id);
  session = await laptop.joinLive(draft);
  await screen.findByText(`Here now: ${BEN}`);
  draft.edit({ body: 'Now Go' });
  await screen.findByDisplayValue('Now Go');
  await type('Note text', 'Now Go west');
  await waitFor(() => expect(draft.getState().text.body).toBe('Now Go west'));
  await draft.close();

  await chooseFrom('Note actions', 'Share');
  await press(new RegExp(`^${BEN}`));
  await press('Revoke access');
  await waitFor(() => expect(screen.queryAllByText(BEN).length).toBe(0));
  await waitFor(() => expect(session?.getPeers()).toEqual([]));
  session?.leave();
  await laptop.close();
  await ben.ok(['sync']);
  // What he typed and never synced stays with him, as a note of his own.
  expect(await ben.list()).toEqual([expect.not.objectContaining({ id })]);
});

test('a double press on Revoke acts once, and shows no error', async () => {
  await bensLaptop();
  await startConnected(server.url);
  await startNote('Trip', 'Go');
  await chooseFrom('Note actions', 'Share');
  await type('Email address', BEN);
  await press('Invite');
  await press(new RegExp(`^${BEN}`));
  const unshare = await withCore(({ sharing }) => Promise.resolve(jest.spyOn(sharing, 'unshare')));

  await pressTwice('Revoke access');

  await waitFor(() => expect(screen.queryAllByText(BEN).length).toBe(0));
  expect(unshare).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a note that is shared for reading cannot be changed, and can be left', async () => {
  const ben = await bensLaptop();
  const id = await ben.ok(['add', 'Menu'], 'Soup');
  await ben.ok(['share', id, EMAIL]);
  expect(await ben.ok(['shares', id])).toBe(`${EMAIL}\tread`);
  await startConnected(server.url);
  await go('Shared with me');
  await press(/^Menu/);

  await screen.findByText(`Shared by ${BEN}, for reading only. It is not encrypted.`);
  await waitFor(() => expect(bridge().options.readOnly).toBe(true));
  await chooseFrom('Note actions', 'Leave this note');
  await press('Leave');
  await screen.findByText('Nothing is shared with you');

  expect((await ben.run(['unshare', id, EMAIL])).stderr).toContain('There is no such share');
});

test('what another changes in an open note is seen only once the app is in view', async () => {
  const ben = await bensLaptop();
  await startConnected(server.url);
  const id = await ben.ok(['add', 'Menu'], 'Soup');
  await ben.ok(['share', id, EMAIL]);
  const sync = () => withCore((core) => core.sync.now());
  const isUnseen = () => withCore(async ({ notes }) => (await notes.describe([id]))[0]?.isUnseen);
  await sync();
  await screen.findByLabelText('Changed since you last looked');

  await press(/^Menu/);
  await waitFor(async () => expect(await isUnseen()).toBe(false));

  appBecomes('background');
  await ben.ok(['write', id], 'Stew');
  await ben.ok(['sync']);
  await sync();
  await screen.findByText(/Stew/, { includeHiddenElements: true });
  expect(await isUnseen()).toBe(true);

  appBecomes('active');
  await waitFor(async () => expect(await isUnseen()).toBe(false));

  // The text shows a change sooner than the note's details tell of it.
  await withCore(({ notes }) => {
    jest.spyOn(notes, 'describe').mockReturnValueOnce(new Promise(() => undefined));
    return Promise.resolve();
  });
  await ben.ok(['write', id], 'Stew and pie');
  await ben.ok(['sync']);
  await sync();
  await screen.findByDisplayValue('Stew and pie');
  await press('Back');
  await waitFor(async () => expect(await isUnseen()).toBe(false));
});
