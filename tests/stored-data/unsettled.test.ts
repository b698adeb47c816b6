// write-unsettled.ts shows how the profile came to be as it is.
import { describe, expect, test } from 'vitest';
import { Device, syncInTurn } from '../support/device';
import { openPair } from './pairs';

const DAYS = Array.from({ length: 20 }, (_, index) => `Day ${index + 1}`);
const OTHERS = ['Agreed', 'Edited', 'Lost', 'Stale'];

async function opened() {
  const { server, device: desk } = await openPair('unsettled-1.4.0');
  return { server, desk, phone: await Device.signedIn(server) };
}

const titlesOn = async (device: Device) => new Set(await device.titles());

describe('a profile that version 1.4.0 left unsettled', () => {
  test('opens with its held deletions, its unsent changes and what it could not read', async () => {
    const { desk } = await opened();

    expect(await titlesOn(desk)).toEqual(new Set([...OTHERS, ...DAYS]));
    expect(await desk.core.sync.standing()).toMatchObject({
      heldDeletions: 20,
      pending: 2,
      problems: [{ id: 'future', problem: 'newer-version' }],
    });
    const states = await desk.ports.database.query(
      'SELECT title, rosters.state, roster IS NOT NULL AS hasRoster FROM rosters LEFT JOIN notes ON id = item_id ORDER BY title',
      [],
    );
    expect(states).toEqual([
      { title: null, state: 'none', hasRoster: 0 },
      { title: 'Agreed', state: 'agreed', hasRoster: 1 },
      { title: 'Lost', state: 'lost', hasRoster: 1 },
      { title: 'Stale', state: 'stale', hasRoster: 1 },
    ]);
  });

  test('sends the edit and the rosters that the server lost, and goes on holding the rest', async () => {
    const { server, desk, phone } = await opened();
    const member = await Device.signedIn(server, 'member@example.org');

    await syncInTurn(desk, phone, member);

    expect(await member.titles()).toEqual(['Agreed', 'Borrowed', 'Lost']);
    expect([await phone.titles(), await phone.notebookPaths()]).toEqual([OTHERS, []]);
    expect(await desk.core.sync.standing()).toMatchObject({ heldDeletions: 20, pending: 0 });
  });

  test.each([
    ['keep', [...OTHERS, ...DAYS], ['Diary']],
    ['accept', OTHERS, []],
  ] as const)('can %s the deleted notes and their notebook', async (choice, titles, notebooks) => {
    const { desk, phone } = await opened();

    await desk.core.sync.decideDeletions(choice);
    await syncInTurn(desk, phone);

    for (const device of [desk, phone]) {
      expect(await titlesOn(device)).toEqual(new Set(titles));
      expect(await device.notebookPaths()).toEqual(notebooks);
      expect(await device.core.sync.standing()).toMatchObject({ heldDeletions: 0, pending: 0 });
    }
  });
});
