import { expect, test } from 'vitest';
import { MASTER_PASSWORD } from '../support/account';
import { SECOND } from '../support/clock';
import { twoDevicesWithNote } from '../support/device';

test('a large server may take minutes to rid itself of plain text', async () => {
  const { phone } = await twoDevicesWithNote();
  await phone.core.encryption.enable(MASTER_PASSWORD);
  phone.network.once('/keyring/sweep', async (_request, deliver) => {
    await phone.clock.advance(120 * SECOND);
    return deliver();
  });

  await phone.sync();

  expect(phone.network.requests.filter((request) => request.endsWith('/sweep'))).toHaveLength(1);
});
