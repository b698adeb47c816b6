import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import { useNaming } from '../people/names';
import { Failure } from '../sharing/Failure';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Fact } from './Fact';
import { ReadState, useRefresh, useServerData } from './use-server-data';

export function BlockedPeople(): ReactNode {
  const { t } = useTranslation();
  const { invitations } = useCore();
  const { attempt, error } = useAttempt({ isInline: true });
  const refresh = useRefresh();
  const name = useNaming();
  const query = useServerData('blocked people', () => invitations.listBlocked());
  return (
    <Section title={t('people.blocked.title')}>
      <ReadState query={query} />
      {query.data && (
        <Text variant="small" color="muted">
          {t(query.data.length > 0 ? 'people.blocked.advice' : 'people.blocked.none')}
        </Text>
      )}
      {query.data?.map((email) => (
        <Fact key={email} label={name(email)}>
          <Button
            label={t('people.blocked.unblock')}
            onPress={() => attempt(() => invitations.unblock(email).then(refresh), email)}
          />
        </Fact>
      ))}
      <Failure error={error} />
    </Section>
  );
}
