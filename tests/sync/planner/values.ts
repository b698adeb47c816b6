import { extendLineage, type Item, type WriteId } from '@shn/protocol';
import { LiveDocument } from '../../../packages/core/src/model/document/document';
import { payloadSchemas, type NotePayload, type Version } from '../../../packages/core/src/model';
import type { PlanTools, Trust } from '../../../packages/core/src/model/plan/inputs';

export const [THEN, NOW] = ['2026-01-01T00:00:00.000Z', '2026-02-02T00:00:00.000Z'];

export const PLAIN: Trust = {
  ...{ mode: 'off', isConverting: false, outgoing: { keyId: null } },
  ...{ isReader: false, hasEditors: false },
};
export const ENCRYPTED: Trust = { ...PLAIN, mode: 'on', outgoing: { keyId: 'key' } };

export const TOOLS: PlanTools = {
  mergesLines: false,
  documents: () => LiveDocument,
  newSalt: () => 'salt',
  now: NOW,
};

export const note = (body: string, fields: Partial<NotePayload> = {}): NotePayload =>
  payloadSchemas.note.parse({ title: 'Trip', body, createdAt: THEN, updatedAt: THEN, ...fields });

/** The id of a writer's `count`th write. */
export const writeId = (writer: number, count: number): WriteId =>
  `${String(writer).padStart(8, '0')}-0000-4000-8000-${String(count).padStart(12, '0')}`;

/** The version that a write makes of its parents, as `Transaction.newVersion` does. */
export function version(
  write: WriteId,
  payload: NotePayload | null,
  ...parents: Version[]
): Version<'note'> {
  const tombstone = parents.find((parent) => !parent.payload);
  return {
    ...{ id: 'note', type: 'note', writtenAt: THEN, storedAt: THEN, keyId: null, noteKey: null },
    ...{ spaceId: null, epoch: null, isMadeHere: false },
    payload: payload && tombstone ? { ...payload, revivedAfter: tombstone.lineage[0] } : payload,
    lineage: extendLineage(write, ...parents.map(({ lineage }) => lineage)),
    generation: Math.max(0, ...parents.map(({ generation }) => generation)) + 1,
    revision: parents[0]?.revision ?? 1,
  };
}

export function onTheWire({
  id,
  type,
  revision,
  lineage,
  generation,
  payload,
  keyId,
}: Version): Item {
  const form = keyId ? { keyId, cipherText: 'sealed' } : { content: payload ?? undefined };
  const times = { updatedAt: THEN, storedAt: THEN };
  return {
    id,
    type,
    revision,
    lineage,
    generation,
    deleted: !payload || undefined,
    ...times,
    ...form,
  };
}
