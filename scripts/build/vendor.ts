import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const { resolve } = createRequire(new URL('../../packages/editor/package.json', import.meta.url));
const folderOf = (name: string) => dirname(resolve(`${name}/package.json`));

/** Puts what the editor loads on demand into the folder that its `vendorUrl` will name. */
export async function copyVendorFiles(target: string): Promise<void> {
  const [katex, mermaid] = [folderOf('katex'), folderOf('mermaid')];
  const copies = {
    'katex.js': join(katex, 'dist/katex.min.js'),
    'katex-licence.txt': join(katex, 'LICENSE'),
    'mermaid.js': join(mermaid, 'dist/mermaid.min.js'),
    'mermaid-licence.txt': join(mermaid, 'LICENSE'),
    'mermaid-notices.txt': join(mermaid, 'THIRD_PARTY_NOTICES'),
  };
  await mkdir(target, { recursive: true });
  for (const [name, source] of Object.entries(copies)) await copyFile(source, join(target, name));

  // With its fonts inside, the one sheet also serves the self-contained page for printing.
  const sheet = await readFile(join(katex, 'dist/katex.min.css'), 'utf8');
  const inlined = sheet.replace(/src:url\((fonts\/[\w-]+\.woff2)\)[^;}]*/g, (_, font: string) => {
    const data = readFileSync(join(katex, 'dist', font), 'base64');
    return `src:url(data:font/woff2;base64,${data}) format("woff2")`;
  });
  await writeFile(join(target, 'katex.css'), inlined);
}
