// write-shares.ts shows how the profile and its server came to be as they are.
import type { Core } from '@shn/core';
import { buffer } from 'node:stream/consumers';
import { describe, expect, test } from 'vitest';
import { openPair } from './pairs';
import { signIn } from './places';

async function read({ notes, attachments }: Core, title: string) {
  const id = (await notes.findByTitle(title)) ?? '';
  const { body, files } = await notes.read(id);
  const contents = files.map(async (file) => String(await buffer(attachments.read(file.id))));
  return { id, body, files: await Promise.all(contents) };
}

describe.each(['plain', 'encrypted'])('a %s note that version 1.4.0 shared', (form) => {
  const OWNER = `${form}@example.org`;

  test('has its member’s file and its public link, with no action by anyone', async () => {
    const { server } = await openPair('shares-1.4.0');
    const owner = await signIn(server, OWNER);

    const { id, files } = await read(owner, form);
    expect(files).toEqual(['by the owner', 'lent']);
    const [link] = await owner.publishing.list(id);
    expect((await server.fetch(link?.url ?? '')).status).toBe(200);
  });

  test('takes its member’s unsent edit and file before its owner is back, and counts as accepted', async () => {
    const { server, device: member } = await openPair('shares-1.4.0');

    await member.sync();

    expect(await member.core.sync.standing()).toMatchObject({ isSynced: true });
    expect([await member.core.invitations.list(), await member.incidents()]).toEqual([[], []]);
    for (const email of ['member@example.org', OWNER]) {
      expect(await read(await signIn(server, email), form)).toMatchObject({
        body: expect.stringContaining('An unsent line') as string,
        files: ['by the owner', 'lent', 'unsent'],
      });
    }
  });
});
