import { expect, test } from 'vitest';
import { LiveDocument } from './document';

test.each([
  ['a\nb', 'a\nb\nc', 'a\nb\nc', ['a\nb\nc']],
  ['a\n\nb\n\nc', 'a\n\nc', 'a\n\nb too\n\nc', ['a\n\nb too\n\nc']],
  ['Take the tram', 'Take the bus', 'So Take the bus', ['So Take the bus']],
  [
    'Tea\n',
    'Tea\n- milk\n- jam\n',
    'Tea\n- jam\n- milk\n',
    ['Tea\n- milk\n- jam\n', 'Tea\n- jam\n- milk\n'],
  ],
  [
    'Go\n',
    'Go\n\nwest\nnow',
    'Go\n\nwest\n\nfar',
    ['Go\n\nwest\nnow\n\nfar', 'Go\n\nwest\n\nfar\nnow'],
  ],
  [
    'Go',
    'Go\nAnn\npaid',
    'Go\nBen\npaid',
    ['Go\nAnn\npaid\nBen\npaid', 'Go\nBen\npaid\nAnn\npaid'],
  ],
  ['Go', 'Goo', 'Now Go 😀', ['Now Goo 😀']],
  ['A', 'An', 'A egg', ['An egg']],
  ['Go', 'Gone', 'Goes', ['Gone\nGoes', 'Goes\nGone']],
  ['milk', 'Oil', 'milk 2', ['milk 2\nOil']],
  ['- [ ] egg', '- [ ] eggs', '- [x] egg', ['- [x] eggs']],
  ['- [x] a', '- [ ] a', '- [ ] a b', ['- [ ] a b']],
  ['- [ ] a', '- [/] a', '- [x] a', ['- [x] a']],
  ['- [/] egg', '- [-] egg', '- [/] eggs', ['- [-] eggs']],
  [
    '- [ ] eggs\n- [ ] tea',
    '- [ ] ham\n- [ ] tea',
    '- [x] eggs\n- [ ] tea',
    ['- [ ] ham\n- [ ] tea'],
  ],
  [
    'Code',
    'Code\n```\na\n```',
    'Code\n```\nb\n```',
    ['Code\n```\na\n```\n```\nb\n```', 'Code\n```\nb\n```\n```\na\n```'],
  ],
  [
    '## To do\n- a\n- b\n## Done',
    '## To do\n- b\n## Done\n- a',
    '## To do\n## Done\n- a\n- b',
    ['## To do\n## Done\n- a\n- b', '## To do\n## Done\n- b\n- a'],
  ],
])('%j, edited into %j and into %j', (base, mine, theirs, outcomes) => {
  for (let salt = 0; salt < 10; salt++) {
    const start = LiveDocument.of(base, String(salt)).encode();
    const edited = (body: string) => {
      const document = new LiveDocument(start);
      document.rewrite(body);
      return document;
    };
    const [here, there] = [edited(mine), edited(theirs)];

    here.merge(edited(theirs));
    there.merge(edited(mine));

    expect(outcomes).toContain(here.body);
    expect(there.fingerprint).toBe(here.fingerprint);
  }
});
