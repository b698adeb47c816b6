import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { EMAIL, MASTER_PASSWORD } from '../../../tests/support/account';
import {
  newProfile,
  serve,
  type Profile,
  type ServerProcess,
} from '../../../tests/support/command';
import { wordsOnDisk } from '../../../tests/support/server-bytes';
import { phone, setAirplaneMode } from './native/phone';
import {
  bridge,
  chooseFrom,
  createNotebook,
  find,
  go,
  launch,
  press,
  startConnected,
  startLocally,
  startNote,
  type,
} from './support/app';

test('check 1: a local note survives a restart, with no network call', async () => {
  await startLocally();
  await createNotebook('Work');
  await startNote('Agenda', 'Budget first');
  await press('Back');
  await screen.findByText('Budget first');

  screen.unmount();
  launch();
  await go('Work');
  await press(/^Agenda/);

  expect(await screen.findByLabelText('Note text')).toHaveDisplayValue('Budget first');
  expect(phone.calls).toEqual([]);
});

test('check 2: Preview is asked to render the heading and the table', async () => {
  const markdown = '# A\n\n| x | y |\n| - | - |\n| 1 | 2 |';
  await startLocally();
  await press(/^All notes, /);
  await startNote('Table', markdown);
  expect(bridge().options.mode).toBe('edit');

  await chooseFrom('View: Edit', 'Preview');

  await waitFor(() => expect(bridge().options.mode).toBe('preview'));
  expect(await bridge().load()).toBe(markdown);
});

test('check 10: a deleted note is restored to its notebook', async () => {
  await startLocally();
  await createNotebook('Work');
  await startNote('Agenda', 'Budget first');
  await chooseFrom('Note actions', 'Move to Trash');
  await screen.findByText('No notes yet');

  await go('Trash');
  await press(/^Agenda/);
  await press('Restore');
  await screen.findByText('Trash is empty');
  await go('Work');

  expect(await find(/^Agenda/)).toHaveTextContent(/Budget first/);
});

describe('with a server', () => {
  let server: ServerProcess;
  let laptop: Profile;
  let noteId: string;

  beforeEach(async () => {
    server = await serve();
    await server.addUser(EMAIL);
    laptop = newProfile();
    await laptop.ok(['login', server.url, EMAIL]);
    noteId = await laptop.ok(['add', 'Trip'], 'Go');
    await laptop.ok(['sync']);
    await startConnected(server.url);
  });
  afterEach(() => server.stop());

  async function editInAirplaneMode(body: string) {
    act(() => setAirplaneMode(true));
    await press(/^Trip/);
    await type('Note text', body);
    await screen.findByText(/Pending$/);
  }

  test('check 3: an offline edit is pending, then synced when the network is back', async () => {
    await editInAirplaneMode('Go by train');
    await press('Back');
    await screen.findByText('Offline – changes saved locally');
    await screen.findByLabelText('Pending');

    act(() => setAirplaneMode(false));

    await press('Notebooks and tags');
    await find('Synced');
    await laptop.ok(['sync']);
    expect(await laptop.ok(['cat', noteId])).toBe('Go by train');
  });

  test('check 4: two offline edits give one conflict copy, and neither is lost', async () => {
    await editInAirplaneMode('Go by ferry');
    await laptop.ok(['write', noteId], 'Go by train');
    await laptop.ok(['sync']);

    act(() => setAirplaneMode(false));

    await screen.findByDisplayValue('Go by train');
    await press('Back');
    await press('Notebooks and tags');
    await press('Conflicts, 1 note');
    expect(await find(/^Trip \(conflict \d{4}-\d\d-\d\d\)/)).toHaveTextContent(/Go by ferry/);
  });

  test('check 5: encryption reaches its total, and the server holds only cipher text', async () => {
    await find(/^Trip/);
    expect(wordsOnDisk(server.dataFolder, ['Trip'])).toEqual(['Trip']);
    await press('Notebooks and tags');
    await press('Settings');
    await press(/^Encryption/);
    await type('Master password', 'p1');
    await type('Repeat password', 'p1');

    await press('Turn on encryption');

    await screen.findByText('2/2 items encrypted');
    await waitFor(() => expect(wordsOnDisk(server.dataFolder, ['Trip'])).toEqual([]));
  });

  test('check 6: a wrong master password leaves the notes locked', async () => {
    await laptop.ok(['encryption', 'enable']);
    await laptop.ok(['add', 'Diary']);
    await laptop.ok(['sync']);

    await type('Master password or recovery key', 'guess');
    await press('Unlock');
    await screen.findByText('Incorrect master password');
    await press('Back');
    await press(/^2 locked notes/);
    expect(screen.queryByText('Diary', { includeHiddenElements: true })).toBeNull();

    await type('Master password or recovery key', MASTER_PASSWORD);
    await press('Unlock');
    await find(/^Diary/);
  });

  test('pulling the list down syncs', async () => {
    await find(/^Trip/);
    phone.calls.length = 0;

    fireEvent(screen.getByTestId('note-list'), 'refresh');

    await waitFor(() => expect(phone.calls).toEqual([expect.stringContaining('/api/items/delta')]));
  });
});
