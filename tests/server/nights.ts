import { readConfig, sqliteFileIn, Worker } from '@shn/server';
import { join } from 'node:path';
import { DAY } from '../support/clock';
import { temporaryFolder } from '../support/folders';
import { newMariaDatabase } from '../support/mariadb';
import { TestServer } from '../support/server';

/** Runs what falls due now, and on each of so many days. */
export async function passDays(
  { context, clock }: TestServer,
  days: number,
  config = context.config,
): Promise<void> {
  const worker = new Worker({ ...context, config });
  await worker.runDue();
  for (let day = 0; day < days; day++) {
    await clock.advance(DAY);
    await worker.runDue();
  }
}

/** A backup opens the database anew, which one in memory does not allow. */
export async function serverOnDisk(settings: Record<string, string> = {}): Promise<TestServer> {
  const folder = temporaryFolder();
  return TestServer.start({
    config: readConfig(settings),
    databaseLocation: (await newMariaDatabase()) ?? sqliteFileIn(folder),
    filesFolder: join(folder, 'files'),
  });
}
