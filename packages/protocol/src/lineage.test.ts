import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { LIMITS } from './limits';
import { buildsOn, createWriter, extendLineage, lineageSchema } from './lineage';

test('a version builds on every earlier write of the writers that it names', () => {
  const [phone, laptop] = [createWriter(randomUUID()), createWriter(randomUUID())];
  const first = extendLineage(phone());
  const second = extendLineage(phone(), first);
  const third = extendLineage(laptop(), second);

  expect(third).toHaveLength(2);
  expect(buildsOn(third, first[0])).toBe(true);
  expect(buildsOn(second, third[0])).toBe(false);
  expect(buildsOn(third, phone())).toBe(false);
});

test('a merge builds on both of its parents', () => {
  const [phone, laptop] = [createWriter(randomUUID()), createWriter(randomUUID())];
  const start = extendLineage(phone());
  const [mine, theirs] = [extendLineage(laptop(), start), extendLineage(phone(), start)];
  const merged = extendLineage(laptop(), mine, theirs);

  expect([mine[0], theirs[0]].map((write) => buildsOn(merged, write))).toEqual([true, true]);
});

test('a lineage stays valid however many writers touch it', () => {
  let lineage = extendLineage(createWriter(randomUUID())());
  for (let run = 0; run < 100; run++)
    lineage = extendLineage(createWriter(randomUUID())(), lineage);

  expect(lineageSchema.parse(lineage)).toHaveLength(LIMITS.lineageLength);
});
