import { hasCode } from '@shn/core';
import type { Permission } from '@shn/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useForm, type Form } from '../actions/use-form';
import { useCore } from '../core/hooks';
import { KnownPeople } from '../people/KnownPeople';
import { space } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Choice } from '../ui/Choice';
import { Code } from '../ui/Code';
import { Text } from '../ui/Text';
import { TextField, VERBATIM } from '../ui/TextField';
import { describeSharingError, useSharing } from './queries';

export const PERMISSIONS = ['edit', 'read'] as const;

interface Props {
  id: string;
  /** The user has agreed that what is shared inside this notebook takes its members. */
  absorbs: boolean;
}

export function InviteForm({ id, absorbs }: Props): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useCore();
  const members = useSharing(id)?.members ?? [];
  // `of` is the member for whom it was chosen. What was chosen for newcomers changes no member's rights.
  const [choice, setChoice] = useState<{ permission: Permission; of?: string }>();
  const [changedKey, setChangedKey] = useState<{ email: string; fingerprint: string }>();

  const form: Form<'email'> = useForm({
    initial: { email: '' },
    explain: (error) => ({ email: describeSharingError(t, error) }),
    async submit({ email }) {
      if (changedKey?.email === email) await sharing.trustKeys(email, changedKey.fingerprint);
      try {
        await sharing.share(id, email, permission, { absorbs });
      } catch (error) {
        if (!hasCode(error, 'recipient-key-changed')) throw error;
        setChangedKey({ email, fingerprint: await sharing.fingerprintOf(email) });
        return;
      }
      setChangedKey(undefined);
      setChoice((made) => (made?.of ? undefined : made));
      form.field('email').onChangeText?.('');
    },
  });
  const isAsking = changedKey?.email === form.values.email;
  const member = members.find(({ email }) => email === form.values.email.trim().toLowerCase());
  const chosen = choice?.of === member?.email ? choice?.permission : undefined;
  const permission: Permission = chosen ?? member?.permission ?? 'edit';

  return (
    <View style={styles.form}>
      <TextField
        {...form.field('email')}
        // A second Enter must not vouch for a key.
        onSubmitEditing={isAsking ? undefined : form.submit}
        label={t('sharing.email')}
        // The person becomes a member a moment before the invitation has ended.
        hint={t(member && !form.isBusy ? 'sharing.isMember' : 'sharing.emailHint')}
        inputMode="email"
        {...VERBATIM}
      />
      <KnownPeople
        typed={form.values.email}
        except={members.map(({ email }) => email)}
        onChoose={(email) => form.field('email').onChangeText?.(email)}
      />
      {isAsking && (
        <>
          <Text variant="small" color="danger" role="alert">
            {t('sharing.changedKey.advice', changedKey)}
          </Text>
          <Code>{changedKey.fingerprint}</Code>
        </>
      )}
      <View style={styles.actions}>
        <View style={styles.rights}>
          <Choice
            label={t('sharing.rights')}
            options={PERMISSIONS.map((value) => ({ value, label: t(`sharing.roles.${value}`) }))}
            value={permission}
            onChange={(next) => setChoice({ permission: next, of: member?.email })}
          />
        </View>
        <Button
          kind={isAsking ? 'danger' : 'primary'}
          label={t(isAsking ? 'sharing.changedKey.trust' : 'sharing.invite')}
          isBusy={form.isBusy}
          onPress={form.submit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  rights: { flexGrow: 1, flexBasis: '55%' },
});
