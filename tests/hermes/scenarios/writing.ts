import { compareTexts, completeQuery, findTerms, termsOf } from '@shn/core';
import { noteToHtml } from '@shn/core/html';
import type { World } from '../guest/world';
import { edit, search, titlesIn } from './steps';

export async function writing(world: World): Promise<object> {
  const core = await world.device();
  const { notes, notebooks, tags, history, trash } = core;
  const id = await notes.create({ title: 'Café 😀', body: '# One\n**two** [[Three|3]]' });
  await edit(core, id, (body) => `${body}\r\nfour`);
  await notes.create({ title: 'Filed', notebookPath: ['Work', 'Week 10'], tags: ['Straße'] });
  await notes.create({ title: 'Gone', notebookPath: ['Work', 'Week 9'] });
  const [gone] = await notes.list({ scope: { kind: 'search', text: 'gone' } });
  await trash.put({ noteIds: gone ? [gone.id] : [] });
  const [version] = await history.list(id);
  return {
    body: (await notes.read(id)).body,
    snippet: (await notes.describe([id]))[0]?.snippet,
    earlier: version && (await history.read(version.id))?.body,
    notebooks: (await notebooks.list()).map(({ path }) => path.join('/')),
    tags: (await tags.list()).map(({ title }) => title),
    trash: await titlesIn(core, { kind: 'trash' }),
    difference: compareTexts('a b\nc', 'a d\nc'),
  };
}

export async function searching(world: World): Promise<object> {
  const core = await world.device();
  const id = await core.notes.create({ title: 'Résumé', body: 'A trip to 東京', tags: ['job'] });
  await core.notes.create({ title: 'Shop', body: 'Buy a tripod', isTodo: true });
  const queries = ['resume', '東京', 'trip', '"a trip"', 'trip -tag:job', 'type:todo OR tag:job'];
  const found: Record<string, string[]> = {};
  for (const query of queries) found[query] = await search(core, query);
  return {
    found,
    excerpt: (await core.search.excerpts([id], 'trip')).get(id),
    marks: findTerms('My résumé', termsOf('resume')),
    completions: completeQuery('tag:j', { notebook: [], tag: ['job'] }),
  };
}

export async function linking(world: World): Promise<object> {
  const { notes, links } = await world.device();
  const id = await notes.create({ title: 'Bread' });
  const source = await notes.create({ title: 'By title', body: 'See [[bread#Rye]] `[[Code]]`' });
  await notes.create({ title: 'By id', body: `[this](:/${id})` });
  const backlinks = (await links.to(id)).map(({ title }) => title).sort();
  await notes.saveText({ id, loaded: await notes.read(id), text: { title: 'Loaf', body: '' } });
  await links.followRename(id, 'Bread');
  return { backlinks, renamed: (await notes.read(source)).body, graph: await links.graph() };
}

const MARKUP = [
  '---\ntitle: A\n---\n# Head',
  '> [!tip] Call\n> ==marked== [[Note#Part|label]] $x^2$[^1]',
  '| a |\n| - |\n| b |',
  '```js\nconst a = 1;\n```',
  '<script>alert(1)</script>',
  '[^1]: Foot',
].join('\n\n');

export function rendering(): Promise<object> {
  return Promise.resolve({ html: noteToHtml(MARKUP) });
}
