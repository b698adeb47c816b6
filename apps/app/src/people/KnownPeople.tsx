import { nameKey } from '@shn/core';
import type { ReactNode } from 'react';
import { useLive } from '../core/hooks';
import { Row } from '../ui/Row';
import { Rows } from '../ui/Rows';

/** More would push the form's button out of a phone's view. Typing finds the others. */
const MOST_SHOWN = 3;

interface Props {
  /** Part of a name or of an address. */
  typed: string;
  except: string[];
  onChoose: (email: string) => void;
}

/** Those whom the user already shares with, to pick from. */
export function KnownPeople({ typed, except, onChoose }: Props): ReactNode {
  const known = useLive({
    key: ['known people'],
    topics: ['people', 'note', 'notebook', 'account'],
    read: (core) => core.people.listKnown(),
  });
  const wanted = nameKey(typed.trim());
  const found = (known ?? []).filter(
    ({ email, name }) =>
      !except.includes(email) && nameKey(`${name ?? ''} ${email}`).includes(wanted),
  );
  if (found.length === 0 || found.some(({ email }) => email === wanted)) return null;
  return (
    <Rows>
      {found.slice(0, MOST_SHOWN).map(({ email, name }) => (
        <Row
          key={email}
          icon="invite"
          label={name ?? email}
          detail={name ? email : undefined}
          onPress={() => onChoose(email)}
        />
      ))}
    </Rows>
  );
}
