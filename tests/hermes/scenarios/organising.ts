import type { World } from '../guest/world';

export async function planning(world: World): Promise<object> {
  const { notes, todos, reminders, daily, templates } = await world.device();
  const id = await notes.create({ title: 'Rent', isTodo: true });
  await todos.schedule(id, { dueAt: '2027-03-15T12:00:00.000Z', recurrence: 'FREQ=MONTHLY' });
  await reminders.set(id, new Date('2027-03-15T11:00:00.000Z'));
  await todos.complete(id);
  const { dueAt, todoDone, body } = await notes.read(id);
  const fromTemplate = await templates.use(await templates.create('{{date:MMMM YYYY}}'));
  return {
    todo: { nextMonth: dueAt?.slice(0, 7), todoDone, body },
    alarms: await reminders.alarms(),
    day: (await notes.read(await daily.open('2027-03-01'))).title,
    fromTemplate: (await notes.read(fromTemplate)).body,
  };
}

export async function tagging(world: World): Promise<object> {
  const { notes, tags, links } = await world.device();
  const id = await notes.create({
    title: 'Trip',
    body: '---\naliases: [Midi]\n---\n#été/mer `#été` #東京 $a #b$\n\n    #code',
  });
  const listed = await tags.list();
  await tags.rename(listed[0]?.id ?? '', 'Sud');
  return {
    tags: listed.map(({ title }) => title),
    body: (await notes.read(id)).body,
    aliases: (await links.suggestAliases('mid')).map(({ alias }) => alias),
  };
}

export async function listing(world: World): Promise<object> {
  const { notes, daily } = await world.device();
  const body = '## 9 March\n- [x] [Map [2]](https://a.org/b_(c))\n- [ ] https://www.b.org/x';
  const id = await notes.openWelcome({ title: 'Hello', body });
  await notes.setArchived([await notes.duplicate(id, ' 2')], true);
  const [row] = await notes.list({ scope: { kind: 'archive' } });
  return { row, lines: (await daily.entry(await daily.open('2027-03-09')))?.lines };
}

export async function boards(world: World): Promise<object> {
  const { notes, boards } = await world.device();
  await notes.create({ title: 'Tent' });
  const id = await boards.create('Trip', ['To do', 'Done']);
  const board = boards.open({ kind: 'note', id });
  const [first, second] = (await board.columns()).map((column) => column.id) as [string, string];
  await board.addCard(first, 'Pack [[Tent]]');
  await board.addCard(first, 'Book');
  const card = (await board.columns())[0]?.cards[1]?.id ?? '';
  await board.moveCard(card, { columnId: second, beforeId: null });
  const columns = await board.columns();
  return Object.fromEntries(
    columns.map(({ title, cards }) => [title, cards.map((it) => [it.title, it.noteId !== null])]),
  );
}
