import { PORT_CONTRACT } from '@shn/core/self-check';
import { build } from 'esbuild';
import { expect, test } from './support/fixtures';

const RUN_CONTRACT = `
  import { openPorts } from './apps/app/src/platform/ports.web';
  import { PORT_CONTRACT } from '@shn/core/self-check';
  globalThis.results = openPorts(() => {}).then(async (ports) => {
    const results = {};
    for (const [name, { run }] of Object.entries(PORT_CONTRACT)) 
      results[name] = await ports.siblings.withDatabase(() => run(ports));
    return results;
  });`;

test('the web adapters keep the contract of the ports', async ({ openDevice }) => {
  const { page, url } = await openDevice();
  const bundle = await build({
    stdin: { contents: RUN_CONTRACT, resolveDir: '.' },
    bundle: true,
    write: false,
  });
  // Any page of the app's origin but the app itself, which would hold the database.
  await page.goto(`${url}/manifest.webmanifest`);

  const results: unknown = await page.evaluate(`${bundle.outputFiles[0]?.text}; results`);

  expect(results).toEqual(
    Object.fromEntries(
      Object.entries(PORT_CONTRACT).map(([name, { expected }]) => [name, expected]),
    ),
  );
});
