import { build } from 'esbuild';
import { copyFile, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const { resolve } = createRequire(new URL('../../packages/editor/package.json', import.meta.url));
const folderOf = (name: string) => dirname(resolve(`${name}/package.json`));

/** A folder's files in one. Every browser that installs the app would else fetch 180 small ones. */
async function pack(folder: string, extension: string): Promise<string> {
  const names = (await readdir(folder)).filter((name) => name.endsWith(extension));
  return JSON.stringify(
    Object.fromEntries(names.map((name) => [name, readFileSync(join(folder, name), 'base64')])),
  );
}

/** PDF.js, without its sandbox: nothing that is shipped can run a PDF's scripts. */
async function copyPdfLibrary(target: string): Promise<void> {
  const source = folderOf('pdfjs-dist');
  // As plain scripts, since a web view on `file:` may refuse modules. Each sets a global itself.
  await build({
    entryPoints: {
      pdf: join(source, 'legacy/build/pdf.min.mjs'),
      worker: join(source, 'legacy/build/pdf.worker.min.mjs'),
    },
    outdir: target,
    format: 'iife',
    minify: true,
    logOverride: { 'empty-import-meta': 'silent' },
  });
  for (const decoder of ['jbig2_nowasm_fallback.js', 'openjpeg_nowasm_fallback.js'])
    await copyFile(join(source, 'wasm', decoder), join(target, decoder));
  await writeFile(join(target, 'cmaps.json'), await pack(join(source, 'cmaps'), '.bcmap'));
  // The Liberation fonts beside these are under the GPL. The system's sans stands in for them.
  await writeFile(join(target, 'fonts.json'), await pack(join(source, 'standard_fonts'), '.pfb'));

  const licences = [
    'LICENSE',
    'cmaps/LICENSE',
    'standard_fonts/LICENSE_FOXIT',
    ...['JBIG2', 'PDFJS_JBIG2', 'OPENJPEG', 'PDFJS_OPENJPEG'].map((name) => `wasm/LICENSE_${name}`),
  ].map((name) => `${name}\n\n${readFileSync(join(source, name), 'utf8')}`);
  await writeFile(join(target, 'licences.txt'), licences.join('\n\n'));
}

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
  await copyPdfLibrary(join(target, 'pdf'));

  // With its fonts inside, the one sheet also serves the self-contained page for printing.
  const sheet = await readFile(join(katex, 'dist/katex.min.css'), 'utf8');
  const inlined = sheet.replace(/src:url\((fonts\/[\w-]+\.woff2)\)[^;}]*/g, (_, font: string) => {
    const data = readFileSync(join(katex, 'dist', font), 'base64');
    return `src:url(data:font/woff2;base64,${data}) format("woff2")`;
  });
  await writeFile(join(target, 'katex.css'), inlined);
}
