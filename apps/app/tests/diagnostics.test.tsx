import { systemClock } from '@shn/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { holdSession } from '../src/core/hold-session';
import { CHECKS } from '../src/diagnostics/checks';
import { TIME_LIMIT_SECONDS } from '../src/diagnostics/run-check';
import { check } from '../src/i18n/en/diagnostics';
import * as databases from '../src/platform/database';
import { log } from '../src/platform/log';
import { removeAllScratch, withScratch } from '../src/platform/scratch';
import { secrets } from '../src/platform/secrets';
import { pathOf } from './native/documents';
import { fire } from './native/expo-notifications';
import { editorCalls, renderer, resetRenderer, type Bridge } from './native/PageWebView';
import { phone } from './native/phone';
import { find, launch, press, startLocally } from './support/app';

const NAMES = Object.values(check.names);

beforeEach(() => {
  resetRenderer();
  phone.allowsExactAlarms = true;
});
const spies: jest.SpyInstance[] = [];
afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

const scratch = () => readdirSync(join(phone.cache, 'scratch'));
const trial = () => phone.notifications.find(({ identifier }) => identifier?.startsWith('trial'));
const passed = () => NAMES.filter((name) => screen.queryByLabelText(`${name}, Passed`));

async function openCheck() {
  await startLocally();
  await press('Settings');
  await press(/^Check this phone/);
}

/** The stand-in for the editor's page leaves printing to the test. */
async function letEditorPrint() {
  await waitFor(() => expect(editorCalls.at(-1)?.[0]).toBe('preparePrint'), { timeout: 60_000 });
  const page = screen.getByLabelText('Note text', { includeHiddenElements: true });
  act(() => {
    (page.props.bridge as Bridge).onPrintable({ html: 'url(data:font/woff2;base64,AA)' });
  });
}

async function letNotificationArrive() {
  await waitFor(() => expect(trial()).toBeDefined());
  const request = trial();
  if (request) await act(() => fire(request));
  await find('Run again');
}

async function shared(button: string | RegExp) {
  await press(button);
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  return readFileSync(pathOf(phone.shared[0]?.uri ?? ''), 'utf8');
}

test("every check passes, leaves the user's data and reminders alone, and is reported", async () => {
  await openCheck();
  const { session, release } = holdSession();
  const { notes, reminders } = (await session).core;
  // The screens go on holding it.
  await release();
  const id = await notes.create({ title: 'Dentist', body: 'Bring the card' });
  await reminders.set(id, new Date('2099-01-01'));
  await waitFor(() => expect(phone.notifications).toHaveLength(1));
  await secrets.set('session', 'mine');
  const own = async () => ({
    notes: await notes.list({ scope: { kind: 'all' } }),
    files: readdirSync(phone.folder, { recursive: true }),
    keychain: [...phone.keychain],
    alarms: [...phone.alarms],
  });
  const before = await own();
  const opening = jest.spyOn(CHECKS, 'database');
  spies.push(opening);

  const button = await find('Run checks');
  act(() => [1, 2].forEach(() => fireEvent.press(button)));
  await letEditorPrint();
  await letNotificationArrive();

  expect(passed()).toEqual(NAMES);
  expect(screen.getByText('Every check passed.')).toBeTruthy();
  expect(screen.queryByText(/^Reminder: /)).toBeNull();
  expect(opening).toHaveBeenCalledTimes(1);
  expect(await own()).toEqual(before);
  expect([scratch(), phone.presented, phone.calls]).toEqual([[], [], []]);
  const report = await shared('Share report');
  expect(report).toMatch(/^Self Hosted Notes .*\nSystem: .*\nEngine: .*/);
  expect(report.match(/: passed$/gm)).toHaveLength(NAMES.length);
  expect(report).not.toMatch(/Dentist|card|mine/);
});

