// Each row is a case of a rule in docs/sync.md, put to the planner with no database and no server.
import { describe, expect, test } from 'vitest';
import { LiveDocument } from '../../packages/core/src/model/document/document';
import {
  UNFILED,
  type NotePayload,
  type ReadProblem,
  type Version,
} from '../../packages/core/src/model';
import type { PlanTools, Trust } from '../../packages/core/src/model/plan/inputs';
import { plan } from '../../packages/core/src/model/plan/plan';
import {
  ENCRYPTED,
  note,
  NOW,
  onTheWire,
  PLAIN,
  THEN,
  TOOLS,
  version,
  writeId,
} from './planner/values';

interface Case {
  mine?: Version;
  /** With bases, my version is pending. */
  bases?: Version[];
  isHeld?: boolean;
  theirs: Version;
  problem?: ReadProblem;
  isBorrowed?: boolean;
  trust?: Trust;
  tools?: Partial<PlanTools>;
}
type Row = [name: string, given: Case, actions: object[]];

function planOf({
  mine,
  bases,
  isHeld = false,
  theirs,
  problem,
  isBorrowed = false,
  trust,
  tools,
}: Case) {
  const pending = bases && {
    bases: bases.map(({ lineage, payload }) => ({ writeId: lineage[0], payload })),
    isHeld,
  };
  const incoming = { item: onTheWire(theirs), version: problem ?? theirs, isBorrowed };
  return plan({ version: mine, pending }, incoming, trust ?? PLAIN, { ...TOOLS, ...tools });
}

const rule = (name: string, rows: Row[]) =>
  describe(name, () => {
    test.each(rows)('%s', (_, given, actions) => expect(planOf(given)).toMatchObject(actions));
  });

const base = version(writeId(1, 1), note('one\ntwo\nthree'));
const here = (payload: NotePayload | null, from: Version = base) =>
  version(writeId(2, 1), payload, from);
const there = (payload: NotePayload | null, from: Version = base) =>
  version(writeId(3, 1), payload, from);
const changed = (fields: Partial<NotePayload>) => note('one\ntwo\nthree', fields);
const sealed = (plain: Version): Version => ({ ...plain, keyId: 'key' });
/** Both devices have changed `from`. */
const fork = (
  mine: NotePayload | null,
  theirs: NotePayload | null,
  from: Version = base,
): Case => ({
  ...{ mine: here(mine, from), theirs: there(theirs, from) },
  bases: [from],
});

const [edited, trashed] = [note('mine'), changed({ deletedAt: THEN })];
const tombstone = version(writeId(1, 2), null, base);
const [take, quarantine, endLinks] = [
  { kind: 'take' },
  { kind: 'quarantine' },
  { kind: 'end-links' },
];
const merge = (payload: object | null) => ({ kind: 'merge', payload });
const copy = (body: string) => ({ kind: 'copy', note: { body } });
const report = (incident: string) => ({ kind: 'report', incident });

rule('R1: a newer version is taken', [
  ['one that is new to the device', { theirs: base }, [take]],
  ['one that builds on mine', { mine: base, theirs: there(edited) }, [take]],
  [
    'one that builds on my unconfirmed write',
    { mine: base, bases: [], theirs: there(edited) },
    [take],
  ],
  [
    'one that has replaced my synced version without naming it',
    { mine: here(edited), theirs: there(trashed) },
    [take],
  ],
]);

rule('R2: the same version is confirmed', [
  ['after a lost answer', { mine: base, bases: [], theirs: base }, [{ kind: 'confirm' }]],
]);

rule('R3: an older version is answered with mine', [
  [
    'my base is no news',
    { mine: here(edited), bases: [sealed(base)], theirs: sealed(base), trust: ENCRYPTED },
    [{ kind: 'resend', laterBases: [] }],
  ],
  [
    'a base that the server has lost is kept',
    { mine: version(writeId(2, 2), trashed, here(edited)), bases: [here(edited)], theirs: base },
    [{ kind: 'resend', laterBases: [{ writeId: writeId(2, 1) }] }],
  ],
  [
    'under encryption a step back is reported',
    { mine: here(edited), theirs: sealed(base), trust: ENCRYPTED },
    [{ kind: 'resend' }, report('rolled-back')],
  ],
]);

const filing = (write: string, tagIds: string[], ...parents: Version[]) =>
  ({
    ...version(write, note(''), ...parents),
    type: 'filing',
    payload: { ...UNFILED, tagIds },
  }) as Version;
const filed = filing(writeId(1, 1), ['a', 'b']);

