import { parseSeeds } from '../support/seeds';

/** What every run of the tests covers: the first seeds, and each one that has led to a fix. */
export const QUICK_SEEDS = [
  ...parseSeeds('1-45'),
  ...[
    55, 62, 69, 95, 111, 204, 208, 223, 227, 282, 316, 317, 329, 347, 539, 618, 1367, 1471, 1641,
    1649, 1926, 2151, 2157, 3272, 3371, 3865, 3954, 4030, 4307, 5001, 6423, 6512, 6625, 7262, 8151,
    8202, 8709, 9668, 10193, 11324, 11541, 11862, 14413, 17251,
  ],
];