test('a broken module fails its own row only, with the cause', async () => {
  await openCheck();
  spies.push(jest.spyOn(secrets, 'get').mockRejectedValue(new Error('Keystore is locked')));

  await press('Run checks');
  await letEditorPrint();
  await letNotificationArrive();

  expect(screen.getByLabelText(/^Keychain, Failed, .*Keystore is locked$/)).toBeTruthy();
  expect(passed()).toEqual(NAMES.filter((name) => name !== 'Keychain'));
  expect([scratch(), [...phone.keychain]]).toEqual([[], []]);
  expect(await shared('Share report')).toMatch(/^keychain: FAILED: .*Keystore is locked$/m);
});

test('a check that hangs and a notification that never comes time out, and stop no other', async () => {
  await openCheck();
  const hanging = jest.spyOn(databases, 'openDatabase');
  hanging.mockReturnValueOnce(new Promise(() => undefined));
  const timers = jest.spyOn(systemClock, 'after');
  spies.push(hanging, timers);
  const runOutOfTime = () =>
    act(() =>
      timers.mock.calls
        .filter(([ms]) => ms === TIME_LIMIT_SECONDS * 1000)
        .at(-1)?.[1](),
    );

  await press('Run checks');
  await screen.findByLabelText('Database, Checking');
  runOutOfTime();
  await letEditorPrint();
  await waitFor(() => expect(trial()).toBeDefined());
  runOutOfTime();

  await screen.findByLabelText(/^Notifications, Failed, It did not arrive/);
  expect(screen.getByLabelText(/^Database, Failed, No answer within/)).toBeTruthy();
  expect(passed()).toEqual(NAMES.slice(1, -1));
  await waitFor(() => expect([scratch(), phone.notifications]).toEqual([[], []]));
});

test('a missing permission is shown as such, with what to do', async () => {
  phone.allowsExactAlarms = false;
  phone.allowsNotifications = Platform.OS === 'android';
  await openCheck();

  await press('Run checks');
  await letEditorPrint();

  await screen.findByLabelText('Notifications, Needs permission');
  const advice = Platform.OS === 'android' ? /Alarms & reminders/ : /turned off for this app/;
  expect(screen.getByText(advice)).toBeTruthy();
  await find('Open settings');
  expect(screen.queryByText('Every check passed.')).toBeNull();
});

test('leaving halfway ends the checks, and leaves nothing', async () => {
  await openCheck();
  await press('Run checks');
  await letEditorPrint();
  await waitFor(() => expect(trial()).toBeDefined());

  await press('Back');

  await waitFor(() => expect(phone.notifications).toEqual([]));
  expect([scratch(), renderer.views.size]).toEqual([[], 0]);
});

test('what a killed run has left is removed, and nothing else', async () => {
  await secrets.set('session', 'mine');
  await new Promise<void>((killed) => {
    void withScratch(new AbortController().signal, async (place) => {
      await place.secrets.set('session', 'scratch');
      await place.openFiles().write('a', 0, Uint8Array.of(1));
      await new Promise(() => killed());
    });
  });
  expect([scratch().length, phone.keychain.size]).toEqual([1, 2]);

  await removeAllScratch();

  expect([scratch(), [...phone.keychain]]).toEqual([[], [['session', 'mine']]]);
});

test('the log says that it is empty, and is exported once something has failed', async () => {
  await startLocally();
  await press('Settings');
  await press(/^Export log/);
  await screen.findByText('The log is empty: nothing has failed.');

  log.failed('trying')(new TypeError('Dentist'));

  const text = await shared(/^Export log/);
  expect(text).toContain('trying: TypeError');
  expect(text).not.toContain('Dentist');
});

test('the log can be exported when the notes cannot be opened', async () => {
  spies.push(jest.spyOn(databases, 'openDatabase').mockRejectedValue(new RangeError('No room')));
  launch();

  expect(await shared('Export log')).toContain('opening the notes: RangeError');
});

test('an uncaught error is logged, and still reaches React Native', () => {
  const report = jest.fn();
  const setHandler = jest.spyOn(ErrorUtils, 'setGlobalHandler').mockImplementation();
  spies.push(setHandler, jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValue(report));
  jest.requireActual('../src/platform/uncaught');
  const error = new SyntaxError('Dentist');

  setHandler.mock.calls[0]?.[0](error, true);

  expect(log.read()).toContain('uncaught: SyntaxError');
  expect(report).toHaveBeenCalledWith(error, true);
});
