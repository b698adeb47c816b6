// A misbehaving server, played inside the test's process.
import type { Delta, Item } from '@shn/protocol';
import { signedInApi } from '../support/api';
import type { Device } from '../support/device';
import { changeAnswer } from '../support/network';
import type { TestServer } from '../support/server';

export async function itemOf(server: TestServer, id: string): Promise<Item> {
  return (await (await signedInApi(server))('GET', `/items/${id}`)).json<Item>();
}

/** The next page that the device reads holds just these items. */
export function show(device: Device, ...items: Item[]): Promise<void> {
  return showPage(device, { items });
}

export async function showPage(device: Device, page: Partial<Delta>): Promise<void> {
  await device.add('Moves the cursor');
  await device.sync();
  const [row] = await device.ports.database.query(
    "SELECT value FROM device WHERE key = 'cursor'",
    [],
  );
  const cursor = (JSON.parse((row as { value: string }).value) as string).replace(/^/, '0');
  device.network.once('/items/delta', changeAnswer({ ...page, cursor }));
  await device.sync();
}

/** The function that it returns gives all that these devices have sent since. */
export function record(...devices: Device[]): () => string {
  const sent: string[] = [];
  for (const { network } of devices) {
    network.interceptor = async (request, deliver) => {
      sent.push(await request.text());
      return deliver();
    };
  }
  return () => sent.join();
}
