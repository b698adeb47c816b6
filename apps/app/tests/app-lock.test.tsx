import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { phone } from './native/phone';
import { find, launch, leaveAndReturn, press, startLocally } from './support/app';

const MINUTE = 60_000;
const showsSettings = () => screen.queryByRole('heading', { name: 'Settings' }) !== null;

async function turnOn() {
  await startLocally();
  await press('Settings');
  await press(/^App lock/, 'switch');
}

test('the app locks after five minutes away, and on opening, even by a link', async () => {
  await turnOn();
  await screen.findByRole('switch', { name: /^App lock/, checked: true });
  expect(phone.isHiddenFromSwitcher).toBe(true);
  phone.passcode = 'unknown';

  leaveAndReturn(4.9 * MINUTE);
  expect(showsSettings()).toBe(true);
  leaveAndReturn(5 * MINUTE);
  await find('Unlock');
  expect(showsSettings()).toBe(false);

  screen.unmount();
  launch('/settings');
  await press('Unlock');
  expect(screen.queryByText('Settings', { includeHiddenElements: true })).toBeNull();

  phone.passcode = 'known';
  await press('Unlock');
  await find('Settings', 'heading');
});

test('a share, a shortcut and a notification’s note all stay behind the lock', async () => {
  await turnOn();
  await screen.findByRole('switch', { name: /^App lock/, checked: true });
  phone.passcode = 'unknown';
  leaveAndReturn(5 * MINUTE);
  phone.received = [{ shareType: 'text', value: 'Shared' }];

  for (const [address, text] of [
    ['/capture', 'Save note'],
    ['/new?kind=today', 'Saved'],
    ['/note?id=gone', 'This note is not here'],
  ] as const) {
    act(() => router.push(address));
    await screen.findByText(text, { includeHiddenElements: true });
    expect(screen.queryByText(text)).toBeNull();
    await find('Unlock');
  }
});

test('a phone with no passcode cannot turn it on', async () => {
  phone.passcode = 'none';

  await turnOn();

  await screen.findByText(/Set a passcode/);
  expect(screen.getByRole('switch', { name: /^App lock/ })).not.toBeChecked();
});