rule('R4: a fork merges field by field', [
  [
    'each side keeps what it changed',
    fork(changed({ isTodo: true }), changed({ dueAt: NOW })),
    [merge({ isTodo: true, dueAt: NOW })],
  ],
  ['the server’s side wins a tie', fork(changed({ dueAt: THEN }), changed({ dueAt: NOW })), [take]],
  [
    'a field from a newer app survives',
    fork(changed({ isTodo: true }), changed({ colour: 'red' })),
    [merge({ isTodo: true, colour: 'red' })],
  ],
  [
    'tags merge as a set',
    {
      mine: filing(writeId(2, 1), ['b', 'c'], filed),
      theirs: filing(writeId(3, 1), ['a', 'b', 'd'], filed),
      bases: [filed],
    },
    [merge({ tagIds: ['b', 'd', 'c'] })],
  ],
]);

const apart = fork(note('ONE\ntwo\nthree'), note('one\ntwo\nTHREE'));

rule('R5: two edits of a private text make one copy', [
  [
    'one edit needs none',
    fork(edited, changed({ dueAt: NOW })),
    [merge({ body: 'mine', dueAt: NOW })],
  ],
  ['nor does the same edit twice', fork(edited, edited), [take]],
  [
    'the server’s text stays, and the copy is named after my write',
    fork(edited, note('theirs')),
    [
      { ...copy('mine'), copyId: writeId(2, 1), base: { body: 'one\ntwo\nthree' } },
      merge({ body: 'theirs' }),
    ],
  ],
  [
    'a later date wins nothing',
    fork(note('mine', { updatedAt: NOW }), note('theirs')),
    [copy('mine'), merge({ body: 'theirs' })],
  ],
  [
    'a title against a body is two edits',
    fork(changed({ title: 'Tour' }), note('theirs')),
    [{ kind: 'copy' }, merge({ title: 'Trip' })],
  ],
  ['so are different lines', apart, [copy('ONE\ntwo\nthree'), merge({ body: 'one\ntwo\nTHREE' })]],
  [
    'unless the user has them merged',
    { ...apart, tools: { mergesLines: true } },
    [merge({ body: 'ONE\ntwo\nTHREE' })],
  ],
  [
    'which the same line never is',
    { ...fork(edited, note('theirs')), tools: { mergesLines: true } },
    [copy('mine'), merge({ body: 'theirs' })],
  ],
]);

const LIST = '- [ ] milk\n- [ ] eggs';
const live = { id: 'document', state: LiveDocument.of(LIST, 'salt').encode() };
const list = version(writeId(1, 1), note(LIST, { live }));
const typed = (body: string) => note(body, { live: LiveDocument.afterEdit(live, LIST, body) });
const restarted = (body: string) =>
  note(body, { live: { id: 'new', state: LiveDocument.of(body, 'other').encode() } });
const [milk, eggs, both] = [
  '- [x] milk\n- [ ] eggs',
  '- [ ] milk\n- [x] eggs',
  '- [x] milk\n- [x] eggs',
];

rule('R6: edits of a note with a document merge', [
  ['two edits', fork(typed(milk), typed(eggs), list), [merge({ body: both })]],
  ['the same edit applies once', fork(typed(milk), typed(milk), list), [take]],
  ['a script’s edit', fork(typed(milk), note(eggs, { live }), list), [merge({ body: both })]],
  [
    'a document that was started afresh',
    fork(typed(milk), restarted(eggs), list),
    [merge({ body: both, live: { id: 'new' } })],
  ],
]);

const key = `${'A'.repeat(43)}=`;
const cutFile = { id: 'a', filename: 'a', mime: '', size: 1, sha256: '', key, isCut: true };

rule('R7: an edit beats a deletion that did not see it, without its public links', [
  ['theirs for good', fork(edited, null), [endLinks, merge({ body: 'mine' })]],
  ['theirs to Trash', fork(edited, trashed), [endLinks, merge({ body: 'mine', deletedAt: null })]],
  ['mine for good', fork(null, edited), [endLinks, take]],
  ['a move to Trash is no edit', fork(trashed, null), [{ kind: 'delete' }]],
  [
    'nor is a new document with the same text',
    fork(trashed, changed({ live: restarted('one\ntwo\nthree').live })),
    [merge({ deletedAt: THEN, live: { id: 'new' } })],
  ],
  ['nor is one that replaces another', fork(null, restarted(LIST), list), [merge(null)]],
  [
    'nor is tidying away a file that was cut',
    fork(null, changed({}), version(writeId(1, 1), changed({ files: [cutFile] }))),
    [merge(null)],
  ],
  ['but typing in a document is', fork(null, typed(milk), list), [endLinks, take]],
]);

rule('R8: the owner’s deletion beats a member’s edit', [
  [
    'the member keeps their text',
    { ...fork(edited, null), isBorrowed: true },
    [{ kind: 'keep-privately', part: 'all', note: { body: 'mine' } }, take],
  ],
  [
    'with no new text, only their unsent files',
    { ...fork(changed({ isTodo: true }), trashed), isBorrowed: true },
    [{ kind: 'keep-privately', part: 'unsent-files' }, take],
  ],
  [
    'an edit that the server took first goes to Trash',
    { ...fork(null, edited), trust: { ...PLAIN, hasEditors: true } },
    [endLinks, merge({ body: 'mine', deletedAt: NOW })],
  ],
]);

