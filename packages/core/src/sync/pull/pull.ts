import { deltaSchema, itemSchema } from '@shn/protocol';
import * as z from 'zod';
import { idsOf, mapInTurns } from '../../model';
import { batchScale } from '../../store';
import { markEpochsSpent } from '../../trust';
import { openItems } from '../../trust/open';
import { takeInFilesMark } from '../files/files-mark';
import { settleAudiences } from '../history/audiences';
import { takeInStrangers } from '../files/strangers';
import { validated } from '../server/http';
import { advanceCursor, checkAnswerIsCurrent, readCursor } from '../state/cursor';
import { recordLost } from '../state/lost-access';
import { takeInNames } from '../state/names';
import { takeInInvitations, unansweredShares } from '../state/invitations';
import { takeInLinks } from '../state/public-links';
import { takeInList } from '../state/server-lists';
import { shutNotes } from '../state/shut-notes';
import type { SyncRun } from '../state/sync-run';
import { findOutlines, OutlineInDoubt } from './outlines';
import { takeIn } from './take-in';
import { withdraw } from './withdraw';

/** Checking all of a page's items at once would hold a phone's thread. */
const pageSchema = deltaSchema.extend({ items: z.array(z.unknown()) });

/** Takes in everything new from the server. Returns the server's time. */
export async function pull(run: SyncRun): Promise<Date> {
  const { store, server, account, keychain, report } = run;
  const start = await store.read(readCursor);
  // A first sync has no earlier versions to take chunks from.
  let takesOutlines = !!start;
  const fetchPage = (cursor: string, done: number) => {
    // Behind a proxy that drops the protocol's header, `scale=1` would pass for 1.4.0.
    const scale = batchScale(done) > 1 ? batchScale(done) : undefined;
    const query = { cursor, scale, outlines: takesOutlines ? 1 : undefined };
    const page = server.json('/items/delta', pageSchema, { query });
    // It may fail while the page before it is being stored; the loop meets the error in its turn.
    page.catch(store.log.failed('fetching changes'));
    return page;
  };

  let cursor = start;
  let next = fetchPage(cursor, 0);
  for (let done = 0; ;) {
    const page = await next;
    const items = await mapInTurns(store.giveWay, page.items, (it) => validated(itemSchema, it));
    if (page.hasMore) next = fetchPage(page.cursor, done);
    const shown = { account, keyring: page.keyring, isFromStart: !cursor };
    const keys = await keychain.takeIn(shown, (tx) => checkAnswerIsCurrent(tx, cursor));
    if (page.cursor !== cursor) {
      const sources = takesOutlines ? await findOutlines(run, items) : undefined;
      const opened = await openItems(store, items, keys, { sources });
      try {
        await store.write(async (tx) => {
          await advanceCursor(tx, cursor, page.cursor);
          await recordLost(tx, idsOf(page.withdrawn ?? []), 'revoked');
          await withdraw(tx, page.withdrawn ?? []);
          await takeInLinks(tx, { ...page, items });
          await takeInNames(tx, page.people);
          await takeInStrangers(tx, page.people);
          await takeIn(tx, opened, keys, sources);
        });
      } catch (error) {
        if (!(error instanceof OutlineInDoubt)) throw error;
        takesOutlines = false;
        next = fetchPage(cursor, done);
        continue;
      }
    }
    if (!page.hasMore) {
      await takeInList(store, shutNotes, page.shut);
      await takeInFilesMark(store, page.filesMark);
      await takeInInvitations(store, page.invitations, keys);
      await takeInList(store, unansweredShares, page.unanswered);
      await markEpochsSpent(store);
      await settleAudiences(store, page.cursor !== start);
      return new Date(page.serverTime);
    }
    cursor = page.cursor;
    done += page.items.length;
    report({ done, total: done + page.remaining });
  }
}
