import type { Keeping } from './types';

export const keeping: Keeping = { isAssured: () => Promise.resolve(true) };
