/** What every run of the tests covers: the first seeds, and each one that has ever failed. */
export const QUICK_SEEDS = [
  ...Array.from({ length: 50 }, (_, index) => index + 1),
  ...[55, 62, 69, 95, 208, 223, 227, 282, 317],
];
