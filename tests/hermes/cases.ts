import { createHash } from 'node:crypto';
import { expect } from 'vitest';
import { tarred, zipped, type Tree } from '../transfer/support';
import type { SCENARIOS } from './scenarios';

export interface Case {
  scenario: keyof typeof SCENARIOS;
  inputs?: Tree;
  /** The part of the result that shows the scenario to have done its work. */
  expected: object;
}

const containing = (text: string): unknown => expect.stringContaining(text);
const id = (digit: string) => digit.repeat(32);
const MERGED = 'oat milk 🥛\neggs\nbread';

/** Each source holds Trip, which has a tag, a picture and, where the format has them, a link to Café. */
function transferring(source: string, inputs: Tree, trip: object = {}): Case {
  const titles = ['Café', 'Trip'];
  const notes = [
    { title: 'Café' },
    { title: 'Trip', tags: ['snow'], files: ['map.png'], links: 1, ...trip },
  ];
  const found = [expect.arrayContaining(['Café']), ['Trip']];
  const expected = { status: 'done', source, notes, found, copies: [titles, titles] };
  return { scenario: 'transferring', inputs, expected };
}

const enexNote = (title: string, enml: string, rest = '') =>
  `<note><title>${title}</title><content><![CDATA[<en-note>${enml}</en-note>]]></content>${rest}</note>`;
const ENEX = `<?xml version="1.0"?><en-export>${enexNote('Café', '<b>é</b>')}${enexNote(
  'Trip',
  `<a href="evernote:///view/1/s1/a/a/">Café</a><en-media hash="${createHash('md5').update('map').digest('hex')}"/>`,
  `<tag>snow</tag><resource><data encoding="base64">${btoa('map')}</data><mime>image/png</mime>
   <resource-attributes><file-name>map.png</file-name></resource-attributes></resource>`,
)}</en-export>`;

const JEX = {
  [`${id('1')}.md`]: `Trip\n\n![](:/${id('3')}) [c](:/${id('2')})\n\nid: ${id('1')}\ntype_: 1`,
  [`${id('2')}.md`]: `Café\n\né\n\nid: ${id('2')}\ntype_: 1`,
  [`${id('3')}.md`]: `map.png\n\nid: ${id('3')}\nmime: image/png\ntype_: 4`,
  [`${id('4')}.md`]: `snow\n\nid: ${id('4')}\ntype_: 5`,
  [`${id('5')}.md`]: `id: ${id('5')}\nnote_id: ${id('1')}\ntag_id: ${id('4')}\ntype_: 6`,
  [`resources/${id('3')}.png`]: 'map',
};

const keepNote = (note: object) => JSON.stringify({ isTrashed: false, textContent: 'é', ...note });

export const CASES: Record<string, Case> = {
  writing: {
    scenario: 'writing',
    expected: {
      body: '# One\n**two** [[Three|3]]\nfour',
      snippet: 'One · two 3 · four',
      earlier: '# One\n**two** [[Three|3]]',
      notebooks: ['Work', 'Work/Week 9', 'Work/Week 10'],
      trash: ['Gone'],
    },
  },
  search: {
    scenario: 'searching',
    expected: {
      found: {
        resume: ['Résumé'],
        東京: ['Résumé'],
        trip: ['Résumé', 'Shop'],
        '"a trip"': ['Résumé'],
        'trip -tag:job': ['Shop'],
        'type:todo OR tag:job': ['Résumé', 'Shop'],
      },
      marks: [{ from: 3, to: 9 }],
      completions: [{ text: 'tag:job ' }],
    },
  },
  links: {
    scenario: 'linking',
    expected: { backlinks: ['By id', 'By title'], renamed: 'See [[Loaf#Rye]] `[[Code]]`' },
  },
  Markdown: {
    scenario: 'rendering',
    expected: { html: containing('<mark>marked</mark> <a data-title="Note" data-heading="Part">') },
  },
  'to-dos, reminders and daily notes': {
    scenario: 'planning',
    expected: {
      todo: { nextMonth: '2027-04', todoDone: false },
      alarms: [{ title: 'Rent' }],
      day: '2027-03-01',
      fromTemplate: containing('2027'),
    },
  },
  'tags in the text, and aliases': {
    scenario: 'tagging',
    expected: {
      tags: ['été', 'été/mer', '東京'],
      body: containing('#Sud/mer `#été` #東京'),
      aliases: ['Midi'],
    },
  },
  'rows, Archive and the journal': {
    scenario: 'listing',
    expected: {
      row: { title: 'Hello 2', snippet: '9 March · Map [2] · b.org', tasksDone: 1, tasks: 2 },
      lines: [],
    },
  },
  boards: {
    scenario: 'boards',
    expected: { 'To do': [['Pack Tent', true]], Done: [['Book', false]] },
  },
  'a vault': transferring('obsidian', {
    'vault.zip': zipped({
      'Trip.md': '---\ncreated: 2020-01-01\n---\n#snow ![](pictures/map.png) [c](Caf%C3%A9.md)',
      'Café.md': 'é',
      'pictures/map.png': 'map',
    }),
  }),
  'an ENEX': transferring('evernote', { 'Travel.enex': ENEX }),
  'a JEX': transferring('joplin', { 'backup.jex': await tarred(JEX) }),
  'a Notion export': transferring(
    'notion',
    {
      'export.zip': zipped({
        [`Trip ${id('1')}.md`]: `# Trip\n\n![](Trip/map.png) [c](Caf%C3%A9%20${id('2')}.md)`,
        [`Café ${id('2')}.md`]: '# Café\n\né',
        'Trip/map.png': 'map',
      }),
    },
    { tags: [] },
  ),
  'a Keep Takeout': transferring(
    'keep',
    {
      'takeout.zip': zipped({
        'Takeout/Keep/a.json': keepNote({ title: 'Café' }),
        'Takeout/Keep/b.json': keepNote({
          title: 'Trip',
          labels: [{ name: 'snow' }],
          attachments: [{ filePath: 'map.png' }],
        }),
        'Takeout/Keep/map.png': 'map',
      }),
    },
    { links: 0 },
  ),
  'sync, with a file and a conflict': {
    scenario: 'syncing',
    expected: { found: [[containing('Trip (conflict')], ['Trip']], file: 'a map' },
  },
  encryption: {
    scenario: 'encryption',
    expected: {
      whileLocked: [],
      refusal: containing('Incorrect master password'),
      link: containing('#'),
      earlier: containing('Go 東京 😀'),
      found: ['Trip'],
      file: 'a map',
    },
  },
  'an edit of a large encrypted note': { scenario: 'chunks', expected: { hasArrived: true } },
  'a shared merge': {
    scenario: 'sharing',
    expected: { bodies: [MERGED, MERGED], marks: [true, false], afterRevoking: [] },
  },
  'an encrypted shared merge': {
    scenario: 'encryptedSharing',
    expected: { bodies: [MERGED, MERGED], marks: [true, false], afterRevoking: [] },
  },
};
