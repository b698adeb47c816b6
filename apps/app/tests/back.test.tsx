import { addDays, localDate } from '@shn/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { dayInWords } from '../src/i18n/dates';
import { pressNotification } from './native/expo-notifications';
import { phone } from './native/phone';
import {
  bridge,
  chooseFrom,
  find,
  launch,
  press,
  pressBack,
  startLocally,
  startNote,
  type,
} from './support/app';

const isShown = (name: string | RegExp) => screen.queryByRole('button', { name }) !== null;
const onAndroid = Platform.OS === 'android' ? test : () => undefined;
const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
beforeEach(() => exit.mockClear());

/** iOS has no Back key, only the arrow in each screen's bar. */
const goBack = async () => (Platform.OS === 'android' ? pressBack() : press('Back'));

async function startAtList() {
  await startLocally();
  await press(/^All notes, /);
}

onAndroid('Back closes the dialog, then the drawer, and only then exits', async () => {
  await startLocally();
  await press('New notebook');
  await find('Create');

  pressBack();
  expect([isShown('Create'), isShown('New notebook')]).toEqual([false, true]);

  pressBack();
  await waitFor(() =>
    expect([isShown('New notebook'), isShown('New note')]).toEqual([false, true]),
  );
  expect(exit).not.toHaveBeenCalled();

  pressBack();
  expect(exit).toHaveBeenCalledTimes(1);
});

test('Back within the autosave delay keeps every character', async () => {
  await startAtList();
  await startNote('Quick', 'thought');

  await goBack();

  await waitFor(async () => expect(await find(/^Quick/)).toHaveTextContent(/thought/));
});

test('Back returns from every screen, and note by note along followed links', async () => {
  await startAtList();
  for (const place of [/^Daily/, /^Boards/, /^Reminders/, /^Graph/, 'Settings']) {
    await press('Notebooks and tags');
    await press(place);
    await find('Back');
    for (const inner of place === 'Settings'
      ? [/^Encryption/, /^Import and export/, 'Connect server']
      : []) {
      await press(inner);
      await waitFor(() => expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull());
      await goBack();
      await find('Settings', 'heading');
    }
    await goBack();
    await find('New note');
  }

  await startNote('First', '[[Second]]');
  act(() => bridge().openLink({ kind: 'title', title: 'Second' }));
  await press('Create note');
  await screen.findByDisplayValue('Second');
  await chooseFrom('Note actions', 'History');
  await find('History', 'heading');
  for (const title of ['Second', 'First']) {
    await goBack();
    await screen.findByDisplayValue(title);
  }
  await goBack();
  await find('New note');
  expect(exit).not.toHaveBeenCalled();
});

onAndroid('Back leaves slides, the found note, a selection and the search, in turn', async () => {
  await startAtList();
  await startNote('Talk', 'Hello');
  pressBack();
  await type('Search notes', 'hello');
  await screen.findByTestId('found');
  await press(/^Talk/);
  await chooseFrom('Note actions', 'Present');
  await screen.findByLabelText('Slides page');

  pressBack();
  await waitFor(() => expect(screen.queryByLabelText('Slides page')).toBeNull());
  pressBack();
  fireEvent(await find(/^Talk/), 'longPress');
  await find('Stop selecting');
  pressBack();
  expect([isShown('Stop selecting'), isShown('Clear search')]).toEqual([false, true]);
  pressBack();

  expect(screen.getByLabelText('Search notes')).toHaveDisplayValue('');
  expect(exit).not.toHaveBeenCalled();
});

onAndroid('entered from the share sheet, Back exits without looping', async () => {
  await startAtList();
  screen.unmount();
  phone.received = [{ shareType: 'text', value: 'Call the plumber' }];
  launch('/capture');
  await press('Save note');
  await screen.findByLabelText('Note text');

  pressBack();

  expect(exit).toHaveBeenCalledTimes(1);
});

onAndroid('entered from a notification, Back leads to the list and then exits', async () => {
  await startAtList();
  await startNote('Call', 'the plumber');
  await chooseFrom('Note actions', 'Remind me');
  await press(dayInWords(addDays(localDate(new Date()), 1)));
  await press('Save');
  await waitFor(() => expect(phone.notifications).toHaveLength(1));
  screen.unmount();
  pressNotification();
  launch();
  await screen.findByDisplayValue('Call');

  pressBack();
  await find('New note');
  pressBack();

  expect([exit.mock.calls.length, phone.lastPress]).toEqual([1, null]);
});
