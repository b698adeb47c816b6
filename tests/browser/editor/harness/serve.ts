import { WEB_APP_POLICY } from '@shn/protocol';
import { build, context } from 'esbuild';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { copyVendorFiles } from '../../../../scripts/build/vendor';

const PAGE = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${WEB_APP_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<body style="height: 100vh; margin: 0"><script src="page.js"></script></body>`;

/** Serves the editor alone on loopback, under the web app's content security policy. */
export async function serveHarness(): Promise<{ url: string; stop(): Promise<void> }> {
  const folder = await mkdtemp(join(tmpdir(), 'shn-editor-'));
  await writeFile(join(folder, 'index.html'), PAGE);
  await copyVendorFiles(join(folder, 'vendor'));
  await build({
    entryPoints: [fileURLToPath(new URL('page.ts', import.meta.url))],
    bundle: true,
    outdir: folder,
  });

  const server = await context({});
  const { port } = await server.serve({ host: '127.0.0.1', port: 0, servedir: folder });
  return {
    url: `http://127.0.0.1:${port}/`,
    async stop() {
      await server.dispose();
      await rm(folder, { recursive: true });
    },
  };
}
