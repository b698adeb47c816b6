import { expect, test, vi } from 'vitest';
import { Device } from '../support/device';

// Screens read it after each save and each batch, and a first sync has every note in the outbox.
test('the standing is read without walking the outbox', async () => {
  const device = await Device.local();
  const { database } = device.ports;
  const query = vi.spyOn(database, 'query');
  await device.core.sync.standing();

  const steps: string[] = [];
  for (const [statement, values] of [...query.mock.calls]) {
    const plan = await database.query(`EXPLAIN QUERY PLAN ${statement}`, values);
    steps.push(...(plan as { detail: string }[]).map(({ detail }) => detail));
  }

  const scans = steps.filter((step) => step.startsWith('SCAN outbox'));
  expect(new Set(scans)).toEqual(new Set(['SCAN outbox USING INDEX held_items']));
});
