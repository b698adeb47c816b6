import { boards, listing, planning, tagging } from './organising';
import { chunks, encryptedSharing, encryption, sharing, syncing } from './together';
import { firstSyncs, importing, savingALongNote } from './timed';
import { transferring } from './transferring';
import { linking, rendering, searching, writing } from './writing';

/** Each feature in shared code has a scenario here, and its expected result in `cases.ts`. */
export const SCENARIOS = {
  ...{ writing, searching, linking, rendering, planning, tagging, boards, transferring },
  ...{ syncing, encryption, chunks, sharing, encryptedSharing },
  ...{ listing, firstSyncs, importing, savingALongNote },
};
