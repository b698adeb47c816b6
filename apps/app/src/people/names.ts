import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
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

/** Says who has these addresses, by name where it is known. */
export function useNaming(): (...emails: string[]) => string {
  const { t } = useTranslation();
  const names = useNames();
  return (...emails) => emails.map((it) => nameAndAddress(t, it, names?.get(it))).join(', ');
}
