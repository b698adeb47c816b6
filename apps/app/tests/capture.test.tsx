import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { redirectSystemPath } from '../src/capture/system-path';
import { outsideUriOf } from './native/documents';
import { phone } from './native/phone';
import { find, launch, press, startLocally } from './support/app';
import { filesIn } from './support/files';

async function share(...payloads: typeof phone.received) {
  phone.received = payloads;
  act(() => router.navigate(redirectSystemPath({ path: 'shn://expo-sharing' })));
  await press('Save note');
  return screen.findByLabelText('Note text');
}

function fileAt(name: string) {
  writeFileSync(join(phone.folder, name), name);
  return outsideUriOf(join(phone.folder, name));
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
  const text = await share(
    { shareType: 'image', value: fileAt('receipt.png'), mimeType: 'image/png' },
    { shareType: 'file', value: fileAt('terms.pdf'), mimeType: 'application/pdf' },
  );

  expect(text).toHaveDisplayValue(/^!\[receipt\.png\]\(:\/.+\)\s+\[terms\.pdf\]\(:\//);
  expect(filesIn(phone.cache)).toEqual([]);
});

test('a text file arrives as a file, though Android calls it text', async () => {
  const text = await share({
    shareType: 'text',
    value: fileAt('100% #1.txt'),
    mimeType: 'text/plain',
  });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('100% #1.txt');
  expect(text).toHaveDisplayValue(/^\[100% #1\.txt\]\(:\//);
});

test('a shortcut that starts the app opens its note, and Back leads to the list', async () => {
  screen.unmount();
  launch('/new?kind=todo');

  await find(/^Done/, 'checkbox');
  await press('Back');

  await find('New note');
});

test('launcher shortcuts start a note, a to-do and today’s note', async () => {
  expect(phone.shortcuts.map(({ id }) => id)).toEqual(['note', 'todo', 'today']);
  const choose = (id: string) => act(() => router.navigate(`/new?kind=${id}`));

  choose('todo');
  await find(/^Done/, 'checkbox');
  await press('Back');
  choose('today');
  await screen.findByDisplayValue(/^\d{4}-\d\d-\d\d$/);
  choose('note');

  await waitFor(() => expect(screen.getByLabelText('Title')).toHaveDisplayValue(''));
});
