import type { Keyring, Lineage } from '@shn/protocol';
import { existsSync, readdirSync } from 'node:fs';
import { membersOf, rosterOf } from '../../apps/server/src/shares/members';
import type { TestServer } from '../support/server';
import type { Stored } from './past';

const short = (id: string) => `${id.slice(0, 4)}.${id.slice(-2)}`;

export function describeStored({ noteId, lineage, after }: Omit<Stored, 'email'>): string {
  const { title, body, conflictOf, deletedAt, live, dailyDate, place } = after ?? {};
  const marks = [
    conflictOf && `copy of ${short(conflictOf)}`,
    deletedAt && 'trashed',
    live && `live ${short(live.id)}`,
    dailyDate && 'daily',
    place && `in ${short(place.notebookId)} of ${short(place.spaceId)}`,
  ];
  const content = after ? JSON.stringify([title, body, ...marks.filter(Boolean)]) : 'deleted';
  return `${short(noteId)} (write ${lineage.map(short).join(' ')}) ${content}`;
}

/** Returns a function that tells what has changed on the server since it was last called. */
export function watchServer(server: TestServer): () => Promise<string[]> {
  let before = new Map<string, string>();
  return async () => {
    const now = await describeServer(server);
    const changed = [...now].filter(([name, state]) => before.get(name) !== state);
    const gone = [...before.keys()].filter((name) => !now.has(name));
    before = now;
    return [...changed.map((entry) => entry.join(' ')), ...gone.map((name) => `${name} is gone`)];
  };
}

async function describeServer(server: TestServer): Promise<Map<string, string>> {
  const { db, filesFolder } = server.context;
  const users = await db.selectFrom('users').select(['id', 'email', 'keyring']).execute();
  const nameOf = (userId: string) => users.find(({ id }) => id === userId)?.email.split('@')[0];
  const state = new Map<string, string>();

  for (const row of (await server.rows()).filter(
    ({ type }) => type === 'note' || type === 'notebook',
  )) {
    const members = membersOf(row).map((it) => `${nameOf(it.userId)}:${it.permission}`);
    const parts = [
      `write ${short((JSON.parse(row.lineage) as Lineage)[0])}, revision ${row.revision}`,
      row.deleted && 'deleted',
      row.key_id && `key ${short(row.key_id)}`,
      row.space_id && `in ${short(row.space_id)}`,
      row.epoch && `epoch ${short(row.epoch)}`,
      row.roster && `roster ${rosterOf(row)?.serial} [${members.join(' ')}]`,
    ];
    state.set(
      `${row.type} ${short(row.id)} of ${nameOf(row.owner_id)}`,
      parts.filter(Boolean).join(', '),
    );
  }
  for (const grant of await db.selectFrom('shared_files').selectAll().execute()) {
    const name = `file ${grant.file_id.slice(0, 4)} in note ${short(grant.item_id)}`;
    state.set(name, grant.is_proven ? 'is proven' : 'is unproven');
  }
  for (const { id, keyring } of users) {
    const { keyId, serial, isOn } = JSON.parse(keyring ?? '{}') as Partial<Keyring>;
    if (keyId)
      state.set(
        `keyring of ${nameOf(id)}`,
        `${serial}, key ${short(keyId)}, ${isOn ? 'on' : 'off'}`,
      );
    const folder = `${filesFolder}/${id}`;
    for (const name of existsSync(folder) ? readdirSync(folder) : [])
      state.set(`file ${name.slice(0, 4)}${name.slice(36)} of ${nameOf(id)}`, 'is there');
  }
  return state;
}
