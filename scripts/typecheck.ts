import { readdirSync } from 'node:fs';
import { succeeds } from './run';

// One project per workspace, each with only the globals of the platforms that it runs on.
const workspaces = ['packages', 'apps'].flatMap((folder) =>
  readdirSync(folder).map((name) => `${folder}/${name}`),
);
const results = [...workspaces, 'apps/app/web'].map((project) =>
  succeeds(`tsc --project ${project}`),
);
process.exitCode = results.every(Boolean) ? 0 : 1;
