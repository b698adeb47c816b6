import assert from 'node:assert/strict';
import type { Device } from '../../support/device';
import { LIST_TITLE, wordsIn } from '../ledger';
import type { World } from '../world';
import { forgetWhatIsSetAside } from './accounts';
import { checkFiles, checkFilesArePrivate } from './files';
import { whatTheUserSees, type Holdings, type SeenNote } from './view';

const none = (found: unknown[], broken: string) => assert.deepEqual(found, [], broken);

/** Throws if devices that have settled break any promise. */
export async function checkPromises(world: World): Promise<void> {
  const holdings: Holdings = new Map();
  for (const [email, devices] of world.accounts) {
    const [first, ...others] = await Promise.all(devices.map(whatTheUserSees));
    for (const other of others) assert.deepEqual(other, first, 'Devices disagree');
    holdings.set(email, first?.notes ?? []);
  }
  await forgetWhatIsSetAside(world);
  checkNothingIsLost(world, holdings);
  checkNothingIsDoubled(world, holdings);
  checkListsAreWhole(holdings);
  checkCopiesHaveCauses(world);
  checkNobodyReadsTooMuch(world, holdings);
  await checkMembersSeeWhatOwnersDo(world, holdings);
  await checkNotebooksShareWhatTheyShow(world, holdings);
  await checkEncryption(world);
  await checkFiles(world, holdings);
  await checkFilesArePrivate(world);
  await checkSyncIsQuiet(world);
}

function checkNothingIsLost({ ledger }: World, holdings: Holdings): void {
  const words = new Set([...holdings.values()].flat().flatMap(({ body }) => wordsIn(body)));
  none(
    [...ledger.saved].filter((word) => !words.has(word)),
    'Saved text was lost',
  );
}

/** A word stands once in a note, and in one note but for conflict copies and members' own copies. */
function checkNothingIsDoubled({ ledger }: World, holdings: Holdings): void {
  const twice = (notes: SeenNote[]) =>
    notes
      .flatMap(({ body }) => wordsIn(body))
      .filter((word, index, all) => all.indexOf(word) < index && !ledger.repeated.has(word));
  for (const [email, notes] of holdings) {
    for (const note of notes) none(twice([note]), 'Text was doubled in a note');
    const originals = notes.filter(({ conflictOf, role }) => !conflictOf && role === 'owner');
    none(
      twice(originals).filter((word) => !ledger.wasLentTo(word, email)),
      'Text was doubled in another note',
    );
  }
}

function checkListsAreWhole(holdings: Holdings): void {
  const lists = [...holdings.values()].flat().filter(({ title }) => title.startsWith(LIST_TITLE));
  const lines = lists.flatMap(({ body }) => (body ? body.split('\n') : []));
  none(
    lines.filter((line) => !/^- \[[ x]\] w\d+$/.test(line)),
    'A line of a list is no item',
  );
}

/** A copy that sync makes has the id of the write that it keeps. */
function checkCopiesHaveCauses({ ledger, wasRolledBack }: World): void {
  // A restored server has lost the version that would tell which side changed the text.
  const kind = wasRolledBack ? 'any' : 'text';
  const needless = [...ledger.copies].filter(([id, noteId]) => {
    const past = ledger.notes.get(noteId)?.past;
    // Two devices that each bring back a deleted note have no text in common to merge from.
    return (
      !ledger.typedBlind.has(id) && !past?.hasRival(id, kind) && !past?.hasRival(id, 'revival')
    );
  });
  none(needless, 'A conflict copy has no cause');
}

function checkNobodyReadsTooMuch({ ledger }: World, holdings: Holdings): void {
  const kept = [...holdings].flatMap(([email, notes]) =>
    notes
      .filter(({ id, spaceId }) =>
        spaceId
          ? ledger.spaces.isRevoked(spaceId, email)
          : ledger.notes.get(id)?.revoked.has(email),
      )
      .map(({ id }) => id),
  );
  none([...ledger.leaks, ...kept], 'Someone holds what they may not read');
}

async function checkMembersSeeWhatOwnersDo({ accounts }: World, holdings: Holdings) {
  const [lent, borrowed]: [string[], string[]] = [[], []];
  for (const [email, [device]] of accounts) {
    for (const { id, role, title, body, deletedAt } of holdings.get(email) ?? []) {
      if (deletedAt) continue;
      const line = (member: string, right: string) => `${id} ${member} ${right} ${title} ${body}`;
      const { members } = await (device as Device).core.sharing.describe(id);
      if (role !== 'owner') borrowed.push(line(email, role));
      else lent.push(...members.map((member) => line(member.email, member.permission)));
    }
  }
  assert.deepEqual(borrowed.sort(), lent.sort(), 'Members and owners disagree');
}

/** A note of one's own is in the space of the notebook that it is shown in, unless it has members of its own. */
async function checkNotebooksShareWhatTheyShow({ accounts }: World, holdings: Holdings) {
  for (const [email, [device]] of accounts) {
    const { notebooks, sharing } = (device as Device).core;
    const spaces = new Map((await notebooks.list()).map(({ id, spaceId }) => [id, spaceId]));
    for (const { id, role, notebook, spaceId, deletedAt } of holdings.get(email) ?? []) {
      if (role !== 'owner' || deletedAt || !notebook) continue;
      if (!spaceId && (await sharing.describe(id)).members.length > 0) continue;
      assert.equal(spaceId, spaces.get(notebook.id), 'A note is not shared as its notebook is');
    }
  }
}

async function checkEncryption({ server, accounts, wasRolledBack }: World): Promise<void> {
  const rows = await server.context.db
    .selectFrom('items')
    .innerJoin('users', 'users.id', 'owner_id')
    .select(['email', 'items.id', 'key_id'])
    .execute();
  for (const [email, devices] of accounts) {
    for (const device of devices) {
      const { key, conversion, unverifiedItems } = await device.encryptionStatus();
      const strays = rows.filter((row) => row.email === email && row.key_id !== (key?.id ?? null));
      assert.deepEqual([strays, conversion, unverifiedItems], [[], null, 0], 'Conversion is stuck');
      if (!wasRolledBack) none(await device.incidents(), 'A false alarm');
    }
  }
}

async function checkSyncIsQuiet({ devices }: World): Promise<void> {
  for (const device of devices) {
    device.network.requests.length = 0;
    await device.sync();
    assert.deepEqual(device.network.requests, ['GET /api/items/delta'], 'Sync did not go quiet');
    const { pending, pendingFiles, problems } = await device.core.sync.standing();
    assert.deepEqual([pending, pendingFiles, problems], [0, 0, []], 'Sync is stuck');
  }
}
