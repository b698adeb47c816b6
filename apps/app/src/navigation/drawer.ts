import { createContext, use } from 'react';

type SetDrawer = (isOpen: boolean) => void;

// Apart, so that the many rows that can close the drawer are not redrawn each time it moves.
export const IsDrawerOpenContext = createContext(false);
export const SetDrawerContext = createContext<SetDrawer>(() => undefined);

/** Opens or closes the sidebar on a phone. On a wide screen it is always there. */
export function useDrawer(): SetDrawer {
  return use(SetDrawerContext);
}
