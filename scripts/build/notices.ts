import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const OUTPUT = 'apps/app/src/licences/notices.json';
/** Everything that the app depends on, except by way of the tools that build and test it. */
const TOOLS =
  /^(@types\/|@babel\/(?!runtime)|babel-|metro(?!-runtime)|@expo\/(cli|config|metro(?!-runtime)|fingerprint|image-utils)|@react-native\/(codegen|community-cli))/;

interface Package {
  name: string;
  location: string;
  path: string;
  license?: string;
  dependencies?: Record<string, string>;
  /** Where each package that it needs is installed. */
  to: string[];
}

/** Gathers the licences that the app must show, for its Licences screen. */
export async function writeNotices(): Promise<void> {
  const listing = execFileSync('npm', ['query', '*'], { encoding: 'utf8', maxBuffer: 2 ** 28 });
  const installed = new Map(
    (JSON.parse(listing) as Package[]).map((found) => [found.location, found]),
  );

  const used = new Set([installed.get('apps/app')]);
  for (const user of used) {
    for (const location of user?.to ?? []) {
      const found =
        installed.get(location) ??
        [...installed.values()].find(({ name }) => location === `node_modules/${name}`);
      if (found && user?.dependencies?.[found.name] && !TOOLS.test(found.name)) used.add(found);
    }
  }

  const byText = new Map<string, Set<string>>();
  for (const found of used) {
    if (!found || found.name.startsWith('@shn/')) continue;
    const text = await licenceOf(found);
    byText.set(text, (byText.get(text) ?? new Set<string>()).add(found.name));
  }
  await writeFile(
    OUTPUT,
    JSON.stringify([...byText].map(([text, names]) => ({ packages: [...names], text }))),
  );
}

async function licenceOf({ path, license = '' }: Package): Promise<string> {
  const file = (await readdir(path)).find((name) => /^(licen[cs]e|copying)/i.test(name));
  return file ? (await readFile(join(path, file), 'utf8')).trim() : license;
}
