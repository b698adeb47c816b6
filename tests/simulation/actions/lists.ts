import type { Device } from '../../support/device';
import { ListEditor, WAYS_TO_DELETE } from '../../support/list-editor';
import { LIST_TITLE } from '../ledger';
import type { World } from '../world';
import { weighted } from './action';

/** The list is made once, and offered to everyone. */
async function shareList(world: World, device: Device): Promise<void> {
  const { ledger, accounts } = world;
  const item = () => `- [ ] ${ledger.newWord()}`;
  ledger.list ??= await device.add(LIST_TITLE, {
    body: Array.from({ length: 4 }, item).join('\n'),
  });
  const id = ledger.list;
  if (ledger.notes.get(id)?.owner !== world.emailOf(device)) return;
  for (const email of accounts.keys()) {
    if (email === world.emailOf(device)) continue;
    ledger.invite(id, email);
    await device.core.sharing.share(id, email, 'edit');
  }
}

async function workOnList(world: World, device: Device): Promise<void> {
  const { ledger, random } = world;
  if (!ledger.list) return;
  const draft = await device.core.notes.open(ledger.list);
  const session = await device.core.joinLive(draft);
  if (session) {
    const editor = new ListEditor(session, ledger.newWriter());
    const line = random.below(editor.lines.length);
    // Two people can delete every item between them, which leaves one empty line.
    if (editor.lines[0])
      random.pickByName<() => unknown>({
        tick: () => editor.tick(line),
        tickFirst: () => editor.tick(0),
        add: () => editor.addAfter(line, ledger.newWord()),
        delete() {
          if (editor.lines.length < 4) return;
          ledger.forget(editor.lines[line] ?? '');
          editor.deleteLine(line, random.pick(WAYS_TO_DELETE));
        },
      })?.();
    session.leave();
  }
  await world.save(device, draft);
  await draft.close();
}

export const LISTS = weighted({ shareList: [5, shareList], workOnList: [16, workOnList] });
