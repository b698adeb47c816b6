import { createContext, use } from 'react';

type SetDrawer = (isOpen: boolean) => void;

export const DrawerContext = createContext<[isOpen: boolean, SetDrawer]>([false, () => undefined]);

/** Opens or closes the sidebar on a phone. On a wide screen it is always there. */
export function useDrawer(): SetDrawer {
  return use(DrawerContext)[1];
}
