import { resolve } from 'node:path';
import { findProgram } from './programs';

export const findFirefox = (): string | null =>
  findProgram('firefox-esr') ?? findProgram('firefox');

/** Debian has no package of it, so `.ci/run` puts conda-forge's in the second place. */
export const findGeckodriver = (): string | null =>
  findProgram('geckodriver') ??
  findProgram(resolve('node_modules/.cache/geckodriver/bin/geckodriver'));
