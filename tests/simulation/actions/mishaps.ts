import { hasCode } from '@shn/core';
import { FILE_FORMS, resourceIdOf } from '@shn/protocol';
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { purgeFiles } from '../../../apps/server/src/upkeep/purge-files';
import { purgeTrash } from '../../../apps/server/src/upkeep/purge-trash';
import { DAY } from '../../support/clock';
import type { Device } from '../../support/device';
import { loseAnswer, loseRequest, PROXY_ANSWERS, type Interceptor } from '../../support/network';
import type { TestServer } from '../../support/server';
import { checkSyncedIsTrue } from '../checks/status';
import type { World } from '../world';
import { addLine, weighted } from './action';
import { textInTrash } from './filing';

/** Each request may be lost, go unanswered, arrive twice or late, or be overtaken by other work. */
export function unreliable(world: World, device: Device): Interceptor {
  const { random } = world;
  const workElsewhere = async () => {
    const other = world.pickDevice(
      world.atHand.filter((it) => it !== device && !world.signedOut.has(it)),
    );
    if (other && random.chance(50)) await addLine(world, other);
    await other
      ?.sync()
      .catch((error: unknown) =>
        assert(hasCode(error, 'quota-exceeded', 'owner-quota-exceeded'), error as Error),
      );
  };
  const answerAfter =
    (work: () => Promise<unknown>): Interceptor =>
    async (_request, deliver) => {
      const answer = await deliver();
      await world.aside(work);
      return answer;
    };
  const faults: Record<string, Interceptor> = {
    loseRequest,
    loseAnswer,
    deliverTwice: (_request, deliver) => deliver().then(deliver),
    deliverLate: (request, deliver) => {
      world.delayed.push(deliver);
      return loseRequest(request, deliver);
    },
    deliverAgainLate: (_request, deliver) => {
      world.delayed.push(deliver);
      return deliver();
    },
    workElsewhereFirst: (_request, deliver) => world.aside(workElsewhere).then(deliver),
    workElsewhereMeanwhile: answerAfter(workElsewhere),
    answerFromProxy: () => answerFromProxy(world),
    typeMeanwhile: answerAfter(() => addLine(world, device)),
  };
  return (request, deliver) => {
    const luck = random.about(routeOf(request));
    const fault = luck.chance(35) ? luck.pickByName(faults) : undefined;
    return fault ? fault(request, deliver) : deliver();
  };
}

export const answerFromProxy = ({ random }: World): Promise<Response> =>
  Promise.resolve(random.pickByName(PROXY_ANSWERS)?.() ?? Response.error());

/** Such as `PUT /api/resources/:id`. */
const routeOf = ({ method, url }: Request) =>
  `${method} ${new URL(url).pathname.replace(/\/[^/]{20,}/g, '/:id')}`;

/** The files that some note's members can fetch. */
export async function listLentFiles({
  context: { db, filesFolder },
}: TestServer): Promise<string[]> {
  const grants = await db
    .selectFrom('shared_files')
    .selectAll()
    .where('is_proven', '=', 1)
    .execute();
  const isThere = (ownerId: string, fileId: string) =>
    FILE_FORMS.some((form) => existsSync(join(filesFolder, ownerId, resourceIdOf(fileId, form))));
  return grants.filter((it) => isThere(it.owner_id, it.file_id)).map(({ file_id }) => file_id);
}

async function backUp({
  server,
  ledger,
  random,
}: World): Promise<(withFiles: boolean) => Promise<void>> {
  const [restoreDatabase, { filesFolder }] = [await server.backUp(), server.context];
  const forgetRevocations = ledger.backUp();
  const copy = `${filesFolder}-backup`;
  const replace = (from: string, to: string) => {
    mkdirSync(from, { recursive: true });
    rmSync(to, { recursive: true, force: true });
    cpSync(from, to, { recursive: true });
  };
  replace(filesFolder, copy);
  return async (withFiles) => {
    const lent = await listLentFiles(server);
    const isByCommand = random.about('admin restore').chance(50);
    await restoreDatabase(isByCommand ? 'restore' : 'snapshot');
    // A snapshot of the disk takes the server's knowledge of revocations with it.
    if (!isByCommand) forgetRevocations();
    if (withFiles) replace(copy, filesFolder);
    const stillLent = await listLentFiles(server);
    for (const id of lent) if (!stillLent.includes(id)) ledger.rolledBackFiles.add(id);
  };
}

/** What lies in Trash expires meanwhile, as the user was told that it would. */
async function letMonthsPass(world: World): Promise<void> {
  const { server, devices, ledger, random } = world;
  const time = (35 + random.below(150)) * DAY;
  for (const device of devices) ledger.forget(await textInTrash(device));
  for (const { clock } of [server, ...devices]) clock.skew(time);
  const before = new Set((await server.rows()).map(({ lineage }) => lineage));
  await purgeTrash(server.context);
  for (const { lineage } of await server.rows())
    if (!before.has(lineage)) ledger.writtenByServer.add(lineage);
  await purgeFiles(server.context);
}

export const SYNCING = weighted({
  sync: [14, (_world, device) => device.sync()],
  syncTextOnly: [3, (_world, { core }) => core.sync.now()],
  syncAndLookAtStatus: [
    2,
    async (world, device) => {
      await (world.random.chance(50) ? device.sync() : device.core.sync.now());
      await checkSyncedIsTrue(world, device);
    },
  ],
  syncUnreliably: [
    12,
    (world, device) => {
      device.network.interceptor = unreliable(world, device);
      return device.sync();
    },
  ],
  deliverLate: [
    3,
    async ({ delayed, random }) => delayed.splice(random.below(delayed.length || 1), 1)[0]?.(),
  ],
});

export const MISHAPS = weighted({
  restart: [2, (_world, device) => device.restart()],
  skewClock: [
    1,
    ({ random }, { clock }) =>
      Promise.resolve().then(() => clock.skew((random.below(200) - 100) * DAY)),
  ],
  goAwayOrReturn: [
    1,
    async (world, device) => {
      const wasAway = world.away.size > 0;
      if (wasAway) world.away.clear();
      else world.away.add(device);
      if (wasAway) await letMonthsPass(world);
    },
  ],
  backUpOrRollBack: [
    2,
    async (world) => {
      if (world.restoreBackup && world.random.chance(60)) {
        world.log?.('  rolled back');
        world.wasRolledBack = true;
        await world.restoreBackup(world.random.chance(70));
      } else world.restoreBackup = await backUp(world);
    },
  ],
});
