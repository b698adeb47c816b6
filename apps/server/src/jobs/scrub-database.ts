import { scrubDatabase } from '../database/scrub';
import type { JobHandler } from './queue';

/** Deleting rows leaves stray copies of some in the database's pages. */
export const scrubDeletedRows: JobHandler = ({ db, sweeping }) =>
  sweeping.runExclusive(() => scrubDatabase(db));
