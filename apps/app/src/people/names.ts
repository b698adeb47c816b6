import type { TFunction } from 'i18next';
import { useLive } from '../core/hooks';

/** By email address, the display names that this device knows. Undefined until they are read. */
export function useNames(): Map<string, string> | undefined {
  return useLive({
    key: ['names'],
    topics: ['people', 'account'],
    read: (core) => core.people.list(),
  });
}

/** A name proves nothing, so the address stands beside it. */
export function nameAndAddress(t: TFunction, email: string, name: string | undefined): string {
  return name ? t('people.named', { name, email }) : email;
}
