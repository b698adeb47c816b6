import { ALL_ITEMS, except, type Transaction } from '../../store';
import { offerVersionsAgain } from '../../store/history';
import { forgetReceipts } from '../../store/items';
import { offerAgain, retryRefused } from '../../store/outbox';
import { dropQuarantined, markRostersLost, QUARANTINED_ITEMS, READ_ONLY_ITEMS } from '../../trust';
import { forgetWhatServerHolds } from '../files/file-rows';
import { forgetCursor } from '../state/cursor';
import { markLinksLost } from '../state/public-links';

/**
 * For a server that lacks things this device saw on it: restored from a backup, emptied, or a
 * different one. Everything counts as unsent until the server shows that it has it.
 */
export async function startOver(tx: Transaction): Promise<void> {
  await forgetCursor(tx);
  await forgetReceipts(tx);
  await retryRefused(tx);
  await dropQuarantined(tx, QUARANTINED_ITEMS);
  await markLinksLost(tx);
  await markRostersLost(tx);
  await offerAgain(tx, except(ALL_ITEMS, READ_ONLY_ITEMS));
  await offerVersionsAgain(tx);
  await forgetWhatServerHolds(tx);
}
