import { strToU8, zipSync } from 'fflate';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { temporaryFolder } from './folders';

/** Three notes and a file. "Lisbon" links to both of the others. */
const VAULT = {
  'Vault/Travel/Lisbon.md':
    '---\ntags: [spring]\n---\nSee [[Packing]] and [[100% Budget|the budget]].\n\n![[map.txt]]',
  'Vault/Travel/Packing.md': '- [ ] Passport',
  'Vault/Travel/map.txt': 'Turn left',
  'Vault/100% Budget.md': '466 in all',
};

export function writeVaultZip(): string {
  const path = join(temporaryFolder(), 'vault.zip');
  writeFileSync(
    path,
    zipSync(Object.fromEntries(Object.entries(VAULT).map(([name, text]) => [name, strToU8(text)]))),
  );
  return path;
}

export function writeVaultFolder(): string {
  const root = temporaryFolder();
  for (const [name, text] of Object.entries(VAULT)) {
    mkdirSync(dirname(join(root, name)), { recursive: true });
    writeFileSync(join(root, name), text);
  }
  return join(root, 'Vault');
}
