import type { Core } from '@shn/core';
import { screen, waitFor } from '@testing-library/react-native';
import { holdSession } from '../src/core/hold-session';
import { chooseFrom, find, press, startLocally, startNote } from './support/app';

const FAILED = 'Your notes cannot be shown';
const IO_ERROR = new Error('disk I/O error');
const failures = () => screen.queryAllByText(FAILED, { includeHiddenElements: true }).length;

let core: Core;
let release: () => Promise<boolean>;

beforeEach(async () => {
  // React reports each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  await startLocally();
  await press(/^All notes, /);
  const hold = holdSession();
  ({ core } = await hold.session);
  release = hold.release;
});
afterEach(() => release());

test('the sidebar fails alone, and comes back with Try again', async () => {
  const count = core.notes.count.bind(core.notes);
  const failing = jest
    .spyOn(core.notes, 'count')
    .mockImplementation((scope) =>
      scope.kind === 'trash' ? Promise.reject(IO_ERROR) : count(scope),
    );
  await core.notes.create({ title: 'Still here' });

  await find(/^Still here/);
  await waitFor(() => expect(failures()).toBe(1));
  failing.mockRestore();
  await press('Notebooks and tags');
  await press('Try again');

  expect(await find('All notes, 1 note')).toBeOnTheScreen();
});

test('the list fails alone, and still leads to the sidebar', async () => {
  const list = jest.spyOn(core.notes, 'list').mockRejectedValue(IO_ERROR);
  await core.notes.create({ title: 'Hidden' });

  await screen.findByText(/disk I\/O error/);
  await press('Notebooks and tags');
  await press('All notes, 1 note');
  list.mockRestore();
  await press('Try again');

  expect(await find(/^Hidden/)).toBeOnTheScreen();
});

test('an open note that fails has saved what was typed', async () => {
  await startNote('Draft', 'not saved yet');
  const describe = jest.spyOn(core.notes, 'describe').mockRejectedValue(IO_ERROR);
  await core.notes.create({ title: 'Another' });

  await screen.findByText(FAILED);
  expect(failures()).toBe(1);
  describe.mockRestore();
  await press('Try again');

  expect(await screen.findByLabelText('Note text')).toHaveDisplayValue('not saved yet');
});

test('a dialog fails alone', async () => {
  await core.notes.create({ title: 'Soup' });
  await press(/^Soup/);
  await screen.findByLabelText('Note text');
  jest.spyOn(core.notes, 'describe').mockRejectedValueOnce(IO_ERROR);
  await chooseFrom('Note actions', 'Edit tags');

  await press('Try again');

  expect(await screen.findByLabelText('Find or create a tag')).toBeOnTheScreen();
  expect(failures()).toBe(0);
});

test('a query that no pane shows takes nothing down, and is read again', async () => {
  const alarms = jest.spyOn(core.reminders, 'alarms').mockRejectedValueOnce(IO_ERROR);
  await core.notes.create({ title: 'First' });
  await find(/^First/);
  await core.notes.create({ title: 'Second' });

  await find(/^Second/);
  expect([failures(), alarms.mock.calls.length > 1]).toEqual([0, true]);
});
