import type { Siblings } from './ports';

/** The siblings of a core that has none. */
export const ALONE: Siblings = {
  withDatabase: (work) => work(false),
  inTurn: (_kind, work) => work(),
  tell: () => undefined,
  onNews: () => () => undefined,
};
