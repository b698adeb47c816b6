import { LIMITS } from '@shn/protocol';
import { expect, test } from 'vitest';
import { syncInTurn, twoDevicesWithNote, type Device } from '../support/device';

async function chain({ core }: Device, length: number): Promise<[top: string, bottom: string]> {
  const top = await core.notebooks.create('Top');
  let bottom = top;
  for (let n = 1; n < length; n++) bottom = await core.notebooks.create(`${n}`, bottom);
  return [top, bottom];
}

test('no notebook is made or moved too deep, and what two devices add up to stays visible', async () => {
  const { phone, laptop } = await twoDevicesWithNote();
  const [[, bottom], [top, below]] = [
    await chain(phone, LIMITS.notebookDepth - 2),
    await chain(phone, 2),
  ];
  await syncInTurn(phone, laptop);
  const tooDeep = { code: 'notebook-too-deep' };

  await phone.core.notebooks.move(top, bottom);
  await expect(phone.core.notebooks.create('Last', below)).rejects.toMatchObject(tooDeep);
  await laptop.core.notebooks.create('Last', below);
  await expect(laptop.core.notebooks.move(top, bottom)).rejects.toMatchObject(tooDeep);

  await syncInTurn(phone, laptop, phone);
  expect(await phone.notebookPaths()).toContain('Last');
});
