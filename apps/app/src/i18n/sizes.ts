const NUMBER = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
const UNITS = ['KB', 'MB', 'GB', 'TB'];

export function fileSize(bytes: number): string {
  const power = UNITS.filter((_, index) => index > 0 && bytes >= 1024 ** (index + 1)).length;
  return `${NUMBER.format(bytes / 1024 ** (power + 1))} ${UNITS[power]}`;
}
