import { test } from 'vitest';
import { seedsUpTo } from './seeds';
import { simulateSharing } from './sharing';

test.each(seedsUpTo(10, [55, 95, 208, 317]))(
  'seed %i leaves members and owners agreeing, with no saved text lost',
  simulateSharing,
);