rule('R9: a reader takes the server’s side of a fork', [
  [
    'whatever they had',
    { ...fork(edited, note('theirs')), isBorrowed: true, trust: { ...PLAIN, isReader: true } },
    [take],
  ],
]);

const later = version(writeId(2, 2), edited, here(trashed));

rule('R10: under encryption, a possible replay does not displace my text', [
  [
    'its text becomes the copy',
    { mine: later, theirs: sealed(there(note('old'))), trust: ENCRYPTED },
    [{ ...copy('old'), copyId: writeId(3, 1) }, merge({ body: 'mine' }), report('rolled-back')],
  ],
]);

const locked: Trust = { ...ENCRYPTED, mode: 'locked', outgoing: null };
const suspect = (problem: ReadProblem, theirs: Version, more: Partial<Case> = {}): Case => ({
  ...{ mine: base, theirs, problem, trust: ENCRYPTED },
  ...more,
});

rule('R11: what cannot be read goes to quarantine', [
  ['from a newer app', suspect('newer-version', there(edited)), [quarantine]],
  [
    'of another type than mine',
    { mine: filed, theirs: there(edited) },
    [{ ...quarantine, problem: 'unreadable' }],
  ],
  [
    'anything, while the device is locked',
    suspect('tampered', there(edited), { trust: locked }),
    [quarantine],
  ],
]);

rule('R12: under encryption, an item that is not properly sealed is not taken', [
  [
    'a changed item is overwritten',
    suspect('tampered', sealed(there(edited))),
    [{ kind: 'overwrite', content: base }, report('tampered-item')],
  ],
  [
    'unless it is someone else’s',
    suspect('tampered', sealed(there(edited)), { isBorrowed: true }),
    [quarantine, report('tampered-item')],
  ],
  [
    'a replaced roster is a rollback',
    suspect('outdated', sealed(there(edited))),
    [{ kind: 'overwrite' }, report('rolled-back')],
  ],
  [
    'a plain item waits for the user',
    suspect('unverified', there(edited)),
    [quarantine, report('plain-item')],
  ],
  [
    'a plain form of a known write is sent again',
    suspect('unverified', base),
    [{ kind: 'send-over' }, report('plain-item')],
  ],
  [
    'with no alarm during a conversion',
    suspect('unverified', base, { trust: { ...ENCRYPTED, isConverting: true } }),
    [{ kind: 'send-over' }],
  ],
  [
    'a forged deletion only moves a note to Trash',
    suspect('unverified', tombstone),
    [
      { kind: 'overwrite', content: { payload: { deletedAt: NOW, heldSince: NOW } } },
      report('forged-deletion'),
    ],
  ],
  [
    'and not even that if it has an unsent edit',
    suspect('unverified', tombstone, { bases: [] }),
    [{ kind: 'overwrite', content: base }, report('forged-deletion')],
  ],
]);

const back = (mine: string, theirs: string) => fork(note(mine), note(theirs), tombstone);

rule('R13: deletions pass the guard', [
  [
    'the user’s own note does',
    { mine: base, theirs: tombstone },
    [{ kind: 'delete', payload: base.payload }],
  ],
  ['someone else’s does not', { mine: base, theirs: tombstone, isBorrowed: true }, [take]],
  [
    'a held note gives way to one that was kept elsewhere',
    { ...back('mine', 'theirs'), isHeld: true },
    [take],
  ],
  [
    'but not to an edit that never saw the deletion',
    { ...back('mine', ''), isHeld: true, theirs: there(note('theirs')) },
    [copy('mine'), merge({ body: 'theirs' })],
  ],
]);

const inTrash = version(writeId(1, 2), note('one\ntwo', { deletedAt: THEN }), base);
const expired = version(writeId(1, 3), null, inTrash);

rule('R14: a note that came back from a deletion has no base for its text', [
  ['two revivals make a copy', back('mine', 'theirs'), [copy('mine'), merge({ body: 'theirs' })]],
  ['unless their texts are equal', back('same', 'same'), [take]],
  [
    'a text restored from Trash does not give way to an older one',
    {
      mine: here(note('one\ntwo'), inTrash),
      bases: [inTrash],
      theirs: there(note('one'), expired),
    },
    [copy('one\ntwo'), merge({ body: 'one' })],
  ],
]);

rule('R15: an item under another key is sent again', [
  ['one in the clear', { theirs: base, trust: ENCRYPTED }, [take, { kind: 'convert' }]],
  [
    'a sealed one, after decrypting',
    { mine: base, theirs: sealed(base) },
    [{ kind: 'confirm' }, { kind: 'convert' }],
  ],
  ['but not someone else’s', { theirs: base, trust: ENCRYPTED, isBorrowed: true }, [take]],
]);
