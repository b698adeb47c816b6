import type { Migration } from 'kysely';
import { accountsAndItems } from './001-accounts-and-items';
import { jobs } from './002-jobs';
import { sharing } from './003-sharing';
import { revocations } from './004-revocations';
import { displayNames } from './005-display-names';
import { history } from './006-history';
import { spaces } from './007-spaces';
import { sharedFiles } from './008-shared-files';

/** Applied in the order of their names. A released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-accounts-and-items': accountsAndItems,
  '002-jobs': jobs,
  '003-sharing': sharing,
  '004-revocations': revocations,
  '005-display-names': displayNames,
  '006-history': history,
  '007-spaces': spaces,
  '008-shared-files': sharedFiles,
};
