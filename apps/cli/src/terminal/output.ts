/** Users' text as one line, with nothing that a terminal would act on. */
export function plainLine(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

export function print(line: string): void {
  process.stdout.write(`${line}\n`);
}
