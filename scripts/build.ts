import { buildCommand } from './build/command';

await buildCommand();
