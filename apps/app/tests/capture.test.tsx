import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { DeviceEventEmitter } from 'react-native';
import { redirectSystemPath } from '../src/capture/system-path';
import { phone } from './native/phone';
import { find, press, startLocally } from './support/app';

async function share(...payloads: typeof phone.received) {
  phone.received = payloads;
  act(() => router.navigate(redirectSystemPath({ path: 'shn://expo-sharing' })));
  await press('Save note');
  return screen.findByLabelText('Note text');
}

beforeEach(async () => {
  await startLocally();
  await press(/^All notes, /);
});

test('a shared link becomes a note, and its host is not called', async () => {
  const link = 'https://www.example.org/soup?serves=4';

  expect(await share({ shareType: 'url', value: link })).toHaveDisplayValue(link);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('example.org');
  expect([phone.calls, phone.received]).toEqual([[], []]);
});

test('shared pictures and files become one note', async () => {
  const fileAt = (name: string) => {
    writeFileSync(join(phone.folder, name), name);
    return pathToFileURL(join(phone.folder, name)).href;
  };

  const text = await share(
    { shareType: 'image', value: fileAt('receipt.png'), mimeType: 'image/png' },
    { shareType: 'file', value: fileAt('terms.pdf'), mimeType: 'application/pdf' },
  );

  expect(text).toHaveDisplayValue(/^!\[receipt\.png\]\(:\/.+\)\s+\[terms\.pdf\]\(:\//);
});

test('launcher shortcuts start a note, a to-do and today’s note', async () => {
  expect(phone.shortcuts.map(({ id }) => id)).toEqual(['note', 'todo', 'today']);
  const choose = (id: string) => act(() => DeviceEventEmitter.emit('shortcut', { id }));

  choose('todo');
  await find(/^Done/, 'checkbox');
  await press('Back');
  choose('today');
  await screen.findByDisplayValue(/^\d{4}-\d\d-\d\d$/);
  choose('note');

  await waitFor(() => expect(screen.getByLabelText('Title')).toHaveDisplayValue(''));
});
