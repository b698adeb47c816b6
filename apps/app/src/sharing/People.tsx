import type { Contact, NoteSharing } from '@shn/core';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import { useNaming } from '../people/names';
import { space } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Choice } from '../ui/Choice';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Rows } from '../ui/Rows';
import { Text } from '../ui/Text';
import { Failure } from './Failure';
import { PERMISSIONS } from './InviteForm';

/** Who can see a note or a notebook. Each row opens to a fingerprint and, for the owner, to what can be changed. */
export function People({ id, shared }: { id: string; shared: NoteSharing }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useCore();
  const { attempt, isBusy, error } = useAttempt({ isInline: true });
  const [opened, setOpened] = useState<string | null>(null);
  const name = useNaming();
  const { owner, members, isEncrypted, within } = shared;
  const canChange = !owner && !within;
  const people: (Contact & { permission: NoteSharing['role']; isWaiting?: true })[] = owner
    ? [{ ...owner, permission: 'owner' }, ...members]
    : members;
  if (people.length === 0) return null;

  return (
    <View style={styles.people}>
      <Text variant="label" role="heading">
        {t('sharing.people')}
      </Text>
      <Text variant="small" color="muted">
        {t(isEncrypted ? 'sharing.encrypted' : 'sharing.plain')}
      </Text>
      {people.map(({ email, permission, fingerprint, isWaiting }) => {
        const role = t(`sharing.roles.${permission}`);
        const [isOpen, canOpen] = [opened === email, canChange || !!fingerprint];
        return (
          <Fragment key={email}>
            <Rows>
              <Row
                label={name(email)}
                detail={isWaiting ? t('invitations.waiting', { role }) : role}
                aria-expanded={canOpen ? isOpen : undefined}
                trailing={canOpen && <Icon name={isOpen ? 'expanded' : 'collapsed'} />}
                onPress={() => setOpened(isOpen ? null : email)}
              />
            </Rows>
            {isOpen && fingerprint && (
              <Text variant="small" color="muted" selectable>
                {t('sharing.fingerprint', { fingerprint })}
              </Text>
            )}
            {isOpen && canChange && permission !== 'owner' && (
              <View style={styles.controls}>
                <Choice
                  label={t('sharing.rightsOf', { email })}
                  options={PERMISSIONS.map((value) => ({
                    value,
                    label: t(`sharing.roles.${value}`),
                  }))}
                  value={permission}
                  onChange={(next) =>
                    attempt(() => sharing.share(id, email, next), `${email} ${next}`)
                  }
                />
                <Button
                  label={t('sharing.revoke')}
                  isBusy={isBusy}
                  onPress={() => attempt(() => sharing.unshare(id, email), email)}
                />
              </View>
            )}
          </Fragment>
        );
      })}
      <Failure error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  people: { gap: space.xs, marginTop: space.sm },

  controls: { gap: space.sm, marginVertical: space.xs },
});
