import { expect, test } from 'vitest';
import { MASTER_PASSWORD } from '../support/account';
import { DAY } from '../support/clock';
import { Device, syncInTurn, twoEncryptedDevices } from '../support/device';

test('under encryption a new device searches, links and plans, and the server reads none of it', async () => {
  const { server, phone, noteId } = await twoEncryptedDevices();
  const start = Date.parse('2031-05-06T08:00Z');
  const inDays = (days: number) => new Date(start + days * DAY).toISOString();
  const body = '---\nkanban-plugin: board\n---\n\n## Open\n\n- [ ] Pack for [[Trip]]\n\n## Shut\n';
  const boardId = await phone.add('Résumé', { body, tags: ['voyage'] });
  const todo = { isTodo: true, dueAt: inDays(2), recurrence: 'FREQ=DAILY' };
  const todoId = await phone.add('Stretch', todo);
  await phone.core.reminders.set(todoId, new Date(inDays(1)));
  await phone.core.search.save('Chores', 'type:todo');
  const dayId = await phone.core.daily.open('2031-05-06');
  await phone.sync();

  const tablet = await Device.signedIn(server);
  await tablet.sync();
  await tablet.core.encryption.unlock(MASTER_PASSWORD);
  await tablet.sync();

  const { core } = tablet;
  expect(await tablet.titles({ kind: 'search', text: 'resume tag:voyage pac' })).toEqual([
    'Résumé',
  ]);
  expect(await core.search.saved()).toMatchObject([{ title: 'Chores' }]);
  expect(await core.links.to(noteId)).toMatchObject([{ id: boardId }]);
  expect((await core.links.graph()).edges).toHaveLength(1);
  expect(await core.daily.open('2031-05-06')).toBe(dayId);
  expect(await core.reminders.alarms()).toMatchObject([{ title: 'Stretch', at: inDays(1) }]);

  const board = core.boards.open({ kind: 'note', id: boardId });
  const [open, shut] = await board.columns();
  await board.moveCard(open?.cards[0]?.id ?? '', { columnId: shut?.id ?? '', beforeId: null });
  await core.todos.complete(todoId);
  await syncInTurn(tablet, phone);

  expect(await phone.bodyOf(boardId)).toMatch(/## Shut\s+- \[ \] Pack/);
  expect(await phone.detailsOf(todoId)).toMatchObject({ todoDone: false, dueAt: inDays(3) });
  expect(await phone.core.reminders.alarms()).toMatchObject([{ at: inDays(2) }]);
  expect(JSON.stringify(await server.rows())).not.toMatch(/Stretch|voyage|Chores|FREQ=|2031-05/);
});
