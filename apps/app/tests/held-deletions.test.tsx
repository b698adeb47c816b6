import { openPorts } from '@shn/cli/platform';
import { createCore } from '@shn/core';
import { screen, waitFor } from '@testing-library/react-native';
import { EMAIL, PASSWORD } from '../../../tests/support/account';
import { serve } from '../../../tests/support/command';
import { temporaryFolder } from '../../../tests/support/folders';
import { press, startConnected } from './support/app';

test('notes that another device deleted in bulk stay until they are kept or let go', async () => {
  const server = await serve();
  try {
    await server.addUser(EMAIL);
    const { account, notes, sync, trash } = await createCore(openPorts(temporaryFolder()));
    await account.signIn({ url: server.url, email: EMAIL, password: PASSWORD });
    const noteIds: string[] = [];
    while (noteIds.length < 20) noteIds.push(await notes.create({ title: 'Recipe' }));
    await sync.now();
    await startConnected(server.url);
    const deleteAll = async () => {
      await trash.put({ noteIds });
      await trash.empty();
      await sync.now();
      await screen.findByText(/^20 notes were permanently deleted/);
    };

    await deleteAll();
    await press('Keep notes');
    await waitFor(async () => {
      await sync.now();
      expect(await notes.count({ kind: 'all' })).toBe(20);
    });

    await deleteAll();
    await press('Delete here too');
    await press('Delete permanently');
    await screen.findByText('No notes yet');
  } finally {
    await server.stop();
  }
});
