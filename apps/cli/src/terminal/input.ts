import { text } from 'node:stream/consumers';

/** Everything piped in, as UTF-8 without a byte order mark. */
export function readStandardInput(): Promise<string> {
  return text(process.stdin);
}

/** Arguments show up in process lists and shell history, so a secret is never one. */
export async function readSecret(variable: string, message: string): Promise<string> {
  const given = process.env[variable];
  if (given) return given;
  if (!process.stdin.isTTY) throw new Error(`Set ${variable}, or run this in a terminal`);
  const { default: password } = await import('@inquirer/password');
  return password({ message, mask: true }, { output: process.stderr });
}
