import { startMariaDb } from '../support/mariadb';

/** No test cuts the power, and each makes a database of its own, so the disk is spared. */
const QUICK = [
  '--innodb-flush-log-at-trx-commit=0',
  '--innodb-file-per-table=0',
  '--skip-sync-frm',
  '--debug-no-sync',
  '--max-connections=1000',
];

export default async function setUp(): Promise<() => Promise<void>> {
  const mariaDb = await startMariaDb(QUICK);
  return () => mariaDb.stop();
}
