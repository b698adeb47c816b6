// The benchmark's scenarios.
import { MASTER_PASSWORD } from '../../support/account';
import type { World } from '../guest/world';
import { syncInTurn } from './steps';
import { MEMBER } from './together';

export async function importing(world: World): Promise<number> {
  const [core, files] = [await world.device(), world.inputs()];
  return (await world.measure('import', () => world.importInto(core, files))).imported;
}

export async function firstSyncs(world: World): Promise<number> {
  const phone = await world.signedIn();
  await world.importInto(phone, world.inputs());
  await world.measure('first upload', () => syncInTurn(phone));
  const plain = await world.signedIn();
  await world.measure('first download', () => syncInTurn(plain));

  await phone.encryption.enable(MASTER_PASSWORD);
  await world.measure('encrypted upload', () => syncInTurn(phone));
  const [early, late] = [await world.signedIn(), await world.signedIn()];
  await early.encryption.unlock(MASTER_PASSWORD);
  await world.measure('encrypted download', () => syncInTurn(early));
  await world.measure('the same, unlocking last', async () => {
    await syncInTurn(late);
    await late.encryption.unlock(MASTER_PASSWORD);
    await syncInTurn(late);
  });
  return late.notes.count({ kind: 'all' });
}

export async function savingALongNote(world: World): Promise<number> {
  const [owner, member] = [await world.signedIn(), await world.signedIn(MEMBER)];
  await world.importInto(owner, world.inputs());
  const id = (await owner.notes.list({ scope: { kind: 'all' } }))[0]?.id ?? '';
  const type = async ({ notes } = owner, name = '') => {
    const draft = await notes.open(id);
    const save = async () => {
      draft.edit({ body: `${draft.getState().text.body}!` });
      await draft.close();
    };
    await (name ? world.measure(name, save) : save());
  };
  await type(owner, 'save, private');
  await owner.sharing.share(id, MEMBER, 'edit');
  await syncInTurn(owner, member);
  await type(owner, 'save, shared');
  await type(member);
  await type(member);
  await syncInTurn(member);
  await world.measure('sync with a merge, shared', () => syncInTurn(owner));
  return owner.notes.count({ kind: 'all' });
}
