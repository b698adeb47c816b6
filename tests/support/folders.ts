import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let root: string | undefined;

/** A new, empty folder that goes when the process ends. */
export function temporaryFolder(): string {
  if (!root) {
    const created = (root = mkdtempSync(join(tmpdir(), 'shn-')));
    process.on('exit', () => rmSync(created, { recursive: true, force: true }));
  }
  return mkdtempSync(join(root, 'x'));
}
