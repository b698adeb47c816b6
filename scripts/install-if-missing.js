// Plain JavaScript with no imports from npm: this runs before anything is installed.
import { execSync } from 'node:child_process';
import { copyFileSync, existsSync, readFileSync } from 'node:fs';

const LOCK = 'package-lock.json';
const INSTALLED_LOCK = 'node_modules/.installed-lock.json';

const wasInstalled = existsSync(INSTALLED_LOCK);
if (!wasInstalled || !readFileSync(INSTALLED_LOCK).equals(readFileSync(LOCK))) {
  console.error('Installing dependencies…');
  const command = wasInstalled ? 'install' : 'ci';
  execSync(`npm ${command} --include=dev --no-audit --no-fund`, { stdio: 'inherit' });
  copyFileSync(LOCK, INSTALLED_LOCK);
}
