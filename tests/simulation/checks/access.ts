import assert from 'node:assert/strict';
import { SERVER_URL } from '../../support/device';
import type { World } from '../world';

/** No token answers after signing out, and no link after its revocation or its note's deletion. */
export async function checkEndedAccessStaysEnded({ server, ledger }: World): Promise<void> {
  if (ledger.links.size > 0) {
    // A deleted account leaves tombstones for its notes' members, beside which the notes may return.
    const rows = server.context.db
      .selectFrom('items')
      .select('id')
      .groupBy('id')
      .having(({ fn }) => fn.min('deleted'), '=', 1);
    const deleted = new Set((await rows.execute()).map(({ id }) => id));
    for (const [url, noteId] of ledger.links) if (deleted.has(noteId)) ledger.endedLinks.add(url);
  }
  for (const url of ledger.endedLinks)
    assert.equal((await server.fetch(url)).status, 404, `A revoked link answers\n${url}`);
  for (const authorization of ledger.endedTokens) {
    const { status } = await server.fetch(`${SERVER_URL}/api/account`, {
      headers: { authorization },
    });
    assert.equal(status, 401, 'A revoked token answers');
  }
}
