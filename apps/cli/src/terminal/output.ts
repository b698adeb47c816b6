/** Users' text as one line, with nothing that a terminal would act on. */
export function plainLine(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

export function print(line: string): void {
  process.stdout.write(`${line}\n`);
}

/** Replaces the last such line, in a terminal only. An empty one clears it. */
export function showProgress(line: string): void {
  if (process.stderr.isTTY) process.stderr.write(`\r\x1b[K${line}`);
}

export function megabytes(bytes: number): string {
  return `${(bytes / 2 ** 20).toFixed(1)} MB`;
}

export function printRow(...cells: (string | false | null)[]): void {
  print(plainLine(cells.filter(Boolean).join('  ')));
}
