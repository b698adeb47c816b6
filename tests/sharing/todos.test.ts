import { describe, expect, test } from 'vitest';
import { syncInTurn } from '../support/device';
import { company } from './support';

const completionsIn = (body: string) => body.match(/- Completed: .*/g) ?? [];

async function sharedChore() {
  const people = await company('plain', { ben: 'edit', cleo: 'edit' });
  const { owner, ben, cleo, noteId } = people;
  await owner.core.notes.setTodo(noteId, { isTodo: true });
  await owner.core.todos.schedule(noteId, {
    dueAt: '2027-03-01T08:00:00.000Z',
    recurrence: 'FREQ=DAILY',
  });
  await syncInTurn(owner, ben, cleo);
  return { ...people, devices: [owner, ben, cleo] };
}

describe('a repeating to-do that is shared for editing', () => {
  test.each([
    ['nobody', []],
    ['one of them', ['Now Go']],
    ['each of them', ['Now Go', 'Go west', 'Go\n\nand return\n']],
  ])('logs once what three people tick, after %s edited it', async (_who, bodies) => {
    const { devices, noteId } = await sharedChore();
    for (const [index, body] of bodies.entries()) await devices[index]?.edit(noteId, body);

    for (const ticks of [1, 2]) {
      for (const { core } of devices) await core.todos.complete(noteId);
      await syncInTurn(...devices, ...devices);
      for (const device of devices) {
        const { body, dueAt } = await device.core.notes.read(noteId);
        expect(completionsIn(body)).toHaveLength(ticks);
        expect(body.split(/\s/)).toEqual(
          expect.arrayContaining(bodies.join(' ').match(/\S+/g) ?? []),
        );
        expect(dueAt).toBe(`2027-03-0${1 + ticks}T08:00:00.000Z`);
      }
    }
  });

  test('keeps a line that someone repeats on purpose', async () => {
    const { owner, ben, noteId } = await sharedChore();
    await owner.core.todos.complete(noteId);
    await syncInTurn(owner, ben);
    const body = await ben.bodyOf(noteId);
    await ben.edit(noteId, body + completionsIn(body).join());
    await owner.edit(noteId, `Now ${body}`);
    await syncInTurn(owner, ben);

    expect(completionsIn(await ben.bodyOf(noteId))).toHaveLength(2);
  });
});
