import { succeeds } from './run';

// A process for each part, since the types of all workspaces together outgrow Node's heap.
const PARTS = ['packages', 'apps', '. --ignore-pattern "packages/**" --ignore-pattern "apps/**"'];

const results = PARTS.map((part) => succeeds(`eslint ${part}`));
process.exitCode = results.every(Boolean) ? 0 : 1;
