import type { Draft } from 'immer';
import { filingIdOf } from '../model/items';
import { payloadSchemas, type FilingPayload } from '../model/payloads';
import { editItems } from '../store/edit';
import type { Transaction } from '../store/transaction';

/** How a note is filed until its user files it. */
export const UNFILED: FilingPayload = payloadSchemas.filing.parse({});

export function editFilings(
  tx: Transaction,
  noteIds: string[],
  recipe: (filing: Draft<FilingPayload>, filingId: string) => void,
): Promise<void> {
  return editItems(tx, 'filing', noteIds.map(filingIdOf), recipe, UNFILED);
}
