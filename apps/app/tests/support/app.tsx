import type { Core } from '@shn/core';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { join } from 'node:path';
import { AppState, DeviceEventEmitter, Modal } from 'react-native';
import { EMAIL, PASSWORD } from '../../../../tests/support/account';
import { holdSession } from '../../src/core/hold-session';
import { keyboardHeight } from '../native/keyboard-controller';
import type { Bridge } from '../native/PageWebView';
import { resetViewControllers } from '../native/view-controllers';

type Name = string | RegExp;

/** Starts the whole app. Unlike `renderRouter` it keeps real timers, which a real server needs. */
export function launch(location = '/'): void {
  resetViewControllers();
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  render(
    <ExpoRoot context={getMockContext(join(__dirname, '../../src/app'))} location={location} />,
    { unstable_validateStringsRenderedWithinText: true },
  );
}

const isSheetLeaving = () => screen.queryByTestId('leaving sheet') !== null;

/** A sheet that is on its way out still covers the screen. */
function expectNoSheetLeaving() {
  if (isSheetLeaving()) throw new Error('A sheet is still leaving');
}

export const find = (name: Name, role = 'button'): ReturnType<typeof screen.findByRole> =>
  waitFor(() => {
    expectNoSheetLeaving();
    return screen.getByRole(role, { name });
  });

/** If the press closes a sheet, this waits until that has gone. */
export async function press(name: Name, role?: string): Promise<void> {
  fireEvent.press(await find(name, role), { nativeEvent: {} });
  if (isSheetLeaving()) await waitFor(expectNoSheetLeaving, { interval: 10 });
}

/** So quickly that the screen is not drawn in between. */
export async function pressTwice(name: Name, role?: string): Promise<void> {
  const button = await find(name, role);
  act(() => {
    fireEvent.press(button, { nativeEvent: {} });
    fireEvent.press(button, { nativeEvent: {} });
  });
}

export async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function chooseFrom(menu: string, item: string): Promise<void> {
  await press(menu);
  await press(item, 'menuitem');
}

/** Android's Back. A modal takes it for itself. */
export function pressBack(): void {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  if (modal) fireEvent(modal, 'requestClose');
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function appBecomes(state: 'active' | 'background'): void {
  AppState.currentState = state;
  act(() => DeviceEventEmitter.emit('appState', state));
}

/** Puts the app in the background, and brings it back so much later. */
export function leaveAndReturn(milliseconds: number): void {
  appBecomes('background');
  const later = Date.now() + milliseconds;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(later);
  appBecomes('active');
  clock.mockRestore();
}

/** Shows a notebook, a tag, Trash or All notes. */
export async function go(place: string): Promise<void> {
  await press('Notebooks and tags');
  await press(new RegExp(`^${place}, `));
}

/** Leaves the drawer open, as Welcome does. */
export async function startLocally(): Promise<void> {
  launch();
  await press('Use locally');
}

export async function startConnected(url: string): Promise<void> {
  launch();
  await press('Connect server');
  await type('Server URL', url);
  await type('Email', EMAIL);
  await type('Password', PASSWORD);
  await press('Sign in');
  await find('Synced');
  await press(/^All notes, /);
}

/** From the open drawer. */
export async function createNotebook(name: string): Promise<void> {
  await press('New notebook');
  await type('Name', name);
  await press('Create');
  await screen.findByText('No notes yet');
  await find(name, 'heading');
}

/** Leaves the note open. */
export async function startNote(title: string, body: string): Promise<void> {
  await press('New note');
  await type('Title', title);
  await type('Note text', body);
}

export const KEYBOARD_HEIGHT = 336;

/** Brings up the keyboard, and with it the toolbar. */
export async function tapInText(): Promise<void> {
  fireEvent(await screen.findByLabelText('Note text'), 'focus');
  act(() => keyboardHeight.set(KEYBOARD_HEIGHT));
}

/** Changes or reads the notes behind the screens' back, as a sync does. */
export async function withCore<Result>(work: (core: Core) => Promise<Result>): Promise<Result> {
  const hold = holdSession();
  try {
    const { core } = await hold.session;
    return await act(() => work(core));
  } finally {
    await hold.release();
  }
}

/** What the app has handed to the editor. */
export function bridge(): Bridge {
  return screen.getByLabelText('Note text').props.bridge as Bridge;
}
