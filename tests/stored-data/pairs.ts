import { openPorts } from '@shn/cli/platform';
import { unpackTar } from 'modern-tar/fs';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { TestClock } from '../support/clock';
import { Device } from '../support/device';
import { temporaryFolder } from '../support/folders';
import { TestNetwork } from '../support/network';
import type { TestServer } from '../support/server';
import { serverIn } from './places';

/** Opens copies of a profile and its server, as a released version left them in that folder. */
export async function openPair(name: string): Promise<{ server: TestServer; device: Device }> {
  const unpacked = async (part: string) => {
    const folder = temporaryFolder();
    const file = createReadStream(`tests/stored-data/${name}/${part}.tar.gz`);
    await pipeline(file, createGunzip(), unpackTar(folder));
    return folder;
  };
  const server = await serverIn(await unpacked('server'));
  const [network, clock] = [new TestNetwork(server), new TestClock()];
  const device = await Device.on({ ...openPorts(await unpacked('profile')), network, clock });
  return { server, device };
}
