import { parseSeeds } from '../support/seeds';

/** What every run of the tests covers: the first seeds, and each one that has ever failed. */
export const QUICK_SEEDS = [
  ...parseSeeds('1-45'),
  ...[
    55, 62, 69, 95, 111, 204, 208, 223, 227, 282, 316, 317, 329, 347, 539, 618, 1367, 1641, 1649,
    1926, 2151, 2157,
  ],
];
