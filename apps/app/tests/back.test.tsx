import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { chooseFrom, find, press, pressBack, startLocally, startNote } from './support/app';

const isShown = (name: string | RegExp) => screen.queryByRole('button', { name }) !== null;

test('Back closes the dialog, then the drawer', async () => {
  await startLocally();
  await press('New notebook');
  await find('Create');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect([isShown('Create'), isShown('New notebook')]).toEqual([false, true]);

  pressBack();
  await waitFor(() =>
    expect([isShown('New notebook'), isShown('New note')]).toEqual([false, true]),
  );
});

test('Back within the autosave delay keeps every character, and ends a selection', async () => {
  await startLocally();
  await press(/^All notes, /);
  await startNote('Quick', 'thought');

  pressBack();
  await waitFor(async () => expect(await find(/^Quick/)).toHaveTextContent(/thought/));

  await chooseFrom('List actions', 'Select notes');
  await find('Stop selecting');
  pressBack();
  expect([isShown('Stop selecting'), isShown(/^Quick/)]).toEqual([false, true]);
});
