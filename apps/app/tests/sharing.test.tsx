import { screen, waitFor } from '@testing-library/react-native';
import { EMAIL } from '../../../tests/support/account';
import { newProfile, serve, type ServerProcess } from '../../../tests/support/command';
import {
  bridge,
  chooseFrom,
  find,
  go,
  press,
  startConnected,
  startNote,
  type,
} from './support/app';

const BEN = 'ben@example.org';

let server: ServerProcess;
beforeEach(async () => {
  server = await serve();
  await Promise.all([EMAIL, BEN].map((email) => server.addUser(email)));
});
afterEach(() => server.stop());

async function bensLaptop() {
  const laptop = newProfile();
  await laptop.ok(['login', server.url, BEN]);
  return laptop;
}

test('checks 7 and 8: a note is shared, edited by both, and revoked', async () => {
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
  await ben.ok(['write', id], 'Now Go');
  await type('Note text', 'Go west');
  await ben.ok(['sync']);
  await screen.findByDisplayValue('Now Go west');

  await chooseFrom('Note actions', 'Share');
  await press(new RegExp(`^${BEN}`));
  await press('Revoke access');
  await waitFor(() => expect(screen.queryByText(BEN)).toBeNull());
  await ben.ok(['sync']);
  expect(await ben.list()).toEqual([]);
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
