import type { NoteDetails, NotePayload, NoteScope } from '@shn/core';
import assert from 'node:assert/strict';
import type { Device } from '../../support/device';

export type SeenNote = NoteDetails & Pick<NotePayload, 'body' | 'conflictOf'>;

/** Each account's notes, by email address. */
export type Holdings = Map<string, SeenNote[]>;

export interface View {
  notes: SeenNote[];
  [part: string]: unknown;
}

export async function whatTheUserSees(device: Device): Promise<View> {
  const { notes, notebooks, tags, search, boards, sharing, publishing } = device.core;
  const listed = [
    ...(await notes.list({ scope: { kind: 'all' } })),
    ...(await notes.list({ scope: { kind: 'trash' } })),
  ];
  await checkCounts(device);
  const inFull = async (note: NoteDetails) => ({
    ...(await notes.read(note.id)),
    ...note,
    // Each device has its own memory of what was looked at.
    isUnseen: false,
    // And its own downloads.
    pictureId: null,
    conflictCopyIds: note.conflictCopyIds.sort(),
    sharing: await sharing.describe(note.id),
    publicLinks: (await publishing.list(note.id)).map(({ url }) => url).sort(),
  });
  return {
    notes: await Promise.all((await notes.describe(listed.map(({ id }) => id).sort())).map(inFull)),
    notebooks: await notebooks.list(),
    tags: await tags.list(),
    searches: await search.saved(),
    boards: await Promise.all(
      (await boards.list()).flatMap((ref) =>
        ref.kind === 'tags' ? boards.open(ref).columns() : [],
      ),
    ),
  };
}

/** Counts are kept as notes change, and a first page may be found another way than a whole list. */
async function checkCounts({ core: { notes, notebooks, tags } }: Device): Promise<void> {
  const shown = [
    ...(await notebooks.list()).map((it) => [{ kind: 'notebook', id: it.id }, it.noteCount]),
    ...(await tags.list()).map((it) => [{ kind: 'tag', id: it.id }, it.noteCount]),
    [{ kind: 'all' }],
    [{ kind: 'unfiled' }],
  ] as [NoteScope, number?][];
  for (const [scope, inSidebar] of shown) {
    const [whole, count] = [await notes.list({ scope }), await notes.count(scope)];
    assert.deepEqual([count, inSidebar ?? count], [whole.length, whole.length], 'A count is wrong');
    assert.deepEqual(await notes.list({ scope, limit: 1 }), whole.slice(0, 1), 'A page is wrong');
  }
}
